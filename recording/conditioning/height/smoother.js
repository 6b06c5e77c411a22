import {
  AIR_SCALE_DEVIATION,
  LEVEL_HPA_PER_M,
  RIPPLE_HPA2_PER_H,
  WEATHER_TREND,
} from '../../../sensing/atmosphere.js';
import {
  assign,
  copyFilter,
  createFilter,
  createSmoother,
  disturb,
  estimate,
  fade,
  observe,
  smooth,
} from '../../../sensing/kalman.js';
import { clamp } from '../../../utils/clamp.js';
import { HOUR_S } from '../../../utils/time.js';
import { GPS_HEIGHT, HEIGHT, advance, stepOf } from './profile.js';

// The barometer shows HEIGHT + OFFSET. The offset moves at the WEATHER's rate, and by the share of
// each climb that warm or cold AIR adds. So the barometer gives the shape, and GPS the level.
const [OFFSET, AIR, WEATHER] = [3, 4, 5];
const TRUE_HEIGHT = [[HEIGHT, 1]];
const PRESSURE_HEIGHT = [
  [HEIGHT, 1],
  [OFFSET, 1],
];

const WEATHER_MPS = WEATHER_TREND.deviationHpaPerH / LEVEL_HPA_PER_M / HOUR_S;
const RIPPLE_M2_PER_S = RIPPLE_HPA2_PER_H / LEVEL_HPA_PER_M ** 2 / HOUR_S;
// A state this uncertain simply takes the next observation.
const UNKNOWN_M = 1e4;
// A barometer quieter than this is followed up any tower. A noisier one is smoothed as GPS is, and
// more stiffly, since between the two no hill is in doubt.
const NOISY = { fromM: 1, gradeShare: 0.4 };
// Against a barometer, even GPS heights that look smooth are this far off.
const LEAST_GPS_ERROR_M = 3;
// Phones smooth bumps out of their GPS heights, and wind puts them into the pressure. So only
// climbs beyond this, up or down, tell of the air. What they tell is applied to the bumps too.
const BUMP_M = 20;
// At rest an error stays as it is, so more heights from one spot add little.
const RESTING_M = 20;
// A GPS height that may be further off than this shows no slope.
const BLIND_M = 30;

const FIRST_DEVIATIONS = [UNKNOWN_M, 0.1, 5, UNKNOWN_M, AIR_SCALE_DEVIATION, WEATHER_MPS];
export const NEW_PROFILE = { filter: createFilter(FIRST_DEVIATIONS), levelM: null, bumpM: 0 };

function advanceOffset(filter, elapsedS, riseM, isFollowed) {
  // Smoothing shrinks a climb, which must not be put down to the air.
  const terms = [
    [OFFSET, 1],
    [WEATHER, elapsedS],
    [AIR, isFollowed ? riseM : 0],
  ];
  assign(filter, OFFSET, terms, RIPPLE_M2_PER_S * elapsedS);
  fade(filter, WEATHER, Math.exp(-elapsedS / HOUR_S / WEATHER_TREND.memoryH), WEATHER_MPS);
}

function takeBarometer(filter, { levelM }, { elapsedS, runM, barometer }, terrain) {
  const { altM, noiseM } = barometer;
  const isFollowed = noiseM < NOISY.fromM;
  const bumpM = clamp(altM - (levelM ?? altM), -BUMP_M, BUMP_M);
  const errorM = Math.max(LEAST_GPS_ERROR_M, terrain.errorM);
  advance(filter, stepOf(elapsedS, runM), NOISY.gradeShare * terrain.grade, errorM);
  // A barometer that is new, or has been wrong, starts afresh.
  if (levelM === null)
    for (const at of [OFFSET, AIR, WEATHER]) fade(filter, at, 0, FIRST_DEVIATIONS[at]);
  else advanceOffset(filter, elapsedS, altM - bumpM - levelM, isFollowed);
  if (isFollowed) disturb(filter, TRUE_HEIGHT, UNKNOWN_M ** 2);
  observe(filter, PRESSURE_HEIGHT, altM, noiseM ** 2);
  return { levelM: altM - bumpM, bumpM };
}

/** Gives what to remember of the barometer: its `levelM`, which leaves out the `bumpM` it is on. */
function takeKnot(filter, memory, knot, terrain) {
  const { elapsedS, runM, gps, barometer } = knot;
  if (barometer) {
    memory = takeBarometer(filter, memory, knot, terrain);
  } else {
    advance(filter, stepOf(elapsedS, runM, gps?.biasM < BLIND_M), terrain.grade, terrain.errorM);
    if (memory.levelM !== null) advanceOffset(filter, elapsedS, 0, false);
  }
  const restM = runM || barometer ? 0 : RESTING_M;
  if (gps) observe(filter, GPS_HEIGHT, gps.altM, (gps.noiseM + gps.biasM + restM) ** 2);
  return memory;
}

/**
 * The height at each knot, and `joinM`, that at the knot before them as it now seems. `profile` is
 * what to go on from after the first `settledCount`.
 */
export function smoothHeights({ filter, ...memory }, knots, settledCount, terrain) {
  const smoother = createSmoother(filter);
  const estimateHeight = () => estimate(smoother, [...TRUE_HEIGHT, [AIR, -memory.bumpM]]);
  const join = estimateHeight();
  let profile;
  const heights = knots.map((knot, at) => {
    memory = takeKnot(smoother, memory, knot, terrain);
    if (at === settledCount - 1) profile = { ...memory, filter: copyFilter(smoother) };
    return estimateHeight();
  });
  smooth(smoother);
  return { heightsM: heights.map(({ mean }) => mean), joinM: join.mean, profile };
}
