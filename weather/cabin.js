import { LEVEL_HPA_PER_M } from '../sensing/atmosphere.js';
import { haversineM } from '../utils/geo.js';
import { HOUR_MS } from '../utils/time.js';

// Tells when the phone is in a pressurised cabin, whose air says nothing of the weather. Only GPS
// can: by pressure alone, a take-off is a cable car.

// Faster than road traffic: an aircraft, or a train that is sealed like one.
const FLYING_MPS = 70;
// No weather and no heat wave leaves this much more pressure than the GPS height calls for.
const CABIN_EXCESS_HPA = 120;
// With no more fixes, the flight ends when the cabin has come down this far, or none lasts longer.
const LANDING_HPA = 900 * LEVEL_HPA_PER_M;
const LONGEST_FLIGHT_MS = 19 * HOUR_MS;
// Over this distance the pressure differs as much as a storm changes it.
const OTHER_WEATHER_M = 300_000;

/** The flight `{ timeMs, topHpa }` that the minute is part of, or null on the ground. */
export function followCabin(cabin, { timeMs, levelHpa, place, gps }) {
  if (place) {
    const isFlying = place.speedMs > FLYING_MPS || gps?.reducedHpa > CABIN_EXCESS_HPA;
    return isFlying ? { timeMs, topHpa: levelHpa } : null;
  }
  if (!cabin || timeMs - cabin.timeMs > LONGEST_FLIGHT_MS) return null;
  const topHpa = Math.min(cabin.topHpa, levelHpa);
  return levelHpa - topHpa > LANDING_HPA ? null : { ...cabin, topHpa };
}

/** Whether the phone has turned up under other weather. Either place may be null. */
export const hasTravelled = (spot, place) =>
  Boolean(spot && place) && haversineM(spot, place) > OTHER_WEATHER_M;
