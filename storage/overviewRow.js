// An overview is stored under the rows and times that it shows, so an outdated one is never read.
const idOf = ({ key, pointsFrom, startedAt, endedAt }) => [
  `${pointsFrom} ${startedAt} ${endedAt}`,
  key,
];

export async function readOverview(sql, track) {
  const select = 'SELECT json FROM overviews WHERE part = ? AND trackKey = ? AND json_valid(json)';
  const row = await sql.getFirstAsync(select, idOf(track));
  return row && JSON.parse(row.json);
}

/** Replaces all the track's others but that of its whole. Does nothing if it has been deleted. */
export async function writeOverview(sql, track, overview) {
  const whole = idOf(track.whole ?? track);
  await sql.runAsync('DELETE FROM overviews WHERE part != ? AND trackKey = ?', whole);
  const insert = 'REPLACE INTO overviews (json, part, trackKey) SELECT ?, ?, key FROM tracks';
  await sql.runAsync(`${insert} WHERE key = ?`, [JSON.stringify(overview), ...idOf(track)]);
}
