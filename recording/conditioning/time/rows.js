import { standardAltitudeM } from '../../../sensing/atmosphere.js';
import { screenFix } from '../../../sensing/screenFix.js';
import { screenPressureHpa } from '../../../sensing/screening.js';
import { clamp } from '../../../utils/clamp.js';
import { MAX_SPEED_MPS, POINT_ACCURACY_M } from '../../limits.js';
import { EMPTY_SAMPLE } from '../../sample.js';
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
const speedOf = (mps) => (mps !== null && mps < TRACE_MPS ? 0 : positive(mps, MAX_SPEED_MPS));

/** The sample with null for each value that is missing or impossible. */
export function entryOf(sample) {
  const fix = screenFix(sample);
  const { lat, lon, altM, speedMs, accuracyM, altAccuracyM } = fix ?? EMPTY_SAMPLE;
  const pressureHpa = screenPressureHpa(sample);
  return {
    timeMs: Math.round(sample.timeMs),
    hasFix: fix !== null,
    isFix: fix !== null && accuracyM <= POINT_ACCURACY_M,
    lat,
    lon,
    reportedMps: speedOf(speedMs),
    // Android reports an unknown heading as exactly 0.
    headingDeg: fix && positive(sample.headingDeg, 360),
    accuracyM: accuracyM && clamp(accuracyM, BEST_ACCURACY_M, WORST_ACCURACY_M),
    gpsAltM: altM,
    altAccuracyM: positive(altAccuracyM, WORST_ACCURACY_M),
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
