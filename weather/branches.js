import { LEVEL_HPA_PER_M, WEATHER_TREND } from '../sensing/atmosphere.js';
import { assign, copyFilter, disturb, meanOf, observe } from '../sensing/kalman.js';
import { cauchyDensity, normalDensity } from './mixture.js';
import * as model from './model.js';
import { motionChances, weatherChances } from './regimes.js';

const { AIR, AIR_EXCESS, HEIGHT, KNOWN_DATUM, LEVEL, SLOPE_RATE, TREND_RATE, WEATHER } = model;
const { UNKNOWN_HPA, followRate, sumOf } = model;

const SENSOR_NOISE_HPA = 0.03;
// A front and a slope both hold their pace for hours, so neither wins on smoothness alone.
const FRONT_TREND = { deviationHpaPerH: 1.5, memoryH: 12 };
const SLOPE_TREND = { deviationHpaPerH: 3, memoryH: 24 };
// How much of a gap a squall can fill.
const SQUALL_H = 0.25;
// The usual change of height when a phone is taken elsewhere, and in a minute under way.
const MOVE_HPA = 2;
const STRIDE_HPA = 0.7;
// A calibration ages on the move, so that GPS takes over from it after an hour or two.
const KNOWN_AGEING_HPA2_PER_H = 6 * LEVEL_HPA_PER_M ** 2;
// An unlikelier hypothesis only goes on as it is, which saves half the work.
const BRANCHING_WEIGHT = 0.005;

function followWeather(filter, { to, hpaPerH, isAdded }, hours) {
  if (hpaPerH) assign(filter, TREND_RATE, [[TREND_RATE, isAdded ? 1 : 0]], hpaPerH ** 2);
  const trend = to === 'front' || to === 'squall' ? FRONT_TREND : WEATHER_TREND;
  const lastedH = to === 'squall' ? Math.min(hours, SQUALL_H) : hours;
  followRate(filter, WEATHER, TREND_RATE, lastedH, trend);
}

function followMotion(filter, { to, hpaPerH = 0 }, hours, riseHpa, excess) {
  if (hpaPerH || to !== 'slope') assign(filter, SLOPE_RATE, [[SLOPE_RATE, 0]], hpaPerH ** 2);
  if (to === 'still') return;
  if (to === 'slope') followRate(filter, HEIGHT, SLOPE_RATE, hours, SLOPE_TREND);
  else assign(filter, HEIGHT, sumOf(HEIGHT), UNKNOWN_HPA ** 2, riseHpa);
  assign(filter, excess, [...sumOf(excess), [AIR, riseHpa]]);
  disturb(filter, sumOf(KNOWN_DATUM), KNOWN_AGEING_HPA2_PER_H * hours);
}

function grow(parent, weather, motion, { hours, levelHpa, hasMoved, isGap }) {
  const filter = copyFilter(parent.filter);
  followWeather(filter, weather, hours);
  const riseHpa = levelHpa - meanOf(filter, LEVEL);
  followMotion(filter, motion, hours, riseHpa, weather.to === 'masked' ? WEATHER : AIR_EXCESS);
  const fit = observe(filter, LEVEL, levelHpa, SENSOR_NOISE_HPA ** 2);
  const moveHpa = parent.motion === 'moving' && !isGap ? STRIDE_HPA : MOVE_HPA;
  const ifMoving = hasMoved ? 1 : cauchyDensity(riseHpa, moveHpa);
  const likelihood = motion.to === 'moving' ? ifMoving : normalDensity(fit);
  return { weather: weather.to, motion: motion.to, filter, fit, likelihood };
}

/** The ways in which a hypothesis may go on, each with the step's pressure taken in and weighed. */
export function branchesOf(parent, step, roughness) {
  const branches = [];
  const motions = motionChances(parent, step);
  for (const { change: weather, chance } of weatherChances(parent, step, roughness)) {
    // Two changes at once take a gap to hide in, and a squall can be told only at rest.
    const mostChanges = parent.weight < BRANCHING_WEIGHT ? 0 : step.isGap ? 2 : 1;
    for (const { change: motion, chance: motionChance } of motions) {
      if (!chance || !weather.isNone + !motion.isNone > mostChanges) continue;
      if (weather.to === 'squall' && !weather.isNone && motion.to !== 'still') continue;
      const branch = grow(parent, weather, motion, step);
      branch.weight = parent.weight * chance * motionChance * branch.likelihood;
      branches.push(branch);
    }
  }
  return branches;
}
