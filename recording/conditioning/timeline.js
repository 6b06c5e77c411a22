import { clamp } from '../../utils/clamp.js';
import { SECOND_MS } from '../../utils/time.js';
import { LATE_WINDOW_MS, collides, placeAmong } from './lateFixes.js';

// A clock that was left behind is taken up again only if it carries on this closely.
const REJOIN_MS = 10 * SECOND_MS;
// A step forward was a fault, not a gap, if a few of the next samples are on the old clock.
const LOOK_AHEAD_SAMPLES = 300;
const WITNESSES = 3;

/** Whether the fixes from `index` on, shifted so, run into those already placed before passing them. */
function overruns({ entries, intervalMs }, index, shiftMs, placedMs) {
  const end = Math.min(entries.length, index + LOOK_AHEAD_SAMPLES);
  for (let ahead = index; ahead < end; ahead++) {
    if (!entries[ahead].isFix) continue;
    const timeMs = entries[ahead].timeMs + shiftMs;
    if (!(timeMs < placedMs[placedMs.length - 1])) return false;
    if (collides(placedMs, timeMs, intervalMs)) return true;
  }
  return false;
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
  const isNear = (timeMs) => Math.abs(timeMs - nowMs) <= LATE_WINDOW_MS;
  const stopMs = isNear(endMs) && !isNear(endMs + shiftMs) ? endMs : endMs + shiftMs;
  const receiverAheadMs = nowMs - stopMs > LATE_WINDOW_MS ? nowMs - stopMs : 0;
  return { startMs: Math.min(startMs + receiverAheadMs, firstMs), endMs: Math.max(stopMs, nowMs) };
}

/**
 * Moves the entries onto one clock that never steps back, and sorts them. Fixes and bare pressures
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
      if (isFix && overruns(segment, index, candidateMs, fixTimesMs)) return Infinity;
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

  entries.forEach((entry, index) => {
    const { isFix } = entry;
    const clock = isFix ? fixClock : phoneClock;
    shiftMs = chooseShiftMs(index, clock, isFix ? phoneClock : fixClock);
    if (shiftMs !== clock.shiftMs) Object.assign(clock, { shiftMs, formerShiftMs: clock.shiftMs });
    const timeMs = (entry.timeMs += shiftMs);
    if (timeMs < nowMs) isInOrder = false;
    else nowMs = timeMs;
    if (isFix && timeMs === nowMs) fixTimesMs.push(timeMs);
    else if (isFix) fixTimesMs.splice(placeAmong(fixTimesMs, timeMs), 0, timeMs);
  });
  if (!isInOrder) entries.sort((a, b) => a.timeMs - b.timeMs);

  const firstMs = entries[0]?.timeMs ?? segment.startMs;
  return { ...placeStop(segment, { firstMs, nowMs, shiftMs }), intervalMs, entries };
}
