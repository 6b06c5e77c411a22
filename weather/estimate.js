import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { LEVEL_HPA_PER_M, fromLevelHpa, standardAltitudeM, toLevelHpa } from './atmosphere.js';
import {
  addMark,
  assign,
  changeVariance,
  copyFilter,
  createFilter,
  disturb,
  meanOf,
  observe,
  varianceOf,
} from './kalman.js';
import { ON_THE_GROUND, followCabin, hasMoved } from './movement.js';
import { GAP_MS } from './readings.js';
import { tideChangeHpa } from './tide.js';

const T = (name, value) => Number(globalThis.TUNE?.[name] ?? value);

const [HEIGHT, WEATHER, RATE, AIR, GPS_DATUM, GPS_DRIFT, GPS_LAG, KNOWN_DATUM] = [
  0, 1, 2, 3, 4, 5, 6, 7,
];

export const TENDENCY_SPAN_MS = 3 * HOUR_MS;
const MARK_SPACING_MS = 5 * MINUTE_MS;
const UNKNOWN_HPA = 100;
const SENSOR_NOISE_HPA = T('noise', 0.03);
const WANDERING = [
  { index: RATE, deviation: T('rate', 0.6), memoryMs: T('rateH', 6) * HOUR_MS },
  { index: AIR, deviation: 0.04, memoryMs: T('airH', 72) * HOUR_MS },
  {
    index: GPS_DRIFT,
    deviation: T('drift', 2) * LEVEL_HPA_PER_M,
    memoryMs: T('driftH', 0.5) * HOUR_MS,
  },
  { index: GPS_LAG, deviation: T('lag', 10), memoryMs: 24 * HOUR_MS },
];
const RIPPLE_HPA2_PER_HOUR = T('ripple', 0.05);
const STEP_DEVIATIONS = T('step', 3.5);
const SETTLING_MS = T('settle', 1.5) * MINUTE_MS;
const GPS_MEMORY_MS = T('gpsS', 90) * SECOND_MS;
const GPS_GATE = T('gate', 3.5);
const MAX_TRUST = 30;
const KNOWN_ERROR_M = 1;
const KNOWN_M2_PER_HOUR = 9;

function startEstimate(minute, weatherHpa) {
  const deviations = [UNKNOWN_HPA, 0, 0, 0, UNKNOWN_HPA, 0, 0, UNKNOWN_HPA];
  for (const { index, deviation } of WANDERING) deviations[index] = deviation;
  const filter = createFilter(deviations);
  filter.means[WEATHER] = weatherHpa;
  filter.means[HEIGHT] = minute.levelHpa - weatherHpa;
  return {
    filter,
    minute,
    spot: null,
    cabin: ON_THE_GROUND,
    restFromMs: 0,
    gpsMs: 0,
    gpsTrust: 0,
    knownSource: null,
  };
}

function passTime({ filter, spot }, fromMs, toMs) {
  const [rate] = WANDERING;
  const hours = (toMs - fromMs) / HOUR_MS;
  const memoryH = rate.memoryMs / HOUR_MS;
  const kept = Math.exp(-hours / memoryH);
  const carriedH = memoryH * (1 - kept);
  const shared = (rate.deviation ** 2 * carriedH ** 2) / memoryH;
  const own = rate.deviation ** 2 * (2 * memoryH * (hours - carriedH) - carriedH ** 2);
  assign(
    filter,
    WEATHER,
    [
      [WEATHER, 1],
      [RATE, carriedH],
    ],
    { plus: tideChangeHpa(spot, fromMs, toMs), variance: own + RIPPLE_HPA2_PER_HOUR * hours },
  );
  for (const { index, deviation, memoryMs } of WANDERING) {
    const share = Math.exp((fromMs - toMs) / memoryMs);
    assign(filter, index, [[index, share]], { variance: deviation ** 2 * (1 - share ** 2) });
  }
  filter.covariance[WEATHER][RATE] += shared;
  filter.covariance[RATE][WEATHER] += shared;
}

const LEVEL = [
  [HEIGHT, 1],
  [WEATHER, 1],
];

function changeHeight({ filter }, changeHpa, elapsedMs) {
  disturb(filter, [[HEIGHT, 1]], UNKNOWN_HPA ** 2);
  filter.means[HEIGHT] += changeHpa;
  for (const datum of [GPS_DATUM, KNOWN_DATUM])
    assign(filter, datum, [
      [datum, 1],
      [AIR, changeHpa],
    ]);
  disturb(
    filter,
    [[KNOWN_DATUM, 1]],
    (KNOWN_M2_PER_HOUR * LEVEL_HPA_PER_M ** 2 * elapsedMs) / HOUR_MS,
  );
}

function usePressure(estimate, minute, elapsedMs) {
  const { filter } = estimate;
  const surpriseHpa = minute.levelHpa - meanOf(filter, LEVEL);
  const spreadHpa = Math.sqrt(varianceOf(filter, LEVEL) + SENSOR_NOISE_HPA ** 2);
  const moved = hasMoved(estimate.spot, minute.place, elapsedMs);
  const stepped = Math.abs(surpriseHpa) > STEP_DEVIATIONS * spreadHpa;
  if (moved || stepped || estimate.cabin.until) estimate.restFromMs = minute.timeMs + SETTLING_MS;
  if (moved || !estimate.spot) estimate.spot = minute.place ?? estimate.spot;
  if (minute.timeMs < estimate.restFromMs) changeHeight(estimate, surpriseHpa, elapsedMs);
  observe(filter, LEVEL, minute.levelHpa, SENSOR_NOISE_HPA ** 2);
}

