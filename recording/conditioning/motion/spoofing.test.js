import * as fc from 'fast-check';
import {
  BOTH,
  NOISY,
  NO_FIX,
  at,
  check,
  climbs,
  during,
  walking,
} from '../../../testing/outingRecipes.js';
import { forAll } from '../../../testing/trackChecks.js';
import { displace } from '../../../utils/geo.js';

const HIKE = [walking(2400)];
const HOME = { lat: 47.3, lon: 11.4 };

/** Between two times the fixes stand at an airport, or circle it. */
function spoofed(fromS, toS, { awayM = 150e3, radiusM = 0 } = {}) {
  const airport = displace(HOME, 0, awayM);
  return (sample, second) => {
    const place = displace(
      airport,
      radiusM * Math.sin(second / 10),
      radiusM * Math.cos(second / 10),
    );
    return during(fromS, toS, { ...place, altM: 30, speedMs: radiusM / 10 })(sample, second);
  };
}

test('no distance, climb or speed counts to an airport and back', () =>
  forAll(
    [
      fc.integer({ min: 300, max: 1000 }),
      fc.integer({ min: 5, max: 900 }),
      fc.record({ awayM: fc.constantFrom(20e3, 150e3, 900e3), radiusM: fc.constantFrom(0, 150) }),
      fc.boolean(),
    ],
    (fromS, lengthS, form, barometer) => {
      const wanted = { distanceM: [2880, 40], maxSpeedMs: [1.3, 0.3], ...climbs(0, 0, 6) };
      check('', wanted, HIKE, { noise: 0.3, barometer }, spoofed(fromS, fromS + lengthS, form));
    },
    12,
  ));

test.each([
  ['begins', 0, 600],
  ['ends', 1800, Infinity],
])('a hike that %s at an airport is the rest of the hike', (_, fromS, toS) => {
  const wanted = { distanceM: [2160, 40], minAltM: [800, 10], startLat: [HOME.lat, 0.01] };
  check('', { ...wanted, ...climbs(0, 0, 5) }, HIKE, BOTH, spoofed(fromS, toS));
});

test('what the barometer saw climbed before the first true fix counts', () =>
  check('', climbs(300, 0, 12), [walking(2400, 300)], BOTH, spoofed(0, 600)));

test('a flight with no fix is no spoofing', () => {
  const legs = [walking(300), at(200)(3000), walking(300)];
  check('', { distanceM: [600720, 2000] }, legs, NOISY, during(300, 3301, NO_FIX));
});
