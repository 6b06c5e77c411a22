import { unlessDamaged } from './failure.js';
import { PAGE_ROWS } from './rowTable.js';

// A key of two columns is handled as one number. No track has this many rows.
const ROWS_PER_TRACK = 2 ** 24;
// Beyond every key, time stamps included, and still exact.
const KEY_LIMIT = 2 ** 48;

// By way of the schema's own table, which fails if that is damaged. The pragma alone gives no rows.
const COLUMNS = `SELECT info.name, pk FROM sqlite_schema AS own, pragma_table_info(own.name) AS info
  WHERE own.name = ?`;

/** The first key after `badKey` from which reading works: steps that double, then bisection. */
async function skipDamage(badKey, isReadable) {
  let goodKey;
  for (let step = 1; !(await isReadable((goodKey = badKey + step))); step *= 2) {
    if (goodKey > KEY_LIMIT) return Infinity;
    badKey = goodKey;
  }
  while (goodKey - badKey > 1) {
    const key = Math.floor((badKey + goodKey) / 2);
    if (await isReadable(key)) goodKey = key;
    else badKey = key;
  }
  return goodKey;
}

/**
 * Copies every row of a table that SQLite can still reach on the `damaged` connection. Gives the
 * stretches that it could not, each as `[first, last]` of the key's first column.
 */
export async function copyReadable(table, damaged, database) {
  const columns = await unlessDamaged(damaged.getAllAsync(COLUMNS, [table]));
  if (!columns) return [[-Infinity, Infinity]];
  // The damaged file may be of an earlier format.
  if (!columns.length) return [];
  const names = columns.map(({ name }) => name);
  const keys = columns.filter(({ pk }) => pk).map(({ name }) => name);
  const span = keys.length > 1 ? ROWS_PER_TRACK : 1;
  const firstOf = (key) => Math.floor(key / span);
  const partsOf = (key) => [firstOf(key), key - firstOf(key) * span].slice(0, keys.length);

  // As SQL literals, which keep every digit and are never parsed in JavaScript.
  const select = `SELECT max(${keys.join(` * ${span} + `)}) AS lastKey,
      group_concat('(' || ${names.map((name) => `quote(${name})`).join(" || ',' || ")} || ')') AS rows
    FROM (SELECT * FROM ${table} WHERE (${keys}) >= (${keys.map(() => '?')}) ORDER BY ${keys} LIMIT ?)`;
  const read = (key, count) =>
    unlessDamaged(damaged.getFirstAsync(select, [...partsOf(key), count]));

  const lost = [];
  for (let [key, count] = [-KEY_LIMIT, PAGE_ROWS]; key < KEY_LIMIT;) {
    const page = await read(key, count);
    if (page?.rows === null) break;
    if (page) {
      const insert = `INSERT OR IGNORE INTO ${table} (${names}) VALUES ${page.rows}`;
      await database.write((sql) => sql.execAsync(insert), { isSynced: false });
      key = Math.max(key, page.lastKey) + 1;
    } else if (count > 1) {
      count = Math.ceil(count / 2);
    } else {
      const nextKey = await skipDamage(key, (tried) => read(tried, 1));
      lost.push([firstOf(key), firstOf(nextKey - 1)]);
      [key, count] = [nextKey, PAGE_ROWS];
    }
  }
  return lost;
}
