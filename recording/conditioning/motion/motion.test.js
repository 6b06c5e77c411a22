import { mountainOuting, mountainRoute } from '../../../simulation/outing.js';
import { altered, asSegment, outingAlong, zigzag } from '../../../simulation/outingLegs.js';
import {
  NO_DOPPLER,
  WALK,
  WALK_STATS,
  expectStats,
  statsOf,
  trackOf,
} from '../../../testing/trackChecks.js';
import { displace, haversineM } from '../../../utils/geo.js';
import { tracePath } from './path.js';
import { stepsOf } from './series.js';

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

describe('distance', () => {
  const options = { seed: 5, durationS: 1500 };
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

  test.each([
    [30, 0.9, 0.03],
    [20, 0.4, 0.06],
  ])('of switchbacks of %d m at %d m/s keeps its turns', (legM, speedMs, share) => {
    const durationS = Math.round(legM / speedMs);
    const trueM = 30 * durationS * speedMs;
    const stats = statsOf(outingAlong(zigzag({ count: 30, durationS, speedMs }), { noise: 1 }));
    expectStats(stats, { distanceM: [trueM, share * trueM] });
  });

  test('of a scramble under trees is not lengthened by noise', () => {
    const samples = outingAlong([{ durationS: 2000, speedMs: 0.5 }], { noise: 3 });
    expectStats(statsOf(altered(samples, () => ({ accuracyM: 8 }))), { distanceM: [1000, 50] });
  });

  test.each([
    [0.7, 1.5],
    [0.75, 25],
  ])('and top speed are right if speeds run at %d of %d m/s', (share, speedMs) => {
    const legs = zigzag({ count: 8, durationS: 60, speedMs });
    const samples = altered(outingAlong(legs, { noise: 1 }), (fix) => ({
      speedMs: share * fix.speedMs,
    }));
    expectStats(statsOf(samples), {
      distanceM: [480 * speedMs, 10 * speedMs],
      maxSpeedMs: [speedMs, 0.15 + 0.08 * speedMs],
    });
  });

  test('is not lengthened while a first fix slides home', () => {
    const sliding = (fix, second) => {
      const leftM = 80 * Math.exp(-second / 12);
      return { ...displace(fix, -leftM, 0), accuracyM: 4 + leftM / 4 };
    };
    const samples = altered(outingAlong([{ durationS: 300, speedMs: 1 }], { noise: 1 }), sliding);
    expectStats(statsOf(samples), { distanceM: [300, 10], maxSpeedMs: [1, 0.2] });
    expect(statsOf(altered(samples, NO_DOPPLER)).maxSpeedMs).toBeLessThan(2.5);
  });

  test('follows the fixes over the long run, though the heading is 5° off', () => {
    const { points } = trackOf([asSegment(altered(WALK, () => ({ headingDeg: 65 })))]);
    expect(haversineM(points.at(-1), WALK.at(-1))).toBeLessThan(6);
  });

  test.each([15, 25, 40])('and moving time are right with a fix every %d s in town', (stride) => {
    const blocks = [0, 90, 0, 90, 180, 90, 0, 90].map((headingDeg) => ({
      durationS: 2 * stride,
      speedMs: 1.3,
      headingDeg,
    }));
    const samples = outingAlong(blocks).filter((_, second) => second % stride === 0);
    expectStats(statsOf(altered(samples, NO_DOPPLER)), {
      distanceM: [20.8 * stride, 0.8 * stride],
      movingS: [16 * stride, 1],
    });
  });

  test('is right from a phone that wobbles about the pole', () => {
    const walk = outingAlong([{ durationS: 200, speedMs: 1.6, headingDeg: 360 }], { noise: 1 });
    const samples = altered(walk, ({ lat }) => {
      const beyondDeg = lat - walk[100].lat;
      return { lat: 90 - Math.abs(beyondDeg), lon: beyondDeg > 0 ? -170 : 10 };
    });
    const { points, stats } = trackOf([asSegment(samples)]);
    expectStats(stats, { distanceM: [320, 10] });
    expect(points.filter(({ lat }) => lat > 90)).toEqual([]);
  });

  test('stays on the globe while standing at the pole', () => {
    const fixes = [0, 1, 2].map((second) => ({ timeMs: 1000 * second, lat: 90, lon: 0 }));
    const velocity = { eastMps: [0, 0, 0], northMps: [1, 1, 1] };
    const placeAt = tracePath(fixes, stepsOf(fixes), { velocity, isMoving: [true, true, true] });
    expect(placeAt(2).lat).toBe(90);
  });
});
