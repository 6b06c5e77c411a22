import * as fc from 'fast-check';
import { numberedFixes } from '../scripts/faults/numberedFixes.js';
import { createRig, recordingRig } from '../testing/recorderRig.js';
import { formatDateTime } from '../utils/format.js';
import { PAGE_ROWS, heightRows, placePages, pointRows } from './rowTable.js';

/** The pages in which these points come back. */
async function storeAndRead({ database, tracks }, key, points) {
  await database.write((sql) => pointRows.write(sql, key, 0, points));
  const pages = [];
  for await (const page of tracks.pagesOf({ key, pointsFrom: 0, pointsTo: points.length }))
    pages.push(page);
  return pages;
}

test('only saved tracks are listed, newest first, without reading a point', async () => {
  const rig = createRig();
  const saved = [await rig.record(20), await rig.record(30)];
  await rig.recorder.start();
  await rig.sql.execAsync('DROP TABLE points; DROP TABLE journal');
  expect(await rig.saved()).toEqual(saved.reverse());
  expect(await rig.tracks.find('track 3')).toBeNull();
  expect(saved[0]).toMatchObject({
    startedAt: '2026-05-01T06:00:20.000Z',
    endedAt: '2026-05-01T06:00:50.000Z',
    hasDiscardedSpeeds: false,
    uphill: { count: 0 },
    placeName: null,
    trim: null,
    whole: null,
  });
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
    movingS: decimal(360_000, 10),
  });
  const rig = createRig();
  let key = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(point, { maxLength: 50, size: 'max' }), async (points) => {
      expect((await storeAndRead(rig, ++key, points)).flat()).toEqual(points);
    }),
    { seed: 43 },
  );
});

test.each([
  [PAGE_ROWS - 1, [PAGE_ROWS - 1]],
  [PAGE_ROWS, [PAGE_ROWS]],
  [2 * PAGE_ROWS + 1, [PAGE_ROWS, PAGE_ROWS, 1]],
])('%i points come in order, in pages of %j', async (count, lengths) => {
  const points = Array.from({ length: count }, (_, timeMs) => ({
    segment: 0,
    timeMs,
    lat: 1,
    lon: 2,
  }));
  const pages = await storeAndRead(createRig(), 1, points);
  expect(pages.map((page) => page.length)).toEqual(lengths);
  expect(pages.flat().every(({ timeMs }, index) => timeMs === index)).toBe(true);
});

test.each([
  ['before', (at) => at < 2100],
  ['among', (at) => at % 3 === 0],
  ['after', (at) => at > 1100],
])('heights %s the points come in order with them', async (_, isHeight) => {
  const { database } = createRig();
  const rows = Array.from({ length: 3300 }, (__, timeMs) => ({
    segment: 0,
    timeMs,
    lat: 1,
    lon: 2,
    altM: 3,
  }));
  const [points, heights] = [false, true].map((kind) =>
    rows.filter(({ timeMs }) => isHeight(timeMs) === kind),
  );
  await database.write((sql) => pointRows.write(sql, 1, 0, points));
  await database.write((sql) => heightRows.write(sql, 1, 0, heights));
  const track = {
    key: 1,
    pointsFrom: 0,
    heightsFrom: 0,
    pointsTo: points.length,
    heightsTo: heights.length,
  };
  const timesMs = [];
  for await (const page of placePages(database, track))
    timesMs.push(...page.map(({ timeMs }) => timeMs));
  expect(timesMs).toEqual([...rows.keys()]);
});

test('the journal keeps arrival order, and null for what is unknown', async () => {
  const rig = await recordingRig(20);
  const late = { ...numberedFixes(3, 1)[0], altM: NaN, speedMs: undefined, pressureHpa: null };
  await rig.recorder.add([late]);
  expect(await rig.rows('journal')).toMatchObject([
    ...numberedFixes(1, 20),
    { ...late, altM: null, speedMs: null },
  ]);
});

test('a name is stored as typed', async () => {
  const rig = createRig();
  const { key, id } = await rig.record(20);
  for (const name of [`L'Aiguille "du" Midi'); --`, '007', '富士山 🗻\nمرحبا', '?1 :x $y']) {
    await rig.tracks.rename({ key }, name);
    expect(await rig.tracks.find(id)).toMatchObject({ name });
  }
});

