import {
  copyFilter,
  createFilter,
  createSmoother,
  disturb,
  estimate,
  observe,
  smooth,
} from '../../../sensing/kalman.js';
import { GPS_HEIGHT, TRUE_HEIGHT, advance, allowClimb, stepOf } from './profile.js';

// A state this uncertain simply takes the next observation.
const UNKNOWN_M = 1e4;
// A barometer quieter than this is followed up any tower. A noisier one is smoothed as GPS is, and
// more stiffly, since between the two no hill is in doubt.
const NOISY = { fromM: 1, gradeShare: 0.4 };
// Wind at a rest is averaged over this long.
const WIND = { sizeM: 1, lastsS: 90 };
// Against a barometer, even GPS heights that look smooth are this far off.
const LEAST_GPS_ERROR_M = 3;
// At rest an error stays as it is, so more heights from one spot add little.
const RESTING = { errorM: 20, belowM: 0.1 };
// A GPS height that may be further off than this shows no slope.
const BLIND_M = 30;

export const NEW_PROFILE = createFilter([UNKNOWN_M, 0.1, 5]);

function takeBarometer(filter, { elapsedS, runM, gps, barometer }, terrain) {
  const errorM = Math.max(LEAST_GPS_ERROR_M, terrain.errorM);
  advance(filter, stepOf(elapsedS, runM), NOISY.gradeShare * terrain.grade, errorM);
  if (barometer.isWind) disturb(filter, TRUE_HEIGHT, ((WIND.sizeM * elapsedS) / WIND.lastsS) ** 2);
  else if (barometer.noiseM < NOISY.fromM) disturb(filter, TRUE_HEIGHT, UNKNOWN_M ** 2);
  observe(
    filter,
    TRUE_HEIGHT,
    barometer.altM,
    (barometer.noiseM + (barometer.isWind ? WIND.sizeM : 0)) ** 2,
  );
  if (gps) observe(filter, GPS_HEIGHT, gps.altM, (gps.noiseM + gps.biasM + errorM) ** 2);
}

function takeGps(filter, { elapsedS, runM, gps, steadyM }, terrain) {
  advance(filter, stepOf(elapsedS, runM, gps?.biasM < BLIND_M), terrain.grade, terrain.errorM);
  allowClimb(filter, steadyM);
  const restM = runM || Math.abs(steadyM) > RESTING.belowM ? 0 : RESTING.errorM;
  if (gps) observe(filter, GPS_HEIGHT, gps.altM, (gps.noiseM + gps.biasM + restM) ** 2);
}

/**
 * The height at each knot, and `joinM`, that at the knot before them as it now seems. `profile` is
 * what to go on from after the first `settledCount`.
 */
export function smoothHeights(before, knots, settledCount, terrain) {
  const smoother = createSmoother(before);
  const join = estimate(smoother, TRUE_HEIGHT);
  let profile;
  const heights = knots.map((knot, at) => {
    (knot.barometer ? takeBarometer : takeGps)(smoother, knot, terrain);
    if (at === settledCount - 1) profile = copyFilter(smoother);
    return estimate(smoother, TRUE_HEIGHT);
  });
  smooth(smoother);
  return { heightsM: heights.map(({ mean }) => mean), joinM: join.mean, profile };
}
