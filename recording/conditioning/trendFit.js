// Finds a smooth trend under readings whose errors linger, by least squares. Each equation ties at
// most three neighbours, so the normal equations have five bands and are solved in linear time.

// Room either side, so that the first and last equations are written like the rest.
const PAD = 2;
const padded = (count) => new Float64Array(count + 2 * PAD);
const emptyBands = (count) => ({ own: padded(count), next: padded(count), far: padded(count) });

function addEquation(bands, at, twoBack, oneBack, own, weight) {
  const row = at + PAD;
  bands.own[row - 2] += weight * twoBack * twoBack;
  bands.own[row - 1] += weight * oneBack * oneBack;
  bands.own[row] += weight * own * own;
  bands.next[row - 2] += weight * twoBack * oneBack;
  bands.next[row - 1] += weight * oneBack * own;
  bands.far[row - 2] += weight * twoBack * own;
}

/**
 * Errors of about `spreadM` that fade over `memoryS`, with a further `surpriseM` that may strike
 * afresh, for knots of `{ timeS, spreadM, surpriseM }`. Only the fresh part of each is independent.
 */
export function lingeringErrors(knots, memoryS) {
  const bands = emptyBands(knots.length);
  const kept = knots.map(
    ({ timeS }, at) => at && Math.exp((knots[at - 1].timeS - timeS) / memoryS),
  );
  const weights = knots.map(
    ({ spreadM, surpriseM }, at) => 1 / (spreadM ** 2 * (1 - kept[at] ** 2) + surpriseM ** 2),
  );
  weights.forEach((weight, at) => addEquation(bands, at, 0, -kept[at], 1, weight));

  /** The values times the inverse of the errors' covariance. */
  function weigh(values) {
    const fresh = weights.map(
      (weight, at) => weight * (values[at] - (at && kept[at] * values[at - 1])),
    );
    return fresh.map(
      (value, at) => value - (at + 1 < fresh.length ? kept[at + 1] * fresh[at + 1] : 0),
    );
  }
  return { bands, weigh };
}

/** A trend along rising `xs` whose slope is about `slopeAt(at)`, and is forgotten over `memory`. */
export function lingeringSlopes(xs, memory, slopeAt = () => 1) {
  const bands = emptyBands(xs.length);
  for (let at = 1; at < xs.length; at++) {
    const run = xs[at] - xs[at - 1];
    const runBefore = at > 1 ? xs[at - 1] - xs[at - 2] : Infinity;
    const kept = Math.exp(-(run + runBefore) / (2 * memory));
    const weight = 1 / (slopeAt(at) ** 2 * (1 - kept * kept));
    addEquation(bands, at, kept / runBefore, -kept / runBefore - 1 / run, 1 / run, weight);
  }
  return bands;
}

/** The forward half of an LDLᵀ solution. `misfit` is −2 ln likelihood, but for a constant. */
function eliminate(weighed, errors, slopes, slopeScale) {
  const count = weighed.length;
  const stiffness = 1 / (slopeScale * slopeScale);
  const { own, next, far } = emptyBands(count);
  const right = padded(count);
  let misfit = -(count - 1) * Math.log(stiffness);
  for (let row = PAD; row < count + PAD; row++) {
    const pivot = (own[row] += errors.bands.own[row] + stiffness * slopes.own[row]);
    const near = (next[row] += errors.bands.next[row] + stiffness * slopes.next[row]);
    const distant = (far[row] = stiffness * slopes.far[row]);
    const value = (right[row] += weighed[row - PAD]);
    own[row + 1] -= (near * near) / pivot;
    next[row + 1] -= (near * distant) / pivot;
    own[row + 2] -= (distant * distant) / pivot;
    right[row + 1] -= (near * value) / pivot;
    right[row + 2] -= (distant * value) / pivot;
    misfit += Math.log(pivot) - (value * value) / pivot;
  }
  return { own, next, far, right, misfit };
}

// Solving for the departure from the first value keeps large heights from costing precision.
const weighDepartures = (values, errors) => errors.weigh(values.map((value) => value - values[0]));

/** The likeliest trend under the values, with the slopes `slopeScale` times as large. */
export function fitTrend(values, errors, slopes, slopeScale = 1) {
  const { own, next, far, right } = eliminate(
    weighDepartures(values, errors),
    errors,
    slopes,
    slopeScale,
  );
  for (let row = values.length + PAD - 1; row >= PAD; row--) {
    right[row] = (right[row] - next[row] * right[row + 1] - far[row] * right[row + 2]) / own[row];
  }
  return values.map((_, at) => values[0] + right[at + PAD]);
}

/** How badly each of the slope scales explains the values. */
export function misfitsOf(values, errors, slopes, slopeScales) {
  const weighed = weighDepartures(values, errors);
  return slopeScales.map((slopeScale) => eliminate(weighed, errors, slopes, slopeScale).misfit);
}

/** The scale to believe, given the misfits and that scales are `usual` within a factor `within`. */
export function likelyScale(slopeScales, misfits, { usual, within }) {
  const costs = slopeScales.map(
    (scale, index) => misfits[index] + (Math.log(scale / usual) / Math.log(within)) ** 2,
  );
  const least = Math.min(...costs);
  const odds = costs.map((cost) => Math.exp((least - cost) / 2));
  const sumOfLogs = odds.reduce((sum, odd, index) => sum + odd * Math.log(slopeScales[index]), 0);
  return Math.exp(sumOfLogs / odds.reduce((sum, odd) => sum + odd));
}
