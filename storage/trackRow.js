const JSON_COLUMNS = ['uphill', 'downhill', 'segmentStarts', 'trim', 'whole'];

/** Those that hold a track's rows under its `trackKey`. */
export const TRACK_TABLES = [
  'journal',
  'points',
  'heights',
  'segments',
  'checkpoints',
  'overviews',
];

/** Turns a row of `tracks`, in place, into a track. A trimmed track's `whole` is the untrimmed one. */
export function toTrack(track) {
  try {
    for (const name of JSON_COLUMNS) track[name] &&= JSON.parse(track[name]);
    if (typeof track.name !== 'string' || isNaN(Date.parse(track.startedAt))) throw track;
  } catch (cause) {
    // Noise that SQLite itself cannot notice.
    throw new Error('A track’s row is malformed.', { cause });
  }
  track.hasDiscardedSpeeds = Boolean(track.hasDiscardedSpeeds);
  track.whole &&= { ...track, ...track.whole, trim: null, whole: null };
  return track;
}

export async function readTrack(sql, key, table = 'tracks') {
  const row = await sql.getFirstAsync(`SELECT * FROM ${table} WHERE key = ?`, [key]);
  if (!row) throw new Error('This track has been deleted.');
  return toTrack(row);
}

export function updateTrack(sql, key, columns) {
  const values = Object.entries(columns).map(([name, value = null]) => {
    if (value !== null && JSON_COLUMNS.includes(name)) return JSON.stringify(value);
    return typeof value === 'boolean' ? Number(value) : value;
  });
  const names = Object.keys(columns).map((name) => `${name} = ?`);
  return sql.runAsync(`UPDATE tracks SET ${names} WHERE key = ?`, [...values, key]);
}
