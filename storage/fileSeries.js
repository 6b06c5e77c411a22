// Tracks are in the newest of a series of numbered files. A damaged file stays where it is, and the
// one with the next number takes over.
import { transact, withConnection } from './database.js';
import { unlessUnreadable } from './failure.js';

// A file's own tracks get keys above those of the tracks that it takes over.
const KEYS_PER_FILE = 1_000_000;

export const suffixOf = (number) => (number > 1 ? `-${number}` : '');

const isUnmarked = async (sql) =>
  !(await sql.getFirstAsync('PRAGMA application_id')).application_id;

/** A successor that was never marked holds nothing of its own, and is removed. */
export async function newestNumber(files) {
  for (let number = files.highestNumber(); number > 1; number--) {
    const suffix = suffixOf(number);
    if (!(await unlessUnreadable(withConnection(files, suffix, isUnmarked)))) return number;
    await files.remove(suffix);
  }
  return 1;
}

/** Marks a new file as the successor of the one before, whose tracks it is to take over. */
export async function markSuccessor(sql, number) {
  const mark = `PRAGMA application_id = ${number};
    INSERT INTO sqlite_sequence VALUES ('tracks', ${number * KEYS_PER_FILE});
    INSERT INTO damage VALUES (json_object('number', ${number - 1}, 'copied', json_object()))`;
  if (await isUnmarked(sql)) await transact(sql, () => sql.execAsync(mark));
}
