// More values than this would be finer than the line that draws them.
const MOST_VALUES = 120;

/** Means of equal stretches of a series of any length. Stretches double whenever they run out. */
export function createSparkline() {
  let means = [];
  let stretch = 1;
  let sum = 0;
  let count = 0;

  return {
    add(value) {
      if (value === null) return;
      sum += value;
      if (++count < stretch) return;
      means = [...means, sum / count];
      sum = 0;
      count = 0;
      if (means.length < MOST_VALUES) return;
      means = means.flatMap((mean, index) => (index % 2 ? [] : (mean + means[index + 1]) / 2));
      stretch *= 2;
    },
    /** The same array until it changes, so that a screen knows when to draw again. */
    values: () => means,
  };
}
