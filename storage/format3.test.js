// format3/ holds a database of format 3, from simulated walks. Every later release must read it.
import { copyFileSync } from 'node:fs';
import { openTrackServices } from '../scripts/lib/nodeServices.js';
import { scratchFolder } from '../scripts/lib/scratchFolder.js';
import { createWeatherLog } from '../services/weatherLog.js';
import expected from './format3/expected.json' with { type: 'json' };
import { DEFAULT_SETTINGS } from './settingsStore.js';
import { placePages } from './rowTable.js';

const now = () => expected.nowMs;
const inScratch = scratchFolder();
let services, tracks;

beforeEach(() => {
  copyFileSync('storage/format3/tracks.db', inScratch('tracks.db'));
  services = openTrackServices({ path: inScratch('tracks.db'), now });
  tracks = services.library;
});
afterEach(() => services.connection.closeAsync());

async function rowsOf(track) {
  const rows = [];
  for await (const page of placePages(services.database, track))
    rows.push(...page.map(Object.values));
  return rows;
}

test('the trimmed track is there with its slopes, and its whole can be restored', async () => {
  const trimmed = await tracks.find(expected.track.id);
  expect(trimmed).toMatchObject(expected.track);
  expect(await rowsOf(trimmed)).toEqual(expected.trimmedRows);
  expect((await services.library.overview(trimmed)).slopes).toMatchObject(expected.slopes);

  await tracks.trim(trimmed, null);
  const whole = await tracks.find(trimmed.id);
  expect(whole).toMatchObject(expected.track.whole);
  expect(await rowsOf(whole)).toEqual(expected.wholeRows);
});

test('the unfinished track is saved up to the last moment that it ran', async () => {
  await services.recorder.open();
  const track = await tracks.find((await services.recorder.save()).trackId);
  expect(track).toMatchObject(expected.unfinished);
  expect(track.distanceM).toBeCloseTo(372, -1.5);
});

test('the pressure history is there', async () => {
  const { database } = services;
  const log = createWeatherLog({ database, now, alertSettings: () => DEFAULT_SETTINGS });
  await log.open();
  expect(await log.history()).toMatchObject(expected.weather);
});
