import { cross } from 'd3-array';
import { LEVEL_HPA_PER_M } from '../../sensing/atmosphere.js';
import { assign, copyFilter, disturb, meanOf, observe } from '../../sensing/kalman.js';
import { cauchyDensity, normalDensity } from './mixture.js';
import * as model from './model.js';
import { isAtRest, runChances, trendChances } from './regimes.js';

const { AIR, AIR_EXCESS, HEIGHT, DATUMS, LEVEL, RUN_RATE, TREND_RATE, WEATHER } = model;
const { UNKNOWN_HPA, followRate, sumOf } = model;

const SENSOR_NOISE_HPA = 0.03;
const CALM_TREND = { deviationHpaPerH: 0.3, memoryH: 10 };
// Fronts and runs wander about as much, so neither wins on smoothness alone.
const FRONT_TREND = { deviationHpaPerH: 1.5, memoryH: 12 };
const RUN_TREND = { deviationHpaPerH: 3, memoryH: 24 };
// The usual change of height when a phone is taken elsewhere.
const MOVE_HPA = 2;
// A calibration ages on the move, so that GPS takes over from it in about an hour.
const KNOWN_AGEING_HPA2_PER_H = 6 * LEVEL_HPA_PER_M ** 2;
// An unlikelier hypothesis only goes on as it is, which saves half the work.
const BRANCHING_WEIGHT = 0.005;

function followTrend(filter, { to, hpaPerH }, hours) {
  if (hpaPerH) assign(filter, TREND_RATE, [[TREND_RATE, 0]], hpaPerH ** 2);
  followRate(filter, WEATHER, TREND_RATE, hours, to === 'front' ? FRONT_TREND : CALM_TREND);
}

/** `excess` is the state that takes what warm or cold air adds to a change of height. */
function followRun(filter, { to, hpaPerH = 0, meanHpaPerH, isNone }, hours, riseHpa, excess) {
  if (!isNone || to === 'moving')
    assign(filter, RUN_RATE, [[RUN_RATE, 0]], hpaPerH ** 2, meanHpaPerH);
  if (to === 'squall') followRate(filter, WEATHER, RUN_RATE, hours, RUN_TREND);
  if (isAtRest(to)) return;
  if (to === 'slope') followRate(filter, HEIGHT, RUN_RATE, hours, RUN_TREND);
  else assign(filter, HEIGHT, sumOf(HEIGHT), UNKNOWN_HPA ** 2, riseHpa);
  assign(filter, excess, [...sumOf(excess), [AIR, riseHpa]]);
  disturb(filter, sumOf(DATUMS.known), KNOWN_AGEING_HPA2_PER_H * hours);
}

function grow(parent, trend, run, { hours, levelHpa, hasMoved }) {
  const filter = copyFilter(parent.filter);
  followTrend(filter, trend, hours);
  const riseHpa = levelHpa - meanOf(filter, LEVEL);
  followRun(filter, run, hours, riseHpa, trend.to === 'masked' ? WEATHER : AIR_EXCESS);
  const fit = observe(filter, LEVEL, levelHpa, SENSOR_NOISE_HPA ** 2);
  const ifMoving = hasMoved ? 1 : cauchyDensity(riseHpa, MOVE_HPA);
  const likelihood = run.to === 'moving' ? ifMoving : normalDensity(fit);
  const weight = parent.weight * trend.chance * run.chance * likelihood;
  return { weight, trend: trend.to, run: run.to, filter, fit };
}

/** The ways in which a hypothesis may go on, each with the step's pressure taken in and weighed. */
export function branchesOf(parent, step) {
  // Two changes at once need a gap to hide in.
  const mostChanges = parent.weight < BRANCHING_WEIGHT ? 0 : step.isGap ? 2 : 1;
  return cross(trendChances(parent, step), runChances(parent, step))
    .filter(([trend, run]) => trend.chance * run.chance > 0)
    .filter(([trend, run]) => !trend.isNone + !run.isNone <= mostChanges)
    .map(([trend, run]) => grow(parent, trend, run, step));
}
