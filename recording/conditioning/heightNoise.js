import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude } from '../../utils/geo.js';
import { spreadOf } from './series.js';

// Phones' height errors last from half a minute to three.
const ERROR_MEMORY_S = 60;
// No phone is better than this.
export const LEAST_HEIGHT_ERROR_M = 0.5;
// Within a square this wide the ground is level, as near as GPS can tell.
const SPOT_M = 15;
const SPOTS_PER_ROW = 2 ** 22;
// Coming back to a spot after less travel than this is not a second look at it.
const LEAST_LOOP_M = 200;
// A few crossings may be bridges and tunnels, and are too few to judge by.
const LEAST_REVISITS = 15;
const LEAST_REVISITED_SHARE = 0.08;

/** Ground bends smoothly, so what is left after taking out slope and curve is the error's drift. */
function roughnessM(timesS, heightsM, isMoving) {
  const climbMs = (at) => (heightsM[at] - heightsM[at - 1]) / (timesS[at] - timesS[at - 1]);
  const drifts = [];
  for (let at = 3; at < timesS.length; at++) {
    // At rest many phones hold their height, which says nothing of its error.
    if (!isMoving[at]) continue;
    const intervalS = (timesS[at] - timesS[at - 3]) / 3;
    // The sum has 3 times the variance of a random walk's mean rate over one knot.
    drifts.push((climbMs(at) - 2 * climbMs(at - 1) + climbMs(at - 2)) * Math.sqrt(intervalS / 3));
  }
  return spreadOf(drifts) * Math.sqrt(ERROR_MEMORY_S / 2);
}

/** The ground does not move, so two heights for one spot differ by their errors alone. */
function revisitErrorM(readings, { places, alongM }) {
  const origin = places[0];
  const spotsPerLat = METRES_PER_DEGREE / SPOT_M;
  const spotsPerLon = spotsPerLat * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const spots = new Map();
  const differencesM = [];
  for (const { index, altM } of readings) {
    const row = Math.round((places[index].lat - origin.lat) * spotsPerLat);
    const column = Math.round(wrapLongitude(places[index].lon - origin.lon) * spotsPerLon);
    const key = row * SPOTS_PER_ROW + column;
    const spot = spots.get(key);
    if (!spot) {
      spots.set(key, { altM, seenAtM: alongM[index] });
    } else if (alongM[index] - spot.seenAtM > LEAST_LOOP_M) {
      differencesM.push(altM - spot.altM);
      spot.seenAtM = alongM[index];
    }
  }
  const leastCount = Math.max(LEAST_REVISITS, LEAST_REVISITED_SHARE * spots.size);
  return differencesM.length < leastCount ? 0 : spreadOf(differencesM) / Math.SQRT2;
}

/**
 * The size of the height errors and how long they last, from the data alone. If revisits show more
 * error than the drift explains, then the same drift goes on for longer.
 */
export function judgeHeightNoise(readings, { timesS, heightsM, isMoving }, motion) {
  const roughM = Math.max(LEAST_HEIGHT_ERROR_M, roughnessM(timesS, heightsM, isMoving));
  const errorM = Math.max(roughM, revisitErrorM(readings, motion));
  return { errorM, memoryS: ERROR_MEMORY_S * (errorM / roughM) ** 2 };
}
