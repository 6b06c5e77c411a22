import { toGpsFix } from './gpsFix.js';

const TIME_MS = Date.UTC(2026, 6, 4, 9);
// At 0° 0° sea level lies 17.16 m above the ellipsoid.
const GEOID_M = 17.16;
const COORDS = {
  latitude: 0,
  longitude: 0,
  altitude: 100,
  accuracy: 5,
  altitudeAccuracy: 4,
  heading: 90,
  speed: 1.5,
};

const fixOf = (os, coords, source = 'watch') =>
  toGpsFix({ coords: { ...COORDS, ...coords }, timestamp: TIME_MS + 0.25 }, { os, source });

test('a location becomes a GpsFix', () => {
  expect(fixOf('ios')).toEqual({
    lat: 0,
    lon: 0,
    altM: 100,
    speedMs: 1.5,
    accuracyM: 5,
    altAccuracyM: 4,
    headingDeg: 90,
    at: '2026-07-04T09:00:00.000Z',
  });
});

test.each([
  ['ios', 'watch', 100],
  ['ios', 'task', 100 + GEOID_M],
  ['android', 'watch', 100 + GEOID_M],
  ['android', 'task', 100 + GEOID_M],
])('100 m above sea level, which an %s %s reports as %d, is 100 m', (os, source, altitude) => {
  expect(fixOf(os, { altitude }, source).altM).toBeCloseTo(100, 0);
});

test.each([
  ['ios', { speed: -1, heading: -1 }, { speedMs: null, headingDeg: null }],
  ['ios', { speed: 0, heading: 0 }, { speedMs: 0, headingDeg: 0 }],
  ['ios', { altitudeAccuracy: -1 }, { altM: null, altAccuracyM: null }],
  ['ios', { altitude: 0 }, { altM: 0 }],
  ['ios', { altitude: -420 }, { altM: -420 }],
  ['android', { speed: 0, heading: 0 }, { speedMs: 0, headingDeg: null }],
  ['android', { altitude: 0, altitudeAccuracy: 0 }, { altM: null, altAccuracyM: null }],
  ['android', { accuracy: 0 }, { accuracyM: null }],
  ['android', { altitude: 0, altitudeAccuracy: null }, { altM: null }],
  ['android', { altitudeAccuracy: null }, { altM: expect.closeTo(100 - GEOID_M, 0) }],
  ['web', { altitude: null, altitudeAccuracy: null, speed: null }, { altM: null, speedMs: null }],
  ['web', { heading: NaN }, { headingDeg: null }],
])('on %s, %j gives %j', (os, coords, expected) => {
  expect(fixOf(os, coords)).toMatchObject(expected);
});

test.each([{ accuracy: -1 }, { latitude: NaN }, { latitude: 91 }, { longitude: undefined }])(
  '%p holds no position',
  (coords) => expect(fixOf('ios', coords)).toBeNull(),
);
