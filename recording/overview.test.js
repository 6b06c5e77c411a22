import { extent, pairs, range, sum } from 'd3-array';
import { mountainRoute } from '../simulation/outing.js';
import { displace, haversineM } from '../utils/geo.js';
import { HOUR_MS, SECOND_MS } from '../utils/time.js';
import { addToOverview, createOverviewDraft } from './overview.js';
import { overviewFromRows } from './overviewFromRows.js';
import { placeAt, previewPart } from './overviewPart.js';

const HOME = { lat: 46, lon: 7 };
const atSecond = (second) => ({ segment: 0, timeMs: second * SECOND_MS });
const iso = (second) => new Date(second * SECOND_MS).toISOString();
const xsOf = (runs) => runs.map((run) => run.map(({ x }) => x));

/** Due east at 5 m/s, rising by a metre a second. */
const ride = (seconds, changes) =>
  seconds.map((second) => ({
    ...atSecond(second),
    ...displace(HOME, 5 * second, 0),
    altM: second,
    speedMs: 5,
    ...changes,
  }));

const hike = (durationS, origin) =>
  Array.from(mountainRoute({ durationS, origin }), (place, second) => ({
    ...place,
    ...atSecond(second),
  }));

function overviewOf(points, track, heights = []) {
  const pages = (rows) => range(0, rows.length, 1000).map((from) => rows.slice(from, from + 1000));
  const durationS = points.at(-1).timeMs / SECOND_MS;
  const whole = { startedAt: iso(0), endedAt: iso(durationS), durationS, ...track };
  return overviewFromRows(whole, pages(points), pages(heights));
}

test.each([7.75, 179.999])('a long track at %d° keeps its ends, shape and peaks', async (lon) => {
  const points = hike(30000, { lon });
  Object.assign(points[777], { altM: 5000, speedMs: 40 });
  points[778].altM = 5;
  const { lines, altitude, speed } = await overviewOf(points);
  const [line] = lines;
  const lengthM = (path) => sum(pairs(path, haversineM));
  expect(line.length).toBeLessThanOrEqual(2000);
  expect([line[0].timeS, line.at(-1).timeS]).toEqual([0, 30000]);
  expect(lengthM(line) / lengthM(points)).toBeGreaterThan(0.98);
  expect(line.at(-1).distanceM).toBeCloseTo(lengthM(points));
  expect(altitude.flat().length).toBeLessThanOrEqual(604);
  expect(extent(altitude.flat(), ({ y }) => y)).toEqual([5, 5000]);
  expect(extent(speed.flat(), ({ y }) => y)).toEqual([0, 40]);
});

test('a draft stays small however long the ride, and goes on the same from JSON', () => {
  let [draft, restored] = [createOverviewDraft(), createOverviewDraft()];
  const points = hike(60000);
  for (const from of range(0, points.length, 600)) {
    for (const each of [draft, restored])
      addToOverview(each, { points: points.slice(from, from + 600) });
    const json = JSON.stringify(restored);
    expect(json.length).toBeLessThan(250_000);
    restored = JSON.parse(json);
  }
  expect(JSON.stringify(restored)).toBe(JSON.stringify(draft));
});

test('a track with more segments than the map has room for still opens', async () => {
  const points = ride(range(4500)).map((point, index) => ({ ...point, segment: (index / 3) | 0 }));
  expect((await overviewOf(points)).lines).toHaveLength(1500);
});

describe('a resumed track', () => {
  // Recorded from 0 to 30 s, and again from 3,600 to 3,630 s.
  const points = [...ride([5, 6]), ...ride([3620, 3621], { segment: 2 })];
  const times = { durationS: 60, endedAt: iso(3630) };
  const segmentStarts = [
    { segment: 0, timeMs: 0, recordedS: 100 },
    { segment: 2, timeMs: HOUR_MS, recordedS: 130 },
  ];

  test.each([segmentStarts, null].map((starts) => [starts]))(
    'counts no time or distance across its pause, with starts %j',
    async (starts) => {
      const { lines, altitude } = await overviewOf(points, { ...times, segmentStarts: starts });
      expect(xsOf(altitude)).toEqual([
        [5, 6],
        [50, 51],
      ]);
      expect(lines[1][1].distanceM).toBeCloseTo(10);
    },
  );
});

test('heights without a position are in the chart, and not in the path', async () => {
  const heights = [4, 5].map((second) => ({ ...atSecond(second), altM: 99 }));
  const points = [...ride([0, 1]), ...ride([2], { altM: null }), ...ride([8])];
  const { lines, altitude } = await overviewOf(points, {}, heights);
  expect(xsOf(altitude)).toEqual([[0, 1, 4, 5, 8]]);
  expect(lines[0].map(({ timeS }) => timeS)).toEqual([0, 1, 2, 8]);
  expect((await overviewOf(ride([0, 1], { altM: null }))).altitude).toEqual([]);
});

test('a rest is drawn at a standstill, not at the speeds on either side', async () => {
  const points = [...ride([0, 1]), ...ride([2], atSecond(501))];
  const [speeds] = (await overviewOf(points)).speed;
  expect(speeds.filter(({ y }) => y < 0.1).map(({ x }) => x)).toEqual([2, 500]);
});

test('slopes that were not stored are found from the points', async () => {
  const points = ride(range(101));
  expect(await overviewOf(points)).toMatchObject({
    uphill: { count: 1, verticalM: 100, movingS: expect.closeTo(100) },
    downhill: { count: 0 },
  });
  const stored = { uphill: { count: 7 }, downhill: { count: 8 } };
  expect(await overviewOf(points, stored)).toMatchObject(stored);
});

test('a time is placed on the path, also on a straight road ridden at two speeds', async () => {
  const eastM = (second) => 5 * second + 10 * Math.max(0, second - 3000);
  const points = ride(range(6001)).map((point, second) => ({
    ...point,
    ...displace({ lat: 0, lon: 179.9 }, eastM(second), 0),
  }));
  const overview = await overviewOf(points);
  for (const second of range(0, 6001, 37)) {
    expect(haversineM(placeAt(overview, second), points[second])).toBeLessThan(1);
  }
});

test('a part has its own path and figures', async () => {
  const points = ride(range(3001));
  points[2500].speedMs = 30;
  const overview = await overviewOf(points);
  const part = previewPart({ ascentM: 3000 }, overview, { fromS: 505, toS: 2005 });
  expect(part).toMatchObject({ durationS: 1500, maxSpeedMs: 5 });
  expect(part.distanceM).toBeCloseTo(7500, 0);
  expect(part.ascentM).toBeCloseTo(1500, -1.5);
  expect(extent(part.lines.flat(), ({ timeS }) => timeS)).toEqual([505, 2005]);
});
