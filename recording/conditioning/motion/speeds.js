import { medianOf } from '../median.js';
import { randomWalkSmoother } from './randomWalk.js';

// A scale error much smaller than this is more likely the positions' error than the speeds'.
const PLAIN_SCALE_ERROR = 0.15;
// A speed counts once it is held for 8 m either side: a blip at a walk lasts as long as a real
// sprint does. Speeds worked out from positions are rougher, and must be held the longest.
const HELD = { distanceM: 8, longestS: 3 };
// A reported speed has this variance, and truly changes by about this share in a second.
const PACE = { variance: 0.02, changeShare: 0.05 };

/** The speed at each fix: the reported one where there is one, and the path's otherwise. */
export function heldSpeedsMps({ intervalsS }, { reportedMps, scales, trust }, { speedsMps }) {
  const rawMps = speedsMps.map((pathMps, index) => {
    if (!reportedMps[index]) return pathMps;
    const error = scales[index] - 1;
    const believed = (error * error) / (error * error + PLAIN_SCALE_ERROR * PLAIN_SCALE_ERROR);
    return reportedMps[index] * (1 + believed * error);
  });
  const heldMps = rawMps.map((_, index) => {
    const heldS = reportedMps[index] ? HELD.distanceM / speedsMps[index] : Infinity;
    const reach = Math.round(Math.min(heldS, HELD.longestS) / intervalsS[index]) || 1;
    // At the ends the window leans inwards.
    const first = Math.max(0, Math.min(index - reach, rawMps.length - 2 * reach - 1));
    return medianOf(rawMps.slice(first, first + 2 * reach + 1));
  });
  const smooth = randomWalkSmoother(
    // Positions that admit to being poor slide home at a false speed, for many seconds on end.
    trust.map((share, index) => PACE.variance / (reportedMps[index] ? 1 : share * share)),
    heldMps.map((speedMps, index) => {
      const changeMps = PACE.changeShare * Math.max(speedMps, heldMps[index - 1] ?? 0);
      return changeMps * changeMps * intervalsS[index];
    }),
  );
  return smooth(heldMps);
}
