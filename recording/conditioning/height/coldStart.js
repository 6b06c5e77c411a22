import { cumsum, greatest, range } from 'd3-array';

// A cold receiver's heights run to the truth, either faster than anyone climbs or ever more slowly.

// What is still going after this long is a balloon or a lift.
const LONGEST_S = 130;
// The fastest climb on foot. Each metre travelled above a stroll's pace may bring one more.
const STEEPEST = { climbMps: 0.45, strollMps: 0.7, margin: 1.2 };
// A run-in gains this much in so many knots, and twice running keeps no more than this share.
const SLOWING = { leastM: 6, knots: 4, kept: 0.75 };

const possibleM = (from, to) =>
  Math.max(
    STEEPEST.climbMps * (to.timeS - from.timeS),
    to.alongM - from.alongM - STEEPEST.strollMps * (to.timeS - from.timeS),
  );

const gainM = (knots, at) => Math.abs(knots[at + SLOWING.knots]?.gps.altM - knots[at]?.gps.altM);

function tooSteepCount(knots) {
  const early = knots.filter(({ timeS }) => timeS - knots[0].timeS < 1.5 * LONGEST_S);
  const reachesM = cumsum(early, (knot, at) => at && possibleM(early[at - 1], knot));
  let warmAt = 0;
  for (;;) {
    const climbM = (at) => Math.abs(early[at].gps.altM - early[warmAt].gps.altM);
    const reachM = (at) => reachesM[at] - reachesM[warmAt];
    const at = greatest(range(warmAt, early.length), (at) => climbM(at) - reachM(at));
    const isOver = early[at - 1]?.timeS - early[0].timeS < LONGEST_S;
    const goesOn =
      gainM(knots, at) >
      SLOWING.kept * Math.max(SLOWING.leastM, (SLOWING.knots * climbM(at)) / (at - warmAt));
    if (!isOver || goesOn || climbM(at) <= STEEPEST.margin * reachM(at)) return warmAt;
    warmAt = at;
  }
}

function slowingCount(knots) {
  const slows = (at, later) =>
    gainM(knots, at + later * SLOWING.knots) < SLOWING.kept ** later * gainM(knots, at);
  let at = 0;
  while (gainM(knots, at) > SLOWING.leastM && slows(at, 1) && slows(at, 2)) at++;
  return at;
}

/** How many of a receiver's first knots are its run-in. */
export const runInCount = (knots) => Math.max(tooSteepCount(knots), slowingCount(knots));
