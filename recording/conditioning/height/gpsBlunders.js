import { greatest } from 'd3-array';

// GPS heights that nobody could have climbed: after a cold start, and in a leap that fades.

// The fastest climb on foot, and the steepest slope that anything faster than a walker takes.
const STEEPEST = { climbMps: 0.45, grade: 0.7, walkingMps: 1 };
// A leap stands clear of the noise. A longer climb than this is a balloon's or a lift's.
const LEAP = { leastM: 2, perError: 1.5, longestS: 60 };
// A leap that stops fading is waited out for as long as a brisk walker would take to climb it.
const PATIENCE_MPS = 0.3;
// A receiver is cold after a silence, and its heights then run to the truth within minutes.
const COLD = { afterS: 120, longestS: 160, settlesInS: 20 };

/** By how much the change of height between two knots is more than is possible. */
function excessM(from, to) {
  const elapsedS = to.timeS - from.timeS;
  const steepM = STEEPEST.grade * (to.alongM - from.alongM - STEEPEST.walkingMps * elapsedS);
  return Math.abs(to.gps.altM - from.gps.altM) - Math.max(STEEPEST.climbMps * elapsedS, steepM);
}

/** When the impossible part of a cold start is over, and the size of the gentler tail after it. */
function coldStart(first, knots) {
  const ahead = knots.filter(({ gps, timeS }) => gps && timeS >= first.timeS);
  const settled = greatest(ahead, (knot) => excessM(first, knot));
  const warmS = (settled.timeS - first.timeS > COLD.longestS ? first : settled).timeS;
  const [startM, nextM, laterM, lastM] = [0, 1.5, 3, 4.5].map(
    (spans) =>
      (ahead.find(({ timeS }) => timeS >= warmS + spans * COLD.settlesInS) ?? ahead.at(-1)).gps
        .altM,
  );
  // A climb that goes on at the same rate was real all along.
  const oddM = Math.min(Math.abs(nextM - startM), Math.abs(nextM - startM - (lastM - laterM)));
  return { warmS, tailM: 2 * oddM };
}

function followLeap({ leap, changed }, knot, steepS, errorM) {
  const { timeS, gps } = knot;
  const riseM = gps.altM - changed.gps.altM;
  if (!leap && !(steepS && Math.abs(riseM) > LEAP.leastM + LEAP.perError * errorM)) return null;
  leap ??= { fromM: changed.gps.altM, sign: Math.sign(riseM), sinceS: timeS };
  const offM = leap.sign * (gps.altM - leap.fromM);
  const isGrowing = riseM * leap.sign > 0 && steepS >= timeS - leap.sinceS;
  if (isGrowing && steepS > LEAP.longestS) return null;
  if (isGrowing || offM < leap.offM) leap = { ...leap, offM, untilS: timeS + offM / PATIENCE_MPS };
  return timeS < leap.untilS ? leap : null;
}

/** What is known of the receiver after this knot, which has a GPS height and is among `knots`. */
export function followReceiver(before, knot, knots, errorM) {
  const { timeS, gps } = knot;
  // A repeated height is no news, so the next change has had all that time to come about.
  const changed = gps.altM === before?.changed.gps.altM ? before.changed : knot;
  if (!before || timeS - before.timeS > COLD.afterS)
    return { timeS, changed, cold: coldStart(knot, knots), steepS: 0, leap: null };
  const { cold } = before;
  const isSteep = timeS > cold.warmS && excessM(before.changed, knot) > 0;
  const steepS = isSteep ? before.steepS + timeS - before.timeS : 0;
  return { timeS, changed, cold, steepS, leap: followLeap(before, knot, steepS, errorM) };
}

/** The knot's GPS height with the bias that it may have, or null if it is a blunder. */
export function believedGps({ altM, noiseM, biasM }, { timeS, cold, leap }) {
  if (leap || timeS < cold.warmS) return null;
  const tailM = cold.tailM * Math.exp((cold.warmS - timeS) / COLD.settlesInS);
  return { altM, noiseM, biasM: biasM + tailM };
}
