import { median } from 'd3-array';
import { SECOND_MS } from '../../../utils/time.js';
import { SILENCE_S } from '../../limits.js';
import { dopplerOf } from './doppler.js';
import { stepVariances } from './noise.js';
import { lengthOf } from './series.js';

// One speed contradicts another when it is this many times as high, with noise on top.
const OUTRUN = { factor: 2, deviations: 2 };
// Errors that last a few seconds add up along a path as if their variance were this much larger.
const DOPPLER_PERSISTENCE = 4;

const outruns = (speedMps, otherMps, variance) =>
  speedMps > OUTRUN.factor * otherMps + OUTRUN.deviations * Math.sqrt(variance);

/** A fix that admits to a worse accuracy than usual is worse still than it admits. */
function trustIn(fixes) {
  const usualM = median(fixes, ({ accuracyM }) => accuracyM);
  return fixes.map(({ accuracyM }) => (accuracyM > usualM ? (usualM / accuracyM) ** 3 : 1));
}

/**
 * The steps that outrun the speeds reported either side. A speed of 0 is no witness, since
 * Android also gives it for "unknown", so the nearest other speeds speak for a short run of them.
 */
function slidingSteps(fixes, { stepMps, reportedMps, variances }) {
  const sliding = [];
  let before = -1;
  reportedMps.forEach((speedMps, after) => {
    if (!speedMps) return;
    if (before >= 0 && fixes[after].timeMs - fixes[before].timeMs <= SILENCE_S * SECOND_MS) {
      const fastestMps = Math.max(speedMps, reportedMps[before]);
      for (let index = before + 1; index <= after; index++) {
        if (outruns(stepMps[index], fastestMps, variances[index])) sliding.push(index);
      }
    }
    before = after;
  });
  return sliding;
}

/**
 * The velocity over each step, from positions and Doppler each by its variance. `wander` is the
 * variance that its error adds to a path in a second, and `shares` the Doppler's part in it.
 */
export function measureVelocity(fixes, steps) {
  const { intervalsS } = steps;
  const eastMps = steps.eastMps.slice();
  const northMps = steps.northMps.slice();
  const stepMps = eastMps.map((east, index) => lengthOf(east, northMps[index]));
  const trust = trustIn(fixes);
  const variances = stepVariances(fixes, steps);
  const wander = variances.map((variance, index) => variance * intervalsS[index]);
  const reportedMps = fixes.map(({ reportedMps: speedMps }, index) => {
    const seenMps = Math.max(stepMps[index], stepMps[index + 1] ?? 0);
    return outruns(speedMps, seenMps, variances[index]) ? null : speedMps;
  });
  const doppler = dopplerOf(fixes, steps, { reportedMps, variances, trust });
  for (const index of slidingSteps(fixes, { stepMps, reportedMps, variances })) {
    variances[index] = stepMps[index] ** 2;
    eastMps[index] = northMps[index] = 0;
  }

  const shares = variances.map((variance, index) => {
    const dopplerVariance = doppler ? doppler.variances[index] : Infinity;
    if (dopplerVariance === Infinity) return 0;
    const share = variance / (variance + dopplerVariance * trust[index]);
    eastMps[index] += share * (doppler.eastMps[index] - eastMps[index]);
    northMps[index] += share * (doppler.northMps[index] - northMps[index]);
    variances[index] = share * dopplerVariance;
    const dopplerWander = DOPPLER_PERSISTENCE * variances[index] * intervalsS[index];
    if (dopplerWander < wander[index]) wander[index] = dopplerWander;
    return share;
  });
  return {
    eastMps,
    northMps,
    variances,
    wander,
    shares,
    trust,
    reportedMps,
    scales: doppler?.scales,
  };
}
