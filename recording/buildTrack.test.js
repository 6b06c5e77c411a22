import * as fc from 'fast-check';
import { mountainOuting } from '../simulation/outing.js';
import { altered, asSegment, outingAlong } from '../simulation/outingLegs.js';
import { WALK, WALK_STATS, expectStats, forAll, statsOf } from '../testing/trackChecks.js';
import { displace, haversineM, wrapLongitude } from '../utils/geo.js';
import { HOUR_MS } from '../utils/time.js';
import { buildTrack } from './buildTrack.js';
import { trackStats } from './trackStats.js';

const anyOuting = fc
  .record({
    seed: fc.nat(),
    durationS: fc.integer({ min: 30, max: 600 }),
    noise: fc.nat(3),
    barometer: fc.boolean(),
  })
  .map((options) => [...mountainOuting(options)]);

const anyValue = fc.oneof(
  fc.constantFrom(null, undefined, NaN, 0, -1, 90, 1e9),
  fc.double(),
  fc.integer({ min: -200, max: 1200 }),
);
const FIELDS = Object.keys(WALK[0]);
const damagedOuting = fc
  .tuple(
    anyOuting,
    fc.array(fc.tuple(fc.nat(200), fc.nat(150), fc.constantFrom(...FIELDS), anyValue), {
      maxLength: 6,
    }),
  )
  .map(([samples, faults]) =>
    faults.reduce(
      (all, [from, count, field, value]) =>
        altered(all, () => ({ [field]: value }), from, from + count),
      samples,
    ),
  );
const rubbish = fc.array(fc.record(Object.fromEntries(FIELDS.map((field) => [field, anyValue]))), {
  minLength: 1,
  maxLength: 40,
  size: 'max',
});

function expectSound({ points, stats }) {
  const values = [stats, ...points].flatMap(Object.values);
  expect(values.filter((value) => value !== null && !Number.isFinite(value))).toEqual([]);
  expect(stats.minAltM <= stats.avgAltM && stats.avgAltM <= stats.maxAltM).toBe(true);
  expect(stats.movingS).toBeLessThanOrEqual(stats.durationS);
  expect(stats.maxSpeedMs ?? 0).toBeLessThanOrEqual(150);
  expect(stats.minSpeedMs ?? 0).toBeGreaterThanOrEqual(0);
  const isSound = (point, index) =>
    Number.isInteger(point.timeMs) &&
    point.timeMs >= stats.startedAtMs &&
    point.timeMs <= stats.endedAtMs &&
    Math.abs(point.lat) <= 90 &&
    Math.abs(point.lon) <= 180 &&
    (index === 0 ||
      (point.timeMs > points[index - 1].timeMs && haversineM(points[index - 1], point) >= 3));
  expect(points.filter((point, index) => !isSound(point, index))).toEqual([]);
  expect(stats).toMatchObject(trackStats(JSON.parse(JSON.stringify(points)), stats));
}

test('a plain walk has every figure right', async () => {
  expectStats(await statsOf(WALK), {
    ...WALK_STATS,
    startedAtMs: WALK[0].timeMs,
    endedAtMs: WALK.at(-1).timeMs,
    movingS: 500,
    gapS: 0,
    minSpeedMs: 1.6,
    avgSpeedMs: [1.6, 0.01],
    avgAltM: 800,
    startLat: [47.3, 1e-5],
    startLon: [11.4, 1e-5],
    pointCount: 251,
  });
});

test('a rest counts in the duration and not in the moving time', async () => {
  const walk = { durationS: 300, speedMs: 1.5 };
  const stats = await statsOf(outingAlong([walk, { durationS: 900 }, walk], { noise: 1 }));
  expectStats(stats, {
    distanceM: [900, 12],
    durationS: 1500,
    movingS: [600, 15],
    avgSpeedMs: [0.6, 0.01],
  });
});

test('a few steps are enough for a track', async () => {
  expectStats(await statsOf(WALK.slice(0, 5)), { distanceM: [6.4, 0.1], pointCount: 3 });
});

test.each([
  ['no segments', []],
  ['no samples', [{ startMs: 0, endMs: 5000, samples: [] }]],
  ['one fix', [asSegment(WALK.slice(0, 1))]],
  ['only poor fixes', [asSegment(altered(WALK, () => ({ accuracyM: 40 })))]],
  [
    'a wobble at rest',
    [asSegment(altered(outingAlong([{ durationS: 1 }]), (fix) => displace(fix, 4, 0), 1))],
  ],
])('a track with %s is too short', async (_, segments) => {
  expect(await buildTrack(segments)).toBeNull();
});

test.each([HOUR_MS, -HOUR_MS])('nothing counts between segments %d ms apart', async (apartMs) => {
  const startMs = WALK[0].timeMs + apartMs;
  const later = outingAlong([{ durationS: 100, speedMs: 2 }], {
    startMs,
    origin: { lat: 48, altM: 2000 },
  });
  const empty = { startMs, endMs: null, samples: [] };
  const track = await buildTrack([
    { ...asSegment(WALK), endMs: null },
    empty,
    asSegment(later),
    empty,
  ]);
  expectSound(track);
  expectStats(track.stats, {
    distanceM: [1000, 4],
    durationS: 600,
    gapS: 0,
    ascentM: 0,
    maxAltM: 2000,
  });
  expect([...new Set(track.points.map(({ segment }) => segment))]).toEqual([0, 2]);
});

test('the interface gets a turn between steps', async () => {
  const yieldToUi = jest.fn();
  await buildTrack([asSegment(WALK)], { yieldToUi });
  expect(yieldToUi.mock.calls.length).toBeGreaterThan(10);
});

test('any samples at all give a sound track or none', () =>
  forAll(
    [
      fc.array(fc.oneof(anyOuting, damagedOuting, damagedOuting, rubbish), {
        minLength: 1,
        maxLength: 2,
      }),
    ],
    async (recordings) => {
      const track = await buildTrack(recordings.map(asSegment));
      if (track) expectSound(track);
    },
    200,
  ));

test('a shift in time changes nothing', () =>
  forAll(
    [anyOuting, fc.integer({ min: -1.7e12, max: 1e12 })],
    async (samples, byMs) => {
      const stats = await statsOf(samples);
      expect(await statsOf(altered(samples, ({ timeMs }) => ({ timeMs: timeMs + byMs })))).toEqual({
        ...stats,
        startedAtMs: stats.startedAtMs + byMs,
        endedAtMs: stats.endedAtMs + byMs,
      });
    },
    15,
  ));

test('a shift in longitude changes nothing, across 180° too', () =>
  forAll(
    [anyOuting, fc.oneof(fc.constant(172.25), fc.integer({ min: -360, max: 360 }))],
    async (samples, byDeg) => {
      const { startLon, ...stats } = await statsOf(samples);
      const moved = await statsOf(
        altered(samples, ({ lon }) => ({ lon: wrapLongitude(lon + byDeg) })),
      );
      expectStats(
        moved,
        Object.fromEntries(Object.entries(stats).map(([name, value]) => [name, [value, 0.02]])),
      );
    },
    15,
  ));
