import { HOUR_MS } from '../utils/time.js';
import { tideChangeHpa } from './tide.js';

const T = (name, value) => Number(globalThis.TUNE?.[name] ?? value);
// The fall in 3 hours that raises an alert, by sensitivity.
const STORM_FALL_HPA = { low: 5.5, normal: 4, high: 3 };
const EASED_SHARE = T('eased', 0.6);
const EASED_MS = T('easedH', 3) * HOUR_MS;

/**
 * The storm episode after a new `change` (see recentChange), or null outside one.
 * An episode is `{ alert: { timeMs, changeHpa }, fallingMs, dismissed }`.
 */
export function followStorm(episode, { change, place, timeMs, sensitivity }) {
  const thresholdHpa = STORM_FALL_HPA[sensitivity] ?? STORM_FALL_HPA.normal;
  const fallHpa = tideChangeHpa(place, change.fromMs, change.toMs) - change.changeHpa;
  if (episode && timeMs - episode.fallingMs <= EASED_MS) {
    return fallHpa >= EASED_SHARE * thresholdHpa ? { ...episode, fallingMs: timeMs } : episode;
  }
  if (fallHpa - T('margin', 0) * change.errorHpa < thresholdHpa) return null;
  return { alert: { timeMs, changeHpa: change.changeHpa }, fallingMs: timeMs, dismissed: false };
}
