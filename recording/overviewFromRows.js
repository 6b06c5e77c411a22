import { SECOND_MS } from '../utils/time.js';
import { addToOverview, createOverviewDraft, overviewOf } from './overview.js';
import { addPlace, createTrackStats, trackStatsOf } from './trackStats.js';

/** Where only the pauses' total is known, each is taken to last from one point to the next. */
function estimateStarts({ startedAt, endedAt, durationS }, runs) {
  const latestMs = Date.parse(endedAt) - durationS * SECOND_MS;
  let [timeMs, lastMs] = [Date.parse(startedAt), null];
  return Object.entries(runs).map(([segment, run]) => {
    if (lastMs !== null) timeMs = Math.min(timeMs + run[0].x - lastMs, latestMs);
    lastMs = run.at(-1).x;
    return { segment: Number(segment), timeMs, recordedS: 0 };
  });
}

/** For a track that has no stored overview. One of format 1 also gets its `uphill` and `downhill`. */
export async function overviewFromRows(track, pointPages, heightPages) {
  const draft = createOverviewDraft();
  const stats = track.uphill ? null : createTrackStats(Date.parse(track.startedAt));
  let last = null;
  for await (const points of pointPages) {
    addToOverview(draft, { points });
    for (const point of stats ? points : []) {
      const stepS = last?.segment === point.segment ? (point.timeMs - last.timeMs) / SECOND_MS : 0;
      const movingS = (last?.movingS ?? 0) + stepS * (track.movingS / track.durationS || 1);
      addPlace(stats, (last = { ...point, movingS }));
    }
  }
  if (!draft.previous) throw new Error('The points of this track were lost to a damaged file.');
  for await (const heights of heightPages) addToOverview(draft, { heights });

  const { uphill, downhill } = stats ? trackStatsOf(stats) : track;
  const starts = track.segmentStarts ?? estimateStarts(track, draft.runs.distance);
  return { ...overviewOf(draft, starts), uphill, downhill };
}
