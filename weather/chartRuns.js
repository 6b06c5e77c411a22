import { thinRun } from '../utils/thinRun.js';
import { GAP_MS } from './timeSeries.js';

/** Points in time order, as unbroken runs that are thinned for drawing and keep their extremes. */
export function chartRuns(points) {
  const runs = [];
  let lastMs = -Infinity;
  for (const { timeMs, pressureHpa } of points) {
    if (timeMs - lastMs > GAP_MS) runs.push([]);
    runs.at(-1).push({ x: timeMs, y: pressureHpa });
    lastMs = timeMs;
  }
  return runs.map((run) =>
    thinRun(run, lastMs - points[0].timeMs).map(({ x, y }) => ({ timeMs: x, pressureHpa: y })),
  );
}
