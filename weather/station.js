import { reduceLevelHpa, seaLevelPressureHpa, toLevelHpa } from '../sensing/atmosphere.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { altimeterOf, altitudeAt } from './altimeter.js';
import { takeAnswer, takeKnownHeight } from './answers.js';
import { solveCalibration } from './calibration.js';
import { moveTimes, movesForClock } from './clockStep.js';
import { settleCurve } from './curve.js';
import { advance, createEstimate } from './estimate.js';
import { summariseMinute } from './minute.js';
import {
  addFix,
  addPressure,
  createReadings,
  currentPressureHpa,
  screenPressure,
} from './recentSamples.js';
import { followStorm } from './stormAlert.js';
import { TENDENCY_SPAN_MS } from './tendency.js';
import { GAP_MS, NEIGHBOUR_MS, since } from './timeSeries.js';

// After a gap, GPS gets this long to say that the phone has moved before any warning.
const FIRST_FIX_MS = 5 * SECOND_MS;
// After a gap this long, the weather may have changed as much as a drive up a hill would.
const NIGHT_MS = 4 * HOUR_MS;

/**
 * All that the weather station knows, as plain data. `settled` is the estimate up to the minute
 * that is still `open`, which also holds what the user has said in it.
 */
export const createStation = (firstWeatherHpa) => ({
  firstWeatherHpa,
  readings: createReadings(),
  settled: null,
  open: null,
  lastGap: null,
  // The last minute before a night through which a calibrated phone was not watched.
  nightFromMs: null,
  calibration: null,
  episode: null,
  lastAlert: null,
});

export const lastReadingMs = ({ readings }) => readings.pressures.at(-1)?.timeMs ?? null;

const offsetHpaOf = ({ calibration }) => calibration?.offsetHpa ?? 0;

/** A pressure from the sensor, as the user is shown it. */
export const correctedHpa = (station, sensorHpa) => sensorHpa + offsetHpaOf(station);

function withOpenMinute({ readings, settled, open, firstWeatherHpa }) {
  const minute = summariseMinute(readings, open.startMs, settled?.minute);
  const estimate = advance(settled ?? createEstimate(minute, firstWeatherHpa), minute);
  for (const answer of open.answers) takeAnswer(estimate, answer);
  if (open.known) takeKnownHeight(estimate, open.known);
  return estimate;
}

/** Whether the open minute can't wait to be complete: it ends a gap, or brings GPS or the user's word. */
export const hasNews = ({ open, settled, readings }) =>
  open.resumed ||
  open.known !== null ||
  open.answers.length > 0 ||
  (!settled.minute.place && readings.fixes.length > 0);

/**
 * The estimate of the moment. With news it is worked out afresh, so a fix that comes seconds after
 * a look's first pressure still decides what that pressure meant.
 */
export const currentEstimate = (station) =>
  hasNews(station) ? withOpenMinute(station) : station.settled;

/** A row of the history, with the sensor's own pressure and the altitude with and without calibration. */
function rowAt(timeMs, pressureHpa, { gps, best }) {
  const [altM, bestAltM] = [gps, best].map((setting) =>
    altitudeAt(setting, toLevelHpa(pressureHpa)),
  );
  return { timeMs, pressureHpa, altM, knownAltM: best === gps ? null : bestAltM };
}

/** The open minute's row so far. */
export const openRow = ({ open, readings }, altimeter) =>
  rowAt(open.startMs, currentPressureHpa(readings), altimeter);

