const STATS = [
  'distanceM',
  'durationS',
  'movingS',
  'gapS',
  'gapM',
  'maxSpeedMs',
  'minSpeedMs',
  'avgSpeedMs',
  'hasDiscardedSpeeds',
  'maxAltM',
  'minAltM',
  'avgAltM',
  'ascentM',
  'descentM',
  'heightSource',
  'uphill',
  'downhill',
  'startLat',
  'startLon',
  'segmentStarts',
  'pointCount',
  // The track's rows are those from these positions, up to but not including those.
  'pointsFrom',
  'heightsFrom',
  'pointsTo',
  'heightsTo',
];
const JSON_COLUMNS = ['uphill', 'downhill', 'segmentStarts', 'trim', 'whole'];

const pick = (values, names) => Object.fromEntries(names.map((name) => [name, values[name]]));

/** The columns that an estimator's stats fill. */
export const columnsOfStats = (stats) => ({
  ...pick(stats, STATS),
  startedAt: new Date(stats.startedAtMs).toISOString(),
  endedAt: new Date(stats.endedAtMs).toISOString(),
});

/** The columns that a trim changes. */
export const wholeColumnsOf = (track) =>
  pick(track, [...STATS, 'startedAt', 'endedAt', 'placeName']);

/** Turns a row of `tracks`, in place, into a track. A trimmed track's `whole` is the untrimmed one. */
export function toTrack(track) {
  try {
    for (const name of JSON_COLUMNS) track[name] &&= JSON.parse(track[name]);
    // Either throws at noise in the file that SQLite itself cannot notice.
    track.name.normalize();
    new Date(track.startedAt).toISOString();
  } catch (cause) {
    throw new Error('A track’s row is malformed.', { cause });
  }
  track.hasDiscardedSpeeds = Boolean(track.hasDiscardedSpeeds);
  track.whole &&= { ...track, ...track.whole, trim: null, whole: null };
  return track;
}

/** Null unless a track with this `key` or `id` has this status. */
export async function readTrack(sql, status, column, value) {
  const select = `SELECT * FROM tracks WHERE status = ? AND ${column} = ?`;
  const row = await sql.getFirstAsync(select, [status, value]);
  return row && toTrack(row);
}

export function updateTrack(sql, trackKey, columns) {
  const values = Object.entries(columns).map(([name, value = null]) => {
    if (value !== null && JSON_COLUMNS.includes(name)) return JSON.stringify(value);
    return typeof value === 'boolean' ? Number(value) : value;
  });
  const names = Object.keys(columns).map((name) => `${name} = ?`);
  return sql.runAsync(`UPDATE tracks SET ${names} WHERE key = ?`, [...values, trackKey]);
}
