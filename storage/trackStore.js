import { rowTable } from './rowTable.js';

const points = rowTable('points', [
  'segment',
  'timeMs',
  'lat',
  'lon',
  'altM',
  'speedMs',
  'accuracyM',
]);

const STATS = [
  'distanceM',
  'durationS',
  'movingS',
  'gapS',
  'maxSpeedMs',
  'minSpeedMs',
  'avgSpeedMs',
  'maxAltM',
  'minAltM',
  'avgAltM',
  'ascentM',
  'descentM',
  'startLat',
  'startLon',
  'pointCount',
];

/** Saved tracks and their points. */
export function createTrackStore(database) {
  const setColumn = (column) => (trackKey, value) =>
    database.write((sql) =>
      sql.runAsync(`UPDATE tracks SET ${column} = ? WHERE key = ?`, [value, trackKey]),
    );

  return {
    /** Does nothing to a track that is already saved, or gone, so two saves may overlap. */
    save: (trackKey, { points: rows, stats }) =>
      database.write(async (sql) => {
        const { changes } = await sql.runAsync(
          `UPDATE tracks SET status = 'saved', startedAt = ?, endedAt = ?,
            ${STATS.map((name) => `${name} = ?`)} WHERE key = ? AND status = 'recording'`,
          [
            new Date(stats.startedAtMs).toISOString(),
            new Date(stats.endedAtMs).toISOString(),
            ...STATS.map((name) => stats[name]),
            trackKey,
          ],
        );
        if (changes) await points.append(sql, trackKey, rows);
      }),

    /** Newest first. */
    list: () =>
      database.read((sql) =>
        sql.getAllAsync("SELECT * FROM tracks WHERE status = 'saved' ORDER BY key DESC"),
      ),

    find: (id) =>
      database.read((sql) =>
        sql.getFirstAsync("SELECT * FROM tracks WHERE id = ? AND status = 'saved'", [id]),
      ),

    pagesOf: (track) => points.pages(database, track.key),
    rename: setColumn('name'),
    setPlaceName: setColumn('placeName'),

    remove: (trackKey) =>
      database.write(async (sql) => {
        for (const table of ['points', 'journal', 'segments']) {
          await sql.runAsync(`DELETE FROM ${table} WHERE trackKey = ?`, [trackKey]);
        }
        await sql.runAsync('DELETE FROM tracks WHERE key = ?', [trackKey]);
      }),
  };
}
