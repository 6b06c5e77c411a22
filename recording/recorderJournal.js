import { sum } from 'd3-array';
import { SECOND_MS } from '../utils/time.js';

// Bounds the cost of each retry, however many samples a full disk has left waiting.
const WRITE_BATCH = 600;
// The live figures take this many written rows from memory. More are read back, which lets taps in.
const REMEMBERED_ROWS = 60;

/**
 * The journal of a track, new or as `store.find` gave it. Changes take effect at once in memory,
 * and `write` stores them, so that no tap waits for the disk and a failed write loses nothing.
 * A segment's `endMs` is the last moment that it is known to have run.
 */
export function openJournal({ id, name, key, segments = [], rowCount = 0 }, store) {
  const newest = [];
  let written = { rowCount, lastSegmentAt: 0 };

  const unwrittenCount = () => rowCount - written.rowCount;
  function newestFrom(first, count) {
    const index = first - (rowCount - newest.length);
    return newest.slice(index, index + count);
  }

  /** Writes may overlap, since storing a row twice does no harm. */
  async function write() {
    const rows = newestFrom(written.rowCount, WRITE_BATCH);
    const next = { rowCount: written.rowCount + rows.length, lastSegmentAt: segments.length - 1 };
    const changed = segments.slice(written.lastSegmentAt);
    key = await store.append({ key, id, name }, written.rowCount, rows, changed);
    if (next.rowCount >= written.rowCount) written = next;
    newest.splice(0, newest.length - unwrittenCount() - REMEMBERED_ROWS);
    if (rows.length === WRITE_BATCH) await write();
  }

  return {
    id,
    name,
    segments,
    key: () => key,
    rowCount: () => rowCount,
    unwrittenCount,
    write,
    /** By the phone's clock alone, which may have been set. */
    spanS: () => sum(segments, ({ startMs, endMs }) => Math.max(0, endMs - startMs)) / SECOND_MS,
    changeSegment: (change) => Object.assign(segments.at(-1), change),

    beginSegment(startMs) {
      const segment = (segments.at(-1)?.segment ?? -1) + 1;
      segments.push({ segment, startMs, endMs: startMs, isClosed: false, unattendedMs: null });
    },

    add(samples) {
      const { segment } = segments.at(-1);
      for (const sample of samples) newest.push({ ...sample, segment });
      rowCount += samples.length;
    },

    /** Like `store.page`, and on into what is not yet written. */
    async page(first, count) {
      const firstRemembered = rowCount - newest.length;
      if (first < firstRemembered) {
        const { rows, next } = await store.page(key, first, count);
        return { rows, next: next ?? firstRemembered };
      }
      const rows = newestFrom(first, count);
      return { rows, next: first + rows.length };
    },
  };
}
