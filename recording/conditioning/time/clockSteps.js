import { bisector, min } from 'd3-array';
import { MINUTE_MS, SECOND_MS } from '../../../utils/time.js';

// A batch that comes up to this late is put in its place. Anything older is a clock fault.
export const LATE_WINDOW_MS = 2 * MINUTE_MS;
// A sample this close to the latest one is on the same clock.
export const IN_STEP_MS = 10 * SECOND_MS;
// Two fixes this many intervals apart have room for another between them.
const HOLE_INTERVALS = 1.5;

export const placeOf = bisector(({ timeMs }) => timeMs).right;

/** A late batch fills a hole. One from a clock that was set back runs into the fixes before it. */
function overruns(timesMs, { placed, intervalMs }, latestMs) {
  const fixes = placed.filter(({ hasFix }) => hasFix);
  for (const timeMs of timesMs) {
    if (timeMs > latestMs) return false;
    const place = placeOf(fixes, timeMs);
    const [beforeMs, afterMs] = [fixes[place - 1]?.timeMs, fixes[place]?.timeMs];
    if (afterMs - beforeMs <= HOLE_INTERVALS * intervalMs) return true;
  }
  return false;
}

/** Whether the times come back from a step forward, to somewhere that no late batch would. */
function returns(timesMs, { nowMs, intervalMs }) {
  const [aheadMs] = timesMs;
  const isBack = (timeMs) => timeMs > nowMs && timeMs < aheadMs;
  const backAt = timesMs.findIndex(isBack);
  if (backAt < 0) return false;
  const roomMs = min(timesMs.filter(isBack)) - nowMs - HOLE_INTERVALS * intervalMs;
  return aheadMs - nowMs > LATE_WINDOW_MS || roomMs > timesMs[backAt - 1] - aheadMs;
}

/**
 * What to add to the times of a stream whose next sample, the first of those waiting, is out of
 * step. A late batch and a lasting step forward stay where they are. After a fault the stream
 * takes up a clock that is known to be in step, or else carries on from where it was.
 */
export function chooseShiftMs(timeline, { shiftMs, latestMs }) {
  const { waiting, streams, nowMs, intervalMs, releasedMs } = timeline;
  const [{ timeMs: stampMs, hasFix }] = waiting;
  const timesMs = waiting
    .filter((entry) => entry.hasFix === hasFix)
    .map(({ timeMs }) => timeMs + shiftMs);
  const [ownMs] = timesMs;
  const isLate =
    hasFix && ownMs <= latestMs && ownMs > Math.max(releasedMs, latestMs - LATE_WINDOW_MS);
  if (isLate && !overruns(timesMs, timeline, latestMs)) return shiftMs;

  const knownMs = timeline.shiftsMs.find(
    (byMs) => stampMs + byMs > latestMs && Math.abs(stampMs + byMs - nowMs) <= IN_STEP_MS,
  );
  if (knownMs !== undefined) return knownMs;

  // The other stream is a witness too, unless it may only be late.
  const witnessesMs =
    ownMs - nowMs > LATE_WINDOW_MS
      ? waiting.map((entry) => entry.timeMs + streams[+entry.hasFix].shiftMs)
      : timesMs;
  const isGap = ownMs > Math.max(latestMs, releasedMs) && !returns(witnessesMs, timeline);
  return isGap ? shiftMs : Math.max(nowMs, latestMs + intervalMs) - stampMs;
}
