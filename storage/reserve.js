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
export function createReserve(files, state) {
  const turns = new Mutex();

  /** False if none was held. */
  async function release() {
    const [{ status }] = await Promise.allSettled([files.remove(SUFFIX)]);
    if (status === 'fulfilled') state.setState({ isNearlyFull: true });
    return status === 'fulfilled';
  }

  async function hold() {
    const error = await withConnection(files, SUFFIX, (sql) => sql.execAsync(FILL)).catch(
      (cause) => cause,
    );
    if (error) await files.remove(SUFFIX).catch(() => {});
    state.setState({ isNearlyFull: mayBeFullDisk(error) });
  }

  return {
    hold: () => files.skipsReserve || turns.runExclusive(hold),
    release: () => turns.runExclusive(release),
  };
}
