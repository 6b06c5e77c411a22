import { quantile } from 'simple-statistics';
import { carriesOn, expectedRate, withoutStrays } from './jumps.js';
import { SILENCE_S } from './readings.js';
import { blocksOf, lengthOf } from './series.js';
import { offsetBetween, stepsOf } from './steps.js';

// Honest fixes land within this of where the last few point, even under trees.
const SCATTER_M = 6;
// Hard braking or cornering.
const ACCELERATION_MS2 = 5;
// Given time anyone may turn about, or set off from rest at a run.
const SETTING_OFF_MS = 3;
// An airliner with the wind behind it.
const FASTEST_TRAVEL_MS = 400;

// What the traveller is capable of shows in the fastest tenth of some minutes of steps.
const BRISK = { fixes: 120, quantile: 0.9 };

function briskSpeedsMs({ speedsMs }) {
  const briskMs = new Float64Array(speedsMs.length);
  for (const { from, to } of blocksOf(speedsMs.length, BRISK.fixes)) {
    briskMs.fill(quantile(speedsMs.slice(from, to), BRISK.quantile), from, to);
  }
  return briskMs;
}

/** Leaves out fixes that jump away from the path, first and last included. */
export function dropStrayFixes(fixes, timeline) {
  const steps = stepsOf(fixes);
  const briskMs = briskSpeedsMs(steps);

  return withoutStrays(fixes, timeline, (from, to) => {
    const elapsedS = fixes[to].timeS - fixes[from].timeS;
    const isNext = to === from + 1;
    const isSteady =
      isNext &&
      steps.speedsMs[to] < FASTEST_TRAVEL_MS &&
      carriesOn(steps.eastMs, to, elapsedS, SCATTER_M) &&
      carriesOn(steps.northMs, to, elapsedS, SCATTER_M);
    if (isSteady) return 0;

    const { eastM, northM } = offsetBetween(fixes[from], fixes[to]);
    const movedM = lengthOf(eastM, northM);
    if (movedM > FASTEST_TRAVEL_MS * elapsedS) return movedM;
    const eastMs = expectedRate(steps.eastMs, to);
    const northMs = expectedRate(steps.northMs, to);
    // During a silence the traveller may have boarded anything.
    if (eastMs === null || steps.intervalsS[to] > SILENCE_S) return 0;

    const swerveMs = Math.min(ACCELERATION_MS2 * elapsedS, SETTING_OFF_MS + 2 * briskMs[to]);
    const missM = lengthOf(eastM - eastMs * elapsedS, northM - northMs * elapsedS);
    const unexplainedM = isNext ? missM : Math.min(missM, movedM);
    return unexplainedM > SCATTER_M + swerveMs * elapsedS ? unexplainedM : 0;
  });
}
