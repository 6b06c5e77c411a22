import { openNodeConnection, storageOn } from '../scripts/lib/nodeConnection.js';

const insert = (sql, value) => sql.runAsync('INSERT INTO numbers VALUES (?)', [value]);
const selectAll = (sql) => sql.getAllAsync('SELECT value FROM numbers');

test('overlapping jobs take turns, so a failure undoes only its own and is never seen', async () => {
  const connection = openNodeConnection();
  await connection.execAsync('CREATE TABLE numbers (value)');
  const database = storageOn(connection);

  const [, failed, read] = await Promise.allSettled([
    database.write((sql) => insert(sql, 1)),
    database.write(async (sql) => {
      await insert(sql, 2);
      await new Promise((resolve) => setTimeout(resolve, 0));
      throw new Error('halfway');
    }),
    database.read(selectAll),
    database.write((sql) => insert(sql, 3)),
  ]);

  expect(failed.reason.message).toBe('halfway');
  expect(read.value).toEqual([{ value: 1 }]);
  expect(await database.read(selectAll)).toEqual([{ value: 1 }, { value: 3 }]);
});
