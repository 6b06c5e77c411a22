import { groups, sort, union } from 'd3-array';
import { haversineM } from '../utils/geo.js';
import { thinRun } from '../utils/thinRun.js';
import { SECOND_MS } from '../utils/time.js';
import { createPathThinner } from './thinPath.js';
import { addPoint, createTrackStats, trackStatsOf } from './trackStats.js';

// A longer step is a rest or a lost signal, of which only the mean speed is known.
const LONG_STEP_S = 10;

/** Gives a row's recorded time in seconds, which leaves out the pauses between segments. */
function createRecordedClock({ startedAt, endedAt, durationS, segmentStarts }) {
  const zeroMs = [];
  for (const { segment, timeMs, recordedS } of segmentStarts ?? []) {
    zeroMs[segment] = timeMs - (recordedS - segmentStarts[0].recordedS) * SECOND_MS;
  }
  let lastS = null;
  // Without starts, only the pauses' total is known. Each is taken to last from one point to the next.
  const estimateZeroMs = (timeMs) =>
    lastS === null
      ? Date.parse(startedAt)
      : Math.min(timeMs - lastS * SECOND_MS, Date.parse(endedAt) - durationS * SECOND_MS);
  return ({ segment, timeMs }) => {
    zeroMs[segment] ??= estimateZeroMs(timeMs);
    lastS = (timeMs - zeroMs[segment]) / SECOND_MS;
    return lastS;
  };
}

/** The points of one segment as runs over time. `previous` is the place that they go on from. */
function toRuns(points, previous, recordedS) {
  const runs = { distance: [], altitude: [], speed: [] };
  for (const point of points) {
    const { segment, lat, lon, altM, speedMs } = point;
    const x = recordedS(point);
    const continues = previous?.segment === segment;
    const stepM = continues ? haversineM(previous, point) : 0;
    if (continues && x - previous.x > LONG_STEP_S) {
      const meanMps = stepM / (x - previous.x);
      runs.speed.push({ x: previous.x + 1, y: meanMps }, { x: x - 1, y: meanMps });
    }
    if (speedMs !== null) runs.speed.push({ x, y: speedMs });
    if (altM !== null) runs.altitude.push({ x, y: altM });
    previous = { x, y: (previous?.y ?? 0) + stepM, lat, lon, segment };
    runs.distance.push(previous);
  }
  return runs;
}

const bySegment = (rows) => groups(rows, ({ segment }) => segment);
const inTimeOrder = (points) => sort(points, ({ x }) => x);

/**
 * What a track's map and charts draw, a line to a segment, thinned as its pages of points and
 * heights arrive. `altitude` and `speed` are `{ x, y }` over recorded seconds, and `lines` are
 * `{ timeS, distanceM, lat, lon }`. `uphill` and `downhill` are the track's.
 */
export async function buildOverview(track, pointPages, heightPages) {
  const recordedS = createRecordedClock(track);
  const path = createPathThinner();
  const kept = { distance: [], altitude: [], speed: [] };
  const thin = (run) => thinRun(run, track.durationS);
  const keep = (name, segment, run) => (kept[name][segment] ??= []).push(thin(run));
  // Format 1 did not store its slopes.
  const stats = track.uphill ? null : createTrackStats(Date.parse(track.startedAt));

  let previous = null;
  for await (const page of pointPages) {
    if (stats) for (const point of page) addPoint(stats, point);
    for (const [segment, points] of bySegment(page)) {
      const runs = toRuns(points, previous, recordedS);
      for (const name in runs) keep(name, segment, runs[name]);
      path.add(segment, runs.distance);
      previous = runs.distance.at(-1);
    }
  }
  if (!previous) throw new Error('The points of this track were lost to a damaged file.');
  for await (const page of heightPages) {
    for (const [segment, heights] of bySegment(page)) {
      keep(
        'altitude',
        segment,
        heights.map((height) => ({ x: recordedS(height), y: height.altM })),
      );
    }
  }

  const join = (pieces) => thin(inTimeOrder(pieces.flat()));
  const runsOf = (name) => kept[name].map(join).filter((run) => run.length);
  const { uphill, downhill } = stats ? trackStatsOf(stats, track.durationS, track.movingS) : track;
  return {
    // The shape alone would not tell where the user was at a given time on a straight road.
    lines: Array.from(path.lines, ([segment, shape]) =>
      inTimeOrder(union(shape, join(kept.distance[segment]))).map(({ x, y, lat, lon }) => ({
        timeS: x,
        distanceM: y,
        lat,
        lon,
      })),
    ),
    altitude: runsOf('altitude'),
    speed: runsOf('speed'),
    uphill,
    downhill,
  };
}
