import * as fc from 'fast-check';
import { mountainOuting } from '../simulation/outing.js';
import { altered, asSegment, outingAlong, zigzag } from '../simulation/outingLegs.js';
import { NO_DOPPLER, WALK, expectStats, forAll, trackOf, without } from '../testing/trackChecks.js';
import { displace } from '../utils/geo.js';
import { HOUR_MS } from '../utils/time.js';
import { createEstimator } from './estimator.js';

/** The live figures after every `stride` samples and after the last, as a screen would read them. */
function play(recordings, stride = 1) {
  const estimator = createEstimator();
  const shown = [];
  for (const samples of recordings) {
    estimator.beginSegment(samples[0].timeMs);
    samples.forEach((sample, index) => {
      estimator.add(sample);
      if (index % stride === 0) shown.push(estimator.live());
    });
  }
  return [...shown, estimator.live()];
}

function expectToMatchSaved(recordings) {
  const { distanceM = 0, ascentM = null } = trackOf(recordings.map(asSegment))?.stats ?? {};
  expectStats(play(recordings, Infinity).at(-1), { distanceM, ascentM });
}

test('the live figures are those that Stop would save', () =>
  forAll(
    [
      fc.record({
        seed: fc.nat(),
        durationS: fc.integer({ min: 120, max: 1200 }),
        noise: fc.nat(2),
        barometer: fc.boolean(),
      }),
    ],
    (options) => expectToMatchSaved([[...mountainOuting(options)]]),
    8,
  ));

const north = (byM, from, to) => altered(WALK, (fix) => displace(fix, 0, byM), from, to);
const DESCENT = outingAlong([{ durationS: 220, speedMs: 14, headingDeg: 90 }]);
const BUMPS = [6, -12, 6].map((riseM) => ({ durationS: 3 * Math.abs(riseM), speedMs: 5, riseM }));
const ending = (...legs) => [outingAlong(legs, { barometer: true })];

test.each([
  ['a hop', [north(5000, 300, 310)]],
  ['a far first fix', [north(5000, 0, 1)]],
  ['a first fix a street away', [north(150, 0, 1)]],
  ['a stray after a gap', [without(north(3000, 300, 301), 200, 300)]],
  ['a hop on a descent', [altered(DESCENT, (fix) => displace(fix, 45, 0), 200, 204)]],
  ['a clock set back', [altered(WALK, ({ timeMs }) => ({ timeMs: timeMs - HOUR_MS }), 200)]],
  ['every fix twice', [WALK.flatMap((fix) => [fix, fix])]],
  ['a fix every 10 s', [WALK.filter((_, second) => second % 10 === 0)]],
  ['a fix every 50 s', [WALK.filter((_, second) => second % 50 === 0)]],
  ['a sudden stop', ending({ durationS: 200, speedMs: 4 }, { durationS: 40 })],
  ['a late setting off', ending({ durationS: 452 }, { durationS: 22, speedMs: 4 })],
  ['late bumps', ending({ durationS: 900, speedMs: 5 }, ...BUMPS, ...BUMPS, ...BUMPS)],
  ['a late lift', ending({ durationS: 452, speedMs: 1 }, { durationS: 25, riseM: 25 })],
  [
    'a late setting off with no speeds',
    ending({ durationS: 452 }, { durationS: 22, speedMs: 4 }).map((samples) =>
      altered(samples, NO_DOPPLER),
    ),
  ],
  [
    'laps of a yard',
    ending({ durationS: 300, speedMs: 2 }, ...zigzag({ count: 10, durationS: 10, speedMs: 2 })),
  ],
  ['two segments', [WALK.slice(0, 100), WALK.slice(300)]],
])('they are so with %s', (_, recordings) => expectToMatchSaved(recordings));

test('the distance keeps up with every step', () => {
  const lagsM = play([WALK]).map(({ distanceM }, second) => Math.abs(1.6 * second - distanceM));
  expect(Math.max(...lagsM)).toBeLessThan(9);
});

test('the ascent keeps up with a steady climb, and soon has all of it on the summit', () => {
  const climb = { durationS: 900, speedMs: 1, riseM: 125 };
  const shown = play(ending(climb, { durationS: 90 }), 30);
  const lagsM = shown.map(({ ascentM }, index) => Math.min(125, (30 * index) / 7.2) - ascentM);
  expect(Math.max(...lagsM.slice(2))).toBeLessThan(10);
  expect(lagsM.at(-1)).toBeLessThan(4);
});

test('the distance follows a gap within 5 s', () =>
  forAll(
    [fc.integer({ min: 20, max: 200 }), fc.integer({ min: 12, max: 250 })],
    (from, lostS) => {
      const shown = play([without(WALK, from, from + lostS).slice(0, from + 6)], Infinity);
      expectStats(shown.at(-1), { distanceM: [1.6 * (from + lostS + 5), 4] });
    },
    10,
  ));

test('they tell whether Stop would discard the track', () => {
  const isTooShort = (samples) => play([samples]).at(-1).isTooShort;
  expect(isTooShort(altered(WALK, () => ({ accuracyM: 40 })))).toBe(true);
  expect(isTooShort(outingAlong([{ durationS: 200 }], { noise: 1 }))).toBe(true);
  expect(isTooShort(outingAlong([{ durationS: 12 }, { durationS: 9, speedMs: 1.2 }]))).toBe(false);
});

test('the altitudes span the whole outing', () => {
  const hill = outingAlong([{ durationS: 1500, speedMs: 1, riseM: 200 }]);
  const { altitudes } = play([hill], Infinity).at(-1);
  expectStats(
    { first: altitudes[0], last: altitudes.at(-1) },
    { first: [800, 5], last: [1000, 5] },
  );
});

test('a preview serves for 5 s', () => {
  expect(new Set(play([WALK.slice(0, 100)])).size).toBe(20);
});

test('they never overshoot a sudden stop', () => {
  const shown = play(ending({ durationS: 100, speedMs: 20 }, { durationS: 60 }));
  expect(Math.max(...shown.map(({ distanceM }) => distanceM))).toBeLessThan(2015);
});
