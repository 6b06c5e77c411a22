// format2/ holds a database of format 2, from a simulated ride. Every later release must read it.
import { copyFileSync } from 'node:fs';
import { openNodeConnection } from '../scripts/lib/nodeConnection.js';
import { openTrackServices } from '../scripts/lib/nodeServices.js';
import { scratchFolder } from '../scripts/lib/scratchFolder.js';
import expected from './format2/expected.json' with { type: 'json' };
import { openDatabase } from './schema.js';
import { createTrackStore } from './trackStore.js';

const inScratch = scratchFolder();
let services, tracks;

beforeEach(() => {
  copyFileSync('storage/format2/tracks.db', inScratch('tracks.db'));
  services = openTrackServices({ path: inScratch('tracks.db'), now: () => expected.nowMs });
  tracks = createTrackStore(services.database);
});
afterEach(() => services.connection.closeAsync());

async function valuesOf(pages) {
  const rows = [];
  for await (const page of pages) rows.push(...page.map(Object.values));
  return rows;
}

const rowsOf = async (track) => ({
  points: await valuesOf(tracks.pagesOf(track)),
  heights: await valuesOf(tracks.heightPagesOf(track)),
});

test('it ends up with the same tables as a new file', async () => {
  const schemaOf = (database) =>
    database.read((sql) => sql.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name'));
  expect(await schemaOf(services.database)).toEqual(
    await schemaOf(openDatabase(openNodeConnection)),
  );
});

test('the trimmed track is there, and its whole can be restored', async () => {
  expect(await tracks.find(expected.track.id)).toMatchObject(expected.track);
  expect(await rowsOf((await tracks.list())[0])).toEqual(expected.trimmedRows);

  await tracks.trim(expected.track, null);
  const whole = await tracks.find(expected.track.id);
  expect(whole).toMatchObject(expected.track.whole);
  expect(await rowsOf(whole)).toEqual(expected.wholeRows);
});

test('the unfinished track is saved up to the last moment that it ran', async () => {
  await services.recorder.open();
  const { trackId } = await services.recorder.save();
  expect(await tracks.find(trackId)).toMatchObject(expected.unfinished);
});

test('the pressure history is there', async () => {
  const rows = await services.database.read((sql) =>
    sql.getAllAsync('SELECT * FROM weather_history'),
  );
  expect(rows).toMatchObject(expected.weather);
});
