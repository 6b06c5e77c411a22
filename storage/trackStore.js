import { Mutex } from 'async-mutex';
import { createRebuilder } from './rebuild.js';
import { heightRows, pointRows } from './rowTable.js';
import { DRAFT_KEY, builtKeyOf, deleteBuilt, readTrack, updateTrack } from './trackRow.js';

const LIST = `SELECT key, id, name, startedAt, placeName, distanceM, durationS, ascentM,
  trim NOT NULL AS trim FROM tracks WHERE status = 'saved' ORDER BY key DESC`;

/** Saved tracks, with their points and heights. */
export function createTrackStore(database) {
  // Trims share one draft, and a deletion clears what one may have left there.
  const turns = new Mutex();
  const inTurn =
    (job) =>
    (...values) =>
      turns.runExclusive(() => job(...values));

  const setColumn = (column) => (trackKey, value) =>
    database.write((sql) => updateTrack(sql, trackKey, { [column]: value }));

  return {
    /** Newest first, with only what a row shows and an export needs. `trim` is 1 or 0. */
    list: () => database.read((sql) => sql.getAllAsync(LIST)),
    find: (id) => database.read((sql) => readTrack(sql, 'saved', 'id', id)),

    pagesOf: (track) => pointRows.pages(database, builtKeyOf(track)),
    heightPagesOf: (track) => heightRows.pages(database, builtKeyOf(track)),
    trim: inTurn(createRebuilder(database).trim),
    rename: setColumn('name'),
    setPlaceName: setColumn('placeName'),

    /** Null for a track that was saved without one, or carried over from a damaged file. */
    async overviewOf(track) {
      const row = await database.read((sql) =>
        sql.getFirstAsync('SELECT json FROM overviews WHERE trackKey = ? AND json_valid(json)', [
          builtKeyOf(track),
        ]),
      );
      return row && JSON.parse(row.json);
    },

    /** Does nothing if the track has been deleted, or trimmed again, since it was read. */
    keepOverview(track, overview) {
      const insert = `REPLACE INTO overviews
        SELECT ?, ? FROM tracks WHERE key = ? AND ? IN ('null', trim)`;
      const values = [
        builtKeyOf(track),
        JSON.stringify(overview),
        track.key,
        JSON.stringify(track.trim),
      ];
      return database.write((sql) => sql.runAsync(insert, values), { isSynced: false });
    },

    remove: inTurn((trackKey) =>
      database.write(
        async (sql) => {
          for (const builtKey of [trackKey, -trackKey, DRAFT_KEY]) await deleteBuilt(sql, builtKey);
          await sql.runAsync('DELETE FROM journal WHERE trackKey = ?', [trackKey]);
          await sql.runAsync('DELETE FROM segments WHERE trackKey = ?', [trackKey]);
          await sql.runAsync('DELETE FROM tracks WHERE key = ?', [trackKey]);
        },
        { deletedKey: trackKey },
      ),
    ),
  };
}
