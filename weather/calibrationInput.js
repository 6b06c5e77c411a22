import { formatDecimal } from '../utils/format.js';
import { HEIGHT_RANGE_M, SEA_LEVEL_RANGE_HPA, isWithin } from './calibration.js';

// Longer than any number with its unit.
const LONGEST_TEXT = 40;
const UNIT_NAMES = {
  m: ['m', 'meter', 'meters', 'metre', 'metres'],
  ft: ['ft', 'feet', 'foot', "'", '’'],
  hPa: ['hpa', 'mb', 'mbar', 'millibar', 'millibars'],
  psi: ['psi'],
};
const NUMBER_AND_UNIT = /^([+-]?) ?([\d.,](?:[\d.,'’ ]*[\d.,])?) ?(\D*)$/;

/** Every number that the digits can mean: "1,620" is 1620 to some and 1.62 to others. */
function meaningsOf(digits) {
  const meanings = [];
  for (const [point, group] of ['.,', ',.']) {
    const whole = `\\d*|[1-9]\\d{0,2}(?:[${group}'’ ]\\d{3})+`;
    const match = new RegExp(`^(${whole})(?:[${point}](\\d*))?$`).exec(digits);
    if (match) meanings.push(Number(`${match[1].replace(/\D/g, '')}.${match[2] ?? ''}`));
  }
  return [...new Set(meanings)].filter(Number.isFinite);
}

function parseMeasure(text, unit, { name, range, example }) {
  const typed = (text ?? '').normalize('NFKC').replace(/[−–—]/g, '-').replace(/\s+/g, ' ').trim();
  if (!typed) return { value: null };
  const show = (value) => formatDecimal(unit.fromCanonical(value), unit.symbol === 'psi' ? 2 : 0);
  const [, sign, digits = '', unitName] =
    (typed.length <= LONGEST_TEXT && NUMBER_AND_UNIT.exec(typed)) || [];
  const meanings = meaningsOf(digits);
  if (!meanings.length)
    return { error: `Enter the ${name} as a number, such as ${show(example)}.` };
  if (unitName && !UNIT_NAMES[unit.symbol].includes(unitName.toLowerCase().replace(/\.$/, ''))) {
    return { error: `Enter the ${name} in ${unit.symbol}, not in “${unitName}”.` };
  }

  const values = meanings.map((meaning) => unit.toCanonical(sign === '-' ? -meaning : meaning) + 0);
  const possible = values.filter((value) => isWithin(value, range));
  if (!possible.length) {
    return {
      error: `The ${name} must be between ${show(range[0])} and ${show(range[1])} ${unit.symbol}.`,
    };
  }
  if (possible.length === 1) return { value: possible[0] };
  // Nobody knows a height to a thousandth, so "5,280" is thousands. "1.620" could be a slip either way.
  if (digits.includes(',')) return { value: possible[0] };
  return {
    error: `“${digits}” could mean ${meanings[1]} or ${meanings[0]} ${unit.symbol}. Type one of those.`,
  };
}

export const parseKnownHeight = (text, unit) =>
  parseMeasure(text, unit, { name: 'height', range: HEIGHT_RANGE_M, example: 450 });

export const parseSeaLevelPressure = (text, unit) =>
  parseMeasure(text, unit, {
    name: 'sea-level pressure',
    range: SEA_LEVEL_RANGE_HPA,
    example: 1013.25,
  });
