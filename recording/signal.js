import { SECOND_MS } from '../utils/time.js';
import { POINT_ACCURACY_M, START_ACCURACY_M } from './limits.js';

// Long enough to ride out a bridge or a missed fix or two without a flickering message.
export const SIGNAL_LOST_MS = 10 * SECOND_MS;
// Start must not flicker at the limit either, but nor may it be offered on a signal that has gone.
export const START_HOLD_MS = 3 * SECOND_MS;

/** 'good' makes points, 'weak' is enough for Start alone, 'none' is no use. */
export function qualityOf({ accuracyM }) {
  if (accuracyM === null || accuracyM <= POINT_ACCURACY_M) return 'good';
  return accuracyM <= START_ACCURACY_M ? 'weak' : 'none';
}

/** The best quality within `holdMs`, given when a fix of each quality was last taken. */
export function signalAt(lastSeenMs, nowMs, holdMs) {
  const isRecent = (quality) => Math.abs(nowMs - lastSeenMs[quality]) <= holdMs;
  return ['good', 'weak'].find(isRecent) ?? 'none';
}
