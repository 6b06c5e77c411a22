import { haversineM } from '../utils/geo.js';
import { SECOND_MS } from '../utils/time.js';
import { POINT_SPACING_M } from './limits.js';
import { isPoint } from './trackStats.js';

// A step that is slower than a scramble holds a rest.
const SLOWEST_MPS = 0.3;

/**
 * Pages of places, each with the moving time so far. Formats 1 and 2 stored only the track's, so
 * theirs is a guess, for sharing that out.
 */
export async function* withMovingTime(placePages) {
  let [last, movingS] = [null, 0];
  for await (const places of placePages) {
    yield places.map((place) => {
      if (place.movingS !== null) return place;
      if (isPoint(place) && place.segment === last?.segment) {
        const stepS = (place.timeMs - last.timeMs) / SECOND_MS;
        const stepM = Math.max(haversineM(last, place), POINT_SPACING_M);
        movingS += Math.min(stepS, stepM / SLOWEST_MPS);
      }
      if (isPoint(place)) last = place;
      return { ...place, movingS };
    });
  }
}
