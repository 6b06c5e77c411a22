import { Mutex } from 'async-mutex';
import { withConnection } from './database.js';

// A day's ride with its points and pressure history takes up to 18 MB, and the write-ahead log 4.
export const RESERVE_BYTES = 24_000_000;
const SUFFIX = '-reserve';
const FILL = `PRAGMA synchronous = OFF;
  CREATE TABLE IF NOT EXISTS reserve AS SELECT zeroblob(${RESERVE_BYTES}) AS filler`;

/**
 * Space held in a file of its own, since on a full disk nothing can be deleted from a database.
 * SQLite writes it, as it does so off the JavaScript thread.
 */
export function createReserve(files) {
  const turns = new Mutex();
  const release = () =>
    files.remove(SUFFIX).then(
      () => true,
      () => false,
    );

  async function hold() {
    try {
      if (!files.skipsReserve) await withConnection(files, SUFFIX, (sql) => sql.execAsync(FILL));
    } catch (error) {
      await release();
      throw error;
    }
  }

  return {
    /** If it rejects, no part of the reserve is left. */
    hold: () => turns.runExclusive(hold),
    /** False if none was held. */
    release: () => turns.runExclusive(release),
  };
}
