import { LEVEL_HPA_PER_M } from '../../sensing/atmosphere.js';
import { distributionOf } from '../estimate/mixture.js';
import { AIR, AIR_EXCESS, DATUMS, WEATHER, reducedLevel, sumOf } from '../estimate/model.js';

/**
 * What a later look needs of the estimate's minute. `settings` are the altimeter's, by GPS and by
 * the calibration: the level reduced to sea level, and the error of the height that follows.
 */
export function lookOf(estimate, calibration) {
  const { hypotheses, minute, place, curve, gps: gpsFit, arrivalTimeMs } = estimate;
  const medianOf = (state) => distributionOf(hypotheses, sumOf(state)).quantile(0.5);
  function settingBy(datum) {
    const [lowHpa, reducedHpa, highHpa] = distributionOf(hypotheses, reducedLevel(datum)).range();
    const reachHpa = Math.max(reducedHpa - lowHpa, highHpa - reducedHpa);
    return { reducedHpa, errorM: reachHpa / LEVEL_HPA_PER_M };
  }
  return {
    timeMs: minute.startMs,
    levelHpa: minute.levelHpa,
    place,
    gps: minute.gps,
    gpsFit,
    arrivalTimeMs,
    curveHpa: curve.baseHpa + medianOf(WEATHER),
    doubtHpa: curve.doubtHpa,
    air: medianOf(AIR),
    excessHpa: medianOf(AIR_EXCESS),
    calibratedMs: calibration?.timeMs,
    settings: { gps: settingBy(DATUMS.gps), known: calibration && settingBy(DATUMS.known) },
  };
}
