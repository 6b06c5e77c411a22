import { HOUR_MS, MINUTE_MS } from '../utils/time.js';

// A task that wrote this recently with no screen open is still running.
const TASK_ALIVE_MS = 2 * MINUTE_MS;
// A task that wakes after a longer silence was not running in between, so that time is left out.
const TASK_RESTARTED_MS = 10 * MINUTE_MS;
// After this long the outing is probably over, and what follows may be the drive home.
const ABANDONED_MS = 3 * HOUR_MS;

/**
 * What a new process, begun at `nowMs`, does with the last segment of an unfinished track:
 * 'continue' it, begin a 'newSegment', or 'offer' the track for the user to decide on.
 */
export function recoveryOf({ isClosed, endMs, unattendedMs }, { nowMs, isTask }) {
  const isRunning = isTask || Math.abs(nowMs - unattendedMs) < TASK_ALIVE_MS;
  const silenceMs = nowMs - endMs;
  if (isClosed || !isRunning || silenceMs > ABANDONED_MS) return 'offer';
  // Below zero, the clock has been set back.
  return silenceMs < 0 || silenceMs > TASK_RESTARTED_MS ? 'newSegment' : 'continue';
}
