import { MINUTE_MS } from '../utils/time.js';
import { currentEstimate, lastReadingMs } from './barometer.js';
import { readOut } from './readOut.js';
import { since } from './readings.js';

// Raise this when the barometer's data changes shape: an older snapshot then starts afresh.
const VERSION = 1;
// The open minute, and the reading before it under the weather watch.
const KEPT_READINGS_MS = 1.5 * MINUTE_MS;

/** The barometer as text of a bounded size. */
export function toSnapshot(barometer) {
  const fromMs = lastReadingMs(barometer) - KEPT_READINGS_MS;
  const { pressures, fixes, suspect } = barometer.readings;
  const readings = { pressures: since(pressures, fromMs), fixes: since(fixes, fromMs), suspect };
  return JSON.stringify({ version: VERSION, barometer: { ...barometer, readings } });
}

const holdsNoNaN = (value) =>
  typeof value === 'object'
    ? Object.values(value ?? {}).every(holdsNoNaN)
    : value !== undefined && !Number.isNaN(value);

/** The barometer in a snapshot, or null if there is none or it doesn't work. */
export function fromSnapshot(text) {
  try {
    const { version, barometer } = JSON.parse(text);
    const estimate = currentEstimate(barometer);
    const trial = [estimate.filter, readOut(barometer, estimate, lastReadingMs(barometer))];
    return version === VERSION && holdsNoNaN(trial) ? barometer : null;
  } catch {
    return null;
  }
}