function closeMinute(station, nextMs, isResumed) {
  const { readings, calibration, open } = station;
  const fromMs = lastReadingMs(station);
  // A fix after the last pressure waits for the next one. In a gap, it goes with the nearer.
  const laterFixes = since(readings.fixes, isResumed ? (fromMs + nextMs) / 2 : fromMs + 1);
  readings.fixes.length -= laterFixes.length;
  const settled = withOpenMinute(station);
  const curve = settleCurve(settled, open.startMs - TENDENCY_SPAN_MS, station.nightFromMs);
  [station.settled, readings.fixes] = [settled, laterFixes];

  if (settled.minute.gps || station.nightFromMs < settled.curve.knots[0].timeMs)
    station.nightFromMs = null;
  if (nextMs - fromMs > GAP_MS) station.lastGap = { fromMs, toMs: nextMs };
  if (nextMs - fromMs > NIGHT_MS && calibration) station.nightFromMs ??= open.startMs;
  const row = rowAt(open.startMs, settled.minute.pressureHpa, altimeterOf(settled, calibration));
  return { row, curve };
}

/** Takes in a sample. If that closes a minute, returns its `row` and the `curve` points now final. */
export function addSample(station, sample) {
  const { readings, open } = station;
  const { timeMs, pressureHpa } = sample;
  let closed = null;
  if (screenPressure(readings, { timeMs, pressureHpa })) {
    if (!open || timeMs >= open.startMs + MINUTE_MS) {
      const resumed = !open || timeMs - lastReadingMs(station) > NEIGHBOUR_MS;
      closed = open && closeMinute(station, timeMs, resumed);
      station.open = { startMs: timeMs, resumed, known: null, answers: [] };
    }
    addPressure(readings, { timeMs, pressureHpa });
  }
  addFix(readings, sample);
  return closed;
}

/** When the clock has been set back, moves what is known back with it, and returns the moves. */
export function followClock(station, nowMs) {
  const { open, lastGap } = station;
  const moves = open ? movesForClock(lastReadingMs(station), lastGap, nowMs) : [];
  for (const move of moves) {
    Object.assign(station, moveTimes(station, move), { lastGap: null });
    station.readings.fixes = [];
  }
  return moves;
}

export function setKnownHeight(station, sensorHpa, altM) {
  const levelHpa = toLevelHpa(sensorHpa);
  station.open.known = {
    levelHpa,
    reducedHpa: reduceLevelHpa(levelHpa, altM),
    seaLevelHpa: toLevelHpa(seaLevelPressureHpa(correctedHpa(station, sensorHpa), altM)),
  };
}

export function calibrate(station, { knownAltM = null, knownSeaLevelHpa = null }, nowMs) {
  if (!station.open || nowMs - lastReadingMs(station) > NEIGHBOUR_MS) {
    throw new Error('There is no pressure reading to calibrate. Wait for one, then try again.');
  }
  const known = { knownAltM, knownSeaLevelHpa };
  const sensorHpa = currentPressureHpa(station.readings);
  const { altM, offsetHpa } = solveCalibration(known, sensorHpa, offsetHpaOf(station));
  station.calibration = { timeMs: nowMs, ...known, offsetHpa };
  station.nightFromMs = null;
  setKnownHeight(station, sensorHpa, altM);
}

export function answer(station, question, isYes) {
  station.open.answers.push({ ...question, isYes });
  if (question.kind === 'moved') station.nightFromMs = null;
  else station.episode = { ...station.episode, question: null };
}

/** Follows the storm episode, and returns the `alert` or the `question` that begins now, if any. */
export function watchForStorm(station, { estimate, change }, sensitivity) {
  const { open, episode: earlier, lastAlert } = station;
  const isEarly = open.resumed && lastReadingMs(station) - open.startMs < FIRST_FIX_MS;
  if (estimate.cabin || (isEarly && !estimate.minute.gps && !open.answers.length)) return {};
  const episode = followStorm(station, change, sensitivity);
  const { alert, question } = episode ?? {};
  station.episode = episode;
  if (alert && (alert.timeMs !== lastAlert?.timeMs || alert.changeHpa < lastAlert.changeHpa)) {
    station.lastAlert = alert;
  }
  const ifNew = (warning, last) => (warning?.timeMs !== last?.timeMs ? warning : null);
  return { alert: ifNew(alert, earlier?.alert), question: ifNew(question, earlier?.question) };
}
