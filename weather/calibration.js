import {
  altimeterHeightM,
  pressureAtHeightHpa,
  seaLevelPressureHpa,
} from '../sensing/atmosphere.js';

// From below the Dead Sea's shore to above Everest.
export const HEIGHT_RANGE_M = [-450, 9000];
// Just beyond the lowest and highest ever measured, 870 and 1,084 hPa.
export const SEA_LEVEL_RANGE_HPA = [860, 1090];
// Phones are 1–2 hPa off, and a worn one may be twice that.
const LARGEST_OFFSET_HPA = 6;

export const isWithin = (value, [low, high]) => value >= low && value <= high;

/**
 * The phone's height and the sensor's offset that follow from what the user knows. An offset
 * found earlier stands until both values are given again. Throws a message fit to show.
 */
export function solveCalibration({ knownAltM, knownSeaLevelHpa }, sensorHpa, earlierOffsetHpa) {
  if (knownAltM === null && knownSeaLevelHpa === null) {
    throw new Error('Enter your height, the sea-level pressure, or both.');
  }
  const pressureHpa = sensorHpa + earlierOffsetHpa;
  const altM = knownAltM ?? altimeterHeightM(pressureHpa, knownSeaLevelHpa);
  const seaLevelHpa = knownSeaLevelHpa ?? seaLevelPressureHpa(pressureHpa, knownAltM);
  if (!isWithin(altM, HEIGHT_RANGE_M) || !isWithin(seaLevelHpa, SEA_LEVEL_RANGE_HPA)) {
    const entry = knownAltM === null ? 'sea-level pressure' : 'height';
    throw new Error(`That ${entry} doesn't fit the pressure here. Check the number and its unit.`);
  }
  if (knownAltM === null || knownSeaLevelHpa === null) return { altM, offsetHpa: earlierOffsetHpa };

  const offsetHpa = pressureAtHeightHpa(knownSeaLevelHpa, knownAltM) - sensorHpa;
  if (Math.abs(offsetHpa) > LARGEST_OFFSET_HPA) {
    throw new Error(
      'That height and sea-level pressure disagree by more than a sensor can be off. Check both, or enter just one.',
    );
  }
  return { altM, offsetHpa };
}
