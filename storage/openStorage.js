import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { isDamage, mayBeFullDisk } from './failure.js';
import { createReserve } from './reserve.js';
import { salvage } from './salvage.js';
import { openDatabase } from './schema.js';

// A damaged file stays where it is, and the file with the next number takes over.
const suffixOf = (number) => (number > 1 ? `-${number}` : '');

/**
 * A database that gets past a full disk and a damaged file, and then tries the job again.
 * `files` has `connect(suffix)` and `remove(suffix)`.
 */
export function openStorage(files) {
  const state = createStore(() => ({ isNearlyFull: false, damageRevision: 0 }));
  const announceDamage = () =>
    state.setState(({ damageRevision }) => ({ damageRevision: damageRevision + 1 }));
  const reserve = createReserve(files);
  const turns = new Mutex();
  let file = null;

  async function openFile(number) {
    const connection = await files.connect(suffixOf(number));
    return { number, connection, database: openDatabase(() => connection) };
  }

  /** A successor is marked once it is complete. Any other is removed. */
  async function isSuccessor(number) {
    const { connection } = await openFile(number);
    const mark = await connection
      .getFirstAsync('PRAGMA application_id')
      .catch((error) => (isDamage(error) ? { application_id: number } : Promise.reject(error)))
      .finally(() => connection.closeAsync());
    if (!mark.application_id) await files.remove(suffixOf(number));
    return Boolean(mark.application_id);
  }

  async function openNewest() {
    let number = 1;
    while (await isSuccessor(number + 1)) number += 1;
    return openFile(number);
  }

  async function replaceDamaged() {
    const damaged = file;
    // After a failure, looking for the newest file again removes the incomplete one.
    file = null;
    let successor;
    try {
      successor = await openFile(damaged.number + 1);
      const damage = await salvage(damaged.connection, successor.database);
      await successor.database.write(async (sql) => {
        await sql.runAsync('INSERT INTO damage VALUES (?)', [JSON.stringify(damage)]);
        await sql.execAsync(`PRAGMA application_id = ${successor.number}`);
      });
      file = successor;
    } finally {
      if (!file) await successor?.connection.closeAsync();
      await damaged.connection.closeAsync();
    }
    announceDamage();
  }

  async function pastDamage(job) {
    file ??= await openNewest();
    try {
      return await job(file.database);
    } catch (error) {
      if (!isDamage(error)) throw error;
      await replaceDamaged();
      return job(file.database);
    }
  }

  async function pastFullDisk(job) {
    try {
      return await pastDamage(job);
    } catch (error) {
      if (!mayBeFullDisk(error) || !(await reserve.release())) throw error;
      state.setState({ isNearlyFull: true });
      return pastDamage(job);
    }
  }

  const run = (job) => turns.runExclusive(() => pastFullDisk(job));
  const read = (job) => run((database) => database.read(job));
  const write = (job, options) => run((database) => database.write(job, options));

  return {
    state,
    read,
    write,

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
