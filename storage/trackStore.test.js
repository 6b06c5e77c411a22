import * as fc from 'fast-check';
import { numberedFixes } from '../scripts/faults/numberedFixes.js';
import { createRig, recordingRig } from '../testing/recorderRig.js';
import { PAGE_ROWS, pointRows } from './rowTable.js';

/** The pages in which these points come back. */
async function storeAndRead({ database, tracks }, key, points) {
  await database.write((sql) => pointRows.write(sql, key, 0, points));
  const pages = [];
  for await (const page of tracks.pagesOf({ key })) pages.push(page);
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
    await rig.tracks.rename(key, name);
    await rig.tracks.setPlaceName(key, name);
    expect(await rig.tracks.find(id)).toMatchObject({ name, placeName: name });
  }
});

test('a save is all or nothing', async () => {
  const rig = await recordingRig(30);
  const expectNothingSaved = async () =>
    expect([await rig.saved(), await rig.rows('points')]).toEqual([[], []]);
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
  expect(
    await rig.failEachCall(() => rig.tracks.remove(track.key), expectUnchanged),
  ).toBeGreaterThan(4);
  expect(await rig.contents()).toEqual(others);
  expect(await rig.rows('overviews')).toMatchObject([{ trackKey: 1 }]);
});

describe('a trim', () => {
  const PART = { fromS: 100, toS: 200 };

  async function trimmedRig() {
    const rig = createRig();
    const { key, id } = await rig.record(700);
    await rig.tracks.setPlaceName(key, 'Brig');
    const whole = await rig.tracks.find(id);
    const wholePoints = await rig.pointsOf(whole);
    expect(await rig.tracks.trim(whole, PART)).toBe(true);
    return { rig, whole, wholePoints, trimmed: await rig.tracks.find(id) };
  }

  test('gives the figures and points of its part, and keeps those of the whole', async () => {
    const { rig, whole, wholePoints, trimmed } = await trimmedRig();
    expect(trimmed).toMatchObject({ trim: PART, durationS: 100, placeName: null, whole });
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
    expect(await rig.tracks.find(whole.id)).toMatchObject({ durationS: 600, whole });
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
    expect(await rig.failEachCall(trim, expectUnchanged)).toBeGreaterThan(8);
  });

  test('that failed leaves no point behind once the track is deleted', async () => {
    const rig = createRig();
    const track = await rig.record(3000);
    rig.beforeSql = (text) => /^UPDATE points/.test(text) && Promise.reject(new Error('It failed'));
    await expect(rig.tracks.trim(track, { fromS: 1, toS: 3000 })).rejects.toThrow('It failed');
    expect((await rig.rows('points')).length).toBeGreaterThan(track.pointCount);
    await rig.tracks.remove(track.key);
    expect(await rig.rows('points')).toEqual([]);
  });

  test('whose draft has lost rows is not swapped in', async () => {
    const rig = createRig();
    const track = await rig.record(3000);
    const loseDraft = () => rig.sql.execAsync('DELETE FROM points WHERE trackKey = 0');
    await expect(rig.tracks.trim(track, { fromS: 1, toS: 3000 }, loseDraft)).rejects.toThrow();
    expect(await rig.saved()).toEqual([track]);
  });

  test('replaces the stored overview, and refuses one of an earlier trim', async () => {
    const rig = createRig();
    const { id } = await rig.record(40);
    const trimTo = async (toS) => {
      await rig.tracks.trim({ key: 1 }, { fromS: 0, toS });
      return rig.tracks.find(id);
    };
    const first = await trimTo(30);
    await rig.tracks.keepOverview(first, ['first']);
    expect(await rig.tracks.overviewOf(first)).toEqual(['first']);
    const second = await trimTo(20);
    await rig.tracks.keepOverview(first, ['late']);
    expect((await rig.tracks.overviewOf(second)).lines[0].at(-1).timeS).toBe(20);
  });
});
