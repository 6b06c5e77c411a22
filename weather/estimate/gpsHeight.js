import { sum } from 'd3-array';
import { LEVEL_HPA_PER_M } from '../../sensing/atmosphere.js';
import { disturb, innovationOf, observe } from '../../sensing/kalman.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/time.js';
import { cauchyDensity, normalDensity, normalise } from './mixture.js';
import { DATUMS, UNKNOWN_HPA, reducedLevel, sumOf } from './model.js';

// GPS height errors last a minute or two, so fixes closer together than that partly repeat. Those
// of a poor fix come from walls and cliffs, and last much longer.
const ERROR_MEMORY = { ms: 90 * SECOND_MS, poorM: 10 };
// A minute's median is off by this share of what each fix claims.
const MEDIAN_SHARE = 0.75;
// Now and then a height is off by tens of metres, and then tends to stay so for a while.
const OUTLIERS = { share: 0.01, scaleHpa: 40 * LEVEL_HPA_PER_M, memoryMs: 10 * MINUTE_MS };
// GPS that disagrees for longer than it has agreed resets the height. One look alone can't do that.
const AGREED_MS = { most: HOUR_MS, perLook: 15 * MINUTE_MS };

/** What is remembered of GPS heights: when the last came, and how they have fitted. */
export const NO_GPS = { timeMs: null, agreedMs: 0, outlierChance: 0 };

/** Weighs and updates the hypotheses by the minute's GPS height, and returns what is remembered. */
export function takeGpsHeight(hypotheses, { gps, timeMs }, last) {
  const terms = reducedLevel(DATUMS.gps);
  const sinceMs = last.timeMs === null ? Infinity : Math.max(SECOND_MS, timeMs - last.timeMs);
  const memoryMs = ERROR_MEMORY.ms * Math.max(1, gps.errorM / ERROR_MEMORY.poorM) ** 2;
  const errorHpa = MEDIAN_SHARE * gps.errorM * LEVEL_HPA_PER_M;
  const noise = errorHpa ** 2 / Math.tanh(sinceMs / (2 * memoryMs));
  const lingering = last.outlierChance * Math.exp(-sinceMs / OUTLIERS.memoryMs);
  const prior = Math.max(OUTLIERS.share, lingering);

  const chances = hypotheses.map((one) => {
    const fit = innovationOf(one.filter, terms, gps.reducedHpa, noise);
    const ifSound = (1 - prior) * normalDensity(fit);
    const ifOutlier =
      prior * cauchyDensity(fit.innovation, OUTLIERS.scaleHpa + Math.sqrt(fit.variance));
    if (ifSound > ifOutlier) observe(one.filter, terms, gps.reducedHpa, noise);
    one.weight *= ifSound + ifOutlier;
    return ifOutlier / (ifSound + ifOutlier);
  });
  const outlierChance = sum(normalise(hypotheses), ({ weight }, i) => weight * chances[i]);
  const countedMs = last.agreedMs === 0 ? MINUTE_MS : Math.min(AGREED_MS.perLook, sinceMs);
  const agreedMs = Math.min(AGREED_MS.most, last.agreedMs + (1 - 2 * outlierChance) * countedMs);
  if (agreedMs >= 0) return { timeMs, agreedMs, outlierChance };

  for (const { filter } of hypotheses) {
    disturb(filter, sumOf(DATUMS.gps), UNKNOWN_HPA ** 2);
    observe(filter, terms, gps.reducedHpa, noise);
  }
  return { ...NO_GPS, timeMs };
}
