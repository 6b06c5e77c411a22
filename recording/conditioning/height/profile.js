import { assign, disturb } from '../../../sensing/kalman.js';

// The land changes with distance and GPS errors with time, which is how the two are told apart.
export const HEIGHT = 0;
export const GRADE = 1;
export const GPS_ERROR = 2;
export const GPS_HEIGHT = [
  [HEIGHT, 1],
  [GPS_ERROR, 1],
];

const GRADE_MEMORY_M = 250;
const ERROR_MEMORY_S = 60;
const STANDING_MPS = 0.02;

export function advanceProfile(filter, { elapsedS, runM }, grade, errorM) {
  const spanM = runM + STANDING_MPS * elapsedS;
  const kept = Math.exp(-spanM / GRADE_MEMORY_M);
  const carriedM = GRADE_MEMORY_M * (1 - kept);
  const gradeVariance = grade ** 2 * (1 - kept ** 2);
  const risePerGradeM = carriedM / (1 + kept);
  const riseVariance = 2 * grade ** 2 * GRADE_MEMORY_M * (spanM - 2 * risePerGradeM);
  assign(
    filter,
    HEIGHT,
    [
      [HEIGHT, 1],
      [GRADE, carriedM],
    ],
    riseVariance,
  );
  assign(filter, GRADE, [[GRADE, kept]]);
  disturb(
    filter,
    [
      [HEIGHT, risePerGradeM],
      [GRADE, 1],
    ],
    gradeVariance,
  );
  const errorKept = Math.exp(-elapsedS / ERROR_MEMORY_S);
  assign(filter, GPS_ERROR, [[GPS_ERROR, errorKept]], errorM ** 2 * (1 - errorKept ** 2));
}
