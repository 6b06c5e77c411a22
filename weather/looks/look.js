import { LEVEL_HPA_PER_M } from '../../sensing/atmosphere.js';
import { quantilesOf, rangeOf } from '../estimate/mixture.js';
import { AIR, AIR_EXCESS, DATUMS, WEATHER, reducedLevel, sumOf } from '../estimate/model.js';

/**
 * What a later look needs of the estimate's minute. `settings` are the altimeter's, by GPS and by
 * the calibration: the level reduced to sea level, and the error of the height that follows.
 */
export function lookOf({ hypotheses, minute, curve, cabin, ...known }) {
  const medianOf = (state) => quantilesOf(hypotheses, sumOf(state))(0.5);
  const weatherHpa = rangeOf(hypotheses, sumOf(WEATHER), curve.baseHpa);
  function settingBy(datum) {
    const [lowHpa, reducedHpa, highHpa] = rangeOf(hypotheses, reducedLevel(datum));
    const reachHpa = Math.max(reducedHpa - lowHpa, highHpa - reducedHpa);
    return { reducedHpa, errorM: reachHpa / LEVEL_HPA_PER_M };
  }
  return {
    ...known,
    timeMs: minute.startMs,
    levelHpa: minute.levelHpa,
    gps: minute.gps,
    isInCabin: cabin !== null,
    curveHpa: weatherHpa[1],
    rangeHpa: weatherHpa.map((hpa, i) => hpa + curve.doubtHpa[i]),
    doubtHpa: curve.doubtHpa,
    air: medianOf(AIR),
    excessHpa: medianOf(AIR_EXCESS),
    settings: { gps: settingBy(DATUMS.gps), known: known.calibratedMs && settingBy(DATUMS.known) },
  };
}
