import { displace } from '../../../utils/geo.js';
import { averager } from './randomWalk.js';

// Position errors last about this long; over longer times the fixes beat summed velocities.
const ANCHOR_MEMORY_S = 45;
// East and north mean little within a kilometre of a pole, so fixes there stay where they are.
const POLAR_LAT = 89.99;

/** Where each fix really was: the velocities give the path its shape, and the fixes hold it in place. */
export function tracePath(fixes, steps, { velocity, isMoving, trust }) {
  const anchor = averager(steps.intervalsS, ANCHOR_MEMORY_S, trust);
  const [eastM, northM] = ['eastMps', 'northMps'].map((axis) => {
    let aheadM = 0;
    const aheadsM = steps[axis].map((stepMps, index) => {
      const travelledMps = isMoving[index] ? velocity[axis][index] : 0;
      return (aheadM += (travelledMps - stepMps) * steps.intervalsS[index]);
    });
    return anchor(aheadsM).map((lastingM, index) => aheadsM[index] - lastingM);
  });
  return (index) => {
    const fix = fixes[index];
    const place = displace(fix, eastM[index], northM[index]);
    return Math.abs(fix.lat) < POLAR_LAT && Math.abs(place.lat) < POLAR_LAT ? place : fix;
  };
}
