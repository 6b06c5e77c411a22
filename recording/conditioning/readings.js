import { wrapLongitude } from '../../utils/geo.js';
import { SECOND_MS } from '../../utils/time.js';
import { isPossiblePressure } from '../../sensing/atmosphere.js';
import { MAX_SPEED_MS, POINT_ACCURACY_M } from '../limits.js';

// After this long without a reading, nothing is known of what happened in between.
export const SILENCE_S = 30;
// Points are sampled every second. Half of that leaves room for an uneven beat.
const SHORTEST_INTERVAL_MS = 500;
// From below the Dead Sea, with room for error, to above any balloon that carries a phone.
const ALTITUDES_M = { low: -1000, high: 50000 };
const SPEEDS_MS = { low: 0, high: MAX_SPEED_MS };
// Android reports an unknown heading as exactly 0, and a true one is almost never that.
const HEADINGS_DEG = { low: Number.MIN_VALUE, high: 360 };

const within = (value, { low, high }) =>
  typeof value === 'number' && value >= low && value <= high ? value : null;

/** A receiver with no position reports 0°, 0°. */
export const hasPosition = ({ lat, lon }) =>
  lat !== null &&
  lon !== null &&
  Math.abs(lat) <= 90 &&
  Math.abs(lon) <= 360 &&
  (lat !== 0 || lon !== 0);

export const isUsableFix = (sample) =>
  hasPosition(sample) && !(sample.accuracyM > POINT_ACCURACY_M || sample.accuracyM < 0);

/** Calls `read` for about one entry a second, and keeps what it gives. */
function sampled({ startMs, entries }, isWanted, read) {
  const readings = [];
  let lastMs = -Infinity;
  for (const entry of entries) {
    if (entry.timeMs - lastMs < SHORTEST_INTERVAL_MS || !isWanted(entry.sample)) continue;
    lastMs = entry.timeMs;
    readings.push(read(entry, (lastMs - startMs) / SECOND_MS));
  }
  return readings;
}

/** The fixes good enough to use, with null for each value that is missing or impossible. */
export const readFixes = (timeline) =>
  sampled(timeline, isUsableFix, ({ sample, arrival }, timeS) => ({
    timeS,
    arrival,
    lat: sample.lat,
    lon: wrapLongitude(sample.lon),
    altM: readAltitudeM(sample),
    speedMs: within(sample.speedMs, SPEEDS_MS),
    headingDeg: within(sample.headingDeg, HEADINGS_DEG),
    accuracyM: sample.accuracyM > 0 ? sample.accuracyM : null,
  }));

export const readAltitudeM = ({ altM, altAccuracyM }) =>
  altAccuracyM < 0 ? null : within(altM, ALTITUDES_M);

export const readPressures = (timeline) =>
  sampled(
    timeline,
    ({ pressureHpa }) => isPossiblePressure(pressureHpa),
    ({ sample }, timeS) => ({ timeS, pressureHpa: sample.pressureHpa }),
  );
