import { journalRows } from './rowTable.js';

// Waiting for the disk costs several times the rest of a fix, and battery. At this rate, a battery
// that cuts out takes at most the last 10 s of the track with it.
const SAMPLES_PER_SYNC = 10;

const writeSegment = (sql, trackKey, { segment, startMs, endMs, isClosed, unattendedMs = null }) =>
  sql.runAsync('REPLACE INTO segments VALUES (?, ?, ?, ?, ?, ?)', [
    trackKey,
    segment,
    startMs,
    endMs,
    Number(isClosed),
    unattendedMs,
  ]);

async function insertTrack(sql, id, name, { startMs }) {
  const insert = "INSERT INTO tracks (id, name, status, startedAt) VALUES (?, ?, 'recording', ?)";
  return (await sql.runAsync(insert, [id, name, new Date(startMs).toISOString()])).lastInsertRowId;
}

/** What is written while a track is being recorded: all that is needed to rebuild it. */
export function createJournalStore(database) {
  let unsyncedCount = 0;

  const findNewest = (condition, values) =>
    database.read(async (sql) => {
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
    });

  return {
    /**
     * Writes samples from position `first` on, and the segments that have changed. Gives the
     * track's key, and begins a track that has none.
     */
    async append({ key, id, name }, first, samples, segments) {
      const count = unsyncedCount + Math.max(1, samples.length);
      const isSynced =
        !key || count >= SAMPLES_PER_SYNC || segments.some(({ isClosed }) => isClosed);
      async function write(sql) {
        const trackKey = key ?? (await insertTrack(sql, id, name, segments[0]));
        await journalRows.write(sql, trackKey, first, samples);
        for (const segment of segments) await writeSegment(sql, trackKey, segment);
        return trackKey;
      }
      const trackKey = await database.write(write, { isSynced });
      unsyncedCount = isSynced ? 0 : count;
      return trackKey;
    },

    /** These two give `{ key, id, name, rowCount, segments }`, or null. */
    find: (trackKey) => findNewest('key = ?', [trackKey]),
    newestUnfinished: () => findNewest("status = 'recording'", []),

    page: (trackKey, first, count) => journalRows.page(database, trackKey, first, count),
  };
}
