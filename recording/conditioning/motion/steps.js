import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude } from '../../../utils/geo.js';
import { SECOND_MS } from '../../../utils/time.js';

/**
 * The time and the velocity from each fix's forerunner to it, by position alone. The first fix has
 * no forerunner, and repeats the second's step so that the columns line up with the fixes.
 */
export function stepsOf(fixes) {
  const [intervalsS, eastMps, northMps] = [[], [], []];
  for (let index = 0; index < fixes.length; index++) {
    const from = fixes[index ? index - 1 : 0];
    const to = fixes[index || 1];
    const intervalS = (to.timeMs - from.timeMs) / SECOND_MS;
    const lonDeg = wrapLongitude(to.lon - from.lon);
    const eastDeg = lonDeg * Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
    const northDeg = to.lat - from.lat;
    intervalsS.push(intervalS);
    eastMps.push((eastDeg * METRES_PER_DEGREE) / intervalS);
    northMps.push((northDeg * METRES_PER_DEGREE) / intervalS);
  }
  return { intervalsS, eastMps, northMps };
}
