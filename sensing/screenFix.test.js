import { screenFix } from './screenFix.js';

const FIX = { timeMs: 1, lat: 46, lon: 8, altM: 1620, speedMs: 0, accuracyM: 5, altAccuracyM: 6 };

test('a sound fix is kept as it is, without the rest of its sample', () => {
  expect(screenFix({ ...FIX, pressureHpa: 833 })).toEqual(FIX);
});

test.each([{ lat: null }, { lon: undefined }, { lat: 91 }, { lat: 0, lon: 0 }, { accuracyM: -1 }])(
  '%j is no fix',
  (fault) => expect(screenFix({ ...FIX, ...fault })).toBeNull(),
);

test('what a phone reports for "unknown" becomes null', () => {
  const fix = screenFix({ ...FIX, speedMs: -1, accuracyM: 0, altAccuracyM: -1 });
  expect(fix).toMatchObject({ altM: null, speedMs: null, accuracyM: null, altAccuracyM: null });
});
