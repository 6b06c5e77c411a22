import { SECOND_MS } from '../utils/time.js';
import { journalRows } from './rowTable.js';

// Waiting for the disk costs several times the rest of a fix. A power cut takes at most this much.
const SYNC_EVERY_MS = 10 * SECOND_MS;
// Bounds the cost of each retry, however many samples a full disk has left waiting.
const WRITE_BATCH = 600;
// The live figures take this many written rows from memory. More are read back, which lets taps in.
const REMEMBERED_ROWS = 60;

const BEGIN_TRACK = `INSERT OR IGNORE INTO tracks (key, id, name, status, startedAt)
  VALUES (?, ?, ?, 'recording', ?)`;

/**
 * All that a track is built from. Changes take effect at once in memory, and `write` stores them, so
 * that no tap waits for the disk and a failed write loses nothing. A segment's `endMs` is the last
 * moment that it is known to have run.
 */
export function openJournal(database, { key = null, id, name, segments = [], rowCount = 0 }) {
  const newest = [];
  let written = { rowCount, segmentCount: 0, sql: null, syncedMs: 0 };
  // On a slow disk, all who ask during one write share the next.
  let [latest, waiting] = [Promise.resolve(), null];

  function newestFrom(first, count) {
    const index = first - (rowCount - newest.length);
    return newest.slice(index, index + count);
  }

  async function writeBatch(sql) {
    // A new connection may be to a new file, which lacks the track.
    const isFirst = sql !== written.sql;
    if (isFirst) {
      await sql.runAsync(BEGIN_TRACK, [key, id, name, new Date(segments[0].startMs).toISOString()]);
      ({ key } = await sql.getFirstAsync('SELECT key FROM tracks WHERE id = ?', [id]));
    }
    const [first, segmentCount] = [written.rowCount, segments.length];
    const rows = newestFrom(first, WRITE_BATCH);
    for (const each of segments.slice(isFirst ? 0 : written.segmentCount - 1)) {
      const row = [
        each.segment,
        each.startMs,
        each.endMs,
        Number(each.isClosed),
        each.unattendedMs,
      ];
      await sql.runAsync('REPLACE INTO segments VALUES (?, ?, ?, ?, ?, ?)', [key, ...row]);
    }
    await journalRows.write(sql, key, first, rows);
    return { sql, segmentCount, rowCount: first + rows.length };
  }

  async function writeAll() {
    waiting = null;
    const [dueCount, { endMs, isClosed }] = [rowCount, segments.at(-1)];
    const isSynced = isClosed || Math.abs(endMs - written.syncedMs) >= SYNC_EVERY_MS;
    do {
      const batch = await database.urgent.write(writeBatch, { isSynced });
      written = { ...batch, syncedMs: isSynced ? endMs : written.syncedMs };
      newest.splice(0, newest.length - (rowCount - written.rowCount) - REMEMBERED_ROWS);
    } while (written.rowCount < dueCount);
  }

  return {
    id,
    name,
    segments,
    key: () => key,
    rowCount: () => rowCount,
    unwrittenCount: () => rowCount - written.rowCount,
    write: () => (latest = waiting ??= latest.then(writeAll, writeAll)),
    changeSegment: (change) => Object.assign(segments.at(-1), change),

    beginSegment(startMs) {
      const segment = (segments.at(-1)?.segment ?? -1) + 1;
      segments.push({ segment, startMs, endMs: startMs, isClosed: false, unattendedMs: null });
    },

    add(samples) {
      for (const sample of samples) newest.push({ ...sample, segment: segments.at(-1).segment });
      rowCount += samples.length;
    },

    /** Up to `count` rows, written or not, and the position of the `next`. */
    async page(first, count) {
      const end = rowCount - newest.length;
      if (first < end) return journalRows.page(database, key, first, end, count);
      const rows = newestFrom(first, count);
      return { rows, next: first + rows.length };
    },
  };
}

/** That of the track with this key, or else of the newest unfinished one. Null if there is none. */
export function findJournal(database, key) {
  // After damage, a checkpoint may cover rows that the journal has lost.
  const select = `SELECT key, id, name, max(
      coalesce((SELECT max(position) FROM journal WHERE trackKey = key) + 1, 0),
      coalesce((SELECT position FROM checkpoints WHERE trackKey = key), 0)) AS rowCount
    FROM tracks WHERE ${key ? 'key' : 'status'} = ? AND key IN (SELECT trackKey FROM segments)
    ORDER BY key DESC LIMIT 1`;
  async function find(sql) {
    const track = await sql.getFirstAsync(select, [key ?? 'recording']);
    if (!track) return null;
    const inOrder = 'SELECT * FROM segments WHERE trackKey = ? ORDER BY segment';
    track.segments = await sql.getAllAsync(inOrder, [track.key]);
    return openJournal(database, track);
  }
  return database.urgent.read(find);
}
