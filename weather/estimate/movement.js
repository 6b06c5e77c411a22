import { LEVEL_HPA_PER_M } from '../../sensing/atmosphere.js';
import { haversineM } from '../../utils/geo.js';
import { HOUR_MS } from '../../utils/time.js';
import { NEIGHBOUR_MS } from '../timeSeries.js';

// A phone lying under trees reports up to about 0.5 m/s.
const WALKING_MPS = 0.7;
// Two fixes of one spot are this close. A coarse one can't tell a steep street's ends apart.
const SAME_SPOT = { accuracies: 2, leastM: 12, coarseM: 30 };
// Indoors the position wanders much farther than that, while the measured speed stays near zero.
const STANDING = { mostMps: 0.3, wander: 4 };
// A cabin is faster than road traffic, or holds more pressure for its height than any weather.
const CABIN = { leastMps: 70, excessHpa: 120 };
// With no more fixes, a flight ends when the cabin has come down this far, or none lasts longer.
const LANDING = { hpa: 900 * LEVEL_HPA_PER_M, withinMs: 19 * HOUR_MS };
// Over this distance the pressure differs as much as a storm changes it.
const OTHER_WEATHER_M = 300_000;

export const isUnderWay = (place) => place?.speedMs > WALKING_MPS;

/** What the minute's `place` says against `spot`, where the phone last came to rest. Either may be null. */
export function compareWithSpot(spot, { place, gps }, elapsedMs) {
  if (isUnderWay(place)) return { hasMoved: true, isParked: false };
  if (!spot || !place) return { hasMoved: false, isParked: false };
  const accuracyM = Math.max(spot.accuracyM, place.accuracyM);
  const radiusM = Math.max(SAME_SPOT.leastM, SAME_SPOT.accuracies * accuracyM);
  const isStanding = elapsedMs <= NEIGHBOUR_MS && (place.speedMs ?? Infinity) < STANDING.mostMps;
  const hasMoved = haversineM(spot, place) > radiusM * (isStanding ? STANDING.wander : 1);
  // Between looks, a position without a height leaves the floor open.
  const isPinned = accuracyM <= SAME_SPOT.coarseM && (gps !== null || elapsedMs <= NEIGHBOUR_MS);
  return { hasMoved, isParked: !hasMoved && isPinned };
}

/** The minute's flight, or null. Only GPS can tell: by pressure alone, a take-off is a cable car. */
export function followCabin(cabin, { timeMs, levelHpa, place, gps }) {
  if (place) {
    const isFlying = place.speedMs > CABIN.leastMps || gps?.reducedHpa > CABIN.excessHpa;
    return isFlying ? { timeMs, topHpa: levelHpa } : null;
  }
  if (!cabin || timeMs - cabin.timeMs > LANDING.withinMs) return null;
  const topHpa = Math.min(cabin.topHpa, levelHpa);
  return levelHpa - topHpa > LANDING.hpa ? null : { ...cabin, topHpa };
}

/** Whether the phone has turned up under other weather. Either place may be null. */
export const hasTravelled = (spot, place) =>
  Boolean(spot && place) && haversineM(spot, place) > OTHER_WEATHER_M;

export const hasArrived = ({ spot, cabin }, minute) =>
  cabin ? !followCabin(cabin, minute) : hasTravelled(spot, minute.place);
