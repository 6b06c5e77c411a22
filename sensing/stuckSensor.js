import { HOUR_S } from '../utils/time.js';

/** A violent front, 3.5 hPa in an hour, as the barometer's height takes it. */
export const FASTEST_WEATHER_MPS = 30 / HOUR_S;
// A sensor that repeats one value is stuck once the other has moved this far, drift aside.
const MOVED_M = 3;

/**
 * Follows a sensor's height `altM` beside another's, `otherM`, which may be null and may drift by
 * `driftMps` on its own. Gives `{ isStuck, … }`, which is the next call's `before`.
 */
export function followRepeats(before, { altM, otherM, timeS }, driftMps) {
  if (altM !== before?.altM) return { altM, otherM, timeS, isStuck: false };
  if (otherM === null || before.isStuck) return before;
  const firstM = before.otherM ?? otherM;
  const allowedM = MOVED_M + driftMps * Math.abs(timeS - before.timeS);
  return { ...before, otherM: firstM, isStuck: Math.abs(otherM - firstM) > allowedM };
}
