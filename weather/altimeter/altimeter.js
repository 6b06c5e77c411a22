import { fromLevelHpa, levelAltitudeM, toLevelHpa } from '../../sensing/atmosphere.js';

// What no averaging takes out of a GPS height, nor out of one from a sensor that is 1.5 hPa off.
const BIAS_M = { gps: 4, sensor: 12 };
/** A height that is not `sure` is a guess that the weather has stayed, and can't tell whether it has. */
export const HEIGHT_ERROR_M = { sure: 20, usable: 40 };
// GPS errors have heavy tails, so it disputes a calibration only from this many times its own.
const DISPUTING_ERRORS = 2;

/** A pressure from the sensor, as the user is shown it. */
export const correctedHpa = (calibration, sensorHpa) => sensorHpa + (calibration?.offsetHpa ?? 0);

/** The altitude that a setting gives at a level, or null with no setting. */
export const altitudeAt = (setting, levelHpa) =>
  setting &&
  levelAltitudeM(levelHpa - setting.reducedHpa - setting.air * (levelHpa - setting.levelHpa));

/** The calibration's setting, with an error that reaches the GPS height if that disputes it. */
function checkCalibration(known, { knownAltM, offsetHpa }, gps) {
  const isByPressure = knownAltM === null;
  const errorM = Math.hypot(known.errorM, isByPressure && !offsetHpa ? BIAS_M.sensor : 0);
  const apartM = Math.abs(altitudeAt(known, known.levelHpa) - altitudeAt(gps, gps.levelHpa));
  const isDisputed = apartM > errorM + DISPUTING_ERRORS * gps.errorM;
  const source = isByPressure ? 'knownPressure' : 'knownHeight';
  return { ...known, source, isDisputed, errorM: isDisputed ? apartM : errorM };
}

/**
 * A look's usable settings, or null: `gps` by GPS alone, and `best`, which may be the calibration's.
 * Sea-level pressure leaves out what the day's air has added to its climbs, calibrated or not. The
 * curve is at sea level with `zeroHpa` added, and `shiftHpa`, by which a calibration moves all of it.
 */
export function altimeterOf({ settings, air, levelHpa, isInCabin, ...look }, calibration) {
  const errorM = Math.hypot(settings.gps.errorM, BIAS_M.gps);
  const byGps = { ...settings.gps, air, levelHpa, errorM, source: 'gps' };
  const gps = errorM <= HEIGHT_ERROR_M.usable && !isInCabin ? byGps : null;
  const isKnown = calibration && !isInCabin && settings.known?.errorM <= (gps?.errorM ?? Infinity);
  const used = isKnown ? { ...byGps, ...settings.known } : byGps;
  const offsetHpa = toLevelHpa(correctedHpa(calibration, fromLevelHpa(levelHpa))) - levelHpa;
  const shiftHpa = offsetHpa + ((isKnown && calibration.shiftHpa) || 0);
  const seaHpa = used.reducedHpa - look.excessHpa + offsetHpa;
  const isSure = used.errorM <= HEIGHT_ERROR_M.sure && !isInCabin;
  return {
    gps,
    best: isKnown ? checkCalibration(used, calibration, byGps) : gps,
    seaLevelHpa: isSure || isKnown ? fromLevelHpa(seaHpa) : null,
    zeroHpa: isSure ? seaHpa - shiftHpa - look.curveHpa : null,
    shiftHpa,
  };
}
