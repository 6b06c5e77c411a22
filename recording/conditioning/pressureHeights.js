import { standardAltitudeM } from '../../sensing/atmosphere.js';
import { climbsMsOf } from './heightReadings.js';
import { expectedRate } from './jumps.js';
import { SILENCE_S } from './readings.js';
import { interpolate, runningMedian, runsOf } from './series.js';

// A gust, a pocket or a slammed door is over within this long.
const GUST_S = 7;
// A larger step between two close readings is a window or a fan, not a climb.
const STEP = { leastM: 3, withinS: 3 };
// A pressure this close to a fix belongs to it.
const SAME_MOMENT_S = 1.5;
// A working barometer shows at least its last digit moving when the land changes by this much.
const FROZEN = { leastS: 20, riseM: 8 };

/** Takes out the steps that the land does not show. A barometer catching up with it is no step. */
function withoutSteps(readings) {
  const climbsMs = climbsMsOf(readings);
  let lastChange = readings[0];
  let steppedM = 0;

  function stepM(index, riseM) {
    const intervalS = readings[index].timeS - readings[index - 1].timeS;
    const expectedM = (expectedRate(climbsMs, index) ?? climbsMs[index]) * intervalS;
    const explainedM = Math.abs(expectedM) + Math.abs(readings[index].landM - lastChange.landM);
    const isStep =
      intervalS <= STEP.withinS && Math.abs(riseM - expectedM) > STEP.leastM + 2 * explainedM;
    return isStep ? riseM - expectedM : 0;
  }

  return readings.map((reading, index) => {
    const riseM = index && reading.altM - readings[index - 1].altM;
    if (Math.abs(riseM) > STEP.leastM) steppedM += stepM(index, riseM);
    if (riseM !== 0) lastChange = reading;
    return reading.altM - steppedM;
  });
}

function withoutFrozen(readings) {
  const runs = runsOf(
    readings.length,
    (index) => readings[index].altM !== readings[index - 1].altM,
  );
  const isWorking = readings.map(() => true);
  for (const { from, to } of runs) {
    const first = readings[from];
    if (readings[to - 1].timeS - first.timeS < FROZEN.leastS) continue;
    const hasLandChanged = readings
      .slice(from, to)
      .some(({ landM }) => Math.abs(landM - first.landM) > FROZEN.riseM);
    if (hasLandChanged) isWorking.fill(false, from + 1, to);
  }
  return readings.filter((_, index) => isWorking[index]);
}

/** The standard-atmosphere height at each fix, or null while the barometer is silent or frozen. */
export function* pressureHeightsM(pressures, fixTimesS, terrainM) {
  const landsM = interpolate(
    fixTimesS,
    terrainM,
    pressures.map(({ timeS }) => timeS),
  );
  const readings = withoutFrozen(
    pressures.map(({ timeS, pressureHpa }, index) => ({
      timeS,
      altM: standardAltitudeM(pressureHpa),
      landM: landsM[index],
    })),
  );
  yield;
  const timesS = readings.map(({ timeS }) => timeS);
  runningMedian(
    timesS,
    readings.map(({ altM }) => altM),
    () => GUST_S,
  ).forEach((calmM, index) => (readings[index].altM = calmM));
  yield;
  let next = 0;
  return interpolate(timesS, withoutSteps(readings), fixTimesS).map((heightM, index) => {
    const timeS = fixTimesS[index];
    while (timesS[next] < timeS) next++;
    const sinceS = timeS - (timesS[next - 1] ?? -Infinity);
    const untilS = (timesS[next] ?? Infinity) - timeS;
    return sinceS + untilS <= SILENCE_S || Math.min(sinceS, untilS) <= SAME_MOMENT_S
      ? heightM
      : null;
  });
}
