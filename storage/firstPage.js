// A database's first page says where its tables begin, so without it nothing can be read. Apart
// from the header's counts it changes only with the schema, which makes a copy as good as the page.
import { withConnection } from './database.js';
import { unlessDamaged } from './failure.js';

const PAGE_BYTES = 4096;
// The file's size and its free pages. At zero, SQLite measures the one and does without the other.
const COUNTS = { from: 28, to: 40 };
const copyOf = (suffix) => `${suffix}-first-page`;

export async function keepFirstPage(files, suffix, sql) {
  // Until then, a new schema is only in the write-ahead log.
  await sql.execAsync('PRAGMA wal_checkpoint');
  const page = files.readStart(suffix, PAGE_BYTES);
  if (page?.some(Boolean)) files.writeStart(copyOf(suffix), page.fill(0, COUNTS.from, COUNTS.to));
}

async function readSchema(sql) {
  // Otherwise a file that was only cut short would fail too.
  await sql.execAsync('PRAGMA writable_schema = ON');
  return sql.getAllAsync('SELECT name FROM sqlite_schema');
}

/** Puts the copy in place of a first page that cannot be read. The file must be closed. */
export async function restoreFirstPage(files, suffix) {
  const copy = files.readStart(copyOf(suffix), PAGE_BYTES);
  const schema = await unlessDamaged(withConnection(files, suffix, readSchema));
  if (copy && !schema) files.writeStart(suffix, copy);
}
