import { pairs, sort, sum } from 'd3-array';
import * as fc from 'fast-check';
import { altered, asSegment, outingAlong } from '../simulation/outingLegs.js';
import { WALK, expectStats, forAll, trackOf, without } from '../testing/trackChecks.js';
import { haversineM } from '../utils/geo.js';
import { HOUR_MS, SECOND_MS } from '../utils/time.js';
import { addPlace, createTrackStats, trackStatsOf } from './trackStats.js';
import { indexTrack, previewPart, statsOfPart } from './trim.js';

const START_MS = WALK[0].timeMs;
const LATER_MS = START_MS + HOUR_MS;

const inOrder = (points, heights) => sort([...points, ...heights], ({ timeMs }) => timeMs);
const indexOf = ({ stats, points, heights }) =>
  indexTrack({ ...stats, pointsFrom: 0, heightsFrom: 0 }, [inOrder(points, heights)]);
const trimmed = async (segments, fromS, toS) =>
  statsOfPart(await indexOf(trackOf(segments)), { fromS, toS });

describe('of a walk and, after a pause, a drive', () => {
  const drive = outingAlong([{ durationS: 200, speedMs: 20 }], { startMs: LATER_MS });
  const SEGMENTS = [asSegment(WALK), asSegment(drive)];

  test('a trim drops the drive from every figure', async () => {
    expectStats(await trimmed(SEGMENTS, 100, 400), {
      startedAtMs: START_MS + 100 * SECOND_MS,
      endedAtMs: START_MS + 400 * SECOND_MS,
      durationS: 300,
      // The step that a cut falls in is left out.
      movingS: [299, 1],
      distanceM: [478.4, 1.7],
      maxSpeedMs: [1.6, 0.01],
    });
  });

  test('a trim counts in recorded time', async () => {
    expectStats(await trimmed(SEGMENTS, 450, 550), {
      durationS: 100,
      distanceM: [1079.2, 1],
      segmentStarts: [
        { segment: 0, timeMs: START_MS + 450 * SECOND_MS, recordedS: 450 },
        { segment: 1, timeMs: LATER_MS, recordedS: 500 },
      ],
    });
  });

  test('one point is too short', async () => expect(await trimmed(SEGMENTS, 20, 21)).toBeNull());
});

describe('of hills with a rest, a lost signal and a pause', () => {
  const hill = (riseM) => ({ durationS: 120, speedMs: 1.5, riseM });
  const legs = [hill(40), hill(-25), { durationS: 100 }, hill(12), hill(-30), hill(8)];
  const lap = (startMs) => outingAlong(legs, { startMs, barometer: true, noise: 1 });
  const weak = altered(lap(START_MS), () => ({ accuracyM: 45 }), 400, 520);
  const track = trackOf([asSegment(weak), asSegment(lap(LATER_MS))]);

  test('any part has the figures of its stored rows, and its preview is its result', async () => {
    const index = await indexOf(track);
    await forAll([fc.nat(1200), fc.integer({ min: 150, max: 1400 })], (fromS, lengthS) => {
      const part = { fromS, toS: Math.min(1400, fromS + lengthS) };
      const stats = statsOfPart(index, part);
      expect(stats).toMatchObject({ ...previewPart(index, part), minSpeedMs: stats.minSpeedMs });

      const points = track.points.slice(stats.pointsFrom, stats.pointsTo);
      const places = inOrder(points, track.heights.slice(stats.heightsFrom, stats.heightsTo));
      const running = createTrackStats(stats.startedAtMs);
      for (const place of places) addPlace(running, place);
      const { ascentM, descentM, minAltM, maxAltM, avgAltM, pointCount } = trackStatsOf(running);
      const stepM = (from, to) => (from.segment === to.segment ? haversineM(from, to) : 0);
      expectStats(stats, {
        distanceM: [sum(pairs(points, stepM)), 1e-6],
        // Each end may lie in a swing too small to count.
        ascentM: [ascentM, 3.5],
        descentM: [descentM, 3.5],
        avgAltM: [avgAltM, 1e-6],
        minAltM,
        maxAltM,
        pointCount,
      });
      expect(places[0].timeMs).toBeGreaterThanOrEqual(stats.startedAtMs);
      expect(places.at(-1).timeMs).toBeLessThanOrEqual(stats.endedAtMs);
    });
  });

  test('a part has only its own gaps, and a rest that it begins in', async () => {
    const index = await indexOf(track);
    expectStats(statsOfPart(index, { fromS: 280, toS: 390 }), { gapS: 0, gapM: 0, minSpeedMs: 0 });
    expectStats(statsOfPart(index, { fromS: 360, toS: 600 }), {
      gapS: [121, 3],
      gapM: [182, 10],
      minSpeedMs: [1.3, 0.3],
    });
  });

  test('10 s off the figures of an earlier release take only their share', async () => {
    const earlier = (rows) => rows.map((row) => ({ ...row, movingS: null }));
    const index = await indexOf({
      stats: { ...track.stats, ascentM: 240, movingS: 1300 },
      points: earlier(track.points),
      heights: earlier(track.heights),
    });
    expectStats(statsOfPart(index, { fromS: 0, toS: 1390 }), {
      distanceM: [track.stats.distanceM - 15, 4],
      ascentM: [238.5, 1.5],
      movingS: [1290, 4],
    });
  });
});

test('a flight, or a time indoors at the end, leaves no notice once it is cut off', async () => {
  const flight = outingAlong([{ durationS: 100, speedMs: 250 }], { startMs: LATER_MS });
  const indoors = { ...asSegment(without(WALK, 301, 501)), endMs: WALK.at(-1).timeMs };
  expectStats(await trimmed([asSegment(WALK), asSegment(flight)], 0, 490), {
    hasDiscardedSpeeds: false,
  });
  expectStats(await trimmed([asSegment(WALK), asSegment(flight)], 0, 550), {
    hasDiscardedSpeeds: true,
  });
  expectStats(await trimmed([indoors], 0, 300), { gapS: 0 });
  expectStats(await trimmed([indoors], 0, 400), { gapS: 100 });
});