test('a save is all or nothing', async () => {
  const rig = await recordingRig(30);
  const expectNothingSaved = async () => expect(await rig.saved()).toEqual([]);
  expect(await rig.failEachCall(rig.recorder.save, expectNothingSaved)).toBeGreaterThan(4);
  expect(await rig.saved()).toEqual([await createRig().record(30)]);
});

test('a deletion is all or nothing, and leaves no row of the track and every other row', async () => {
  const rig = createRig();
  await rig.record(20);
  const others = await rig.contents();
  const track = await rig.record(40);
  await rig.tracks.trim(track, { fromS: 5, toS: 30 });
  const before = await rig.contents();

  const expectUnchanged = async () => expect(await rig.contents()).toEqual(before);
  expect(await rig.failEachCall(() => rig.tracks.remove(track), expectUnchanged)).toBeGreaterThan(
    4,
  );
  expect(await rig.contents()).toEqual(others);
  expect(await rig.rows('overviews')).toMatchObject([{ trackKey: 1 }]);
});

describe('a trim', () => {
  const PART = { fromS: 100, toS: 200 };

  async function trimmedRig() {
    const rig = createRig();
    const { id } = await rig.record(700);
    await rig.tracks.namePlace(id);
    const whole = await rig.tracks.find(id);
    const wholePoints = await rig.pointsOf(whole);
    expect(await rig.tracks.trim(whole, PART)).toBe(true);
    return { rig, whole, wholePoints, trimmed: await rig.tracks.find(id) };
  }

  test('gives the figures and points of its part, and keeps those of the whole', async () => {
    const { rig, whole, wholePoints, trimmed } = await trimmedRig();
    expect(trimmed).toMatchObject({
      trim: PART,
      durationS: 100,
      placeName: null,
      whole: { ...whole, name: trimmed.name },
    });
    expect(Date.parse(trimmed.startedAt) - Date.parse(whole.startedAt)).toBe(100_000);
    expect(Math.abs(trimmed.distanceM - 600)).toBeLessThan(15);
    expect(await rig.pointsOf(trimmed)).toHaveLength(trimmed.pointCount);
    expect(await rig.pointsOf(trimmed.whole)).toEqual(wholePoints);
    expect(await rig.saved()).toEqual([trimmed]);
    await rig.expectEveryFixStoredOnce();
  });

  test('can be widened, and then undone exactly', async () => {
    const { rig, whole, wholePoints, trimmed } = await trimmedRig();
    await rig.tracks.trim(trimmed, { fromS: 50, toS: 650 });
    expect(await rig.tracks.find(whole.id)).toMatchObject({
      durationS: 600,
      whole: { durationS: 700 },
    });
    await rig.tracks.trim(trimmed, null);
    expect(await rig.tracks.find(whole.id)).toEqual(whole);
    expect(await rig.rows('points')).toMatchObject(wholePoints);
  });

  test.each([
    { fromS: 10, toS: 10.1 },
    { fromS: 20, toS: 10 },
    { fromS: 900, toS: 1000 },
    { fromS: NaN, toS: 10 },
  ])('to %j is refused, and changes nothing', async (part) => {
    const rig = createRig();
    const track = await rig.record(30);
    expect(await rig.tracks.trim(track, part)).toBe(false);
    expect(await rig.saved()).toEqual([track]);
  });

  test('is all or nothing', async () => {
    const rig = createRig();
    const { id } = await rig.record(40);
    await rig.tracks.trim(await rig.tracks.find(id), { fromS: 5, toS: 30 });
    const before = await rig.contents();
    const expectUnchanged = async () => expect(await rig.contents()).toEqual(before);
    const trim = () => rig.tracks.trim({ key: 1 }, { fromS: 10, toS: 40 });
    expect(await rig.failEachCall(trim, expectUnchanged)).toBeGreaterThan(4);
  });

  test('needs no journal, and writes no point', async () => {
    const { rig, trimmed } = await trimmedRig();
    const statements = [];
    rig.beforeSql = (text) => statements.push(text);
    await rig.tracks.trim(trimmed, { fromS: 10, toS: 690 });
    expect(statements.join()).not.toMatch(/journal|(INTO|UPDATE|DELETE FROM) points/);
  });

  test('leaves an export that is under way as it began', async () => {
    const rig = createRig();
    const track = await rig.record(1200);
    const points = await rig.pointsOf(track);
    await rig.tracks.trim(track, { fromS: 0, toS: 1100 });
    const exported = [];
    for await (const page of rig.tracks.pagesOf((await rig.tracks.list())[0])) {
      exported.push(...page);
      await rig.tracks.trim(track, PART);
    }
    expect(exported).toEqual(points.slice(0, 1100));
  });

  test('moves a name that is the start time, and no other', async () => {
    const { rig, whole, trimmed } = await trimmedRig();
    expect(trimmed.name).toBe(formatDateTime(trimmed.startedAt));
    expect(trimmed.name).not.toBe(whole.name);
    await rig.tracks.rename(whole, 'Ridge');
    await rig.tracks.trim(trimmed, null);
    expect((await rig.tracks.find(whole.id)).name).toBe('Ridge');
  });

  test('is never shown the overview of an earlier trim, and keeps that of the whole', async () => {
    const { rig, whole, trimmed } = await trimmedRig();
    const stored = async () => (await rig.tracks.findWithOverview(whole.id)).overview;
    const first = await rig.tracks.overview(trimmed);
    expect(await stored()).toEqual(first);
    await rig.tracks.trim(trimmed, { ...PART, toS: 300 });
    expect(await stored()).toBeNull();
    await rig.tracks.overview(await rig.tracks.find(whole.id));
    expect(await rig.rows('overviews')).toHaveLength(2);
    await rig.tracks.trim(trimmed, null);
    expect(await stored()).toHaveProperty('lines');
  });
});

