import { groups, range } from 'd3-array';
import simplify from 'simplify-js';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude } from '../utils/geo.js';
import { thinRun } from '../utils/thinRun.js';
import { SECOND_MS } from '../utils/time.js';

// More points than these add nothing on a phone's screen, and make it slow.
const MOST_MAP_POINTS = 2000;
// About the error of a point. The tolerance grows from here until the lines are short enough.
const FINEST_TOLERANCE_M = 1.5;
const TOLERANCE_GROWTH = 1.6;
// Douglas–Peucker can take quadratic time, so it is given pieces of a bounded length.
const PIECE_POINTS = 256;

const bySegment = (points) => groups(points, ({ segment }) => segment).map(([, line]) => line);

const countOf = (lines) => lines.reduce((sum, line) => sum + line.length, 0);

/** Every line keeps its two ends, so there is room for only so many. The longest stay. */
function longest(lines, most) {
  if (lines.length <= most) return lines;
  const kept = new Set([...lines].sort((a, b) => b.length - a.length).slice(0, most));
  return lines.filter((line) => kept.has(line));
}

/** Metres on a flat sheet, with longitude carried on past ±180°. */
function flatten(line) {
  const metresPerLon = METRES_PER_DEGREE * Math.cos(line[0].lat * RADIANS_PER_DEGREE);
  let lon = line[0].lon;
  return line.map((point) => {
    lon += wrapLongitude(point.lon - lon);
    return { x: lon * metresPerLon, y: point.lat * METRES_PER_DEGREE, point };
  });
}

const simplifyInPieces = (line, toleranceM) =>
  range(0, line.length, PIECE_POINTS).flatMap((from) =>
    simplify(line.slice(Math.max(0, from - 1), from + PIECE_POINTS), toleranceM, true).slice(
      from ? 1 : 0,
    ),
  );

/** The path of each segment, with its shape kept in at most 2,000 points in all. */
export function mapLines(points) {
  if (points.length <= MOST_MAP_POINTS) return bySegment(points);
  let lines = longest(bySegment(points), MOST_MAP_POINTS / 2).map(flatten);
  let toleranceM = FINEST_TOLERANCE_M;
  for (let count = countOf(lines); count > MOST_MAP_POINTS; count = countOf(lines)) {
    lines = lines.map((line) => simplifyInPieces(line, toleranceM));
    toleranceM *= Math.max(TOLERANCE_GROWTH, countOf(lines) / MOST_MAP_POINTS);
  }
  return lines.map((line) => line.map(({ point }) => point));
}

/** Height over the recorded time in each segment, peaks kept. */
export function altitudeProfile(points, startedAtMs = points[0]?.timeMs) {
  let earlierS = (points[0]?.timeMs - startedAtMs) / SECOND_MS;
  const profiles = bySegment(points).map((line) => {
    const elapsedS = ({ timeMs }) => earlierS + (timeMs - line[0].timeMs) / SECOND_MS;
    const profile = line
      .filter(({ altM }) => altM !== null)
      .map((point) => ({ elapsedS: elapsedS(point), altM: point.altM }));
    earlierS = elapsedS(line.at(-1));
    return profile;
  });
  return profiles
    .filter((line) => line.length)
    .map((line) =>
      thinRun(
        line.map((point) => ({ x: point.elapsedS, y: point.altM })),
        earlierS,
      ),
    )
    .map((line) => line.map(({ x, y }) => ({ elapsedS: x, altM: y })));
}
