import { fromLevelHpa, standardAltitudeM, toLevelHpa } from '../../sensing/atmosphere.js';

// What no amount of averaging takes out of a phone's GPS height.
const GPS_BIAS_M = 4;
// A sensor's usual offset of 1.5 hPa, which a height from sea-level pressure alone inherits.
const SENSOR_OFFSET_M = 12;
// 5 hPa of sea-level pressure: a GPS figure less certain than this would mislead.
const WORST_ERROR_M = 40;
// GPS errors have heavy tails, so it disputes a calibration only from this many times its own.
const DISPUTING_ERRORS = 2;

/** The altitude that a setting gives at a level, or null with no setting. */
export const altitudeAt = (setting, levelHpa) =>
  setting &&
  standardAltitudeM(
    fromLevelHpa(levelHpa - setting.reducedHpa - setting.air * (levelHpa - setting.levelHpa)),
  );

/** The calibration's setting, with an error that reaches the GPS height if that disputes it. */
function checkCalibration(known, { knownAltM, offsetHpa }, gps) {
  const isByPressure = knownAltM === null;
  const errorM = Math.hypot(known.errorM, isByPressure && !offsetHpa ? SENSOR_OFFSET_M : 0);
  const apartM = Math.abs(altitudeAt(known, known.levelHpa) - altitudeAt(gps, gps.levelHpa));
  const isDisputed = apartM > errorM + DISPUTING_ERRORS * gps.errorM;
  const source = isByPressure ? 'knownPressure' : 'knownHeight';
  return { ...known, source, isDisputed, errorM: isDisputed ? apartM : errorM };
}

/**
 * A look's usable settings, or null: `gps` by GPS alone, and `best`, which may be the calibration's.
 * The level at the sea leaves out what the day's air has added to its climbs, calibrated or not.
 * `shiftHpa` is how far the calibration moves it, and the whole chart with it.
 */
export function altimeterOf({ settings, air, levelHpa, excessHpa }, calibration) {
  const errorM = Math.hypot(settings.gps.errorM, GPS_BIAS_M);
  const byGps = { ...settings.gps, air, levelHpa, errorM, source: 'gps' };
  const gps = errorM <= WORST_ERROR_M ? byGps : null;
  const isKnown = calibration && !(gps?.errorM < settings.known.errorM);
  const best = isKnown
    ? checkCalibration({ ...byGps, ...settings.known }, calibration, byGps)
    : gps;
  const offsetHpa = toLevelHpa(fromLevelHpa(levelHpa) + (calibration?.offsetHpa ?? 0)) - levelHpa;
  const shiftHpa = offsetHpa + ((isKnown && calibration.shiftHpa) || 0);
  return { gps, best, shiftHpa, seaHpa: best && best.reducedHpa - excessHpa + offsetHpa };
}
