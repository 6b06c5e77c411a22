import { SECOND_MS } from '../utils/time.js';

// A smaller step back is the network correcting the clock, and is simply waited out.
const CLOCK_STEP_MS = 5 * SECOND_MS;

/**
 * The moves, each `{ fromMs, byMs }`, that put the log's end just before a clock that was set
 * back. The newest gap closes first, since it may be the step forward that is now being undone.
 */
export function movesForClock(lastReadingMs, lastGap, nowMs) {
  if (lastReadingMs - nowMs <= CLOCK_STEP_MS) return [];
  const backMs = lastReadingMs - nowMs + SECOND_MS;
  const closedMs = lastGap ? Math.min(backMs, lastGap.toMs - lastGap.fromMs - SECOND_MS) : 0;
  return [
    { fromMs: lastGap?.toMs, byMs: -closedMs },
    { fromMs: Number.MIN_SAFE_INTEGER, byMs: closedMs - backMs },
  ].filter(({ byMs }) => byMs < 0);
}

const TIME_KEY = /(time|start|from|to)Ms$/i;

/** A copy of plain data with a move applied to every time in it. */
export function moveTimes(value, move, key) {
  if (Array.isArray(value)) return value.map((item) => moveTimes(item, move));
  if (typeof value === 'object' && value !== null) {
    const entries = Object.entries(value).map(([name, item]) => [
      name,
      moveTimes(item, move, name),
    ]);
    return Object.fromEntries(entries);
  }
  return key && value !== null && TIME_KEY.test(key) && value >= move.fromMs
    ? value + move.byMs
    : value;
}
