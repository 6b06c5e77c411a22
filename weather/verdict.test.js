import * as fc from 'fast-check';
import { HOUR_MS } from '../utils/time.js';
import { verdictOf } from './verdict.js';

const change = (changeHpa, { hours = 3, range = [changeHpa, changeHpa], ...rest } = {}) => ({
  changeHpa,
  lowHpa: range[0],
  highHpa: range[1],
  tideHpa: 0,
  fromMs: 0,
  toMs: hours * HOUR_MS,
  kind: hours === 3 ? 'threeHours' : 'provisional',
  cause: 'noGps',
  ...rest,
});
const CALM_DAY = { lastAlert: null, belowHighHpa: null, seaLevelHpa: null, change24h: null };
const said = (tendency, day) => {
  const { words, outlook } = verdictOf({ ...CALM_DAY, ...day, tendency });
  return `${words}. ${outlook}`;
};
const IN_ALERT = { lastAlert: { isActive: true } };
const REASSURING = /Steady|stay as it is|No sign|fairer|clear|usual/;

test('there is no verdict without a tendency', () => {
  expect(verdictOf({ ...CALM_DAY, tendency: null })).toBeNull();
});

test.each([
  [0.9, /^Steady\. The weather is likely to stay/],
  [-0.9, /^Steady/],
  [-1, /^Falling slowly\. Cloud/],
  [1.5, /^Rising slowly/],
  [1.6, /^Rising\. Drier/],
  [-3.5, /^Falling\./],
  [-3.6, /^Falling quickly\. Strong wind/],
  [6, /^Rising quickly/],
  [-6.1, /^Falling very rapidly\. A storm/],
])('%d hPa in 3 hours reads %s', (hpa, words) => expect(said(change(hpa))).toMatch(words));

test.each([
  ['a tropical afternoon', change(-2.8, { tideHpa: -2.4 }), /^Steady\. .*usual daily swing/],
  ['a fall on top of the tide', change(-4, { tideHpa: -2 }), /^Falling\./],
  ['a tide that fails to come', change(0.2, { tideHpa: -2.4 }), /^Steady\. The weather/],
  ['a fall against the tide', change(-1.2, { tideHpa: 1 }), /^Falling slowly/],
  ['a quiet first hour', change(-0.3, { hours: 1 }), /^Steady\. No sign of a change so far/],
  ['a steep first hour', change(-2.5, { hours: 1 }), /^Falling quickly/],
  ['a look after 12 hours', change(-4.1, { hours: 12 }), /^Falling\./],
  ['a narrow range', change(0, { range: [-1.5, 1.5] }), /^Steady/],
  ['a wide one', change(0, { range: [-1.6, 1.6] }), /^Cannot tell/],
  ['a storm or a climb', change(0, { range: [-7, 0] }), /^May be falling\. .*climb.*a storm\.$/],
  [
    'a rise or a descent',
    change(0, { range: [0, 7] }),
    /^May be rising\. .*descent looks the same\.$/,
  ],
  ['a sure fall of unsure size', change(-6, { range: [-9, -3] }), /^Falling\. Without GPS/],
  ['a sure rise of unsure size', change(6, { range: [3, 9] }), /^Rising\. Without GPS/],
  [
    'a long climb',
    change(-1, { range: [-3, 0], cause: 'climb' }),
    /cold air looks the same as a fall\.$/,
  ],
  ['a drive', change(0, { range: [-2, 2], cause: 'moving' }), /GPS height is too rough/],
])('%s', (_, tendency, words) => expect(said(tendency)).toMatch(words));

test.each([
  [1.8, { belowHighHpa: 20 }, /^Rising\. Pressure is still low/],
  [0, { belowHighHpa: 8 }, /^Staying low/],
  [0, { belowHighHpa: 7.9, seaLevelHpa: 1000 }, /^Steady/],
  [0, { seaLevelHpa: 999 }, /^Staying low/],
  [-1.2, { seaLevelHpa: 990 }, /^Falling slowly\. The low is deepening/],
  [7, { seaLevelHpa: 990 }, /Gales and squalls/],
  [-7, { seaLevelHpa: 990 }, /A storm with gales/],
  [0, { change24h: change(-5) }, /^Levelling off\. .*only a pause/],
  [0, { change24h: change(-4.9), change12h: change(-2.9) }, /^Steady/],
  [-1.2, { change12h: change(-3) }, /^Falling slowly\. It has been falling for hours/],
  [0, { change12h: change(-3, { tideHpa: -2 }) }, /^Steady/],
  [0, IN_ALERT, /^Levelling off\. The storm may not be over/],
  [-1.2, IN_ALERT, /a storm may be coming/],
  [0, { lastAlert: { isActive: false } }, /^Steady/],
])('%d hPa on a day with %j reads %s', (hpa, day, words) =>
  expect(said(change(hpa), day)).toMatch(words),
);

test('only an alert or a quick change is a warning', () => {
  const warns = (hpa, day) => verdictOf({ ...CALM_DAY, ...day, tendency: change(hpa) }).isWarning;
  expect([warns(-3.5), warns(-3.6), warns(4), warns(0, IN_ALERT)]).toEqual([
    false,
    true,
    true,
    true,
  ]);
});

test('nothing reassures during an alert, deep in a low, or while the range holds a storm', () => {
  const tenths = (min, max) => fc.integer({ min, max }).map((count) => count / 10);
  fc.assert(
    fc.property(
      fc.tuple(tenths(-120, 120), tenths(0, 80), tenths(0, 80), tenths(-25, 25)),
      fc.integer({ min: 1, max: 24 }),
      ([hpa, below, above, tideHpa], hours) => {
        const tendency = change(hpa, { hours, tideHpa, range: [hpa - below, hpa + above] });
        for (const day of [IN_ALERT, { belowHighHpa: 15 }]) {
          expect(said(tendency, day)).not.toMatch(REASSURING);
        }
        const mayBeStorm = change(Math.max(hpa, -6), { tideHpa, range: [-6, 12] });
        expect(said(mayBeStorm)).not.toMatch(REASSURING);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
