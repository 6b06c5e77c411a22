import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/time.js';
import { fromLevelHpa, toLevelHpa } from '../sensing/atmosphere.js';
import { tideChangeHpa } from '../weather/tide.js';
import { createRandom } from './random.js';

const SPAN_MS = 2 * DAY_MS;
// Times are in hours before the end. The last fall is too slow to raise an alert.
const NIGHT = { fromH: 38, toH: 31 };
const FRONT = { atH: 17, widthH: 4.5, depthHpa: 11 };
const LAST_FALL = { fromH: 6, widthH: 2, hpaPerH: 0.8 };

function weatherHpa(agoH) {
  const front = -FRONT.depthHpa / Math.hypot(1, (agoH - FRONT.atH) / FRONT.widthH) ** 2;
  const lastFall =
    LAST_FALL.hpaPerH *
    LAST_FALL.widthH *
    Math.log1p(Math.exp((LAST_FALL.fromH - agoH) / LAST_FALL.widthH));
  return front - lastFall;
}

/** Two days of a phone at rest: a night with the app closed, a front, and a modest fall at the end. */
export function passingFront({ endMs, place, endPressureHpa }) {
  const random = createRandom('front');
  const samples = [];
  for (let timeMs = endMs - SPAN_MS; timeMs < endMs; timeMs += MINUTE_MS) {
    const agoH = (endMs - timeMs) / HOUR_MS;
    if (agoH < NIGHT.fromH && agoH > NIGHT.toH) continue;
    const changeHpa = weatherHpa(agoH) - weatherHpa(0) + tideChangeHpa(place, endMs, timeMs);
    samples.push({
      timeMs,
      lat: place.lat,
      lon: place.lon,
      altM: place.altM + random.normal(2),
      speedMs: 0,
      accuracyM: 5,
      altAccuracyM: 6,
      headingDeg: null,
      pressureHpa: fromLevelHpa(toLevelHpa(endPressureHpa) + changeHpa) + random.normal(0.01),
    });
  }
  return samples;
}
