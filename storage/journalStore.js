import { journalRows } from './rowTable.js';

// Waiting for the disk costs several times the rest of a fix, and battery. At this rate, a battery
// that cuts out takes at most the last 10 s of the track with it.
const SAMPLES_PER_SYNC = 10;

const countOf = async (sql, trackKey) =>
  (
    await sql.getFirstAsync(
      'SELECT coalesce(max(position) + 1, 0) AS rows FROM journal WHERE trackKey = ?',
      [trackKey],
    )
  ).rows;

const insertSegment = (sql, trackKey, { segment, startMs }) =>
  sql.runAsync('INSERT INTO segments (trackKey, segment, startMs) VALUES (?, ?, ?)', [
    trackKey,
    segment,
    startMs,
  ]);

const closeSegments = (sql, trackKey, endMs) =>
  sql.runAsync('UPDATE segments SET isClosed = 1, endMs = ? WHERE trackKey = ? AND NOT isClosed', [
    endMs,
    trackKey,
  ]);

/** What is written while a track is being recorded: all that is needed to rebuild it. */
export function createJournalStore(database) {
  let unsyncedCount = 0;
  return {
    /** Returns the new track's key. */
    begin: ({ id, name, startMs }) =>
      database.write(async (sql) => {
        const { lastInsertRowId: trackKey } = await sql.runAsync(
          "INSERT INTO tracks (id, name, status, startedAt) VALUES (?, ?, 'recording', ?)",
          [id, name, new Date(startMs).toISOString()],
        );
        await insertSegment(sql, trackKey, { segment: 0, startMs });
        return trackKey;
      }),

    beginSegment: (trackKey, segment) =>
      database.write(async (sql) => {
        await closeSegments(sql, trackKey, null);
        await insertSegment(sql, trackKey, segment);
      }),

    /** `endMs` is the time of Stop, or null for a segment that a kill cut off. */
    closeSegment: (trackKey, endMs) => database.write((sql) => closeSegments(sql, trackKey, endMs)),

    /** `unattendedMs` notes that the location task wrote this with no screen open. */
    async append(trackKey, samples, unattendedMs) {
      const isSynced = unsyncedCount + samples.length >= SAMPLES_PER_SYNC;
      async function write(sql) {
        await journalRows.write(sql, trackKey, await countOf(sql, trackKey), samples);
        if (unattendedMs === null) return;
        await sql.runAsync(
          'UPDATE segments SET unattendedMs = ? WHERE trackKey = ? AND NOT isClosed',
          [unattendedMs, trackKey],
        );
      }
      await database.write(write, { isSynced });
      unsyncedCount = isSynced ? 0 : unsyncedCount + samples.length;
    },

    /** The tracks that were never saved, oldest first. */
    unfinished: () =>
      database.read(async (sql) => {
        const tracks = await sql.getAllAsync(
          "SELECT key, id, name FROM tracks WHERE status = 'recording' ORDER BY key",
        );
        for (const track of tracks) track.sampleCount = await countOf(sql, track.key);
        return tracks;
      }),

    segments: (trackKey) =>
      database.read((sql) =>
        sql.getAllAsync('SELECT * FROM segments WHERE trackKey = ? ORDER BY segment', [trackKey]),
      ),

    async lastSampleMs(trackKey) {
      const newest = await database.read((sql) =>
        sql.getFirstAsync(
          'SELECT timeMs FROM journal WHERE trackKey = ? ORDER BY position DESC LIMIT 1',
          [trackKey],
        ),
      );
      return newest?.timeMs ?? null;
    },

    pages: (trackKey) => journalRows.pages(database, trackKey),
  };
}
