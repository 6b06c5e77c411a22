import { max, mean, range } from 'd3-array';
import * as fc from 'fast-check';
import { altered, asSegment, outingAlong } from '../../../simulation/outingLegs.js';
import { createRandom } from '../../../simulation/random.js';
import {
  BAROMETER,
  BOTH,
  FLAT,
  HILL,
  NOISY,
  NO_FIX,
  at,
  barometerOff,
  barometerShows,
  check,
  climbs,
  driving,
  during,
  gpsOff,
  leap,
  outing,
  ramp,
  riding,
  rolling,
  scatter,
  smoothedOver,
  standing,
  walking,
} from '../../../testing/outingRecipes.js';
import { WALK, expectStats, forAll, statsOf, trackOf } from '../../../testing/trackChecks.js';
import { HEIGHTS } from './heights.js';
import { KNOTS } from './knots.js';

describe('by GPS alone', () => {
  test.each([
    [
      'a hill keeps its height',
      { ...climbs(150, 80, 3), maxAltM: [950, 2], heightSource: 'gps' },
      HILL,
      {},
    ],
    ['a climb from the first second counts', climbs(120, 0, 4), [walking(600, 120)], {}],
    ['so does a ski run', climbs(0, 250, 15), [at(12)(100, -250), standing(100)], NOISY],
    [
      'a balloon is no blunder',
      climbs(1000, 1000, 40),
      [at(2)(500, 1000), at(2)(500, -1000)],
      NOISY,
    ],
    [
      'a small hill shows through jitter',
      climbs(25, 25, 5),
      [walking(60), ...rolling(2, walking, 125, 25), walking(30)],
      {},
      gpsOff(scatter(3)),
    ],
    ['rolling hills show through noise', climbs(300, 300, 25), rolling(24, riding, 120, 25), NOISY],
    [
      'heights that the phone has smoothed lose no more',
      climbs(90, 90, 10),
      rolling(24, driving, 40, 10),
      NOISY,
      smoothedOver(8),
    ],
    ['noise on the flat is little climb', climbs(0, 0, 35), [walking(3600)], { noise: 3 }],
    [
      'a steep hill does not make the flat after it hilly',
      climbs(300, 0, 45),
      [walking(900, 300), walking(5400)],
      NOISY,
    ],
    [
      'heights that flip during a rest are no climb',
      climbs(0, 0, 0),
      [walking(200), standing(600), walking(200)],
      {},
      gpsOff((second) => (Math.abs(second - 500) < 280 && second % 50 < 25 ? 7 : 0)),
    ],
    [
      'a height that sticks and catches up is no leap',
      climbs(150, 80, 8),
      HILL,
      {},
      during(300, 700, { altM: 818.75 }),
    ],
    [
      'a cable car under a weak signal counts',
      climbs(600, 0, 15),
      [walking(300), standing(100), at(4)(500, 600), walking(400)],
      NOISY,
      during(380, 910, { accuracyM: 45 }),
    ],
    [
      'weak fixes do not set the level',
      { ...climbs(0, 0, 5), minAltM: [800, 5] },
      FLAT,
      {},
      during(0, 200, { accuracyM: 45, altM: 700 }),
    ],
  ])('%s', check);

  test.each([
    ['a spike', leap(9000, 1, 2)],
    ['a leap that fades fast', leap(130, 12, 80)],
    ['a leap that fades slowly', leap(-200, 3, 400)],
    ['a leap that builds up', leap(70, 25, 100)],
    ['a leap that holds for minutes', gpsOff((second) => (Math.abs(second - 500) < 100 ? 90 : 0))],
    ['a cold start that runs in', gpsOff((second) => -100 * (1 - ramp(second, 0, 85)))],
    [
      'a cold start that is only just too fast',
      gpsOff((second) => 70 * (1 - ramp(second, 0, 110))),
    ],
    ['a cold start that tails off', gpsOff((second) => 130 * Math.exp(-second / 35))],
  ])('%s is no climb', (name, fault) =>
    check(name, climbs(150, 80, 10), HILL, { noise: 0.3 }, fault),
  );

  test('nor is a second leap, which is not the end of the first', () => {
    for (const fromS of range(430, 435))
      check(
        '',
        climbs(0, 0, 5),
        [driving(900)],
        {},
        leap(200, 3, 90, 170),
        leap(130, 6, 45, fromS),
      );
  });

  test('nor is a cold start that a lost signal follows', () => {
    const cold = gpsOff((second) => -100 * (1 - ramp(second, 0, 80)));
    // Only the climb after the gap can be known.
    check('', climbs(158, 0, 8), [walking(600, 240)], {}, cold, during(95, 205, NO_FIX));
  });

  test('nor is a slight cold start, or one after a silence', () => {
    const cold = (fromS, sizeM) =>
      gpsOff((second) => (second < fromS ? 0 : sizeM * Math.exp((fromS - second) / 15)));
    check('', climbs(0, 0, 0), FLAT, {}, cold(0, 6));
    check('', climbs(0, 0, 0), FLAT, {}, cold(700, 60), during(300, 700, NO_FIX));
  });

  test('a city drive is flat, though its errors move only while the car does', () => {
    const block = [at(1.5)(10), at(10)(40), at(1.5)(10), standing(20)];
    const ascentsM = range(1, 13).map((seed) => {
      const drift = createRandom(seed).wander(12, 100);
      let [errorM, shownM] = [0, 0];
      const inStreets = ({ altM, speedMs }) => {
        if (speedMs > 2) errorM = drift();
        return { altM: altM + (shownM += (errorM - shownM) / 2) };
      };
      return statsOf(outing(Array(30).fill(block).flat(), {}, inStreets)).ascentM;
    });
    expect(mean(ascentsM)).toBeLessThan(80);
  });
});

