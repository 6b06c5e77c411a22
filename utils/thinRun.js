// About one for each pixel column of a phone's chart.
const SLICES = 300;

/**
 * An unbroken run of `{ x, y }` in x order, thinned for a chart that is `span` wide. It keeps its
 * ends, and the lowest and highest point of each slice, so pieces can be thinned as they arrive.
 */
export function thinRun(points, span, slices = SLICES) {
  const kept = new Set([points[0], points.at(-1)]);
  let [slice, lowest, highest] = [];
  for (const point of points) {
    const next = Math.floor((point.x * slices) / span);
    if (next !== slice) {
      kept.add(lowest).add(highest);
      slice = next;
      lowest = highest = point;
    } else if (point.y < lowest.y) lowest = point;
    else if (point.y > highest.y) highest = point;
  }
  kept.add(lowest).add(highest);
  return points.filter((point) => kept.has(point));
}
