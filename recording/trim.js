import { bisectLeft, bisectRight, extent, mean, min, sum } from 'd3-array';
import { clamp } from '../utils/clamp.js';
import { addToClimbs, createClimbs, endClimbs } from './climbs.js';
import { withMovingTime } from './earlierMovingTime.js';
import { recordedSOf, timesOfPart } from './recordedTime.js';
import { isGap } from './tally.js';
import {
  WARM_UP_S,
  addPlace,
  createTrackStats,
  endSegment,
  isPoint,
  withMeanSpeeds,
} from './trackStats.js';

// A trim's `{ fromS, toS }` is a range of the whole track's stored places. Its figures come from an
// index of running totals and turning points, which is read once.

export async function indexTrack(whole, placePages) {
  const { segmentStarts, durationS } = whole;
  const places = { timesS: [], segments: [], movingS: [], altsM: [] };
  const points = { timesS: [], distancesM: [], speedsMps: [], altsM: [] };
  const [turns, gaps] = [[], []];
  const stats = createTrackStats(segmentStarts[0].timeMs, turns);

  function add(place) {
    const { lastPoint, distanceM } = stats;
    const timeS = recordedSOf(segmentStarts, place);
    addPlace(stats, place);
    places.timesS.push(timeS);
    places.segments.push(place.segment);
    places.movingS.push(place.movingS);
    places.altsM.push(place.altM ?? NaN);
    if (!isPoint(place)) return;
    const fromS = points.timesS.at(-1) ?? 0;
    const gapM = lastPoint?.segment === place.segment ? stats.distanceM - distanceM : null;
    if (isGap(timeS - fromS, gapM)) gaps.push({ fromS, toS: timeS, gapM });
    points.timesS.push(timeS);
    points.distancesM.push(stats.distanceM);
    points.speedsMps.push(place.speedMs ?? NaN);
    points.altsM.push(place.altM ?? NaN);
  }

  for await (const page of withMovingTime(placePages)) page.forEach(add);
  endSegment(stats);
  // Points cannot tell a rest at the end from a lost signal, but the track's own total can.
  const leftS = whole.gapS - sum(gaps, ({ fromS, toS }) => toS - fromS);
  gaps.push({
    fromS: Math.max(points.timesS.at(-1), durationS - leftS),
    toS: durationS,
    gapM: null,
  });
  return {
    whole,
    places,
    points,
    gaps,
    turns: turns.map((turn) => ({ ...turn, timeS: recordedSOf(segmentStarts, turn) })),
    totals: { ...stats.climbs, movingS: places.movingS.at(-1) - places.movingS[0] },
  };
}

const rangeOf = ({ timesS }, { fromS, toS }) => [
  bisectLeft(timesS, fromS),
  bisectRight(timesS, toS),
];

/** The positions of a part's rows in storage. */
export function rowsOfPart({ whole, places, points }, part) {
  const [[first, end], [from, to]] = [rangeOf(places, part), rangeOf(points, part)];
  return {
    pointsFrom: whole.pointsFrom + from,
    pointsTo: whole.pointsFrom + to,
    heightsFrom: whole.heightsFrom + first - from,
    heightsTo: whole.heightsFrom + end - to,
  };
}

/** Over the part's first and last height, and the whole track's turning points in between. */
function climbsOf({ places, turns }, part) {
  const { timesS, segments, altsM } = places;
  let [first, end] = rangeOf(places, part);
  while (first < end && Number.isNaN(altsM[first])) first++;
  while (first < end && Number.isNaN(altsM[end - 1])) end--;
  if (first === end) return null;
  const placeAt = (at) => ({ segment: segments[at], altM: altsM[at] });
  const between = turns.filter(({ timeS }) => timeS > timesS[first] && timeS < timesS[end - 1]);
  const climbs = createClimbs();
  [placeAt(first), ...between, placeAt(end - 1)].forEach((place, at, profile) => {
    addToClimbs(climbs, place);
    if (place.segment !== profile[at + 1]?.segment) endClimbs(climbs);
  });
  return climbs;
}

/** A part's main figures, quick enough to follow a finger. Null if it is too short for a track. */
export function previewPart(index, part) {
  const { whole, places, points, totals } = index;
  const [[first, end], [from, to]] = [rangeOf(places, part), rangeOf(points, part)];
  if (!(part.fromS < part.toS) || to - from < 2) return null;
  const { distancesM, speedsMps } = points;
  let topMps = -1;
  for (let at = from; at < to; at++) if (speedsMps[at] > topMps) topMps = speedsMps[at];
  // Earlier releases added these up by other rules, so a part gets its share of the saved figure.
  const shareOf = (name, value) => value && whole[name] * Math.min(1, value / totals[name]);
  const { ascentM = null, descentM = null } = climbsOf(index, part) ?? {};
  return withMeanSpeeds({
    distanceM: distancesM[to - 1] - distancesM[from],
    durationS: part.toS - part.fromS,
    movingS: shareOf('movingS', places.movingS[end - 1] - places.movingS[first]),
    ascentM: shareOf('ascentM', ascentM),
    descentM: shareOf('descentM', descentM),
    maxSpeedMs: topMps < 0 ? null : topMps,
    hasDiscardedSpeeds: whole.hasDiscardedSpeeds && speedsMps.slice(from, to).includes(NaN),
    pointCount: to - from,
  });
}

/** The preview, and the rest of a track's figures. */
export function statsOfPart(index, part) {
  const preview = previewPart(index, part);
  if (!preview) return null;
  const { whole, places, points, gaps } = index;
  const { fromS, toS } = part;
  const within = (rows, name) => rows[name].slice(...rangeOf(rows, part));
  const [minAltM = null, maxAltM = null] = extent(within(places, 'altsM'));
  const meanAltM = mean(within(points, 'altsM'));
  const [warm, to] = rangeOf(points, { fromS: fromS + WARM_UP_S, toS });
  const isAtRest = points.speedsMps[warm - 1] === 0;
  const gapS = sum(gaps, (gap) => Math.max(0, Math.min(toS, gap.toS) - Math.max(fromS, gap.fromS)));
  const gapM = sum(gaps, (gap) => (gap.fromS >= fromS && gap.toS <= toS ? gap.gapM : 0));
  return withMeanSpeeds({
    ...preview,
    ...timesOfPart(whole.segmentStarts, part),
    ...rowsOfPart(index, part),
    minSpeedMs: isAtRest ? 0 : (min(points.speedsMps.slice(warm, to)) ?? null),
    minAltM,
    maxAltM,
    avgAltM: meanAltM === undefined ? null : clamp(meanAltM, minAltM, maxAltM),
    heightSource: maxAltM === null ? null : whole.heightSource,
    gapS: Math.min(gapS, whole.gapS),
    gapM: Math.min(gapM, whole.gapM),
  });
}
