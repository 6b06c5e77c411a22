import { displace } from '../../utils/geo.js';
import { SECOND_MS } from '../../utils/time.js';

const FIRST_MS = Date.UTC(2026, 4, 1, 6);
const CENTRE = { lat: 46.5, lon: 8 };
const RADIUS_M = 2000;
// Fast enough for a few fixes to make a track that is worth keeping.
const SPEED_MPS = 6;

const round = (value, decimals) => Number(value.toFixed(decimals));

export const timeOfFix = (number) => FIRST_MS + number * SECOND_MS;
export const numberOfFix = ({ timeMs }) => (timeMs - FIRST_MS) / SECOND_MS;

/** A second of an endless ride round a circle. Its time alone tells what the rest must be. */
export function numberedFix(number) {
  const angleRad = (number * SPEED_MPS) / RADIUS_M;
  const place = displace(CENTRE, RADIUS_M * Math.sin(angleRad), RADIUS_M * Math.cos(angleRad));
  const riseM = 40 * Math.sin(angleRad);
  return {
    timeMs: timeOfFix(number),
    lat: round(place.lat, 7),
    lon: round(place.lon, 7),
    altM: round(1000 + riseM, 2),
    speedMs: SPEED_MPS,
    accuracyM: 4,
    altAccuracyM: 6,
    headingDeg: round((90 + (angleRad * 180) / Math.PI) % 360, 1),
    pressureHpa: round(899 - riseM / 9.2, 3),
  };
}

export const numberedFixes = (first, count) =>
  Array.from({ length: count }, (_, index) => numberedFix(first + index));
