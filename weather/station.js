import { HOUR_MS, MINUTE_MS } from '../utils/time.js';
import { NO_WARNINGS } from './alerts/stormAlert.js';
import { canGoOn } from './estimate/estimate.js';
import { logMinute } from './history.js';
import { addFix, addPressure, lastReadingMs } from './readings/recentSamples.js';
import { GAP_MS, NEIGHBOUR_MS } from './timeSeries.js';
import { withOpenMinute } from './view.js';

const UNDO_MS = HOUR_MS;

/** All that the weather station knows, as plain data that is never changed in place. */
export const NEW_STATION = {
  readings: { pressures: [], fixes: [], suspect: null },
  // The estimate up to the minute that is still `open`.
  settled: null,
  open: null,
  lastGap: null,
  looks: [],
  calibration: null,
  answer: null,
  // When the phone last flew, or the user said that it had changed height.
  movedMs: null,
  warnings: NO_WARNINGS,
  unsaved: { rows: [], edits: [] },
};

function closeMinute(station, nextMs, isResumed) {
  const { readings, open, answer } = station;
  const fromMs = lastReadingMs(readings);
  // A fix after the last pressure waits for the next one. In a gap, it goes with the nearer.
  const untilMs = isResumed ? (fromMs + nextMs) / 2 : fromMs + 1;
  const isWaiting = ({ timeMs }) => timeMs >= untilMs && timeMs < nextMs + MINUTE_MS;
  const settled = withOpenMinute(station, untilMs);
  const isGap = !canGoOn(settled, nextMs) || nextMs - fromMs > GAP_MS;
  // A look is kept before each gap, and else some minutes into each hour of logging.
  const hourOf = (timeMs) => Math.floor((timeMs - settled.arrivalTimeMs - GAP_MS) / HOUR_MS);
  const closed = {
    ...station,
    settled,
    readings: { ...readings, fixes: readings.fixes.filter(isWaiting) },
    lastGap: isGap ? { fromMs, toMs: nextMs } : station.lastGap,
    movedMs: settled.cabin ? open.startMs : station.movedMs,
    answer: Math.abs(nextMs - answer?.timeMs) <= UNDO_MS ? answer : null,
  };
  return logMinute(closed, isGap || hourOf(nextMs) > hourOf(open.startMs));
}

/** Ends the open minute and opens the next. One that alone was ahead of the clock is dropped. */
function turnMinute(station, startMs) {
  const { open: last, readings, settled } = station;
  const open = { startMs, isResumed: Math.abs(startMs - lastReadingMs(readings)) > NEIGHBOUR_MS };
  const isWild = startMs < last?.startMs && !(startMs <= settled?.minute.timeMs);
  if (!last || isWild) return { ...station, lastGap: null, open };
  return { ...closeMinute(station, startMs, open.isResumed), open };
}

export function addSample(earlier, sample) {
  const { pressures, suspect } = addPressure(earlier.readings, sample);
  const isInMinute = Math.abs(sample.timeMs - earlier.open?.startMs) < MINUTE_MS;
  const isTurn = pressures !== earlier.readings.pressures && !isInMinute;
  const station = isTurn ? turnMinute(earlier, sample.timeMs) : earlier;
  const fixes = addFix(station.readings.fixes, sample);
  return { ...station, readings: { pressures, fixes, suspect } };
}
