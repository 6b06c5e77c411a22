// format2/ holds a database of format 2, from a simulated ride. Every later release must read it.
import { copyFileSync } from 'node:fs';
import { openNodeConnection, storageOn } from '../scripts/lib/nodeConnection.js';
import { openTrackServices } from '../scripts/lib/nodeServices.js';
import { scratchFolder } from '../scripts/lib/scratchFolder.js';
import expected from './format2/expected.json' with { type: 'json' };
import { COMPLETE_EARLIER_ROWS } from './schema.js';
import { placePages } from './rowTable.js';

const inScratch = scratchFolder();
let services, tracks;

beforeEach(() => {
  copyFileSync('storage/format2/tracks.db', inScratch('tracks.db'));
  services = openTrackServices({ path: inScratch('tracks.db'), now: () => expected.nowMs });
  tracks = services.library;
});
afterEach(() => services.connection.closeAsync());

async function rowsOf(track) {
  const rows = { points: [], heights: [] };
  for await (const page of placePages(services.database, track))
    for (const { movingS, ...place } of page)
      rows['lat' in place ? 'points' : 'heights'].push(Object.values(place));
  return rows;
}

test('it ends up with the same tables as a new file', async () => {
  const schemaOf = (database) =>
    database.read((sql) => sql.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name'));
  expect(await schemaOf(services.database)).toEqual(
    await schemaOf(storageOn(openNodeConnection())),
  );
});

test('the trimmed track is there, and its whole can be restored', async () => {
  const trimmed = await tracks.find(expected.track.id);
  expect(trimmed).toMatchObject({ ...expected.track, release: null });
  expect(await rowsOf(trimmed)).toEqual(expected.trimmedRows);

  await tracks.trim(expected.track, null);
  const whole = await tracks.find(expected.track.id);
  expect(whole).toMatchObject(expected.track.whole);
  expect(await rowsOf(whole)).toEqual(expected.wholeRows);
});

test('its rows are migrated once, however often that is asked for', async () => {
  const track = await tracks.find(expected.track.id);
  await services.connection.execAsync(COMPLETE_EARLIER_ROWS);
  expect(await tracks.find(track.id)).toEqual(track);
  expect(await rowsOf(track)).toEqual(expected.trimmedRows);
});

test('the trimmed track can be trimmed anew, and recalculated', async () => {
  const { id, name, whole } = expected.track;
  const trim = { fromS: 1, toS: whole.durationS };
  await tracks.trim(expected.track, trim);
  expect(await tracks.find(id)).toMatchObject({
    distanceM: expect.closeTo(whole.distanceM),
    ascentM: expect.closeTo(whole.ascentM),
    movingS: whole.movingS,
  });
  expect(await tracks.recalculate(expected.track)).toBe(true);
  expect(await tracks.find(id)).toMatchObject({ name, trim, release: expect.any(String) });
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
