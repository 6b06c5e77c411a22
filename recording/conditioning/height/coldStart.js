import { cumsum, greatest, range } from 'd3-array';

// A cold receiver's heights run to the truth, either faster than anyone climbs or ever more slowly.

// What is still going after this long is a balloon or a lift.
const LONGEST_S = 130;
// The fastest climb on foot. Each metre travelled above a stroll's pace may bring one more.
const STEEPEST = { climbMps: 0.45, strollMps: 0.7, margin: 1.2 };
// A run-in keeps this rate over so many knots, and twice running no more than this share of it.
const SLOWING = { leastMps: 0.3, knots: 4, kept: 0.75 };

const possibleM = (from, to) =>
  Math.max(
    STEEPEST.climbMps * (to.timeS - from.timeS),
    to.alongM - from.alongM - STEEPEST.strollMps * (to.timeS - from.timeS),
  );

const rateMps = (knots, from, to = from + SLOWING.knots) =>
  Math.abs(knots[to]?.gps.altM - knots[from]?.gps.altM) / (knots[to]?.timeS - knots[from]?.timeS);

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
      rateMps(knots, at) > SLOWING.kept * Math.max(SLOWING.leastMps, rateMps(knots, warmAt, at));
    if (!isOver || goesOn || climbM(at) <= STEEPEST.margin * reachM(at)) return warmAt;
    warmAt = at;
  }
}

function slowingCount(knots) {
  const slows = (at, later) =>
    rateMps(knots, at + later * SLOWING.knots) < SLOWING.kept ** later * rateMps(knots, at);
  let at = 0;
  while (rateMps(knots, at) > SLOWING.leastMps && slows(at, 1) && slows(at, 2)) at++;
  return at;
}

/** How many of a receiver's first knots are its run-in. */
export const runInCount = (knots) => Math.max(tooSteepCount(knots), slowingCount(knots));