describe('a working barometer', () => {
  const TOWER = [
    walking(200),
    standing(400, 130),
    standing(100),
    standing(400, -130),
    walking(200),
  ];
  const LIFT = [
    walking(200),
    standing(60),
    standing(5, 20),
    standing(200),
    standing(5, -20),
    standing(60),
    walking(200),
  ];
  const ALP = [walking(200), at(4)(1500, 2000), walking(200)];
  const hotDay = barometerShows((altM) => 800 + 0.91 * (altM - 800));

  test.each([
    ['gives the climb', { ...climbs(150, 80, 5), heightSource: 'barometer' }, HILL, BOTH],
    [
      'may repeat itself on the flat',
      { heightSource: 'barometer' },
      FLAT,
      BAROMETER,
      gpsOff(scatter(0.5)),
    ],
    [
      'counts stairs walked with no fix',
      climbs(12, 12, 2),
      [walking(300), ...rolling(2, walking, 60, 12), walking(300)],
      BOTH,
      during(280, 440, NO_FIX),
    ],
    [
      'is not judged by weak fixes',
      { heightSource: 'barometer' },
      [walking(2400)],
      BOTH,
      during(600, 1800, { accuracyM: 45 }),
      gpsOff((second) => (second >= 600 && second < 1800 ? 100 : 0)),
    ],
    [
      "has a hot day's scale applied to small hills",
      climbs(1400, 400, 25),
      [at(4)(800, 1000), ...rolling(20, walking, 200, 40)],
      BOTH,
      hotDay,
    ],
    ['counts a tower', climbs(130, 130, 6), TOWER, BOTH],
    ['counts a wall', climbs(48, 0, 4), [standing(60), standing(800, 48), standing(60)], BOTH],
    ['counts a lift indoors', climbs(20, 20, 2), LIFT, BOTH, during(220, 510, NO_FIX)],
    [
      'counts a summit under a weak signal',
      { ...climbs(150, 80, 9), maxAltM: [950, 8] },
      HILL,
      BOTH,
      during(700, 1500, { accuracyM: 45 }),
      gpsOff((second) => (second >= 700 && second < 1500 ? -40 : 0)),
    ],
    [
      'counts a pass driven with no fix',
      climbs(400, 400, 40),
      [driving(200), driving(600, 400), driving(600, -400), driving(200)],
      BOTH,
      during(250, 1350, NO_FIX),
    ],
    [
      'has the scale of a hot day corrected',
      { ascentM: [2000, 20], heightSource: 'barometer' },
      ALP,
      BOTH,
      hotDay,
    ],
    ['outvotes a GPS height that is stuck', climbs(150, 80, 5), HILL, BOTH, () => ({ altM: 800 })],
    ['outvotes one that leaps and fades', climbs(150, 80, 6), HILL, BOTH, leap(-420, 1, 360)],
    [
      'outvotes one that wanders in a city',
      { heightSource: 'barometer' },
      [walking(3600)],
      { ...BOTH, noise: 5, seed: 2 },
    ],
    [
      'keeps the hills that GPS smooths away',
      climbs(165, 165, 15),
      rolling(24, driving, 50, 15),
      BOTH,
      smoothedOver(50),
    ],
    [
      'may update only every 12 s',
      climbs(400, 0, 12),
      [walking(60), at(4)(300, 400), walking(60)],
      BAROMETER,
      barometerShows((_, second) => 800 + 400 * ramp(second - (second % 12), 60, 300)),
    ],
  ])('%s', check);

  test.each([
    ['gusts', (second) => (second % 45 < 6 ? 2.9 + (second % 90 < 45 ? 3 : 0) : 0)],
    ['long gusts', (second) => (second % 200 > 170 ? 8 : 0)],
    ['a window opened for good', (second) => (second > 600 ? -12 : 0)],
    ['a front', (second) => second / 200],
  ])('takes no climb from %s', (name, offM) =>
    check(
      name,
      climbs(0, 0, 5),
      [walking(3600)],
      BAROMETER,
      barometerOff((second) => offM(second) + 0.05 * Math.sin(second)),
    ),
  );

  test.each([505, 522])('takes none from the waves in a tunnel left at %d s', (toS) => {
    const waves = barometerOff((second) =>
      second >= 400 && second < toS ? 60 * Math.sin((second - 400) / 4.5) : 0,
    );
    check('', climbs(0, 0, 8), [at(45)(900)], BOTH, waves, during(400, toS, NO_FIX));
  });

  test.each([620, 740])('outvotes GPS that strays for seven minutes from %d s', (fromS) =>
    check('', { heightSource: 'barometer' }, [walking(1800)], BOTH, leap(85, 220, 220, fromS)),
  );

  test('may be noisy, to its very last reading', () => {
    const legs = [walking(300), ...rolling(2, walking, 700, 110), walking(500)];
    const errorsM = range(1, 7).map((seed) => {
      const { ascentM, descentM } = statsOf(
        outing(legs, { ...BOTH, seed }, barometerOff(scatter(15, seed))),
      );
      return Math.abs(ascentM - 110) + Math.abs(descentM - 110);
    });
    expect(mean(errorsM)).toBeLessThan(7);
  });

  test('keeps the crests of rolling ground, and adds none to the corners of a lift', () => {
    const swell = (second) => 2.5 * (1 - Math.cos((Math.PI * second) / 25));
    check('', climbs(100, 100, 6), [riding(1000)], BAROMETER, barometerOff(swell), gpsOff(swell));
    check('', climbs(300, 0, 2), [walking(100), standing(60, 300), walking(100)], BAROMETER);
  });

  test('gives no height until GPS has given a level', () =>
    check('', { maxAltM: null, ascentM: null, heightSource: null }, FLAT, BOTH, () => ({
      altM: null,
    })));
});

