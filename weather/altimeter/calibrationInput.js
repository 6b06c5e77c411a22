import { formatDecimal } from '../../utils/format.js';
import { numberMeanings } from '../../utils/numberMeanings.js';
import { MEASURES } from '../../utils/units.js';
import { HEIGHT_RANGE_M, SEA_LEVEL_RANGE_HPA, isWithin } from './calibration.js';

const { m, ft } = MEASURES.altitude.units;
const { hPa, psi } = MEASURES.pressure.units;
// Airports in North America and Japan give the pressure in inches of mercury.
const inHg = { toCanonical: (inches) => inches * 33.8639 };
const SPELLINGS = new Map([
  [m, /^m(eters?|etres?)?$/i],
  [ft, /^(ft|feet|foot|'|’)$/i],
  [hPa, /^(hpa|mb|mbar|millibars?)?$/i],
  [psi, /^(psi)?$/i],
  [inHg, /^(in|inch|inches|"|”)? ?(hg)?$/i],
]);
const NUMBER_AND_UNIT = /^([^a-z]{0,20}\d[.,]?)\s*(\D{0,20}?)\.?$/i;

const HEIGHT = { name: 'height', range: HEIGHT_RANGE_M, example: 450 };
const SEA_LEVEL = { name: 'sea-level pressure', range: SEA_LEVEL_RANGE_HPA, example: 1013.25 };

/** `{ value }` or `{ error }` for text in any of the `units`. `unit` is the one on display. */
function parseMeasure(text, { name, range, example }, units, unit) {
  const typed = text.normalize('NFKC').trim();
  if (!typed) return { value: null };
  const show = (value) => formatDecimal(unit.fromCanonical(value), unit === psi ? 2 : 0);
  const [, digits = '', unitName] = NUMBER_AND_UNIT.exec(typed) ?? [];
  const numbers = [...new Set(numberMeanings(digits).map(({ value }) => value))];
  if (!numbers.length) return { error: `Enter the ${name} as a number, such as ${show(example)}.` };
  const named = units.filter((one) => SPELLINGS.get(one).test(unitName));
  if (unitName && !named.length)
    return { error: `Enter the ${name} in ${unit.symbol}, not in “${unitName}”.` };

  const possible = (named.length ? named : [unit])
    .flatMap(({ toCanonical }) => numbers.map((number) => toCanonical(number) + 0))
    .filter((value) => isWithin(value, range));
  const between = `between ${range.map(show).join(' and ')} ${unit.symbol}`;
  if (!possible.length) return { error: `The ${name} must be ${between}.` };
  // Nobody knows a height to a thousandth, so "5,280" is thousands. "1.620" could be a slip either way.
  if (possible.length === 1 || digits.includes(',')) return { value: possible[0] };
  const [small, large] = [Number(numbers[0].toFixed(2)), numbers[1]];
  return { error: `“${digits}” could mean ${large} or ${small}. Type one of those.` };
}

export const parseKnownHeight = (text = '', unit) => parseMeasure(text, HEIGHT, [m, ft], unit);

// An airport's report writes 1013 hPa as Q1013, and 29.92 inHg as A2992.
const fromReport = (text = '') =>
  text.replace(/^\s*(QNH|Q|A)\s*(?=\d)0?/i, '').replace(/^\s*([23]\d)(\d\d)\s*$/, '$1.$2');

// It needs no unit: no possible pressure in one of these is possible in another.
export const parseSeaLevelPressure = (text, unit) =>
  parseMeasure(fromReport(text), SEA_LEVEL, [hPa, psi, inHg], unit);
