import { screenGpsHeightM, screenPressureHpa } from './screening.js';

test.each([
  [314, 314],
  [1085, 1085],
  [0, null],
  [101325, null],
  [NaN, null],
  [null, null],
])('a pressure of %p hPa is read as %p', (pressureHpa, expected) => {
  expect(screenPressureHpa({ pressureHpa })).toBe(expected);
});

test.each([
  [-430, 5, -430],
  [11000, null, 11000],
  [500, -1, null],
  [-9999, 5, null],
  [1e6, 5, null],
  [null, 5, null],
])('a GPS height of %p m, good to %p m, is read as %p', (altM, altAccuracyM, expected) => {
  expect(screenGpsHeightM({ altM, altAccuracyM })).toBe(expected);
});
