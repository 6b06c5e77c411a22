import * as fc from 'fast-check';
import { HOUR_MS } from '../../utils/time.js';
import { verdictOf } from './verdict.js';
import { createWording } from './wording.js';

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
const CALM_DAY = { isStormy: false, belowHighHpa: null, seaLevelHpa: null, change24h: null };
const said = (tendency, day) => {
  const { words, outlook } = verdictOf({ ...CALM_DAY, ...day, tendency });
  return `${words}. ${outlook}`;
};
const tenths = (min, max) => fc.integer({ min, max }).map((count) => count / 10);
const IN_ALERT = { isStormy: true };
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
  ['a wide one', change(0, { range: [-1.6, 1.6] }), /^Hard to tell/],
  [
    'a storm or a climb',
    change(0, { range: [-7, 0], readHpa: -7 }),
    /^May be falling\. .*climb.*a storm\.$/,
  ],
  [
    'a range that holds a storm which nothing showed',
    change(0, { range: [-7, 7], readHpa: 0.3 }),
    /^Hard to tell\. [^.]*\.$/,
  ],
  ['a slow rise that is sure', change(3, { hours: 20, range: [1.6, 4.7] }), /^Rising\./],
  [
    'a rise or a descent',
    change(0, { range: [0, 7] }),
    /^May be rising\. .*descent looks the same\.$/,
  ],
  ['a sure fall of unsure size', change(-6, { range: [-9, -3] }), /^Falling\. GPS missed/],
  ['a sure rise of unsure size', change(6, { range: [3, 9] }), /^Rising\. GPS missed/],
  ['a long climb', change(-1, { range: [-3, 0], cause: 'climb' }), /cold air looks the same\.$/],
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
  [0, { change24h: change(-4.2, { hours: 24 }) }, /^Levelling off\. .*only a pause/],
  [0, { change24h: change(-4, { hours: 24 }), change12h: change(-2.8, { hours: 12 }) }, /^Steady/],
  [
    -1.2,
    { change12h: change(-3, { hours: 12 }) },
    /^Falling slowly\. It has been falling for hours/,
  ],
  [0, { change12h: change(-3, { hours: 12, tideHpa: -2 }) }, /^Steady/],
  [0, IN_ALERT, /^Levelling off\. The storm may not be over/],
  [-1.2, IN_ALERT, /a storm may be coming/],
  [0, { mayHaveFallen: true }, /Unless you went up, expect bad weather/],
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

test('the words never contradict the figures beside them, nor the flags the words', () => {
  const wording = createWording({ pressureUnit: 'hPa' }, 0);
  const anyChange = fc
    .record({
      hpa: tenths(-150, 150),
      reach: fc.tuple(tenths(0, 60), tenths(0, 60)),
      hours: fc.integer({ min: 1, max: 25 }),
      tideHpa: tenths(-25, 25),
      kind: fc.constantFrom('threeHours', 'provisional', 'byHeight', 'here', 'earlier', 'ifLevel'),
      cause: fc.constantFrom('noGps', 'climb', 'moving'),
    })
    .map(({ hpa, reach, ...rest }) => {
      const [below, above] = ['here', 'earlier', 'ifLevel'].includes(rest.kind) ? [0, 0] : reach;
      return change(hpa, { ...rest, range: [hpa - below, hpa + above] });
    });
  const anyDay = fc.constantFrom(
    {},
    IN_ALERT,
    { belowHighHpa: 9 },
    { mayHaveFallen: true },
    { question: {} },
  );
  fc.assert(
    fc.property(anyChange, anyDay, (tendency, day) => {
      const { direction, words, outlook, ...flags } = verdictOf({ ...CALM_DAY, ...day, tendency });
      const figure = wording.tendency(tendency) ?? '';
      const signs = figure.replace(/[^+−]/g, '');
      const broken = Object.entries({
        'a hidden range': !figure && words !== 'Hard to tell',
        'a sure rise': words.startsWith('Rising') && !/^\++$/.test(signs),
        'a sure fall': words.startsWith('Falling') && !/^−+$/.test(signs),
        'a needless doubt': words.startsWith('May') && ['++', '−−'].includes(signs),
        'a descent': /descent/.test(outlook) && !(signs.includes('+') && /rising/i.test(words)),
        'a climb':
          /(so|be) a climb/.test(outlook) && !(signs.includes('−') && /falling/i.test(words)),
        'a condition': figure.includes(' if ') && direction !== 'unsure',
        'storm talk': flags.speaksOfStorm !== /storm|gale/i.test(outlook),
        comfort: flags.isReassuring !== REASSURING.test(outlook),
        'comfort on a bad day': flags.isReassuring && Object.keys(day).length > 0,
        'a storm from nothing':
          flags.speaksOfStorm && !day.isStormy && !day.question && Math.abs(tendency.changeHpa) < 2,
      }).filter(([, isBroken]) => isBroken);
      expect(broken).toEqual([]);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
