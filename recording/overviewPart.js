import { bisector, max, pairs, sum } from 'd3-array';
import { wrapLongitude } from '../utils/geo.js';

const { right: indexAfter } = bisector(({ timeS }) => timeS);

function placeOnLine(line, timeS) {
  const index = indexAfter(line, timeS);
  const [from, to] = [line[index - 1], line[index]];
  if (!from || !to) return from ?? to;
  const share = (timeS - from.timeS) / (to.timeS - from.timeS);
  return {
    timeS,
    distanceM: from.distanceM + share * (to.distanceM - from.distanceM),
    lat: from.lat + share * (to.lat - from.lat),
    lon: wrapLongitude(from.lon + share * wrapLongitude(to.lon - from.lon)),
  };
}

/** Where on an overview's path the user was at a recorded time. */
export const placeAt = ({ lines }, timeS) =>
  placeOnLine(lines.findLast((line) => line[0].timeS <= timeS) ?? lines[0], timeS);

const risesM = (runs) =>
  sum(runs, (run) => sum(pairs(run), ([from, to]) => Math.max(0, to.y - from.y)));

/** The path and rough figures of a part of a track, quick enough to follow a finger. */
export function previewPart(track, overview, { fromS, toS }) {
  const within = (runs) => runs.map((run) => run.filter(({ x }) => x >= fromS && x <= toS));
  const lines = overview.lines
    .filter((line) => line[0].timeS <= toS && line.at(-1).timeS >= fromS)
    .map((line) => [
      placeOnLine(line, fromS),
      ...line.slice(indexAfter(line, fromS), indexAfter(line, toS)),
      placeOnLine(line, toS),
    ]);
  // Thinning changes the small rises, so the part gets its share of the track's own ascent.
  const ascentShare = risesM(within(overview.altitude)) / (risesM(overview.altitude) || 1);
  return {
    lines,
    durationS: toS - fromS,
    distanceM: placeAt(overview, toS).distanceM - placeAt(overview, fromS).distanceM,
    ascentM: track.ascentM && track.ascentM * ascentShare,
    maxSpeedMs: max(within(overview.speed).flat(), ({ y }) => y),
  };
}
