// A stage is `{ behind, ahead, settle }`: it settles rows that have so many rows of context either
// side, and with a `step` waits until there are that many, or for as long as `waits(rows, state)`.
// `settle(rows, { from, to, state })` gives `{ settled, state }`, and changes nothing that it is
// handed. With `asContext`, only that much of a settled row is kept.

// Before any time, and unlike −Infinity it survives JSON.
export const NEVER_MS = Number.MIN_SAFE_INTEGER;

export const createWindow = (state = null) => ({ rows: [], from: 0, state });

function take(window, { behind, step = 1, ahead, waits, settle, asContext }, arrived, isEnd) {
  if (!arrived.length && !isEnd) return arrived;
  const rows = (window.rows = window.rows.concat(arrived));
  const to = isEnd ? rows.length : rows.length - ahead;
  if (to - window.from < (isEnd ? 1 : step)) return [];
  if (!isEnd && waits?.(rows, window.state)) return [];
  const { settled, state } = settle(rows, { from: window.from, to, state: window.state });
  const from = Math.min(to, behind);
  const kept = rows
    .slice(to - from)
    .map((row, at) => (asContext && at < from ? asContext(row) : row));
  Object.assign(window, { rows: kept, from, state });
  return settled;
}

/** The row that stands where the fixes make a jump that nothing could travel. */
export const jumpRow = (timeMs) => ({
  timeMs,
  isAfterJump: true,
  isFix: false,
  altM: null,
  movingS: 0,
});

/**
 * Takes in rows, and gives those that have become final, which at the end is all of them. A stage
 * that `restartsAtJumps` hands such a row on as it is, and knows nothing of one side on the other,
 * unless `withoutPlaces(rows, state)` gives it all that came before to go on from.
 */
export function slide(window, stage, arrived, isEnd) {
  const at = stage.restartsAtJumps ? arrived.findIndex((row) => row.isAfterJump) : -1;
  if (at < 0) return take(window, stage, arrived, isEnd);
  const kept = stage.withoutPlaces?.(window.rows.concat(arrived.slice(0, at)), window.state);
  if (kept)
    return slide(Object.assign(window, { rows: kept }), stage, arrived.slice(at + 1), isEnd);
  const before = take(window, stage, arrived.slice(0, at), true);
  Object.assign(window, createWindow());
  return [...before, arrived[at], ...slide(window, stage, arrived.slice(at + 1), isEnd)];
}
