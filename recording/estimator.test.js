import { pairs, sum } from 'd3-array';
import * as fc from 'fast-check';
import { mountainOuting, mountainRoute } from '../simulation/outing.js';
import { altered, asSegment, legRoute, outingAlong } from '../simulation/outingLegs.js';
import { carryPhone } from '../simulation/outingPhone.js';
import { WALK, WALK_STATS, expectStats, forAll, statsOf, trackOf } from '../testing/trackChecks.js';
import { displace, haversineM, wrapLongitude } from '../utils/geo.js';
import { HOUR_MS } from '../utils/time.js';
import { createEstimator } from './estimator.js';

const anyOuting = fc
  .record({
    seed: fc.nat(),
    durationS: fc.integer({ min: 30, max: 600 }),
    noise: fc.nat(3),
    barometer: fc.boolean(),
  })
  .map((options) => [...mountainOuting(options)]);

const anyValue = fc.oneof(
  fc.constantFrom(null, undefined, NaN, 0, -1, 90, 1e9, 1e300),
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

function expectSound({ points, heights, stats }) {
  const values = [stats, ...points, ...heights].flatMap(Object.values);
  const isBroken = (value) =>
    value === undefined || (typeof value === 'number' && !isFinite(value));
  expect(values.filter(isBroken)).toEqual([]);
  expect(
    (stats.minAltM <= stats.avgAltM && stats.avgAltM <= stats.maxAltM) || stats.avgAltM === null,
  ).toBe(true);
  expect(stats.movingS).toBeLessThanOrEqual(stats.durationS);
  for (const name of ['movingS', 'distanceM']) {
    const onSlopes = sum([stats.uphill, stats.downhill], (slopes) => slopes?.[name]);
    expect(onSlopes).toBeLessThanOrEqual(stats[name] + 1e-6);
  }
  expect(stats.maxSpeedMs ?? 0).toBeLessThanOrEqual(150);
  expect(stats.minSpeedMs ?? 0).toBeGreaterThanOrEqual(0);
  const legs = pairs(points).filter(([from, to]) => from.segment === to.segment);
  const isSound = (point) =>
    Number.isInteger(point.timeMs) &&
    point.timeMs >= stats.startedAtMs &&
    point.timeMs <= stats.endedAtMs &&
    Math.abs(point.lat) <= 90 &&
    Math.abs(point.lon) <= 180;
  const isSpaced = ([from, to]) =>
    to.timeMs > from.timeMs && (haversineM(from, to) >= 3 || Math.abs(to.altM - from.altM) >= 3);
  expect(points.filter((point) => !isSound(point))).toEqual([]);
  expect(legs.filter((leg) => !isSpaced(leg))).toEqual([]);
  expect(stats.distanceM).toBeCloseTo(
    sum(legs, (leg) => haversineM(...leg)),
    6,
  );
}

const anyLegs = fc.array(
  fc.record({
    durationS: fc.integer({ min: 20, max: 200 }),
    speedMs: fc.constantFrom(0, 0.4, 1.5, 6, 25),
    headingDeg: fc.nat(359),
  }),
  { minLength: 1, maxLength: 4 },
);

test('a plain walk has every figure right', () => {
  expectStats(statsOf(WALK), {
    ...WALK_STATS,
    startedAtMs: WALK[0].timeMs,
    endedAtMs: WALK.at(-1).timeMs,
    movingS: 500,
    gapS: 0,
    minSpeedMs: [1.6, 0.001],
    avgSpeedMs: [1.6, 0.01],
    avgAltM: 800,
    startLat: [47.3, 1e-5],
    startLon: [11.4, 1e-5],
    pointCount: [245, 10],
    heightSource: 'gps',
    hasDiscardedSpeeds: false,
  });
});

test('a rest counts in the duration and not in the moving time', () => {
  const walk = { durationS: 300, speedMs: 1.5 };
  const stats = statsOf(outingAlong([walk, { durationS: 900 }, walk], { noise: 1 }));
  expectStats(stats, {
    distanceM: [900, 12],
    durationS: 1500,
    movingS: [600, 15],
    avgSpeedMs: [0.6, 0.01],
  });
});

test('a few steps are enough for a track', () => {
  expectStats(statsOf(WALK.slice(0, 5)), { distanceM: [6.4, 0.1], pointCount: 3 });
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
])('a track with %s is too short', (_, segments) => {
  expect(trackOf(segments)).toBeNull();
});

test.each([HOUR_MS, -HOUR_MS])('nothing counts between segments %d ms apart', (apartMs) => {
  const startMs = WALK[0].timeMs + apartMs;
  const later = outingAlong([{ durationS: 100, speedMs: 2 }], {
    startMs,
    origin: { lat: 48, altM: 2000 },
  });
  const empty = { startMs, endMs: null, samples: [] };
  const track = trackOf([{ ...asSegment(WALK), endMs: null }, empty, asSegment(later), empty]);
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

test('any samples at all give a sound track or none', () =>
  forAll(
    [
      fc.array(fc.oneof(anyOuting, damagedOuting, damagedOuting, rubbish), {
        minLength: 1,
        maxLength: 2,
      }),
    ],
    (recordings) => {
      const track = trackOf(recordings.map(asSegment));
      if (track) expectSound(track);
    },
    70,
  ));

test('minimum ≤ average ≤ moving speed ≤ maximum, with gaps and a late Stop too', () =>
  forAll(
    [anyLegs, fc.nat(), fc.nat(400), fc.nat(200), fc.nat(1)],
    (legs, seed, lostAt, lostS, lateH) => {
      const samples = outingAlong(legs, { seed, noise: seed % 3 });
      const segment = asSegment(samples);
      const stats = trackOf([
        {
          ...segment,
          endMs: segment.endMs + lateH * HOUR_MS,
          samples: samples.filter((_, second) => second < lostAt || second >= lostAt + lostS),
        },
      ])?.stats;
      fc.pre(stats?.movingS > 0);
      const speedsMps = [
        stats.minSpeedMs ?? 0,
        stats.avgSpeedMs,
        stats.distanceM / stats.movingS,
        stats.maxSpeedMs,
      ];
      expect(speedsMps).toEqual([...speedsMps].sort((a, b) => a - b));
      expect(stats.maxSpeedMs).toBeLessThan(
        1.1 * Math.max(...legs.map((leg) => leg.speedMs)) + 0.8,
      );
    },
  ));

test('two outings joined have the sum of their distances and climbs, within 3%', () =>
  forAll(
    [fc.nat(), fc.constantFrom(1.5, 8, 25), fc.boolean()],
    (seed, speedMs, barometer) => {
      const hike = [...mountainRoute({ seed, durationS: 1200 })];
      const hill = [150, -100].map((riseM) => ({ durationS: 500, speedMs, riseM }));
      const route = [...hike, ...legRoute(hill, hike.at(-1))];
      const samples = [...carryPhone(route, { seed, barometer })];
      const parts = [samples.slice(0, hike.length), samples.slice(hike.length)].map(statsOf);
      const near = (name) => {
        const total = sum(parts, (part) => part[name]);
        return [total, 0.03 * total];
      };
      const joined = trackOf([asSegment(samples)]);
      expectSound(joined);
      expectStats(joined.stats, { distanceM: near('distanceM'), ascentM: near('ascentM') });
    },
    6,
  ));

test('a shift in time, or in longitude across 180°, changes nothing', () =>
  forAll(
    [anyOuting, fc.integer({ min: -1.7e12, max: 1e12 }), fc.constantFrom(172.25, -300, 41)],
    (samples, byMs, byDeg) => {
      const { distanceM, ascentM, movingS, maxSpeedMs, startedAtMs } = statsOf(samples);
      const move = ({ timeMs, lon }) => ({
        timeMs: timeMs + byMs,
        lon: wrapLongitude(lon + byDeg),
      });
      expectStats(statsOf(altered(samples, move)), {
        distanceM: [distanceM, 0.05],
        ascentM: [ascentM, 0.05],
        maxSpeedMs: [maxSpeedMs, 0.02],
        movingS,
        startedAtMs: startedAtMs + byMs,
      });
    },
    12,
  ));

describe('a checkpoint', () => {
  const HIKE = [...mountainOuting({ seed: 2, durationS: 4000 })];

  function play(samples, atEach) {
    let estimator = createEstimator();
    const points = [];
    estimator.beginSegment(samples[0].timeMs);
    samples.forEach((sample, index) => {
      estimator.add(sample);
      points.push(...estimator.takeSettled().points);
      estimator = atEach(estimator, index, points) ?? estimator;
    });
    estimator.endSegment(samples.at(-1).timeMs);
    return { points: [...points, ...estimator.takeSettled().points], stats: estimator.stats() };
  }

  test('leads to exactly the same track, and so does reading the live figures', () =>
    forAll(
      [
        fc.oneof(damagedOuting, fc.constant(HIKE.slice(0, 1300))),
        fc.integer({ min: 90, max: 400 }),
      ],
      (samples, stride) => {
        const resumed = play(samples, (estimator, index) => {
          if (index % stride !== 3) return estimator;
          estimator.live();
          return createEstimator(JSON.parse(JSON.stringify(estimator.checkpoint())));
        });
        expect(resumed).toEqual(play(samples, () => null));
      },
      12,
    ));

  test.each([
    ['fixes', HIKE],
    ['pressures alone', altered(HIKE, () => ({ lat: null, lon: null }), 100)],
  ])('stays small, however long the %s go on', (_, samples) => {
    play(samples, (estimator, index) => {
      if (index % 500 === 499)
        expect(JSON.stringify(estimator.checkpoint()).length).toBeLessThan(450e3);
    });
  });
});
