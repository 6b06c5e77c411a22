import { calibrate } from './calibration.js';
import { readGpsHeights } from './heightReadings.js';
import { pressureHeightsM } from './pressureHeights.js';
import { readPressures } from './readings.js';
import { interpolate } from './series.js';
import { traceTerrain } from './terrain.js';

/** Where the barometer has no height, the terrain is shifted to meet it at both ends, with no step. */
function joined(barometricM, terrainM, timesS) {
  const known = timesS.map((_, index) => index).filter((index) => barometricM[index] !== null);
  if (!known.length) return terrainM;
  const shiftsM = interpolate(
    known.map((index) => timesS[index]),
    known.map((index) => barometricM[index] - terrainM[index]),
    timesS,
  );
  return terrainM.map((heightM, index) => heightM + shiftsM[index]);
}

/** The height at each fix, or null. Without any GPS height, a pressure has no level to go by. */
export function* conditionHeights(motion) {
  const { fixes, timeline } = motion;
  const readings = readGpsHeights(motion);
  if (!readings.length) return fixes.map(() => null);
  yield;
  const terrainM = yield* traceTerrain(readings, motion);
  yield;
  const timesS = fixes.map(({ timeS }) => timeS);
  const pressuresM = yield* pressureHeightsM(readPressures(timeline), timesS, terrainM);
  yield;
  const barometricM = calibrate(pressuresM, readings, motion);
  return joined(barometricM, terrainM, timesS).map((heightM, index) =>
    fixes[index].altM === null && barometricM[index] === null ? null : heightM,
  );
}
