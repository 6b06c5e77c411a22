import { cumsum } from 'd3-array';
import * as fc from 'fast-check';
import { displace } from '../utils/geo.js';
import { addPlace, createTrackStats, trackStatsOf } from './trackStats.js';

/** A place every 5 s and 10 m, unless it says otherwise. */
const rowsOf = (values) =>
  values.map(({ northM, hasNoFix, ...value }, index) => ({
    timeMs: 5000 * index,
    ...(!hasNoFix && displace({ lat: 10, lon: 20 }, 0, northM ?? 10 * index)),
    altM: null,
    speedMs: null,
    movingS: 5 * index,
    segment: 0,
    ...value,
  }));

function statsOver(values) {
  const state = createTrackStats(0);
  for (const row of rowsOf(values)) addPlace(state, row);
  return trackStatsOf(state);
}
/** Heights along legs of `[steps, rise of each]`. */
const profile = (...legs) =>
  Array.from(
    cumsum([0, ...legs.flatMap(([steps, riseM]) => Array(steps).fill(riseM))]),
    (altM) => ({ altM }),
  );
const withPause = (rows, after, pauseS, change) =>
  rows.map((row, at) =>
    at > after ? { ...row, timeMs: 5000 * at + 1000 * pauseS, ...change } : row,
  );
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

describe('the moving average does not cut short', () => {
  const PEAKS = profile([5, 3], [5, -3], [5, 3], [5, -3]);

  test.each([
    ['stairs', PEAKS.map((row) => ({ ...row, northM: 0 }))],
    ['a lift with no signal', PEAKS.map((row, at) => ({ ...row, hasNoFix: at > 0 }))],
    [
      'summits and a valley with a stay',
      [5, 10, 15].reduce((rows, top, count) => withPause(rows, top, 20 * (count + 1)), PEAKS),
    ],
  ])('%s', (_, rows) => expect(statsOver(rows)).toMatchObject({ ascentM: 30, descentM: 30 }));
});

test('the minimum speed ignores the first 10 s, and unknown values are skipped', () => {
  const stats = statsOver([9, 1, 3, null, 4].map((speedMs) => ({ speedMs })));
  expect(stats).toMatchObject({ maxSpeedMs: 9, minSpeedMs: 3, avgAltM: null, ascentM: null });
  expect(stats.distanceM).toBeCloseTo(40);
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
    const lost = { hasNoFix: true, movingS: 50 };
    const stats = statsOver(HILL.map((row, at) => ({ ...row, ...(at > 10 && at < 55 && lost) })));
    expect(stats).toMatchObject({
      pointCount: 17,
      uphill: near({ distanceM: 400, movingS: 200, verticalM: 80 }),
      downhill: near({ distanceM: 200, movingS: 100, verticalM: 80 }),
    });
  });

  test('a rest is not moving time', () => {
    expect(statsOver(withPause(HILL, 20, 600)).uphill.movingS).toBe(195);
  });

  test('each is listed in order, with its own top speed', () => {
    const rows = profile([20, 3], [20, -3], [20, 3]).map((row, at) => ({
      ...row,
      speedMs: { 10: 4, 30: 19 }[at] ?? 2,
    }));
    expect(statsOver(rows).slopes).toMatchObject([
      { direction: 'up', maxSpeedMs: 4 },
      { direction: 'down', maxSpeedMs: 19 },
      { direction: 'up', maxSpeedMs: 2 },
    ]);
  });

  test.each([0.001, 0.03, 0.1])('a hill ends where walks that rise %d m a step begin', (riseM) => {
    const rows = profile([84, riseM], [42, 1.5], [42, -1.5], [168, -riseM]);
    const { slopes } = statsOver(rows.map((row, at) => ({ ...row, speedMs: at > 200 ? 9 : 2 })));
    const hill = {
      distanceM: expect.closeTo(420, -1.7),
      verticalM: expect.closeTo(62, -0.5),
      maxSpeedMs: 2,
    };
    expect(slopes).toMatchObject([hill, hill]);
  });

  test('a long gentle climb is whole, though a part of it is steep', () => {
    const { slopes } = statsOver(profile([500, 0.1], [20, 2], [500, 0.1]));
    expect(slopes).toMatchObject([near({ verticalM: 140, distanceM: 10200 })]);
  });

  test.each([
    [30, 1],
    [900, 2],
  ])('a pause in recording of %d s on the way down leaves %d runs', (pauseS, count) => {
    const { downhill } = statsOver(withPause(profile([60, -2]), 30, pauseS, { segment: 1 }));
    expect(downhill).toMatchObject(near({ count, verticalM: 118, distanceM: 590 }));
  });
});

test('reading the figures, or storing the state as JSON, changes nothing', () => {
  const row = fc.record({ altM: fc.nat(100), speedMs: fc.nat(3), hasNoFix: fc.boolean() });
  fc.assert(
    fc.property(fc.array(row, { maxLength: 30 }), (values) => {
      let state = createTrackStats(0);
      for (const next of rowsOf(values)) {
        addPlace(state, next);
        trackStatsOf(state);
        state = JSON.parse(JSON.stringify(state));
      }
      expect(trackStatsOf(state)).toEqual(statsOver(values));
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('uphill and downhill together are never more than the whole', () => {
  const row = fc.record({ altM: fc.nat(200), speedMs: fc.nat(6), hasNoFix: fc.boolean() });
  fc.assert(
    fc.property(fc.array(row, { minLength: 1, maxLength: 40, size: 'max' }), (values) => {
      const { uphill, downhill, ...whole } = statsOver(values);
      expect(uphill.distanceM + downhill.distanceM).toBeLessThan(whole.distanceM + 1e-6);
      expect(uphill.movingS + downhill.movingS).toBeLessThan(5 * values.length);
    }),
    { seed: 1 },
  );
});
