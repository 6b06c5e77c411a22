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
  observe,
  smooth,
} from '../../../sensing/kalman.js';
import { HEIGHT, advance, observeGps, stepOf } from './profile.js';

// The barometer shows HEIGHT + OFFSET. The offset moves at the WEATHER's rate, and by the share of
// each climb that warm or cold AIR adds. So the barometer gives the shape, and GPS the level.
const [OFFSET, AIR, WEATHER] = [3, 4, 5];
const TRUE_HEIGHT = [[HEIGHT, 1]];
const PRESSURE_HEIGHT = [
  [HEIGHT, 1],
  [OFFSET, 1],
];

const HOUR_S = 3600;
const WEATHER_MPS = WEATHER_TREND.deviationHpaPerH / LEVEL_HPA_PER_M / HOUR_S;
const RIPPLE_M2_PER_S = RIPPLE_HPA2_PER_H / LEVEL_HPA_PER_M ** 2 / HOUR_S;
// Travel crosses isobars: about 0.7 hPa in 100 km.
const ISOBARS_M2_PER_M = 0.0003;
// A state this uncertain simply takes the next observation.
const UNKNOWN_M = 1e4;
// A barometer quieter than this is followed up any tower. A noisier one is smoothed as GPS is.
const QUIET_M = 1;
const LEAST_NOISE_M = 0.1;
// Beside a barometer only the slow errors of GPS count, and smooth-looking phones have those too.
// Their heights also trail a climb by some seconds.
const BESIDE_BAROMETER = { leastErrorM: 3, lagS: 10 };

export const NEW_PROFILE = {
  filter: createFilter([UNKNOWN_M, 0.1, 0, UNKNOWN_M, AIR_SCALE_DEVIATION, WEATHER_MPS]),
  barometerM: null,
  wasQuiet: false,
};

function advanceOffset(filter, { elapsedS, runM }, riseM) {
  const variance = RIPPLE_M2_PER_S * elapsedS + ISOBARS_M2_PER_M * runM;
  assign(
    filter,
    OFFSET,
    [
      [OFFSET, 1],
      [WEATHER, elapsedS],
      [AIR, riseM],
    ],
    variance,
  );
  const kept = Math.exp(-elapsedS / HOUR_S / WEATHER_TREND.memoryH);
  assign(filter, WEATHER, [[WEATHER, kept]], WEATHER_MPS ** 2 * (1 - kept * kept));
}

/** Forgets all that was learnt of the barometer, for one that is new or has been wrong. */
function resetOffset(filter) {
  for (const index of [OFFSET, AIR, WEATHER])
    assign(filter, index, [[index, 0]], NEW_PROFILE.filter.covariance[index][index]);
}

/**
 * The height at each knot, and `joinM`, that at the knot before them as it now seems. `profile` is
 * what to go on from after the first `settledCount`.
 */
export function smoothHeights(before, knots, settledCount, { grade, errorM }, isTrusted) {
  const smoother = createSmoother(before.filter);
  const join = estimate(smoother, TRUE_HEIGHT);
  let { wasQuiet } = before;
  let barometerM = isTrusted ? before.barometerM : null;
  let profile;
  const heights = knots.map((knot, at) => {
    const { elapsedS, runM, gps } = knot;
    const barometer = isTrusted && knot.barometer;
    const isQuiet = Boolean(barometer) && barometer.noiseM < QUIET_M;
    const riseM = isQuiet ? barometer.altM - (barometerM ?? barometer.altM) : 0;
    const usualM = barometer ? Math.max(BESIDE_BAROMETER.leastErrorM, errorM) : errorM;
    const biasM = gps?.biasM ?? 0;
    advance(smoother, stepOf(elapsedS, runM), grade, Math.hypot(usualM, biasM));
    if (barometerM !== null) advanceOffset(smoother, knot, riseM);
    if (barometer) {
      if (barometerM === null) resetOffset(smoother);
      if (isQuiet && wasQuiet) disturb(smoother, TRUE_HEIGHT, UNKNOWN_M);
      observe(
        smoother,
        PRESSURE_HEIGHT,
        barometer.altM,
        barometer.noiseM ** 2 + LEAST_NOISE_M ** 2,
      );
      if (isQuiet || barometerM === null) barometerM = barometer.altM;
    }
    const lagM = wasQuiet ? (BESIDE_BAROMETER.lagS * riseM) / elapsedS : 0;
    if (gps) observeGps(smoother, gps.altM, Math.hypot(gps.noiseM, lagM), usualM);
    wasQuiet = isQuiet;
    if (at === settledCount - 1) profile = { filter: copyFilter(smoother), barometerM, wasQuiet };
    return estimate(smoother, TRUE_HEIGHT);
  });
  smooth(smoother);
  return { heightsM: heights.map(({ mean }) => mean), joinM: join.mean, profile };
}
