import { bisector } from 'd3-array';
import { clamp } from '../utils/clamp.js';
import { DAY_MS, MINUTE_MS } from '../utils/time.js';

// Lists of `{ timeMs }` in time order.

export const HISTORY_MS = 7 * DAY_MS;
/** A longer silence than this is a gap in the log. */
export const GAP_MS = 10 * MINUTE_MS;
/** Readings this close follow one another. The weather watch reads once a minute, give or take. */
export const NEIGHBOUR_MS = 2.5 * MINUTE_MS;

export const byTime = bisector((item) => item.timeMs);

export const since = (items, timeMs) => items.slice(byTime.left(items, timeMs));

/** A time's place in a list: a `share` of the way from the item before `index` to that one. */
export function locate(items, timeMs, key) {
  const index = Math.min(byTime.right(items, timeMs), items.length - 1);
  const [before, after] = [items[Math.max(0, index - 1)], items[index]];
  const share = clamp((timeMs - before.timeMs) / (after.timeMs - before.timeMs || 1), 0, 1);
  const nearestMs = Math.min(Math.abs(timeMs - before.timeMs), Math.abs(after.timeMs - timeMs));
  return { index, share, nearestMs, value: before[key] + share * (after[key] - before[key]) };
}
