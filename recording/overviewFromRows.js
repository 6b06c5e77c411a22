import { withMovingTime } from './earlierMovingTime.js';
import { addToOverview, createOverviewDraft, overviewOf, timedSlopes } from './overview.js';
import { addPlace, createTrackStats, isPoint, trackStatsOf } from './trackStats.js';

// An earlier release added up by other rules, and the slopes have to fit in the totals that it saved.
const shareThatFits = (saved, found) => (saved < found ? saved / found : 1);

/** For a track that has no stored overview: a trimmed one, or one of an earlier format. */
export async function overviewFromRows(track, placePages) {
  const { segmentStarts, movingS, ascentM, descentM } = track;
  const [draft, stats] = [createOverviewDraft(), createTrackStats(segmentStarts[0].timeMs)];
  let first;
  for await (const places of withMovingTime(placePages)) {
    first ??= places[0];
    const heights = places.filter((place) => !isPoint(place));
    addToOverview(draft, { points: places.filter(isPoint), heights });
    for (const place of places) addPlace(stats, place);
  }
  if (!stats.pointCount) throw new Error('The points of this track were lost to a damaged file.');

  const found = trackStatsOf(stats);
  const shares = {
    time: shareThatFits(movingS, stats.lastPlace.movingS - first.movingS),
    up: shareThatFits(ascentM, found.uphill?.verticalM),
    down: shareThatFits(descentM, found.downhill?.verticalM),
  };
  const slopes = found.slopes.map((slope) => ({
    ...slope,
    movingS: shares.time * slope.movingS,
    verticalM: shares[slope.direction] * slope.verticalM,
  }));
  return { ...overviewOf(draft, segmentStarts), slopes: timedSlopes({ slopes, segmentStarts }) };
}
