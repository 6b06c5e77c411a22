import { LEVEL_HPA_PER_M, fromLevelHpa, standardAltitudeM } from '../sensing/atmosphere.js';
import { distributionOf } from './mixture.js';
import { AIR, GPS_DATUM, KNOWN_DATUM, WEATHER, reducedLevel, sumOf } from './model.js';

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
 * The altimeter's settings: `gps` by GPS alone, and `best`, which may be the calibration's. Each is
 * `{ source, errorM, … }` or null. `curveToSeaLevelHpa` turns the weather curve into sea level.
 */
export function altimeterOf(estimate, calibration) {
  const { hypotheses, minute, curve, cabin } = estimate;
  const medianOf = (...states) => distributionOf(hypotheses, sumOf(...states)).quantile(0.5);
  function settingBy(datum, biasM) {
    const [lowHpa, reducedHpa, highHpa] = distributionOf(hypotheses, reducedLevel(datum)).range();
    const reachM = Math.max(reducedHpa - lowHpa, highHpa - reducedHpa) / LEVEL_HPA_PER_M;
    const errorM = Math.hypot(reachM, biasM);
    return { datum, errorM, air: medianOf(AIR), levelHpa: minute.levelHpa, reducedHpa };
  }

  const gps = { ...settingBy(GPS_DATUM, GPS_BIAS_M), source: 'gps' };
  const known = calibration && settingBy(KNOWN_DATUM, 0);
  const best = known?.errorM <= gps.errorM ? checkCalibration(known, calibration, gps) : gps;
  const shiftHpa = calibration ? estimate.shiftHpa + estimate.airShiftHpa : 0;
  const seaLevelHpa = medianOf(WEATHER, best.datum) + shiftHpa;
  const isGpsUsable = !cabin && gps.errorM <= WORST_ERROR_M;
  const hasHeight = calibration || estimate.gps.timeMs !== null;
  return {
    gps: isGpsUsable ? gps : null,
    best: isGpsUsable || (calibration && !cabin) ? best : null,
    seaLevelHpa: fromLevelHpa(seaLevelHpa),
    curveToSeaLevelHpa: hasHeight ? seaLevelHpa - medianOf(WEATHER) - curve.baseHpa : null,
  };
}
