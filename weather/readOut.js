import { fromLevelHpa, toLevelHpa } from '../sensing/atmosphere.js';
import { NO_WARNINGS, shownWarnings } from './alerts/stormAlert.js';
import { altitudeAt } from './altimeter/altimeter.js';
import { SHORTEST_SPAN_MS, toTenths } from './change.js';
import { climbRateMps } from './readings/climbRate.js';
import { currentPressureHpa, lastReadingMs } from './readings/recentSamples.js';
import { GAP_MS } from './timeSeries.js';

const NO_DAY = {
  change3h: null,
  change12h: null,
  change24h: null,
  belowHighHpa: null,
  mayHaveFallen: false,
};

/** A pressure from the sensor, as the user is shown it. */
export const correctedHpa = ({ calibration }, sensorHpa) =>
  sensorHpa + (calibration?.offsetHpa ?? 0);

/** What the screens show at `nowMs`, given the view last worked out. Unknown figures are null. */
export function readOut(station, lastView, isAlertOn, nowMs) {
  const { readings, lastGap, calibration, answer, warnings } = station;
  const view = Math.abs(nowMs - lastReadingMs(readings)) <= GAP_MS ? lastView : null;
  const sensorHpa = view && currentPressureHpa(readings);
  const best = view && view.altimeter.best;
  const tendency = view && !view.isLocating ? view.change : null;
  return {
    lastReadingMs: lastReadingMs(readings),
    lastGpsHeightMs: lastView && lastView.estimate.gps.timeMs,
    lastGap,
    calibration,
    chartShiftHpa: toTenths(lastView?.altimeter.shiftHpa ?? 0),
    isInCabin: Boolean(view?.estimate.cabin),
    isLocating: Boolean(view?.isLocating),
    pressureHpa: view && correctedHpa(station, sensorHpa),
    climbRateMps: view && climbRateMps(readings.pressures),
    seaLevelHpa: best && fromLevelHpa(view.altimeter.seaHpa),
    altitudeM: best && altitudeAt(best, toLevelHpa(sensorHpa)),
    heightSource: best && best.source,
    heightErrorM: best && best.errorM,
    isHeightDisputed: Boolean(best?.isDisputed),
    tendency,
    trendDueMs:
      view && Math.max(view.estimate.arrivalTimeMs, lastGap?.toMs ?? 0) + SHORTEST_SPAN_MS,
    ...(tendency ? view.day : NO_DAY),
    answer: view && answer && { fromMs: answer.fromMs, isSame: answer.isSame },
    ...shownWarnings(isAlertOn ? warnings : NO_WARNINGS, nowMs),
  };
}
