// The database files as bytes, in the folder where expo-sqlite keeps them.
import { File, Paths } from 'expo-file-system';
import { storageName } from './edition';

const fileOf = (suffix) => new File(Paths.document, `SQLite/${storageName}${suffix}.db`);

// Closing drops SQLite's locks on the file, which only another process would notice.
function withHandle(suffix, job) {
  const handle = fileOf(suffix).open();
  try {
    return job(handle);
  } finally {
    handle.close();
  }
}

export const isMissing = (suffix) => !fileOf(suffix).exists;

export const readStart = (suffix, length) =>
  isMissing(suffix) ? null : withHandle(suffix, (handle) => handle.readBytes(length));

export function writeStart(suffix, bytes) {
  if (isMissing(suffix)) fileOf(suffix).create();
  withHandle(suffix, (handle) => handle.writeBytes(bytes));
}
