import { extremeIndexes } from '../utils/extremes.js';
import { GAP_MS } from './readings.js';

// Two for each pixel column of a phone's chart.
const MAX_POINTS = 600;

/** Flags the lowest and the highest point in each of `count` equal slices of the points. */
function flagExtremes(points, count, flags) {
  for (let slice = 0; slice < count; slice++) {
    const from = Math.floor((slice * points.length) / count);
    const to = Math.floor(((slice + 1) * points.length) / count);
    const [low, high] = extremeIndexes(points, 'pressureHpa', { from, to });
    flags[low] = flags[high] = 1;
  }
}

/** Points in time order, as unbroken runs that are thinned for drawing and keep their extremes. */
export function chartRuns(points) {
  const spans = [];
  for (let i = 0; i < points.length; i++) {
    if (i === 0 || points[i].timeMs - points[i - 1].timeMs > GAP_MS) spans.push([i, i]);
    else spans[spans.length - 1][1] = i;
  }

  const flags = new Uint8Array(points.length).fill(points.length <= MAX_POINTS ? 1 : 0);
  if (points.length > MAX_POINTS) {
    // A week of glances has more runs than can keep both their ends.
    const ends = spans.length <= MAX_POINTS / 4 ? spans.flat() : [0, points.length - 1];
    for (const index of ends) flags[index] = 1;
    flagExtremes(points, (MAX_POINTS - ends.length) / 2, flags);
  }
  return spans
    .map(([first, last]) => points.slice(first, last + 1).filter((_, i) => flags[first + i]))
    .filter((run) => run.length > 0);
}
