// An overview is stored under the rows and times that it shows, so an outdated one is never read.
const partOf = ({ pointsFrom, startedAt, endedAt }) => `${pointsFrom} ${startedAt} ${endedAt}`;

export async function readOverview(sql, track) {
  const select = 'SELECT json FROM overviews WHERE trackKey = ? AND part = ? AND json_valid(json)';
  const row = await sql.getFirstAsync(select, [track.key, partOf(track)]);
  return row && JSON.parse(row.json);
}

/** Does nothing if the track has been deleted. */
export function writeOverview(sql, track, overview) {
  const insert = 'REPLACE INTO overviews SELECT key, ?, ? FROM tracks WHERE key = ?';
  return sql.runAsync(insert, [partOf(track), JSON.stringify(overview), track.key]);
}

export const deleteOtherOverviews = (sql, track) =>
  sql.runAsync('DELETE FROM overviews WHERE trackKey = ? AND part != ?', [
    track.key,
    partOf(track),
  ]);
