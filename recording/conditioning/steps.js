import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  haversineM,
  wrapLongitude,
} from '../../utils/geo.js';
import { lengthOf } from './series.js';

// Beyond this change of longitude (far apart, or by a pole) the ground is not flat enough.
const FLAT_DEGREES = 0.5;

/** How far east and north the second place lies. */
export function offsetBetween(from, to) {
  const lonDeg = wrapLongitude(to.lon - from.lon);
  const narrowing = Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  const eastM = lonDeg * narrowing * METRES_PER_DEGREE;
  const northM = (to.lat - from.lat) * METRES_PER_DEGREE;
  if (lonDeg < FLAT_DEGREES && lonDeg > -FLAT_DEGREES) return { eastM, northM };
  const scale = haversineM(from, to) / lengthOf(eastM, northM);
  return { eastM: eastM * scale, northM: northM * scale };
}

/**
 * The time and the velocity from each fix's forerunner to it, by position alone. The first fix has
 * no forerunner, and repeats the second's step so that the columns line up with the fixes.
 */
export function stepsOf(fixes) {
  const intervalsS = fixes.map(() => 1);
  const eastMs = fixes.map(() => 0);
  const northMs = fixes.map(() => 0);
  for (let index = 0; index < fixes.length && fixes.length > 1; index++) {
    const from = fixes[index ? index - 1 : 0];
    const to = fixes[index || 1];
    const { eastM, northM } = offsetBetween(from, to);
    const intervalS = to.timeS - from.timeS;
    intervalsS[index] = intervalS;
    eastMs[index] = eastM / intervalS;
    northMs[index] = northM / intervalS;
  }
  const speedsMs = eastMs.map((valueMs, index) => lengthOf(valueMs, northMs[index]));
  return { intervalsS, eastMs, northMs, speedsMs };
}
