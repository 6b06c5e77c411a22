import { HOUR_MS } from '../../utils/time.js';
import { createWording } from './wording.js';

const NOW_MS = +new Date(2026, 6, 1, 12, 10);
const METRIC = { pressureUnit: 'hPa', altitudeUnit: 'm' };
const [metric, imperial] = [METRIC, { pressureUnit: 'psi', altitudeUnit: 'ft' }].map((settings) =>
  createWording(settings, NOW_MS),
);
const ago = (hours) => NOW_MS - hours * HOUR_MS;

test.each([
  ['threeHours', 3, [-4.4, -4.1, -3.8], '−4.1 hPa in 3 hours', '−0.059 psi in 3 hours'],
  ['provisional', 1, [0.2, 0.4, 0.6], '+0.4 hPa since 11:10', '+0.006 psi since 11:10'],
  ['here', 14, [0, 0, 0], '0.0 hPa since Tue 22:10, here', '0.000 psi since Tue 22:10, here'],
  [
    'threeHours',
    3,
    [-7.2, -3, -0.2],
    'Between −7 and 0 hPa in 3 hours',
    'Between −0.10 and 0.00 psi in 3 hours',
  ],
])('a %s tendency over %d hours of %j', (kind, hours, [lowHpa, changeHpa, highHpa], hpa, psi) => {
  const tendency = {
    kind,
    fromMs: ago(hours),
    toMs: NOW_MS,
    tideHpa: 0,
    lowHpa,
    changeHpa,
    highHpa,
  };
  expect([metric.tendency(tendency), imperial.tendency(tendency)]).toEqual([hpa, psi]);
});

test('a range is hidden only if it holds a gale either way', () => {
  const range = { kind: 'threeHours', fromMs: ago(3), toMs: NOW_MS, tideHpa: 0, changeHpa: 0 };
  const shown = (hpa) => metric.tendency({ ...range, lowHpa: -hpa, highHpa: hpa });
  expect([shown(2), shown(14)]).toEqual(['Between −2 and +2 hPa in 3 hours', null]);
});

test('a wide change over the day shows both ends', () => {
  expect(metric.change({ lowHpa: -5, changeHpa: -1, highHpa: 2 })).toBe('−5 to +2 hPa');
});

test.each([
  ['goneUp', /^Are you higher up than at 09:10\? Pressure fell 5\.0 hPa\./],
  ['climb', /^A storm may be coming Pressure fell 5\.0 hPa since 09:10, unless that is cold or/],
])('the %s question', (kind, words) => {
  const { title, body, answers } = metric.question({ kind, fromMs: ago(3), changeHpa: -5 });
  expect(`${title} ${body}`).toMatch(words);
  expect(Boolean(answers)).toBe(title.endsWith('?'));
});

test.each([
  [{ heightSource: 'gps' }, 'Good to about 12 m, from GPS just now.'],
  [
    { heightSource: 'gps', lastGpsHeightMs: ago(0.05) },
    'Good to about 12 m, from GPS 3 minutes ago.',
  ],
  [{ heightSource: 'knownHeight' }, 'Good to about 12 m, from the height you entered 9 hours ago.'],
  [
    { heightSource: 'knownPressure', isHeightDisputed: true },
    'Good to about 12 m, from the sea-level pressure you entered 9 hours ago. GPS disagrees: check what you entered.',
  ],
  [{ altitudeM: null }, 'Wait for GPS outdoors, or calibrate.'],
  [{ altitudeM: null, isInCabin: true }, 'Not known in a pressurised cabin.'],
])('the altitude with %j', (figures, words) => {
  const usual = { altitudeM: 1620, heightErrorM: 12, lastGpsHeightMs: ago(0.04) };
  expect(metric.altitude({ ...usual, calibration: { timeMs: ago(9) }, ...figures })).toBe(words);
});
