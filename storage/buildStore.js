import app from '../package.json' with { type: 'json' };
import { heightRows, pointRows } from './rowTable.js';
import {
  DRAFT_KEY,
  builtKeyOf,
  columnsOfStats,
  countPoints,
  deleteBuilt,
  readTrack,
  updateTrack,
  wholeColumnsOf,
} from './trackRow.js';

const TABLES = { points: pointRows, heights: heightRows };

/** Replaces whatever lies from `first` on, such as the rows of a checkpoint that was not used. */
async function writeRows(sql, builtKey, { first, ...rows }) {
  for (const [name, table] of Object.entries(TABLES)) {
    const values = [builtKey, first[name]];
    await sql.runAsync(`DELETE FROM ${name} WHERE trackKey = ? AND position >= ?`, values);
    await table.write(sql, builtKey, first[name], rows[name]);
  }
}

const writeOverview = (sql, builtKey, overview) =>
  sql.runAsync('REPLACE INTO overviews VALUES (?, ?)', [builtKey, JSON.stringify(overview)]);

/** Where a track builder's points, heights, checkpoints, figures and overview go. */
export function createBuildStore(database) {
  // Another release's estimator may read a checkpoint differently.
  const stampOf = ({ id }) => `${app.version} ${id}`;

  /** Does nothing to a track that is gone, or no longer has this status. */
  const writeWhile = (status, trackKey, job, options) =>
    database.write(async (sql) => {
      const track = await readTrack(sql, status, 'key', trackKey);
      if (track) await job(sql, track);
    }, options);

  return {
    /** For an unfinished track. Its rows stay where they are when it is saved. */
    ofRecording: (journal) => ({
      /** Null unless it is this release's, for this track, and all its rows are there. */
      async loadCheckpoint() {
        const row = await database.read((sql) =>
          sql.getFirstAsync(
            `SELECT json,
              (SELECT count(*) FROM points WHERE trackKey = stored.trackKey) AS points,
              (SELECT count(*) FROM heights WHERE trackKey = stored.trackKey) AS heights
             FROM checkpoints AS stored WHERE trackKey = ? AND json_valid(json)`,
            [journal.key() ?? null],
          ),
        );
        const checkpoint = row && JSON.parse(row.json);
        const isOwn = checkpoint?.stamp === stampOf(journal);
        const hasRows = (name) => row[name] === checkpoint.counts[name];
        return isOwn && Object.keys(TABLES).every(hasRows) ? checkpoint : null;
      },

      store(rows, checkpoint) {
        async function write(sql, { key }) {
          await writeRows(sql, key, rows);
          const json = JSON.stringify({ ...checkpoint, stamp: stampOf(journal) });
          await sql.runAsync('REPLACE INTO checkpoints VALUES (?, ?, ?)', [
            key,
            checkpoint.position,
            json,
          ]);
        }
        return writeWhile('recording', journal.key(), write, { isSynced: false });
      },

      finish: (rows, stats, overview) =>
        writeWhile('recording', journal.key(), async (sql, { key }) => {
          await writeRows(sql, key, rows);
          await writeOverview(sql, key, overview);
          await sql.runAsync('DELETE FROM checkpoints WHERE trackKey = ?', [key]);
          await updateTrack(sql, key, { ...columnsOfStats(stats), status: 'saved' });
        }),
    }),

    /** For building a saved track again, whole or with a `trim`. One at a time. */
    ofSaved: (trackKey, trim) => ({
      loadCheckpoint: async () => null,

      store: (rows) =>
        writeWhile('saved', trackKey, (sql) => writeRows(sql, DRAFT_KEY, rows), {
          isSynced: false,
        }),

      finish: (rows, stats, overview) =>
        writeWhile('saved', trackKey, async (sql, track) => {
          const builtKey = builtKeyOf({ key: trackKey, trim });
          await writeRows(sql, DRAFT_KEY, rows);
          // Salvaging a damaged file in the meantime uses the draft too.
          if ((await countPoints(sql, DRAFT_KEY)) !== stats.pointCount)
            throw new Error('Try again.');
          await deleteBuilt(sql, builtKey);
          for (const name of Object.keys(TABLES)) {
            const move = `UPDATE ${name} SET trackKey = ? WHERE trackKey = ?`;
            await sql.runAsync(move, [builtKey, DRAFT_KEY]);
          }
          await writeOverview(sql, builtKey, overview);
          const trimmed = trim && { trim, whole: wholeColumnsOf(track), placeName: null };
          await updateTrack(sql, trackKey, { ...columnsOfStats(stats), ...trimmed });
        }),
    }),

    /** Drops a trim. */
    restore: (trackKey) =>
      writeWhile('saved', trackKey, async (sql, track) => {
        await deleteBuilt(sql, -trackKey);
        await updateTrack(sql, trackKey, { ...wholeColumnsOf(track), trim: null, whole: null });
      }),
  };
}
