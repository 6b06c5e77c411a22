import { mountainOuting } from '../simulation/outing.js';
import { haversineM } from '../utils/geo.js';
import { HOUR_MS } from '../utils/time.js';
import { altitudeProfile, mapLines } from './overview.js';

const pointsOf = (durationS, segmentAt = () => 0, origin = undefined) =>
  [...mountainOuting({ durationS, origin })].map((sample, index) => ({
    ...sample,
    timeMs: sample.timeMs + segmentAt(index) * HOUR_MS,
    segment: segmentAt(index),
  }));

test('a short track is drawn whole, a line to a segment', () => {
  const points = pointsOf(9, (index) => (index < 4 ? 0 : 2));
  expect(mapLines(points)).toEqual([points.slice(0, 4), points.slice(4)]);
});

test.each([7.75, 179.999])('a long track at %d° keeps its ends and its corners', (lon) => {
  const points = pointsOf(12000, undefined, { lon });
  const [line] = mapLines(points);
  expect(line.length).toBeLessThanOrEqual(2000);
  expect([line[0], line.at(-1)]).toEqual([points[0], points.at(-1)]);
  const lengthM = (path) =>
    path.slice(1).reduce((sum, point, index) => sum + haversineM(path[index], point), 0);
  expect(lengthM(line) / lengthM(points)).toBeGreaterThan(0.9);
});

test('the profile counts from Start, however late the first point came', () => {
  const points = pointsOf(2, () => 0);
  const [line] = altitudeProfile(points, points[0].timeMs - 300_000);
  expect(line.map(({ elapsedS }) => elapsedS)).toEqual([300, 301, 302]);
});

test('the profile leaves out the time between segments, and points with no height', () => {
  const points = pointsOf(5, (index) => (index < 3 ? 0 : 1));
  points[1].altM = null;
  const elapsedS = altitudeProfile(points).map((line) => line.map((point) => point.elapsedS));
  expect(elapsedS).toEqual([
    [0, 2],
    [2, 3, 4],
  ]);
  expect(altitudeProfile(points.map((point) => ({ ...point, altM: null })))).toEqual([]);
});

test('a long profile keeps its highest and lowest points', () => {
  const points = pointsOf(12000);
  points[777].altM = 5000;
  points[778].altM = 5;
  const heightsM = altitudeProfile(points)
    .flat()
    .map(({ altM }) => altM);
  expect(heightsM.length).toBeLessThanOrEqual(604);
  expect(heightsM).toEqual(expect.arrayContaining([5000, 5]));
});

test.each([3, 50, 1000])('the limits hold with a new segment every %d points', (size) => {
  const points = pointsOf(6000, (index) => Math.floor(index / size));
  expect(mapLines(points).flat().length).toBeLessThanOrEqual(2000);
});
