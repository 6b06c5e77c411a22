import * as fc from 'fast-check';
import { buildTrack } from '../recording/buildTrack.js';
import { numberedFixes, timeOfFix } from '../scripts/faults/numberedFixes.js';
import { aroundCalls, openNodeConnection } from '../scripts/lib/nodeConnection.js';
import { createJournalStore } from './journalStore.js';
import { PAGE_ROWS } from './rowTable.js';
import { openDatabase } from './schema.js';
import { createTrackStore } from './trackStore.js';

const TABLES = ['tracks', 'segments', 'journal', 'points'];
const SAMPLES = numberedFixes(0, 20).map((fix) => ({ ...fix, segment: 0 }));
let built;
beforeAll(async () => {
  built = await buildTrack([{ startMs: timeOfFix(0), endMs: timeOfFix(20), samples: SAMPLES }]);
});

function openStores() {
  const sql = openNodeConnection();
  let callsUntilFailure = Infinity;
  const database = openDatabase(() =>
    aroundCalls(sql, async (call) => {
      if (callsUntilFailure-- === 0) throw new Error('disk I/O error');
      return call();
    }),
  );
  const [tracks, journal] = [createTrackStore(database), createJournalStore(database)];
  const contents = () =>
    Promise.all(TABLES.map((table) => sql.getAllAsync(`SELECT * FROM ${table}`)));

  async function record(id) {
    const key = await journal.begin({ id, name: id, startMs: timeOfFix(0) });
    await journal.append(key, SAMPLES, null);
    return key;
  }

  return {
    sql,
    tracks,
    journal,
    contents,
    record,

    async saveTrack(id, points = built.points) {
      await tracks.save(await record(id), { ...built, points });
      return tracks.find(id);
    },

    /** Fails each of the job's SQL calls in turn, until it gets through. Gives how many there are. */
    async expectAllOrNothing(job) {
      const before = await contents();
      for (let calls = 0; ; calls++) {
        callsUntilFailure = calls;
        const [{ status }] = await Promise.allSettled([job()]);
        callsUntilFailure = Infinity;
        if (status === 'fulfilled') return calls;
        expect(await contents()).toEqual(before);
      }
    },
  };
}

async function collect(pages) {
  const all = [];
  for await (const page of pages) all.push(page);
  return all;
}

const pointsAt = (count) =>
  Array.from({ length: count }, (_, timeMs) => ({ ...built.points[0], timeMs }));

test('a saved track has its stats, and only saved tracks are listed, newest first', async () => {
  const { tracks, record, saveTrack } = openStores();
  const { startedAtMs, endedAtMs, ...stats } = built.stats;
  expect(await saveTrack('first')).toMatchObject({
    ...stats,
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
    placeName: null,
  });
  await saveTrack('second');
  await record('unfinished');
  expect((await tracks.list()).map(({ id }) => id)).toEqual(['second', 'first']);
  expect(await tracks.find('unfinished')).toBeNull();
});

test('the list reads no points', async () => {
  const { sql, tracks, saveTrack } = openStores();
  const track = await saveTrack('a');
  await sql.execAsync('DROP TABLE points; DROP TABLE journal');
  expect(await tracks.list()).toEqual([track]);
});

test('points come back exactly as they were saved', async () => {
  const decimal = (most, perUnit) =>
    fc.integer({ min: -most * perUnit, max: most * perUnit }).map((units) => units / perUnit);
  const point = fc.record({
    segment: fc.nat(999),
    timeMs: fc.integer({ min: 0, max: Date.UTC(2200, 0) }),
    lat: decimal(90, 1e7),
    lon: decimal(180, 1e7),
    altM: fc.option(decimal(20_000, 100)),
    speedMs: fc.option(decimal(150, 100)),
    accuracyM: fc.option(decimal(30, 10)),
  });
  const { tracks, saveTrack } = openStores();
  let count = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(point, { maxLength: 50, size: 'max' }), async (points) => {
      const track = await saveTrack(`track ${count++}`, points);
      expect((await collect(tracks.pagesOf(track))).flat()).toEqual(points);
    }),
    { seed: 43 },
  );
});

test.each([
  [PAGE_ROWS - 1, [PAGE_ROWS - 1]],
  [PAGE_ROWS, [PAGE_ROWS]],
  [2 * PAGE_ROWS + 1, [PAGE_ROWS, PAGE_ROWS, 1]],
])('%i points come in order, in pages of %j', async (count, lengths) => {
  const { tracks, saveTrack } = openStores();
  const pages = await collect(tracks.pagesOf(await saveTrack('a', pointsAt(count))));
  expect(pages.map((page) => page.length)).toEqual(lengths);
  expect(pages.flat().every(({ timeMs }, index) => timeMs === index)).toBe(true);
});

test('the journal keeps arrival order, and null for what is unknown', async () => {
  const { journal, record } = openStores();
  const key = await record('a');
  const late = { ...SAMPLES[3], altM: NaN, speedMs: undefined, pressureHpa: null };
  await journal.append(key, [late], null);
  expect((await collect(journal.pages(key))).flat()).toEqual([
    ...SAMPLES,
    { ...late, altM: null, speedMs: null },
  ]);
});

test('a name is stored as typed', async () => {
  const { tracks, saveTrack } = openStores();
  const { key } = await saveTrack('a');
  for (const name of [`L'Aiguille "du" Midi'); --`, '007', '富士山 🗻\nمرحبا', '?1 :x $y']) {
    await tracks.rename(key, name);
    await tracks.setPlaceName(key, name);
    expect(await tracks.find('a')).toMatchObject({ name, placeName: name });
  }
});

test('a save is all or nothing', async () => {
  const { tracks, record, expectAllOrNothing } = openStores();
  const key = await record('a');
  const points = pointsAt(PAGE_ROWS + 1);
  expect(await expectAllOrNothing(() => tracks.save(key, { ...built, points }))).toBeGreaterThan(4);
  expect((await collect(tracks.pagesOf(await tracks.find('a')))).flat()).toHaveLength(
    points.length,
  );
});

test('a second save changes nothing, and does not bring a deleted track back', async () => {
  const { tracks, contents, saveTrack } = openStores();
  const { key } = await saveTrack('a');
  const before = await contents();
  await tracks.save(key, built);
  expect(await contents()).toEqual(before);

  await tracks.remove(key);
  await tracks.save(key, built);
  expect((await contents()).flat()).toEqual([]);
});

test('a deletion is all or nothing, and leaves no row of the track and every other row', async () => {
  const { tracks, contents, saveTrack, expectAllOrNothing } = openStores();
  await saveTrack('kept');
  const before = await contents();
  const { key } = await saveTrack('deleted');
  expect(await expectAllOrNothing(() => tracks.remove(key))).toBeGreaterThan(TABLES.length);
  expect(await contents()).toEqual(before);
});
