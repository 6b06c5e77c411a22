import { range } from 'd3-array';
import * as fc from 'fast-check';
import { haversineM } from '../utils/geo.js';
import { bandAt } from '../utils/latitudeBands.js';
import { placeNamer, placesIn } from './placeNamer.js';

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
  const places = range(bandAt(90)).flatMap(placesIn);
  const nudge = fc.integer({ min: -1000, max: 1000 }).map((thousandths) => thousandths / 1000);
  await fc.assert(
    fc.asyncProperty(fc.nat(places.length - 1), nudge, nudge, async (near, north, east) => {
      const here = { lat: places[near].lat + north, lon: places[near].lon + east };
      const distancesM = places.map((place) => haversineM(here, place));
      const leastM = distancesM.reduce((a, b) => Math.min(a, b));
      const nearest = places
        .filter((_, at) => distancesM[at] < leastM + 0.01)
        .map(({ name }) => name);
      expect(leastM > 50_000 ? [null] : nearest).toContain(
        await placeNamer.lookup(here.lat, here.lon),
      );
    }),
    { seed: 1, numRuns: 15 },
  );
});
