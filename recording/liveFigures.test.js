import * as fc from 'fast-check';
import { mountainOuting } from '../simulation/outing.js';
import { altered, asSegment, outingAlong } from '../simulation/outingLegs.js';
import { WALK, expectStats, forAll, trackOf, without } from '../testing/trackChecks.js';
import { displace } from '../utils/geo.js';
import { HOUR_MS } from '../utils/time.js';
import { entryOf } from './conditioning/time/rows.js';
import { createEstimator } from './estimator.js';
import { createLiveFigures } from './liveFigures.js';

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

function expectToMatchSaved(recordings, stride) {
  const shown = play(recordings, stride);
  for (const name of ['distanceM', 'ascentM', 'descentM']) {
    const values = shown.map((figures) => figures[name] ?? 0);
    expect(values).toEqual([...values].sort((a, b) => a - b));
  }
  const { distanceM = 0, ascentM = 0 } = trackOf(recordings.map(asSegment))?.stats ?? {};
  expectStats(shown.at(-1), {
    distanceM: [distanceM, Math.max(20, 0.02 * distanceM)],
    ascentM: [ascentM, Math.max(10, 0.03 * ascentM)],
  });
}

test('the figures never go back, and end within 2% or 20 m, and 3% or 10 m of ascent', () =>
  forAll(
    [
      fc.record({
        seed: fc.nat(),
        durationS: fc.integer({ min: 1, max: 1200 }),
        noise: fc.nat(2),
        barometer: fc.boolean(),
      }),
      fc.integer({ min: 1, max: 60 }),
    ],
    (options, stride) => expectToMatchSaved([[...mountainOuting(options)]], stride),
    8,
  ));

const north = (byM, from, to) => altered(WALK, (fix) => displace(fix, 0, byM), from, to);
const ending = (...legs) => [outingAlong(legs, { barometer: true })];

test.each([
  ['a hop', [north(5000, 300, 310)]],
  ['a far first fix', [north(5000, 0, 1)]],
  ['a first fix a street away', [north(150, 0, 1)]],
  ['a stray after a gap', [without(north(3000, 300, 301), 200, 300)]],
  ['a clock set back', [altered(WALK, ({ timeMs }) => ({ timeMs: timeMs - HOUR_MS }), 200)]],
  ['every fix twice', [WALK.flatMap((fix) => [fix, fix])]],
  ['a fix every 10 s', [WALK.filter((_, second) => second % 10 === 0)]],
  ['a fix every 50 s', [WALK.filter((_, second) => second % 50 === 0)]],
  ['a sudden stop', ending({ durationS: 200, speedMs: 4 }, { durationS: 40 })],
  ['a late setting off', ending({ durationS: 452 }, { durationS: 22, speedMs: 4 })],
  ['a late lift', ending({ durationS: 452, speedMs: 1 }, { durationS: 25, riseM: 25 })],
  ['two segments', [WALK.slice(0, 100), WALK.slice(300)]],
])('they do so with %s', (_, recordings) => expectToMatchSaved(recordings));

test('the distance keeps up with every step', () => {
  const lagsM = play([WALK]).map(({ distanceM }, second) => Math.abs(1.6 * second - distanceM));
  expect(Math.max(...lagsM)).toBeLessThan(9);
});

test('it follows a gap within 5 s', () =>
  forAll(
    [fc.integer({ min: 20, max: 200 }), fc.integer({ min: 12, max: 250 })],
    (from, lostS) => {
      const shown = play([without(WALK, from, from + lostS).slice(0, from + 6)]);
      expectStats(shown.at(-1), { distanceM: [1.6 * (from + lostS + 5), 4] });
    },
    10,
  ));

test('they tell whether Stop would discard the track', () => {
  const isTooShort = (samples) => play([samples], 20).at(-1).isTooShort;
  expect(isTooShort(altered(WALK, () => ({ accuracyM: 40 })))).toBe(true);
  expect(isTooShort(outingAlong([{ durationS: 600 }], { noise: 1 }))).toBe(true);
  expect(isTooShort(WALK.slice(0, 8))).toBe(false);
});

test('the altitudes span the whole outing', () => {
  const hill = outingAlong([{ durationS: 1500, speedMs: 1, riseM: 200 }]);
  const { altitudes } = play([hill], Infinity).at(-1);
  expectStats(
    { first: altitudes[0], last: altitudes.at(-1) },
    { first: [800, 5], last: [1000, 5] },
  );
});

test.each([
  ['a walk', [{ durationS: 1200, speedMs: 1.5 }], 1.5, 1],
  ['a rest in a city street', [{ durationS: 1200 }], 0, 3],
  ['a ride that speeds up', [{ durationS: 1200, speedMs: 9 }], 4, 1],
  ['a long lift', [{ durationS: 1200, speedMs: 4, riseM: 1200 }], 4, 1],
])('on %s they are worked out about once a minute', (_, legs, paceMps, noise) => {
  const preview = jest.fn(() => ({ distanceM: 0, ascentM: 3000, descentM: 0, paceMps }));
  const figures = createLiveFigures(preview);
  outingAlong(legs, { noise, barometer: true }).forEach((sample, second) => {
    if (second === 600) preview.mockClear();
    figures.add(entryOf(sample));
    figures.read();
  });
  expectStats({ previews: preview.mock.calls.length }, { previews: [12, 3] });
});
