import { HOUR_MS, MINUTE_MS } from '../utils/time.js';
import { LEVEL_HPA_PER_M } from '../sensing/atmosphere.js';

// Tells when the phone may be in a pressurised cabin, whose air says nothing of the weather.

// Faster than road traffic: an aircraft, or a train that is sealed like one.
const FLYING_MS = 70;
// No weather and no heat wave leaves this much more pressure than the GPS height calls for.
const CABIN_EXCESS_HPA = 120;
// Without a fix, take-off shows as a climb that gets 900 m ahead of a strong walker.
const CABIN_CLIMB_HPA = 900 * LEVEL_HPA_PER_M;
const WALKER_HPA_PER_MS = (900 * LEVEL_HPA_PER_M) / HOUR_MS;
// A gap may hide a take-off, however long it is.
const TAKE_OFF_MS = 15 * MINUTE_MS;
// Cabins are kept below 8,000 ft, at 753 hPa or more.
const LOWEST_CABIN_HPA = 740;
const LONGEST_FLIGHT_MS = 19 * HOUR_MS;

export const ON_THE_GROUND = { inside: false, leadHpa: 0 };

export function followCabin(cabin, previous, minute) {
  const { levelHpa, pressureHpa, place, gps } = minute;
  const elapsedMs = minute.timeMs - previous.timeMs;
  const boarded = { inside: true, topHpa: levelHpa, flownMs: 0 };
  if (place) {
    return place.speedMs > FLYING_MS || gps?.reducedHpa > CABIN_EXCESS_HPA
      ? boarded
      : ON_THE_GROUND;
  }
  if (pressureHpa < LOWEST_CABIN_HPA) return ON_THE_GROUND;

  if (cabin.inside) {
    const [topHpa, flownMs] = [Math.min(cabin.topHpa, levelHpa), cabin.flownMs + elapsedMs];
    const landing = levelHpa - topHpa > CABIN_CLIMB_HPA || flownMs > LONGEST_FLIGHT_MS;
    return landing ? ON_THE_GROUND : { inside: true, topHpa, flownMs };
  }
  const walkedHpa = WALKER_HPA_PER_MS * Math.min(elapsedMs, TAKE_OFF_MS);
  const leadHpa = Math.max(0, cabin.leadHpa + previous.levelHpa - levelHpa - walkedHpa);
  return leadHpa > CABIN_CLIMB_HPA ? boarded : { inside: false, leadHpa };
}
