import * as fc from 'fast-check';
import { mountainOuting, mountainRoute } from '../../../simulation/outing.js';
import { altered, outingAlong } from '../../../simulation/outingLegs.js';
import { WALK, WALK_STATS, expectStats, forAll, statsOf } from '../../../testing/trackChecks.js';
import { displace } from '../../../utils/geo.js';

const NO_DOPPLER = () => ({ speedMs: null, headingDeg: null });
const PHONES = {
  'every value': () => ({}),
  'no speed': NO_DOPPLER,
  'no heading': () => ({ headingDeg: null }),
  'no accuracy': () => ({ accuracyM: null, altAccuracyM: null }),
  'speed and heading always 0': () => ({ speedMs: 0, headingDeg: 0 }),
  'a stuck heading': () => ({ headingDeg: 200 }),
  'speeds in km/h': ({ speedMs }) => ({ speedMs: speedMs * 3.6 }),
  'speeds 5% short': ({ speedMs }) => ({ speedMs: speedMs * 0.95 }),
};

describe('stray fixes', () => {
  test('are dropped wherever they fall, however far they hop', () =>
    forAll(
      [
        fc.oneof(fc.constantFrom(0, 500), fc.nat(500)),
        fc.integer({ min: 1, max: 20 }),
        fc.constantFrom(30, -100, 5e3, 2e6),
        fc.boolean(),
      ],
      (at, count, northM, hasDoppler) => {
        const walk = hasDoppler ? WALK : altered(WALK, NO_DOPPLER);
        const from = Math.min(at, 501 - count);
        const stats = statsOf(altered(walk, (fix) => displace(fix, 0, northM), from, from + count));
        const isAtEnd = from < 30 || from + count > 470;
        expectStats(stats, { ...WALK_STATS, distanceM: [800, isAtEnd ? 7 + 1.6 * count : 7] });
      },
      60,
    ));

  test.each([199, 300])('are dropped at the edge of a gap, at %d s', (at) => {
    const samples = altered(WALK, (fix) => displace(fix, 0, 3000), at, at + 1);
    expectStats(statsOf(samples.filter((_, second) => second < 200 || second >= 300)), WALK_STATS);
  });

  test('are dropped when they alternate with good ones', () => {
    const samples = altered(
      WALK,
      (fix, index) => (index % 2 ? displace(fix, 300, 0) : {}),
      200,
      260,
    );
    expectStats(statsOf(samples), WALK_STATS);
  });

  test.each([
    ['0°, 0°', () => ({ lat: 0, lon: 0 })],
    ['a poor accuracy', (fix) => ({ ...displace(fix, 0, 40), accuracyM: 31 })],
    ['a negative accuracy', (fix) => ({ ...displace(fix, 0, 40), accuracyM: -1 })],
  ])('minutes of fixes with %s become a straight line', (_, change) => {
    const stats = statsOf(altered(WALK, change, 100, 400));
    expectStats(stats, { ...WALK_STATS, gapS: 301, movingS: 500 });
  });

  test('do not include a place reached while the signal was lost', () => {
    const metro = [
      { durationS: 60, speedMs: 1.5 },
      { durationS: 600, speedMs: 15 },
      { durationS: 20, speedMs: 1.5 },
    ];
    const stats = statsOf(outingAlong(metro).filter((_, second) => second <= 60 || second > 660));
    expectStats(stats, { distanceM: [9120, 10], maxSpeedMs: [15, 0.1] });
  });

  test('do not include the corners of a drive with a fix every 10 s', () => {
    const blocks = [0, 90, 0, 270, 180, 90].flatMap((headingDeg) => [
      { durationS: 30, speedMs: 14, headingDeg },
      { durationS: 20 },
    ]);
    const stats = statsOf(outingAlong(blocks).filter((_, second) => second % 10 === 0));
    expectStats(stats, { distanceM: [2520, 50] });
  });
});

