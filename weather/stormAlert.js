import { HOUR_MS } from '../utils/time.js';
import { tideChangeHpa } from './tide.js';

// The fall within 3 hours, tide apart, that raises an alert at each sensitivity.
const STORM_FALL_HPA = { low: 5.5, normal: 4, high: 3 };
// An episode ends only when the fall has stayed well short of that for a whole tendency's span.
const EASED_SHARE = 0.6;
const EASED_MS = 3 * HOUR_MS;

/**
 * The storm episode after a new `change` (see recentChange), or null outside one. An episode is
 * `{ alert: { timeMs, changeHpa }, fallingMs, dismissed }`; `fallingMs` is when it last fell hard.
 */
export function followStorm(episode, { change, place, timeMs, sensitivity }) {
  const thresholdHpa = STORM_FALL_HPA[sensitivity];
  const fallHpa = tideChangeHpa(place, change.fromMs, change.toMs) - change.changeHpa;
  if (episode && timeMs - episode.fallingMs <= EASED_MS) {
    return fallHpa >= EASED_SHARE * thresholdHpa ? { ...episode, fallingMs: timeMs } : episode;
  }
  const alert = { timeMs, changeHpa: change.changeHpa };
  return fallHpa >= thresholdHpa ? { alert, fallingMs: timeMs, dismissed: false } : null;
}
