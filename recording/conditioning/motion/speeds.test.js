import * as fc from 'fast-check';
import { altered, outingAlong } from '../../../simulation/outingLegs.js';
import {
  NO_DOPPLER,
  WALK,
  WALK_STATS,
  expectStats,
  forAll,
  statsOf,
} from '../../../testing/trackChecks.js';
import { displace } from '../../../utils/geo.js';

describe('speed', () => {
  test('ignores a spike of any size', () =>
    forAll(
      [fc.nat(500), fc.integer({ min: 1, max: 3 }), fc.integer({ min: 2, max: 500 })],
      (at, count, speedMs) => {
        expectStats(statsOf(altered(WALK, () => ({ speedMs }), at, at + count)), WALK_STATS);
      },
      15,
    ));

  test('ignores a spike of half the pace, which the positions do not bear out', () => {
    const run = outingAlong([{ durationS: 200, speedMs: 18 }], { noise: 1 });
    expectStats(statsOf(altered(run, () => ({ speedMs: 27 }), 100, 103)), {
      maxSpeedMs: [18, 0.5],
    });
  });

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

  test('has a minimum of 0 after standing, and not after a tunnel', () => {
    const walk = outingAlong([{ durationS: 120 }, { durationS: 300, speedMs: 1.4 }], { noise: 1 });
    expectStats(statsOf(walk), { minSpeedMs: 0 });
    const drive = outingAlong([{ durationS: 400, speedMs: 25 }], { noise: 1 });
    for (const lastFixes of [1, 3, 6])
      expectStats(statsOf([...drive.slice(0, 300), ...drive.slice(-lastFixes)]), {
        minSpeedMs: [25, 1],
      });
  });

  test('ignores a frozen position that catches up, with uneven fixes and no speeds', () => {
    const ride = altered(outingAlong([{ durationS: 400, speedMs: 6 }], { noise: 1 }), NO_DOPPLER);
    const behind = (_, second) => {
      const { lat, lon } = ride[second < 210 ? 200 : second - 4];
      return { lat, lon };
    };
    const frozen = altered(ride, behind, 200, 212);
    expectStats(statsOf(frozen.filter((_, second) => second % 3)), { maxSpeedMs: [6, 2] });
  });

  test('across a lost signal is no more than its two fixes show', () => {
    const lift = { durationS: 100, speedMs: 3 };
    const queue = (_, second) => ({ speedMs: 0, accuracyM: second > 299 ? 40 : 16 });
    const samples = outingAlong([lift, { durationS: 200, speedMs: 0.12 }, lift]);
    expectStats(statsOf(altered(samples, queue, 101, 313)), { maxSpeedMs: [3, 0.2] });
  });

  test('is steady for a steady walk, with or without reported speeds', () => {
    const walk = outingAlong([{ durationS: 600, speedMs: 1.4 }], { noise: 1 });
    expectStats(statsOf(walk), { maxSpeedMs: [1.4, 0.13] });
    expectStats(statsOf(altered(walk, NO_DOPPLER)), { maxSpeedMs: [1.4, 0.3] });
  });

  test('ignores a slide among zeros and slow speeds', () => {
    const slide = (fix, second) => ({
      ...displace(fix, 0, 6 * (10 - Math.abs(second - 210))),
      speedMs: 0,
    });
    expectStats(statsOf(altered(WALK, slide, 200, 220)), { maxSpeedMs: [1.6, 0.1] });
  });

  test('comes from the positions on a ride that has only zeros between two walks', () => {
    const walk = { durationS: 60, speedMs: 1.4 };
    const samples = outingAlong([walk, { durationS: 100, speedMs: 15 }, walk]);
    const stats = statsOf(altered(samples, () => ({ speedMs: 0, headingDeg: 0 }), 58, 163));
    expectStats(stats, { maxSpeedMs: [15, 0.3], distanceM: [1668, 10] });
  });

  test('is as reported while the positions run a few percent fast', () => {
    const drive = outingAlong([
      { durationS: 200, speedMs: 20.6 },
      { durationS: 200, speedMs: 5 },
    ]);
    expectStats(statsOf(altered(drive, ({ speedMs }) => ({ speedMs: speedMs / 1.03 }))), {
      maxSpeedMs: [20, 0.1],
    });
  });

  test('ignores false speeds that last, and traces given for "unknown"', () => {
    expectStats(statsOf(altered(WALK, () => ({ speedMs: 30 }), 200, 230)), WALK_STATS);
    const traces = altered(WALK, () => ({ speedMs: 0.02, headingDeg: null }));
    expectStats(statsOf(traces), { ...WALK_STATS, minSpeedMs: [1.6, 0.05] });
  });

  test('is scaled up to the positions when they are plainly faster', () => {
    expectStats(statsOf(altered(WALK, () => ({ speedMs: 1.1 }))), {
      maxSpeedMs: [1.6, 0.06],
      minSpeedMs: [1.6, 0.06],
    });
  });

  test('keeps a peak of 3 s on a descent, but only if the phone reports it', () => {
    const steady = { durationS: 100, speedMs: 12 };
    const descent = outingAlong([steady, { durationS: 3, speedMs: 15 }, steady]);
    expectStats(statsOf(descent), { maxSpeedMs: [15, 0.3] });
    expect(statsOf(altered(descent, NO_DOPPLER)).maxSpeedMs).toBeLessThan(13);
  });
});
