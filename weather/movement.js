import { haversineM } from '../utils/geo.js';
import { NEIGHBOUR_MS } from './timeSeries.js';

// A phone lying under trees reports up to about 0.5 m/s.
const WALKING_MPS = 0.7;
// Two fixes of one spot differ by less than this many times their stated accuracy.
const SAME_SPOT_ACCURACIES = 2;
const SAME_SPOT_FLOOR_M = 12;
// Indoors the position wanders much farther than that, while the measured speed stays near zero.
const STANDING_MPS = 0.3;
const WANDER_FACTOR = 4;
// A coarser fix can't tell one floor, or one end of a steep street, from another.
const COARSE_ACCURACY_M = 30;

/** What the minute's `place` says against `spot`, where the phone last came to rest. Either may be null. */
export function compareWithSpot(spot, place, elapsedMs) {
  if (place?.speedMs > WALKING_MPS) return { hasMoved: true, isParked: false };
  if (!spot || !place) return { hasMoved: false, isParked: false };
  const accuracyM = Math.max(spot.accuracyM, place.accuracyM);
  const radiusM = Math.max(SAME_SPOT_FLOOR_M, SAME_SPOT_ACCURACIES * accuracyM);
  const isStanding =
    elapsedMs <= NEIGHBOUR_MS && place.speedMs !== null && place.speedMs < STANDING_MPS;
  const hasMoved = haversineM(spot, place) > radiusM * (isStanding ? WANDER_FACTOR : 1);
  return { hasMoved, isParked: !hasMoved && accuracyM <= COARSE_ACCURACY_M };
}
