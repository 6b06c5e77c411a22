import { clamp } from '../../../utils/clamp.js';
import { averager, lengthOf } from './series.js';

export const SLOWEST_TRAVEL_MPS = 0.15;

export function findMoving(measured, velocity, { intervalsS }, fixes) {
  const { density, reportedMps } = measured;
  const course = averager(intervalsS, 8);
  const east = course(measured.eastMps);
  const north = course(measured.northMps);
  const reportsSpeed = reportedMps.some(Boolean);
  const pricesM = density.map((value, i) => Math.max(5, 12 * Math.sqrt(value)));
  let leadM = -pricesM[0];
  const leadsM = intervalsS.map((intervalS, i) => {
    const noiseMps = Math.sqrt(density[i]);
    const courseMps = lengthOf(east[i], north[i]);
    const alongMps =
      courseMps && (velocity.eastMps[i] * east[i] + velocity.northMps[i] * north[i]) / courseMps;
    const gainMps = Math.max(alongMps, velocity.speedsMps[i] - 2 * noiseMps);
    const saysStill = reportsSpeed && reportedMps[i] !== null && reportedMps[i] < 0.1;
    const driftMps = Math.max(SLOWEST_TRAVEL_MPS, 0.5 * noiseMps) + (saysStill ? 0.4 : 0);
    if (i > 0) leadM = clamp(leadM, -pricesM[i], pricesM[i]) + (gainMps - driftMps) * intervalS;
    return leadM;
  });
  const isMoving = leadsM.map(() => leadM > 0);
  for (let i = leadsM.length - 2; i >= 0; i--) {
    const isSettled = i > 0 && Math.abs(leadsM[i]) > pricesM[i + 1];
    isMoving[i] = isSettled ? leadsM[i] > 0 : isMoving[i + 1];
  }
  return isMoving;
}
