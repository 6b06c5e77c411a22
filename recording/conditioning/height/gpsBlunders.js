import { greatest } from 'd3-array';

// GPS heights that nobody could have climbed: after a cold start, and in a leap that fades.
// A blunder's heights are dropped until `untilS`. Its gentler tail only makes them noisier.

// The fastest climb on foot, and the steepest slope that anything faster than a walker takes.
const STEEPEST = { climbMps: 0.45, grade: 0.7, walkingMps: 1 };
// A leap stands clear of the noise. One that stops fading is waited out for as long as a brisk
// walker would take to climb it. A longer steep climb than this is a balloon's or a lift's.
const LEAP = { leastM: 10, perError: 1.5, patienceMps: 0.3, longestS: 60 };
// A receiver is cold after a silence, and its heights then run to the truth within minutes.
const COLD = { afterS: 120, longestS: 160, usualM: 20 };
// The tail is as large as the blunder, and fades in a share of the time that the blunder lasted.
const TAIL = { leastS: 15, share: 0.3 };

/** By how much the change of height between two knots is more than is possible. */
function excessM(from, to) {
  const elapsedS = to.timeS - from.timeS;
  const steepM = STEEPEST.grade * (to.alongM - from.alongM - STEEPEST.walkingMps * elapsedS);
  return Math.abs(to.gps.altM - from.gps.altM) - Math.max(STEEPEST.climbMps * elapsedS, steepM);
}

function coldStart(first, knots) {
  const ahead = knots.filter(({ gps, timeS }) => gps && timeS >= first.timeS);
  const settled = greatest(ahead, (knot) => excessM(first, knot));
  const warm = settled.timeS - first.timeS > COLD.longestS ? first : settled;
  const sizeM = COLD.usualM + Math.abs(warm.gps.altM - first.gps.altM);
  return { sinceS: first.timeS, untilS: warm.timeS, sizeM, sign: 0 };
}

/** `calm` is the knot from which the heights have been changing impossibly fast, or else this one. */
function followBlunder(before, { timeS, gps }, calm, errorM) {
  let { blunder } = before;
  const steepM = gps.altM - calm.gps.altM;
  const isSoaring = steepM !== 0 && before.timeS - calm.seenS > LEAP.longestS;
  if (before.timeS >= blunder.untilS) {
    if (isSoaring || Math.abs(steepM) < LEAP.leastM + LEAP.perError * errorM) return blunder;
    blunder = { sinceS: timeS, sizeM: 0, fromM: calm.gps.altM, sign: Math.sign(steepM) };
  }
  if (!blunder.sign) return blunder;
  const offM = blunder.sign * (gps.altM - blunder.fromM);
  const isGrowing = calm.seenS < blunder.sinceS && offM > blunder.sizeM;
  if (isGrowing && isSoaring) return { ...blunder, untilS: timeS, sizeM: 0 };
  if (!isGrowing && offM >= blunder.offM) return blunder;
  const untilS = timeS + Math.max(offM / LEAP.patienceMps, steepM ? 1 : 0);
  return { ...blunder, offM, untilS, sizeM: Math.max(blunder.sizeM, offM) };
}

/** What is known of the receiver after this knot, which has a GPS height and is among `knots`. */
export function followReceiver(before, knot, knots, errorM) {
  const { timeS, gps } = knot;
  // A repeated height is no news, so the next change has had all that time to come about.
  const changed = gps.altM === before?.changed.gps.altM ? before.changed : knot;
  const isCold = !before || timeS - before.timeS > COLD.afterS;
  const calm = isCold || excessM(before.changed, knot) <= 0 ? { seenS: timeS, gps } : before.calm;
  const blunder = isCold ? coldStart(knot, knots) : followBlunder(before, knot, calm, errorM);
  return { timeS, changed, calm, blunder };
}

/** The knot's GPS height with the bias that it may have, or null if it is a blunder. */
export function believedGps(
  { altM, noiseM, biasM },
  { timeS, blunder: { sinceS, untilS, sizeM } },
) {
  if (timeS < untilS) return null;
  const fadesInS = TAIL.leastS + TAIL.share * (untilS - sinceS);
  return { altM, noiseM, biasM: biasM + sizeM * Math.exp((untilS - timeS) / fadesInS) };
}
