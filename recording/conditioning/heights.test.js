import * as fc from 'fast-check';
import { altered, outingAlong } from '../../simulation/outingLegs.js';
import { WALK, WALK_STATS, expectStats, forAll, statsOf } from '../../testing/trackChecks.js';
import { standardAltitudeM, standardPressureHpa } from '../../sensing/atmosphere.js';

const walking = (durationS, riseM = 0) => ({ durationS, speedMs: 1.2, riseM });
const HILL = [walking(200), walking(1000, 150), walking(200), walking(500, -80), walking(200)];
const HILL_STATS = { ascentM: [150, 3], descentM: [80, 3], minAltM: [800, 2], maxAltM: [950, 2] };
const WITH_BAROMETER = outingAlong(HILL, { barometer: true });
const FLAT = outingAlong([walking(1200)], { barometer: true });
const NO_CLIMB = { ascentM: 0, descentM: 0 };
const pressureOffBy =
  (offHpa) =>
  ({ pressureHpa }, second) => ({ pressureHpa: pressureHpa + offHpa(second) });

describe('by GPS alone', () => {
  test('a hill keeps its height', async () => {
    expectStats(await statsOf(outingAlong(HILL)), HILL_STATS);
  });

  test('a climb from the first second to the last is counted whole', async () => {
    expectStats(await statsOf(outingAlong([walking(600, 120)])), {
      ascentM: [120, 3],
      descentM: 0,
    });
  });

  test('a spike of any height and a few seconds is dropped', () =>
    forAll(
      [fc.nat(500), fc.integer({ min: 1, max: 12 }), fc.constantFrom(-800, -40, 25, 200, 9000)],
      async (at, count, byM) => {
        expectStats(
          await statsOf(altered(WALK, ({ altM }) => ({ altM: altM + byM }), at, at + count)),
          WALK_STATS,
        );
      },
      100,
    ));

  test.each([
    [60, 5],
    [-130, 5],
    [40, 12],
    [100, 20],
  ])('a cold start %d m off, settling in %d s, is no climb', async (offM, settlesS) => {
    const stats = await statsOf(
      altered(WALK, ({ altM }, second) => ({ altM: altM + offM * Math.exp(-second / settlesS) })),
    );
    expectStats(stats, { ascentM: [0, 5], descentM: [0, 5], maxAltM: [800, 5], minAltM: [800, 5] });
  });

  test('heights that flip during a rest are no climb', async () => {
    const samples = outingAlong([walking(200), { durationS: 600 }, walking(200)]);
    const flips = ({ altM }, second) => ({ altM: altM + (second % 50 < 25 ? 7 : 0) });
    expectStats(await statsOf(altered(samples, flips, 220, 780)), NO_CLIMB);
  });

  test('an hour of noise on the flat is little climb', () =>
    forAll(
      [fc.nat(), fc.constantFrom(1, 3)],
      async (seed, noise) => {
        const { ascentM } = await statsOf(outingAlong([walking(3600)], { seed, noise }));
        expect(ascentM).toBeLessThan(25);
      },
      6,
    ));

  test('a steep hill does not make hours of flat look hilly', async () => {
    const stats = await statsOf(outingAlong([walking(7200), walking(1800, 500)], { noise: 1 }));
    expectStats(stats, { ascentM: [500, 50], descentM: [0, 50] });
  });

  test('rolling hills show through the noise', async () => {
    const legs = Array.from({ length: 24 }, (_, leg) => ({
      durationS: 120,
      speedMs: 7,
      riseM: leg % 2 ? -25 : 25,
    }));
    expectStats(await statsOf(outingAlong(legs, { noise: 1 })), { ascentM: [300, 45] });
  });

  test('no heights give no figures, with or without a barometer', async () => {
    const stats = await statsOf(altered(FLAT, () => ({ altM: null })));
    expectStats(stats, {
      distanceM: [1440, 4],
      maxAltM: null,
      avgAltM: null,
      ascentM: null,
      descentM: null,
    });
  });
});

