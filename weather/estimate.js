import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { LEVEL_HPA_PER_M } from './atmosphere.js';
import { ON_THE_GROUND, followCabin } from './cabin.js';
import { addMark, assign, copyFilter, disturb, meanOf, observe, varianceOf } from './kalman.js';
import {
  AIR,
  GPS_DATUM,
  GPS_DRIFT,
  GPS_LAG,
  HEIGHT,
  KNOWN_DATUM,
  LEVEL,
  UNKNOWN_HPA,
  WEATHER,
  changeHeight,
  createModel,
  passTime,
  reducedLevel,
} from './model.js';
import { LONG_GAP_MS, hasMoved, nextSpot } from './movement.js';
import { GAP_MS } from './readings.js';
import { tideChangeHpa } from './tide.js';

// Shares each minute's change of pressure between weather and height. At rest the pressure is the
// weather. On the move it is the height, and only its disagreement with GPS is weather.
const T = (name, value) => Number(globalThis.TUNE?.[name] ?? value);

const SENSOR_NOISE_HPA = 0.03;
// A surprise of this many deviations is a change of height. Weather has heavy tails, so a phone
// that was seen lying still gets more room than one that was moving, or unwatched.
const STEP_AT_REST = T('step', 4.5);
const STEP_IN_DOUBT = T('doubt', 3);
// How far GPS height may argue either way, as twice the log of the odds.
const GPS_SAY = [-5, 30];
// After a change of height, the next minute still holds its tail. With no fix to show that a long
// climb has ended, it may only have eased, so the wait grows with the climb.
const SETTLING_MS = 1.5 * MINUTE_MS;
const LONGEST_SETTLING_MS = T('longest', 10) * MINUTE_MS;

// Roughness scales the ripples that are expected, and follows those that are seen.
const ROUGHNESS = {
  max: T('maxR', 20),
  learningMs: T('tau', 10) * MINUTE_MS,
  maxGain: 0.2,
  fadingMs: 12 * HOUR_MS,
};

// GPS height errors last a minute or two, so fixes closer together than that partly repeat.
const GPS_MEMORY_MS = 90 * SECOND_MS;
const GPS_OUTLIER = T('gate', 3.5);
// Minutes of agreement that GPS must outlast with disagreement before it resets the height.
const MAX_GPS_TRUST = 60;
const GPS_TRUST_AFTER_GAP = 2;

const KNOWN_ERROR_M = 1;
// Fine enough for the tendency and the chart, and it keeps the marks to a few dozen.
const MARK_SPACING_MS = 5 * MINUTE_MS;

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

/** An estimate that knows nothing yet, and whose weather curve starts at `weatherHpa`. */
export const createEstimate = (minute, weatherHpa) => ({
  filter: createModel(minute.levelHpa, weatherHpa),
  minute,
  spot: null,
  cabin: ON_THE_GROUND,
  roughness: 1,
  unsettledMs: 0,
  sinceGpsMs: LONG_GAP_MS,
  gpsTrust: 0,
  // Weather from before this belongs to another place, and is no part of the tendency.
  hereSinceMs: minute.startMs,
});

function compareGps(filter, { gps, levelHpa }) {
  const terms = [
    ...reducedLevel(GPS_DATUM, gps.levelHpa - levelHpa),
    [GPS_DRIFT, 1],
    [GPS_LAG, gps.climbMs * LEVEL_HPA_PER_M],
  ];
  const noise = (gps.errorM * LEVEL_HPA_PER_M) ** 2;
  const surpriseHpa = gps.reducedHpa - meanOf(filter, terms);
  return { terms, noise, surpriseHpa, variance: varianceOf(filter, terms) + noise };
}

/** Positive if GPS height says that a surprise in the pressure is weather, negative if height. */
function gpsSay(filter, minute, surpriseHpa) {
  if (!minute.gps) return 0;
  const gps = compareGps(filter, minute);
  // At rest the pressure is known, so only the height's own uncertainty is left.
  const restVariance = varianceOf(filter, [...gps.terms, [WEATHER, -1], [HEIGHT, -1]]) + gps.noise;
  const say =
    gps.surpriseHpa ** 2 / gps.variance - (gps.surpriseHpa - surpriseHpa) ** 2 / restVariance;
  return clamp(say, ...GPS_SAY);
}

