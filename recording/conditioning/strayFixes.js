import { expectedRates, withoutStrays } from './jumps.js';
import { offsetBetween, stepsOf } from './steps.js';

// Honest fixes land within this of where the last few point, even under trees.
const SCATTER_M = 6;
// Hard braking or cornering.
const ACCELERATION_MS2 = 5;
// Given time anyone may turn about, or set off from rest at a run.
const SETTING_OFF_MS = 3;
// After this long without a fix the traveller may have boarded anything.
const UNSEEN_S = 30;
// An airliner with the wind behind it.
const FASTEST_TRAVEL_MS = 400;

/** Leaves out fixes that jump away from the path, first and last included. */
export function dropStrayFixes(fixes) {
  const steps = stepsOf(fixes);
  const eastMs = expectedRates(steps.eastMs);
  const northMs = expectedRates(steps.northMs);

  return withoutStrays(fixes, (from, to) => {
    const elapsedS = fixes[to].timeS - fixes[from].timeS;
    const isNext = to === from + 1;
    const { eastM, northM } = isNext
      ? { eastM: steps.eastMs[to] * elapsedS, northM: steps.northMs[to] * elapsedS }
      : offsetBetween(fixes[from], fixes[to]);
    const movedM = Math.hypot(eastM, northM);
    const impossibleM = movedM - FASTEST_TRAVEL_MS * elapsedS;
    if (impossibleM > 0) return movedM;
    if (eastMs[to] === null || steps.intervalsS[to] > UNSEEN_S) return 0;

    const speedMs = Math.hypot(eastMs[to], northMs[to]);
    const swerveMs = Math.min(ACCELERATION_MS2 * elapsedS, SETTING_OFF_MS + 2 * speedMs);
    const missM = Math.hypot(eastM - eastMs[to] * elapsedS, northM - northMs[to] * elapsedS);
    const unexplainedM = isNext ? missM : Math.min(missM, movedM);
    return unexplainedM > SCATTER_M + swerveMs * elapsedS ? unexplainedM : 0;
  });
}
