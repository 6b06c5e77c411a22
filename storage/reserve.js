import { Mutex } from 'async-mutex';

// A day's ride with its points and pressure history takes up to 18 MB, and the write-ahead log 4.
export const RESERVE_BYTES = 24_000_000;
const SUFFIX = '-reserve';

/**
 * Space held in a file of its own, since on a full disk nothing can be deleted from a database.
 * SQLite writes it, as it does so off the JavaScript thread.
 */
export function createReserve({ connect, remove, skipsReserve }) {
  const turns = new Mutex();
  const release = () =>
    remove(SUFFIX).then(
      () => true,
      () => false,
    );

  async function fill() {
    if (skipsReserve) return;
    const connection = await connect(SUFFIX);
    try {
      await connection.execAsync(`PRAGMA synchronous = OFF;
        CREATE TABLE IF NOT EXISTS reserve AS SELECT zeroblob(${RESERVE_BYTES}) AS filler`);
    } finally {
      await connection.closeAsync();
    }
  }

  return {
    /** If it rejects, no part of the reserve is left. */
    hold: () =>
      turns.runExclusive(() =>
        fill().catch(async (error) => {
          await release();
          throw error;
        }),
      ),

    /** False if none was held. */
    release: () => turns.runExclusive(release),
  };
}
