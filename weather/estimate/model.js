import { AIR_SCALE_DEVIATION, WEATHER_TREND } from '../../sensing/atmosphere.js';
import { assign, createFilter, disturb, fade } from '../../sensing/kalman.js';
import { DAY_MS } from '../../utils/time.js';

// The states of one hypothesis, and how they change unobserved. Pressures are levels (toLevelHpa):
//   the sensor's level       = HEIGHT + WEATHER
//   that, reduced by GPS     = WEATHER + AIR_EXCESS + DATUMS.gps
//   that, by a known height  = WEATHER + AIR_EXCESS + DATUMS.known
// WEATHER has no fixed zero. A better idea of the height moves a datum, and so is never weather.
export const HEIGHT = 0;
export const WEATHER = 1;
/** In hPa an hour: the weather's trend without the tide, the waves on it, and a run (see regimes.js). */
export const TREND_RATE = 2;
const WAVE_RATE = 3;
export const RUN_RATE = 4;
/** The share by which warm or cold air stretches a climb, and what that has added up to. */
export const AIR = 5;
export const AIR_EXCESS = 6;
export const DATUMS = { gps: 7, known: 8 };
/** From here on, WEATHER as it was at each of the curve's knots. */
export const PAST = 9;

export const sumOf = (...states) => states.map((state) => [state, 1]);
export const LEVEL = sumOf(HEIGHT, WEATHER);
export const reducedLevel = (datum) => sumOf(WEATHER, AIR_EXCESS, datum);

// Far beyond any weather: a state this uncertain simply takes the next observation.
export const UNKNOWN_HPA = 100;
// Calm air ripples by 0.02 hPa in a minute, and in waves of half an hour. Unrest scales both.
const RIPPLE_HPA2_PER_H = 0.025;
const WAVES = { deviationHpaPerH: 0.3, memoryH: 0.4 };
// The sea-level figure ignores a day's climbs, and settles on the local air over about a week.
const EXCESS_MEMORY_MS = 7 * DAY_MS;
const AIR_MEMORY_MS = 3 * DAY_MS;

export function createModel(levelHpa) {
  const deviations = Array(PAST + 1).fill(0);
  for (const state of [HEIGHT, DATUMS.gps, DATUMS.known]) deviations[state] = UNKNOWN_HPA;
  deviations[AIR] = AIR_SCALE_DEVIATION;
  deviations[TREND_RATE] = WEATHER_TREND.deviationHpaPerH;
  const means = deviations.map((_, state) => (state === HEIGHT ? levelHpa : 0));
  return createFilter(deviations, means);
}

/** Moves `state` by a `rate` that wanders. Exact, so a minute and an hour's gap take one step each. */
export function followRate(filter, state, rate, hours, { deviationHpaPerH, memoryH }) {
  const kept = Math.exp(-hours / memoryH);
  const carriedH = memoryH * (1 - kept);
  const variance = deviationHpaPerH ** 2;
  const stateVariance = variance * (2 * memoryH * (hours - carriedH) - carriedH ** 2);
  assign(filter, state, [...sumOf(state), [rate, carriedH]], stateVariance);
  assign(filter, rate, [[rate, kept]], variance * (1 - kept ** 2));
  const covariance = (variance * carriedH ** 2) / memoryH;
  filter.covariance[state][rate] += covariance;
  filter.covariance[rate][state] += covariance;
}

export const excessKept = (elapsedMs) => Math.exp(-elapsedMs / EXCESS_MEMORY_MS);

/** What changes with time alone, in every regime. */
export function passTime(filter, { elapsedMs, hours, tideHpa, unrest }) {
  filter.means[WEATHER] += tideHpa;
  disturb(filter, sumOf(WEATHER), RIPPLE_HPA2_PER_H * unrest ** 2 * hours);
  const deviationHpaPerH = WAVES.deviationHpaPerH * unrest;
  followRate(filter, WEATHER, WAVE_RATE, hours, { ...WAVES, deviationHpaPerH });
  fade(filter, AIR, Math.exp(-elapsedMs / AIR_MEMORY_MS), AIR_SCALE_DEVIATION);
  const kept = excessKept(elapsedMs);
  for (const datum of Object.values(DATUMS))
    assign(filter, datum, [...sumOf(datum), [AIR_EXCESS, 1 - kept]]);
  assign(filter, AIR_EXCESS, [[AIR_EXCESS, kept]]);
}
