import { LEVEL_HPA_PER_M } from '../../sensing/atmosphere.js';
import { haversineM } from '../../utils/geo.js';
import { HOUR_MS } from '../../utils/time.js';
import { NEIGHBOUR_MS } from '../timeSeries.js';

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
// Faster than road traffic: an aircraft, or a train that is sealed like one.
const FLYING_MPS = 70;
// No weather and no heat wave leaves this much more pressure than the GPS height calls for.
const CABIN_EXCESS_HPA = 120;
// With no more fixes, the flight ends when the cabin has come down this far, or none lasts longer.
const LANDING_HPA = 900 * LEVEL_HPA_PER_M;
const LONGEST_FLIGHT_MS = 19 * HOUR_MS;
// Over this distance the pressure differs as much as a storm changes it.
const OTHER_WEATHER_M = 300_000;

export const isUnderWay = (place) => place?.speedMs > WALKING_MPS;

/** What the minute's `place` says against `spot`, where the phone last came to rest. Either may be null. */
export function compareWithSpot(spot, { place, gps }, elapsedMs) {
  if (isUnderWay(place)) return { hasMoved: true, isParked: false };
  if (!spot || !place) return { hasMoved: false, isParked: false };
  const accuracyM = Math.max(spot.accuracyM, place.accuracyM);
  const radiusM = Math.max(SAME_SPOT_FLOOR_M, SAME_SPOT_ACCURACIES * accuracyM);
  const isStanding =
    elapsedMs <= NEIGHBOUR_MS && place.speedMs !== null && place.speedMs < STANDING_MPS;
  const hasMoved = haversineM(spot, place) > radiusM * (isStanding ? WANDER_FACTOR : 1);
  // Between looks, a position without a height leaves the floor open.
  const isPinned = accuracyM <= COARSE_ACCURACY_M && (gps !== null || elapsedMs <= NEIGHBOUR_MS);
  return { hasMoved, isParked: !hasMoved && isPinned };
}

/**
 * The flight `{ timeMs, topHpa }` that the minute is part of, or null on the ground. A cabin's air
 * says nothing of the weather. Only GPS can tell: by pressure alone, a take-off is a cable car.
 */
export function followCabin(cabin, { timeMs, levelHpa, place, gps }) {
  if (place) {
    const isFlying = place.speedMs > FLYING_MPS || gps?.reducedHpa > CABIN_EXCESS_HPA;
    return isFlying ? { timeMs, topHpa: levelHpa } : null;
  }
  if (!cabin || timeMs - cabin.timeMs > LONGEST_FLIGHT_MS) return null;
  const topHpa = Math.min(cabin.topHpa, levelHpa);
  return levelHpa - topHpa > LANDING_HPA ? null : { ...cabin, topHpa };
}

/** Whether the phone has turned up under other weather. Either place may be null. */
export const hasTravelled = (spot, place) =>
  Boolean(spot && place) && haversineM(spot, place) > OTHER_WEATHER_M;
