import { clamp } from '../utils/clamp.js';
import { haversineM } from '../utils/geo.js';
import { SECOND_MS } from '../utils/time.js';
import { addPlace, createClimbs, endProfile } from './climbs.js';
import { copyState } from './copyState.js';

// The spec's formulas, over a stream of points and of barometer heights that have no position.
// The state is plain JSON of a fixed size. Nothing counts between segments.

const SMOOTHING_POINTS = 5;
const SMALLEST_CLIMB_M = 3;
const WARM_UP_MS = 10 * SECOND_MS;
// A smaller hill is part of the climb or the run that it lies on.
const SMALLEST_SLOPE_M = 30;
// Slower than the slowest scramble, and than the slowest way up a wall.
const SLOWEST = { travelMps: 0.15, climbMps: 0.04 };

const REACH = (SMOOTHING_POINTS - 1) / 2;

export const createTrackStats = (startedAtMs) => ({
  startedAtMs,
  first: null,
  previous: null,
  segment: null,
  pointCount: 0,
  distanceM: 0,
  movingS: 0,
  maxSpeedMs: null,
  minSpeedMs: null,
  maxAltM: null,
  minAltM: null,
  altSumM: 0,
  altCount: 0,
  verticalSincePointM: 0,
  window: [],
  climbs: createClimbs(SMALLEST_CLIMB_M),
  slopes: createClimbs(SMALLEST_SLOPE_M),
});

/** The moving average is centred, and narrower at the ends, so a climb keeps its first metres. */
function passOn({ window, climbs, slopes }, index) {
  if (index < 0) return;
  const reach = Math.min(index, window.length - 1 - index);
  let sumM = 0;
  for (let near = index - reach; near <= index + reach; near++) sumM += window[near].altM;
  const { distanceM, movingS, unplacedS } = window[index];
  const place = { altM: sumM / (2 * reach + 1), distanceM, movingS, unplacedS };
  addPlace(climbs, place);
  addPlace(slopes, place);
}

function enterSegment(state, segment) {
  if (segment === state.segment) return;
  for (let back = REACH; back > 0; back--) passOn(state, state.window.length - back);
  endProfile(state.climbs);
  endProfile(state.slopes);
  // With no point to come, the time that a change of height needs is moving time with no distance.
  const trailingS = state.window.at(-1)?.unplacedS;
  const movingS = Math.min(trailingS ?? 0, state.verticalSincePointM / SLOWEST.climbMps);
  if (trailingS) placeHeights(state, 0, movingS / trailingS);
  state.movingS += movingS;
  Object.assign(state, { segment, previous: null, window: [], verticalSincePointM: 0 });
}

function addToProfile(state, altM, unplacedS) {
  const { window, distanceM, movingS } = state;
  state.maxAltM = Math.max(state.maxAltM ?? altM, altM);
  state.minAltM = Math.min(state.minAltM ?? altM, altM);
  window.push({ altM, distanceM, movingS, unplacedS });
  if (window.length > SMOOTHING_POINTS) window.shift();
  passOn(state, window.length - 1 - REACH);
}

/** How far the height has got from the last point's, at most. */
const verticalToM = ({ previous, verticalSincePointM }, altM) =>
  Math.max(verticalSincePointM, Math.abs((altM ?? NaN) - (previous?.altM ?? NaN)) || 0);

/** Shares out the step that ends a gap among the heights within it, by their time. */
function placeHeights(state, speedMps, movingShare) {
  const { window, slopes } = state;
  const placed = (place) => ({
    ...place,
    distanceM: place.distanceM + place.unplacedS * speedMps,
    movingS: place.movingS + place.unplacedS * movingShare,
    unplacedS: 0,
  });
  state.window = window.map(placed);
  for (const key of ['low', 'high', 'up', 'down']) slopes[key] &&= placed(slopes[key]);
}

function takeStep(state, point) {
  const { previous } = state;
  const stepM = haversineM(previous, point);
  const stepS = (point.timeMs - previous.timeMs) / SECOND_MS;
  const verticalM = verticalToM(state, point.altM);
  // A step may hold a rest, so it counts for no longer than its length takes at half the slower
  // end's speed, or after a rest at the speed it ends with.
  const speedMps = previous.speedMs
    ? Math.min(previous.speedMs, point.speedMs || previous.speedMs) / 2
    : point.speedMs;
  const neededS =
    verticalM > stepM
      ? verticalM / SLOWEST.climbMps
      : stepM / Math.max(SLOWEST.travelMps, speedMps);
  const movingS = Math.min(stepS, neededS);
  if (state.window.at(-1)?.unplacedS) placeHeights(state, stepM / stepS, movingS / stepS);
  state.distanceM += stepM;
  state.movingS += movingS;
}

export function addPoint(state, point) {
  const { timeMs, altM, speedMs } = point;
  enterSegment(state, point.segment);
  if (state.previous) takeStep(state, point);
  state.previous = point;
  state.first ??= point;
  state.verticalSincePointM = 0;
  state.pointCount++;
  if (speedMs !== null) {
    state.maxSpeedMs = Math.max(state.maxSpeedMs ?? speedMs, speedMs);
    if (timeMs - state.startedAtMs >= WARM_UP_MS)
      state.minSpeedMs = Math.min(state.minSpeedMs ?? speedMs, speedMs);
  }
  if (altM === null) return;
  state.altSumM += altM;
  state.altCount++;
  addToProfile(state, altM, 0);
}

/** A height with no position, in time order with the points. It is left out of the average. */
export function addHeight(state, { segment, timeMs, altM }) {
  enterSegment(state, segment);
  state.verticalSincePointM = verticalToM(state, altM);
  addToProfile(state, altM, (timeMs - (state.previous?.timeMs ?? timeMs)) / SECOND_MS);
}

/**
 * The figures so far. The state is left as it was. A track that was saved with a moving time of its
 * own gives `savedMovingS`, and the time on its slopes is made to fit that.
 */
export function trackStatsOf(running, durationS, savedMovingS = Infinity) {
  const state = copyState(running);
  enterSegment(state, null);
  const { distanceM, minAltM, maxAltM, altCount, climbs, slopes, first } = state;
  const share = Math.min(1, savedMovingS / state.movingS || 0);
  const ifHeights = (value) => (maxAltM === null ? null : value);
  const slopeFigures = ({ count, distanceM, movingS, verticalM }) =>
    ifHeights({ count, distanceM, movingS: share * movingS, verticalM });
  return {
    distanceM,
    movingS: state.movingS,
    maxSpeedMs: state.maxSpeedMs,
    minSpeedMs: state.minSpeedMs,
    avgSpeedMs: durationS > 0 ? distanceM / durationS : null,
    maxAltM,
    minAltM,
    // Rounding in a long sum can push the mean of equal values just past them.
    avgAltM: altCount ? clamp(state.altSumM / altCount, minAltM, maxAltM) : null,
    ascentM: ifHeights(climbs.up.verticalM),
    descentM: ifHeights(climbs.down.verticalM),
    uphill: slopeFigures(slopes.up),
    downhill: slopeFigures(slopes.down),
    startLat: first?.lat ?? null,
    startLon: first?.lon ?? null,
    pointCount: state.pointCount,
  };
}
