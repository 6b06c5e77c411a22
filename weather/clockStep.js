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

/** Applies a move to the `key` of each item. */
export function moveTimes(items, { fromMs, byMs }, key = 'timeMs') {
  for (const item of items) if (item?.[key] >= fromMs) item[key] += byMs;
}
