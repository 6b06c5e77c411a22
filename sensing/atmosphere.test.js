import * as fc from 'fast-check';
import {
  fromLevelHpa,
  reduceLevelHpa,
  standardAltitudeM,
  standardPressureHpa,
  toLevelHpa,
} from './atmosphere.js';

const between = (min, max) => fc.double({ min, max, noNaN: true });

test.each([
  [0, 1013.25],
  [500, 954.61],
  [1000, 898.75],
  [2000, 794.95],
  [3000, 701.09],
  [5000, 540.2],
  [8848, 314.44],
])('the standard atmosphere at %d m has %d hPa', (altM, pressureHpa) => {
  expect(standardPressureHpa(altM)).toBeCloseTo(pressureHpa, 2);
  expect(standardAltitudeM(pressureHpa)).toBeCloseTo(altM, 0);
});

test('a level reduced by its height is the pressure at sea level', () => {
  fc.assert(
    fc.property(between(-400, 8848), between(900, 1070), (altM, seaLevelHpa) => {
      const levelHpa = toLevelHpa(seaLevelHpa * (1 - (0.0065 * altM) / 288.15) ** 5.25588);
      expect(fromLevelHpa(reduceLevelHpa(levelHpa, altM))).toBeCloseTo(seaLevelHpa, 2);
    }),
    { seed: 1 },
  );
});

test('as a level, the same weather is the same change at every height', () => {
  for (const pressureHpa of [1013.25, 700, 314]) {
    expect(toLevelHpa(pressureHpa * (1 - 4 / 1013.25)) - toLevelHpa(pressureHpa)).toBeCloseTo(
      -4,
      1,
    );
    expect(fromLevelHpa(toLevelHpa(pressureHpa))).toBeCloseTo(pressureHpa, 9);
  }
});
