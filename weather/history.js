import { groups, sort } from 'd3-array';
import { fromLevelHpa } from '../sensing/atmosphere.js';
import { thinRun } from '../utils/thinRun.js';
import { altimeterOf, altitudeAt } from './altimeter/altimeter.js';
import { lookOf } from './looks/look.js';
import { GAP_MS, byTime } from './timeSeries.js';

/** The history's row for the estimate's minute. */
export function rowOf(estimate, calibration) {
  const look = lookOf(estimate);
  const { gps, best, zeroHpa } = altimeterOf(look, calibration);
  return {
    timeMs: look.timeMs,
    pressureHpa: fromLevelHpa(look.levelHpa),
    altM: altitudeAt(gps, look.levelHpa),
    knownAltM: best === gps ? null : altitudeAt(best, look.levelHpa),
    weatherHpa: zeroHpa === null ? null : look.curveHpa,
    look: look.isInCabin ? null : { ...look, zeroHpa },
  };
}

/** The station with a row for its settled minute, which may also be kept as a look. */
export function logMinute(station, isLook) {
  const { settled, calibration, looks, unsaved } = station;
  const row = { ...rowOf(settled, calibration), ...(!isLook && { look: null }) };
  const rows = [...unsaved.rows, row];
  return { ...station, looks: looks.concat(row.look ?? []), unsaved: { ...unsaved, rows } };
}

/** The station with an edit (see weatherStore.js) for the rows from `fromMs` to the open one. */
export function withEdit(station, name, fromMs) {
  const edits = [...station.unsaved.edits, { name, fromMs, toMs: station.open?.startMs ?? 0 }];
  return { ...station, unsaved: { ...station.unsaved, edits } };
}

/**
 * The stored curve's points at sea level. Each takes its zero from a look about an hour later, when
 * GPS has settled, and then never moves. `shiftHpa` is the calibration's, and moves them all.
 */
export function seaLevelPoints(curve, looks, shiftHpa) {
  const marks = sort(looks, (look) => look.timeMs);
  return curve.flatMap(({ timeMs, weatherHpa }) => {
    const index = Math.min(byTime.left(marks, timeMs), marks.length - 1);
    const [own, next] = [marks[index], marks[index + 1]];
    const zeroHpa = (next?.arrivalTimeMs <= timeMs ? next.zeroHpa : null) ?? own.zeroHpa;
    if (weatherHpa === null || zeroHpa === null || (index > 0 && own.arrivalTimeMs > timeMs))
      return [];
    return { timeMs, pressureHpa: fromLevelHpa(weatherHpa + zeroHpa + shiftHpa) };
  });
}

/** Points in time order, as unbroken runs that are thinned for drawing and keep their extremes. */
export function chartRuns(points) {
  let gaps = 0;
  const runOf = (point, i) => (point.timeMs - points[i - 1]?.timeMs > GAP_MS ? ++gaps : gaps);
  const thin = (run) => thinRun(run, points.at(-1).timeMs - points[0].timeMs);
  const toXy = (point) => ({ point, x: point.timeMs, y: point.pressureHpa });
  return groups(points, runOf).map(([, run]) => thin(run.map(toXy)).map(({ point }) => point));
}
