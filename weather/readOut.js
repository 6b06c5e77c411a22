import { toLevelHpa } from '../sensing/atmosphere.js';
import { NO_WARNINGS, shownWarnings } from './alerts/stormAlert.js';
import { altitudeAt, correctedHpa } from './altimeter/altimeter.js';
import { SHORTEST_SPAN_MS, toTenths } from './change.js';
import { climbRateMps } from './readings/climbRate.js';
import { currentPressureHpa, lastReadingMs } from './readings/recentSamples.js';
import { GAP_MS } from './timeSeries.js';

/** What the screens show at `nowMs`, given the view last worked out. Unknown figures are null. */
export function readOut(station, lastView, isAlertOn, nowMs) {
  const { readings, looks, lastGap, calibration, answer, warnings } = station;
  const view = Math.abs(nowMs - lastReadingMs(readings)) <= GAP_MS ? lastView : null;
  const sensorHpa = view && currentPressureHpa(readings);
  const best = view && view.altimeter.best;
  const isLocating = view?.isEarly && !view.look.place && looks.at(-1)?.place;
  const said = isLocating && view.change !== view.own ? null : view;
  return {
    lastReadingMs: lastReadingMs(readings),
    lastGpsHeightMs: lastView && lastView.look.gpsFit.timeMs,
    lastGap,
    calibration,
    chartShiftHpa: toTenths(lastView?.altimeter.shiftHpa ?? 0),
    isCharted: Number.isFinite(lastView?.altimeter.zeroHpa),
    isInCabin: Boolean(view?.look.isInCabin),
    pressureHpa: view && correctedHpa(calibration, sensorHpa),
    climbRateMps: view && climbRateMps(readings.pressures),
    seaLevelHpa: view && view.altimeter.seaLevelHpa,
    altitudeM: best && altitudeAt(best, toLevelHpa(sensorHpa)),
    heightSource: best && best.source,
    heightErrorM: best && best.errorM,
    isHeightDisputed: Boolean(best?.isDisputed),
    tendency: said && said.change,
    trendDueMs: said && Math.max(said.look.arrivalTimeMs, lastGap?.toMs ?? 0) + SHORTEST_SPAN_MS,
    ...(said?.change ? said.day : { change3h: null, change12h: null, change24h: null }),
    answer: view && answer && { fromMs: answer.fromMs, isSame: answer.isSame },
    ...shownWarnings(isAlertOn ? warnings : NO_WARNINGS, nowMs),
  };
}
