import { SECOND_MS } from '../utils/time.js';
import { journalRows } from './rowTable.js';

// Waiting for the disk costs several times the rest of a fix, and battery. A battery that cuts out
// takes at most this much of the track with it.
const SYNC_EVERY_MS = 10 * SECOND_MS;

const BEGIN_TRACK = `INSERT OR IGNORE INTO tracks (key, id, name, status, startedAt)
  VALUES (?, ?, ?, 'recording', ?)`;
const WRITE_SEGMENT = 'REPLACE INTO segments VALUES (?, ?, ?, ?, ?, ?)';

/** What is written while a track is being recorded: all that is needed to rebuild it. */
export function createJournalStore(database) {
  let last = { sql: null, syncedMs: 0 };

  const findNewest = (condition, values) =>
    database.read(
      async (sql) => {
        // After damage, a checkpoint may cover rows that the journal has lost.
        const track = await sql.getFirstAsync(
          `SELECT key, id, name, max(
            coalesce((SELECT max(position) FROM journal WHERE trackKey = key) + 1, 0),
            coalesce((SELECT position FROM checkpoints WHERE trackKey = key), 0)) AS rowCount
         FROM tracks WHERE ${condition} ORDER BY key DESC LIMIT 1`,
          values,
        );
        const select = 'SELECT * FROM segments WHERE trackKey = ? ORDER BY segment';
        return track && { ...track, segments: await sql.getAllAsync(select, [track.key]) };
      },
      { isUrgent: true },
    );

  return {
    /**
     * Writes samples from position `first` on, and the segments that have changed. Gives the
     * track's key, and begins a track that has none.
     */
    async append({ key = null, id, name }, first, samples, segments) {
      const { endMs: nowMs, isClosed: isEnd } = segments.at(-1);
      const isSynced = !key || isEnd || Math.abs(nowMs - last.syncedMs) >= SYNC_EVERY_MS;
      async function write(sql) {
        // A new connection may be to a new file, which lacks the track.
        const values = () => [key, id, name, new Date(segments[0].startMs).toISOString()];
        const begun = (!key || sql !== last.sql) && (await sql.runAsync(BEGIN_TRACK, values()));
        const trackKey = key ?? begun.lastInsertRowId;
        await journalRows.write(sql, trackKey, first, samples);
        for (const { segment, startMs, endMs, isClosed, unattendedMs = null } of segments) {
          const row = [trackKey, segment, startMs, endMs, Number(isClosed), unattendedMs];
          await sql.runAsync(WRITE_SEGMENT, row);
        }
        return { trackKey, sql };
      }
      const { trackKey, sql } = await database.write(write, { isSynced, isUrgent: true });
      last = { sql, syncedMs: isSynced ? nowMs : last.syncedMs };
      return trackKey;
    },

    /** These two give `{ key, id, name, rowCount, segments }`, or null. */
    find: (trackKey) => findNewest('key = ?', [trackKey]),
    newestUnfinished: () => findNewest("status = 'recording'", []),

    page: (trackKey, first, count) => journalRows.page(database, trackKey, first, count),
  };
}
