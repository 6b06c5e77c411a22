import { sort, sum } from 'd3-array';
import { MINUTE_MS } from '../utils/time.js';

// Each climb and run, over a stream of places on a height profile. A place holds running totals, so
// a stretch's figures are the difference of its ends.

// A smaller hill is part of the climb or the run that it lies on.
const SMALLEST_SLOPE_M = 30;
// The ground either side of a slope is level if it is gentler than this grade, and has no more than
// these shares of the slope's own grade and height.
const LEVEL = { grade: 0.02, gradeShare: 0.1, heightShare: 0.4 };
// A slope goes on over a pause in recording that is too short for a ride back up.
const BRIEF_PAUSE_MS = 2 * MINUTE_MS;

export const createSlopes = () => ({ last: null, skippedM: 0, up: null, down: null, found: [] });

const verticalM = ({ from, to }) => Math.abs(to.altM - from.altM);
const lengthM = ({ from, to }) => to.distanceM - from.distanceM;

const searchFrom = (place) => ({ from: place, maxSpeedMs: place.speedMs, best: null });

/** Kadane's search for the stretch that gains the most height beyond a `grade`. Gives the gain. */
function extend(search, place, sign, grade) {
  const { from } = search;
  const { altM, seenM, speedMs } = place;
  const gainM = sign * (altM - from.altM) - grade * (seenM - from.seenM);
  if (gainM <= 0) search.from = place;
  if (gainM <= 0 || speedMs > search.maxSpeedMs) search.maxSpeedMs = speedMs;
  if (gainM > (search.best?.gainM ?? 0))
    search.best = { from, to: place, gainM, maxSpeedMs: search.maxSpeedMs };
  return gainM;
}

function withoutLevelEnds(whole, steep) {
  if (!steep || verticalM(steep) <= SMALLEST_SLOPE_M) return whole;
  const endsM = verticalM(whole) - verticalM(steep);
  const endsGrade = endsM / (lengthM(whole) - lengthM(steep));
  const isGentle = endsGrade < (LEVEL.gradeShare * verticalM(steep)) / lengthM(steep);
  return isGentle && endsM < LEVEL.heightShare * verticalM(steep) ? steep : whole;
}

function endSlope(slopes, direction) {
  const { whole, steep } = slopes[direction] ?? {};
  if (whole?.best?.gainM > SMALLEST_SLOPE_M)
    slopes.found.push({ direction, ...withoutLevelEnds(whole.best, steep.best) });
  slopes[direction] = null;
}

function follow(slopes, direction, sign, place) {
  if (slopes[direction]) {
    const { whole, steep } = slopes[direction];
    extend(steep, place, sign, LEVEL.grade);
    const gainM = extend(whole, place, sign, 0);
    if (gainM > 0 && gainM >= whole.best.gainM - SMALLEST_SLOPE_M) return;
    endSlope(slopes, direction);
  }
  slopes[direction] = { whole: searchFrom(place), steep: searchFrom(place) };
}

function endSlopes(slopes) {
  endSlope(slopes, 'up');
  endSlope(slopes, 'down');
}

export function addToSlopes(slopes, place) {
  const { last } = slopes;
  if (last && last.segment !== place.segment) {
    slopes.skippedM += place.altM - last.altM;
    if (place.timeMs - last.timeMs > BRIEF_PAUSE_MS) endSlopes(slopes);
  }
  slopes.last = place;
  const joined = slopes.skippedM ? { ...place, altM: place.altM - slopes.skippedM } : place;
  follow(slopes, 'up', 1, joined);
  follow(slopes, 'down', -1, joined);
}

/** Shares out what the end of a gap adds among the slopes that began or ended in it, by time. */
export function bridgeSlopes(slopes, { fromMs, toMs, distanceM, movingS }) {
  function placed(place) {
    const share = Math.max(0, place.timeMs - fromMs) / (toMs - fromMs);
    return {
      ...place,
      distanceM: place.distanceM + share * distanceM,
      movingS: place.movingS + share * movingS,
    };
  }
  const bridged = (stretch) =>
    stretch?.to.timeMs > fromMs
      ? { ...stretch, from: placed(stretch.from), to: placed(stretch.to) }
      : stretch;
  slopes.found = slopes.found.map(bridged);
  for (const search of [slopes.up, slopes.down].flatMap(Object.values))
    Object.assign(search, { from: placed(search.from), best: bridged(search.best) });
}

/** Ends those under way, and gives them all in order. */
export function slopesOf(slopes) {
  endSlopes(slopes);
  return sort(slopes.found, ({ from }) => from.timeMs).map(
    ({ direction, from, to, maxSpeedMs }) => ({
      direction,
      verticalM: verticalM({ from, to }),
      distanceM: lengthM({ from, to }),
      movingS: to.movingS - from.movingS,
      maxSpeedMs,
      from: { segment: from.segment, timeMs: from.timeMs },
      to: { segment: to.segment, timeMs: to.timeMs },
    }),
  );
}

export function slopeTotals(slopes, direction) {
  const own = slopes.filter((slope) => slope.direction === direction);
  const total = (name) => sum(own, (slope) => slope[name]);
  return {
    count: own.length,
    distanceM: total('distanceM'),
    movingS: total('movingS'),
    verticalM: total('verticalM'),
  };
}
