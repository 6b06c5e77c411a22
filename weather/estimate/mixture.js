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

function distance({ filter: a }, { filter: b }) {
  let total = 0;
  for (const [state, resolution] of RESOLUTIONS) {
    const first = a.covariance[state][state] + resolution ** 2;
    const second = b.covariance[state][state] + resolution ** 2;
    total += (a.means[state] - b.means[state]) ** 2 / (4 * (first + second));
    total += Math.log((first + second) ** 2 / (4 * first * second)) / 4;
  }
  return total;
}

/** Gives `kept` the weight, the means and the covariance of the two together. */
function merge(kept, other) {
  kept.weight += other.weight;
  const share = other.weight / kept.weight;
  const { means, covariance } = kept.filter;
  const apart = other.filter.means.map((mean, i) => mean - means[i]);
  for (let i = 0; i < means.length; i++) {
    const row = covariance[i];
    const otherRow = other.filter.covariance[i];
    const spread = (1 - share) * apart[i];
    means[i] += share * apart[i];
    for (let j = 0; j <= i; j++)
      covariance[j][i] = row[j] += share * (otherRow[j] - row[j] + spread * apart[j]);
  }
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
  return normalise(kept.map(({ weight, trend, run, filter }) => ({ weight, trend, run, filter })));
}

// The logistic curve at this scale is within 0.01 of the normal distribution.
const normalShareBelow = (z) => 1 / (1 + Math.exp(-z * (1.5976 + 0.070566 * z * z)));
// Halvings of a search between the hypotheses' extremes: enough for 0.001 hPa.
const SEARCH_STEPS = 20;
const SEARCH_DEVIATIONS = 4;
// A range holds the truth 9 times in 10.
const RANGE_TAIL = 0.05;
/** That is this many deviations each way. */
export const RANGE_DEVIATIONS = 1.645;
const LEAST_VARIANCE = 1e-8;

/** The distribution of a sum of states over all hypotheses. */
export function distributionOf(hypotheses, terms, plus = 0) {
  const bells = hypotheses.map(({ weight, filter }) => ({
    weight,
    mean: meanOf(filter, terms) + plus,
    deviation: Math.sqrt(Math.max(LEAST_VARIANCE, varianceOf(filter, terms))),
  }));
  const shareBelow = (value) =>
    sum(
      bells,
      ({ weight, mean, deviation }) => weight * normalShareBelow((value - mean) / deviation),
    );
  function quantile(share) {
    let low = Math.min(...bells.map((bell) => bell.mean - SEARCH_DEVIATIONS * bell.deviation));
    let high = Math.max(...bells.map((bell) => bell.mean + SEARCH_DEVIATIONS * bell.deviation));
    for (let step = 0; step < SEARCH_STEPS; step++) {
      const middle = (low + high) / 2;
      if (shareBelow(middle) < share) low = middle;
      else high = middle;
    }
    return (low + high) / 2;
  }
  const range = () => [RANGE_TAIL, 0.5, 1 - RANGE_TAIL].map(quantile);
  return { shareBelow, quantile, range };
}