describe('recalculating', () => {
  /** A track whose points and figures an earlier release got wrong. */
  async function spoiltRig(seconds, part) {
    const rig = createRig();
    const { key, id } = await rig.record(seconds);
    await rig.tracks.rename({ key }, 'Ridge');
    await rig.tracks.trim({ key }, part);
    const shown = async () => {
      const { pointsFrom, pointsTo, whole, ...track } = await rig.tracks.find(id);
      return [track, whole?.ascentM, await rig.pointsOf({ key, pointsFrom, pointsTo })];
    };
    const sound = await shown();
    await rig.sql.execAsync(`UPDATE points SET altM = 0, movingS = NULL;
      UPDATE tracks SET release = NULL, ascentM = 999, whole = json_set(whole, '$.ascentM', 999)`);
    return { rig, key, shown, sound };
  }

  test.each([null, { fromS: 100, toS: 200 }])(
    'mends a track, and keeps its name and a trim of %j',
    async (part) => {
      const { rig, key, shown, sound } = await spoiltRig(1300, part);
      const onProgress = jest.fn();
      expect(await rig.tracks.recalculate({ key }, onProgress)).toBe(true);
      expect(await shown()).toEqual(sound);
      expect(await rig.rows('points')).toHaveLength(1300);
      expect(onProgress).toHaveBeenLastCalledWith(1);
    },
  );

  test('is all or nothing', async () => {
    const { rig, key, shown, sound } = await spoiltRig(40, { fromS: 5, toS: 30 });
    const before = await shown();
    const expectUnchanged = async () => expect(await shown()).toEqual(before);
    expect(
      await rig.failEachCall(() => rig.tracks.recalculate({ key }), expectUnchanged),
    ).toBeGreaterThan(8);
    expect(await shown()).toEqual(sound);
  });

  test.each(['position = 20', 'position > 20', 'position >= 0'])(
    'changes nothing if damage took the readings where %s',
    async (lost) => {
      const { rig, key, shown } = await spoiltRig(200, null);
      await rig.sql.execAsync(`DELETE FROM journal WHERE ${lost}`);
      const before = await shown();
      await expect(rig.tracks.recalculate({ key })).rejects.toThrow('readings were lost');
      expect(await shown()).toEqual(before);
    },
  );

  test('a trim that was previewed before it is a range of the new points', async () => {
    const rig = createRig();
    const track = await rig.record(40);
    const index = await rig.tracks.index(track);
    await rig.tracks.recalculate(track);
    await rig.tracks.trim(track, { fromS: 11, toS: 30 }, index);
    expect(await rig.pointsOf(await rig.tracks.find(track.id))).toHaveLength(20);
  });

  test('a track that is deleted meanwhile leaves no row', async () => {
    const { rig, key } = await spoiltRig(1300, null);
    await expect(
      rig.tracks.recalculate({ key }, (share) => share > 0.9 && rig.tracks.remove({ key })),
    ).rejects.toThrow('deleted');
    expect((await rig.contents()).flat()).toEqual([]);
  });
});
