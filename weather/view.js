import { SECOND_MS } from '../utils/time.js';
import { altimeterOf } from './altimeter/altimeter.js';
import { PACE_HPA, isBlank, isWide } from './change.js';
import { tendencyOf } from './estimate/curve.js';
import { advance, canGoOn, createEstimate, takeSettings } from './estimate/estimate.js';
import { hasArrived } from './estimate/movement.js';
import { carrySettings } from './looks/carry.js';
import { changeSinceLook, dayChanges } from './looks/compare.js';
import { lookOf } from './looks/look.js';
import { withClues } from './looks/sameHeight.js';
import { summariseMinute } from './readings/minute.js';
import { lastReadingMs } from './readings/recentSamples.js';
import { GAP_MS } from './timeSeries.js';

// After a gap, GPS gets this long to say that the phone has moved before any verdict or warning.
const FIRST_FIX_MS = 5 * SECOND_MS;

/**
 * The estimate with the open minute and its fixes before `untilMs`. The filter does not guess: after
 * a long gap, a journey, an answer or a late first position, it starts anew from the earlier looks.
 */
export function withOpenMinute(station, untilMs = Infinity) {
  const { readings, settled, open, looks, answer } = station;
  const minute = summariseMinute(readings, open.startMs, untilMs, settled?.minute);
  let estimate = settled ?? createEstimate(minute);
  const isFirstPlace =
    minute.place && !estimate.place && looks[0] && open.startMs - estimate.arrivalTimeMs < GAP_MS;
  const isNew = isFirstPlace || hasArrived(estimate, minute) || answer?.timeMs === open.startMs;
  if (isNew || !canGoOn(estimate, open.startMs)) {
    const now = withClues({ ...minute, spot: estimate.spot }, station);
    const start = carrySettings([...looks, lookOf(estimate)], now);
    estimate = takeSettings(createEstimate(minute, start.curveHpa, estimate), start);
  }
  estimate = advance(estimate, minute);
  return open.known ? takeSettings(estimate, open.known) : estimate;
}

/** Whether the open minute can't wait to be complete: it ends a gap, or brings GPS or the user's word. */
export const hasNews = ({ open, settled, readings, answer }) =>
  open.isResumed || open.isUndone || open.known || answer || (!settled.place && readings.fixes[0]);

/** The filter's `own` change if it spans 3 hours and can tell, and else that since an earlier look. */
function changeAcrossGaps(own, sinceLook) {
  const isPlainer =
    isWide(own) && own.cause === 'noGps' && ['here', 'ifLevel'].includes(sinceLook?.kind);
  return own.kind === 'threeHours' && !isPlainer ? own : sinceLook;
}

/** The estimate of the moment and all that follows from it: too much work for every sample. */
export function viewOf(station) {
  const { open, readings, looks, lastGap, answer, calibration } = station;
  const estimate = hasNews(station) ? withOpenMinute(station) : station.settled;
  const look = withClues(lookOf(estimate), station);
  const own = tendencyOf(estimate, lastReadingMs(readings), lastGap);
  const isWatched = own.kind && !(lastGap?.toMs > own.fromMs);
  const sinceLook = isWatched && own.lowHpa > -PACE_HPA.jump ? null : changeSinceLook(looks, look);
  const change = look.isInCabin ? null : isWatched ? own : changeAcrossGaps(own, sinceLook);
  const change3h = own.kind === 'threeHours' && change !== own && !isBlank(own) ? own : null;
  const day = { change3h, ...dayChanges(looks, look) };
  const isEarly =
    open.isResumed && !answer && lastReadingMs(readings) - open.startMs < FIRST_FIX_MS;
  const altimeter = altimeterOf(look, calibration);
  return { look, altimeter, own, sinceLook, change, day, isEarly };
}
