import { toLevelHpa } from '../sensing/atmosphere.js';
import { DAY_MS, SECOND_MS } from '../utils/time.js';
import { altimeterOf, altitudeAt } from './altimeter.js';
import { climbRateMps } from './climbRate.js';
import { currentPressureHpa } from './recentSamples.js';
import { correctedHpa, currentEstimate, lastReadingMs } from './station.js';
import { ALERT_KEPT_MS, FORGOTTEN_MS } from './stormAlert.js';
import { PROVISIONAL_SPAN_MS, longChanges, recentChange } from './tendency.js';
import { GAP_MS } from './timeSeries.js';

const LAST_ALERT_KEPT_MS = 7 * DAY_MS;
// Whether the phone has moved is worth asking once the altitude is this uncertain.
const ASKING_ERROR_M = 8;

const NO_FIGURES = {
  pressureHpa: null,
  seaLevelHpa: null,
  altitudeM: null,
  heightSource: null,
  heightErrorM: null,
  isHeightDisputed: false,
  climbRateMps: null,
};
const NO_CHANGES = { tendency: null, change12h: null, change24h: null, belowHighHpa: null };

/** The estimate and all that follows from it. It is too much work to repeat for every sample. */
export function viewOf(station) {
  const estimate = currentEstimate(station);
  return {
    estimate,
    altimeter: altimeterOf(estimate, station.calibration),
    change: recentChange(estimate, lastReadingMs(station)),
    longChanges: longChanges(estimate),
  };
}

function figuresOf(station, { best, seaLevelHpa }) {
  const sensorHpa = currentPressureHpa(station.readings);
  return {
    pressureHpa: correctedHpa(station, sensorHpa),
    seaLevelHpa: best && seaLevelHpa,
    altitudeM: altitudeAt(best, toLevelHpa(sensorHpa)),
    heightSource: best && best.source,
    heightErrorM: best && best.errorM,
    isHeightDisputed: Boolean(best?.isDisputed),
    climbRateMps: climbRateMps(station.readings.pressures),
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

/** What the screens show at `nowMs`, given the `view` last worked out. */
export function readOut(station, view, isAlertOn, nowMs) {
  const isCurrent = view !== null && Math.abs(nowMs - lastReadingMs(station)) <= GAP_MS;
  const isInCabin = isCurrent && view.estimate.cabin !== null;
  const figures = isCurrent ? figuresOf(station, view.altimeter) : NO_FIGURES;
  const tendency = isCurrent && !isInCabin ? view.change.tendency : null;
  const neededMs = PROVISIONAL_SPAN_MS - (tendency ? tendency.toMs - tendency.fromMs : 0);
  return {
    lastReadingMs: lastReadingMs(station),
    lastGpsHeightMs: view && view.estimate.gps.timeMs,
    lastGap: station.lastGap,
    calibration: station.calibration,
    isInCabin,
    ...figures,
    ...(tendency?.kind ? { tendency, ...view.longChanges } : NO_CHANGES),
    historyNeededS: tendency?.kind ? null : Math.ceil(neededMs / SECOND_MS),
    ...warningsOf(station, figures.heightErrorM, isAlertOn, nowMs),
  };
}
