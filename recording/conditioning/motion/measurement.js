import { median } from 'd3-array';
import { SILENCE_MS } from '../../limits.js';
import { dopplerOf } from './doppler.js';
import { stepVariances } from './noise.js';
import { blend, byAxis, speedsOf } from './series.js';

// One speed contradicts another when it is this many times as high, with noise on top.
const OUTRUN = { factor: 2, deviations: 2 };
// A spike is this far above both the positions' speed and the speeds reported for so many fixes either side.
const SPIKE = { leastMps: 2, reach: 6 };

const outruns = (speedMps, otherMps, variance) =>
  speedMps > OUTRUN.factor * otherMps + OUTRUN.deviations * Math.sqrt(variance);

function standsOut(fixes, index) {
  const near = fixes.slice(Math.max(0, index - SPIKE.reach), index + SPIKE.reach + 1);
  return fixes[index].reportedMps > median(near, (fix) => fix.reportedMps) + SPIKE.leastMps;
}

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
    if (fixes[after].timeMs - fixes[before]?.timeMs <= SILENCE_MS)
      for (let at = before + 1; at <= after; at++)
        isSliding[at] = outruns(stepMps[at], fastestMps, variances[at]);
    before = after;
  });
  return isSliding;
}

/**
 * The velocity over each step, from positions and Doppler each by its variance. `shares` are the
 * Doppler's part in it.
 */
export function measureVelocity(fixes, steps) {
  const stepMps = speedsOf(steps);
  const trust = trustIn(fixes);
  const ofSteps = stepVariances(fixes, steps);
  const reportedMps = fixes.map(({ reportedMps: speedMps }, index) => {
    const seenMps = Math.max(stepMps[index], stepMps[index + 1] ?? 0);
    const isSpike = speedMps > seenMps + SPIKE.leastMps && standsOut(fixes, index);
    return isSpike || outruns(speedMps, seenMps, ofSteps[index]) ? null : speedMps;
  });
  const doppler = dopplerOf(fixes, steps, { reportedMps, variances: ofSteps, trust });
  const isSliding = findSliding(fixes, { stepMps, reportedMps, variances: ofSteps });
  const stepped = byAxis(steps, (series) => series.map((mps, at) => (isSliding[at] ? 0 : mps)));

  const ofStepped = ofSteps.map((variance, at) => (isSliding[at] ? stepMps[at] ** 2 : variance));
  const shares = ofStepped.map((own, at) => own / (own + doppler.variances[at] * trust[at]));
  const variances = shares.map((share, at) =>
    share ? share * doppler.variances[at] : ofStepped[at],
  );
  const { scales } = doppler;
  return { ...blend(stepped, doppler, shares), variances, shares, trust, reportedMps, scales };
}
