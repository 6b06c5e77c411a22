import { haversineM } from '../utils/geo.js';
import { HOUR_MS, MINUTE_MS } from '../utils/time.js';
import { LEVEL_HPA_PER_M } from './atmosphere.js';

// A phone lying under trees reports up to about 0.5 m/s.
const WALKING_MS = 0.7;
// Two fixes of one spot differ by less than this many times their stated accuracy.
const SAME_PLACE_ACCURACIES = 2;
const SAME_PLACE_FLOOR_M = 12;
// Without a fix to say so, a phone that was silent for longer may be anywhere.
const LONGEST_BLIND_GAP_MS = 75 * MINUTE_MS;

// Faster than road traffic: an aircraft, or a train that is sealed like one.
const FLYING_MS = 70;
// A cabin climbs to about 2,000 m in 20 minutes; on foot this much takes hours.
const CABIN_CLIMB_HPA = 900 * LEVEL_HPA_PER_M;
const CABIN_CLIMB_MS = 15 * MINUTE_MS;
const LONGEST_FLIGHT_MS = 19 * HOUR_MS;

/** Whether the phone has left `spot`, the place where it last came to rest. */
export function hasMoved(spot, place, elapsedMs) {
  if (!spot || !place) return elapsedMs > LONGEST_BLIND_GAP_MS || place?.speedMs > WALKING_MS;
  const doubtM = SAME_PLACE_ACCURACIES * Math.max(spot.accuracyM, place.accuracyM);
  return (
    place.speedMs > WALKING_MS || haversineM(spot, place) > Math.max(SAME_PLACE_FLOOR_M, doubtM)
  );
}

/**
 * Follows whether the phone may be in a pressurised cabin, whose air tells nothing of the weather.
 * `climbHpa` is the climb made faster than legs can, and `until` is set while in a cabin.
 */
export function followCabin(cabin, previous, minute) {
  const { timeMs, levelHpa, place, gps } = minute;
  const elapsedMs = Math.min(timeMs - previous.timeMs, CABIN_CLIMB_MS);
  const climbHpa = Math.max(
    0,
    cabin.climbHpa + previous.levelHpa - levelHpa - (CABIN_CLIMB_HPA * elapsedMs) / HOUR_MS,
  );
  const flying = place?.speedMs > FLYING_MS;
  if (gps && !flying && !isCabinAir(gps)) return ON_THE_GROUND;
  if (cabin.until) {
    const topHpa = Math.min(cabin.until.topHpa, levelHpa);
    const landed = levelHpa - topHpa > CABIN_CLIMB_HPA || timeMs > cabin.until.timeMs;
    if (!landed) return { climbHpa: 0, until: { ...cabin.until, topHpa } };
  }
  const inCabin = flying || gps !== null || climbHpa > CABIN_CLIMB_HPA;
  const until = inCabin ? { timeMs: timeMs + LONGEST_FLIGHT_MS, topHpa: levelHpa } : null;
  return { climbHpa, until };
}

export const ON_THE_GROUND = { climbHpa: 0, until: null };

// No weather and no heat wave puts the reduced pressure this far above standard.
const CABIN_EXCESS_HPA = 120;
const isCabinAir = (gps) => gps.reducedHpa > CABIN_EXCESS_HPA;
