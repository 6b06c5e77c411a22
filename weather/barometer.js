import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { reduceLevelHpa, seaLevelPressureHpa, toLevelHpa } from './atmosphere.js';
import { solveCalibration } from './calibration.js';
import {
  TENDENCY_SPAN_MS,
  advance,
  heightAt,
  retireMarks,
  shiftEstimate,
  weatherCurve,
  weatherHpaOf,
} from './estimate.js';
import { summariseMinute } from './minute.js';
import {
  GAP_MS,
  NEIGHBOUR_MS,
  addFix,
  addPressure,
  climbRateMs,
  createReadings,
  currentPressureHpa,
  isFix,
  isPressure,
  screenPressure,
  since,
} from './readings.js';
import { followStorm } from './stormAlert.js';
import { describeChange, recentChange } from './tendency.js';

// After a gap, GPS gets this long to say that the phone has moved before an alert is raised.
const FIRST_FIX_MS = 10 * SECOND_MS;
// An alert outlasts the readings by this long, so that its notification still leads to it.
const ALERT_KEPT_MS = HOUR_MS;
// A smaller step back is the network correcting the clock, and is simply waited out.
const CLOCK_STEP_MS = 5 * SECOND_MS;

/**
 * All that the barometer knows, as plain data. `settled` is the estimate up to the minute that is
 * still `open`; the estimate of the moment is worked out from those two whenever it is needed.
 */
export const createBarometer = (firstWeatherHpa) => ({
  firstWeatherHpa,
  readings: createReadings(),
  settled: null,
  open: null,
  lastGap: null,
  calibration: null,
  episode: null,
  // Added to the weather curve, gives sea-level pressure.
  seaLevelBaseHpa: null,
});

const lastReadingMs = ({ readings }) => readings.pressures.at(-1)?.timeMs ?? null;
export const offsetHpaOf = ({ calibration }) => calibration?.offsetHpa ?? 0;

export function currentEstimate({ readings, settled, open, firstWeatherHpa }) {
  if (!open) return null;
  const minute = summariseMinute(readings, open.startMs, settled?.minute ?? null);
  return advance(settled, minute, open.known, firstWeatherHpa);
}

/** The history row of an estimate's minute, with the sensor's own pressure. */
export function rowOf(barometer, estimate) {
  const { startMs, pressureHpa } = estimate.minute;
  const height = heightAt(estimate, pressureHpa, barometer.calibration !== null);
  return { timeMs: startMs, pressureHpa, altM: height?.altM ?? null };
}

function closeMinute(barometer) {
  const { readings, open } = barometer;
  barometer.settled = currentEstimate(barometer);
  readings.fixes = since(readings.fixes, open.startMs + MINUTE_MS);
  return { row: rowOf(barometer, barometer.settled), curve: retireMarks(barometer.settled) };
}

/** Takes in a sample. If that closes a minute, returns its `row` and the `curve` points now final. */
export function addSample(barometer, sample) {
  const { readings, open } = barometer;
  const reading = { timeMs: sample.timeMs, pressureHpa: sample.pressureHpa };
  let closed = null;
  if (isPressure(reading.pressureHpa) && screenPressure(readings, reading)) {
    if (!open || reading.timeMs >= open.startMs + MINUTE_MS) {
      const fromMs = lastReadingMs(barometer);
      if (open) closed = closeMinute(barometer);
      if (open && reading.timeMs - fromMs > GAP_MS)
        barometer.lastGap = { fromMs, toMs: reading.timeMs };
      const resumed = !open || reading.timeMs - fromMs > NEIGHBOUR_MS;
      barometer.open = { startMs: reading.timeMs, resumed, known: null };
    }
    addPressure(readings, reading);
  }
  if (isFix(sample)) addFix(readings, sample);
  return closed;
}

/**
 * When the clock has been set back, moves what is known back with it, and returns the move as
 * `{ fromMs, byMs }`. If that undoes a step forward, what came before the step stays where it is.
 */
