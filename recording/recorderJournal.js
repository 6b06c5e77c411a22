import { Mutex } from 'async-mutex';
import { sum } from 'd3-array';
import { SECOND_MS } from '../utils/time.js';

// Bounds the cost of each retry, however many samples a full disk has left waiting.
const WRITE_BATCH = 600;
// The live figures take this many written rows from memory. More are read back, which lets taps in.
const REMEMBERED_ROWS = 60;

/**
 * The journal of an unfinished track, new or as `store.find` gave it. Changes take effect at
 * once in memory, and `write` stores them, so that no tap waits for the disk and a failed write
 * loses nothing. A segment's `endMs` is the last moment that it is known to have run. Reading needs
 * no `now`.
 */
export function openJournal({ id, name, key, segments = [], rowCount = 0 }, store, now) {
  const writes = new Mutex();
  const unwrittenSegments = new Map();
  const newest = [];
  let writtenCount = rowCount;

  const isWritten = () => writtenCount === rowCount && !unwrittenSegments.size;
  const newestFrom = (first, count) => {
    const index = first - (rowCount - newest.length);
    return newest.slice(index, index + count);
  };

  function setSegment(index, segment) {
    segments[index] = segment;
    unwrittenSegments.set(index, segment);
  }

  const changeSegment = (change) =>
    setSegment(segments.length - 1, { ...segments.at(-1), ...change });

  async function writeBatch() {
    const samples = newestFrom(writtenCount, WRITE_BATCH);
    const changed = new Map(unwrittenSegments);
    key = await store.append({ key, id, name }, writtenCount, samples, [...changed.values()]);
    writtenCount += samples.length;
    newest.splice(0, newest.length - (rowCount - writtenCount) - REMEMBERED_ROWS);
    for (const [index, segment] of changed) {
      if (segments[index] === segment) unwrittenSegments.delete(index);
    }
  }

  return {
    id,
    name,
    segments,
    key: () => key,
    rowCount: () => rowCount,
    isWritten,
    elapsedS: () => sum(segments, ({ startMs, endMs }) => Math.max(0, endMs - startMs)) / SECOND_MS,

    beginSegment(startMs) {
      const segment = (segments.at(-1)?.segment ?? -1) + 1;
      setSegment(segments.length, { segment, startMs, endMs: startMs, isClosed: false });
    },

    /** Notes that the segment is running now, and whether that is with no screen open. */
    extendSegment({ isUnattended = false } = {}) {
      changeSegment({ endMs: now(), ...(isUnattended && { unattendedMs: now() }) });
    },

    closeSegment() {
      if (!segments.at(-1).isClosed) changeSegment({ isClosed: true });
    },

    add(samples) {
      const { segment } = segments.at(-1);
      for (const sample of samples) newest.push({ ...sample, segment });
      rowCount += samples.length;
    },

    write: () =>
      writes.runExclusive(async () => {
        while (!isWritten()) await writeBatch();
      }),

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
