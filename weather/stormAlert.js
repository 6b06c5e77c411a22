import { HOUR_MS } from '../utils/time.js';
import { tideChangeHpa } from './tide.js';

// The fall within 3 hours, tide apart, that raises an alert at each sensitivity.
const STORM_FALL_HPA = { low: 5.5, normal: 4, high: 3 };
// An uncertain fall is underestimated, and a missed storm costs more than an early alert, so this
// share of its error counts towards it.
const BENEFIT_OF_DOUBT = 0.5;
// An episode lasts until the fall is surely below this share of the threshold,
const EASED_SHARE = 0.6;
// and until the fall that raised it has left the tendency's 3 hours,
const SHORTEST_EPISODE_MS = 4 * HOUR_MS;
// unless nothing has been seen of it for this long.
const FORGOTTEN_MS = 6 * HOUR_MS;

/**
 * The storm episode after a new `change` (see recentChange), or null outside one. An episode is
 * `{ alert, startMs, fallingMs, dismissed }`, where `fallingMs` is when it was last seen falling.
 */
export function followStorm(episode, { change, place, timeMs, sensitivity }) {
  const { changeHpa, errorHpa, missingS } = change;
  const thresholdHpa = STORM_FALL_HPA[sensitivity] ?? STORM_FALL_HPA.normal;
  const easedHpa = EASED_SHARE * thresholdHpa;
  const fallHpa = tideChangeHpa(place, change.fromMs, change.toMs) - changeHpa;

  if (episode && timeMs - episode.fallingMs <= FORGOTTEN_MS) {
    const steeperHpa = Math.max(fallHpa, -changeHpa);
    if (steeperHpa >= easedHpa) return { ...episode, fallingMs: timeMs };
    const hasEased = !missingS && steeperHpa + errorHpa < easedHpa;
    return hasEased && timeMs - episode.startMs >= SHORTEST_EPISODE_MS ? null : episode;
  }

  // The barometer itself must be falling too, in case today's tide is weaker than usual.
  if (-changeHpa < easedHpa || fallHpa + BENEFIT_OF_DOUBT * errorHpa < thresholdHpa) return null;
  return { alert: { timeMs, changeHpa }, startMs: timeMs, fallingMs: timeMs, dismissed: false };
}
