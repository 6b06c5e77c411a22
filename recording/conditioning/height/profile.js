import { assign, disturb } from '../../../sensing/kalman.js';

// The land changes with distance and the error of GPS with time, which is how they are told apart.
export const [HEIGHT, GRADE, GPS_ERROR] = [0, 1, 2];

// A slope keeps its grade for a few hundred metres.
const GRADE_MEMORY_M = 300;
// Phones' height errors last from half a minute to three.
const ERROR_MEMORY_S = 120;

export const GPS_HEIGHT = [
  [HEIGHT, 1],
  [GPS_ERROR, 1],
];

/** The exact step of a grade and an error that each wander and fade, for deviations of 1. */
export function stepOf(elapsedS, runM) {
  const kept = Math.exp(-runM / GRADE_MEMORY_M);
  const carriedM = GRADE_MEMORY_M * (1 - kept);
  const risePerGradeM = carriedM / (1 + kept);
  const errorKept = Math.exp(-elapsedS / ERROR_MEMORY_S);
  return {
    runM,
    height: [
      [HEIGHT, 1],
      [GRADE, carriedM],
    ],
    heightVariance: 2 * GRADE_MEMORY_M * (runM - 2 * risePerGradeM),
    grade: [[GRADE, kept]],
    bend: [
      [HEIGHT, risePerGradeM],
      [GRADE, 1],
    ],
    bendVariance: 1 - kept * kept,
    error: [[GPS_ERROR, errorKept]],
    errorVariance: 1 - errorKept * errorKept,
  };
}

/** Takes the step, on land of about this `grade` and with GPS heights about `errorM` off. */
export function advance(filter, step, grade, errorM) {
  assign(filter, HEIGHT, step.height, grade * grade * step.heightVariance);
  assign(filter, GRADE, step.grade);
  disturb(filter, step.bend, grade * grade * step.bendVariance);
  assign(filter, GPS_ERROR, step.error, errorM * errorM * step.errorVariance);
}

/** Takes a step that nothing saw. No grade carries across it, or a long one would make up a peak. */
export function advanceBlindly(filter, step, grade, errorM) {
  disturb(filter, [[HEIGHT, 1]], 2 * grade * grade * GRADE_MEMORY_M * step.runM);
  assign(filter, GRADE, [[GRADE, 0]], grade * grade);
  assign(filter, GPS_ERROR, step.error, errorM * errorM * step.errorVariance);
}
