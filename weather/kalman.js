// A linear Kalman filter on plain data, so that it can be stored as JSON. `terms` is a weighted sum
// of states, as [index, weight] pairs. A mark is one state's value at a past time, which later
// observations keep improving (a fixed-point smoother).

export const createFilter = (deviations) => ({
  means: deviations.map(() => 0),
  covariance: deviations.map((deviation, row) =>
    deviations.map((_, column) => (row === column ? deviation ** 2 : 0)),
  ),
  marks: [],
});

export const copyFilter = ({ means, covariance, marks }) => ({
  means: means.slice(),
  covariance: covariance.map((row) => row.slice()),
  marks: marks.map(({ timeMs, mean, variance, links }) => ({
    timeMs,
    mean,
    variance,
    links: links.slice(),
  })),
});

function weigh(values, terms) {
  let sum = 0;
  for (let i = 0; i < terms.length; i++) sum += values[terms[i][0]] * terms[i][1];
  return sum;
}

const linksTo = (filter, terms) => filter.covariance.map((row) => weigh(row, terms));

export const meanOf = (filter, terms) => weigh(filter.means, terms);

export const varianceOf = (filter, terms) => weigh(linksTo(filter, terms), terms);

/** Replaces one state by `terms` plus a constant, plus noise of its own. */
export function assign(filter, index, terms, { plus = 0, variance = 0 } = {}) {
  const links = linksTo(filter, terms);
  links[index] = weigh(links, terms) + variance;
  filter.means[index] = meanOf(filter, terms) + plus;
  filter.covariance[index] = links;
  for (let row = 0; row < links.length; row++) filter.covariance[row][index] = links[row];
  for (const mark of filter.marks) mark.links[index] = weigh(mark.links, terms);
}

export function disturb(filter, index, variance) {
  filter.covariance[index][index] += variance;
}

export function observe(filter, terms, value, variance) {
  const links = linksTo(filter, terms);
  const spread = weigh(links, terms) + variance;
  const surprise = value - meanOf(filter, terms);
  const learn = (ownLinks, link) => {
    for (let i = 0; i < links.length; i++) ownLinks[i] -= (link * links[i]) / spread;
    return (link * surprise) / spread;
  };
  links.forEach((link, row) => {
    filter.means[row] += learn(filter.covariance[row], link);
  });
  for (const mark of filter.marks) {
    const link = weigh(mark.links, terms);
    mark.mean += learn(mark.links, link);
    mark.variance -= (link * link) / spread;
  }
}

export function addMark(filter, index, timeMs) {
  const links = filter.covariance[index].slice();
  filter.marks.push({ timeMs, mean: filter.means[index], variance: links[index], links });
}

/** The variance of a state's change since one of its marks. */
export const changeVariance = (filter, index, mark) =>
  Math.max(0, filter.covariance[index][index] + mark.variance - 2 * mark.links[index]);