describe('distance', () => {
  const options = { seed: 5, durationS: 3600 };
  const trueM = [...mountainRoute(options)].slice(1).reduce((sum, { speedMs }) => sum + speedMs, 0);
  const hike = [...mountainOuting(options)];

  test.each(Object.keys(PHONES))('of a noisy hike is within 4%% from a phone with %s', (phone) => {
    expectStats(statsOf(altered(hike, PHONES[phone])), {
      distanceM: [trueM, 0.04 * trueM],
    });
  });

  test.each([2, 5, 10])('of a noisy hike is within 2%% with a fix every %d s', (stride) => {
    const stats = statsOf(hike.filter((_, second) => second % stride === 0));
    expectStats(stats, { distanceM: [trueM, 0.02 * trueM] });
  });

  test('is right when the speed drops to 0 now and then', () => {
    const samples = altered(WALK, (_, second) =>
      second % 20 > 15 ? { speedMs: 0, headingDeg: 0 } : {},
    );
    expectStats(statsOf(samples), { ...WALK_STATS, movingS: [500, 5] });
  });

  test('counts each length of a corridor walked to and fro', () => {
    const lengths = Array.from({ length: 10 }, (_, lap) => ({
      durationS: 60,
      speedMs: 1.5,
      headingDeg: lap % 2 ? 45 : 225,
    }));
    expectStats(statsOf(outingAlong(lengths, { noise: 1 })), { distanceM: [900, 55] });
  });

  test.each([
    ['across 180°', { lat: -17, lon: 179.997 }],
    ['beside the pole', { lat: 89.98, lon: 20 }],
    ['along the equator', { lat: 0, lon: -0.003 }],
  ])('is right %s', (_, origin) => {
    expectStats(
      statsOf(outingAlong([{ durationS: 500, speedMs: 1.6, headingDeg: 90 }], { origin })),
      WALK_STATS,
    );
  });

  test('is right straight over the pole', () => {
    const samples = altered(WALK, (_, second) => ({
      lat: 90 - Math.abs(second - 250.5) * 1.439e-5,
      lon: second <= 250 ? 10 : -170,
      headingDeg: second <= 250 ? 360 : 180,
    }));
    expectStats(statsOf(samples), WALK_STATS);
  });

  test('of a flight is kept, though its speeds are discarded', () => {
    const stats = statsOf(outingAlong([{ durationS: 600, speedMs: 250 }], { noise: 1 }));
    expectStats(stats, { distanceM: [150000, 100], maxSpeedMs: null, avgSpeedMs: [250, 1] });
  });
});

describe('standing', () => {
  test.each(['every value', 'no speed', 'no heading', 'speed and heading always 0'])(
    'for half an hour adds next to nothing with %s',
    (phone) =>
      forAll(
        [fc.nat()],
        (seed) => {
          const samples = altered(
            outingAlong([{ durationS: 1800 }], { seed, noise: 1 }),
            PHONES[phone],
          );
          expect(statsOf(samples)?.distanceM ?? 0).toBeLessThan(15);
        },
        4,
      ),
  );

  test.each(['every value', 'no speed', 'speed and heading always 0'])(
    'is told from a scramble at 0.3 m/s with %s',
    (phone) => {
      const legs = [
        { durationS: 400, speedMs: 0.3 },
        { durationS: 300 },
        { durationS: 400, speedMs: 0.3, headingDeg: 200 },
      ];
      const stats = statsOf(altered(outingAlong(legs, { noise: 1 }), PHONES[phone]));
      expectStats(stats, { distanceM: [240, 20], movingS: [800, 100] });
    },
  );

  test('does not hide a creep too slow to see', () => {
    const stats = statsOf(outingAlong([{ durationS: 2000, speedMs: 0.05 }]));
    expectStats(stats, { distanceM: [92, 8], maxSpeedMs: [0.1, 0.06] });
  });
});

describe('speed', () => {
  test('ignores a spike of any size', () =>
    forAll(
      [fc.nat(500), fc.integer({ min: 1, max: 3 }), fc.integer({ min: 2, max: 500 })],
      (at, count, speedMs) => {
        expectStats(statsOf(altered(WALK, () => ({ speedMs }), at, at + count)), WALK_STATS);
      },
    ));

  test('keeps a sprint of a few seconds', () => {
    const legs = [
      [100, 5],
      [1, 7],
      [1, 9],
      [5, 11],
      [1, 9],
      [1, 7],
      [100, 5],
    ].map(([durationS, speedMs]) => ({ durationS, speedMs }));
    expectStats(statsOf(outingAlong(legs)), { maxSpeedMs: [11, 0.2] });
  });

  test('ignores the first 10 s for the minimum only', () => {
    const stats = statsOf(
      outingAlong([
        { durationS: 6, speedMs: 2 },
        { durationS: 200, speedMs: 4 },
      ]),
    );
    expectStats(stats, { minSpeedMs: [4, 0.1], maxSpeedMs: [4, 0.1] });
  });
});
