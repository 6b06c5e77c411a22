import * as fc from 'fast-check';
import { mountainOuting } from '../simulation/outing.js';
import { altered, asSegment, outingAlong } from '../simulation/outingLegs.js';
import { WALK, forAll } from '../testing/trackChecks.js';
import { displace } from '../utils/geo.js';
import { HOUR_MS } from '../utils/time.js';
import { buildTrack } from './buildTrack.js';
import { createLiveTrack } from './liveTrack.js';

/** Plays the segments, reading the distance after every `stride` samples as a screen would. */
function play(recordings, stride = 1) {
  const live = createLiveTrack();
  const distancesM = [];
  for (const samples of recordings) {
    live.startSegment();
    samples.forEach((sample, index) => {
      live.add(sample);
      if (index % stride === 0) distancesM.push(live.distanceM());
    });
  }
  return { live, distancesM };
}

async function expectToMatchSaved(recordings, stride) {
  const { live, distancesM } = play(recordings, stride);
  const savedM = (await buildTrack(recordings.map(asSegment)))?.stats.distanceM ?? 0;
  expect(distancesM).toEqual([...distancesM].sort((a, b) => a - b));
  expect(Math.abs(live.distanceM() - savedM)).toBeLessThanOrEqual(Math.max(20, 0.02 * savedM));
}

test('the distance never goes backwards, and ends within 2% or 20 m of the saved one', () =>
  forAll(
    [
      fc.record({ seed: fc.nat(), durationS: fc.integer({ min: 1, max: 1200 }), noise: fc.nat(3) }),
      fc.integer({ min: 1, max: 60 }),
    ],
    (options, stride) => expectToMatchSaved([[...mountainOuting(options)]], stride),
    8,
  ));

test.each([
  ['a hop', [altered(WALK, (fix) => displace(fix, 0, 5000), 300, 310)]],
  ['a far first fix', [altered(WALK, (fix) => displace(fix, 0, 5000), 0, 1)]],
  ['a first fix a street away', [altered(WALK, (fix) => displace(fix, 0, 150), 0, 1)]],
  [
    'a stray after a gap',
    [
      altered(WALK, (fix) => displace(fix, 0, 3000), 300, 301).filter(
        (_, second) => second < 200 || second >= 300,
      ),
    ],
  ],
  ['a clock set back', [altered(WALK, ({ timeMs }) => ({ timeMs: timeMs - HOUR_MS }), 200)]],
  ['every fix twice', [WALK.flatMap((fix) => [fix, fix])]],
  ['a gap', [WALK.filter((_, second) => second < 100 || second > 400)]],
  ['a fix every 10 s', [WALK.filter((_, second) => second % 10 === 0)]],
  ['a sudden stop', [outingAlong([{ durationS: 200, speedMs: 4 }, { durationS: 40 }])]],
  ['a late setting off', [outingAlong([{ durationS: 452 }, { durationS: 22, speedMs: 4 }])]],
  ['two segments', [WALK.slice(0, 100), WALK.slice(300)]],
])('it does so with %s', (_, recordings) => expectToMatchSaved(recordings));

test('it keeps up with every step', () => {
  const lagsM = play([WALK]).distancesM.map((distanceM, second) =>
    Math.abs(1.6 * second - distanceM),
  );
  expect(Math.max(...lagsM)).toBeLessThan(7);
});

test('it knows whether Stop would discard the track', () => {
  const pointsAfter = (samples) => play([samples]).live.pointCount();
  expect(pointsAfter([])).toBe(0);
  expect(pointsAfter(altered(WALK, () => ({ accuracyM: 40 })))).toBe(0);
  expect(pointsAfter(outingAlong([{ durationS: 1000 }], { noise: 1 }))).toBe(1);
  expect(pointsAfter(WALK.slice(0, 8))).toBeGreaterThan(1);
});

test('the sparkline spans the whole outing in a bounded number of heights', () => {
  const altitudesM = play(
    [outingAlong([{ durationS: 3000, speedMs: 1, riseM: 300 }])],
    Infinity,
  ).live.altitudes();
  expect(altitudesM.length).toBeGreaterThanOrEqual(60);
  expect(altitudesM.length).toBeLessThanOrEqual(120);
  expect(altitudesM[0]).toBeLessThan(805);
  expect(altitudesM.at(-1)).toBeGreaterThan(1094);
});
