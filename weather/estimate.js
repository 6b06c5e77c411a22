import { MINUTE_MS } from '../utils/time.js';
import { LEVEL_HPA_PER_M } from '../sensing/atmosphere.js';
import { ON_THE_GROUND, followCabin } from './cabin.js';
import { NEW_GPS, gpsSay, takeGpsHeight } from './gpsHeight.js';
import { addMark, assign, copyFilter, meanOf, observe, varianceOf } from './kalman.js';
import { AIR, KNOWN_DATUM, LEVEL, WEATHER, changeHeight, createModel, passTime } from './model.js';
import { LONG_GAP_MS, hasMoved, nextSpot } from './movement.js';
import { GAP_MS } from './readings.js';
import { CALM, followRoughness } from './roughness.js';
import { takeBackSlope } from './slope.js';
import { tideChangeHpa } from './tide.js';

// Shares each minute's change of pressure between weather and height. At rest the pressure is the
// weather. On the move it is the height, and only its disagreement with GPS is weather.

const SENSOR_NOISE_HPA = 0.03;
// A surprise of this many deviations is a change of height. Weather has heavy tails, so a phone
// that was seen lying still gets more room than one that was moving, or unwatched.
const STEP_AT_REST = 4.5;
const STEP_IN_DOUBT = 3.5;
// After a change of height, the next minute still holds its tail. With no fix to show that a long
// climb has ended, it may only have eased, so the wait grows with the climb.
const SETTLING_MS = 1.5 * MINUTE_MS;
const LONGEST_SETTLING_MS = 10 * MINUTE_MS;
// A slope that took minutes to notice is likely to go on.
const SLOPE_SETTLING_MS = 5 * MINUTE_MS;
const KNOWN_ERROR_M = 1;
// Fine enough for the tendency and the chart, and it keeps the marks to a few dozen.
const MARK_SPACING_MS = 5 * MINUTE_MS;

/** An estimate that knows nothing yet, and whose weather curve starts at `weatherHpa`. */
export const createEstimate = (minute, weatherHpa) => ({
  filter: createModel(minute.levelHpa, weatherHpa),
  minute,
  spot: null,
  cabin: ON_THE_GROUND,
  roughness: CALM,
  gps: NEW_GPS,
  // How much longer the height counts as changing.
  unsettledMs: 0,
  // Weather from before this belongs to another place, and is no part of the tendency.
  hereSinceMs: minute.startMs,
});

function settlingMsAfterClimb({ unsettledMs, minute }, elapsedMs) {
  if (minute.gps || unsettledMs <= elapsedMs) return SETTLING_MS;
  return Math.min(LONGEST_SETTLING_MS, Math.max(SETTLING_MS, unsettledMs + elapsedMs / 2));
}

function takePressure(estimate, elapsedMs) {
  const { filter, minute, spot, unsettledMs } = estimate;
  const moved = estimate.cabin.inside || hasMoved(spot, minute.place, elapsedMs);
  const settling = unsettledMs > elapsedMs;
  const surpriseHpa = minute.levelHpa - meanOf(filter, LEVEL);
  const squaredDeviations = surpriseHpa ** 2 / (varianceOf(filter, LEVEL) + SENSOR_NOISE_HPA ** 2);
  const step = settling || elapsedMs > GAP_MS ? STEP_IN_DOUBT : STEP_AT_REST;
  const isClimbing = moved || squaredDeviations > step ** 2 + gpsSay(filter, minute, surpriseHpa);

  const wasAtRest = !moved && !settling;
  estimate.roughness = followRoughness(estimate.roughness, {
    squaredDeviations,
    elapsedMs,
    wasAtRest,
    isClimbing,
  });
  estimate.spot = nextSpot(spot, minute.place, moved);
  estimate.unsettledMs = isClimbing
    ? settlingMsAfterClimb(estimate, elapsedMs)
    : Math.max(0, unsettledMs - elapsedMs);
  if (estimate.unsettledMs > 0) changeHeight(filter, surpriseHpa, elapsedMs);
  observe(filter, LEVEL, minute.levelHpa, SENSOR_NOISE_HPA ** 2);
}

function checkForSlope(estimate) {
  const { filter, minute, gps } = estimate;
  if (!takeBackSlope(filter, minute.startMs, minute.gps && gps.leanHpa)) return;
  estimate.unsettledMs = SLOPE_SETTLING_MS;
  estimate.gps = { ...gps, leanHpa: 0 };
}

/** Sets the user's datum so that `levelHpa` reduces to `reducedHpa`. No other state is touched. */
function takeKnownHeight({ filter, minute }, { levelHpa, reducedHpa }) {
  const lessWeather = [
    [WEATHER, -1],
    [AIR, minute.levelHpa - levelHpa],
  ];
  const variance = (KNOWN_ERROR_M * LEVEL_HPA_PER_M) ** 2;
  assign(filter, KNOWN_DATUM, lessWeather, { plus: reducedHpa, variance });
}

function markWeather(filter, timeMs) {
  if (timeMs - filter.marks.at(-2)?.timeMs <= MARK_SPACING_MS) filter.marks.pop();
  addMark(filter, WEATHER, timeMs);
}

/**
 * The estimate one minute (see summariseMinute) later; the earlier one is left as it was.
 * `known` is a calibration made in that minute, or null.
 */
export function advance(earlier, minute, known) {
  const elapsedMs = minute.timeMs - earlier.minute.timeMs;
  const filter = copyFilter(earlier.filter);
  const estimate = {
    ...earlier,
    filter,
    minute,
    cabin: known ? ON_THE_GROUND : followCabin(earlier.cabin, earlier.minute, minute),
    gps: { ...earlier.gps, sinceMs: earlier.gps.sinceMs + elapsedMs },
  };
  passTime(filter, elapsedMs, {
    tideHpa: tideChangeHpa(earlier.spot, earlier.minute.timeMs, minute.timeMs),
    roughness: earlier.roughness.scale,
  });
  takePressure(estimate, elapsedMs);
  if (estimate.cabin.inside) return estimate;

  const isAtRest = estimate.unsettledMs === 0;
  if (isAtRest && elapsedMs <= GAP_MS) checkForSlope(estimate);
  if (earlier.cabin.inside || (!isAtRest && elapsedMs > LONG_GAP_MS)) {
    estimate.hereSinceMs = minute.startMs;
    estimate.gps = NEW_GPS;
  }
  if (minute.gps) estimate.gps = takeGpsHeight(filter, minute, estimate.gps);
  if (known) takeKnownHeight(estimate, known);
  markWeather(filter, minute.startMs);
  return estimate;
}
