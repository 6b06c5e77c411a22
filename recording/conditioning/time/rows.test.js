import { standardAltitudeM } from '../../../sensing/atmosphere.js';
import { WALK } from '../../../testing/trackChecks.js';
import { ROWS, entryOf } from './rows.js';

test.each([
  [{ speedMs: 0.02 }, { reportedMps: 0 }],
  [{ speedMs: 0.3 }, { reportedMps: 0.3 }],
  [
    { speedMs: -1, headingDeg: -1 },
    { reportedMps: null, headingDeg: null },
  ],
  [{ speedMs: 151 }, { reportedMps: null }],
  [
    { headingDeg: 0, accuracyM: 0 },
    { headingDeg: null, accuracyM: null, isFix: true },
  ],
  [{ accuracyM: 1e-200 }, { accuracyM: 1 }],
  [{ accuracyM: 1e300 }, { accuracyM: 1e5 }],
  [{ accuracyM: 31 }, { hasFix: true, isFix: false }],
])('%j is read as %j', (given, read) => {
  expect(entryOf({ ...WALK[0], ...given })).toMatchObject(read);
});

test('there is a row a second: each fix with the pressure of its moment, or a pressure alone', () => {
  const fixAt = (timeMs) => ({ ...WALK[0], timeMs });
  const pressureAt = (timeMs) => ({ timeMs, lat: null, lon: null, pressureHpa: 900 });
  const samples = [
    fixAt(0),
    fixAt(400),
    pressureAt(900),
    fixAt(1000),
    pressureAt(2900),
    fixAt(9000),
  ];
  const { settled } = ROWS.settle(samples.map(entryOf), { state: null });
  expect(settled.map(({ timeMs, isFix, barometerAltM }) => [timeMs, isFix, barometerAltM])).toEqual(
    [
      [0, true, null],
      [1000, true, standardAltitudeM(900)],
      [2900, false, standardAltitudeM(900)],
      [9000, true, null],
    ],
  );
});
