import { greatest } from 'd3-array';
import { clamp } from '../../../utils/clamp.js';

const STEEPEST = { climbMps: 0.7, grade: 0.7 };
const LEAP = { fadesInS: 300, longestS: 60 };
const COLD = { afterS: 120, longestS: 150, usualM: 12, settlesInS: 20 };

const excessM = (from, to) =>
  Math.abs(to.gps.altM - from.gps.altM) -
  Math.max(STEEPEST.climbMps * (to.timeS - from.timeS), STEEPEST.grade * (to.alongM - from.alongM));

function coldStart(knots, first) {
  const early = knots.filter(
    ({ timeS }) => timeS >= first.timeS && timeS < first.timeS + COLD.longestS,
  );
  const warm = greatest(early, (knot) => excessM(first, knot));
  return {
    coldM: COLD.usualM + Math.abs(warm.gps.altM - first.gps.altM),
    settlesInS: Math.max(COLD.settlesInS, 0.7 * (warm.timeS - first.timeS)),
    leapM: 0,
    soaringS: 0,
  };
}

function follow(before, knot) {
  const elapsedS = knot.timeS - before.timeS;
  const riseM = knot.gps.altM - before.changed.gps.altM;
  let leapM = before.leapM * Math.exp(-elapsedS / LEAP.fadesInS);
  const returns = riseM * leapM < 0;
  const leaps = !returns && Math.abs(riseM) > before.coldM && excessM(before.changed, knot) > 0;
  const soaringS = clamp(before.soaringS + (leaps ? elapsedS : -elapsedS), 0, 2 * LEAP.longestS);
  if (leaps || returns) leapM += riseM;
  if ((returns && riseM * leapM > 0) || soaringS > LEAP.longestS) leapM = 0;
  const { settlesInS } = before;
  return { coldM: before.coldM * Math.exp(-elapsedS / settlesInS), settlesInS, leapM, soaringS };
}

export function withBlunders(knots, memory) {
  const withGps = knots.filter(({ gps }) => gps);
  return knots.map((knot) => {
    const { timeS, alongM, gps } = knot;
    if (!gps) return { ...knot, blunderM: 0, blunders: memory };
    const isCold = !memory || timeS - memory.timeS > COLD.afterS;
    const changed = memory?.changed.gps.altM === gps.altM ? memory.changed : { timeS, alongM, gps };
    memory = { ...(isCold ? coldStart(withGps, knot) : follow(memory, knot)), timeS, changed };
    return { ...knot, blunderM: memory.coldM + Math.abs(memory.leapM), blunders: memory };
  });
}
