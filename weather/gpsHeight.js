import { SECOND_MS } from '../utils/time.js';
import { LEVEL_HPA_PER_M } from '../sensing/atmosphere.js';
import { disturb, meanOf, observe, varianceOf } from './kalman.js';
import {
  GPS_DATUM,
  GPS_DRIFT,
  GPS_LAG,
  HEIGHT,
  UNKNOWN_HPA,
  WEATHER,
  reducedLevel,
} from './model.js';

// GPS height errors last a minute or two, so fixes closer together than that partly repeat. Those
// of a poor fix come from walls and cliffs, and last much longer.
const ERROR_MEMORY_MS = 90 * SECOND_MS;
const POOR_FIX_M = 10;
const OUTLIER_DEVIATIONS = 3.5;
// Trust is minutes of agreement, which GPS must outlast with disagreement to reset the height.
const MAX_TRUST = 60;
// The lean averages about four minutes, a few error memories.
const LEAN_GAIN = 1 / 4;
// How far one minute of GPS may argue for height, and for weather, as twice the log of the odds.
const SAY_FOR_HEIGHT = -7;
const SAY_FOR_WEATHER = 30;

/** What is remembered of GPS. `leanHpa` is how far it has lately put the weather above the estimate. */
export const NEW_GPS = { sinceMs: Number.MAX_SAFE_INTEGER, trust: 0, leanHpa: 0 };

function compare(filter, { gps, levelHpa }) {
  const terms = [
    ...reducedLevel(GPS_DATUM, gps.levelHpa - levelHpa),
    [GPS_DRIFT, 1],
    [GPS_LAG, gps.climbMs * LEVEL_HPA_PER_M],
  ];
  const noise = (gps.errorM * LEVEL_HPA_PER_M) ** 2;
  const surpriseHpa = gps.reducedHpa - meanOf(filter, terms);
  const squaredDeviations = surpriseHpa ** 2 / (varianceOf(filter, terms) + noise);
  return { terms, noise, surpriseHpa, squaredDeviations };
}

/** Positive if the minute's GPS height says that a surprise in its pressure is weather. */
export function gpsSay(filter, minute, pressureSurpriseHpa) {
  if (!minute.gps) return 0;
  const { terms, noise, surpriseHpa, squaredDeviations } = compare(filter, minute);
  // If it is weather then the pressure has measured it, and that part of the doubt is gone.
  const ifWeather = varianceOf(filter, [...terms, [WEATHER, -1], [HEIGHT, -1]]) + noise;
  const say = squaredDeviations - (surpriseHpa - pressureSurpriseHpa) ** 2 / ifWeather;
  return Math.min(SAY_FOR_WEATHER, Math.max(SAY_FOR_HEIGHT, say));
}

/** Feeds the minute's GPS height to the filter, and returns what is now remembered of GPS. */
export function takeGpsHeight(filter, minute, { sinceMs, trust, leanHpa }) {
  const { reducedHpa, errorM } = minute.gps;
  const { terms, noise, squaredDeviations } = compare(filter, minute);
  if (squaredDeviations > OUTLIER_DEVIATIONS ** 2) {
    if (trust > 0) return { sinceMs, trust: trust - 1, leanHpa };
    // Weather does not jump, so it was the height that was wrong.
    disturb(filter, GPS_DATUM, UNKNOWN_HPA ** 2);
  }
  const memoryMs = ERROR_MEMORY_MS * Math.max(1, errorM / POOR_FIX_M) ** 2;
  observe(filter, terms, reducedHpa, noise / Math.tanh(sinceMs / (2 * memoryMs)));
  const aboveHpa = reducedHpa - meanOf(filter, reducedLevel(GPS_DATUM, 0));
  return {
    sinceMs: 0,
    trust: Math.min(MAX_TRUST, trust + 1),
    leanHpa: leanHpa + LEAN_GAIN * (aboveHpa - leanHpa),
  };
}
