import { readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { openStorage } from '../../storage/openStorage.js';

/** A real SQLite connection under Node, with expo-sqlite's async calls and the phone's defaults. */
export function openNodeConnection(path = ':memory:') {
  const sqlite = new Sqlite(path, { timeout: 0 });
  sqlite.unsafeMode();
  sqlite.pragma('foreign_keys = OFF');
  const prepared = new Map();
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, params = []) => {
      if (!prepared.has(sql)) prepared.set(sql, sqlite.prepare(sql));
      const { changes, lastInsertRowid } = prepared.get(sql).run(params);
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    getAllAsync: async (sql, params = []) => sqlite.prepare(sql).all(params),
    getFirstAsync: async (sql, params = []) => sqlite.prepare(sql).get(params) ?? null,
    closeAsync: async () => void sqlite.close(),
  };
}

/** The files that `openStorage` needs, named after `path`. `adapt` may wrap each connection. */
export const nodeFiles = (path, adapt = (connection) => connection) => ({
  connect: async (suffix = '') => adapt(openNodeConnection(path + suffix), suffix),
  remove: (suffix) => rm(path + suffix),
  pathOf: (suffix) => path + suffix,
  highestNumber: () =>
    Math.max(1, ...readdirSync(dirname(path)).map((name) => -name.split(basename(path))[1] || 1)),
});

/** Storage on one connection, which stays open. It has no reserve, and no other file to turn to. */
export const storageOn = (connection) =>
  openStorage({
    async connect(suffix) {
      if (suffix) throw new Error('The file is damaged.');
      return { ...connection, closeAsync: async () => {} };
    },
    remove: () => Promise.reject(new Error('There is no such file.')),
    highestNumber: () => 1,
    skipsReserve: true,
  });

/** The connection with every call passed through `around(call, sql)`, to delay, time or fail it. */
export const aroundCalls = (connection, around) =>
  Object.fromEntries(
    Object.entries(connection).map(([name, method]) => [
      name,
      (sql, params) => around(() => method(sql, params), sql),
    ]),
  );
