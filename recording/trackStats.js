import { clamp } from '../utils/clamp.js';
import { haversineM } from '../utils/geo.js';
import { SECOND_MS } from '../utils/time.js';
import { addToClimbs, createClimbs, endClimbs } from './climbs.js';
import { copyState } from './copyState.js';
import { MAX_SPEED_MPS, POINT_SPACING_M } from './limits.js';
import { addToSlopes, bridgeSlopes, createSlopes, slopeTotals, slopesOf } from './slopes.js';

// The spec's formulas, over a stream of places: points, and barometer heights that have no `lat`.
// Each holds the track's `movingS` so far. The state is plain JSON. Nothing counts between segments.

const SMOOTHING_POINTS = 5;
export const WARM_UP_S = 10;
// No shorter than the warm-up, so that a stay at Start outlasts it.
const STAY_S = 10;

const REACH = (SMOOTHING_POINTS - 1) / 2;

export const isPoint = (place) => place.lat !== undefined;

/** `turns` is for `createClimbs`. */
export const createTrackStats = (startedAtMs, turns) => ({
  startedAtMs,
  first: null,
  lastPlace: null,
  lastPoint: null,
  pointCount: 0,
  distanceM: 0,
  // The distance less the lines that bridge heights, whose grade is not known.
  seenM: 0,
  maxSpeedMs: null,
  minSpeedMs: null,
  maxAltM: null,
  minAltM: null,
  altSumM: 0,
  altCount: 0,
  window: [],
  climbs: createClimbs(turns),
  slopes: createSlopes(),
});

/** The moving average is centred, and narrower at the ends, so a climb keeps its first metres. */
function passOn({ window, climbs, slopes }, index) {
  if (index < 0) return;
  const reach = Math.min(index, window.length - 1 - index);
  let sumM = 0;
  for (let near = index - reach; near <= index + reach; near++) sumM += window[near].altM;
  const place = { ...window[index], altM: sumM / (2 * reach + 1) };
  addToClimbs(climbs, place);
  addToSlopes(slopes, place);
}

function endAverage(state) {
  for (let back = REACH; back > 0; back--) passOn(state, state.window.length - back);
  state.window = [];
}

export function endSegment(state) {
  endAverage(state);
  endClimbs(state.climbs);
  state.lastPoint = null;
}

function takeStep(state, place) {
  const { lastPlace, lastPoint } = state;
  const distanceM = lastPoint && isPoint(place) ? haversineM(lastPoint, place) : 0;
  const seenM = isPoint(lastPlace) ? distanceM : 0;
  const stepS = (place.timeMs - lastPlace.timeMs) / SECOND_MS;
  const movingS = place.movingS - lastPlace.movingS;
  // The average stops at a stay, and at a climb on the spot, so a summit or tower keeps its top.
  if (stepS >= STAY_S || seenM < POINT_SPACING_M) endAverage(state);
  if (distanceM > seenM)
    bridgeSlopes(state.slopes, {
      fromMs: lastPoint.timeMs,
      toMs: place.timeMs,
      distanceM,
      movingS,
    });
  state.distanceM += distanceM;
  state.seenM += seenM;
}

function countPoint(state, point) {
  const { timeMs, altM, speedMs, movingS } = point;
  const last = state.lastPoint ?? point;
  if ((timeMs - last.timeMs) / SECOND_MS - (movingS - last.movingS) >= STAY_S) state.minSpeedMs = 0;
  state.lastPoint = point;
  state.first ??= point;
  state.pointCount++;
  if (speedMs !== null) {
    state.maxSpeedMs = Math.max(state.maxSpeedMs ?? speedMs, speedMs);
    if (timeMs - state.startedAtMs >= WARM_UP_S * SECOND_MS)
      state.minSpeedMs = Math.min(state.minSpeedMs ?? speedMs, speedMs);
  }
  if (altM === null) return;
  state.altSumM += altM;
  state.altCount++;
}

export function addPlace(state, place) {
  const { segment, timeMs, altM, speedMs = null, movingS } = place;
  if (segment === state.lastPlace?.segment) takeStep(state, place);
  else endSegment(state);
  state.lastPlace = place;
  if (isPoint(place)) countPoint(state, place);
  if (altM === null) return;

  const { window, distanceM, seenM } = state;
  state.maxAltM = Math.max(state.maxAltM ?? altM, altM);
  state.minAltM = Math.min(state.minAltM ?? altM, altM);
  window.push({ segment, timeMs, altM, speedMs, movingS, distanceM, seenM });
  if (window.length > SMOOTHING_POINTS) window.shift();
  passOn(state, window.length - 1 - REACH);
}

/** The figures that the places so far give by themselves. The state is left as it was. */
export function trackStatsOf(running) {
  const state = copyState(running);
  endSegment(state);
  const { minAltM, maxAltM, altCount, climbs, first } = state;
  const slopes = slopesOf(state.slopes);
  const ifHeights = (value) => (maxAltM === null ? null : value);
  return {
    distanceM: state.distanceM,
    maxSpeedMs: state.maxSpeedMs,
    minSpeedMs: state.minSpeedMs,
    maxAltM,
    minAltM,
    // Rounding in a long sum can push the mean of equal values just past them.
    avgAltM: altCount ? clamp(state.altSumM / altCount, minAltM, maxAltM) : null,
    ascentM: ifHeights(climbs.ascentM),
    descentM: ifHeights(climbs.descentM),
    slopes,
    uphill: ifHeights(slopeTotals(slopes, 'up')),
    downhill: ifHeights(slopeTotals(slopes, 'down')),
    startLat: first?.lat ?? null,
    startLon: first?.lon ?? null,
    pointCount: state.pointCount,
  };
}

/** Adds the average speed. A mean is reached at some moment, even if it was one without a point. */
export function withMeanSpeeds(figures) {
  const { distanceM, durationS, minSpeedMs, maxSpeedMs } = figures;
  const movingS = Math.min(figures.movingS, durationS);
  const avgSpeedMs = durationS > 0 ? distanceM / durationS : null;
  const movingMps = distanceM / movingS;
  return {
    ...figures,
    movingS,
    avgSpeedMs,
    minSpeedMs: minSpeedMs && Math.min(minSpeedMs, avgSpeedMs),
    maxSpeedMs: movingMps <= MAX_SPEED_MPS ? Math.max(maxSpeedMs, movingMps) : maxSpeedMs,
  };
}
