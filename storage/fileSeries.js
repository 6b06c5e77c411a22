// Tracks are in the newest of a series of numbered files. A damaged file stays where it is, and the
// one with the next number takes over.
import { withConnection } from './database.js';
import { unlessDamaged } from './failure.js';
import { restoreFirstPage } from './firstPage.js';
import { salvage } from './salvage.js';
import { openDatabase } from './schema.js';

export const suffixOf = (number) => (number > 1 ? `-${number}` : '');

/** A successor is marked once it is complete. Any other is removed. */
async function isSuccessor(files, suffix) {
  if (files.isMissing(suffix)) return false;
  const readMark = (sql) => unlessDamaged(sql.getFirstAsync('PRAGMA application_id'));
  const isComplete = (await withConnection(files, suffix, readMark))?.application_id !== 0;
  if (!isComplete) await files.remove(suffix);
  return isComplete;
}

export async function newestNumber(files) {
  let number = 1;
  while (await isSuccessor(files, suffixOf(number + 1))) number += 1;
  return number;
}

/** Salvages a damaged file, which must be closed. What was lost is noted in its successor. */
export async function writeSuccessor(files, number) {
  await restoreFirstPage(files, suffixOf(number));
  await withConnection(files, suffixOf(number + 1), async (successor) => {
    const database = openDatabase(() => successor);
    const damage = await withConnection(files, suffixOf(number), (sql) => salvage(sql, database));
    await database.write(async (sql) => {
      await sql.runAsync('INSERT INTO damage VALUES (?)', [JSON.stringify(damage)]);
      await sql.execAsync(`PRAGMA application_id = ${number + 1}`);
    });
  });
}

/**
 * Empties a damaged file unless it is known not to hold this track, since single rows cannot be
 * deleted from it. Its mark stays, and so the series is unbroken.
 */
export const eraseTrack = (files, number, trackKey) =>
  withConnection(files, suffixOf(number), async (sql) => {
    const select = 'SELECT 1 FROM tracks WHERE key = ?';
    if (!(await sql.getFirstAsync(select, [trackKey]).catch(() => true))) return;
    await unlessDamaged(
      sql.execAsync('PRAGMA writable_schema = ON; DELETE FROM sqlite_schema; VACUUM'),
    );
  });
