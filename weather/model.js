import { DAY_MS, HOUR_MS } from '../utils/time.js';
import { LEVEL_HPA_PER_M } from '../sensing/atmosphere.js';
import { assign, createFilter, disturb } from './kalman.js';

// The filter's states, and how they change unobserved. Pressures are levels (see toLevelHpa):
//   the sensor's level         = HEIGHT + WEATHER
//   that, reduced by GPS       = WEATHER + GPS_DATUM + GPS_DRIFT + GPS_LAG × climb rate
//   that, by a known height    = WEATHER + KNOWN_DATUM
// WEATHER has no fixed zero. A better idea of the height moves a datum, and so is never weather.
export const HEIGHT = 0;
export const WEATHER = 1;
/** hPa an hour, without the tide. */
export const RATE = 2;
/** The share by which warm or cold air stretches a climb. */
export const AIR = 3;
export const GPS_DATUM = 4;
export const GPS_DRIFT = 5;
/** Seconds. */
export const GPS_LAG = 6;
export const KNOWN_DATUM = 7;

export const LEVEL = [
  [HEIGHT, 1],
  [WEATHER, 1],
];

// Far beyond any weather: a state this uncertain simply takes the next observation.
export const UNKNOWN_HPA = 100;

// The pressure usually changes by 1–2 hPa in 3 hours, and keeps a trend for some hours.
const USUAL_RATE_HPA_PER_H = 0.6;
const RATE_MEMORY_H = 4;
// Fast weather also changes pace faster. The cap keeps one bad estimate from feeding on itself.
const MAX_STORMINESS = 10;
// Ripples on the trend in calm air: 0.03 hPa in a minute.
const RIPPLE_HPA2_PER_H = 0.05;

const WANDERERS = [
  // 12 K off the standard atmosphere.
  { index: AIR, deviation: 0.04, memoryMs: 3 * DAY_MS },
  // The part of GPS height error that follows the satellites across the sky.
  { index: GPS_DRIFT, deviation: 2 * LEVEL_HPA_PER_M, memoryMs: HOUR_MS / 2 },
  // Phones smooth their height, so it trails a climb.
  { index: GPS_LAG, deviation: 20, memoryMs: DAY_MS },
];
// A calibration ages on the move, so that GPS takes over from it after an hour or two.
const KNOWN_AGEING_M2_PER_H = 6;

export function createModel(levelHpa, weatherHpa) {
  const deviations = Array(KNOWN_DATUM + 1).fill(UNKNOWN_HPA);
  deviations[WEATHER] = 0;
  deviations[RATE] = USUAL_RATE_HPA_PER_H;
  for (const { index, deviation } of WANDERERS) deviations[index] = deviation;
  const filter = createFilter(deviations);
  filter.means[WEATHER] = weatherHpa;
  filter.means[HEIGHT] = levelHpa - weatherHpa;
  return filter;
}

/** Exact for any length of time, so that a minute and a week's gap take the same one step. */
export function passTime(filter, elapsedMs, { tideHpa, roughness }) {
  const hours = elapsedMs / HOUR_MS;
  const kept = Math.exp(-hours / RATE_MEMORY_H);
  const carriedH = RATE_MEMORY_H * (1 - kept);
  const storminess = 1 + (filter.means[RATE] / USUAL_RATE_HPA_PER_H) ** 2 / 2;
  const rateVariance = USUAL_RATE_HPA_PER_H ** 2 * Math.min(MAX_STORMINESS, storminess);
  const trendVariance = rateVariance * (2 * RATE_MEMORY_H * (hours - carriedH) - carriedH ** 2);

  assign(
    filter,
    WEATHER,
    [
      [WEATHER, 1],
      [RATE, carriedH],
    ],
    {
      plus: tideHpa,
      variance: trendVariance + RIPPLE_HPA2_PER_H * roughness * hours,
    },
  );
  assign(filter, RATE, [[RATE, kept]], { variance: rateVariance * (1 - kept ** 2) });
  const sharedVariance = (rateVariance * carriedH ** 2) / RATE_MEMORY_H;
  filter.covariance[WEATHER][RATE] += sharedVariance;
  filter.covariance[RATE][WEATHER] += sharedVariance;

  for (const { index, deviation, memoryMs } of WANDERERS) {
    const share = Math.exp(-elapsedMs / memoryMs);
    assign(filter, index, [[index, share]], { variance: deviation ** 2 * (1 - share ** 2) });
  }
}

/** Lets the height change by about `changeHpa`, so that the next pressure tells nothing of the weather. */
export function changeHeight(filter, changeHpa, elapsedMs) {
  assign(filter, HEIGHT, [[HEIGHT, 1]], { plus: changeHpa, variance: UNKNOWN_HPA ** 2 });
  for (const datum of [GPS_DATUM, KNOWN_DATUM])
    assign(filter, datum, [
      [datum, 1],
      [AIR, changeHpa],
    ]);
  const ageingM2 = (KNOWN_AGEING_M2_PER_H * elapsedMs) / HOUR_MS;
  disturb(filter, KNOWN_DATUM, ageingM2 * LEVEL_HPA_PER_M ** 2);
}

/** The level reduced by one of the datums, `aboveHpa` away from the level last observed. */
export const reducedLevel = (datum, aboveHpa) => [
  [WEATHER, 1],
  [datum, 1],
  [AIR, aboveHpa],
];
