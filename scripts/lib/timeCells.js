import { parse } from 'date-fns/parse';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/time.js';

const ADVICE = 'write it like 2024-03-21T14:05:09Z';

const DATE_AND_CLOCK =
  /^(?<date>.{6,30}?)(?:T|,?\s)(?<hours>[01]?\d|2[0-3]):(?<minutes>[0-5]\d)(?::(?<seconds>[0-5]\d(?:[.,]\d+)?))?\s?(?<half>[AP]M)?\s?(?:Z|UTC|GMT)?(?:(?<sign>[-+])(?<zoneHours>[01]\d)(?::?(?<zoneMinutes>[0-5]\d))?)?$/i;

// Seconds or milliseconds since 1970. For the years 2001 to 2286, the count of digits tells which.
const UNIX_TIME = /^(?:(?<seconds>\d{10}(?:\.\d+)?)|\d{13})$/;

// Separators are turned into spaces first. With dots, the day always comes before the month.
const DAY_FIRST = ['d M yyyy', 'd M yy'];
const MONTH_FIRST = ['M d yyyy', 'M d yy'];
const UNMISTAKABLE = ['yyyy M d', 'd MMMM yyyy', 'd MMMM yy', 'MMMM d yyyy', 'EEEE d MMMM yyyy'];
const DATE_FORMATS = [...UNMISTAKABLE, ...DAY_FIRST, ...MONTH_FIRST];

// date-fns takes "21" as a four-digit year too, which would make every short year ambiguous.
const EARLIEST_MS = Date.UTC(1900, 0);
// Two-digit years fall within 50 years of this date: 1970 to 2069.
const CENTURY_PIVOT = new Date(2020, 0);

/** The start of the day in UTC under each format that fits: Map(format → timeMs). */
function readingsOf(date) {
  const words = `${date.replace(/[-/.,\s]+/g, ' ').trim()} Z`;
  return new Map(
    DATE_FORMATS.filter((format) => !(date.includes('.') && MONTH_FIRST.includes(format)))
      .map((format) => [format, parse(words, `${format} X`, CENTURY_PIVOT).getTime()])
      .filter(([, timeMs]) => timeMs >= EARLIEST_MS),
  );
}

/** A reader of dates in which 01/02/2024 follows the order that the file's other dates prove. */
function dateReader(dates) {
  const readings = new Map([...new Set(dates)].map((date) => [date, readingsOf(date)]));
  const provenFormats = new Set(
    [...readings.values()].filter(({ size }) => size === 1).flatMap((fits) => [...fits.keys()]),
  );

  return (date) => {
    const fits = [...readings.get(date)];
    const proven = fits.filter(([format]) => provenFormats.has(format));
    const [[, dayMs] = [], [, otherDayMs = dayMs] = []] = proven.length ? proven : fits;
    if (dayMs === undefined) throw new Error(`has no valid date; ${ADVICE}`);
    if (dayMs !== otherDayMs) throw new Error(`could be day/month or month/day; ${ADVICE}`);
    return dayMs;
  };
}

function clockMs({ hours, minutes, seconds = '0', half, sign, zoneHours = 0, zoneMinutes = 0 }) {
  const hourOfDay = half ? (hours % 12) + (/p/i.test(half) ? 12 : 0) : hours;
  const zoneMs = (sign === '-' ? -1 : 1) * (zoneHours * HOUR_MS + zoneMinutes * MINUTE_MS);
  const secondsMs = Math.round(seconds.replace(',', '.') * SECOND_MS);
  return hourOfDay * HOUR_MS + minutes * MINUTE_MS + secondsMs - zoneMs;
}

/** A reader for one file's time cells, to be called in file order. A time with no zone is UTC. */
export function timeReader(texts) {
  const partsOf = (text) => DATE_AND_CLOCK.exec(text)?.groups;
  const readDate = dateReader(texts.flatMap((text) => partsOf(text)?.date ?? []));
  let previousText;

  return (text) => {
    const unixTime = UNIX_TIME.exec(text);
    if (unixTime) return Math.round(text * (unixTime.groups.seconds ? SECOND_MS : 1));

    const parts = partsOf(text);
    if (!parts) throw new Error(`is not a date with a time of day; ${ADVICE}`);
    // Spreadsheets save what they show, and by default they show no seconds.
    if (!parts.seconds && text === previousText) throw new Error(`has lost its seconds; ${ADVICE}`);
    previousText = text;
    return readDate(parts.date) + clockMs(parts);
  };
}
