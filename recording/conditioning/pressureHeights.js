import { standardAltitudeM } from '../../weather/atmosphere.js';
import { expectedClimbsMs } from './heightReadings.js';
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
  const climbsMs = expectedClimbsMs(readings);
  let lastChange = readings[0];
  let steppedM = 0;
  return readings.map((reading, index) => {
    const before = readings[index - 1] ?? reading;
    const intervalS = reading.timeS - before.timeS;
    const expectedM = climbsMs[index] * intervalS;
    const missM = reading.altM - before.altM - expectedM;
    const explainedM = Math.abs(expectedM) + Math.abs(reading.landM - lastChange.landM);
    if (intervalS <= STEP.withinS && Math.abs(missM) > STEP.leastM + 2 * explainedM)
      steppedM += missM;
    if (reading.altM !== before.altM) lastChange = reading;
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
