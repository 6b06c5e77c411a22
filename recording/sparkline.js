// More stretches than this would be finer than the line that draws them.
const MOST_STRETCHES = 60;

/**
 * The lowest and highest value of equal stretches of a series of any length, in their order, so
 * that no summit is averaged away. Stretches double when they run out.
 */
export const createSparkline = () => ({ extremes: [], stretch: 1, count: 0 });

function extremesOf(values) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return values.indexOf(low) <= values.indexOf(high) ? [low, high] : [high, low];
}

export function addToSparkline(sparkline, value) {
  if (value === null) return;
  if (sparkline.count === MOST_STRETCHES * sparkline.stretch) {
    sparkline.extremes = sparkline.extremes.flatMap((_, at, all) =>
      at % 4 ? [] : extremesOf(all.slice(at, at + 4)),
    );
    sparkline.stretch *= 2;
  }
  const unfinished = sparkline.count++ % sparkline.stretch ? sparkline.extremes.splice(-2) : [];
  sparkline.extremes.push(...extremesOf([...unfinished, value]));
}
