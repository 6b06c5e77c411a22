import { median } from 'd3-array';
import { SECOND_MS } from '../../../utils/time.js';
import { SILENCE_S } from '../../limits.js';
import { dopplerOf } from './doppler.js';
import { stepVariances } from './noise.js';
import { blend, byAxis, speedsOf } from './series.js';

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
 * Whether each step outruns the speeds reported either side. A speed of 0 is no witness, since
 * Android also gives it for "unknown", so the nearest other speeds speak for a short run of them.
 */
function findSliding(fixes, { stepMps, reportedMps, variances }) {
  const isSliding = [];
  let before = -1;
  reportedMps.forEach((speedMps, after) => {
    if (!speedMps) return;
    const fastestMps = Math.max(speedMps, reportedMps[before]);
    if (fixes[after].timeMs - fixes[before]?.timeMs <= SILENCE_S * SECOND_MS)
      for (let at = before + 1; at <= after; at++)
        isSliding[at] = outruns(stepMps[at], fastestMps, variances[at]);
    before = after;
  });
  return isSliding;
}

/**
 * The velocity over each step, from positions and Doppler each by its variance. `wander` is the
 * variance that its error adds to a path in a second, and `shares` the Doppler's part in it.
 */
export function measureVelocity(fixes, steps) {
  const stepMps = speedsOf(steps);
  const trust = trustIn(fixes);
  const ofSteps = stepVariances(fixes, steps);
  const reportedMps = fixes.map(({ reportedMps: speedMps }, index) => {
    const seenMps = Math.max(stepMps[index], stepMps[index + 1] ?? 0);
    return outruns(speedMps, seenMps, ofSteps[index]) ? null : speedMps;
  });
  const doppler = dopplerOf(fixes, steps, { reportedMps, variances: ofSteps, trust });
  const isSliding = findSliding(fixes, { stepMps, reportedMps, variances: ofSteps });
  const stepped = byAxis(steps, (series) => series.map((mps, at) => (isSliding[at] ? 0 : mps)));

  const [shares, variances, wander] = [[], [], []];
  steps.intervalsS.forEach((intervalS, at) => {
    const variance = isSliding[at] ? stepMps[at] * stepMps[at] : ofSteps[at];
    const ofDoppler = doppler.variances[at];
    shares[at] = variance / (variance + ofDoppler * trust[at]);
    variances[at] = shares[at] ? shares[at] * ofDoppler : variance;
    wander[at] = intervalS * Math.min(ofSteps[at], DOPPLER_PERSISTENCE * variances[at]);
  });
  const { scales } = doppler;
  return {
    ...blend(stepped, doppler, shares),
    variances,
    wander,
    shares,
    trust,
    reportedMps,
    scales,
  };
}