export function followClock(barometer, nowMs) {
  const { readings, lastGap, episode, open, settled } = barometer;
  if (!open || lastReadingMs(barometer) - nowMs <= CLOCK_STEP_MS) return null;
  const byMs = nowMs - SECOND_MS - lastReadingMs(barometer);
  const undone = lastGap !== null && lastGap.toMs + byMs >= lastGap.fromMs;
  const fromMs = undone ? lastGap.toMs : 0;
  const shift = (timeMs) => (timeMs >= fromMs ? timeMs + byMs : timeMs);
  for (const item of [...readings.pressures, ...readings.fixes]) item.timeMs = shift(item.timeMs);
  open.startMs = shift(open.startMs);
  if (settled) shiftEstimate(settled, shift);
  if (episode) episode.fallingMs = shift(episode.fallingMs);
  barometer.lastGap = null;
  return { fromMs, byMs };
}

export function calibrate(barometer, { knownAltM = null, knownSeaLevelHpa = null }, nowMs) {
  if (!barometer.open || nowMs - lastReadingMs(barometer) > NEIGHBOUR_MS) {
    throw new Error('There is no pressure reading to calibrate. Wait for one, then try again.');
  }
  const known = { knownAltM, knownSeaLevelHpa };
  const sensorHpa = currentPressureHpa(barometer.readings);
  const { source, altM, offsetHpa } = solveCalibration(known, sensorHpa, offsetHpaOf(barometer));
  const levelHpa = toLevelHpa(sensorHpa);
  barometer.open.known = { source, levelHpa, reducedHpa: reduceLevelHpa(levelHpa, altM) };
  barometer.calibration = { timeMs: nowMs, ...known, offsetHpa };
}

function changeOf(barometer, estimate, nowMs) {
  if (!estimate || estimate.cabin.until || nowMs - lastReadingMs(barometer) > GAP_MS) return null;
  return recentChange(weatherCurve(estimate));
}

/** Follows the storm episode, and returns its alert if it begins now. */
export function watchForStorm(barometer, estimate, { stormAlert, stormSensitivity }, nowMs) {
  const { open, episode } = barometer;
  const [change, timeMs] = [changeOf(barometer, estimate, nowMs), lastReadingMs(barometer)];
  if (!stormAlert) barometer.episode = null;
  if (!stormAlert || !change || (open.resumed && timeMs - open.startMs < FIRST_FIX_MS)) return null;
  barometer.episode = followStorm(episode, {
    change,
    place: estimate.spot,
    timeMs,
    sensitivity: stormSensitivity,
  });
  const alert = barometer.episode?.alert ?? null;
  return alert === episode?.alert ? null : alert;
}

function readInstruments(barometer, estimate) {
  const { readings, calibration } = barometer;
  const sensorHpa = currentPressureHpa(readings);
  const pressureHpa = sensorHpa + offsetHpaOf(barometer);
  const height = heightAt(estimate, sensorHpa, calibration !== null);
  return {
    pressureHpa,
    seaLevelHpa: height && seaLevelPressureHpa(pressureHpa, height.altM),
    altitudeM: height && height.altM,
    heightSource: height && height.source,
    heightErrorM: height && height.errorM,
    climbRateMs: climbRateMs(readings.pressures, readings.pressures.length - 1),
  };
}

const NO_INSTRUMENTS = {
  pressureHpa: null,
  seaLevelHpa: null,
  altitudeM: null,
  heightSource: null,
  heightErrorM: null,
  climbRateMs: null,
};

/** Ties the weather curve to the sea-level pressure of the moment, if there is one. */
export function anchorCurve(barometer, estimate) {
  const { seaLevelHpa } = readInstruments(barometer, estimate);
  if (seaLevelHpa !== null) barometer.seaLevelBaseHpa = seaLevelHpa - weatherHpaOf(estimate);
}

/** What the screens show at `nowMs`. */
export function readOut(barometer, estimate, nowMs) {
  const { calibration, lastGap, episode } = barometer;
  const silentMs = estimate ? nowMs - lastReadingMs(barometer) : Infinity;
  const change = changeOf(barometer, estimate, nowMs);
  const missingS = change?.missingS ?? TENDENCY_SPAN_MS / SECOND_MS;
  const alerting = episode && !episode.dismissed && nowMs - episode.fallingMs <= ALERT_KEPT_MS;
  return {
    lastReadingMs: lastReadingMs(barometer),
    ...(silentMs <= GAP_MS ? readInstruments(barometer, estimate) : NO_INSTRUMENTS),
    tendency: missingS ? null : describeChange(change.changeHpa),
    historyNeededS: missingS || null,
    alert: alerting ? episode.alert : null,
    calibration,
    lastGap,
  };
}
