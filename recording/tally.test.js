import * as fc from 'fast-check';
import { altered, asSegment, outingAlong } from '../simulation/outingLegs.js';
import { WALK, expectStats, forAll, statsOf, trackOf, without } from '../testing/trackChecks.js';
import { addRows, createTally, statsOf as tallied } from './tally.js';

const START_MS = WALK[0].timeMs;

/** The tally of samples taken as conditioned rows, which move wherever they differ from the last. */
function tallyOf(samples) {
  const rows = samples.map((sample, at) => ({
    ...sample,
    isFix: true,
    source: 'barometer',
    speedMps: sample.speedMs,
    movingS: Number(at > 0 && (sample.speedMs > 0 || sample.altM !== samples[at - 1].altM)),
  }));
  const [tally, settled] = [createTally(), { points: [], heights: [] }];
  for (let from = 0; from < rows.length; from += 100) {
    const endMs = from + 100 < rows.length ? null : rows.at(-1).timeMs;
    addRows(tally, { startMs: START_MS, rows: rows.slice(from, from + 100), endMs }, settled);
  }
  return { ...settled, stats: tallied(tally) };
}

test('standing and then a walk has a minimum speed of 0, and only the walk is moving time', () => {
  const { stats, points } = tallyOf(
    outingAlong([{ durationS: 120 }, { durationS: 200, speedMs: 1.5 }]),
  );
  expectStats(stats, { minSpeedMs: 0, movingS: 200 });
  expect([points[0].movingS, points.at(-1).movingS]).toEqual([0, 200]);
});

test('stairs of any height and pace keep their top and their foot', () =>
  forAll(
    [fc.integer({ min: 8, max: 80 }), fc.integer({ min: 20, max: 90 }), fc.nat(60)],
    (riseM, durationS, stayS) => {
      const stay = { durationS: stayS };
      const flight = [{ durationS, riseM }, stay, { durationS, riseM: -riseM }, stay];
      const { stats } = tallyOf(outingAlong([...flight, ...flight, ...flight]));
      expectStats(stats, { ascentM: [3 * riseM, 1.2], descentM: [3 * riseM, 1.2] });
    },
  ));

describe('a jump that nothing could travel', () => {
  const AIRPORT = { lat: 48.3, lon: 11.8, speedMs: 0 };
  const spoofed = (from, to, more) =>
    altered(WALK, () => ({ ...AIRPORT, ...more }), from, to).map((row, at) => ({
      ...row,
      isAfterJump: at > 0 && (at === from || at === to),
    }));

  test.each([
    ['from the start', spoofed(0, 100, { altM: 20 })],
    ['on the way', spoofed(200, 299)],
    ['until the end', spoofed(401, 501)],
  ])('to a standstill %s leaves only its time', (_, samples) => {
    const { stats, points } = tallyOf(samples);
    expectStats(stats, { distanceM: [640, 4], durationS: 500, ascentM: 0, minAltM: 800 });
    expect(points.filter(({ lat }) => lat > 48)).toEqual([]);
  });

  test('between two walks begins a segment, and adds no distance or climb', () => {
    const moved = ({ lat }, at) => ({ lat: lat + 0.1, altM: 20, isAfterJump: at === 250 });
    const { stats, points } = tallyOf(altered(WALK, moved, 250));
    expectStats(stats, { distanceM: [797, 4], durationS: 500, descentM: 0 });
    expect([points[0].segment, points.at(-1).segment]).toEqual([0, 1]);
  });
});

describe('a gap', () => {
  test('is told of with its time and the distance bridged', () => {
    expectStats(statsOf(without(WALK, 101, 300)), { gapS: 200, gapM: [320, 1], movingS: 500 });
  });

  test('is not worth telling of if it is brief', () => {
    expectStats(statsOf(without(WALK, 101, 150)), { gapS: 0, gapM: 0 });
  });

  test('is not worth telling of if it ends near where it began', () => {
    const pottering = outingAlong([
      { durationS: 60, speedMs: 1 },
      { durationS: 300, speedMs: 0.1 },
      { durationS: 60, speedMs: 1 },
    ]);
    expectStats(statsOf(without(pottering, 61, 360)), { gapS: 0, distanceM: [150, 3] });
  });

  test('is a rest if it ends where it began', () => {
    const walk = { durationS: 100, speedMs: 1.5 };
    const lunch = outingAlong([walk, { durationS: 900 }, walk]);
    expectStats(statsOf(without(lunch, 103, 998)), { gapS: 0, movingS: [200, 5], minSpeedMs: 0 });
  });
});

test('speeds above 150 m/s are discarded, and the track says so', () => {
  const stats = statsOf(outingAlong([{ durationS: 300, speedMs: 250 }], { noise: 1 }));
  expectStats(stats, { distanceM: [75000, 100], maxSpeedMs: null, hasDiscardedSpeeds: true });
});

test.each([
  [Infinity, 'barometer'],
  [1480, 'barometer'],
  [700, 'both'],
  [0, 'gps'],
])('with a barometer for %d s of 1500 the heights come from: %s', (untilS, heightSource) => {
  const hill = outingAlong([{ durationS: 1500, speedMs: 1.5, riseM: 200 }], { barometer: true });
  expectStats(statsOf(altered(hill, () => ({ pressureHpa: null }), untilS)), { heightSource });
});

test('one point in each of two segments is no track', () => {
  const rest = (lat) => asSegment(outingAlong([{ durationS: 30 }], { origin: { lat } }));
  expect(trackOf([rest(47), rest(48)])).toBeNull();
});