function learnRoughness(estimate, squaredDeviations, elapsedMs) {
  const gain = Math.min(ROUGHNESS.maxGain, elapsedMs / ROUGHNESS.learningMs);
  const evidence = Math.min(STEP_IN_DOUBT ** 2, squaredDeviations) - 1;
  estimate.roughness = clamp(estimate.roughness * (1 + gain * evidence), 1, ROUGHNESS.max);
}

function takePressure(estimate, elapsedMs) {
  const { filter, minute, spot } = estimate;
  const moved = estimate.cabin.inside || hasMoved(spot, minute.place, elapsedMs);
  const settling = estimate.unsettledMs > elapsedMs;
  const surpriseHpa = minute.levelHpa - meanOf(filter, LEVEL);
  const squaredDeviations = surpriseHpa ** 2 / (varianceOf(filter, LEVEL) + SENSOR_NOISE_HPA ** 2);
  const step = settling || elapsedMs > GAP_MS ? STEP_IN_DOUBT : STEP_AT_REST;
  const stepped = squaredDeviations > step ** 2 + gpsSay(filter, minute, surpriseHpa);
  if (!moved && !settling) learnRoughness(estimate, squaredDeviations, elapsedMs);

  const longestMs = minute.gps ? SETTLING_MS : LONGEST_SETTLING_MS;
  estimate.unsettledMs =
    moved || stepped
      ? clamp(settling ? estimate.unsettledMs + elapsedMs / 2 : 0, SETTLING_MS, longestMs)
      : Math.max(0, estimate.unsettledMs - elapsedMs);
  estimate.spot = nextSpot(spot, minute.place, moved);
  if (estimate.unsettledMs > 0) changeHeight(filter, surpriseHpa, elapsedMs);
  observe(filter, LEVEL, minute.levelHpa, SENSOR_NOISE_HPA ** 2);
}

function takeGpsHeight(estimate) {
  const { filter, minute, sinceGpsMs } = estimate;
  const { terms, noise, surpriseHpa, variance } = compareGps(filter, minute);
  if (surpriseHpa ** 2 > GPS_OUTLIER ** 2 * variance) {
    if (estimate.gpsTrust-- > 0) return;
    // Weather does not jump, so it was the height that was wrong.
    disturb(filter, GPS_DATUM, UNKNOWN_HPA ** 2);
  }
  const repetition = 1 / Math.tanh(sinceGpsMs / (2 * GPS_MEMORY_MS));
  observe(filter, terms, minute.gps.reducedHpa, noise * repetition);
  estimate.sinceGpsMs = 0;
  estimate.gpsTrust = clamp(estimate.gpsTrust + 1, 1, MAX_GPS_TRUST);
}

function markWeather(filter, timeMs) {
  if (timeMs - filter.marks.at(-2)?.timeMs <= MARK_SPACING_MS) filter.marks.pop();
  addMark(filter, WEATHER, timeMs);
}

/** The estimate one minute (see summariseMinute) later. The earlier one is left as it was. */
export function advance(earlier, minute) {
  const estimate = { ...earlier, filter: copyFilter(earlier.filter), minute };
  const elapsedMs = minute.timeMs - earlier.minute.timeMs;
  estimate.cabin = followCabin(earlier.cabin, earlier.minute, minute);
  estimate.sinceGpsMs += elapsedMs;
  estimate.roughness **= Math.exp(-elapsedMs / ROUGHNESS.fadingMs);
  passTime(estimate.filter, elapsedMs, {
    tideHpa: tideChangeHpa(earlier.spot, earlier.minute.timeMs, minute.timeMs),
    roughness: estimate.roughness,
  });
  takePressure(estimate, elapsedMs);

  if (earlier.cabin.inside || (elapsedMs > LONG_GAP_MS && estimate.unsettledMs > 0)) {
    estimate.hereSinceMs = minute.startMs;
    estimate.gpsTrust = Math.min(estimate.gpsTrust, GPS_TRUST_AFTER_GAP);
  }
  if (estimate.cabin.inside) return estimate;
  if (minute.gps) takeGpsHeight(estimate);
  markWeather(estimate.filter, minute.startMs);
  return estimate;
}

/** Sets the user's datum so that `levelHpa` reduces to `reducedHpa`. No other state is touched. */
export function takeKnownHeight({ filter, minute }, { levelHpa, reducedHpa }) {
  assign(
    filter,
    KNOWN_DATUM,
    [
      [WEATHER, -1],
      [AIR, minute.levelHpa - levelHpa],
    ],
    {
      plus: reducedHpa,
      variance: (KNOWN_ERROR_M * LEVEL_HPA_PER_M) ** 2,
    },
  );
}
