import { range, sum } from 'd3-array';
import simplify from 'simplify-js';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude } from '../utils/geo.js';

// More points than these add nothing on a phone's map, and make it slow.
const MOST_POINTS = 1300;
// About the error of a point. The tolerance grows from here until the lines are short enough.
const FINEST_TOLERANCE_M = 1.5;
const TOLERANCE_GROWTH = 1.6;
// Douglas–Peucker can take quadratic time, so it is given pieces of a bounded length.
const PIECE_POINTS = 256;

function simplifyPiece(places, toleranceM) {
  const [origin] = places;
  const metresPerLon = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const flat = places.map((place) => ({
    x: wrapLongitude(place.lon - origin.lon) * metresPerLon,
    y: place.lat * METRES_PER_DEGREE,
    place,
  }));
  return simplify(flat, toleranceM).map(({ place }) => place);
}

const simplifyLine = (places, toleranceM) =>
  range(0, places.length, PIECE_POINTS).flatMap((from) =>
    simplifyPiece(places.slice(from, from + PIECE_POINTS), toleranceM),
  );

/** Holds only the places that give each segment's line its shape. */
export const createPath = () => ({ lines: {}, toleranceM: FINEST_TOLERANCE_M });

export function addToPath(path, segment, places) {
  const { lines } = path;
  lines[segment] = (lines[segment] ?? []).concat(simplifyLine(places, path.toleranceM));
  // A line's two ends always stay, so they do not count.
  while (sum(Object.values(lines), ({ length }) => length - 2) > MOST_POINTS) {
    path.toleranceM *= TOLERANCE_GROWTH;
    for (const key in lines) lines[key] = simplifyLine(lines[key], path.toleranceM);
  }
}
