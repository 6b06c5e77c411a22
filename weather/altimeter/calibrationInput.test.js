import * as fc from 'fast-check';
import { MEASURES } from '../../utils/units.js';
import { parseKnownHeight, parseSeaLevelPressure } from './calibrationInput.js';

const { m, ft } = MEASURES.altitude.units;
const { hPa, psi } = MEASURES.pressure.units;

test.each([
  ['1620', m, 1620],
  [' 1 620 ', m, 1620],
  ['1\u202f620', m, 1620],
  ["1'620", m, 1620],
  ['1,620', m, 1620],
  ['1620 m', m, 1620],
  ['1620M', m, 1620],
  ['1620,5 metres', m, 1620.5],
  ['1.620,5', m, 1620.5],
  ['１６２０', m, 1620],
  ['−28', m, -28],
  ['- 28', m, -28],
  ['0', m, 0],
  ['+12.', m, 12],
  ['0,125', m, 0.125],
  ['5,280', ft, 1609.34],
  ['5280 ft.', ft, 1609.34],
  ["5280'", ft, 1609.34],
  ['5280 ft', m, 1609.34],
])('the height "%s" is read', (text, unit, altM) => {
  expect(parseKnownHeight(text, unit).value).toBeCloseTo(altM, 1);
});

test.each([
  ['1013.2', hPa, 1013.2],
  ['1013,2', hPa, 1013.2],
  ['1,013.2', hPa, 1013.2],
  ['1.013,2', hPa, 1013.2],
  ['1 013,2 hPa', hPa, 1013.2],
  ['1,013', hPa, 1013],
  ['1.013', hPa, 1013],
  ['998,125', hPa, 998.125],
  ['998 mb', hPa, 998],
  ['14,696', psi, 1013.25],
  ['14.70 PSI', psi, 1013.53],
  ['1013', psi, 1013],
  ['30.02', hPa, 1016.6],
  ['30,02', psi, 1016.6],
  ['30.02 inHg', hPa, 1016.6],
  ['30.02" Hg', psi, 1016.6],
  ['29.921 in.', hPa, 1013.24],
  ['2992', hPa, 1013.2],
  ['A2992', psi, 1013.2],
  ['Q1013', hPa, 1013],
  ['q0998', hPa, 998],
  ['QNH 1013', hPa, 1013],
])('the pressure "%s" is read', (text, unit, pressureHpa) => {
  expect(parseSeaLevelPressure(text, unit).value).toBeCloseTo(pressureHpa, 1);
});

test('blank is no value', () => {
  for (const text of ['', '  ', undefined])
    expect(parseKnownHeight(text, m)).toEqual({ value: null });
});

test.each([
  [parseKnownHeight, 'high', m, 'as a number, such as 450'],
  [parseKnownHeight, '1,2,3', m, 'as a number'],
  [parseKnownHeight, '16 20', m, 'as a number'],
  [parseKnownHeight, '1e3', m, 'as a number'],
  [parseKnownHeight, '.', m, 'as a number'],
  [parseKnownHeight, '9'.repeat(5000), m, 'as a number'],
  [parseKnownHeight, '900 yd', m, 'in m, not in “yd”'],
  [parseKnownHeight, '1.620', m, 'could mean 1620 or 1.62.'],
  [parseKnownHeight, '12000', m, 'between -450 and 9000 m'],
  [parseKnownHeight, '40000', ft, 'between -1476 and 29528 ft'],
  [parseSeaLevelPressure, '30.02 hPa', hPa, 'between 860 and 1090 hPa'],
  [parseSeaLevelPressure, '101', psi, 'between 12.47 and 15.81 psi'],
])('refusal %# names its cause', (parse, text, unit, message) => {
  expect(parse(text, unit)).toEqual({ error: expect.stringContaining(message) });
});

test.each(['1.476', '1.620', '8.005', '2.999'])('what is offered for "%s" is accepted', (text) => {
  const [, ...offers] = /mean (\S+) or (\S+)\. /.exec(parseKnownHeight(text, m).error);
  expect(offers.map((offer) => parseKnownHeight(offer, m).value)).toEqual(offers.map(Number));
});

test('any text gives a possible value or a message', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0159.,' -m") }), (text) => {
      const { value, error } = parseKnownHeight(text, m);
      expect(error ? value === undefined : value >= -450 && value <= 9000).toBe(true);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
