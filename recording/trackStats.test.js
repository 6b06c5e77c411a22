import * as fc from 'fast-check';
import { displace } from '../utils/geo.js';
import { addHeight, addPoint, createTrackStats, trackStatsOf } from './trackStats.js';

/** A row every 5 s and 10 m, unless it says otherwise. */
const rowsOf = (values) =>
  values.map(({ northM, ...value }, index) => ({
    timeMs: 5000 * index,
    ...displace({ lat: 10, lon: 20 }, 0, northM ?? 10 * index),
    altM: null,
    speedMs: null,
    segment: 0,
    ...value,
  }));
const add = (state, row) => (row.hasNoFix ? addHeight : addPoint)(state, row);

function statsOver(values, savedMovingS) {
  const state = createTrackStats(0);
  for (const row of rowsOf(values)) add(state, row);
  return trackStatsOf(state, 20, savedMovingS);
}
const plateaus = (heightsM) => heightsM.flatMap((altM) => Array(5).fill({ altM }));

test.each([
  ['small steps add up to a climb', [0, 1, 2, 3, 4, 5], 5, 0],
  ['a swing of exactly 3 m is none', [0, 3, 0, 3], 0, 0],
  ['a small dip does not break a climb', [0, 10, 8, 20], 20, 0],
  ['a larger dip does', [0, 10, 6, 20], 24, 4],
  ['a climb starts from the lowest point', [2, 0, 10, 9], 10, 0],
])('%s', (_, heightsM, ascentM, descentM) => {
  expect(statsOver(plateaus(heightsM))).toMatchObject({ ascentM, descentM });
});

test('the moving average flattens one high point, which is still the highest', () => {
  const stats = statsOver([0, 0, 0, 0, 10, 0, 0, 0, 0, 0].map((altM) => ({ altM })));
  expect(stats).toMatchObject({ ascentM: 0, maxAltM: 10, minAltM: 0, avgAltM: 1 });
});

test('the minimum speed ignores the first 10 s, and unknown values are skipped', () => {
  const stats = statsOver([9, 1, 3, null, 4].map((speedMs) => ({ speedMs })));
  expect(stats).toMatchObject({ maxSpeedMs: 9, minSpeedMs: 3, avgAltM: null, ascentM: null });
  expect(stats.distanceM).toBeCloseTo(40);
  expect(stats.avgSpeedMs).toBeCloseTo(2);
});

test('nothing counts between segments', () => {
  const stats = statsOver([0, 10, 500, 520].map((altM) => ({ altM, segment: altM < 500 ? 0 : 1 })));
  expect(stats.ascentM).toBe(30);
  expect(stats.distanceM).toBeCloseTo(20);
});

describe('uphill and downhill', () => {
  const near = (figures) =>
    Object.fromEntries(Object.entries(figures).map(([key, value]) => [key, expect.closeTo(value)]));
  // Up for 40 steps and down for 20. The moving average moves the top one step back.
  const HILL = Array.from({ length: 61 }, (_, at) => ({ altM: Math.min(2 * at, 240 - 4 * at) }));
  const UP = near({ count: 1, distanceM: 390, movingS: 195, verticalM: 76.8 });
  const DOWN = near({ count: 1, distanceM: 210, movingS: 105, verticalM: 76.8 });

  test.each([
    [[0, 30, 0], 0, 0],
    [[0, 31, 0], 1, 1],
    [[0, 100, 75, 200, 0, 200], 2, 1],
  ])('heights of %j are %d climbs and %d runs', (heightsM, up, down) => {
    const { uphill, downhill } = statsOver(plateaus(heightsM));
    expect([uphill.count, downhill.count]).toEqual([up, down]);
  });

  test('each has its own distance, time and height', () => {
    expect(statsOver(HILL)).toMatchObject({ uphill: UP, downhill: DOWN });
  });

  test('a summit with no fixes counts, and shares the line that bridges it', () => {
    const stats = statsOver(HILL.map((row, at) => ({ ...row, hasNoFix: at > 10 && at < 55 })));
    expect(stats).toMatchObject({ maxAltM: 80, pointCount: 17, uphill: UP, downhill: DOWN });
  });

  test.each([
    ['marked by a speed of 0', [0, 2], 195],
    ['not marked', [2, 2], 200],
    ['between points with no speed', [null, null], 190 + 10 / 0.15],
  ])('a rest %s is not moving time', (_, [atRestMps, speedMps], movingS) => {
    const rows = HILL.map((row, at) => ({
      ...row,
      timeMs: 5000 * at + (at > 20 ? 600_000 : 0),
      speedMs: at === 20 ? atRestMps : speedMps,
    }));
    expect(statsOver(rows).uphill.movingS).toBeCloseTo(movingS);
  });

  test('speeds that read a little high make no rest', () => {
    expect(statsOver(HILL.map((row) => ({ ...row, speedMs: 2.5 }))).uphill.movingS).toBe(195);
  });

  test('together they fit a moving time that was saved before', () => {
    const { uphill, downhill } = statsOver(HILL, 240);
    expect([uphill.movingS, downhill.movingS]).toEqual([156, 84]);
  });

  test('heights after the last point move for only as long as their change needs', () => {
    const rows = [0, 0, 1, 2].map((altM, at) => ({
      altM,
      timeMs: at < 2 ? 5000 * at : 1e6 * at,
      hasNoFix: at > 1,
    }));
    expect(statsOver(rows).movingS).toBe(5 + 2 / 0.04);
  });

  test('the way up a tower is moving time', () => {
    const { uphill } = statsOver(HILL.map((row) => ({ ...row, northM: 0, speedMs: 0 })));
    expect(uphill).toMatchObject({ distanceM: 0, movingS: 195 });
  });
});

test('reading the figures, or storing the state as JSON, changes nothing', () => {
  const row = fc.record({ altM: fc.nat(100), speedMs: fc.nat(3), hasNoFix: fc.boolean() });
  fc.assert(
    fc.property(fc.array(row, { maxLength: 30 }), (values) => {
      let state = createTrackStats(0);
      for (const next of rowsOf(values)) {
        add(state, next);
        trackStatsOf(state, 20);
        state = JSON.parse(JSON.stringify(state));
      }
      expect(trackStatsOf(state, 20)).toEqual(statsOver(values));
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('uphill and downhill together are never more than the whole', () => {
  const row = fc.record({ altM: fc.nat(200), speedMs: fc.nat(6), hasNoFix: fc.boolean() });
  fc.assert(
    fc.property(fc.array(row, { minLength: 1, maxLength: 40, size: 'max' }), (values) => {
      const { uphill, downhill, ...whole } = statsOver(values);
      for (const key of ['distanceM', 'movingS'])
        expect(uphill[key] + downhill[key]).toBeLessThan(whole[key] + 1e-6);
    }),
    { seed: 1 },
  );
});
