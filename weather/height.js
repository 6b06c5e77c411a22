import { LEVEL_HPA_PER_M, fromLevelHpa, standardAltitudeM } from '../sensing/atmosphere.js';
import { distributionOf } from './mixture.js';
import { AIR, GPS_DATUM, KNOWN_DATUM, WEATHER, reducedLevel, sumOf } from './model.js';

// What no amount of averaging takes out of a phone's GPS height.
const GPS_BIAS_M = 3;
// A sensor's usual offset of 1.5 hPa, which a height from sea-level pressure alone inherits.
const SENSOR_OFFSET_M = 12;
// 5 hPa of sea-level pressure: a figure less certain than this would mislead, unless it is the
// user's own calibration.
const WORST_ERROR_M = 40;

/**
 * The altimeter's settings: `gps` by GPS alone, and `best`, which may be the calibration's. Each is
 * `{ source, errorM, … }` or null. `seaLevelHpa` is what turns the weather curve into sea level.
 */
export function altimeterOf(estimate, calibration) {
  const { hypotheses, minute, curve, cabin } = estimate;
  const medianOf = (...states) => distributionOf(hypotheses, sumOf(...states)).median();
  const air = medianOf(AIR);
  function settingBy(source, datum) {
    const [lowHpa, reducedHpa, highHpa] = distributionOf(hypotheses, reducedLevel(datum)).range();
    const errorM = Math.max(reducedHpa - lowHpa, highHpa - reducedHpa) / LEVEL_HPA_PER_M;
    return { source, datum, errorM, air, levelHpa: minute.levelHpa, reducedHpa };
  }
  const biased = (setting, biasM) => ({ ...setting, errorM: Math.hypot(setting.errorM, biasM) });

  const gps = biased(settingBy('gps', GPS_DATUM), GPS_BIAS_M);
  const hasGps = estimate.gps.timeMs !== null;
  const known = calibration && settingBy('knownHeight', KNOWN_DATUM);
  let best = known && (!hasGps || known.errorM <= gps.errorM) ? known : gps;
  if (best === known && calibration.knownAltM === null) {
    best = biased(
      { ...known, source: 'knownPressure' },
      calibration.offsetHpa ? 0 : SENSOR_OFFSET_M,
    );
  }
  const shiftHpa = calibration ? estimate.shiftHpa + estimate.airShiftHpa : 0;
  const seaLevelHpa = medianOf(WEATHER, best.datum) + shiftHpa;
  const usable = (setting, isKept) =>
    !cabin && (isKept || setting.errorM <= WORST_ERROR_M) ? setting : null;
  return {
    gps: usable(gps, false),
    best: usable(best, Boolean(calibration)),
    seaLevelHpa: fromLevelHpa(seaLevelHpa),
    curveToSeaLevelHpa:
      calibration || hasGps ? seaLevelHpa - medianOf(WEATHER) - curve.baseHpa : null,
  };
}

/** The altitude that a setting gives at a level, or null with no setting. */
export const altitudeAt = (setting, levelHpa) =>
  setting &&
  standardAltitudeM(
    fromLevelHpa(levelHpa - setting.reducedHpa - setting.air * (levelHpa - setting.levelHpa)),
  );
