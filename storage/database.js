import { Mutex } from 'async-mutex';

/**
 * The one way into SQLite. `connection` has expo-sqlite's `execAsync`, `runAsync`, `getAllAsync`
 * and `getFirstAsync`. Jobs take turns, because a query on a shared connection would otherwise
 * join, or roll back, whichever transaction happened to be open.
 */
export function createDatabase(connection) {
  const turns = new Mutex();

  async function transact(job, { isSynced = true } = {}) {
    await connection.execAsync(
      `PRAGMA synchronous = ${isSynced ? 'FULL' : 'NORMAL'}; BEGIN IMMEDIATE`,
    );
    try {
      const result = await job(connection);
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // A full disk has already rolled back, and the first error is the one that explains.
      await connection.execAsync('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  return {
    read: (job) => turns.runExclusive(() => job(connection)),
    /**
     * All of the job's statements take effect, or none. Any write outlives a kill. A synced one,
     * the default, waits for the disk, so that it and all before it outlive a power cut too.
     */
    write: (job, options) => turns.runExclusive(() => transact(job, options)),
  };
}

/** Runs `job` on a connection of its own to one of the `files`, and closes it. */
export async function withConnection(files, suffix, job) {
  const connection = await files.connect(suffix);
  return job(connection).finally(() => connection.closeAsync());
}
