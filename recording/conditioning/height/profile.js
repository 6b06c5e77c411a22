import { assign, disturb, fade } from '../../../sensing/kalman.js';

// The land changes with distance and the error of GPS with time, which is how they are told apart.
const [HEIGHT, GRADE, GPS_ERROR] = [0, 1, 2];

// A slope keeps its grade for a few hundred metres.
const GRADE_MEMORY_M = 300;
// Phones' height errors last from half a minute to three.
const ERROR_MEMORY_S = 120;

export const TRUE_HEIGHT = [[HEIGHT, 1]];
export const GPS_HEIGHT = [
  [HEIGHT, 1],
  [GPS_ERROR, 1],
];

/**
 * The exact step of a grade and an error that each wander and fade, for deviations of 1. No grade
 * carries across a step that nothing saw, or a long one would make up a peak.
 */
export function stepOf(elapsedS, runM, isSeen = true) {
  const gradeKept = isSeen ? Math.exp(-runM / GRADE_MEMORY_M) : 0;
  const carriedM = isSeen ? GRADE_MEMORY_M * (1 - gradeKept) : 0;
  const risePerGradeM = carriedM / (1 + gradeKept);
  return {
    height: [
      [HEIGHT, 1],
      [GRADE, carriedM],
    ],
    heightVariance: 2 * GRADE_MEMORY_M * (runM - 2 * risePerGradeM),
    gradeKept,
    bend: [
      [HEIGHT, risePerGradeM],
      [GRADE, 1],
    ],
    errorKept: Math.exp(-elapsedS / ERROR_MEMORY_S),
  };
}

/** Takes the step, on land of about this `grade` and with GPS heights about `errorM` off. */
export function advance(
  filter,
  { height, heightVariance, gradeKept, bend, errorKept },
  grade,
  errorM,
) {
  assign(filter, HEIGHT, height, grade * grade * heightVariance);
  fade(filter, GRADE, gradeKept, 0);
  disturb(filter, bend, grade * grade * (1 - gradeKept * gradeKept));
  fade(filter, GPS_ERROR, errorKept, errorM);
}

/** Leaves the height free to follow a steady climb of this size, whatever the land around it. */
export function allowClimb(filter, riseM) {
  if (riseM) assign(filter, HEIGHT, TRUE_HEIGHT, (3 * riseM) ** 2, riseM);
}
