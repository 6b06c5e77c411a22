import * as fc from 'fast-check';
import { altered, asSegment, outingAlong, zigzag } from '../../../simulation/outingLegs.js';
import {
  NO_DOPPLER,
  WALK,
  WALK_STATS,
  expectStats,
  forAll,
  statsOf,
  trackOf,
} from '../../../testing/trackChecks.js';
import { displace, haversineM } from '../../../utils/geo.js';
import { MOTION } from './motion.js';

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
      30,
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

  test('leave the path where it was, even if they last a minute', () => {
    const { points } = trackOf([
      asSegment(altered(WALK, (fix) => displace(fix, 0, 120), 200, 260)),
    ]);
    const truthOf = ({ timeMs }) => WALK.find((fix) => fix.timeMs === timeMs);
    expect(Math.max(...points.map((point) => haversineM(point, truthOf(point))))).toBeLessThan(1);
  });

  test('are dropped where one window ends and the next begins', () => {
    const samples = altered(
      WALK,
      (fix) => displace(fix, 0, 46),
      MOTION.step - 15,
      MOTION.step + 30,
    );
    expectStats(statsOf(samples), WALK_STATS);
  });

  test('are dropped though one of them strays further', () => {
    const hopped = altered(WALK, (fix) => displace(fix, 0, 400), 200, 240);
    expectStats(statsOf(altered(hopped, (fix) => displace(fix, 300, 0), 220, 222)), WALK_STATS);
  });

  test('add no distance though they last for over two minutes', () => {
    const walk = outingAlong([{ durationS: 470, speedMs: 1 }]);
    const stats = statsOf(altered(walk, (fix) => displace(fix, 0, 1000), 130, 260));
    expectStats(stats, { distanceM: [470, 10] });
  });

  test('do not include good fixes between two hops', () => {
    const isOff = (second) => (second >= 200 && second < 205) || (second >= 240 && second < 245);
    const hopped = altered(WALK, (fix, second) => (isOff(second) ? displace(fix, 0, 900) : {}));
    const { points } = trackOf([asSegment(hopped)]);
    const isBetween = ({ timeMs }) => timeMs > WALK[205].timeMs && timeMs < WALK[240].timeMs;
    expect(points.filter(isBetween).length).toBeGreaterThan(12);
  });

  test('do not include the last minute of a ride, after a snap back', () => {
    const ride = outingAlong([{ durationS: 300, speedMs: 10, headingDeg: 90 }]);
    expectStats(statsOf(altered(ride, (fix) => displace(fix, 0, 60), 240)), {
      distanceM: [3000, 15],
    });
  });

  test('do not include the hairpin between two drifts that snap back', () => {
    const ride = outingAlong(zigzag({ count: 2, durationS: 125, speedMs: 10 }), { noise: 1 });
    const drifted = [100, 135].reduce(
      (samples, from) =>
        altered(
          samples,
          (fix, second) => ({
            ...displace(fix, 6 * (second - from), 0),
            accuracyM: 6 + second - from,
          }),
          from,
          from + 15,
        ),
      ride,
    );
    expectStats(statsOf(drifted), { distanceM: [2500, 25], maxSpeedMs: [10, 0.5] });
  });

  test.each([
    ['at the start of a few steps', WALK.slice(0, 20), 0, 1, 29],
    ['among fixes 15 s apart', WALK.filter((_, second) => second % 15 === 0), 16, 17, 792],
  ])('are dropped %s', (_, samples, from, to, distanceM) => {
    const stats = statsOf(altered(samples, (fix) => displace(fix, 0, 3000), from, to));
    expectStats(stats, { distanceM: [distanceM, 4] });
  });
});

test('a position that freezes soon after Start loses nothing before it', () => {
  const frozen = () => ({ lat: WALK[20].lat, lon: WALK[20].lon, speedMs: 0, headingDeg: null });
  expectStats(statsOf(altered(WALK, frozen, 20, 55)), { distanceM: [800, 20] });
});
