import {
  fromLevelHpa,
  reduceLevelHpa,
  standardAltitudeM,
  toLevelHpa,
} from '../../sensing/atmosphere.js';

// From below the Dead Sea's shore to above Everest.
export const HEIGHT_RANGE_M = [-450, 9000];
// Just beyond the lowest and highest ever measured, 870 and 1,084 hPa.
export const SEA_LEVEL_RANGE_HPA = [860, 1090];
// Phones are 1–2 hPa off, and a worn one may be twice that.
const LARGEST_OFFSET_HPA = 6;

export const isWithin = (value, [low, high]) => value >= low && value <= high;

/**
 * The phone's height and the sensor's offset that follow from what the user knows. An offset
 * found earlier stands until both values are given again. `excessHpa` is what the day's air has added
 * to the phone's climbs. Throws a message fit to show.
 */
export function solveCalibration(known, sensorHpa, earlierOffsetHpa, excessHpa) {
  const { knownAltM, knownSeaLevelHpa } = known;
  if (knownAltM === null && knownSeaLevelHpa === null) {
    throw new Error('Enter your height, the sea-level pressure, or both.');
  }
  const levelHpa = toLevelHpa(sensorHpa + earlierOffsetHpa) - excessHpa;
  const altM =
    knownAltM ?? standardAltitudeM(fromLevelHpa(levelHpa - toLevelHpa(knownSeaLevelHpa)));
  const seaLevelHpa = fromLevelHpa(reduceLevelHpa(levelHpa, altM));
  if (!isWithin(altM, HEIGHT_RANGE_M) || !isWithin(seaLevelHpa, SEA_LEVEL_RANGE_HPA)) {
    const entry = knownAltM === null ? 'sea-level pressure' : 'height';
    throw new Error(`That ${entry} doesn't fit the pressure here. Check the number and its unit.`);
  }
  if (knownAltM === null || knownSeaLevelHpa === null) return { altM, offsetHpa: earlierOffsetHpa };

  const offsetHpa = ((sensorHpa + earlierOffsetHpa) * knownSeaLevelHpa) / seaLevelHpa - sensorHpa;
  if (Math.abs(offsetHpa) > LARGEST_OFFSET_HPA) {
    throw new Error(
      'That height and sea-level pressure disagree by more than a sensor can be off. Check both, or enter just one.',
    );
  }
  return { altM, offsetHpa };
}
