import { closeSync, existsSync, openSync, readFileSync, writeFileSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import { nativeError } from './system.js';

const CACHE = 'file:///cache/';
const DOCUMENTS = 'file:///documents/';

/** expo-file-system's `File`, `Directory` and `Paths`, in memory but for SQLite's own folder. */
export function createFileSystem({ system, folder }) {
  const folders = new Set([CACHE]);
  const files = new Map();

  function store(file, text) {
    if (!folders.has(file.folder)) throw nativeError('ERR_UNABLE_TO_CREATE', 'No such folder');
    if (system.isDiskFull && text) {
      throw nativeError('ERR_UNABLE_TO_WRITE', 'ENOSPC (No space left on device)');
    }
    files.set(file.uri, text);
  }

  class Directory {
    constructor(parent, name) {
      this.uri = `${parent.uri}${name}/`;
    }
    create({ idempotent = false } = {}) {
      if (folders.has(this.uri) && !idempotent) throw nativeError('ERR_UNABLE_TO_CREATE', 'Exists');
      folders.add(this.uri);
    }
  }

  const sqliteFile = (path) => ({
    exists: existsSync(path),
    create() {
      if (system.isDiskFull) throw nativeError('ERR_UNABLE_TO_CREATE', 'No space left on device');
      writeFileSync(path, '', { flag: 'wx' });
    },
    open() {
      const file = openSync(path, 'r+');
      return {
        readBytes: (length) => new Uint8Array(readFileSync(file).subarray(0, length)),
        writeBytes: (bytes) => writeSync(file, bytes),
        close: () => closeSync(file),
      };
    },
  });

  class File {
    constructor(parent, name) {
      if (parent.uri === DOCUMENTS) return sqliteFile(join(folder, /^SQLite\/(.+)/.exec(name)[1]));
      this.uri = new URL(name, parent.uri).href;
      this.folder = new URL('.', this.uri).href;
    }
    create({ overwrite = false } = {}) {
      if (files.has(this.uri) && !overwrite) throw nativeError('ERR_UNABLE_TO_CREATE', 'Exists');
      store(this, '');
    }
    open() {
      if (!files.has(this.uri)) throw nativeError('ERR_UNABLE_TO_READ', 'No such file');
      const writeBytes = (bytes) => store(this, files.get(this.uri) + Buffer.from(bytes));
      return { writeBytes, close() {} };
    }
    delete() {
      if (!files.delete(this.uri)) throw nativeError('ERR_UNABLE_TO_DELETE', 'No such file');
    }
  }

  return {
    /** Text by address. */
    files,
    modules: () => ({
      'expo-file-system': {
        Directory,
        File,
        Paths: { cache: { uri: CACHE }, document: { uri: DOCUMENTS } },
      },
    }),
  };
}
