import { min, pairs, sum } from 'd3-array';
import { FASTEST_WEATHER_MPS } from '../../../sensing/stuckSensor.js';
import { medianOf } from '../median.js';
import { MEMORY_S, MOST_AIR_SHARE } from './airFit.js';

// A barometer in a cabin or a sealed box misses a climb, so GPS draws steadily away from it. A GPS
// fault jumps away, or comes back.

// The sensors have parted if they are this far apart, besides weather and air, and have been drawing
// apart for so many comparisons, each with this share of the way. A barometer that has failed once
// gets less room.
const PARTING = { trustedM: 60, doubtedM: 25, count: 5, leastShare: 0.08 };
// It is believed again once it has agreed for this long, or through such a climb.
const PROOF = { durationS: 1500, climbM: 70 };

export const NEW_TRUST = { isTrusted: true, failedS: null, comparisons: [] };

function haveParted(comparisons, leastM) {
  const sound = comparisons.filter(({ biasM }) => biasM < leastM);
  if (sound.length <= PARTING.count) return false;
  const earlier = sound.slice(0, -PARTING.count);
  const usual = (key) =>
    medianOf(earlier.slice(0, Math.ceil(earlier.length / 2)).map((one) => one[key]));
  const [apartM, climbM, elapsedS] = ['excessM', 'altM', 'timeS'].map(
    (key) => sound.at(-1)[key] - usual(key),
  );
  const allowedM = leastM + MOST_AIR_SHARE * Math.abs(climbM) + FASTEST_WEATHER_MPS * elapsedS;
  const lastM = sound.slice(-PARTING.count - 1).map(({ excessM }) => excessM * Math.sign(apartM));
  const stepsM = pairs(lastM, (fromM, toM) => toM - fromM);
  return Math.abs(apartM) > allowedM && min(stepsM) > PARTING.leastShare * Math.abs(sum(stepsM));
}

/** Whether the barometer `isTrusted` after one more comparison, and the `comparisons` that still count. */
export function judgeBarometer(before, next) {
  const comparisons = [...before.comparisons, next].filter(
    ({ timeS }) => next.timeS - timeS < MEMORY_S,
  );
  if (haveParted(comparisons, before.isTrusted ? PARTING.trustedM : PARTING.doubtedM))
    return { isTrusted: false, failedS: next.timeS, comparisons: [next] };
  const [first] = comparisons;
  const isProved =
    Math.abs(next.excessM - first.excessM) < PARTING.doubtedM &&
    (next.timeS - first.timeS > PROOF.durationS || Math.abs(next.altM - first.altM) > PROOF.climbM);
  return { ...before, isTrusted: before.isTrusted || isProved, comparisons };
}
