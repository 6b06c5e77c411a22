import app from '../package.json' with { type: 'json' };
import { timedSlopes } from '../recording/overview.js';
import { deleteOtherOverviews, writeOverview } from './overviewRow.js';
import { heightRows, pointRows } from './rowTable.js';
import { columnsOfStats, readTrack, updateTrack } from './trackRow.js';

const TABLES = { points: pointRows, heights: heightRows };
// The positions at which a build's rows begin, unless an earlier build's are in the way.
const START = { points: 0, heights: 0 };

/** Replaces whatever lies from `first` on, such as the rows of a checkpoint that was not used. */
export async function writeRows(sql, trackKey, { first, ...rows }, start = START) {
  for (const [name, table] of Object.entries(TABLES)) {
    const from = start[name] + first[name];
    await sql.runAsync(`DELETE FROM ${name} WHERE trackKey = ? AND position >= ?`, [
      trackKey,
      from,
    ]);
    await table.write(sql, trackKey, from, rows[name]);
  }
}

/** A track's columns, from the last rows of its build. */
export const builtColumns = ({ first, heights }, stats, start = START) =>
  columnsOfStats({
    ...stats,
    pointsFrom: start.points,
    pointsTo: start.points + stats.pointCount,
    heightsFrom: start.heights,
    heightsTo: start.heights + first.heights + heights.length,
  });

/** Makes a finished build, given as its key and columns, the track's only one. */
export async function saveBuilt(sql, built, stats, overview) {
  const { key, pointsFrom, heightsFrom, pointCount } = built;
  await sql.runAsync('DELETE FROM points WHERE trackKey = ? AND position < ?', [key, pointsFrom]);
  await sql.runAsync('DELETE FROM heights WHERE trackKey = ? AND position < ?', [key, heightsFrom]);
  const stored = await sql.getFirstAsync(
    'SELECT count(*) AS count FROM points WHERE trackKey = ?',
    [key],
  );
  // The first ones may have gone into a file that has since been set aside as damaged.
  if (stored.count !== pointCount) throw new Error('Some points were not stored. Try again.');
  await deleteOtherOverviews(sql, built);
  await writeOverview(sql, built, { ...overview, slopes: timedSlopes(stats) });
  await updateTrack(sql, key, { status: 'saved', release: app.version });
}

/** Where a track builder's points, heights, checkpoints, figures and overview go. */
export function createBuildStore(database) {
  /** Does nothing to a track that is gone, or saved. */
  const writeWhileRecording = (journal, job, options) =>
    database.write(async (sql) => {
      const track = await readTrack(sql, 'recording', 'key', journal.key());
      if (track) await job(sql, track);
    }, options);

  return {
    /** For an unfinished track. Its rows stay where they are when it is saved. */
    ofRecording: (journal) => ({
      /** Null unless it is this track's, and all its rows are there. */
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
        const isOwn = checkpoint?.stamp === journal.id;
        const hasRows = (name) => row[name] === checkpoint.counts[name];
        return isOwn && Object.keys(TABLES).every(hasRows) ? checkpoint : null;
      },

      store(rows, checkpoint) {
        async function write(sql, { key }) {
          await writeRows(sql, key, rows);
          const json = JSON.stringify({ ...checkpoint, stamp: journal.id });
          await sql.runAsync('REPLACE INTO checkpoints VALUES (?, ?, ?)', [
            key,
            checkpoint.position,
            json,
          ]);
        }
        return writeWhileRecording(journal, write, { isSynced: false });
      },

      finish: (rows, stats, overview) =>
        writeWhileRecording(journal, async (sql, { key }) => {
          await writeRows(sql, key, rows);
          const columns = builtColumns(rows, stats);
          await updateTrack(sql, key, columns);
          await saveBuilt(sql, { ...columns, key }, stats, overview);
          await sql.runAsync('DELETE FROM checkpoints WHERE trackKey = ?', [key]);
        }),
    }),
  };
}
