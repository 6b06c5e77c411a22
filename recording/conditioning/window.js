// A stage is `{ behind, step, ahead, settle }`. It settles `step` rows at a time, with that many rows
// of context either side: `settle(rows, { from, to, state })` gives `{ settled, state }`, and changes
// nothing that it is handed.

// Before any time, and unlike −Infinity it survives JSON.
export const NEVER_MS = Number.MIN_SAFE_INTEGER;

export const createWindow = () => ({ rows: [], from: 0, state: null });

export const copyWindow = (window) => ({ ...window, rows: window.rows.slice() });

/** Takes in rows, and gives those that have become final: one step at most, or all at the end. */
export function slide(window, { behind, step, ahead, settle }, arrived, isEnd) {
  const { rows, from } = window;
  for (const row of arrived) rows.push(row);
  const to = isEnd ? rows.length : from + step;
  if (isEnd ? to === from : rows.length < to + ahead) return [];
  const { settled, state } = settle(rows.slice(0, to + ahead), { from, to, state: window.state });
  window.state = state;
  window.from = Math.min(to, behind);
  rows.splice(0, to - window.from);
  return settled;
}
