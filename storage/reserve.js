import { Mutex } from 'async-mutex';
import { withConnection } from './database.js';
import { mayBeFullDisk } from './failure.js';

// A day's ride with its points and pressure history takes up to 18 MB, and the write-ahead log 4.
export const RESERVE_BYTES = 24_000_000;
const SUFFIX = '-reserve';
const FILL = `PRAGMA synchronous = OFF;
  CREATE TABLE IF NOT EXISTS reserve AS SELECT zeroblob(${RESERVE_BYTES}) AS filler`;

/**
 * Space held in a file of its own, since on a full disk nothing can be deleted from a database.
 * SQLite writes it, as it does so off the JavaScript thread.
 */
export function createReserve(files, onNearlyFull) {
  const turns = new Mutex();
  const remove = () =>
    files.remove(SUFFIX).then(
      () => true,
      () => false,
    );

  async function hold() {
    try {
      if (!files.skipsReserve) await withConnection(files, SUFFIX, (sql) => sql.execAsync(FILL));
      onNearlyFull(false);
    } catch (error) {
      await remove();
      onNearlyFull(mayBeFullDisk(error));
    }
  }

  /** False if none was held. */
  async function release() {
    const wasHeld = await remove();
    if (wasHeld) onNearlyFull(true);
    return wasHeld;
  }

  return { hold: () => turns.runExclusive(hold), release: () => turns.runExclusive(release) };
}
