import { displace } from '../utils/geo.js';
import { trackStats } from './trackStats.js';

const statsOver = (values) =>
  trackStats(
    values.map((value, index) => ({
      timeMs: 5000 * index,
      ...displace({ lat: 10, lon: 20 }, 0, 10 * index),
      altM: null,
      speedMs: null,
      segment: 0,
      ...value,
    })),
    { startedAtMs: 0, durationS: 20 },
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

test('the minimum speed ignores the first 10 s, and unknown values are skipped', () => {
  const stats = statsOver([9, 1, 3, null, 4].map((speedMs) => ({ speedMs })));
  expect(stats).toMatchObject({ maxSpeedMs: 9, minSpeedMs: 3, avgAltM: null, ascentM: null });
  expect(stats.distanceM).toBeCloseTo(40);
  expect(stats.avgSpeedMs).toBeCloseTo(2);
});
