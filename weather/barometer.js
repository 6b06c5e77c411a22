import { MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { reduceLevelHpa, toLevelHpa } from '../sensing/atmosphere.js';
import { solveCalibration } from './calibration.js';
import { moveTimes, movesForClock } from './clockStep.js';
import { advance, createEstimate } from './estimate.js';
import { heightAt } from './height.js';
import { summariseMinute } from './minute.js';
import {
  GAP_MS,
  NEIGHBOUR_MS,
  addFix,
  addPressure,
  createReadings,
  currentPressureHpa,
  screenPressure,
  since,
} from './readings.js';
import { followStorm } from './stormAlert.js';
import { recentChange, retireCurve } from './tendency.js';

// After a gap, GPS gets this long to say that the phone has moved before an alert is raised.
const FIRST_FIX_MS = 10 * SECOND_MS;

/**
 * All that the barometer knows, as plain data. `settled` is the estimate up to the minute that is
 * still `open`. The estimate of the moment is worked out afresh from those two, so a fix that comes
 * seconds after the first pressure still decides what that pressure meant.
 */
export const createBarometer = (firstWeatherHpa) => ({
  firstWeatherHpa,
  readings: createReadings(),
  settled: null,
  open: null,
  lastGap: null,
  calibration: null,
  episode: null,
  // Added to the weather curve, this gives sea-level pressure.
  seaLevelBaseHpa: null,
});

export const lastReadingMs = ({ readings }) => readings.pressures.at(-1)?.timeMs ?? null;

export const offsetHpaOf = ({ calibration }) => calibration?.offsetHpa ?? 0;

export function currentEstimate({ readings, settled, open, firstWeatherHpa }) {
  if (!open) return null;
  const minute = summariseMinute(readings, open.startMs, settled?.minute);
  return advance(settled ?? createEstimate(minute, firstWeatherHpa), minute, open.known);
}

/** The history row of an estimate's minute, with the sensor's own pressure. */
export function rowOf({ calibration }, estimate) {
  const { startMs, pressureHpa } = estimate.minute;
  const height = heightAt(estimate, pressureHpa, calibration);
  return { timeMs: startMs, pressureHpa, altM: height?.altM ?? null };
}

function closeMinute(barometer, nextMs) {
  const { readings } = barometer;
  const fromMs = lastReadingMs(barometer);
  if (nextMs - fromMs > GAP_MS) barometer.lastGap = { fromMs, toMs: nextMs };
  const laterFixes = since(readings.fixes, (fromMs + nextMs) / 2);
  readings.fixes.length -= laterFixes.length;
  barometer.settled = currentEstimate(barometer);
  readings.fixes = laterFixes;
  return { row: rowOf(barometer, barometer.settled), curve: retireCurve(barometer.settled) };
}

/** Takes in a sample. If that closes a minute, returns its `row` and the `curve` points now final. */
export function addSample(barometer, sample) {
  const { readings, open } = barometer;
  const { timeMs, pressureHpa } = sample;
  let closed = null;
  if (screenPressure(readings, { timeMs, pressureHpa })) {
    if (!open || timeMs >= open.startMs + MINUTE_MS) {
      const resumed = !open || timeMs - lastReadingMs(barometer) > NEIGHBOUR_MS;
      closed = open && closeMinute(barometer, timeMs);
      barometer.open = { startMs: timeMs, resumed, known: null };
    }
    addPressure(readings, { timeMs, pressureHpa });
  }
  addFix(readings, sample);
  return closed;
}

/** When the clock has been set back, moves what is known back with it, and returns the moves. */
export function followClock(barometer, nowMs) {
  const { readings, lastGap, episode, open, settled } = barometer;
  const moves = open ? movesForClock(lastReadingMs(barometer), lastGap, nowMs) : [];
  for (const move of moves) {
    moveTimes([...readings.pressures, ...(settled?.filter.marks ?? [])], move);
    moveTimes([settled?.minute, settled?.minute.repeat], move);
    moveTimes([settled?.minute, open], move, 'startMs');
    moveTimes([settled], move, 'hereSinceMs');
    for (const key of ['startMs', 'fallingMs']) moveTimes([episode], move, key);
    readings.fixes = [];
    barometer.lastGap = null;
  }
  return moves;
}

export function calibrate(barometer, { knownAltM = null, knownSeaLevelHpa = null }, nowMs) {
  if (!barometer.open || nowMs - lastReadingMs(barometer) > NEIGHBOUR_MS) {
    throw new Error('There is no pressure reading to calibrate. Wait for one, then try again.');
  }
  const known = { knownAltM, knownSeaLevelHpa };
  const sensorHpa = currentPressureHpa(barometer.readings);
  const { altM, offsetHpa } = solveCalibration(known, sensorHpa, offsetHpaOf(barometer));
  const levelHpa = toLevelHpa(sensorHpa);
  barometer.open.known = { levelHpa, reducedHpa: reduceLevelHpa(levelHpa, altM) };
  barometer.calibration = { timeMs: nowMs, ...known, offsetHpa };
}

export const isCurrent = (barometer, nowMs) =>
  barometer.open !== null && Math.abs(nowMs - lastReadingMs(barometer)) <= GAP_MS;

/** The weather's recent change (see recentChange), or null while the weather can't be seen. */
export const currentChange = (barometer, estimate, nowMs) =>
  isCurrent(barometer, nowMs) && !estimate.cabin.inside ? recentChange(estimate) : null;

/** Follows the storm episode, and returns its alert if it begins now. */
export function watchForStorm(barometer, estimate, { stormAlert, stormSensitivity }, nowMs) {
  const { open, episode } = barometer;
  if (!stormAlert) {
    barometer.episode = null;
    return null;
  }
  const [change, timeMs] = [currentChange(barometer, estimate, nowMs), lastReadingMs(barometer)];
  if (!change || (open.resumed && timeMs - open.startMs < FIRST_FIX_MS)) return null;
  barometer.episode = followStorm(episode, {
    change,
    place: estimate.spot,
    timeMs,
    sensitivity: stormSensitivity,
  });
  const alert = barometer.episode?.alert ?? null;
  return alert === episode?.alert ? null : alert;
}
