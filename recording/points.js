import { METRES_PER_DEGREE, haversineM } from '../utils/geo.js';
import { POINT_SPACING_M } from './limits.js';

// About a centimetre. Rounding first means that storage and export change no statistic.
const DEGREE_STEPS = 1e7;

// Adding 0 turns −0 into the 0 that comes back from storage.
export const rounded = (value, steps) =>
  value === null ? null : Math.round(value * steps) / steps + 0;

// Within this on both axes, two places are under 3 m apart at any latitude.
const NEAR_DEGREES = (0.7 * POINT_SPACING_M) / METRES_PER_DEGREE;
const isPlainlyNear = (a, b) =>
  Math.abs(a.lat - b.lat) < NEAR_DEGREES && Math.abs(a.lon - b.lon) < NEAR_DEGREES;

/**
 * The places that become points, as `{ index, lat, lon }`: each at least 3 m from the one before,
 * beginning with `previous`, the last point of an earlier segment.
 */
export function spacedPlaces(places, previous) {
  const kept = [];
  const placeAt = (index) => ({
    index,
    lat: rounded(places[index].lat, DEGREE_STEPS),
    lon: rounded(places[index].lon, DEGREE_STEPS),
  });
  let last = previous;
  for (let index = 0; index < places.length; index++) {
    if (last && isPlainlyNear(last, places[index])) continue;
    const place = placeAt(index);
    if (last && haversineM(last, place) < POINT_SPACING_M) continue;
    kept.push(place);
    last = place;
  }
  return kept;
}
