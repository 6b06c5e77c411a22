import { SECOND_MS } from '../utils/time.js';
import { altimeterOf } from './altimeter/altimeter.js';
import { isBlank, isWide } from './change.js';
import { advance, canGoOn, createEstimate, takeAnswer, takeSettings } from './estimate/estimate.js';
import { tendencyOf } from './estimate/tendency.js';
import { carrySettings } from './looks/carry.js';
import { changeSinceLook, dayChanges } from './looks/compare.js';
import { lookOf } from './looks/look.js';
import { stepsHere } from './looks/sameHeight.js';
import { summariseMinute } from './readings/minute.js';
import { lastReadingMs } from './readings/recentSamples.js';
import { GAP_MS } from './timeSeries.js';

// After a gap, GPS gets this long to say that the phone has moved before any warning.
const FIRST_FIX_MS = 5 * SECOND_MS;
// "The same height" holds until the pressure has moved on this far.
const ANSWER_HOLDS_HPA = 1;
const NO_ALTIMETER = { gps: null, best: null, seaHpa: null, shiftHpa: 0 };

/** A look with what the user has said of its height, and the last position known, for the tide. */
const asNow = (look, { looks, answer, movedMs }, { spot }) => ({
  ...look,
  ...stepsHere(looks, look),
  spot,
  movedMs,
  confirmedMs:
    Math.abs(look.levelHpa - answer?.levelHpa) < ANSWER_HOLDS_HPA && answer.isSame
      ? answer.fromMs
      : null,
});

/** The estimate with the open minute. The filter does not guess across a long gap: it starts anew. */
export function withOpenMinute(station) {
  const { readings, settled, open, looks, calibration } = station;
  const minute = summariseMinute(readings, open.startMs, settled?.minute);
  let estimate = settled ?? createEstimate(minute);
  const carried = (from) => carrySettings(from, asNow(minute, station, estimate), calibration);
  // A look's position may take minutes to come.
  const isFirstPlace =
    minute.place && !estimate.place && minute.startMs - estimate.arrivalTimeMs < GAP_MS;
  if (!canGoOn(estimate, minute.startMs) || (isFirstPlace && looks.length)) {
    const start = carried([...looks, lookOf(settled, open.known ? null : calibration)]);
    estimate = takeSettings(createEstimate(minute, start.curveHpa, settled), start);
  }
  estimate = advance(estimate, minute);
  if (open.answer?.fromMs >= estimate.arrivalTimeMs) estimate = takeAnswer(estimate, open.answer);
  else if (open.answer) estimate = takeSettings(estimate, carried(looks));
  return open.known ? takeSettings(estimate, { settings: { known: open.known } }) : estimate;
}

/** Whether the open minute can't wait to be complete: it ends a gap, or brings GPS or the user's word. */
export const hasNews = ({ open, settled, readings }) =>
  Boolean(
    open.resumed || open.known || open.answer || (!settled.minute.place && readings.fixes[0]),
  );

/** The estimate's look and altimeter. The look's `chartHpa` sets its curve among the earlier ones. */
export function surveyOf(estimate, { calibration, zeroHpa }) {
  const look = lookOf(estimate, calibration);
  const altimeter = estimate.cabin ? NO_ALTIMETER : altimeterOf(look, calibration);
  const toSeaHpa = altimeter.best && altimeter.seaHpa - altimeter.shiftHpa - look.curveHpa;
  const chartHpa = zeroHpa === null ? 0 : altimeter.best && toSeaHpa - zeroHpa;
  return { estimate, look: { ...look, chartHpa }, altimeter, zeroHpa: zeroHpa ?? toSeaHpa };
}

/** The filter's change where it has watched the weather, and else that since an earlier look. */
function changeToShow(own, { looks, lastGap }, now) {
  if (own.kind && !(lastGap?.toMs > own.fromMs)) return own;
  const change = changeSinceLook(looks, now);
  const isPlainer =
    isWide(own) && own.cause === 'noGps' && ['here', 'ifLevel'].includes(change?.kind);
  return own.kind === 'threeHours' && !isPlainer ? own : change;
}

/**
 * The estimate of the moment and all that follows from it, which is too much work to repeat for
 * every sample. A fix that comes seconds after a look's first pressure still decides what that meant.
 */
export function viewOf(station) {
  const { open, readings, looks } = station;
  const estimate = hasNews(station) ? withOpenMinute(station) : station.settled;
  const survey = surveyOf(estimate, station);
  const now = asNow(survey.look, station, estimate);
  const tendency = tendencyOf(estimate, lastReadingMs(readings));
  const isEarly =
    open.resumed && !open.answer && lastReadingMs(readings) - open.startMs < FIRST_FIX_MS;
  const change = estimate.cabin ? null : changeToShow(tendency.change, station, now);
  const isLocating = Boolean(
    isEarly && !now.place && looks.at(-1)?.place && change !== tendency.change,
  );
  const isBeside =
    tendency.change.kind === 'threeHours' &&
    change !== tendency.change &&
    !isBlank(tendency.change);
  const day = { change3h: isBeside ? tendency.change : null, ...dayChanges(looks, now) };
  return { ...survey, tendency, change, day, isEarly, isLocating };
}
