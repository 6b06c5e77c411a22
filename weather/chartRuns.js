import { GAP_MS } from './readings.js';

const MAX_POINTS = 600;

/** The first and last point of each run, and the lowest and highest of each slice of time. */
function thin(runs, sliceMs) {
  return runs.map((run) => {
    const kept = [run[0]];
    const keep = (point) => point !== kept.at(-1) && kept.push(point);
    for (let i = 0; i < run.length;) {
      const endMs = run[i].timeMs + sliceMs;
      let [low, high] = [run[i], run[i]];
      for (; i < run.length && run[i].timeMs < endMs; i++) {
        if (run[i].pressureHpa < low.pressureHpa) low = run[i];
        if (run[i].pressureHpa > high.pressureHpa) high = run[i];
      }
      keep(low.timeMs < high.timeMs ? low : high);
      keep(low.timeMs < high.timeMs ? high : low);
    }
    keep(run.at(-1));
    return kept;
  });
}

export function chartRuns(points) {
  const runs = [];
  points.forEach((point, i) => {
    if (i === 0 || point.timeMs - points[i - 1].timeMs > GAP_MS) runs.push([]);
    runs.at(-1).push(point);
  });
  if (points.length <= MAX_POINTS) return runs;
  return thin(runs, (points.at(-1).timeMs - points[0].timeMs) / 280);
}
