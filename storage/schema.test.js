import { readFileSync, writeFileSync } from 'node:fs';
import { aroundCalls, openNodeConnection } from '../scripts/lib/nodeConnection.js';
import { scratchFolder } from '../scripts/lib/scratchFolder.js';
import { explainFailure } from './failure.js';
import { createJournalStore } from './journalStore.js';
import { openDatabase } from './schema.js';

const inScratch = scratchFolder();
const SEGMENT = { segment: 0, startMs: 0, endMs: 0, isClosed: false };
const begin = (journal, id = 'a') => journal.append({ id, name: 'A walk' }, 0, [], [SEGMENT]);
const journalOn = (connection) => createJournalStore(openDatabase(() => connection));

async function writeTrackFile(path, afterwards = '') {
  const connection = openNodeConnection(path);
  await begin(journalOn(connection));
  await connection.execAsync(afterwards);
  await connection.closeAsync();
}

test('a new file gets the current format', async () => {
  const connection = openNodeConnection(inScratch('tracks.db'));
  await journalOn(connection).newestUnfinished();
  expect(
    await connection.getFirstAsync('SELECT * FROM pragma_user_version, pragma_journal_mode'),
  ).toEqual({ user_version: 3, journal_mode: 'wal' });
  await connection.closeAsync();
});

test('Start, Stop and a fix every 10 s wait for the disk', async () => {
  const FULL = 2;
  const connection = openNodeConnection(inScratch('tracks.db'));
  const journal = journalOn(connection);
  const wasSynced = async () =>
    (await connection.getFirstAsync('PRAGMA synchronous')).synchronous === FULL;
  const key = await begin(journal);
  const append = (second) => journal.append({ key }, 0, [], [{ ...SEGMENT, endMs: 1000 * second }]);
  expect(await wasSynced()).toBe(true);

  const syncedFixes = [];
  for (let fix = 1; fix <= 25; fix++) {
    await append(fix);
    if (await wasSynced()) syncedFixes.push(fix);
  }
  expect(syncedFixes).toEqual([10, 20]);
  await append(30);
  expect(await wasSynced()).toBe(true);
  await append(31);
  await journal.append({ key }, 0, [], [{ ...SEGMENT, endMs: 31_000, isClosed: true }]);
  expect(await wasSynced()).toBe(true);
  await connection.closeAsync();
});

test.each([
  ['is not a database', /damaged/, (path) => writeFileSync(path, 'Dear diary. '.repeat(999))],
  [
    'was cut short',
    /damaged/,
    async (path) => {
      await writeTrackFile(path);
      writeFileSync(path, readFileSync(path).subarray(0, 6000));
    },
  ],
  [
    'has a newer format',
    /newer version/,
    (path) => writeTrackFile(path, 'PRAGMA user_version = 4'),
  ],
  [
    'has a newer format and another journal mode',
    /newer version/,
    (path) => writeTrackFile(path, 'PRAGMA user_version = 4; PRAGMA journal_mode = DELETE'),
  ],
])('a file that %s is refused, and not a byte of it changes', async (_, explanation, write) => {
  const path = inScratch('tracks.db');
  await write(path);
  const before = readFileSync(path);

  const connection = openNodeConnection(path);
  const journal = journalOn(connection);
  for (const job of [journal.newestUnfinished, () => begin(journal, 'b')]) {
    expect(await job().catch(explainFailure)).toMatch(explanation);
  }
  await connection.closeAsync();
  expect(readFileSync(path).equals(before)).toBe(true);
});

test('a migration that fails leaves no tables, and the next job tries again', async () => {
  const connection = openNodeConnection();
  let hasRoom = false;
  const journal = journalOn(
    aroundCalls(connection, async (call, sql) => {
      if (sql === 'COMMIT' && !hasRoom) throw new Error('No space left on device');
      return call();
    }),
  );
  expect(await begin(journal).catch(explainFailure)).toMatch(/Storage is full/);
  expect(await connection.getAllAsync('SELECT name FROM sqlite_schema')).toEqual([]);

  hasRoom = true;
  await begin(journal);
  expect(await journal.newestUnfinished()).toMatchObject({ id: 'a', rowCount: 0 });
});

test('jobs share one connection, and one that could not be made is tried again', async () => {
  const connect = jest.fn(openNodeConnection).mockRejectedValueOnce(new Error('cannot open'));
  const journal = createJournalStore(openDatabase(connect));
  expect(await journal.newestUnfinished().catch(explainFailure)).toMatch(/cannot open/);
  await Promise.all([begin(journal), journal.newestUnfinished()]);
  expect(connect).toHaveBeenCalledTimes(2);
});
