import { wrapLongitude } from '../utils/geo.js';
import { screenGpsHeightM } from './screening.js';

// Android reports an unknown accuracy as exactly 0.
const positive = (value) => (value > 0 && value < Infinity ? value : null);

/** The sample's fix with null for what is unknown, or null. A receiver with none may report 0°, 0°. */
export function screenFix(sample) {
  const { timeMs, lat, lon, speedMs, accuracyM, altAccuracyM } = sample;
  const isOnEarth = Math.abs(lat ?? NaN) <= 90 && Math.abs(lon ?? NaN) <= 360;
  // iOS voids a position with a negative accuracy.
  if (!isOnEarth || (lat === 0 && lon === 0) || accuracyM < 0) return null;
  const errors = { accuracyM: positive(accuracyM), altAccuracyM: positive(altAccuracyM) };
  const place = { lat, lon: wrapLongitude(lon), altM: screenGpsHeightM(sample) };
  return { timeMs, ...place, speedMs: speedMs === 0 ? 0 : positive(speedMs), ...errors };
}
