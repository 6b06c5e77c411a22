import { bisector } from 'd3-array';
import { wrapLongitude } from '../utils/geo.js';

const { right: indexAfter } = bisector(({ timeS }) => timeS);

function placeOnLine(line, timeS) {
  const index = indexAfter(line, timeS);
  const [from, to] = [line[index - 1], line[index]];
  if (!from || !to) return from ?? to;
  const share = (timeS - from.timeS) / (to.timeS - from.timeS);
  return {
    timeS,
    lat: from.lat + share * (to.lat - from.lat),
    lon: wrapLongitude(from.lon + share * wrapLongitude(to.lon - from.lon)),
  };
}

/** Where on an overview's path the user was at a recorded time. */
export const placeAt = ({ lines }, timeS) =>
  placeOnLine(lines.findLast((line) => line[0].timeS <= timeS) ?? lines[0], timeS);

/** The path of a part of a track. One that lies beyond the points is at the nearest of them. */
export function linesOfPart(overview, { fromS, toS }) {
  const lines = overview.lines.filter((line) => line[0].timeS <= toS && line.at(-1).timeS >= fromS);
  if (!lines.length) return [[placeAt(overview, fromS), placeAt(overview, toS)]];
  return lines.map((line) => [
    placeOnLine(line, fromS),
    ...line.slice(indexAfter(line, fromS), indexAfter(line, toS)),
    placeOnLine(line, toS),
  ]);
}
