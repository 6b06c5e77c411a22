import { geoidHeightM } from '../places/geoid.js';

// iOS gives −1 for a missing value, Android 0, and a browser null.
const ifPositive = (value) => (value > 0 ? value : null);
const unlessNegative = (value) => (Number.isFinite(value) && value >= 0 ? value : null);

function heightM({ latitude, longitude, altitude, altitudeAccuracy }, isEllipsoid) {
  // Android 7 and browsers give heights with no accuracy; then only a height of 0 is missing.
  const isKnown = Number.isFinite(altitudeAccuracy) ? altitudeAccuracy > 0 : altitude !== 0;
  if (!isKnown || !Number.isFinite(altitude)) return null;
  return isEllipsoid ? altitude - geoidHeightM(latitude, longitude) : altitude;
}

/**
 * The spec's GpsFix from a location as `os` reports it through a 'watch' or the 'task', or null
 * if it holds no position. Heights come out above sea level.
 */
export function toGpsFix({ coords, timestamp }, { os, source }) {
  const { latitude, longitude, accuracy, altitudeAccuracy, heading, speed } = coords;
  if (accuracy < 0 || !(Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180)) return null;
  return {
    lat: latitude,
    lon: longitude,
    altM: heightM(coords, os === 'android' || source === 'task'),
    // Android's 0 may mean standing or unknown. The estimator judges which.
    speedMs: unlessNegative(speed),
    accuracyM: ifPositive(accuracy),
    altAccuracyM: ifPositive(altitudeAccuracy),
    headingDeg: os === 'android' ? ifPositive(heading) : unlessNegative(heading),
    at: new Date(timestamp).toISOString(),
  };
}
