/** Where `field` is lowest and highest among the items from `from` up to, but not including, `to`. */
export function extremeIndexes(items, field, { from, to }) {
  let [low, high] = [from, from];
  for (let index = from + 1; index < to; index++) {
    if (items[index][field] < items[low][field]) low = index;
    if (items[index][field] > items[high][field]) high = index;
  }
  return [low, high];
}
