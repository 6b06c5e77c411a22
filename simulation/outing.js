import { RADIANS_PER_DEGREE, displace } from '../utils/geo.js';
import { carryPhone } from './outingPhone.js';
import { createRandom } from './random.js';

const ZERMATT = { lat: 46.02, lon: 7.75, altM: 1620 };
const TURN = 2 * Math.PI;

// One lap: 50 minutes up, a rest on top, 31 minutes down and a rest in the valley.
const LAP_M = 6000;
const SUMMIT_RISE_M = 420;
const UPHILL = { speedMs: 1, restS: 360 };
const DOWNHILL = { speedMs: 1.6, restS: 165 };
const STRIDE_ACCELERATION_MPS2 = 0.4;
// Even counts make the second half of the lap mirror the first, so that it closes.
const BENDS = [
  { perLap: 4, swingRad: 0.5 },
  { perLap: 14, swingRad: 0.7 },
  { perLap: 46, swingRad: 0.5 },
];
const DIPS = { perLap: 12, depthM: 14 };

/** The place one second's travel further on. */
export function advance(place, speedMs, headingDeg) {
  const heading = headingDeg * RADIANS_PER_DEGREE;
  return displace(place, speedMs * Math.sin(heading), speedMs * Math.cos(heading));
}

function riseAtM(laps) {
  const slopeM = SUMMIT_RISE_M * (1 - Math.abs(1 - 2 * (laps % 1)));
  return slopeM + DIPS.depthM * Math.sin((TURN * DIPS.perLap * laps) / 2) ** 2;
}

/** The true course of the hike, a second at a time. */
export function* mountainRoute({ seed = 1, durationS = Infinity, origin } = {}) {
  const random = createRandom(`route ${seed}`);
  const start = { ...ZERMATT, ...origin };
  const bends = BENDS.map((bend) => ({ ...bend, phase: random.between(0, TURN) }));
  const paceChange = random.wander(0.08, 90);
  let place = { lat: start.lat, lon: start.lon };
  let walkedM = 0;
  let speedMs = UPHILL.speedMs;
  let legsDone = 0;
  let restLeftS = 0;

  for (let second = 0; second <= durationS; second++) {
    const laps = walkedM / LAP_M;
    const heading = bends.reduce(
      (sum, { perLap, swingRad, phase }) => sum + swingRad * Math.sin(TURN * perLap * laps + phase),
      TURN * laps,
    );
    const headingDeg = (heading / RADIANS_PER_DEGREE + 360) % 360;
    yield { ...place, altM: start.altM + riseAtM(laps), speedMs, headingDeg };

    const leg = legsDone % 2 ? DOWNHILL : UPHILL;
    if (2 * laps >= legsDone + 1) {
      legsDone++;
      restLeftS = leg.restS;
    }
    const wantedMps = restLeftS-- > 0 ? 0 : leg.speedMs * (1 + paceChange());
    speedMs = Math.min(
      speedMs + STRIDE_ACCELERATION_MPS2,
      Math.max(speedMs - STRIDE_ACCELERATION_MPS2, wantedMps),
    );
    place = advance(place, speedMs, headingDeg);
    walkedM += speedMs;
  }
}

/** A winding mountain hike as a phone reports it: one sample a second, from 0 to `durationS`. */
export const mountainOuting = (options) => carryPhone(mountainRoute(options), options);
