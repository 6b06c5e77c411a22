import { formatDecimal } from '../../utils/format.js';
import { numberMeanings } from '../../utils/numberMeanings.js';
import { MEASURES } from '../../utils/units.js';
import { HEIGHT_RANGE_M, SEA_LEVEL_RANGE_HPA, isWithin } from './calibration.js';

// Longer than any number with its unit.
const LONGEST_TEXT = 40;
// Airports in North America and Japan give the pressure in inches of mercury.
const HPA_PER_INHG = 33.8639;

const { m, ft } = MEASURES.altitude.units;
const { hPa, psi } = MEASURES.pressure.units;
const inHg = { toCanonical: (inches) => inches * HPA_PER_INHG };

const HEIGHT = {
  name: 'height',
  range: HEIGHT_RANGE_M,
  example: 450,
  spellings: [
    [m, /^m(eters?|etres?)?$/i],
    [ft, /^(ft|feet|foot|'|’)$/i],
  ],
};
const SEA_LEVEL = {
  name: 'sea-level pressure',
  range: SEA_LEVEL_RANGE_HPA,
  example: 1013.25,
  spellings: [
    [hPa, /^(hpa|mb|mbar|millibars?)$/i],
    [psi, /^psi$/i],
    [inHg, /^(in|inch|inches|"|”)? ?(hg)?$/i],
  ],
};

/** `unit` is the one on display. A number typed with no unit may be in any of `impliedUnits`. */
function parseMeasure(text, { name, range, example, spellings }, unit, impliedUnits) {
  const typed = (text ?? '').normalize('NFKC').trim();
  if (!typed) return { value: null };
  const show = (value) => formatDecimal(unit.fromCanonical(value), unit === psi ? 2 : 0);
  const [, digits = '', unitName] =
    (typed.length <= LONGEST_TEXT && /^([^a-z]*\d[.,]?)\s*(\D*?)\.?$/i.exec(typed)) || [];
  const numbers = [...new Set(numberMeanings(digits).map(({ value }) => value))];
  if (!numbers.length) return { error: `Enter the ${name} as a number, such as ${show(example)}.` };
  const [namedUnit] = spellings.find(([, spelling]) => spelling.test(unitName)) ?? [];
  if (unitName && !namedUnit) {
    return { error: `Enter the ${name} in ${unit.symbol}, not in “${unitName}”.` };
  }

  const possible = (unitName ? [namedUnit] : impliedUnits)
    .flatMap(({ toCanonical }) => numbers.map((number) => toCanonical(number) + 0))
    .filter((value) => isWithin(value, range));
  if (!possible.length) {
    return {
      error: `The ${name} must be between ${show(range[0])} and ${show(range[1])} ${unit.symbol}.`,
    };
  }
  // Nobody knows a height to a thousandth, so "5,280" is thousands. "1.620" could be a slip either way.
  if (possible.length === 1 || digits.includes(',')) return { value: possible[0] };
  const [small, large] = [Number(numbers[0].toFixed(2)), numbers[1]];
  return { error: `“${digits}” could mean ${large} or ${small}. Type one of those.` };
}

export const parseKnownHeight = (text, unit) => parseMeasure(text, HEIGHT, unit, [unit]);

// An airport's report writes 1013 hPa as Q1013, and 29.92 inHg as A2992.
const fromReport = (text = '') =>
  text.replace(/^\s*(QNH|Q|A)\s*(?=\d)0?/i, '').replace(/^\s*([23]\d)(\d\d)\s*$/, '$1.$2');

// No possible pressure in one of these units is possible in another.
export const parseSeaLevelPressure = (text, unit) =>
  parseMeasure(fromReport(text), SEA_LEVEL, unit, [hPa, psi, inHg]);
