import { withMovingTime } from './earlierMovingTime.js';
import { addToOverview, createOverviewDraft, overviewOf, timedSlopes } from './overview.js';
import { addPlace, createTrackStats, isPoint, trackStatsOf } from './trackStats.js';

/** For a track that has no stored overview: a trimmed one, or one of an earlier format. */
export async function overviewFromRows({ segmentStarts, movingS }, placePages) {
  const [draft, stats] = [createOverviewDraft(), createTrackStats(segmentStarts[0].timeMs)];
  let first;
  for await (const places of withMovingTime(placePages)) {
    first ??= places[0];
    const heights = places.filter((place) => !isPoint(place));
    addToOverview(draft, { points: places.filter(isPoint), heights });
    for (const place of places) addPlace(stats, place);
  }
  if (!stats.pointCount) throw new Error('The points of this track were lost to a damaged file.');

  // The slopes' moving time has to fit in the one that the track was saved with.
  const share = Math.min(1, movingS / (stats.lastPlace.movingS - first.movingS) || 0);
  const slopes = trackStatsOf(stats).slopes.map((slope) => ({
    ...slope,
    movingS: share * slope.movingS,
  }));
  return { ...overviewOf(draft, segmentStarts), slopes: timedSlopes({ slopes, segmentStarts }) };
}