const reducedTerms = ({ minute }, datum, levelHpa) => [
  [WEATHER, 1],
  [datum, 1],
  [AIR, levelHpa - minute.levelHpa],
];

function useGpsHeight(estimate, { gps, timeMs }) {
  const { filter } = estimate;
  const terms = [
    ...reducedTerms(estimate, GPS_DATUM, gps.levelHpa),
    [GPS_DRIFT, 1],
    [GPS_LAG, gps.climbMs * LEVEL_HPA_PER_M],
  ];
  const variance = (gps.errorM * LEVEL_HPA_PER_M) ** 2;
  const surpriseHpa = gps.reducedHpa - meanOf(filter, terms);
  if (surpriseHpa ** 2 > GPS_GATE ** 2 * (varianceOf(filter, terms) + variance)) {
    if (--estimate.gpsTrust >= 0) return;
    disturb(filter, [[GPS_DATUM, 1]], UNKNOWN_HPA ** 2);
  }
  const repeats = 1 / Math.tanh((timeMs - estimate.gpsMs) / (2 * GPS_MEMORY_MS));
  observe(filter, terms, gps.reducedHpa, variance * repeats);
  estimate.gpsMs = timeMs;
  estimate.gpsTrust = Math.min(MAX_TRUST, estimate.gpsTrust + 1);
}

function useKnownHeight(estimate, { source, reducedHpa, levelHpa }) {
  const rest = [
    [WEATHER, -1],
    [AIR, estimate.minute.levelHpa - levelHpa],
  ];
  assign(estimate.filter, KNOWN_DATUM, rest, {
    plus: reducedHpa,
    variance: (KNOWN_ERROR_M * LEVEL_HPA_PER_M) ** 2,
  });
  estimate.knownSource = source;
}

function markWeather({ filter }, timeMs) {
  const { marks } = filter;
  if (timeMs - marks.at(-2)?.timeMs <= MARK_SPACING_MS) marks.pop();
  addMark(filter, WEATHER, timeMs);
}

export function advance(previous, minute, known, firstWeatherHpa) {
  const estimate = previous
    ? { ...previous, filter: copyFilter(previous.filter), minute }
    : startEstimate(minute, firstWeatherHpa);
  const before = previous?.minute ?? minute;
  estimate.cabin = followCabin(estimate.cabin, before, minute);
  passTime(estimate, before.timeMs, minute.timeMs);
  usePressure(estimate, minute, minute.timeMs - before.timeMs);
  if (!estimate.cabin.until) {
    if (minute.gps) useGpsHeight(estimate, minute);
    markWeather(estimate, minute.startMs);
  }
  if (known) useKnownHeight(estimate, known);
  return estimate;
}

/** Takes out the marks that the tendency no longer needs, whose values are now final. */
export function retireMarks({ filter: { marks }, minute }) {
  const retired = [];
  while (marks[1]?.timeMs <= minute.startMs - TENDENCY_SPAN_MS) retired.push(marks.shift());
  return retired.map(({ timeMs, mean }) => ({ timeMs, weatherHpa: mean }));
}

export const weatherHpaOf = ({ filter }) => filter.means[WEATHER];

export const weatherCurve = ({ filter }) =>
  filter.marks.map((mark) => ({
    timeMs: mark.timeMs,
    weatherHpa: mark.mean,
    changeErrorHpa: Math.sqrt(changeVariance(filter, WEATHER, mark)),
  }));

export function heightAt(estimate, pressureHpa, calibrated) {
  if (estimate.cabin.until) return null;
  const levelHpa = toLevelHpa(pressureHpa);
  const from = (source, datum) => {
    const terms = reducedTerms(estimate, datum, levelHpa);
    return {
      source,
      altM: standardAltitudeM(fromLevelHpa(levelHpa - meanOf(estimate.filter, terms))),
      errorM: Math.sqrt(varianceOf(estimate.filter, terms)) / LEVEL_HPA_PER_M,
    };
  };
  const gps = from('gps', GPS_DATUM);
  const known = calibrated && estimate.knownSource && from(estimate.knownSource, KNOWN_DATUM);
  const best = known && known.errorM <= Math.hypot(gps.errorM, 4) ? known : gps;
  return best.errorM <= 20 ? best : null;
}

export function shiftEstimate(estimate, shift) {
  const { minute, filter } = estimate;
  for (const mark of filter.marks) mark.timeMs = shift(mark.timeMs);
  estimate.minute = {
    ...minute,
    startMs: shift(minute.startMs),
    timeMs: shift(minute.timeMs),
    repeat: null,
  };
  estimate.restFromMs = shift(estimate.restFromMs);
  estimate.gpsMs = shift(estimate.gpsMs);
}
