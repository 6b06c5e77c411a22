import { haversineM } from '../utils/geo.js';
import { MINUTE_MS } from '../utils/time.js';
import { NEIGHBOUR_MS } from './readings.js';

// A phone lying under trees reports up to about 0.5 m/s.
const WALKING_MS = 0.7;
// Two fixes of one spot differ by less than this many times their stated accuracy.
const SAME_SPOT_ACCURACIES = 2;
const SAME_SPOT_FLOOR_M = 12;
// Indoors the position wanders much farther than that, while the measured speed stays near zero.
const STANDING_MS = 0.3;
const WANDER_FACTOR = 4;
// A coarser fix can't tell one floor, or one end of a steep street, from another.
const TELLING_ACCURACY_M = 30;
/** After a longer silence the phone may be anywhere, unless a good fix says otherwise. */
export const LONG_GAP_MS = 75 * MINUTE_MS;

/** Whether the phone may have left `spot`, where it last came to rest. Either may be null. */
export function hasMoved(spot, place, elapsedMs) {
  if (place?.speedMs > WALKING_MS) return true;
  const accuracyM = spot && place ? Math.max(spot.accuracyM, place.accuracyM) : Infinity;
  if (elapsedMs > LONG_GAP_MS && accuracyM > TELLING_ACCURACY_M) return true;
  const doubtM = Math.max(SAME_SPOT_FLOOR_M, SAME_SPOT_ACCURACIES * accuracyM);
  if (doubtM === Infinity) return false;
  const seenStanding =
    elapsedMs <= NEIGHBOUR_MS && place.speedMs !== null && place.speedMs < STANDING_MS;
  return haversineM(spot, place) > doubtM * (seenStanding ? WANDER_FACTOR : 1);
}

/** The spot to compare later places with: the sharpest fix since the phone last moved. */
export function nextSpot(spot, place, moved) {
  if (!spot || !place) return place ?? spot;
  return moved || place.accuracyM < spot.accuracyM / 2 ? place : spot;
}
