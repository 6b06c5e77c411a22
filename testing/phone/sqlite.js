import Sqlite from 'better-sqlite3';
import { greatest } from 'd3-array';
import { existsSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { nativeError } from './system.js';

const RESULT_CODES = { SQLITE_BUSY: 5, SQLITE_CORRUPT: 11, SQLITE_FULL: 13, SQLITE_NOTADB: 26 };
const PAGE_BYTES = 4096;
// Hours of recording, and quicker to write for every test than the real reserve.
const SMALL_RESERVE = 'zeroblob(1000000)';
const UNLIMITED_PAGES = 2 ** 30;
// By path, since the package does not export its inner modules.
const BUILD = '../../node_modules/expo-sqlite/build';

/** expo-sqlite's native half on real SQLite files in `folder`, with the phone's defaults. */
export function createSqlite({ system, folder }) {
  const connections = new Set();
  let rival = null;
  let stall = null;
  // On a full disk, the room that deleted files have left.
  let freedPages = 0;

  function limitPages(connection) {
    const pageCount = () => connection.pragma('page_count', { simple: true });
    const limit = system.isDiskFull ? Math.max(1, pageCount() + freedPages) : UNLIMITED_PAGES;
    connection.pragma(`max_page_count = ${limit}`);
  }

  system.on('disk', () => {
    freedPages = 0;
    connections.forEach(limitPages);
  });
  system.on('end', () => {
    connections.forEach((connection) => connection.close());
    connections.clear();
  });

  function nativeModule(runtime) {
    async function call(job, sql = '') {
      await (stall?.pattern.test(sql) && stall.ended);
      if (!runtime.isAlive) return new Promise(() => {});
      try {
        return job();
      } catch (error) {
        const message = `Error code ${RESULT_CODES[error.code] ?? 1}: ${error.message}`;
        throw nativeError('ERR_INTERNAL_SQLITE_ERROR', message);
      }
    }

    class NativeDatabase {
      constructor(path) {
        this.path = path;
      }
      initAsync = () =>
        call(() => {
          if (system.isDiskFull && !freedPages && !existsSync(this.path)) {
            return Promise.reject(nativeError('E_SQLITE_OPEN_DATABASE', 'Could not open database'));
          }
          this.connection = new Sqlite(this.path, { timeout: 0 });
          connections.add(this.connection);
          this.connection.unsafeMode();
          this.connection.pragma('foreign_keys = OFF');
          if (system.isDiskFull) limitPages(this.connection);
        });
      execAsync = (sql) =>
        call(() => {
          // No test cuts the power, so none needs to wait for the disk.
          const unsynced = sql.replace('synchronous = FULL', 'synchronous = OFF');
          this.connection.exec(unsynced.replace(/zeroblob\(\d+\)/, SMALL_RESERVE));
        });
      prepareAsync = (statement, sql) =>
        call(() => void (statement.prepared = this.connection.prepare(sql)));
      closeAsync = () => call(() => connections.delete(this.connection.close()));
    }

    class NativeStatement {
      runAsync = (database, params, blobs, isArray) =>
        call(() => {
          this.hasFailed = true;
          const entries = Object.entries({ ...params, ...blobs });
          const bound = isArray
            ? entries.map(([, value]) => value)
            : Object.fromEntries(entries.map(([name, value]) => [name.slice(1), value]));
          if (this.prepared.reader) {
            [this.rows, this.hasFailed] = [this.prepared.raw().all(bound), false];
            return { changes: 0, lastInsertRowId: 0, firstRowValues: this.rows.shift() ?? [] };
          }
          const { changes, lastInsertRowid } = this.prepared.run(bound);
          [this.rows, this.hasFailed] = [[], false];
          return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
        }, this.prepared.source);
      stepAsync = () => call(() => this.rows.shift() ?? null);
      getAllAsync = () => call(() => this.rows.splice(0));
      getColumnNamesAsync = () =>
        call(() => (this.prepared.reader ? this.prepared.columns().map(({ name }) => name) : []));
      // A phone repeats the statement's error here. This is the browser's, which names no cause.
      finalizeAsync = () =>
        call(() => this.hasFailed && Promise.reject(new Error('Error finalizing statement')));
    }

    return {
      NativeDatabase,
      NativeStatement,
      defaultDatabaseDirectory: folder,
      ensureDatabasePathExistsAsync: async () => {},
      deleteDatabaseAsync: (path) =>
        call(() => {
          if ([...connections].some(({ name }) => name === path)) throw new Error('It is open');
          freedPages += statSync(path).size / PAGE_BYTES;
          rmSync(path);
          connections.forEach(limitPages);
        }),
    };
  }

  const sqlite = {
    /** The file that the app keeps its tracks in. */
    path() {
      const numberOf = (name) => Number(name.match(/\d+/) ?? 1);
      const names = readdirSync(folder).filter((name) => /(?<!reserve)\.db$/.test(name));
      return join(folder, greatest(names, numberOf));
    },

    removeReserve: () => rmSync(sqlite.path().replace('.db', '-reserve.db')),

    /** Runs one statement on that file from outside the app, and gives any rows. */
    query(sql) {
      const connection = new Sqlite(sqlite.path());
      const statement = connection.prepare(sql);
      const rows = statement.reader ? statement.all() : statement.run();
      connection.close();
      return rows;
    },

    /** Another connection holds the write lock until `unlock`. */
    lock() {
      rival = new Sqlite(sqlite.path());
      rival.exec('BEGIN IMMEDIATE');
    },
    unlock() {
      rival?.close();
      rival = null;
    },

    /** Statements that match hang, as on a slow disk, until the returned function is called. */
    stallAt(pattern) {
      let resume;
      stall = { pattern, ended: new Promise((resolve) => (resume = resolve)) };
      return resume;
    },

    modules: (runtime) => ({
      [`${BUILD}/ExpoSQLite`]: { default: nativeModule(runtime) },
      [`${BUILD}/SQLiteDevToolsClient`]: {
        registerDatabaseForDevToolsAsync() {},
        unregisterDatabaseForDevToolsAsync() {},
      },
    }),
  };
  return sqlite;
}
