import { readdirSync } from 'node:fs';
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

  const sqliteFolder = { exists: true, list: () => readdirSync(folder).map((name) => ({ name })) };

  class Directory {
    constructor(parent, name) {
      if (parent.uri + name === `${DOCUMENTS}SQLite`) return sqliteFolder;
      this.uri = `${parent.uri}${name}/`;
    }
    create({ idempotent = false } = {}) {
      if (folders.has(this.uri) && !idempotent) throw nativeError('ERR_UNABLE_TO_CREATE', 'Exists');
      folders.add(this.uri);
    }
  }

  class File {
    constructor(parent, name) {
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
