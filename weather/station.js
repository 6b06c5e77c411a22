import { HOUR_MS, MINUTE_MS } from '../utils/time.js';
import { NO_WARNINGS, followStorm } from './alerts/stormAlert.js';
import { STORM_FALL_HPA, lookSigns, tendencySigns } from './alerts/stormSigns.js';
import { advance, canGoOn, settle } from './estimate/estimate.js';
import { curvePoints, rowOf } from './history.js';
import {
  NO_READINGS,
  addFix,
  addPressure,
  lastReadingMs,
  screenPressure,
} from './readings/recentSamples.js';
import { GAP_MS, HISTORY_MS, NEIGHBOUR_MS, since } from './timeSeries.js';
import { surveyOf, withOpenMinute } from './view.js';

const UNDO_MS = HOUR_MS;

/**
 * All that the weather station knows, as plain data that is never changed in place. `settled` is the
 * estimate up to the minute that is still `open`, which also holds what the user has said in it.
 */
export const NEW_STATION = {
  readings: NO_READINGS,
  settled: null,
  open: null,
  lastGap: null,
  looks: [],
  calibration: null,
  // The sea's level at the stored curve's zero. Once it is known, it stays.
  zeroHpa: null,
  answer: null,
  // When the user last said that the phone had changed height.
  movedMs: null,
  warnings: NO_WARNINGS,
};

/** The answer a minute later, with the estimate as it would be without it. */
function followAnswer({ answer }, { minute }, nextMs) {
  if (!answer || Math.abs(nextMs - answer.timeMs) > UNDO_MS) return null;
  if (answer.timeMs === minute.startMs) return answer;
  const settled = settle(advance(answer.before.settled, minute));
  return { ...answer, before: { ...answer.before, settled } };
}

/** Closes the open minute. Gives the station, the minute's `row`, and the `curve` points now final. */
function closeMinute(station, nextMs, isResumed) {
  const { readings, open, looks } = station;
  const fromMs = lastReadingMs(readings);
  // A fix after the last pressure waits for the next one. In a gap, it goes with the nearer.
  const fixes = since(readings.fixes, isResumed ? (fromMs + nextMs) / 2 : fromMs + 1);
  const ownFixes = readings.fixes.slice(0, readings.fixes.length - fixes.length);
  const estimate = withOpenMinute({ ...station, readings: { ...readings, fixes: ownFixes } });
  const [survey, settled] = [surveyOf(estimate, station), settle(estimate)];

  const isEnd = !canGoOn(estimate, nextMs);
  const isGap = isEnd || nextMs - fromMs > GAP_MS;
  // A look is kept before each gap, and else some minutes into each hour of logging.
  const hourOf = (timeMs) => Math.floor((timeMs - estimate.arrivalTimeMs - GAP_MS) / HOUR_MS);
  const look =
    !estimate.cabin && (isGap || hourOf(nextMs) > hourOf(open.startMs)) ? survey.look : null;
  return {
    station: {
      ...station,
      settled,
      readings: nextMs < fromMs ? NO_READINGS : { ...readings, fixes },
      answer: followAnswer(station, estimate, nextMs),
      ...(isGap && { lastGap: { fromMs, toMs: nextMs } }),
      ...(look && {
        looks: [...looks.filter(({ timeMs }) => look.timeMs - timeMs <= HISTORY_MS), look],
        zeroHpa: survey.zeroHpa,
      }),
    },
    row: { ...rowOf(open.startMs, estimate.minute.pressureHpa, survey), look },
    curve: curvePoints(survey, looks, isEnd ? Infinity : settled.curve.knots[0].timeMs),
  };
}

/** Ends the open minute, if there is one, and opens the next. One with a wild time ahead is dropped. */
function turnMinute(station, startMs) {
  const { open, readings, settled } = station;
  const resumed = !open || Math.abs(startMs - lastReadingMs(readings)) > NEIGHBOUR_MS;
  let next = { station };
  if (startMs < open?.startMs && !(startMs <= settled?.minute.timeMs)) {
    next = {
      station: { ...station, readings: NO_READINGS, lastGap: null },
      droppedMs: open.startMs,
    };
  } else if (open) next = closeMinute(station, startMs, resumed);
  return { ...next, station: { ...next.station, open: { startMs, resumed } } };
}

/** Takes in a sample. Gives the station, and what that brings the history (see turnMinute). */
export function addSample(earlier, sample) {
  const reading = { timeMs: sample.timeMs, pressureHpa: sample.pressureHpa };
  const { isTaken, suspect } = screenPressure(earlier.readings, reading);
  const isTurn = isTaken && !(Math.abs(reading.timeMs - earlier.open?.startMs) < MINUTE_MS);
  const { station, ...logged } = isTurn
    ? turnMinute(earlier, reading.timeMs)
    : { station: earlier };
  const readings = isTaken ? addPressure(station.readings, reading) : station.readings;
  return { ...logged, station: { ...station, readings: addFix({ ...readings, suspect }, sample) } };
}

/** The `warnings` after this view, and the `alert` or the `question` that begins now, if any. */
export function watchForStorm({ warnings, lastGap }, view, sensitivity) {
  const { estimate, tendency, change, isEarly } = view;
  if (estimate.cabin || (isEarly && !estimate.minute.gps)) return { warnings };
  const signs = tendencySigns(tendency, lastGap, STORM_FALL_HPA[sensitivity]);
  // The filter knows the odds of a fall that it has seen from its start.
  const isBeyond =
    change &&
    change !== tendency.change &&
    change.kind !== 'earlier' &&
    (change.kind === 'here' || change.fromMs < estimate.arrivalTimeMs);
  return followStorm(
    warnings,
    isBeyond && !signs.isStorm ? lookSigns(change, STORM_FALL_HPA[sensitivity]) : signs,
  );
}
