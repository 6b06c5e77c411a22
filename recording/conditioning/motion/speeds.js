import { clamp } from '../../../utils/clamp.js';
import { medianAround, randomWalkSmoother } from './series.js';

export function heldSpeedsMps(measured, velocity, isMoving, { intervalsS }) {
  const { speedsMps } = velocity;
  const rawMps = speedsMps.map((speedMps, i) => {
    if (!isMoving[i] && !isMoving[i + 1]) return 0;
    const reportedMps = measured.reportedMps[i] * measured.scale[i];
    const isCredible = reportedMps && Math.abs(reportedMps - speedMps) < 0.3 * speedMps + 1;
    return isCredible ? reportedMps : speedMps;
  });
  const heldMps = rawMps.map((speedMps, i) => {
    const paceMps = Math.min(speedMps, rawMps[i - 4] ?? speedMps, rawMps[i + 4] ?? speedMps);
    return (
      speedMps &&
      medianAround(
        rawMps,
        i,
        Math.max(1, Math.floor(clamp(10 / paceMps, 1, 4) / intervalsS[i] + 0.3)),
      )
    );
  });
  return randomWalkSmoother(
    measured.variance.map((v) => Math.min(v, 0.1)),
    intervalsS.map((dt, i) => (0.05 * Math.max(heldMps[i], heldMps[i - 1] ?? 0, 0.1)) ** 2 * dt),
  )(heldMps);
}
