/** The median of a handful of values. Without a JIT, d3's costs many times as much. */
export function medianOf(values) {
  const sorted = new Float64Array(values).sort();
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}
