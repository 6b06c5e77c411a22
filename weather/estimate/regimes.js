import { sum } from 'd3-array';
import { AIR_SCALE_DEVIATION, LEVEL_HPA_PER_M, WEATHER_TREND } from '../../sensing/atmosphere.js';
import { clamp } from '../../utils/clamp.js';
import { AIR, RUN_RATE, TREND_RATE, WEATHER } from './model.js';

// A hypothesis is in one regime of each kind. These tables say how often each changes to another,
// and the size of the new rate of pressure that the change brings.

// The weather's trend.
const FRONT = { to: 'front', hpaPerH: 2.5 };
const TREND_CHANGES = {
  calm: [{ ...FRONT, everyH: 24 }],
  front: [
    { to: 'calm', everyH: 6, hpaPerH: WEATHER_TREND.deviationHpaPerH },
    { ...FRONT, everyH: 8 },
  ],
};

// What else moves the pressure. `moving` is any change of height, such as a lift. A `slope` is an
// even run of height, and a `squall` the same of weather: only their odds tell the two apart.
const GENTLE = { to: 'slope', hpaPerH: 6 };
const STEEP = { to: 'slope', hpaPerH: 40 };
const SQUALL = { to: 'squall', hpaPerH: 15 };
// The sharpest squalls are jumps upwards.
const JUMP = { ...SQUALL, meanHpaPerH: 35 };
const RUN_CHANGES = {
  still: [
    { to: 'moving', everyH: 4 },
    { ...GENTLE, everyH: 12 },
    { ...STEEP, everyH: 7 },
    { ...SQUALL, everyH: 50 },
    { ...JUMP, everyH: 300 },
  ],
  slope: [
    { to: 'still', everyH: 1.5 },
    { to: 'moving', everyH: 4 },
    { to: 'slope', hpaPerH: 12, everyH: 4 },
  ],
  squall: [
    { to: 'still', everyH: 1.8 },
    // A jump is often followed by a slower fall.
    { to: 'squall', hpaPerH: 4, everyH: 2.5 },
    { to: 'moving', everyH: 3 },
  ],
  moving: [
    { to: 'still', everyH: 0.05 },
    { ...GENTLE, everyH: 0.5 },
    { ...STEEP, everyH: 0.5 },
    { ...SQUALL, everyH: 6 },
    { ...JUMP, everyH: 20 },
  ],
};

// A phone that GPS finds on the same spot seldom changes floors, and hardly ever is on a slope.
const WHEN_PARKED = { still: 1, squall: 1, moving: 0.2, slope: 0.04 };
// A phone that is watched lying still is seldom about to start up a gentle slope.
const GENTLE_FROM_REST_SHARE = 0.06;
// Few squalls leave a lasting step between two looks.
const UNSEEN_SQUALL_SHARE = 0.3;
// A climb this high may have been a take-off, after which a cabin's air can drift for hours.
const TAKE_OFF = { hpa: 900 * LEVEL_HPA_PER_M, pace: 0.1 };
// Steeper weather ends sooner, so that none adds up to a hill or a mountain.
const STEEP_HPA_PER_H = { front: 3, squall: 6 };
// Until the air's scale is known, an even climb hides any fall that lasts as long as it does.
// Under a `masked` trend, what passes for cold air is weather. It ends when the climb does.
const MASKED = { weight: 0.15, endChance: 0.4 };
// Storms breed: beyond this change in the last hours, more of them come.
const STORMINESS = { usualHpa: 1.2, most: 10 };
const FASTEST_WALK_HPA_PER_H = 1200 * LEVEL_HPA_PER_M;

export const isAtRest = (run) => run === 'still' || run === 'squall';

/** How many times likelier than usual a front is. It is the same for all, so that it favours none. */
export const storminessOf = ([{ filter }]) =>
  clamp((filter.means[WEATHER] / STORMINESS.usualHpa) ** 2, 1, STORMINESS.most);

const stay = (regime, chance) => ({ to: regime, isNone: true, chance });

/** The chances of staying in a regime and of each change, which comes `paceOf` times as often. */
function chancesOf(regime, changes, hours, paceOf) {
  const expected = changes.map((change) => (paceOf(change) * hours) / change.everyH);
  const total = sum(expected);
  const changed = 1 - Math.exp(-total);
  const each = changes.map((one, i) => ({ ...one, chance: changed * (expected[i] / total || 0) }));
  return [stay(regime, 1 - changed), ...each];
}

export function trendChances({ trend, filter }, { hours, hasMoved, stepHpa, ...step }) {
  const isWalkingUp = hasMoved && stepHpa < 0 && -stepHpa < FASTEST_WALK_HPA_PER_H * hours;
  if (trend === 'masked') {
    const ended = isWalkingUp ? 0 : MASKED.endChance;
    return [stay('masked', 1 - ended), stay('calm', ended)];
  }
  const steepness = Math.max(1, (filter.means[TREND_RATE] / STEEP_HPA_PER_H.front) ** 2);
  const pace = trend === 'calm' ? step.storminess : steepness;
  const chances = chancesOf(trend, TREND_CHANGES[trend], hours, () => pace);
  if (trend !== 'calm' || !isWalkingUp) return chances;
  const unknownAir = filter.covariance[AIR][AIR] / AIR_SCALE_DEVIATION ** 2;
  const masked =
    chances[0].chance * Math.max(0, MASKED.weight * unknownAir ** 2 - step.maskedWeight);
  chances[0].chance -= masked;
  return [...chances, { to: 'masked', chance: masked }];
}

/** How many times as often as the table says a change comes, given what else is known. */
function runPace({ run, filter }, step, { to, hpaPerH }) {
  const steepness = Math.abs(filter.means[RUN_RATE]) / STEEP_HPA_PER_H.squall;
  if (run === 'squall' && to !== 'moving') return Math.max(1, steepness);
  if (step.isParked) return WHEN_PARKED[to];
  if (run === 'slope' && step.climbedHpa > TAKE_OFF.hpa) return TAKE_OFF.pace;
  if (step.isGap) return to === 'squall' ? UNSEEN_SQUALL_SHARE : 1;
  if (run === 'slope' || to !== 'slope') return 1;
  const share = run === 'still' && hpaPerH === GENTLE.hpaPerH ? GENTLE_FROM_REST_SHARE : 1;
  // In a storm or in rough air, a new run of pressure is likelier to be more of it.
  return share / (step.storminess * step.unrest ** 2);
}

export function runChances(hypothesis, step) {
  if (step.hasMoved) return [stay('moving', 1)];
  const paceOf = (change) => runPace(hypothesis, step, change);
  return chancesOf(hypothesis.run, RUN_CHANGES[hypothesis.run], step.hours, paceOf);
}
