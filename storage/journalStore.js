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
    /** Returns the new track's key. */
    begin: ({ id, name, startMs }) =>
      database.write(async (sql) => {
        const { lastInsertRowId: trackKey } = await sql.runAsync(
          "INSERT INTO tracks (id, name, status, startedAt) VALUES (?, ?, 'recording', ?)",
          [id, name, new Date(startMs).toISOString()],
        );
        await writeSegment(sql, trackKey, { segment: 0, startMs, endMs: startMs, isClosed: false });
        return trackKey;
      }),

    /** Writes samples from position `first` on, and the segments that have changed. */
    async append(trackKey, first, samples, segments) {
      const count = unsyncedCount + Math.max(1, samples.length);
      const isSynced = count >= SAMPLES_PER_SYNC || segments.some(({ isClosed }) => isClosed);
      async function write(sql) {
        await journalRows.write(sql, trackKey, first, samples);
        for (const segment of segments) await writeSegment(sql, trackKey, segment);
      }
      await database.write(write, { isSynced });
      unsyncedCount = isSynced ? 0 : count;
    },

    /** These two give `{ key, id, name, rowCount, segments }`, or null. */
    find: (trackKey) => findNewest('key = ?', [trackKey]),
    newestUnfinished: () => findNewest("status = 'recording'", []),

    page: (trackKey, first, count) => journalRows.page(database, trackKey, first, count),
  };
}
