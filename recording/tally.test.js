import { altered, asSegment, outingAlong } from '../simulation/outingLegs.js';
import { WALK, expectStats, statsOf, trackOf, without } from '../testing/trackChecks.js';
import { HOUR_MS, SECOND_MS } from '../utils/time.js';

const START_MS = WALK[0].timeMs;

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

describe('a trim', () => {
  const laterMs = START_MS + HOUR_MS;
  const drive = outingAlong([{ durationS: 200, speedMs: 20 }], { startMs: laterMs });
  const SEGMENTS = [asSegment(WALK), asSegment(drive)];

  test('drops a drive home from every figure', () => {
    expectStats(trackOf(SEGMENTS, { fromS: 100, toS: 400 }).stats, {
      startedAtMs: START_MS + 100 * SECOND_MS,
      endedAtMs: START_MS + 400 * SECOND_MS,
      durationS: 300,
      movingS: 300,
      distanceM: [480, 1],
      maxSpeedMs: [1.6, 0.01],
    });
  });

  test('counts in recorded time, across segments', () => {
    expectStats(trackOf(SEGMENTS, { fromS: 450, toS: 550 }).stats, {
      durationS: 100,
      distanceM: [1080, 1],
      segmentStarts: [
        { segment: 0, timeMs: START_MS + 450 * SECOND_MS, recordedS: 450 },
        { segment: 1, timeMs: laterMs, recordedS: 500 },
      ],
    });
  });

  test('that keeps everything changes nothing, and one that keeps nothing is too short', () => {
    expect(trackOf(SEGMENTS, { fromS: 0, toS: 700 })).toEqual(trackOf(SEGMENTS));
    expect(trackOf(SEGMENTS, { fromS: 20, toS: 21 })).toBeNull();
  });
});
