import { extent, greatest, least, max, min, pairs } from 'd3-array';

// A digit of Jost at the axes' size, and the clear space between two labels.
const CHARACTER_PX = 8.5;
const LABEL_GAP_PX = 10;

export const labelWidthPx = (labels) => CHARACTER_PX * max(labels, ({ length }) => length);

/** The values' own extent, but at least `minRange`, so that noise on a level line stays small. */
export function valueDomain(values, minRange) {
  const [low = 0, high = 0] = extent(values);
  const padding = Math.max(0, minRange - (high - low)) / 2;
  // A speed's axis does not reach below standing still.
  const from = low >= 0 ? Math.max(0, low - padding) : low - padding;
  return [from, from + high - low + 2 * padding];
}

/** The highest peak within `reach` of `x`, or else the nearest point. */
export function pointNear(points, x, reach) {
  const isNearPeak = (point, at) =>
    Math.abs(point.x - x) < reach &&
    point.y > (points[at - 1]?.y ?? -Infinity) &&
    !(point.y < points[at + 1]?.y);
  return (
    greatest(points.filter(isNearPeak), ({ y }) => y) ??
    least(points, (point) => Math.abs(point.x - x))
  );
}

/** Of labels `{ px, text }`, every first, second or third, so that none touch or pass `widthPx`. */
export function spacedLabels(labels, widthPx) {
  const neededPx = labelWidthPx(labels.map(({ text }) => text)) + LABEL_GAP_PX;
  const closestPx = min(pairs(labels, (left, right) => right.px - left.px)) ?? neededPx;
  const stride = Math.ceil(neededPx / closestPx);
  return labels.filter(
    ({ px, text }, index) => index % stride === 0 && px + labelWidthPx([text]) / 2 <= widthPx,
  );
}
