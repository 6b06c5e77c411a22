import { greatest, sum } from 'd3-array';
import {
  AIR_SCALE_DEVIATION,
  LEVEL_HPA_PER_M,
  WEATHER_TREND,
} from '../../../sensing/atmosphere.js';
import { createFilter, observe } from '../../../sensing/kalman.js';
import { FASTEST_WEATHER_MPS } from '../../../sensing/stuckSensor.js';
import { clamp } from '../../../utils/clamp.js';
import { HOUR_S } from '../../../utils/time.js';
import { medianOf } from '../median.js';

// GPS height exceeds the barometer's by a level, which drifts with the weather, and by the share of
// each climb that warm or cold air adds. These three are fitted to a comparison a minute.

const COMPARED_KNOTS = 12;
// Older comparisons count for less and less, as the weather's trend changes.
export const MEMORY_S = 1.5 * HOUR_S;
const WEATHER_MPS = WEATHER_TREND.deviationHpaPerH / LEVEL_HPA_PER_M / HOUR_S;
// Air changes a climb by a tenth at most.
export const MOST_AIR_SHARE = 0.1;
// GPS errors last for minutes, so a comparison is worth less than its difference from the next shows.
const ERROR = { leastM: 2, perChange: 2.5, usualChangesM: [2, 3] };
// A comparison this far from the fit counts for nothing.
const OUTLIER = { leastM: 12, perError: 1.5 };
const ROUNDS = 3;
// Settled heights cannot be revised, and a quick change of level would count as a climb.
const RELEVEL_S = 1.5 * HOUR_S;

/** The comparisons in these knots: `{ timeS, altM, excessM, biasM }`, where `altM` is the barometer's. */
export function compareSensors(knots) {
  const both = knots.filter(({ gps, barometer }) => gps && barometer);
  const count = Math.ceil(both.length / COMPARED_KNOTS);
  return Array.from({ length: count }, (_, at) => {
    const own = both.slice((at * both.length) / count, ((at + 1) * both.length) / count);
    return {
      timeS: own[own.length >> 1].timeS,
      altM: medianOf(own.map(({ barometer }) => barometer.altM)),
      excessM: medianOf(own.map(({ gps, barometer }) => gps.altM - barometer.altM)),
      biasM: medianOf(own.map(({ gps }) => gps.biasM)),
    };
  });
}

/** What to add to a barometer's height at a time. */
const excessAtM = (fit, timeS, altM) =>
  fit.excessM + fit.driftMps * (timeS - fit.timeS) + fit.share * (altM - fit.altM);

/** Tukey's biweight regression, begun from the comparison that most others agree with. */
function fitAir(comparisons) {
  const changesM = comparisons
    .slice(1)
    .map((one, at) => Math.abs(one.excessM - comparisons[at].excessM));
  const errorM = Math.max(
    ERROR.leastM,
    ERROR.perChange * medianOf([...changesM, ...ERROR.usualChangesM]),
  );
  const limitM = OUTLIER.leastM + OUTLIER.perError * errorM;
  const nowS = comparisons.at(-1).timeS;
  const worths = comparisons.map(
    ({ timeS, biasM }) => (1 - (nowS - timeS) / MEMORY_S) / (errorM * errorM + biasM * biasM),
  );
  const weightsBy = (fit) =>
    comparisons.map(({ timeS, altM, excessM }, at) => {
      const offM = excessM - excessAtM(fit, timeS, altM);
      const off = offM / (limitM + fit.doubt * Math.abs(altM - fit.altM));
      const kept = Math.max(0, 1 - off * off);
      return worths[at] * kept * kept;
    });
  const starts = comparisons.map((one) => ({
    ...one,
    driftMps: 0,
    share: 0,
    doubt: 1.5 * MOST_AIR_SHARE,
  }));
  let fit = greatest(starts, (start) => sum(weightsBy(start)));
  for (let round = 0; round < ROUNDS; round++) {
    const filter = createFilter([1e3, WEATHER_MPS, AIR_SCALE_DEVIATION], [fit.excessM, 0, 0]);
    weightsBy(fit).forEach((weight, at) => {
      const { timeS, altM, excessM } = comparisons[at];
      const terms = [1, timeS - fit.timeS, altM - fit.altM].map((value, index) => [index, value]);
      if (weight > 0) observe(filter, terms, excessM, 1 / weight);
    });
    const [excessM, driftMps, share] = filter.means;
    fit = {
      ...fit,
      excessM,
      driftMps: clamp(driftMps, -FASTEST_WEATHER_MPS, FASTEST_WEATHER_MPS),
      share: clamp(share, -MOST_AIR_SHARE, MOST_AIR_SHARE),
      doubt: fit.doubt / 3,
    };
  }
  return fit;
}

/** The knots with their barometer's heights made true, going on from the `level` of the one before. */
export function levelled(knots, { isTrusted, failedS, comparisons }, level) {
  if (!isTrusted || !comparisons.length) return knots.map((knot) => ({ ...knot, barometer: null }));
  const fit = fitAir(comparisons);
  const leftM = level ? level.excessM - excessAtM(fit, level.timeS, level.altM) : 0;
  return knots.map((knot) => {
    const { timeS, barometer } = knot;
    if (!barometer || timeS < (failedS ?? timeS)) return { ...knot, barometer: null };
    const { altM } = barometer;
    const excessM =
      excessAtM(fit, timeS, altM) + (leftM && leftM * Math.exp((level.timeS - timeS) / RELEVEL_S));
    return {
      ...knot,
      barometer: { ...barometer, altM: altM + excessM },
      level: { timeS, altM, excessM },
    };
  });
}
