import { carriesOn, expectedRate, withoutStrays } from './jumps.js';
import { runsOf } from './series.js';

// Honest heights land within this of where the last few point, even in a city.
const SCATTER_M = 6;
// How much the rate of climb can change between two fixes, beyond doubling or stopping.
const SWERVE_MS = 2;
// A receiver's first heights can be 100 m out, and settle within a minute or two.
const COLD_START = { settlesInS: 30, warmAfterS: 90, surprisePerChange: 4 };

/** The rate of climb up to each of `{ timeS, altM }`. */
export const climbsMsOf = (readings) =>
  readings.map(
    (reading, index) =>
      index &&
      (reading.altM - readings[index - 1].altM) / (reading.timeS - readings[index - 1].timeS),
  );

/** The GPS heights, without those that jump away from the rest. `index` is that of the fix. */
export function readGpsHeights({ fixes, timeline }) {
  const readings = [];
  fixes.forEach(({ timeS, altM }, index) => altM !== null && readings.push({ index, timeS, altM }));
  const climbsMs = climbsMsOf(readings);
  return withoutStrays(readings, timeline, (from, to) => {
    const elapsedS = readings[to].timeS - readings[from].timeS;
    if (to === from + 1 && carriesOn(climbsMs, to, elapsedS, SCATTER_M)) return 0;
    const climbMs = expectedRate(climbsMs, to) ?? 0;
    const missM = Math.abs(readings[to].altM - readings[from].altM - climbMs * elapsedS);
    return missM > SCATTER_M + (SWERVE_MS + Math.abs(climbMs)) * elapsedS ? missM : 0;
  });
}

/**
 * Groups the readings into knots, each until `isFull(first, next)`. Returns a function that gives
 * the mean of any quantity of a reading in each knot.
 */
export function knotAverager(readings, isFull) {
  let first = readings[0];
  const runs = runsOf(readings.length, (index) => {
    if (!isFull(first, readings[index])) return false;
    first = readings[index];
    return true;
  });
  return (valueOf) =>
    runs.map(({ from, to }) => {
      let sum = 0;
      for (let index = from; index < to; index++) sum += valueOf(readings[index]);
      return sum / (to - from);
    });
}

/** How much of each knot's change may be the receiver settling after its first height, at `firstS`. */
export function coldSurprisesM(timesS, heightsM, firstS) {
  const climbMs = (at) => (heightsM[at] - heightsM[at - 1]) / (timesS[at] - timesS[at - 1]) || 0;
  // A climb that goes on at the same rate once the receiver is warm was real all along.
  const warmMs = climbMs(timesS.findIndex((timeS) => timeS - firstS > COLD_START.warmAfterS));
  const oddChangeM = (at) =>
    Math.min(Math.abs(climbMs(at)), Math.abs(climbMs(at) - warmMs)) *
    (timesS[at] - timesS[at - 1] || 0);
  return timesS.map((timeS, at) => {
    const coldness = Math.exp((firstS - timeS) / COLD_START.settlesInS);
    return COLD_START.surprisePerChange * coldness * Math.max(oddChangeM(at), oddChangeM(at + 1));
  });
}
