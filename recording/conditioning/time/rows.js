import { screenGpsHeightM, screenPressureHpa } from '../../../sensing/screening.js';
import { wrapLongitude } from '../../../utils/geo.js';
import { MAX_SPEED_MS } from '../../limits.js';
import { hasPosition, isUsableFix } from '../../sample.js';

// Thousands of years from now, and still far from the last moment that a Date can hold.
const FARTHEST_TIME_MS = 1e14;
// Points are sampled every second. Half of that leaves room for an uneven beat.
const SHORTEST_INTERVAL_MS = 500;
// A pressure belongs to a fix that is this close in time.
const SAME_MOMENT_MS = 1200;

export const isTime = (timeMs) => timeMs !== null && Math.abs(timeMs) < FARTHEST_TIME_MS;

const positive = (value, most) => (value > 0 && value <= most ? value : null);

/** The sample with null for each value that is missing or impossible. */
export function entryOf(sample) {
  const hasFix = hasPosition(sample);
  return {
    timeMs: Math.round(sample.timeMs),
    hasFix,
    isFix: isUsableFix(sample),
    lat: hasFix ? sample.lat : null,
    lon: hasFix ? wrapLongitude(sample.lon) : null,
    reportedMps: sample.speedMs === 0 ? 0 : positive(sample.speedMs, MAX_SPEED_MS),
    // Android reports an unknown heading or accuracy as exactly 0.
    headingDeg: positive(sample.headingDeg, 360),
    accuracyM: positive(sample.accuracyM, Number.MAX_VALUE),
    altAccuracyM: positive(sample.altAccuracyM, Number.MAX_VALUE),
    gpsAltM: hasFix ? screenGpsHeightM(sample) : null,
    pressureHpa: screenPressureHpa(sample),
  };
}

/** About a row a second: each fix with the pressure of its moment, and pressures where no fix is. */
function settle(entries, { from, to, state }) {
  let { rowMs, fixMs, pressure } = state ?? { rowMs: null, fixMs: null, pressure: null };
  const isSince = (thenMs, timeMs, spanMs) => thenMs !== null && timeMs - thenMs < spanMs;
  const settled = [];
  for (let index = from; index < to; index++) {
    const entry = entries[index];
    const { timeMs, isFix } = entry;
    if (entry.pressureHpa !== null) pressure = entry;
    const isSpare = isFix
      ? timeMs === rowMs || isSince(fixMs, timeMs, SHORTEST_INTERVAL_MS)
      : isSince(fixMs, timeMs, SAME_MOMENT_MS) ||
        isSince(rowMs, timeMs, entry.hasFix ? 1 : 2 * SHORTEST_INTERVAL_MS - 100);
    if (isSpare) continue;
    rowMs = timeMs;
    if (isFix) fixMs = timeMs;
    const borrows = pressure !== entry && isSince(pressure?.timeMs ?? null, timeMs, SAME_MOMENT_MS);
    settled.push(borrows ? { ...entry, pressureHpa: pressure.pressureHpa } : entry);
  }
  return { settled, state: { rowMs, fixMs, pressure } };
}

export const ROWS = { behind: 0, step: 30, ahead: 0, settle };
