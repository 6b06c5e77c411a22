import { standardAltitudeM } from '../../../sensing/atmosphere.js';
import { screenGpsHeightM, screenPressureHpa } from '../../../sensing/screening.js';
import { clamp } from '../../../utils/clamp.js';
import { wrapLongitude } from '../../../utils/geo.js';
import { MAX_SPEED_MPS, POINT_ACCURACY_M } from '../../limits.js';
import { NEVER_MS } from '../window.js';

// Thousands of years from now, and still far from the last moment that a Date can hold.
const FARTHEST_TIME_MS = 1e14;
// From better than any phone to as good as no fix, and so safe to divide by and to square.
const [BEST_ACCURACY_M, WORST_ACCURACY_M] = [1, 1e5];
// Some receivers report a trace instead of 0.
const TRACE_MPS = 0.1;
// Points are sampled every second. This leaves room for an uneven beat.
const SHORTEST_INTERVAL_MS = 750;
// A pressure belongs to a fix that is this close in time.
const SAME_MOMENT_MS = 1200;

export const isTime = (timeMs) => timeMs !== null && Math.abs(timeMs) < FARTHEST_TIME_MS;

const positive = (value, most) => (value > 0 && value <= most ? value : null);
const speedOf = (mps) =>
  mps !== null && mps >= 0 && mps < TRACE_MPS ? 0 : positive(mps, MAX_SPEED_MPS);

/** The sample with null for each value that is missing or impossible. */
export function entryOf(sample) {
  const { lat, lon, accuracyM } = sample;
  const isOnEarth = lat !== null && lon !== null && Math.abs(lat) <= 90 && Math.abs(lon) <= 360;
  // A receiver with no position reports 0°, 0°.
  const hasFix = isOnEarth && (lat !== 0 || lon !== 0);
  const pressureHpa = screenPressureHpa(sample);
  return {
    timeMs: Math.round(sample.timeMs),
    hasFix,
    // iOS voids a position with a negative accuracy.
    isFix: hasFix && !(accuracyM > POINT_ACCURACY_M || accuracyM < 0),
    lat: hasFix ? lat : null,
    lon: hasFix ? wrapLongitude(lon) : null,
    reportedMps: speedOf(sample.speedMs),
    // Android reports an unknown heading or accuracy as exactly 0.
    headingDeg: positive(sample.headingDeg, 360),
    accuracyM: accuracyM > 0 ? clamp(accuracyM, BEST_ACCURACY_M, WORST_ACCURACY_M) : null,
    gpsAltM: hasFix ? screenGpsHeightM(sample) : null,
    altAccuracyM: hasFix ? positive(sample.altAccuracyM, WORST_ACCURACY_M) : null,
    barometerAltM: pressureHpa && standardAltitudeM(pressureHpa),
  };
}

/** About a row a second: a usable fix, else a weak one, else a pressure. Each has the pressure. */
function settle(entries, { state }) {
  const lastMs = state?.lastMs.slice() ?? [NEVER_MS, NEVER_MS, NEVER_MS];
  let pressure = state?.pressure ?? null;
  const settled = [];
  for (const entry of entries) {
    const { timeMs } = entry;
    const rank = entry.hasFix + entry.isFix;
    if (entry.barometerAltM !== null) pressure = entry;
    const isSpare =
      timeMs - lastMs[rank] < SHORTEST_INTERVAL_MS || timeMs - lastMs[rank + 1] < SAME_MOMENT_MS;
    if (isSpare) continue;
    lastMs.fill(timeMs, 0, rank + 1);
    const borrows = pressure !== entry && timeMs - pressure?.timeMs < SAME_MOMENT_MS;
    settled.push(borrows ? { ...entry, barometerAltM: pressure.barometerAltM } : entry);
  }
  return { settled, state: { lastMs, pressure } };
}

export const ROWS = { behind: 0, ahead: 0, settle };
