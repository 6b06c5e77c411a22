/**
 * A copy of plain data that can be changed apart from the original. The items of its arrays are
 * shared, which keeps it quick, so they must be replaced and never changed.
 */
export function copyState(state) {
  if (Array.isArray(state)) return state.slice();
  if (state === null || typeof state !== 'object') return state;
  return Object.fromEntries(Object.entries(state).map(([key, value]) => [key, copyState(value)]));
}
