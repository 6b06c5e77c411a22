import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude } from '../../../utils/geo.js';
import { SECOND_MS } from '../../../utils/time.js';

// A series has a value for each fix, and a velocity is two series: `{ eastMps, northMps }`.

// Math.hypot and ** are several times slower without a JIT.
export const squareOf = (east, north) => east * east + north * north;
export const lengthOf = (east, north) => Math.sqrt(east * east + north * north);

export const speedsOf = ({ eastMps, northMps }) =>
  eastMps.map((east, at) => lengthOf(east, northMps[at]));

export const squaresBetween = ({ eastMps, northMps }, to) =>
  eastMps.map((east, index) =>
    squareOf(to.eastMps[index] - east, to.northMps[index] - northMps[index]),
  );

/** The velocity that `change(series, axis)` makes of each of this one's two series. */
export const byAxis = ({ eastMps, northMps }, change) => ({
  eastMps: change(eastMps, 'eastMps'),
  northMps: change(northMps, 'northMps'),
});

/** The velocity that lies these shares of the way from one to another. */
export const blend = (from, to, shares) =>
  byAxis(from, (series, axis) => {
    const target = to[axis];
    return series.map((value, index) => value + shares[index] * (target[index] - value));
  });

/**
 * The time and the velocity from each fix's forerunner to it, by position alone. The first fix has
 * no forerunner, and repeats the second's step.
 */
export function stepsOf(fixes) {
  const [intervalsS, eastMps, northMps] = [[], [], []];
  for (let index = 0; index < fixes.length; index++) {
    const from = fixes[index ? index - 1 : 0];
    const to = fixes[index || 1];
    const intervalS = (to.timeMs - from.timeMs) / SECOND_MS;
    const narrowing = Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
    intervalsS.push(intervalS);
    eastMps.push((wrapLongitude(to.lon - from.lon) * narrowing * METRES_PER_DEGREE) / intervalS);
    northMps.push(((to.lat - from.lat) * METRES_PER_DEGREE) / intervalS);
  }
  return { intervalsS, eastMps, northMps };
}
