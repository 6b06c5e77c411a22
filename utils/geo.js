const EARTH_RADIUS_M = 6371008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function haversineM(from, to) {
  const halfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const halfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = halfLat * halfLat + narrowing * halfLon * halfLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The same longitude, or difference of longitudes, from −180 up to but not including 180. */
export const wrapLongitude = (lon) => lon - 360 * Math.floor((lon + 180) / 360);

/** The place a short way east and north of another. */
export function displace({ lat, lon }, eastM, northM) {
  return {
    lat: lat + northM / METRES_PER_DEGREE,
    lon: wrapLongitude(lon + eastM / (METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE))),
  };
}
