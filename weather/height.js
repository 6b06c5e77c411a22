import { LEVEL_HPA_PER_M, fromLevelHpa, standardAltitudeM, toLevelHpa } from '../sensing/atmosphere.js';
import { meanOf, varianceOf } from './kalman.js';
import { GPS_DATUM, KNOWN_DATUM, reducedLevel } from './model.js';

// What no amount of averaging takes out of a phone's GPS height.
const GPS_BIAS_M = 3;
// A sensor's usual offset of 1.5 hPa, which a height from sea-level pressure alone inherits.
const SENSOR_OFFSET_M = 12;
// 3 hPa of sea-level pressure: a figure less certain than this would mislead.
const WORST_ERROR_M = 25;

/** `{ source, altM, errorM }` at one of the sensor's pressures, or null if nothing can be trusted. */
export function heightAt({ filter, minute, cabin }, sensorHpa, calibration) {
  if (cabin.inside) return null;
  const levelHpa = toLevelHpa(sensorHpa);
  function from(source, datum, biasM) {
    const terms = reducedLevel(datum, levelHpa - minute.levelHpa);
    return {
      source,
      altM: standardAltitudeM(fromLevelHpa(levelHpa - meanOf(filter, terms))),
      errorM: Math.sqrt(varianceOf(filter, terms) / LEVEL_HPA_PER_M ** 2 + biasM ** 2),
    };
  }

  let height = from('gps', GPS_DATUM, GPS_BIAS_M);
  if (calibration && from(null, KNOWN_DATUM, 0).errorM <= height.errorM) {
    height =
      calibration.knownAltM === null
        ? from('knownPressure', KNOWN_DATUM, calibration.offsetHpa ? 0 : SENSOR_OFFSET_M)
        : from('knownHeight', KNOWN_DATUM, 0);
  }
  return height.errorM <= WORST_ERROR_M ? height : null;
}
