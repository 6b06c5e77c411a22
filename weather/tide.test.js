import { tideChangeHpa } from './tide.js';

const at = (hour) => Date.UTC(2026, 3, 12, hour);

test('the equator rises through the morning and falls over 2 hPa in the early afternoon', () => {
  expect(tideChangeHpa({ lat: 0, lon: 0 }, at(5), at(8))).toBeGreaterThan(1);
  expect(tideChangeHpa({ lat: 0, lon: 0 }, at(11), at(14))).toBeCloseTo(-2.3, 0);
});

test('the tide follows the sun westwards', () => {
  expect(tideChangeHpa({ lat: 0, lon: -60 }, at(15), at(18))).toBeCloseTo(
    tideChangeHpa({ lat: 0, lon: 0 }, at(11), at(14)),
    6,
  );
});

test('it is slight in the far north, and nothing at an unknown place', () => {
  expect(Math.abs(tideChangeHpa({ lat: 65, lon: 0 }, at(11), at(14)))).toBeLessThan(0.2);
  expect(tideChangeHpa(null, at(11), at(14))).toBe(0);
});
