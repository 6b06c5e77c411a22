import { runningMedian, runsWhere } from './series.js';

// GPS goes astray for minutes among walls. A barometer that is wrong stays wrong for longer.
const GPS_ASTRAY = { longestS: 300, shareOfOuting: 1 / 6 };
// The most that the two can honestly part by: GPS in a street, a hot day, a storm, a deep low.
const PARTING = { leastM: 40, perError: 5, perClimb: 0.12, perSecondM: 30 / 3600, everM: 600 };
// They are compared over about 2, 10 and 40 minutes.
const LAGS_KNOTS = [4, 20, 80];
// Five minutes. A shorter agreement beside a disagreement is chance.
const SHORTEST_AGREEMENT_KNOTS = 10;

/**
 * Compares knots of `{ timeS, pressureM, excessM }`, the last being GPS height less pressure
 * height. Gives the `stretches` in which the barometer follows the land (not so in a cabin or a dry
 * bag), and the knots as `believed`, with GPS's brief blunders taken out.
 */
export function compareSensors(knots, errorM) {
  const timesS = knots.map(({ timeS }) => timeS);
  const reachS = Math.min(
    GPS_ASTRAY.longestS,
    GPS_ASTRAY.shareOfOuting * (timesS.at(-1) - timesS[0]),
  );
  const lastingM = runningMedian(
    timesS,
    knots.map(({ excessM }) => excessM),
    () => reachS,
  );
  const noiseM = Math.max(PARTING.leastM, PARTING.perError * errorM);
  const agrees = knots.map(
    ({ excessM, pressureM }) =>
      Math.abs(excessM) < PARTING.everM + PARTING.perClimb * Math.abs(pressureM),
  );

  function part(first, last) {
    const limitM =
      noiseM +
      PARTING.perClimb * Math.abs(knots[last].pressureM - knots[first].pressureM) +
      PARTING.perSecondM * (timesS[last] - timesS[first]);
    return Math.abs(lastingM[last] - lastingM[first]) > limitM;
  }

  for (const lag of LAGS_KNOTS) {
    for (const { from, to } of runsWhere(agrees)) {
      for (let first = from; first < to; first++) {
        const last = Math.min(first + lag, to - 1);
        if (part(first, last)) agrees.fill(false, first, last + 1);
      }
    }
  }

  const blunderM = PARTING.perError * errorM;
  return {
    stretches: runsWhere(agrees).filter(
      ({ from, to }) => to - from >= Math.min(SHORTEST_AGREEMENT_KNOTS, knots.length),
    ),
    believed: knots.map((knot, at) =>
      Math.abs(knot.excessM - lastingM[at]) > blunderM ? { ...knot, excessM: lastingM[at] } : knot,
    ),
  };
}
