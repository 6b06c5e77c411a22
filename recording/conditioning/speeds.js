import { clamp } from '../../utils/clamp.js';
import { MAX_SPEED_MS } from '../limits.js';
import { UNKNOWN, createSmoother, lengthOf, runningMedian } from './series.js';

// A speed counts once it is held for 10 m either side: a blip at a walk lasts as long as a real
// sprint does. Speeds worked out from positions are rougher, and must be held the longest.
const HELD = { distanceM: 10, shortestS: 1.5, longestS: 4.5 };
// A false burst of speed is over within this many fixes.
const BLIP_FIXES = 4;
// For holding a speed, a fix is never farther than this from its neighbour.
const LONGEST_INTERVAL_S = 4;
// A fix without a speed borrows one this recent.
const BORROW_S = 3;
// Held speeds change by about this share in a second, and the rest is noise.
const PACE_CHANGE_SHARE = 0.05;
// Even from rest the pace may change, or the smoothing could never let go of 0.
const LEAST_PACE_MS = 0.1;
// A bias measured over minutes is trusted only this far for one moment's speed.
const LARGEST_BIAS = { share: 0.05, speedMs: 0.1 };
// While a receiver's accuracy is still improving, its positions slide home at a false speed.
const SETTLED = { doubt: 1.3, withinS: 60 };

function rawSpeedsMs({ fixes, reportedMs, biasMs, velocity, isMoving, isBridge }) {
  let reportedAt = null;
  return reportedMs.map((ownMs, index) => {
    if (ownMs !== null) reportedAt = index;
    if (!isMoving[index] && !isMoving[index + 1]) return 0;
    if (fixes[index].timeS - fixes[reportedAt]?.timeS <= BORROW_S) {
      const speedMs = reportedMs[reportedAt];
      const limitMs = Math.min(LARGEST_BIAS.speedMs, LARGEST_BIAS.share * speedMs);
      return speedMs + clamp(biasMs[index], -limitMs, limitMs);
    }
    const step = isBridge[index] && isBridge[index + 1] === false ? index + 1 : index;
    return lengthOf(velocity.eastMs[step], velocity.northMs[step]);
  });
}

/** The speed at each fix: the reported one where it is credible, and the path's otherwise. */
export function* conditionSpeeds(motion) {
  const { steps, reportedMs, dopplerNoiseMs, doubt } = motion;
  const rawMs = rawSpeedsMs(motion);
  let sumS = 0;
  const timesS = steps.intervalsS.map(
    (intervalS) => (sumS += Math.min(intervalS, LONGEST_INTERVAL_S)),
  );
  yield;
  const heldMs = runningMedian(timesS, rawMs, (index) => {
    if (reportedMs[index] === null) return HELD.longestS;
    // The pace just outside any blip, which must not vouch for itself.
    const paceMs = Math.min(
      rawMs[index],
      rawMs[index - BLIP_FIXES] ?? Infinity,
      rawMs[index + BLIP_FIXES] ?? Infinity,
    );
    return clamp(HELD.distanceM / paceMs, HELD.shortestS, HELD.longestS);
  });
  yield;
  const settledAt = doubt.findIndex(
    (times, index) => times < SETTLED.doubt || timesS[index] > SETTLED.withinS,
  );
  const smooth = createSmoother(
    dopplerNoiseMs.map((noiseMs, index) =>
      index < settledAt && reportedMs[index] === null ? UNKNOWN : noiseMs * noiseMs,
    ),
    steps.intervalsS.map((intervalS, index) => {
      const paceMs = Math.max(heldMs[index], heldMs[index - 1] ?? 0, LEAST_PACE_MS);
      return (PACE_CHANGE_SHARE * paceMs) ** 2 * intervalS;
    }),
  );
  const smoothMs = smooth(heldMs);
  return heldMs.map((_, index) => (smoothMs[index] > MAX_SPEED_MS ? null : smoothMs[index]));
}
