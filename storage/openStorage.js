import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { isDamage, mayBeFullDisk } from './failure.js';
import { eraseTrack, newestNumber, suffixOf, writeSuccessor } from './fileSeries.js';
import { keepFirstPage } from './firstPage.js';
import { createReserve } from './reserve.js';
import { openDatabase } from './schema.js';

/**
 * A database that gets past a full disk and a damaged file, and then tries the job again.
 * `files` is like `device/storage.js`.
 */
export function openStorage(files) {
  const state = createStore(() => ({ isNearlyFull: false, damageRevision: 0 }));
  const announceDamage = () =>
    state.setState(({ damageRevision }) => ({ damageRevision: damageRevision + 1 }));
  const reserve = createReserve(files);
  const turns = new Mutex();
  let file = null;

  async function onNewest(job) {
    if (!file) {
      const number = await newestNumber(files);
      const connection = await files.connect(suffixOf(number));
      file = { number, connection, database: openDatabase(() => connection) };
    }
    return job(file);
  }

  const pastDamage = (job) =>
    onNewest(job).catch(async (error) => {
      if (!isDamage(error)) throw error;
      const { number, connection } = file;
      file = null;
      await connection.closeAsync();
      await writeSuccessor(files, number);
      announceDamage();
      return onNewest(job);
    });

  const pastFullDisk = (job) =>
    pastDamage(job).catch(async (error) => {
      if (!mayBeFullDisk(error) || !(await reserve.release())) throw error;
      state.setState({ isNearlyFull: true });
      return pastDamage(job);
    });

  const run = (job) => turns.runExclusive(() => pastFullDisk(job));
  const read = (job) => run(({ database }) => database.read(job));

  /** A job that deletes a track gives its `deletedKey`, so that no damaged file keeps it. */
  const write = (job, options) =>
    run(async ({ number, database }) => {
      for (let kept = 1; options?.deletedKey && kept < number; kept++) {
        await eraseTrack(files, kept, options.deletedKey);
      }
      return database.write(job, options);
    });

  return {
    state,
    read,
    write,
    keepFirstPage: () => read((sql) => keepFirstPage(files, suffixOf(file.number), sql)),

    holdReserve: () =>
      reserve.hold().then(
        () => state.setState({ isNearlyFull: false }),
        (error) => state.setState({ isNearlyFull: mayBeFullDisk(error) }),
      ),

    /** What `salvage` could not read, until it is dismissed; otherwise null. */
    async damage() {
      const row = await read((sql) => sql.getFirstAsync('SELECT json FROM damage'));
      return row && JSON.parse(row.json);
    },
    dismissDamage: () => write((sql) => sql.runAsync('DELETE FROM damage')).then(announceDamage),
  };
}
