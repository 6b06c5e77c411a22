/** The median of a handful of values. Without a JIT, d3's and Array.sort cost ten times as much. */
export function medianOf(values, from = 0, to = values.length) {
  const sorted = values.slice(from, to);
  const count = sorted.length;
  for (let next = 1; next < count; next++) {
    const value = sorted[next];
    let place = next;
    for (; place > 0 && sorted[place - 1] > value; place--) sorted[place] = sorted[place - 1];
    sorted[place] = value;
  }
  return (sorted[(count - 1) >> 1] + sorted[count >> 1]) / 2;
}