describe('with a barometer', () => {
  test('a noisy phone gets the climb within 3%', () =>
    forAll(
      [fc.nat()],
      async (seed) => {
        const stats = await statsOf(outingAlong(HILL, { seed, noise: 1, barometer: true }));
        expectStats(stats, { ascentM: [150, 4.5], descentM: [80, 4.5], maxAltM: [950, 6] });
      },
      6,
    ));

  test.each([0.95, 1.05])(
    'GPS corrects a day on which pressure heights scale by %d',
    async (scale) => {
      const onTheDay = ({ pressureHpa }) => ({
        pressureHpa: standardPressureHpa(200 + scale * standardAltitudeM(pressureHpa)),
      });
      expectStats(await statsOf(altered(WITH_BAROMETER, onTheDay)), HILL_STATS);
    },
  );

  test.each([-3, -1, 2])('weather of %d hPa an hour is no climb', async (hpaPerHour) => {
    const samples = outingAlong([walking(5400)], { barometer: true });
    expectStats(
      await statsOf(
        altered(
          samples,
          pressureOffBy((second) => (hpaPerHour * second) / 3600),
        ),
      ),
      NO_CLIMB,
    );
  });

  test.each([
    ['gusts', (second) => (second % 45 < 5 ? 0.7 : 0)],
    ['long gusts', (second) => (second % 200 > 170 ? -1 : 0)],
    ['a window opened for good', (second) => (second > 600 ? 1.5 : 0)],
    ['a reading in kPa', (second) => (second === 300 ? -828 : 0)],
  ])('%s add no climb', async (_, offHpa) => {
    expectStats(await statsOf(altered(FLAT, pressureOffBy(offHpa))), NO_CLIMB);
  });

  test('it may fall silent or freeze for any stretch', () =>
    forAll(
      [fc.nat(2100), fc.nat(2100), fc.boolean()],
      async (from, count, isFrozen) => {
        const pressureHpa = isFrozen ? WITH_BAROMETER[from].pressureHpa : null;
        expectStats(
          await statsOf(altered(WITH_BAROMETER, () => ({ pressureHpa }), from, from + count)),
          HILL_STATS,
        );
      },
      30,
    ));

  test('GPS astray for two minutes does not overrule it', async () => {
    const astray = ({ altM }, second) => ({
      altM: altM + 70 * Math.sin((Math.PI * (second - 500)) / 120),
    });
    expectStats(
      await statsOf(
        altered(
          altered(
            FLAT,
            pressureOffBy((second) => 0.02 * Math.sin(second)),
          ),
          astray,
          500,
          620,
        ),
      ),
      { ...NO_CLIMB, maxAltM: [800, 1] },
    );
  });

  test('one that updates only every 12 s keeps a steep climb', async () => {
    const lift = outingAlong(
      [walking(60), { durationS: 300, speedMs: 4, riseM: 400 }, walking(60)],
      { barometer: true },
    );
    const held = (_, second) => ({ pressureHpa: lift[second - (second % 12)].pressureHpa });
    expectStats(await statsOf(altered(lift, held)), { ascentM: [400, 8], descentM: 0 });
  });

  test('a pressurised cabin gives way to GPS', async () => {
    const flying = (durationS, riseM) => ({ durationS, speedMs: 140, riseM });
    const legs = [flying(900, 9000), flying(900, 0), flying(900, -9000)];
    const inCabin = ({ altM }) => ({ pressureHpa: standardPressureHpa(800 + (altM - 800) / 6) });
    const stats = await statsOf(altered(outingAlong(legs, { noise: 1 }), inCabin));
    expectStats(stats, { ascentM: [9000, 90], descentM: [9000, 90], maxAltM: [9800, 20] });
  });

  test('a phone sealed in a dry bag gives way to GPS', async () => {
    const sealed = (_, second) => ({ pressureHpa: 920 + 0.03 * Math.sin(second) });
    expectStats(await statsOf(altered(WITH_BAROMETER, sealed)), HILL_STATS);
  });
});
