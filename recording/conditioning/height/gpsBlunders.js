import { medianOf } from '../median.js';
import { runInCount } from './coldStart.js';
import { withoutJumps } from './gpsJumps.js';
import { withoutRows } from './knots.js';
import { steadyRisesM } from './steadyClimbs.js';

// A receiver is cold after a silence. What is left of its error once it has run in fades fast.
const COLD = { afterS: 120, leastM: 20, fadeS: 20 };
// Accuracies sit at a floor that says little. Beyond this many times the usual, one is a confession.
const CONFESSED = { fromUsual: 2, biasPerM: 3 };

/** The height and bias of each knot whose good fixes can be believed. */
function believedOf(good) {
  const usualM = medianOf(good.map(({ gps }) => gps.accuracyM));
  const starts = good.flatMap(({ timeS }, at) =>
    timeS - good[at - 1]?.timeS < COLD.afterS ? [] : at,
  );
  const believed = new Map();
  starts.forEach((start, index) => {
    const knots = withoutJumps(good.slice(start, starts[index + 1]));
    const warmAt = runInCount(knots);
    const sizeM = COLD.leastM + Math.abs(knots[warmAt].gps.altM - knots[0].gps.altM);
    for (const knot of knots.slice(warmAt)) {
      const { altM, noiseM, accuracyM } = knot.gps;
      const coldM = sizeM * Math.exp((knots[warmAt].timeS - knot.timeS) / COLD.fadeS);
      const confessedM = CONFESSED.biasPerM * Math.max(0, accuracyM - CONFESSED.fromUsual * usualM);
      believed.set(knot, { altM, noiseM, biasM: coldM + confessedM });
    }
  });
  return believed;
}

function settle(batches, { from, to }) {
  const isGood = ({ gps }) => gps?.biasM === 0;
  const believed = believedOf(batches.flat().filter(isGood));
  const knots = batches
    .flat()
    .map((knot) => (isGood(knot) ? { ...knot, gps: believed.get(knot) ?? null } : knot));
  const risesM = steadyRisesM(knots);
  let at = batches.slice(0, from).flat().length;
  const settled = batches
    .slice(from, to)
    .map((batch) => batch.map(() => ({ ...knots[at], steadyM: risesM[at++] })));
  return { settled, state: null };
}

/** Drops the GPS heights that cannot be true from batches of knots, and gives each knot its `steadyM`. */
export const GPS_BLUNDERS = { behind: 2, ahead: 1, settle, asContext: withoutRows };
