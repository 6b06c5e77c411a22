import { MINUTE_MS, SECOND_MS } from '../../utils/time.js';
import { clamp } from './series.js';

// A batch that comes up to this late is put in its place. Anything older is a clock fault.
const LATE_WINDOW_MS = 2 * MINUTE_MS;
// A clock that was left behind is taken up again only if it carries on this closely.
const REJOIN_MS = 10 * SECOND_MS;
// A step forward was a fault, not a gap, if a few of the next samples are on the old clock.
const LOOK_AHEAD_SAMPLES = 300;
const WITNESSES = 3;

/** Where a time belongs among rising times. Late fixes belong near the end. */
function placeAmong(timesMs, timeMs) {
  let place = timesMs.length;
  while (place > 0 && timesMs[place - 1] > timeMs) place--;
  return place;
}

/** A late fix fills a hole. One that lands among other fixes comes from a clock set back. */
function fillsHole(timesMs, timeMs, intervalMs) {
  const place = placeAmong(timesMs, timeMs);
  if (place === 0 || place === timesMs.length) return true;
  const [beforeMs, afterMs] = [timesMs[place - 1], timesMs[place]];
  return timeMs > beforeMs && afterMs - beforeMs > 1.5 * intervalMs;
}

function returnsToOldClock(entries, index, oldNowMs) {
  const halfwayMs = (oldNowMs + entries[index].timeMs) / 2;
  const witnesses = entries
    .slice(index + 1, index + LOOK_AHEAD_SAMPLES)
    .filter(({ timeMs }) => timeMs > oldNowMs && timeMs < halfwayMs);
  return witnesses.length >= WITNESSES;
}

function placeStop({ startMs, endMs }, { firstMs, nowMs, shiftMs }) {
  if (endMs === null) return { startMs: Math.min(startMs, firstMs), endMs };
  // Start and Stop are on the phone's clock, which need not be the receiver's.
  const [stopMs] = [endMs + shiftMs, endMs].sort((a, b) => {
    const isNear = (timeMs) => Math.abs(timeMs - nowMs) <= LATE_WINDOW_MS;
    return isNear(b) - isNear(a);
  });
  const receiverAheadMs = nowMs - stopMs > LATE_WINDOW_MS ? nowMs - stopMs : 0;
  return { startMs: Math.min(startMs + receiverAheadMs, firstMs), endMs: Math.max(stopMs, nowMs) };
}

/**
 * Puts the entries on one clock that never steps back, and in its order. Fixes and bare pressures
 * may be stamped by different clocks, so each stream has its own shift.
 */
export function placeInTime(segment) {
  const { entries, intervalMs } = segment;
  const fixClock = { shiftMs: 0, formerShiftMs: 0 };
  const phoneClock = { shiftMs: 0, formerShiftMs: 0 };
  const fixTimesMs = [];
  let nowMs = segment.startMs;
  let shiftMs = 0;
  let isInOrder = true;

  function chooseShiftMs(index, clock, otherClock) {
    const { timeMs: stampMs, isFix } = entries[index];
    const latestMs = isFix ? (fixTimesMs[fixTimesMs.length - 1] ?? segment.startMs) : nowMs;
    const missMs = (candidateMs) => {
      const timeMs = stampMs + candidateMs;
      const aheadMs = candidateMs === clock.shiftMs ? LATE_WINDOW_MS : REJOIN_MS;
      if (timeMs < latestMs - LATE_WINDOW_MS || timeMs > nowMs + aheadMs) return Infinity;
      if (isFix && !fillsHole(fixTimesMs, timeMs, intervalMs)) return Infinity;
      return Math.abs(timeMs - clamp(timeMs, latestMs + intervalMs, nowMs + intervalMs));
    };
    const ownMs = stampMs + clock.shiftMs;
    if (ownMs >= latestMs && ownMs <= nowMs + 2 * intervalMs) return clock.shiftMs;
    const bestMs = [clock.shiftMs, clock.formerShiftMs, otherClock.shiftMs].reduce((best, next) =>
      missMs(next) < missMs(best) ? next : best,
    );
    if (missMs(bestMs) < Infinity) return bestMs;
    const isGap = ownMs > nowMs && !returnsToOldClock(entries, index, nowMs - clock.shiftMs);
    return isGap ? clock.shiftMs : Math.max(nowMs, latestMs + intervalMs) - stampMs;
  }

  const placed = entries.map(({ sample, arrival, isFix, timeMs: stampMs }, index) => {
    const clock = isFix ? fixClock : phoneClock;
    shiftMs = chooseShiftMs(index, clock, isFix ? phoneClock : fixClock);
    if (shiftMs !== clock.shiftMs) Object.assign(clock, { shiftMs, formerShiftMs: clock.shiftMs });
    const timeMs = stampMs + shiftMs;
    if (timeMs < nowMs) isInOrder = false;
    else nowMs = timeMs;
    if (isFix) fixTimesMs.splice(placeAmong(fixTimesMs, timeMs), 0, timeMs);
    return { sample, arrival, timeMs };
  });
  if (!isInOrder) placed.sort((a, b) => a.timeMs - b.timeMs);

  const firstMs = placed[0]?.timeMs ?? segment.startMs;
  return { ...placeStop(segment, { firstMs, nowMs, shiftMs }), entries: placed };
}
