// Each row of `damage` names an old file, and notes for each track copied from it whether it came
// whole. A track that could not be copied is tried again on the next pass.
import { sort, union } from 'd3-array';
import { transact } from './database.js';
import { mayBeFullDisk, unlessUnreadable } from './failure.js';
import { suffixOf } from './fileSeries.js';
import { COMPLETE_EARLIER_ROWS } from './schema.js';
import { toTrack, updateTrack } from './trackRow.js';

// More than any journal has.
const MOST_ROWS = 2 ** 20;
// Each is in pages of its own.
const KEY_LISTS = ['key FROM old.tracks NOT INDEXED', 'trackKey AS key FROM old.segments'];
const SOUND_TRACK = `SELECT * FROM old.tracks WHERE key = ? AND status IN ('recording', 'saved')
  AND unixepoch(startedAt) NOT NULL AND typeof(id) = 'text' AND typeof(name) = 'text'`;

async function withOldFile(sql, path, job) {
  // Otherwise SQLite reads nothing from a file that was cut short.
  await sql.execAsync('PRAGMA writable_schema = ON');
  await sql.runAsync('ATTACH ? AS old', [path]);
  return job().finally(() => sql.execAsync('DETACH old'));
}

/** All of these rows, or none. The old file may be of an earlier format, with less in it. */
async function copy(sql, table, rows = 'true') {
  const names = (await sql.getAllAsync(`PRAGMA old.table_info(${table})`)).map(({ name }) => name);
  const select = `SELECT ${names} FROM old.${table} WHERE ${rows}`;
  if (names.length) await sql.execAsync(`INSERT OR IGNORE INTO main.${table} (${names}) ${select}`);
  return true;
}

/** Closes in on the damage from both ends. */
async function copyJournalEnds(sql, key) {
  const copyRun = (first, count) =>
    unlessUnreadable(
      copy(sql, 'journal', `trackKey = ${key} AND position >= ${first} LIMIT ${count}`),
    );
  for (let [head, tail, count] = [0, MOST_ROWS, MOST_ROWS / 2]; count >= 1; count /= 2) {
    if (await copyRun(head, count)) head += count;
    if (await copyRun(tail - count, count)) tail -= count;
  }
}

/** Whether it came whole. A saved track that has lost points comes as unfinished, to be saved again. */
async function copyTrack(sql, key) {
  const copyOwn = (table) => unlessUnreadable(copy(sql, table, `trackKey IN (${key}, -${key})`));
  const has = (table) => sql.getFirstAsync(`SELECT 1 FROM main.${table} WHERE trackKey = ${key}`);
  const { status } = toTrack(await sql.getFirstAsync(SOUND_TRACK, [key]));
  // A recording may have gone on here before there was room for its beginning.
  const isBegun = await sql.getFirstAsync(`SELECT 1 FROM main.tracks WHERE key = ${key}`);
  const hasPoints = !isBegun && (await copyOwn('points')) && (await copyOwn('heights'));
  const isSaved = hasPoints && status === 'saved';
  const hasJournal = (await copyOwn('segments')) && (await copyOwn('journal'));
  const isWhole = hasJournal || isSaved;
  if (hasPoints) await copyOwn('checkpoints');
  if (!hasJournal) await copyJournalEnds(sql, key);
  const isOfUse = (await has('segments')) && ((await has('journal')) || (await has('checkpoints')));
  if (!isWhole && !isOfUse) throw new Error('None of the track could be read.');
  await transact(sql, async () => {
    await copy(sql, 'tracks', `key = ${key}`);
    if (!isSaved) await updateTrack(sql, key, { status: 'recording', trim: null, whole: null });
    if (isBegun) await sql.execAsync(`DELETE FROM checkpoints WHERE trackKey = ${key}`);
    await sql.execAsync(COMPLETE_EARLIER_ROWS);
  });
  return Boolean(isWhole);
}

/** Copies what belongs to no track, and gives the tracks' keys, newest first. */
async function survey(sql, isFirstTime) {
  for (const table of isFirstTime ? ['weather_state', 'weather_history', 'damage'] : [])
    await unlessUnreadable(copy(sql, table));
  const lists = [];
  for (const list of KEY_LISTS)
    lists.push(await unlessUnreadable(sql.getAllAsync(`SELECT ${list}`)));
  if (!lists.some(Boolean)) throw new Error('The tracks could not be listed.');
  const keys = lists.flatMap((rows) => rows ?? []).map(({ key }) => key);
  return sort(union(keys.filter(Number.isInteger))).reverse();
}

/**
 * One pass over the old files, which yields after each track that it tries. In the end it gives how
 * many are missing in whole or part, NaN if that cannot be told, and whether more room may help.
 */
export async function* carryOver(sql, files) {
  let outcome = null;
  const noteAfter = (id) =>
    sql.getFirstAsync('SELECT rowid AS id, json FROM damage WHERE rowid > ?', [id]);
  for (let note = await noteAfter(0); note; note = await noteAfter(note.id)) {
    outcome ??= { missingCount: 0, needsRoom: false };
    const { number, copied, hasLostAll, incompleteTracks } = JSON.parse(note.json);
    // Release 1.1 made its note once it had copied all that it could.
    if (!number) {
      outcome.missingCount += hasLostAll ? NaN : incompleteTracks.length;
      continue;
    }
    const attempt = (name, job) =>
      withOldFile(sql, files.pathOf(suffixOf(number)), async () => {
        const result = await job();
        copied[name] = Boolean(result);
        const json = JSON.stringify({ number, copied });
        await sql.runAsync('UPDATE main.damage SET json = ? WHERE rowid = ?', [json, note.id]);
        return result;
      }).catch((error) => void (outcome.needsRoom ||= mayBeFullDisk(error)));

    const keys = await attempt('weather', () => survey(sql, !copied.weather));
    for (const key of keys ?? []) {
      if (!(key in copied)) yield await attempt(key, () => copyTrack(sql, key));
    }
    outcome.missingCount += keys ? keys.filter((key) => !copied[key]).length : NaN;
  }
  return outcome;
}
