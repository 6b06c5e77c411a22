import { AIR_SCALE_DEVIATION } from '../../../sensing/atmosphere.js';
import { medianOf } from '../median.js';
import { FASTEST_WEATHER_MPS } from './sensorFaults.js';

// A barometer in a cabin or a dry bag parts from GPS, and stays apart. GPS strays only for minutes.

// The most that the two can honestly part by, besides the weather.
const PARTING = { leastM: 20, perError: 2, perClimb: 3 * AIR_SCALE_DEVIATION };
// So many times as far is an aircraft, and needs no second look.
const PLAINLY = 3;
// Agreement counts once it has lasted this long, or through a climb of so many times the limit.
const PROOF = { durationS: 1200, climbPerLimit: 2 };

const summaryOf = (knots) => ({
  timeS: knots[knots.length >> 1].timeS,
  altM: medianOf(knots.map(({ barometer }) => barometer.altM)),
  excessM: medianOf(knots.map(({ gps, barometer }) => gps.altM - barometer.altM)),
});

/** Whether the barometer `isTrusted` over these knots, and how the sensors stood when last judged. */
export function judgeBarometer(before, knots, errorM) {
  const pairs = knots.filter(({ gps, barometer }) => gps?.biasM < PARTING.leastM && barometer);
  if (!pairs.length) return before;
  const quarter = Math.ceil(pairs.length / 4);
  const [early, late] = [pairs.slice(0, quarter), pairs.slice(-quarter)].map(summaryOf);
  const since = before.since ?? early;
  const limitM = PARTING.leastM + PARTING.perError * errorM;
  const climbM = ({ altM }) => Math.abs(altM - since.altM);
  const [earlyParting, lateParting] = [early, late].map(
    (now) =>
      Math.abs(now.excessM - since.excessM) /
      (limitM + PARTING.perClimb * climbM(now) + FASTEST_WEATHER_MPS * (now.timeS - since.timeS)),
  );
  if (lateParting > (earlyParting > 1 ? 1 : PLAINLY)) return { isTrusted: false, since: early };
  const isProved =
    Math.max(earlyParting, lateParting) < 1 &&
    (climbM(early) > PROOF.climbPerLimit * limitM || early.timeS - since.timeS > PROOF.durationS);
  return isProved ? { isTrusted: true, since: early } : { ...before, since };
}
