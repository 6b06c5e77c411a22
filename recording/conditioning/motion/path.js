import { displace } from '../../../utils/geo.js';
import { averager } from './series.js';

// Position errors last about this long; over longer times the fixes beat summed velocities.
const ANCHOR_MEMORY_S = 45;
// East and north mean little within a kilometre of a pole, so fixes there stay where they are.
const POLAR_LAT = 89.99;

/** Where each fix really was: the velocities give the path its shape, and the fixes hold it in place. */
export function tracePath(fixes, steps, { velocity, isMoving, trust }) {
  const anchor = averager(steps.intervalsS, ANCHOR_MEMORY_S, trust);
  const correctionsM = (smoothMps, steppedMps) => {
    let aheadM = 0;
    const aheadsM = steps.intervalsS.map((intervalS, index) => {
      const travelledMps = isMoving[index] ? smoothMps[index] : 0;
      return (aheadM += (travelledMps - steppedMps[index]) * intervalS);
    });
    return anchor(aheadsM).map((lastingM, index) => aheadsM[index] - lastingM);
  };
  const eastM = correctionsM(velocity.eastMps, steps.eastMps);
  const northM = correctionsM(velocity.northMps, steps.northMps);
  return (index) => {
    const fix = fixes[index];
    const place = displace(fix, eastM[index], northM[index]);
    return Math.abs(fix.lat) < POLAR_LAT && Math.abs(place.lat) < POLAR_LAT ? place : fix;
  };
}
