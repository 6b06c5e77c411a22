import { readFileSync, writeFileSync } from 'node:fs';
import { aroundCalls, openNodeConnection } from '../scripts/lib/nodeConnection.js';
import { scratchFolder } from '../scripts/lib/scratchFolder.js';
import { explainStorageFailure } from './failure.js';
import { createJournalStore } from './journalStore.js';
import { openDatabase } from './schema.js';

const inScratch = scratchFolder();
const TRACK = { id: 'a', name: 'A walk', startMs: 0 };
const journalOn = (connection) => createJournalStore(openDatabase(() => connection));

async function writeTrackFile(path, afterwards = '') {
  const connection = openNodeConnection(path);
  await journalOn(connection).begin(TRACK);
  await connection.execAsync(afterwards);
  await connection.closeAsync();
}

test('a new file gets the current format, and syncs every commit', async () => {
  const connection = openNodeConnection(inScratch('tracks.db'));
  await journalOn(connection).unfinished();
  const FULL = 2;
  expect(
    await connection.getFirstAsync(
      'SELECT * FROM pragma_user_version, pragma_journal_mode, pragma_synchronous',
    ),
  ).toEqual({ user_version: 1, journal_mode: 'wal', synchronous: FULL });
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
    (path) => writeTrackFile(path, 'PRAGMA user_version = 2'),
  ],
  [
    'has a newer format and another journal mode',
    /newer version/,
    (path) => writeTrackFile(path, 'PRAGMA user_version = 2; PRAGMA journal_mode = DELETE'),
  ],
])('a file that %s is refused, and not a byte of it changes', async (_, explanation, write) => {
  const path = inScratch('tracks.db');
  await write(path);
  const before = readFileSync(path);

  const connection = openNodeConnection(path);
  const journal = journalOn(connection);
  for (const job of [journal.unfinished, () => journal.begin({ ...TRACK, id: 'b' })]) {
    expect(await job().catch(explainStorageFailure)).toMatch(explanation);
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
  expect(await journal.begin(TRACK).catch(explainStorageFailure)).toMatch(/Storage is full/);
  expect(await connection.getAllAsync('SELECT name FROM sqlite_schema')).toEqual([]);

  hasRoom = true;
  await journal.begin(TRACK);
  expect(await journal.unfinished()).toMatchObject([{ id: 'a', sampleCount: 0 }]);
});

test('jobs share one connection, and one that could not be made is tried again', async () => {
  const connect = jest.fn(openNodeConnection).mockRejectedValueOnce(new Error('cannot open'));
  const journal = createJournalStore(openDatabase(connect));
  expect(await journal.unfinished().catch(explainStorageFailure)).toMatch(/cannot open/);
  await Promise.all([journal.begin(TRACK), journal.unfinished()]);
  expect(connect).toHaveBeenCalledTimes(2);
});
