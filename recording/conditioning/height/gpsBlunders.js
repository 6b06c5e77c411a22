import { greatest } from 'd3-array';

// GPS heights that nobody could have climbed: after a cold start, and in a leap that fades.
// A blunder's heights are dropped until `untilS`. Its gentler tail only makes them noisier.

// The fastest climb on foot, and the steepest slope that anything faster than a walker takes.
const STEEPEST = { climbMps: 0.45, grade: 0.7, walkingMps: 1 };
// A leap stands clear of the noise, and is over once it has stopped fading for a while. A steep
// climb that goes on for longer than `longestS` is a balloon's or a lift's.
const LEAP = { leastM: 15, patienceS: 240, longestS: 60 };
// A receiver is cold after a silence, and its heights then run to the truth within minutes.
const COLD = { afterS: 120, longestS: 180 };
// The longer a blunder lasted, the more of it may be left, and the more slowly that fades.
const TAIL = { leastS: 15, share: 0.3, sizeMps: 1.4 };

/** By how much the change of height between two knots is more than is possible. */
function excessM(from, to) {
  const elapsedS = to.timeS - from.timeS;
  const steepM = STEEPEST.grade * (to.alongM - from.alongM - STEEPEST.walkingMps * elapsedS);
  return Math.abs(to.gps.altM - from.gps.altM) - Math.max(STEEPEST.climbMps * elapsedS, steepM);
}

function coldStart(first, knots) {
  const { timeS: sinceS } = first;
  const isEarly = ({ timeS }) => timeS - sinceS < COLD.longestS;
  let ahead = knots.filter(
    (knot) => knot.gps?.biasM === 0 && knot.timeS >= sinceS && isEarly(knot),
  );
  for (let warm = first; ;) {
    const next = greatest(ahead, (knot) => excessM(warm, knot));
    if (next === warm) return { sinceS, untilS: warm.timeS, sign: 0 };
    // Still going when any receiver would be warm, so it is no cold start.
    if (!isEarly({ timeS: next.timeS + TAIL.leastS })) return { sinceS, untilS: sinceS, sign: 0 };
    warm = next;
    ahead = ahead.slice(ahead.indexOf(warm));
  }
}

/** `calm` is the knot from which the heights have been changing impossibly fast, or else this one. */
function followBlunder(before, { timeS, gps }, calm) {
  let { blunder } = before;
  const steepM = gps.altM - calm.gps.altM;
  const isSoaring = steepM !== 0 && before.timeS - calm.timeS > LEAP.longestS;
  if (before.timeS >= blunder.untilS) {
    if (isSoaring || Math.abs(steepM) < LEAP.leastM) return blunder;
    blunder = { sinceS: timeS, offM: 0, fromM: calm.gps.altM, sign: Math.sign(steepM) };
  }
  if (!blunder.sign) return blunder;
  const offM = blunder.sign * (gps.altM - blunder.fromM);
  const isGrowing = calm.timeS < blunder.sinceS && offM > blunder.offM;
  if (isGrowing && isSoaring) return { ...blunder, sinceS: timeS, untilS: timeS };
  if (!isGrowing && offM >= blunder.offM) return blunder;
  const untilS = timeS + (offM > 0 ? LEAP.patienceS : 0);
  return { ...blunder, offM, untilS };
}

/** What is known of the receiver after this knot, which has a GPS height and is among `knots`. */
export function followReceiver(before, knot, knots) {
  const { timeS, alongM, gps } = knot;
  const isCold = !before || timeS - before.timeS > COLD.afterS;
  const calm = isCold || excessM(before, knot) <= 0 ? { timeS, gps } : before.calm;
  const blunder = isCold ? coldStart(knot, knots) : followBlunder(before, knot, calm);
  return { timeS, alongM, gps, calm, blunder };
}

/** The knot's GPS height with the bias that it may have, or null if it is a blunder. */
export function believedGps({ altM, noiseM }, { timeS, blunder: { sinceS, untilS } }) {
  if (timeS < untilS) return null;
  const fadesInS = TAIL.leastS + TAIL.share * (untilS - sinceS);
  return { altM, noiseM, biasM: TAIL.sizeMps * fadesInS * Math.exp((untilS - timeS) / fadesInS) };
}
