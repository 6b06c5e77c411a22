import { toLevelHpa } from '../sensing/atmosphere.js';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../utils/time.js';
import { lastReadingMs, offsetHpaOf } from './barometer.js';
import { altimeterOf, altitudeAt } from './height.js';
import { GAP_MS, climbRateMps, currentPressureHpa } from './readings.js';
import { isAtRest } from './regimes.js';
import { FORGOTTEN_MS } from './stormAlert.js';
import { PROVISIONAL_SPAN_MS, longChanges, recentChange } from './tendency.js';

// An alert outlasts its fall, or the readings, by this long, so that its notification leads to it.
const ALERT_KEPT_MS = HOUR_MS;
const LAST_ALERT_KEPT_MS = 7 * DAY_MS;
// Whether the phone has moved is worth asking once the altitude is this uncertain.
const ASKING_ERROR_M = 8;
// A larger step since the estimate's minute may be height, and waits for the next estimate.
const LARGEST_RIPPLE_HPA = 0.3;

const NO_FIGURES = {
  pressureHpa: null,
  seaLevelHpa: null,
  altitudeM: null,
  heightSource: null,
  heightErrorM: null,
  climbRateMps: null,
};
const NO_CHANGES = { tendency: null, change12h: null, change24h: null, belowHighHpa: null };

/** All that follows from an estimate. It is too much work to repeat for every sample. */
export const viewOf = (estimate, calibration) => ({
  estimate,
  altimeter: altimeterOf(estimate, calibration),
  changes: longChanges(estimate),
});

/** The weather's recent change up to the latest reading. */
export function latestChange(barometer, estimate) {
  const { minute, hypotheses } = estimate;
  const stepHpa = toLevelHpa(currentPressureHpa(barometer.readings)) - minute.levelHpa;
  const isWeather = isAtRest(hypotheses[0].run) && Math.abs(stepHpa) < LARGEST_RIPPLE_HPA;
  return recentChange(estimate, lastReadingMs(barometer), isWeather ? stepHpa : 0);
}

function figuresOf(barometer, { best, seaLevelHpa }) {
  const { pressures } = barometer.readings;
  const sensorHpa = currentPressureHpa(barometer.readings);
  return {
    pressureHpa: sensorHpa + offsetHpaOf(barometer),
    seaLevelHpa: best && seaLevelHpa,
    altitudeM: altitudeAt(best, toLevelHpa(sensorHpa)),
    heightSource: best && best.source,
    heightErrorM: best && best.errorM,
    climbRateMps: climbRateMps(pressures, pressures.length - 1),
  };
}

function warningsOf({ episode, lastAlert, nightFromMs }, heightErrorM, isAlertOn, nowMs) {
  const quietMs = nowMs - episode?.fallTimeMs;
  const isActive = Boolean(episode?.alert) && quietMs <= ALERT_KEPT_MS;
  const mayHaveMoved = nightFromMs !== null && heightErrorM > ASKING_ERROR_M;
  return {
    alert: isAlertOn && isActive && !episode.isDismissed ? episode.alert : null,
    lastAlert: nowMs - lastAlert?.timeMs <= LAST_ALERT_KEPT_MS ? { ...lastAlert, isActive } : null,
    question:
      (isAlertOn && quietMs <= FORGOTTEN_MS && episode.question) ||
      (mayHaveMoved ? { kind: 'moved', fromMs: nightFromMs } : null),
  };
}

/** What the screens show at `nowMs`, given the `view` and the `change` last worked out. */
export function readOut(barometer, view, change, isAlertOn, nowMs) {
  const isCurrent = view !== null && Math.abs(nowMs - lastReadingMs(barometer)) <= GAP_MS;
  const isInCabin = isCurrent && view.estimate.cabin !== null;
  const figures = isCurrent ? figuresOf(barometer, view.altimeter) : NO_FIGURES;
  const { kind, cause, shown } = isCurrent && !isInCabin ? change : {};
  const neededMs = PROVISIONAL_SPAN_MS - (shown ? shown.toMs - shown.fromMs : 0);
  return {
    lastReadingMs: lastReadingMs(barometer),
    lastGpsHeightMs: view && view.estimate.gps.timeMs,
    lastGap: barometer.lastGap,
    calibration: barometer.calibration,
    isInCabin,
    ...figures,
    ...(kind ? { tendency: { ...shown, kind, cause }, ...view.changes } : NO_CHANGES),
    historyNeededS: kind ? null : Math.ceil(neededMs / SECOND_MS),
    ...warningsOf(barometer, figures.heightErrorM, isAlertOn, nowMs),
  };
}
