import { statSync } from 'node:fs';
import * as fc from 'fast-check';
import { haversineM } from '../utils/geo.js';
import loadPlaceList from './loadPlaceList.cjs';
import { packPlaces, unpackPlaces } from './packedPlaces.js';
import { placeNamer } from './placeNamer.js';

test.each([
  ['Zermatt', 46.0207, 7.7491],
  ['Chamonix-Mont-Blanc', 45.9237, 6.8694],
  ['Whistler', 50.1163, -122.9574],
  ['Moab', 38.5733, -109.5498],
  ['Namche Bazar', 27.8069, 86.714],
  ['Wanaka', -44.6943, 169.1417],
  ['Longyearbyen', 78.2232, 15.6267],
  ['Paris', 48.8584, 2.2945],
  ['London', 51.5007, -0.1246],
  ['New York City', 40.758, -73.9855],
  ['Rome', 41.9009, 12.4833],
  ['Zürich', 47.3779, 8.5403],
  [null, 0, -30],
  [null, 90, 0],
  [null, NaN, 7],
  [null, null, null],
])('gives %s for %d, %d', async (name, lat, lon) => {
  expect(await placeNamer.lookup(lat, lon)).toBe(name);
});

test('agrees with a search of the whole list', async () => {
  const { names, lats, lons } = unpackPlaces(loadPlaceList());
  const nudge = fc.integer({ min: -1000, max: 1000 }).map((thousandths) => thousandths / 1000);
  await fc.assert(
    fc.asyncProperty(fc.nat(names.length - 1), nudge, nudge, async (near, north, east) => {
      const here = { lat: lats[near] + north, lon: lons[near] + east };
      const distancesM = lats.map((lat, at) => haversineM(here, { lat, lon: lons[at] }));
      const leastM = distancesM.reduce((a, b) => Math.min(a, b));
      const nearest = names.filter((_, at) => distancesM[at] < leastM + 0.01);
      expect(leastM > 50_000 ? [null] : nearest).toContain(
        await placeNamer.lookup(here.lat, here.lon),
      );
    }),
    { seed: 1, numRuns: 15 },
  );
});

test('packing keeps names, and positions to a hundredth of a degree', () => {
  const packed = packPlaces([
    { name: 'Åre', lat: 63.399, lon: 13.081 },
    { name: 'Levuka', lat: -17.683, lon: 178.84 },
  ]);
  expect(unpackPlaces(packed)).toEqual({
    names: ['Åre', 'Levuka'],
    lats: [63.4, -17.68],
    lons: [13.08, 178.84],
  });
});

test('the list is at most 1.5 MB', () => {
  expect(statSync('places/placeList.json').size).toBeLessThanOrEqual(1_500_000);
});