describe('a barometer that fails', () => {
  const sealed = (fromS, toS) =>
    barometerShows((altM, second) =>
      second >= fromS && second < toS ? 800 + 0.2 * Math.sin(second) : altM,
    );

  test('may fall silent or freeze for any stretch', () => {
    const samples = outingAlong(HILL, BAROMETER);
    return forAll(
      [fc.nat(1900), fc.nat(1900), fc.boolean()],
      (from, count, isFrozen) => {
        const pressureHpa = isFrozen ? samples[from].pressureHpa : null;
        expectStats(
          statsOf(altered(samples, () => ({ pressureHpa }), from, from + count)),
          climbs(150, 80, 7),
        );
      },
      15,
    );
  });

  test('takes no climb from the weather that passed while it was silent', () => {
    const front = barometerOff((second) => second / 280);
    const silent = during(1200, 7200, { pressureHpa: null });
    check('', climbs(0, 0, 6), [walking(9000)], { ...BOTH, noise: 0.3 }, front, silent);
  });

  test('gives way to GPS in a dry bag', () =>
    check('', climbs(150, 80, 15), HILL, BOTH, sealed(0, Infinity)));

  test('gives way at once in a cabin', () => {
    const flight = [riding(330), at(140)(900, 9000), at(140)(600), at(140)(900, -9000)];
    const { points, stats } = trackOf([
      asSegment(
        outing(
          flight,
          BOTH,
          barometerShows((altM) => 800 + (altM - 800) / 6),
        ),
      ),
    ]);
    expectStats(stats, climbs(9000, 9000, 90));
    const climbing = points.find(({ timeMs }) => timeMs >= stats.startedAtMs + 470_000);
    expect(Math.abs(climbing.altM - 2200)).toBeLessThan(50);
  });

  test.each([
    ['a climb', [walking(900, 150)]],
    ['half an hour', [walking(2400)]],
  ])('is believed again after %s of agreeing with GPS', (_, legs) => {
    const bagged = [walking(200), walking(800, 150), walking(200)];
    const tower = [standing(200, 60), standing(200, -60), walking(100)];
    const stats = statsOf(outing([...bagged, ...legs, ...tower], BOTH, sealed(0, 1100)));
    expectStats(stats, {
      descentM: [65, 18],
      ascentM: [210 + legs[0].riseM, 30],
      heightSource: 'both',
    });
  });
});

