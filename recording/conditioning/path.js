import { displace } from '../../utils/geo.js';
import { UNKNOWN, createSmoother, runsWhere } from './series.js';
import { offsetBetween } from './steps.js';

// Position errors last about this long; over longer times the fixes beat summed velocities.
const ANCHOR_MEMORY_S = 45;
// A rest that ends farther than this from where it began was travel too slow to see.
const LONGEST_DRIFT_M = 30;
// East and north mean little within a kilometre of a pole, so fixes there stay where they are.
const POLAR_LAT = 89.99;

function withCreep({ eastMs, northMs }, fixes, isMoving) {
  const crept = { eastMs: eastMs.slice(), northMs: northMs.slice() };
  for (const { from, to } of runsWhere(isMoving.map((moving) => !moving))) {
    const [first, last] = [fixes[Math.max(0, from - 1)], fixes[to - 1]];
    const { eastM, northM } = offsetBetween(first, last);
    const driftM = Math.max(LONGEST_DRIFT_M, 2 * (first.accuracyM + last.accuracyM));
    if (Math.hypot(eastM, northM) <= driftM) continue;
    crept.eastMs.fill(eastM / (last.timeS - first.timeS), from, to);
    crept.northMs.fill(northM / (last.timeS - first.timeS), from, to);
  }
  return crept;
}

/** Where each fix really was: the velocities give the path its shape, and the fixes hold it in place. */
export function tracePath({ fixes, steps, velocity, isMoving, isBridge, doubt }) {
  const { intervalsS } = steps;
  const travelled = withCreep(velocity, fixes, isMoving);
  const anchor = createSmoother(
    intervalsS.map((intervalS, index) => doubt[index] ** 2 / Math.min(intervalS, ANCHOR_MEMORY_S)),
    intervalsS.map((intervalS, index) => {
      if (!isMoving[index]) return 0;
      return isBridge[index] ? UNKNOWN : intervalS / ANCHOR_MEMORY_S ** 2;
    }),
  );
  const correctionsM = (axis) => {
    const [travelledMs, steppedMs] = [travelled[axis], steps[axis]];
    let aheadM = 0;
    const aheadsM = intervalsS.map(
      (intervalS, index) => (aheadM += (travelledMs[index] - steppedMs[index]) * intervalS),
    );
    return anchor(aheadsM).map((lastingM, index) => aheadsM[index] - lastingM);
  };
  const eastM = correctionsM('eastMs');
  const northM = correctionsM('northMs');

  return fixes.map((fix, index) => {
    const place = displace(fix, eastM[index], northM[index]);
    return Math.abs(fix.lat) < POLAR_LAT && Math.abs(place.lat) < POLAR_LAT ? place : fix;
  });
}
