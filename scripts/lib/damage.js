import { closeSync, openSync, writeSync } from 'node:fs';
import Sqlite from 'better-sqlite3';

export const PAGE_BYTES = 4096;

/** Overwrites with zeros one page of a database that is not open. `choose` gets all those in use. */
export function zeroPage(path, choose) {
  const sqlite = new Sqlite(path);
  const pages = sqlite.prepare('SELECT name, pageno, pagetype FROM dbstat').all();
  sqlite.close();
  const file = openSync(path, 'r+');
  writeSync(file, Buffer.alloc(PAGE_BYTES), 0, PAGE_BYTES, (choose(pages).pageno - 1) * PAGE_BYTES);
  closeSync(file);
}

/** For `zeroPage`: the table's leaf that lies this share of the way through it. */
export const leafOf = (table, share) => (pages) => {
  const leaves = pages.filter(({ name, pagetype }) => name === table && pagetype === 'leaf');
  return leaves[Math.round(share * (leaves.length - 1))];
};

/** The storage's `damage`, once it has copied what it can. */
export async function whenCopied({ state }) {
  while (state.getState().damage?.isCopying) await new Promise(setImmediate);
  return state.getState().damage;
}

/** Reads every table, so that any damage is met, and waits for the copying. */
export async function meetDamage(storage) {
  async function readAll(sql) {
    const tables = await sql.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table'");
    for (const { name } of tables)
      await sql.getFirstAsync(`SELECT count(*) FROM ${name} NOT INDEXED`);
  }
  await storage.read(readAll).catch(() => {});
  return whenCopied(storage);
}
