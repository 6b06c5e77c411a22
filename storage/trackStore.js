import { readOverview, writeOverview } from './overviewRow.js';
import { placePages, pointPages } from './rowTable.js';
import { createTrackEdits } from './trackEdits.js';
import { readTrack, toTrack, updateTrack } from './trackRow.js';

const LIST = `SELECT key, id, name, startedAt, placeName, distanceM, durationS, ascentM,
  pointsFrom, pointsTo FROM tracks WHERE status = 'saved' ORDER BY key DESC`;
const TRACK_TABLES = ['points', 'heights', 'overviews', 'checkpoints', 'journal', 'segments'];

/** Saved tracks, with their points and heights. */
export function createTrackStore(database) {
  const setColumn = (column) => (trackKey, value) =>
    database.write((sql) => updateTrack(sql, trackKey, { [column]: value }));

  return {
    /** Newest first, with only what a row shows and an export needs. */
    list: () => database.read(async (sql) => (await sql.getAllAsync(LIST)).map(toTrack)),
    find: (id) => database.read((sql) => readTrack(sql, 'saved', 'id', id)),

    pagesOf: (track) => pointPages(database, track),
    placePagesOf: (track) => placePages(database, track),
    ...createTrackEdits(database),
    rename: setColumn('name'),
    setPlaceName: setColumn('placeName'),

    /** Null until one has been kept. */
    overviewOf: (track) => database.read((sql) => readOverview(sql, track)),
    keepOverview: (track, overview) =>
      database.write((sql) => writeOverview(sql, track, overview), { isSynced: false }),

    remove: (trackKey) =>
      database.write(async (sql) => {
        for (const table of TRACK_TABLES)
          await sql.runAsync(`DELETE FROM ${table} WHERE trackKey = ?`, [trackKey]);
        await sql.runAsync('DELETE FROM tracks WHERE key = ?', [trackKey]);
      }),
  };
}
