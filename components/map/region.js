import { extent } from 'd3-array';
import { clamp } from '../../utils/clamp.js';
import { wrapLongitude } from '../../utils/geo.js';

// About 300 m: the closest that a map opens.
const MIN_SPAN_DEG = 0.003;
// Leaves the markers clear of the edges.
const MARGIN_FACTOR = 1.4;

export const regionAt = (place, deg) => ({ ...place, latSpanDeg: deg, lonSpanDeg: deg });

/** The region that shows all of `points`, also across the 180th meridian. */
export function regionAround(points) {
  const [{ lon: firstLon }] = points;
  const [south, north] = extent(points, ({ lat }) => lat);
  const [west, east] = extent(points, ({ lon }) => wrapLongitude(lon - firstLon));
  const span = (sizeDeg, maxDeg) => clamp(sizeDeg * MARGIN_FACTOR, MIN_SPAN_DEG, maxDeg);
  return {
    lat: (south + north) / 2,
    lon: wrapLongitude(firstLon + (west + east) / 2),
    latSpanDeg: span(north - south, 170),
    lonSpanDeg: span(east - west, 350),
  };
}
