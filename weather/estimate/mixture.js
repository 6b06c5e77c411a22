import { least, sum } from 'd3-array';
import { devianceOf, meanOf, varianceOf } from '../../sensing/kalman.js';
import { RUN_RATE, TREND_RATE, WEATHER } from './model.js';

// Rival hypotheses, each `{ weight, trend, run, filter }`, whose weights add up to 1.

// Hypotheses are told apart by these states, and by no less than these amounts.
const RESOLUTIONS = [
  [WEATHER, 0.2],
  [TREND_RATE, 0.3],
  [RUN_RATE, 1],
];
// A Bhattacharyya distance. Two equal bells are this far apart at two deviations.
const DISTINCT = 0.5;
// These bound the work of a minute, and the stored state.
const MAX_HYPOTHESES = 8;
const NEGLIGIBLE_WEIGHT = 1e-5;

const distance = ({ filter: a }, { filter: b }) =>
  sum(RESOLUTIONS, ([i, resolution]) => {
    const [first, second] = [a, b].map(({ covariance }) => covariance[i][i] + resolution ** 2);
    const spread = Math.log((first + second) ** 2 / (4 * first * second));
    return ((a.means[i] - b.means[i]) ** 2 / (first + second) + spread) / 4;
  });

/** Gives `kept` the weight, the means and the covariance of the two together. */
function merge(kept, other) {
  kept.weight += other.weight;
  const share = other.weight / kept.weight;
  const { means, covariance } = kept.filter;
  const apart = other.filter.means.map((mean, i) => mean - means[i]);
  other.filter.covariance.forEach((otherRow, i) => {
    const [row, spread] = [covariance[i], (1 - share) * apart[i]];
    means[i] += share * apart[i];
    for (let j = 0; j <= i; j++)
      covariance[j][i] = row[j] += share * (otherRow[j] - row[j] + spread * apart[j]);
  });
}

// The floor keeps the weights defined when a reading fits no hypothesis at all.
export const normalDensity = (fit) =>
  Math.max(1e-100, Math.exp(-devianceOf(fit) / 2) / Math.sqrt(2 * Math.PI));

/** A density with heavy tails, for what is usually about `scale` and may be far more. */
export const cauchyDensity = (value, scale) => scale / (Math.PI * (value ** 2 + scale ** 2));

export function normalise(hypotheses) {
  const total = sum(hypotheses, ({ weight }) => weight);
  for (const one of hypotheses) one.weight /= total;
  return hypotheses;
}

/** The few hypotheses that differ, likeliest first. Those that are alike become one. */
export function condense(hypotheses) {
  const kept = [];
  for (const one of hypotheses.sort((a, b) => b.weight - a.weight)) {
    if (one.weight < NEGLIGIBLE_WEIGHT) break;
    const peers = kept.filter((peer) => peer.trend === one.trend && peer.run === one.run);
    const nearest = least(peers, (peer) => distance(peer, one));
    const isFull = kept.length === MAX_HYPOTHESES;
    if (nearest && (isFull || distance(nearest, one) < DISTINCT)) merge(nearest, one);
    else if (!isFull) kept.push(one);
  }
  return normalise(kept.map(({ fit, ...one }) => one));
}

// The logistic curve at this scale is within 0.01 of the normal distribution.
const normalShareBelow = (z) => 1 / (1 + Math.exp(-z * (1.5976 + 0.070566 * z * z)));
// A quantile is sought within this of the likeliest hypothesis, to within that.
const SEARCH_HPA = { reach: 512, step: 2e-5 };
/** A range holds the truth 9 times in 10, which is this many deviations each way. */
export const RANGE_DEVIATIONS = 1.645;
const RANGE_SHARES = [0.05, 0.5, 0.95];

/** The quantiles of a sum of states over all hypotheses, as a function of the share below. */
export function quantilesOf(hypotheses, terms, plus = 0) {
  const bells = hypotheses.map(({ weight, filter }) => ({
    weight,
    mean: meanOf(filter, terms) + plus,
    deviation: Math.sqrt(Math.max(SEARCH_HPA.step ** 2, varianceOf(filter, terms))),
  }));
  const shareBelow = (hpa) =>
    sum(bells, (bell) => bell.weight * normalShareBelow((hpa - bell.mean) / bell.deviation));
  return (share) => {
    let hpa = bells[0].mean;
    for (let step = SEARCH_HPA.reach / 2; step > SEARCH_HPA.step; step /= 2)
      hpa += shareBelow(hpa) < share ? step : -step;
    return hpa;
  };
}

/** The low end, the median and the high end of a sum of states. */
export const rangeOf = (...sums) => RANGE_SHARES.map(quantilesOf(...sums));
