// A linear Kalman filter and smoother on plain data, so that it can be stored as JSON.
// `terms` is a weighted sum of states, as [index, weight] pairs. Every step changes one state or
// takes one observation, so no matrix is ever inverted. The loops are plain for Hermes's sake.

/** Independent states with these standard deviations. */
export const createFilter = (deviations, means = deviations.map(() => 0)) => ({
  means,
  covariance: deviations.map((deviation, row) =>
    deviations.map((_, column) => (row === column ? deviation ** 2 : 0)),
  ),
  history: null,
});

/** A copy to go on with, or to store. It keeps no history. */
export const copyFilter = ({ means, covariance }) => ({
  means: means.slice(),
  covariance: covariance.map((row) => row.slice()),
  history: null,
});

/** A copy that keeps the history of its steps, for `smooth`. */
export const createSmoother = (filter) => ({ ...copyFilter(filter), history: [] });

function sumOf(values, terms) {
  let sum = 0;
  for (let i = 0; i < terms.length; i++) sum += values[terms[i][0]] * terms[i][1];
  return sum;
}

/** The covariance of each state with the terms. */
function covariancesWith({ covariance }, terms) {
  const sums = covariance[terms[0][0]].slice();
  const size = sums.length;
  const firstWeight = terms[0][1];
  if (firstWeight !== 1) for (let i = 0; i < size; i++) sums[i] *= firstWeight;
  for (let term = 1; term < terms.length; term++) {
    const row = covariance[terms[term][0]];
    const weight = terms[term][1];
    for (let i = 0; i < size; i++) sums[i] += weight * row[i];
  }
  return sums;
}

export const meanOf = (filter, terms) => sumOf(filter.means, terms);

export const varianceOf = (filter, terms) => sumOf(covariancesWith(filter, terms), terms);

/** Prediction: replaces one state by `terms`, plus noise of this variance, plus a constant. */
export function assign(filter, index, terms, variance = 0, plus = 0) {
  const { means, covariance } = filter;
  const row = covariancesWith(filter, terms);
  row[index] = sumOf(row, terms) + variance;
  means[index] = sumOf(means, terms) + plus;
  covariance[index] = row;
  for (let i = 0; i < row.length; i++) covariance[i][index] = row[i];
  filter.history?.push({ index, terms });
}

/** Prediction: keeps this share of a state, and fills up with noise to a lasting deviation. */
export function fade({ means, covariance, history }, index, kept, deviation) {
  const row = covariance[index];
  for (let i = 0; i < row.length; i++) covariance[i][index] = row[i] *= kept;
  row[index] = row[index] * kept + deviation * deviation * (1 - kept * kept);
  means[index] *= kept;
  history?.push({ index, terms: [[index, kept]] });
}

/** Prediction: adds one random amount of this variance to the states in `terms`, by their weights. */
export function disturb({ covariance }, terms, variance) {
  for (let i = 0; i < terms.length; i++)
    for (let j = 0; j < terms.length; j++)
      covariance[terms[i][0]][terms[j][0]] += variance * (terms[i][1] * terms[j][1]);
}

/** How far an observation is from what the filter expects, and the variance of that. */
export const innovationOf = (filter, terms, value, noiseVariance) => ({
  innovation: value - meanOf(filter, terms),
  variance: varianceOf(filter, terms) + noiseVariance,
});

/** Takes an observation of `terms`, and returns its `innovation` and that one's `variance`. */
export function observe(filter, terms, value, noiseVariance) {
  const { means, covariance } = filter;
  const covariances = covariancesWith(filter, terms);
  const size = covariances.length;
  const variance = sumOf(covariances, terms) + noiseVariance;
  const innovation = value - sumOf(means, terms);
  for (let i = 0; i < size; i++) {
    const gain = covariances[i] / variance;
    const row = covariance[i];
    means[i] += gain * innovation;
    for (let j = 0; j <= i; j++) covariance[j][i] = row[j] -= gain * covariances[j];
  }
  const step = { innovation, variance, terms, covariances };
  filter.history?.push(step);
  return step;
}

/** −2 ln of an innovation's likelihood, but for a constant. Summed, it compares rival models. */
export const devianceOf = ({ innovation, variance }) =>
  (innovation * innovation) / variance + Math.log(variance);

/** The present `mean` of `terms`, which `smooth` later corrects by all that was observed since. */
export function estimate(smoother, terms) {
  const step = { mean: meanOf(smoother, terms), covariances: covariancesWith(smoother, terms) };
  smoother.history.push(step);
  return step;
}

/** Goes back through the history, once, at its end (the Bryson–Frazier smoother). */
export function smooth({ means, history }) {
  const adjoint = means.map(() => 0);
  for (let at = history.length - 1; at >= 0; at--) {
    const step = history[at];
    const { terms, covariances } = step;
    let amount = 0;
    if (covariances) {
      for (let i = 0; i < adjoint.length; i++) amount += covariances[i] * adjoint[i];
      if (!terms) {
        step.mean += amount;
        continue;
      }
      amount = (step.innovation - amount) / step.variance;
    } else {
      amount = adjoint[step.index];
      adjoint[step.index] = 0;
    }
    for (let i = 0; i < terms.length; i++) adjoint[terms[i][0]] += amount * terms[i][1];
  }
}
