// Each row of `damage` names an old file, and notes for each track copied from it if it came whole.
import { sort, union } from 'd3-array';
import { transact } from './database.js';
import { mayBeFullDisk, unlessUnreadable } from './failure.js';
import { suffixOf } from './fileSeries.js';
import { COMPLETE_EARLIER_ROWS } from './schema.js';
import { TRACK_TABLES, readTrack, updateTrack } from './trackRow.js';

// More than any journal has.
const MOST_ROWS = 2 ** 20;
// Their page is written with every fix, and so is the likeliest to be damaged.
const FILL_IN_SEGMENTS = `INSERT OR IGNORE INTO segments
  SELECT trackKey, segment, min(timeMs), max(timeMs), 0, NULL FROM journal WHERE trackKey = ? GROUP BY segment`;
const NUMBER = "coalesce(json ->> 'number', 0)";
const NOTE = 'UPDATE damage SET json = json_set(json, ?, ?) WHERE rowid = ?';

async function withOldFile(sql, path, job) {
  // Otherwise SQLite reads nothing from a file that was cut short.
  await sql.execAsync('PRAGMA writable_schema = ON');
  await sql.runAsync('ATTACH ? AS old', [path]);
  return job().finally(() => sql.execAsync('DETACH old'));
}

/** All of these rows, or none and null. The old file may be of an earlier format, with less in it. */
async function copy(sql, table, rows) {
  const names = (await sql.getAllAsync(`PRAGMA old.table_info(${table})`)).map(({ name }) => name);
  const insert = `INSERT OR IGNORE INTO main.${table} (${names}) SELECT ${names} FROM old.${table}`;
  if (!names.length) return !['journal', 'points', 'segments'].includes(table);
  return unlessUnreadable(sql.execAsync(`${insert} ${rows}`).then(() => true));
}

/** Whether all of a track's rows came. If not, it closes in on the damage from both ends. */
async function copyRows(sql, table, key) {
  if (await copy(sql, table, `WHERE trackKey IN (${key}, -${key})`)) return true;
  const copyRun = (first, count) =>
    copy(
      sql,
      table,
      `WHERE trackKey = ${key} AND position BETWEEN ${first} AND ${first + count - 1} LIMIT ${count}`,
    );
  for (let [head, tail, count] = [0, MOST_ROWS, MOST_ROWS / 2]; count >= 1; count /= 2) {
    if (await copyRun(head, count)) head += count;
    if (await copyRun(tail - count, count)) tail -= count;
  }
  return false;
}

async function copyTrack(sql, key, note) {
  // A recording may have gone on here before there was room for its beginning.
  const begun = await sql.getFirstAsync('SELECT status FROM tracks WHERE key = ?', [key]);
  const isSaved = (begun ?? (await readTrack(sql, key, 'old.tracks'))).status === 'saved';
  const has = {};
  for (const table of TRACK_TABLES) has[table] = await copyRows(sql, table, key);
  const hasPoints = has.points && has.heights && !begun;
  const isWhole = has.journal || (hasPoints && isSaved);
  const needsRebuild = has.journal && !hasPoints && isSaved;
  await transact(sql, async () => {
    if (!begun) await copy(sql, 'tracks', `WHERE key = ${key}`);
    await readTrack(sql, key);
    if (!has.segments) await sql.runAsync(FILL_IN_SEGMENTS, [key]);
    if (begun && has.journal)
      await sql.execAsync(`DELETE FROM checkpoints WHERE trackKey = ${key}`);
    // This offers Recalculate, should the rebuild be cut short.
    if (needsRebuild) await updateTrack(sql, key, { release: null });
    await sql.execAsync(COMPLETE_EARLIER_ROWS);
    await note(key, isWhole);
  });
  return { isWhole, needsRebuild };
}

/** Copies what belongs to no track, and gives the tracks' keys, newest first, or null. */
async function survey(sql, copied, note) {
  for (const table of copied.rest ? [] : ['weather_state', 'weather_history'])
    await copy(sql, table, '');
  await copy(sql, 'damage', `WHERE ${NUMBER} NOT IN (SELECT ${NUMBER} FROM main.damage)`);
  if (!copied.rest) await note('rest', true);
  // Each list is in pages of its own.
  const tracks = await unlessUnreadable(sql.getAllAsync('SELECT key FROM old.tracks NOT INDEXED'));
  const segments = await unlessUnreadable(sql.getAllAsync('SELECT trackKey FROM old.segments'));
  const keys = [tracks, segments].flat().map((row) => row?.key ?? row?.trackKey);
  return (tracks ?? segments) && sort(union(keys.filter(Number.isInteger))).reverse();
}

/**
 * One pass over the old files, which yields after each track that it tries. Those that came in part
 * are tried only on a retry. In the end it gives how many are missing in whole or part (NaN if that
 * cannot be told), whether more room may help, and which need to be built again.
 */
export async function* carryOver(sql, files, isRetry) {
  let outcome = null;
  const rowAfter = (id) =>
    sql.getFirstAsync('SELECT rowid, json FROM damage WHERE rowid > ?', [id]);
  for (let row = await rowAfter(0); row; row = await rowAfter(row.rowid)) {
    outcome ??= { missingCount: 0, needsRoom: false, keysToRebuild: [] };
    const { number, copied, hasLostAll, incompleteTracks } = JSON.parse(row.json);
    // Release 1.1 wrote its row once it had copied all that it could.
    if (!number) {
      outcome.missingCount += hasLostAll ? NaN : incompleteTracks.length;
      continue;
    }
    const note = (name, isWhole) =>
      sql.runAsync(NOTE, [`$.copied.${name}`, Number(isWhole), row.rowid]);
    const attempt = (job) =>
      withOldFile(sql, files.pathOf(suffixOf(number)), job).catch((error) => {
        outcome.needsRoom ||= mayBeFullDisk(error);
      });

    const keys = await attempt(() => survey(sql, copied, note));
    if (!keys) outcome.missingCount = NaN;
    for (const key of keys?.filter((each) => !copied[each]) ?? []) {
      const isDue = isRetry || !(key in copied);
      const result = isDue && (await attempt(() => copyTrack(sql, key, note)));
      if (!result?.isWhole) outcome.missingCount += 1;
      if (result?.needsRebuild) outcome.keysToRebuild.push(key);
      if (isDue) yield;
    }
  }
  return outcome;
}
