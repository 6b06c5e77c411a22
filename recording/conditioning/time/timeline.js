import { median, pairs } from 'd3-array';
import { haversineM } from '../../../utils/geo.js';
import { SECOND_MS } from '../../../utils/time.js';
import { IN_STEP_MS, LATE_WINDOW_MS, chooseShiftMs, placeOf } from './clockSteps.js';

// Puts a segment's entries on one clock that never steps back. Fixes and bare pressures may be
// stamped by different clocks, so each of the two streams has its own shift.

// An entry that is out of step waits for this many more, which tell a fault from a gap.
const LOOK_AHEAD = 300;
// How many entries are kept open to late fixes, and how many fixes are known again if repeated.
const REMEMBERED = 600;
// Entries go on in batches of one size, so that the track does not depend on how they arrived.
const RELEASED_TOGETHER = 10;
// Enough entries to tell the usual interval between fixes, and whether the first is alone.
const FIRST_ENTRIES = 8;
// An entry at Start or Stop is alone when this many intervals part it from the rest.
const ALONE_INTERVALS = 20;
// A lone last fix this far on has crossed a real gap.
const TRAVELLED_M = 100;

export function createTimeline(startMs) {
  const stream = { shiftMs: 0, latestMs: startMs - 1 };
  return {
    startMs,
    nowMs: startMs,
    releasedMs: startMs - 1,
    intervalMs: null,
    shiftsMs: [0],
    streams: [stream, stream],
    newestStampMs: startMs,
    seen: [],
    waiting: [],
    placed: [],
  };
}

/** Overlapping batches deliver the same fix again. */
function isRepeat(timeline, { timeMs, lat, lon }) {
  const { seen } = timeline;
  const isSame = (fix) => fix[0] === timeMs && fix[1] === lat && fix[2] === lon;
  if (timeMs > timeline.newestStampMs) timeline.newestStampMs = timeMs;
  else if (seen.some(isSame)) return true;
  if (seen.push([timeMs, lat, lon]) > 2 * REMEMBERED) seen.splice(0, REMEMBERED);
  return false;
}

function usualIntervalMs(entries) {
  const intervalsMs = pairs(
    entries.filter(({ hasFix }) => hasFix),
    (before, after) => Math.abs(after.timeMs - before.timeMs),
  );
  return intervalsMs.length > 2 ? Math.round(median(intervalsMs)) : SECOND_MS;
}

/** Drops cached fixes from before Start. A Start that was read off a lone wild time moves. */
function open(timeline) {
  const { waiting, startMs } = timeline;
  const intervalMs = usualIntervalMs(waiting);
  const isApart = (entry) => Math.abs(entry?.timeMs - startMs) > ALONE_INTERVALS * intervalMs;
  if (waiting[0]?.timeMs === startMs && isApart(waiting[1]) && isApart(waiting[2])) {
    Object.assign(timeline, createTimeline(waiting[1].timeMs - intervalMs));
    timeline.waiting = waiting.slice(1);
  } else {
    const freshAt = waiting.findIndex(({ hasFix, timeMs }) => hasFix && timeMs >= startMs);
    timeline.waiting = waiting.filter(({ timeMs }, index) => index >= freshAt || timeMs >= startMs);
  }
  timeline.intervalMs = intervalMs;
}

function placeNext(timeline, isEnd) {
  const { waiting, placed, streams, nowMs } = timeline;
  const [entry] = waiting;
  const stream = streams[+entry.hasFix];
  const ownMs = entry.timeMs + stream.shiftMs;
  const isInStep =
    ownMs >= stream.latestMs &&
    ownMs > timeline.releasedMs &&
    Math.abs(ownMs - nowMs) <= IN_STEP_MS;
  if (!isInStep && !isEnd && waiting.length < LOOK_AHEAD) return false;

  const shiftMs = isInStep ? stream.shiftMs : chooseShiftMs(timeline, stream);
  const timeMs = entry.timeMs + shiftMs;
  streams[+entry.hasFix] = { shiftMs, latestMs: Math.max(stream.latestMs, timeMs) };
  timeline.nowMs = Math.max(nowMs, timeMs);
  // A clock that changes tends to come back, and the other stream to follow it.
  if (shiftMs !== stream.shiftMs) timeline.shiftsMs = [shiftMs, stream.shiftMs, 0];
  if (timeMs >= nowMs) placed.push(shiftMs ? { ...entry, timeMs } : entry);
  else placed.splice(placeOf(placed, timeMs), 0, { ...entry, timeMs });
  waiting.shift();
  return true;
}

/** Takes in an entry, and gives the earliest few once no late fix can come before them. */
export function addEntry(timeline, entry) {
  if (entry.hasFix && isRepeat(timeline, entry)) return [];
  timeline.waiting.push(entry);
  if (timeline.intervalMs === null) {
    if (timeline.waiting.length < FIRST_ENTRIES) return [];
    open(timeline);
  }
  while (timeline.waiting.length && placeNext(timeline, false));

  const { placed, streams } = timeline;
  const last = placed[RELEASED_TOGETHER - 1];
  const isFinal = last?.timeMs <= streams[1].latestMs - LATE_WINDOW_MS;
  if (!isFinal && placed.length < REMEMBERED + RELEASED_TOGETHER) return [];
  timeline.releasedMs = last.timeMs;
  return placed.splice(0, RELEASED_TOGETHER);
}

/** Gives the remaining entries, and the end: Stop on the same clock, or the last entry if null. */
export function endTimeline(timeline, stopMs) {
  if (timeline.intervalMs === null) open(timeline);
  const { waiting, placed, intervalMs } = timeline;
  const isStopAlone = waiting.at(-1)?.timeMs === stopMs;
  while (waiting.length) placeNext(timeline, true);

  const [before, last] = placed.slice(-2);
  if (isStopAlone && last?.timeMs - before?.timeMs > ALONE_INTERVALS * intervalMs) {
    const hasTravelled = before.hasFix && last.hasFix && haversineM(before, last) > TRAVELLED_M;
    if (!hasTravelled) return { entries: placed.slice(0, -1), endMs: before.timeMs + intervalMs };
  }
  // Stop is on the phone's clock, which need not be the receiver's.
  const { nowMs, shiftsMs } = timeline;
  const isNear = (byMs) => Math.abs(stopMs + byMs - nowMs) <= LATE_WINDOW_MS;
  const shiftMs = shiftsMs.find(isNear) ?? shiftsMs[0];
  return { entries: placed, endMs: stopMs === null ? nowMs : Math.max(nowMs, stopMs + shiftMs) };
}
