import { toLevelHpa } from '../sensing/atmosphere.js';
import { thinRun } from '../utils/thinRun.js';
import { HOUR_MS } from '../utils/time.js';
import { altitudeAt } from './altimeter/altimeter.js';
import { chartPoints } from './estimate/curve.js';
import { GAP_MS } from './timeSeries.js';

/** A row of the history, with the sensor's own pressure and the altitude with and without calibration. */
export function rowOf(timeMs, pressureHpa, { altimeter: { gps, best } }) {
  const [altM, bestM] = [gps, best].map((setting) => altitudeAt(setting, toLevelHpa(pressureHpa)));
  return { timeMs, pressureHpa, altM, knownAltM: best === gps ? null : bestM };
}

/** The estimate's curve as it is stored. Each point keeps the height of a look an hour on. */
export const curvePoints = ({ estimate, look }, looks, untilMs) =>
  chartPoints(estimate, untilMs).flatMap(({ timeMs, weatherHpa, isInDoubt }) => {
    const isOwn = (one) =>
      one.timeMs >= timeMs + HOUR_MS && one.timeMs <= look.timeMs && one.chartHpa !== null;
    const { chartHpa } = looks.find(isOwn) ?? look;
    return chartHpa === null ? [] : { timeMs, weatherHpa: weatherHpa + chartHpa, isInDoubt };
  });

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
