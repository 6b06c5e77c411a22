import { RADIANS_PER_DEGREE } from '../utils/geo.js';
import { DAY_MS, HOUR_MS } from '../utils/time.js';

// The sun's two pressure waves at the equator, with their peaks in local solar time.
const WAVES = [
  { amplitudeHpa: 1.16, perDay: 2, peakMs: 9.75 * HOUR_MS },
  // About 0.6 hPa over the sea and twice that over land, where most phones are.
  { amplitudeHpa: 1, perDay: 1, peakMs: 5.25 * HOUR_MS },
];

/** How far the daily tide usually moves the pressure between two times; 0 at an unknown place. */
export function tideChangeHpa(place, fromMs, toMs) {
  if (!place) return 0;
  const solarLeadMs = (place.lon / 360) * DAY_MS;
  let changeHpa = 0;
  for (const { amplitudeHpa, perDay, peakMs } of WAVES) {
    const wave = (ms) => Math.cos((2 * Math.PI * perDay * (ms + solarLeadMs - peakMs)) / DAY_MS);
    changeHpa += amplitudeHpa * (wave(toMs) - wave(fromMs));
  }
  return changeHpa * Math.cos(place.lat * RADIANS_PER_DEGREE) ** 3;
}
