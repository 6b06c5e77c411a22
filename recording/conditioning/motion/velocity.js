import { averager, lengthOf, randomWalkSmoother } from './series.js';

const TURN_RAD = 0.15;
const PACE_CHANGE_MPS = 0.05;

export function smoothVelocity(measured, { intervalsS }) {
  const rough = averager(intervalsS, 2);
  let eastMps = rough(measured.eastMps);
  let northMps = rough(measured.northMps);
  let noise, change;
  for (let pass = 0; pass < 2; pass++) {
    noise = intervalsS.slice();
    change = intervalsS.slice();
    for (let i = 0; i < intervalsS.length; i++) {
      const east = eastMps[i];
      const north = northMps[i];
      const before = i && i - 1;
      const square = east * east + north * north;
      const seen = (east - eastMps[before]) ** 2 + (north - northMps[before]) ** 2;
      change[i] = (PACE_CHANGE_MPS ** 2 + TURN_RAD ** 2 * square) * intervalsS[i] + 2 * seen;
      const residual = (measured.eastMps[i] - east) ** 2 + (measured.northMps[i] - north) ** 2;
      noise[i] = Math.max(measured.variance[i], 0.1 * residual);
    }
    const smooth = randomWalkSmoother(noise, change);
    eastMps = smooth(measured.eastMps);
    northMps = smooth(measured.northMps);
  }
  const speedsMps = eastMps.map((east, i) => lengthOf(east, northMps[i]));
  const variance = noise.map((value, i) => Math.sqrt(value * Math.min(value, change[i])) / 2);
  return { eastMps, northMps, speedsMps, variance, noise };
}
