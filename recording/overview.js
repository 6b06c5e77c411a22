import { groups, sort, sum } from 'd3-array';
import { haversineM } from '../utils/geo.js';
import { thinRun } from '../utils/thinRun.js';
import { MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { recordedSOf } from './recordedTime.js';
import { addToPath, createPath } from './thinPath.js';

// What a track's map and charts draw. It is thinned as the track is built, so that it is ready at
// Stop. The draft is plain JSON of a bounded size, with runs of `{ x: timeMs, y }` by segment.

// A longer step is a rest or a lost signal, of which only the mean speed is known.
const LONG_STEP_MS = 10 * SECOND_MS;

export const createOverviewDraft = () => ({
  spanMs: MINUTE_MS,
  previous: null,
  fastest: null,
  path: createPath(),
  runs: { distance: {}, altitude: {}, speed: {} },
});

const bySegment = (rows) => groups(rows, ({ segment }) => segment);
const inTimeOrder = (points) => sort(points, (one, other) => one.x - other.x);
const altitudeRun = (rows) =>
  rows.filter(({ altM }) => altM !== null).map(({ timeMs, altM }) => ({ x: timeMs, y: altM }));

function addRun(draft, name, segment, run) {
  if (!run.length) return;
  const runs = draft.runs[name];
  runs[segment] = thinRun(inTimeOrder((runs[segment] ?? []).concat(run)), draft.spanMs);
  const coveredMs = sum(Object.values(runs), (points) => points.at(-1).x - points[0].x);
  if (coveredMs <= draft.spanMs) return;
  // A doubled span joins whole slices, so that thinning again loses no extreme.
  while (draft.spanMs < coveredMs) draft.spanMs *= 2;
  for (const series of Object.values(draft.runs)) {
    for (const key in series) series[key] = thinRun(series[key], draft.spanMs);
  }
}

function addPoints(draft, segment, points) {
  const [places, speeds] = [[], []];
  for (const { timeMs: x, lat, lon, speedMs } of points) {
    const { previous } = draft;
    const continues = previous?.segment === segment;
    const stepM = continues ? haversineM(previous, { lat, lon }) : 0;
    if (continues && x - previous.x > LONG_STEP_MS) {
      const y = (stepM * SECOND_MS) / (x - previous.x);
      speeds.push({ x: previous.x + SECOND_MS, y }, { x: x - SECOND_MS, y });
    }
    if (speedMs !== null) speeds.push({ x, y: speedMs });
    draft.previous = { x, y: (previous?.y ?? 0) + stepM, lat, lon, segment };
    places.push(draft.previous);
    if (speedMs > (draft.fastest?.speedMs ?? 0))
      draft.fastest = { segment, timeMs: x, lat, lon, speedMs };
  }
  addToPath(draft.path, segment, places);
  addRun(draft, 'distance', segment, places);
  addRun(draft, 'speed', segment, speeds);
}

export function addToOverview(draft, { points = [], heights = [] }) {
  for (const [segment, rows] of bySegment(points)) addPoints(draft, segment, rows);
  for (const [segment, rows] of bySegment(points.concat(heights))) {
    addRun(draft, 'altitude', segment, altitudeRun(rows));
  }
}

const sinceStartS = (segmentStarts, place) =>
  recordedSOf(segmentStarts, place) - segmentStarts[0].recordedS;

/** A track's slopes, each with its `fromS` and `toS` on the overview's lines. */
export const timedSlopes = ({ slopes, segmentStarts }) =>
  slopes.map(({ from, to, ...figures }) => ({
    ...figures,
    fromS: sinceStartS(segmentStarts, from),
    toS: sinceStartS(segmentStarts, to),
  }));

/**
 * A line to a segment, over recorded seconds, which leave out the pauses between segments.
 * `altitude` and `speed` are `{ x, y }`, and `lines` are `{ timeS, lat, lon }`.
 */
export function overviewOf({ path, runs, fastest }, segmentStarts) {
  const overRecordedTime = (series) =>
    Object.entries(series).map(([segment, run]) =>
      run.map((point) => ({
        ...point,
        x: sinceStartS(segmentStarts, { segment: Number(segment), timeMs: point.x }),
      })),
    );
  const shapes = overRecordedTime(path.lines);
  return {
    // The shape alone would not tell where the user was at a given time on a straight road.
    lines: overRecordedTime(runs.distance).map((timed, index) =>
      inTimeOrder(timed.concat(shapes[index]))
        .filter(({ x }, at, places) => x !== places[at - 1]?.x)
        .map(({ x, lat, lon }) => ({ timeS: x, lat, lon })),
    ),
    altitude: overRecordedTime(runs.altitude),
    speed: overRecordedTime(runs.speed),
    fastest: fastest && { ...fastest, timeS: sinceStartS(segmentStarts, fastest) },
  };
}
