import {
  fromLevelHpa,
  reduceLevelHpa,
  levelAltitudeM,
  toLevelHpa,
} from '../../sensing/atmosphere.js';
import { withEdit } from '../history.js';
import { currentPressureHpa, lastReadingMs } from '../readings/recentSamples.js';
import { NEIGHBOUR_MS } from '../timeSeries.js';
import { viewOf } from '../view.js';

// From below the Dead Sea's shore to above Everest.
export const HEIGHT_RANGE_M = [-450, 9000];
// Just beyond the lowest and highest ever measured, 870 and 1,084 hPa.
export const SEA_LEVEL_RANGE_HPA = [860, 1090];
// Phones are 1–2 hPa off, and a worn one may be twice that.
const LARGEST_OFFSET_HPA = 6;
// A height from a map or a sign, and a phone held somewhere near it.
const KNOWN_ERROR_M = 1.6;

export const isWithin = (value, [low, high]) => value >= low && value <= high;

/** The phone's height and the sensor's offset. An earlier offset stands until both values are given. */
function solve({ knownAltM, knownSeaLevelHpa }, sensorHpa, earlierOffsetHpa, { excessHpa }) {
  if (knownAltM === null && knownSeaLevelHpa === null) {
    throw new Error('Enter your height, the sea-level pressure, or both.');
  }
  const levelHpa = toLevelHpa(sensorHpa + earlierOffsetHpa) - excessHpa;
  const altM = knownAltM ?? levelAltitudeM(levelHpa - toLevelHpa(knownSeaLevelHpa));
  const seaLevelHpa = fromLevelHpa(reduceLevelHpa(levelHpa, altM));
  if (!isWithin(altM, HEIGHT_RANGE_M) || !isWithin(seaLevelHpa, SEA_LEVEL_RANGE_HPA)) {
    const entry = knownAltM === null ? 'sea-level pressure' : 'height';
    throw new Error(`That ${entry} doesn't fit the pressure here. Check the number and its unit.`);
  }
  if (knownAltM === null || knownSeaLevelHpa === null) return { altM, offsetHpa: earlierOffsetHpa };

  const offsetHpa = ((sensorHpa + earlierOffsetHpa) * knownSeaLevelHpa) / seaLevelHpa - sensorHpa;
  if (Math.abs(offsetHpa) > LARGEST_OFFSET_HPA) {
    throw new Error('That height and sea-level pressure disagree. Check both, or enter just one.');
  }
  return { altM, offsetHpa };
}

/** What the estimate takes (see takeSettings) when the sensor reads `sensorHpa` at a known height. */
export function atKnownHeight(sensorHpa, altM, { timeMs }) {
  const levelHpa = toLevelHpa(sensorHpa);
  const known = { levelHpa, reducedHpa: reduceLevelHpa(levelHpa, altM), errorM: KNOWN_ERROR_M };
  return { settings: { known }, calibratedMs: timeMs };
}

/** The station once the user has said what they know. Throws a message fit to show. */
export function calibrate(station, { knownAltM = null, knownSeaLevelHpa = null }, timeMs) {
  const { open, readings, calibration: earlier } = station;
  if (!open || Math.abs(timeMs - lastReadingMs(readings)) > NEIGHBOUR_MS) {
    throw new Error('There is no pressure reading to calibrate. Wait for one, then try again.');
  }
  const entry = { timeMs, knownAltM, knownSeaLevelHpa };
  const sensorHpa = currentPressureHpa(readings);
  const { look, altimeter } = viewOf(station);
  const { altM, offsetHpa } = solve(entry, sensorHpa, earlier?.offsetHpa ?? 0, look);
  const known = atKnownHeight(sensorHpa, altM, entry);
  const chartedHpa = altimeter.gps?.reducedHpa ?? altimeter.best?.reducedHpa - earlier?.shiftHpa;
  const shiftHpa = known.settings.known.reducedHpa - chartedHpa || 0;
  const calibration = { ...entry, offsetHpa, shiftHpa };
  return { ...station, calibration, open: { ...open, known }, answer: null };
}

export const resetCalibration = (station) =>
  withEdit({ ...station, calibration: null }, 'forgetCalibration', 0);
