import { extent } from 'd3-array';
import { clamp } from '../../utils/clamp.js';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude } from '../../utils/geo.js';

// A view is a centre, `lat` and `lon`, and a scale, `metresPerPx`.
const SCALE_LIMITS = { min: 0.05, max: 50_000 };
// Keeps a degree of longitude from shrinking to nothing at the poles.
const MIN_NARROWING = 0.01;
// Leaves the markers clear of the edges.
const MARGIN_FACTOR = 1.4;
// The world's width on Google Maps at zoom 0, and the angle that Apple's camera sees from top to bottom.
const GOOGLE_WORLD_PX = 256;
const APPLE_FIELD_OF_VIEW = 30 * RADIANS_PER_DEGREE;

const metresPerLon = (lat) =>
  METRES_PER_DEGREE * Math.max(MIN_NARROWING, Math.cos(lat * RADIANS_PER_DEGREE));

/** The view that shows all of a region's `places`, also across the 180th meridian. */
export function fitView({ places, leastSpanM }, { width, height }) {
  const [south, north] = extent(places, (place) => place.lat);
  const [west, east] = extent(places, (place) => wrapLongitude(place.lon - places[0].lon));
  const [lat, lon] = [(south + north) / 2, wrapLongitude(places[0].lon + (west + east) / 2)];
  const heightM = Math.max(leastSpanM, MARGIN_FACTOR * (north - south) * METRES_PER_DEGREE);
  const widthM = Math.max(leastSpanM, MARGIN_FACTOR * (east - west) * metresPerLon(lat));
  return { lat, lon, metresPerPx: Math.max(heightM / height, widthM / width) };
}

export const dragView = (view, rightPx, downPx) => ({
  ...view,
  lat: clamp(view.lat + (downPx * view.metresPerPx) / METRES_PER_DEGREE, -90, 90),
  lon: wrapLongitude(view.lon - (rightPx * view.metresPerPx) / metresPerLon(view.lat)),
});

export const zoomView = (view, factor) => ({
  ...view,
  metresPerPx: clamp(view.metresPerPx / factor, SCALE_LIMITS.min, SCALE_LIMITS.max),
});

/** Where a place falls on a view of the given size: its `x(place)` and `y(place)`. */
export function projection(view, { width, height }) {
  const pxPerLon = metresPerLon(view.lat) / view.metresPerPx;
  return {
    x: ({ lon }) => width / 2 + wrapLongitude(lon - view.lon) * pxPerLon,
    y: ({ lat }) => height / 2 - ((lat - view.lat) * METRES_PER_DEGREE) / view.metresPerPx,
  };
}

/** A view as a native map's camera. Google Maps reads its `zoom`, and Apple Maps its `altitude`. */
export const toCamera = ({ lat, lon, metresPerPx }, size) => ({
  center: { latitude: lat, longitude: lon },
  heading: 0,
  pitch: 0,
  zoom: Math.log2((360 * metresPerLon(lat)) / (GOOGLE_WORLD_PX * metresPerPx)),
  altitude: (size.height * metresPerPx) / 2 / Math.tan(APPLE_FIELD_OF_VIEW / 2),
});
