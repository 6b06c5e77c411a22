import { reduceLevelHpa, toLevelHpa } from '../sensing/atmosphere.js';
import { dismiss } from './alerts/stormAlert.js';
import { solveCalibration } from './altimeter/calibration.js';
import { currentPressureHpa, lastReadingMs } from './readings/recentSamples.js';
import { NEIGHBOUR_MS } from './timeSeries.js';
import { surveyOf, withOpenMinute } from './view.js';

// What the user tells the station. Each gives the station afterwards.

// A height from a map or a sign, and a phone held somewhere near it.
const KNOWN_ERROR_M = 1.6;

/** The open minute, in which the sensor reads `sensorHpa` at a known height. */
export function atKnownHeight(open, sensorHpa, altM) {
  const levelHpa = toLevelHpa(sensorHpa);
  return {
    ...open,
    known: { levelHpa, reducedHpa: reduceLevelHpa(levelHpa, altM), errorM: KNOWN_ERROR_M },
  };
}

export function calibrate(station, { knownAltM = null, knownSeaLevelHpa = null }, nowMs) {
  const { open, readings, calibration: earlier } = station;
  if (!open || Math.abs(nowMs - lastReadingMs(readings)) > NEIGHBOUR_MS) {
    throw new Error('There is no pressure reading to calibrate. Wait for one, then try again.');
  }
  const [known, sensorHpa] = [{ knownAltM, knownSeaLevelHpa }, currentPressureHpa(readings)];
  const { look, altimeter } = surveyOf(withOpenMinute(station), station);
  const { altM, offsetHpa } = solveCalibration(
    known,
    sensorHpa,
    earlier?.offsetHpa ?? 0,
    look.excessHpa,
  );
  const next = atKnownHeight(open, sensorHpa, altM);
  const { gps, best } = altimeter;
  const chartedHpa = gps?.reducedHpa ?? best?.reducedHpa - earlier?.shiftHpa;
  const shiftHpa = next.known.reducedHpa - chartedHpa || 0;
  const calibration = { timeMs: nowMs, ...known, offsetHpa, shiftHpa };
  return { ...station, calibration, open: next, answer: null };
}

export function resetCalibration(station) {
  const restsOnGps = station.looks.some(({ gpsFit }) => gpsFit.timeMs !== null);
  return { ...station, calibration: null, zeroHpa: restsOnGps ? station.zeroHpa : null };
}

export const dismissWarning = (station) => ({ ...station, warnings: dismiss(station.warnings) });

/** Whether the phone is as high as it was at `fromMs`. `before` is what undoing goes back to. */
export function answerHeight(station, fromMs, isSame) {
  const { open, warnings, movedMs } = station;
  const before = { settled: withOpenMinute(station), warnings, movedMs };
  const { startMs: timeMs, levelHpa } = before.settled.minute;
  return {
    ...station,
    open: { ...open, answer: { fromMs, isSame } },
    answer: { fromMs, isSame, timeMs, levelHpa, before },
    movedMs: isSame ? movedMs : timeMs,
    warnings: warnings.episode?.question ? dismiss(warnings) : warnings,
  };
}

export function undoAnswer(station) {
  const { open, answer, looks } = station;
  return {
    ...station,
    ...answer.before,
    ...(open.answer && { settled: station.settled }),
    open: { ...open, answer: null },
    looks: looks.filter(({ timeMs }) => timeMs < answer.timeMs),
    answer: null,
  };
}
