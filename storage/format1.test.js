// format1/ holds what release 1.0.0 wrote, from simulated outings. Every later release must read it,
// so it is never made again: a new format gets a folder of its own.
import { copyFileSync, readFileSync } from 'node:fs';
import { openTrackServices } from '../scripts/lib/nodeServices.js';
import { scratchFolder } from '../scripts/lib/scratchFolder.js';
import { createWeatherLog } from '../services/weatherLog.js';
import expected from './format1/expected.json' with { type: 'json' };
import { DEFAULT_SETTINGS, createSettings } from './settingsStore.js';
import { createWeatherStore } from './weatherStore.js';

const POINT_FIELDS = ['segment', 'timeMs', 'lat', 'lon', 'altM', 'speedMs', 'accuracyM'];
const now = () => expected.nowMs;
const inScratch = scratchFolder();
let services;

beforeEach(() => {
  copyFileSync('storage/format1/tracks.db', inScratch('tracks.db'));
  services = openTrackServices({ path: inScratch('tracks.db'), now });
});
afterEach(() => services.connection.closeAsync());

test('every saved track is there, with its name, stats and points', async () => {
  const found = [];
  for (const { id } of await services.library.list()) {
    const track = await services.library.find(id);
    const points = [];
    for await (const page of services.library.pagesOf(track)) points.push(...page);
    found.push({ track, points: points.map((point) => POINT_FIELDS.map((name) => point[name])) });
  }
  expect(found).toMatchObject(expected.tracks);
  expect(found.map(({ track, points }) => [track.name, 1 + points.at(-1)[0]])).toEqual([
    ['007', 1],
    ['=富士山 🗻 مرحبا', 2],
    [`L'Aiguille "du" Midi; <a> & 100%`, 1],
  ]);
});

test('a track can be trimmed, and comes back with the figures that it was saved with', async () => {
  const { library } = services;
  const track = await library.find((await library.list())[1].id);
  expect(await library.trim(track, { fromS: 5, toS: track.durationS - 5 })).toBe(true);
  expect((await library.find(track.id)).durationS).toBeCloseTo(track.durationS - 10);
  await library.trim(track, null);
  expect(await library.find(track.id)).toEqual(track);
});

test('a segment that a kill cut off ends where its track was ended', async () => {
  const [, { key, durationS }] = await services.library.list();
  const select =
    'SELECT total(endMs - startMs) / 1000 AS durationS FROM segments WHERE trackKey = ?';
  expect(await services.connection.getFirstAsync(select, [key])).toEqual({ durationS });
});

test('a track’s chart runs on the times of its segments, as Trim does', async () => {
  const [, { id, key }] = await services.library.list();
  const select = 'SELECT * FROM segments WHERE trackKey = ?';
  const [first, second] = await services.connection.getAllAsync(select, [key]);
  expect((await services.library.find(id)).segmentStarts).toEqual([
    { segment: 0, timeMs: first.startMs, recordedS: 0 },
    { segment: 1, timeMs: second.startMs, recordedS: (first.endMs - first.startMs) / 1000 },
  ]);
});

test('segments whose times a clock change has spoilt give way to the points’ times', async () => {
  await services.connection.execAsync('UPDATE segments SET startMs = startMs - 3600000');
  const [, { id }] = await services.library.list();
  const track = await services.library.find(id);
  const { lines } = await services.library.overview(track);
  expect([lines[0][0].timeS, lines[1][0].timeS]).toEqual([0, lines[0].at(-1).timeS]);
  expect(lines[1].at(-1).timeS).toBeCloseTo(track.durationS, -1);
});

test('the unfinished track is offered, and can be saved', async () => {
  const { recorder, library } = services;
  const { trackName, durationS } = expected.unfinished;
  await recorder.open();
  expect(recorder.state.getState()).toMatchObject({ phase: 'interrupted', trackName });
  const { trackId } = await recorder.save();
  expect(await library.find(trackId)).toMatchObject({ name: trackName, durationS });
});

test('the pressure history and the calibration are there', async () => {
  const { database } = services;
  const { calibration, rowCount, lastRow, curvePointCount } = expected.weather;
  const log = createWeatherLog({ database, now, alertSettings: () => DEFAULT_SETTINGS });
  await log.open();
  expect(log.state.getState().calibration).toMatchObject(calibration);
  const history = await log.history();
  expect(history).toHaveLength(rowCount);
  expect(history.at(-1)).toMatchObject(lastRow);
  const stored = await createWeatherStore(database).rowsSince(0);
  expect(stored.filter(({ weatherHpa }) => weatherHpa !== null)).toHaveLength(curvePointCount);
});

test('every setting is there, and none is at its default', async () => {
  const text = readFileSync('storage/format1/settings.json', 'utf8');
  const { load, state } = createSettings({ keyValues: { getItem: async () => text } });
  const settings = await load().then(state.getState);
  for (const [name, value] of Object.entries(JSON.parse(text))) {
    expect([name, settings[name]]).toEqual([name, value]);
    expect(value).not.toBe(DEFAULT_SETTINGS[name]);
  }
});
