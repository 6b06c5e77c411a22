import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { carryOver } from './carryOver.js';
import { transact } from './database.js';
import { isDamage, mayBeFullDisk } from './failure.js';
import { markSuccessor, newestNumber, suffixOf } from './fileSeries.js';
import { createReserve } from './reserve.js';
import { prepare } from './schema.js';

// SQLite reports a read that fails only once as damage too, so a job gets this many connections.
const TRIES = 5;
// Noise in these two small tables fails no statement, and yet can hide a track that is added later.
const FIND_FLAW = `SELECT * FROM pragma_integrity_check('tracks')
  UNION SELECT * FROM pragma_integrity_check('segments') EXCEPT SELECT 'ok'`;

/**
 * The one way into SQLite, where jobs take turns. One that meets a full disk gets the reserve. One
 * that meets damage gets a new file. `files` is like `device/storage.js`.
 * While an old file is kept, `state.damage` is `{ isCopying }` or what `carryOver` gave.
 */
export function openStorage(files) {
  const state = createStore(() => ({ isNearlyFull: false, damage: null }));
  const reserve = createReserve(files, state);
  const turns = new Mutex();
  let number, damagedNumber, connection, copying;

  async function open(isRetry) {
    number ??= await newestNumber(files);
    connection = await files.connect(suffixOf(number));
    try {
      await prepare(connection);
      if (await connection.getFirstAsync(FIND_FLAW)) throw new Error('The tracks are malformed.');
      if (number === 1) return;
      await markSuccessor(connection, number);
      damagedNumber = null;
      const pass = carryOver(connection, files, isRetry);
      // The newest track may be the one being recorded, so no job runs before it is there.
      copying = copyRest(connection, pass, await pass.next());
    } catch (error) {
      await close();
      throw error;
    }
  }

  async function close() {
    await connection?.closeAsync().catch(() => {});
    connection = null;
  }

  /** A track a turn, with no timer, since Android may have frozen them. It spares the reserve. */
  async function copyRest(own, pass, step) {
    const stopped = { done: true, value: { missingCount: NaN, needsRoom: true } };
    const next = () =>
      own !== connection || state.getState().isNearlyFull ? stopped : pass.next();
    const holding = step.done || reserve.hold();
    while (!step.done) {
      state.setState({ damage: { isCopying: true } });
      await holding;
      step = await turns.runExclusive(next).catch(() => stopped);
    }
    if (own === connection) state.setState({ damage: step.value });
  }

  async function attempt(job, triesLeft = TRIES) {
    try {
      if (!connection) await open();
      return await job(connection);
    } catch (error) {
      if (mayBeFullDisk(error) && (await reserve.release())) return attempt(job, triesLeft);
      if (!isDamage(error)) throw error;
      await close();
      if (triesLeft > 1) return attempt(job, triesLeft - 1);
      // A successor that could not be begun is tried again, and gets none of its own.
      number = (damagedNumber ??= number) + 1;
      await open().catch(() => {});
      throw error;
    }
  }

  /** A job that meets damage runs again on the new file, once `whenReady` resolves. */
  function access(whenReady) {
    const run = (job) => turns.runExclusive(() => attempt(job));
    const read = (job) =>
      run(job).catch((error) =>
        isDamage(error) ? whenReady().then(() => run(job)) : Promise.reject(error),
      );
    return { read, write: (job, options) => read((sql) => transact(sql, job, options)) };
  }
  const { read, write } = access(async () => copying);

  return {
    state,
    read,
    write,
    /** For whatever a fix may wait on, which must not wait for all the tracks to be copied. */
    urgent: access(async () => {}),
    holdReserve: reserve.hold,
    copyAgain: () => turns.runExclusive(() => close().then(() => open(true))),

    async deleteOldFiles() {
      // What was copied from them must outlive a power cut first.
      await read((sql) => sql.execAsync('PRAGMA wal_checkpoint').catch(() => {}));
      for (let old = 1; old < number; old++) await files.remove(suffixOf(old)).catch(() => {});
      await write((sql) => sql.runAsync('DELETE FROM damage'));
      state.setState({ damage: null });
    },
  };
}
