// More values than this would be finer than the line that draws them.
const MOST_VALUES = 120;

/** The `means` of equal stretches of a series of any length. Stretches double when they run out. */
export const createSparkline = () => ({ means: [], stretch: 1, sum: 0, count: 0 });

export function addToSparkline(sparkline, value) {
  if (value === null) return;
  sparkline.sum += value;
  if (++sparkline.count < sparkline.stretch) return;
  const { means, sum, count } = sparkline;
  means.push(sum / count);
  Object.assign(sparkline, { sum: 0, count: 0 });
  if (means.length < MOST_VALUES) return;
  sparkline.means = means.flatMap((mean, at) => (at % 2 ? [] : (mean + means[at + 1]) / 2));
  sparkline.stretch *= 2;
}
