import { parse } from 'date-fns/parse';
import { numberMeanings } from '../../utils/numberMeanings.js';
import { SECOND_MS } from '../../utils/time.js';

const NO_VALUE = /^(|-|–|#?n\/?a|nan|null|none)$/i;
const DATE_AND_CLOCK =
  /^(.{6,30}?)(?:T|,?\s)(\d\d?:\d\d(:\d\d(?:[.,]\d+)?)?)\s?((?:[AP]M\s?)?(?:Z|UTC|GMT)?(?:[-+][01]\d(?::?\d\d)?)?)$/i;
const ADVICE = 'write it like 2024-03-21T14:05:09Z';

const NUMERIC_DATES = ['yyyy M d', 'd M yyyy', 'd M yy', 'M d yyyy', 'M d yy'];
const DATES = [...NUMERIC_DATES, 'd MMMM yyyy', 'd MMMM yy', 'MMMM d yyyy', 'EEEE d MMMM yyyy'];
// date-fns takes "21" as a four-digit year too, which would make every short year ambiguous.
const EARLIEST_MS = Date.UTC(1900, 0);
// Two-digit years fall within 50 years of this date: 1970 to 2069.
const CENTURY_PIVOT = new Date(2020, 0);

/** The day's start in UTC by each format that fits. With dots, the month never comes first. */
function dateMeanings(date) {
  const words = `${date.replace(/[-/.,\s]+/g, ' ').trim()} Z`;
  return DATES.filter((format) => !(date.includes('.') && format.startsWith('M d')))
    .map((format) => ({ format, value: parse(words, `${format} X`, CENTURY_PIVOT).getTime() }))
    .filter(({ value }) => value >= EARLIEST_MS);
}

/**
 * "1,008" and "01/02/2024" can be read two ways. Gives a function for the values that a text can
 * still have, given the formats that the file's other `texts` prove, or else the `usual` one.
 */
function valuesAmong(texts, meaningsOf, usual) {
  const proven = new Set();
  for (const text of texts) {
    const [only, other] = meaningsOf(text);
    if (only && !other) proven.add(only.format);
  }
  if (!proven.size) proven.add(usual);
  return (text) => {
    const meanings = meaningsOf(text);
    const likely = meanings.filter(({ format }) => proven.has(format));
    return [...new Set((likely.length ? likely : meanings).map(({ value }) => value))];
  };
}

export function numberReader(texts, usualMark) {
  const valuesOf = valuesAmong(texts, numberMeanings, usualMark);
  return (text) => {
    if (NO_VALUE.test(text)) return null;
    const values = valuesOf(text);
    if (!values.length) throw new Error('is not a number');
    if (values.length === 1) return values[0];
    throw new Error(
      `could be ${values.join(' or ')}; use one decimal mark and no thousands separator`,
    );
  };
}

/** To be called in file order. A time with no zone is UTC. */
export function timeReader(texts) {
  const dates = [...new Set(texts.flatMap((text) => DATE_AND_CLOCK.exec(text)?.[1] ?? []))];
  const valuesOf = valuesAmong(dates, dateMeanings);
  const daysMs = new Map(dates.map((date) => [date, valuesOf(date)]));
  let previous;

  return (text) => {
    // Unix time. For the years 2001 to 2286, the count of digits tells seconds from milliseconds.
    if (/^\d{10}(\.\d+)?$/.test(text)) return Math.round(text * SECOND_MS);
    if (/^\d{13}$/.test(text)) return Number(text);

    const [, date, clock, seconds, ending] = DATE_AND_CLOCK.exec(text) ?? [];
    const clockMs = date && Date.parse(`1970/1/1 UTC ${clock.replace(',', '.')} ${ending}`);
    if (!Number.isFinite(clockMs)) throw new Error(`is not a date with a time of day; ${ADVICE}`);
    // Spreadsheets save what they show, and by default they show no seconds.
    if (!seconds && text === previous) throw new Error(`has lost its seconds; ${ADVICE}`);
    previous = text;
    const [dayMs, otherDayMs] = daysMs.get(date);
    if (dayMs === undefined) throw new Error(`has no valid date; ${ADVICE}`);
    if (otherDayMs !== undefined) throw new Error(`could be day/month or month/day; ${ADVICE}`);
    return dayMs + clockMs;
  };
}
