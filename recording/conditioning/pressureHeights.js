import { standardAltitudeM } from '../../weather/atmosphere.js';
import { expectedClimbsMs } from './heightReadings.js';
import { interpolate, runningMedian, runsOf } from './series.js';

// A gust, a pocket or a slammed door is over within this long.
const GUST_S = 7;
// A larger step between two close readings is a window or a fan, not a climb.
const STEP = { leastM: 3, withinS: 3 };
// A barometer that misses this long has gone silent.
const SILENT_S = 30;
// A pressure this close to a fix belongs to it.
const SAME_MOMENT_S = 1.5;
// A working barometer shows at least its last digit moving when the land changes by this much.
const FROZEN = { leastS: 20, riseM: 8 };

function withoutSteps(timesS, heightsM) {
  const climbsMs = expectedClimbsMs(
    heightsM.map((altM, index) => ({ timeS: timesS[index], altM })),
  );
  let steppedM = 0;
  return heightsM.map((heightM, index) => {
    const intervalS = timesS[index] - timesS[index - 1];
    if (intervalS <= STEP.withinS && climbsMs[index] !== null) {
      const expectedM = climbsMs[index] * intervalS;
      const missM = heightM - heightsM[index - 1] - expectedM;
      if (Math.abs(missM) > STEP.leastM + 2 * Math.abs(expectedM)) steppedM += missM;
    }
    return heightM - steppedM;
  });
}

function withoutFrozen(pressures, fixTimesS, terrainM) {
  const runs = runsOf(
    pressures.length,
    (index) => pressures[index].pressureHpa !== pressures[index - 1].pressureHpa,
  );
  const isWorking = pressures.map(() => true);
  let fix = 0;
  for (const { from, to } of runs) {
    if (pressures[to - 1].timeS - pressures[from].timeS < FROZEN.leastS) continue;
    while (fixTimesS[fix] < pressures[from].timeS) fix++;
    const firstM = terrainM[fix];
    let riseM = 0;
    for (; fixTimesS[fix] <= pressures[to - 1].timeS; fix++) {
      riseM = Math.max(riseM, Math.abs(terrainM[fix] - firstM));
    }
    if (riseM > FROZEN.riseM) isWorking.fill(false, from + 1, to);
  }
  return pressures.filter((_, index) => isWorking[index]);
}

/** The standard-atmosphere height at each fix, or null while the barometer is silent or frozen. */
export function* pressureHeightsM(allPressures, fixTimesS, terrainM) {
  const pressures = withoutFrozen(allPressures, fixTimesS, terrainM);
  const timesS = pressures.map(({ timeS }) => timeS);
  const rawM = pressures.map(({ pressureHpa }) => standardAltitudeM(pressureHpa));
  const calmM = runningMedian(timesS, rawM, () => GUST_S);
  yield;
  let next = 0;
  return interpolate(timesS, withoutSteps(timesS, calmM), fixTimesS).map((heightM, index) => {
    const timeS = fixTimesS[index];
    while (timesS[next] < timeS) next++;
    const sinceS = timeS - (timesS[next - 1] ?? -Infinity);
    const untilS = (timesS[next] ?? Infinity) - timeS;
    return sinceS + untilS <= SILENT_S || Math.min(sinceS, untilS) <= SAME_MOMENT_S
      ? heightM
      : null;
  });
}
