// A stage is `{ behind, ahead, settle }`: it settles rows that have so many rows of context either
// side, and with a `step` waits until there are that many. `settle(rows, { from, to, state })` gives
// `{ settled, state }`, and changes nothing that it is handed.

// Before any time, and unlike −Infinity it survives JSON.
export const NEVER_MS = Number.MIN_SAFE_INTEGER;

export const createWindow = (state = null) => ({ rows: [], from: 0, state });

/** Takes in rows, and gives those that have become final, which at the end is all of them. */
export function slide(window, { behind, step = 1, ahead, settle }, arrived, isEnd) {
  const rows = (window.rows = window.rows.concat(arrived));
  const to = isEnd ? rows.length : rows.length - ahead;
  if (to - window.from < (isEnd ? 1 : step)) return [];
  const { settled, state } = settle(rows, { from: window.from, to, state: window.state });
  const from = Math.min(to, behind);
  Object.assign(window, { rows: rows.slice(to - from), from, state });
  return settled;
}