test('a barometer that is believed again joins on with no step', () => {
  const warmed = barometerOff((second) => -150 * ramp(second, 300, 400));
  const { points } = trackOf([asSegment(outing([walking(5400)], BOTH, warmed))]);
  const late = points.filter(({ timeMs }) => timeMs - points[0].timeMs > 2_000_000);
  expect(max(late, ({ altM }) => Math.abs(altM - 800))).toBeLessThan(6);
});

test('a spike of any height and a few seconds is dropped', () =>
  forAll(
    [fc.nat(500), fc.integer({ min: 1, max: 12 }), fc.constantFrom(-800, -40, 25, 200, 9000)],
    (from, count, byM) =>
      expectStats(
        statsOf(
          altered(
            WALK,
            gpsOff(() => byM),
            from,
            from + count,
          ),
        ),
        climbs(0, 0, 0),
      ),
  ));

test('any rows give finite heights, and a state that survives JSON', () => {
  const maybe = (min, max) => fc.option(fc.integer({ min, max }), { freq: 3 });
  const step = fc.record({
    waitMs: fc.constantFrom(0, 500, 1000, 1000, 7000, 1e9),
    runM: fc.constantFrom(0, 1, 30, 1e7),
    gpsAltM: maybe(-1000, 50000),
    barometerAltM: maybe(-1100, 10400),
    accuracyM: maybe(1, 5000),
    speedMps: maybe(0, 300),
  });
  return forAll(
    [fc.array(step, { minLength: 2, maxLength: 60, size: 'max' })],
    (steps) => {
      let [timeMs, alongM] = [0, 0];
      const rows = steps.map(({ waitMs, runM, ...row }) => ({
        ...row,
        timeMs: (timeMs += waitMs),
        alongM: (alongM += runM),
        isFix: row.speedMps !== null,
      }));
      const half = rows.length >> 1;
      const [early] = KNOTS.settle(rows, { from: 0, to: half }).settled;
      const [late] = KNOTS.settle(rows, { from: half, to: rows.length }).settled;
      const first = HEIGHTS.settle([early, late], { to: 1, state: null });
      const [rest, restored] = [first.state, JSON.parse(JSON.stringify(first.state))].map(
        (state) => HEIGHTS.settle([late], { to: 1, state }).settled,
      );
      expect(restored).toEqual(rest);
      expect(
        [...first.settled, ...rest].filter(({ altM }) => altM !== null && !Number.isFinite(altM)),
      ).toEqual([]);
    },
    200,
  );
});
