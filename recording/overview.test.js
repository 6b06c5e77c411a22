import { extent, pairs, range, sort, sum } from 'd3-array';
import { mountainRoute } from '../simulation/outing.js';
import { displace, haversineM } from '../utils/geo.js';
import { HOUR_MS, SECOND_MS } from '../utils/time.js';
import { addToOverview, createOverviewDraft } from './overview.js';
import { overviewFromRows } from './overviewFromRows.js';
import { linesOfPart, placeAt } from './overviewPart.js';

const HOME = { lat: 46, lon: 7 };
const atSecond = (second) => ({ segment: 0, timeMs: second * SECOND_MS });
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
  const segmentStarts = [{ ...atSecond(0), recordedS: 0 }];
  const places = sort([...points, ...heights], ({ timeMs }) => timeMs).map((place) => ({
    ...place,
    movingS: null,
  }));
  return overviewFromRows({ segmentStarts, movingS: durationS, ...track }, pages(places));
}

test.each([7.75, 179.999])('a long track at %d° keeps its ends, shape and peaks', async (lon) => {
  const points = hike(30000, { lon });
  Object.assign(points[777], { altM: 5000, speedMs: 40 });
  points[778].altM = 5;
  const { lines, altitude, speed, fastest } = await overviewOf(points);
  const [line] = lines;
  const lengthM = (path) => sum(pairs(path, haversineM));
  expect(line.length).toBeLessThanOrEqual(2000);
  expect([line[0].timeS, line.at(-1).timeS]).toEqual([0, 30000]);
  expect(lengthM(line) / lengthM(points)).toBeGreaterThan(0.98);
  expect(fastest).toMatchObject({ timeS: 777, lat: points[777].lat, lon: points[777].lon });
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

test('a resumed track counts no time across its pause, and all of it across a jump', async () => {
  const points = [
    ...ride([5, 6]),
    ...ride([20, 21], { segment: 1 }),
    ...ride([3620, 3621], { segment: 2 }),
  ];
  const segmentStarts = [
    { segment: 0, timeMs: 0, recordedS: 100 },
    { segment: 2, timeMs: HOUR_MS, recordedS: 130 },
  ];
  expect(xsOf((await overviewOf(points, { segmentStarts })).altitude)).toEqual([
    [5, 6],
    [20, 21],
    [50, 51],
  ]);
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

test.each([
  [500, 99 + 5 / 0.3],
  [90, 90],
])(
  'an earlier track that moved for %d s gets a slope of %i s, less its rest',
  async (movingS, slopeS) => {
    const points = ride(range(101)).map((point, at) => ({
      ...point,
      ...atSecond(at > 50 ? at + 600 : at),
    }));
    expect((await overviewOf(points, { movingS })).slopes).toMatchObject([
      { direction: 'up', verticalM: 100, movingS: expect.closeTo(slopeS), fromS: 0, toS: 700 },
    ]);
  },
);

test("an earlier track's climbs add up to no more than the ascent it was saved with", async () => {
  const { slopes } = await overviewOf(ride(range(101)), { ascentM: 96 });
  expect(slopes).toMatchObject([{ verticalM: 96 }]);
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

test('a part has its own path, even beyond the last point', async () => {
  const overview = await overviewOf(ride(range(3001)));
  const timesS = (part) => extent(linesOfPart(overview, part).flat(), ({ timeS }) => timeS);
  expect(timesS({ fromS: 505, toS: 2005 })).toEqual([505, 2005]);
  expect(timesS({ fromS: 3100, toS: 3200 })).toEqual([3000, 3000]);
});
