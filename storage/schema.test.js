import { readFileSync } from 'node:fs';
import { aroundCalls, nodeFiles, storageOn } from '../scripts/lib/nodeConnection.js';
import { scratchFolder } from '../scripts/lib/scratchFolder.js';
import { connect } from '../testing/recorderRig.js';
import { explainFailure } from './failure.js';
import { findJournal } from './journal.js';
import { openStorage } from './openStorage.js';

const inScratch = scratchFolder();

test('a new file gets the current format', async () => {
  const select = 'SELECT * FROM pragma_user_version, pragma_journal_mode';
  const database = storageOn(connect(inScratch('tracks.db')));
  expect(await database.read((sql) => sql.getFirstAsync(select))).toEqual({
    user_version: 3,
    journal_mode: 'wal',
  });
});

test.each(['WAL', 'DELETE'])(
  'a newer file in %s mode is refused, and not a byte changes',
  async (mode) => {
    const path = inScratch('tracks.db');
    const writer = connect(path);
    await writer.execAsync(`PRAGMA journal_mode = ${mode}; PRAGMA user_version = 4`);
    await writer.closeAsync();
    const before = readFileSync(path);
    const database = openStorage(nodeFiles(path));
    for (const job of [database.read, database.write])
      expect(await job(() => {}).catch(explainFailure)).toMatch(/newer version/);
    expect(readFileSync(path).equals(before)).toBe(true);
  },
);

test('a migration that fails leaves no tables, and the next job tries again', async () => {
  const connection = connect();
  let hasRoom = false;
  const database = storageOn(
    aroundCalls(connection, async (call, sql) => {
      if (sql === 'COMMIT' && !hasRoom) throw new Error('No space left on device');
      return call();
    }),
  );
  expect(await findJournal(database).catch(explainFailure)).toMatch(/Storage is full/);
  expect(await connection.getAllAsync('SELECT name FROM sqlite_schema')).toEqual([]);
  hasRoom = true;
  expect(await findJournal(database)).toBeNull();
});

test('jobs share one connection, and one that could not be made is tried again', async () => {
  const opening = jest.fn(() => connect()).mockRejectedValueOnce(new Error('It is away'));
  const database = openStorage({ ...nodeFiles(inScratch('tracks.db')), connect: opening });
  await expect(findJournal(database)).rejects.toThrow('It is away');
  await Promise.all([findJournal(database), findJournal(database)]);
  expect(opening).toHaveBeenCalledTimes(2);
});
