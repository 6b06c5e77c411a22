import { greatest, groups, least } from 'd3-array';

// About one for each pixel column of a phone's chart.
const SLICES = 300;

/**
 * An unbroken run of `{ x, y }` in x order, thinned for a chart that is `span` wide. It keeps its
 * ends, and the lowest and highest point of each slice, so pieces can be thinned as they arrive.
 */
export function thinRun(points, span, slices = SLICES) {
  const kept = new Set([points[0], points.at(-1)]);
  for (const [, slice] of groups(points, ({ x }) => Math.floor((x * slices) / span))) {
    kept.add(least(slice, ({ y }) => y)).add(greatest(slice, ({ y }) => y));
  }
  return points.filter((point) => kept.has(point));
}
