import { MINUTE_MS } from '../../utils/time.js';

// A batch that comes up to this late is put in its place. Anything older is a clock fault.
export const LATE_WINDOW_MS = 2 * MINUTE_MS;
// Two fixes this many usual intervals apart have room for another between them.
const HOLE_INTERVALS = 1.5;

/** How many of the rising times are at or before this one. */
export function placeAmong(timesMs, timeMs) {
  let [low, high] = [0, timesMs.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (timesMs[middle] > timeMs) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** A late fix fills a hole. One that lands on top of other fixes comes from a faulty clock. */
export function collides(timesMs, timeMs, intervalMs) {
  const place = placeAmong(timesMs, timeMs);
  if (place === 0 || place === timesMs.length) return false;
  const [beforeMs, afterMs] = [timesMs[place - 1], timesMs[place]];
  return timeMs === beforeMs || afterMs - beforeMs <= HOLE_INTERVALS * intervalMs;
}
