import { displace } from '../../../utils/geo.js';
import { averager, randomWalkSmoother } from './series.js';

// Position errors last about this long; over longer times the fixes beat summed velocities.
const ANCHOR_MEMORY_S = 45;
// East and north mean little within a kilometre of a pole, so fixes there stay where they are.
const POLAR_LAT = 89.99;

/** Where each fix really was: the velocities give the path its shape, and the fixes hold it in place. */
export function tracePath(fixes, steps, measured, velocity, isMoving) {
  const { intervalsS } = steps;
  const { speedsMps } = velocity;
  const along = speedsMps.map(
    (s, i) =>
      s &&
      (measured.eastMps[i] * velocity.eastMps[i] + measured.northMps[i] * velocity.northMps[i]) / s,
  );
  const pace = randomWalkSmoother(
    velocity.noise,
    intervalsS.map((dt, i) =>
      isMoving[i] && isMoving[i - 1] ? dt * 0.1 ** 2 * (0.01 + speedsMps[i] ** 2) : 1e6,
    ),
  )(along);
  const stretch = speedsMps.map((s, i) =>
    isMoving[i] && s
      ? 1 +
        1 *
          (Math.max(
            0,
            pace[i] -
              (1 * velocity.variance[i]) / Math.max(pace[i], Math.sqrt(velocity.variance[i])),
          ) /
            s -
            1)
      : 0,
  );
  const anchor = averager(
    intervalsS,
    ANCHOR_MEMORY_S,
    measured.worsening.map((times) => 1 / times),
  );
  const correctionsM = (axis) => {
    const [smoothMps, steppedMps] = [velocity[axis], steps[axis]];
    let aheadM = 0;
    const aheadsM = intervalsS.map(
      (intervalS, i) => (aheadM += (stretch[i] * smoothMps[i] - steppedMps[i]) * intervalS),
    );
    return anchor(aheadsM).map((lastingM, i) => aheadsM[i] - lastingM);
  };
  const [eastM, northM] = [correctionsM('eastMps'), correctionsM('northMps')];
  return fixes.map((fix, i) => {
    const place = displace(fix, eastM[i], northM[i]);
    return Math.abs(fix.lat) < POLAR_LAT && Math.abs(place.lat) < POLAR_LAT ? place : fix;
  });
}
