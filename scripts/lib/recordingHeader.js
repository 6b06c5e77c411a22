import Papa from 'papaparse';
import { CSV_HEADERS } from '../../export/csv.js';

// Room for a title and notes, while a file that is no recording is still refused at once.
const MAX_CHARACTERS_TO_HEADER = 10_000;

// Each field also answers to its own name, and to its header in the app's CSV. A column that
// `resembles` a missing field probably holds it, in a unit that can't be known.
const FIELDS = {
  timeMs: { aliases: ['t', 'time', 'timestamp', 'datetime'] },
  lat: { aliases: ['latitude'], resembles: /^lat/ },
  lon: { aliases: ['longitude', 'lng', 'long'], resembles: /^lon/ },
  altM: { resembles: /^(alt(?!.*acc)|ele|height)/ },
  speedMs: { resembles: /^speed(?!.*acc)/ },
  accuracyM: { resembles: /^accuracy/ },
  altAccuracyM: { resembles: /^alt.*acc/ },
  headingDeg: { aliases: ['heading'] },
  pressureHpa: { resembles: /^pressure/ },
  segment: {},
  trackNumber: {},
};

const simplify = (name) => name?.toLowerCase().replace(/[\s\p{P}\p{S}]/gu, '');
const namesOf = (field) =>
  [field, CSV_HEADERS[field], ...(FIELDS[field].aliases ?? [])].map(simplify);
const fieldOf = (name) =>
  Object.keys(FIELDS).find((field) => namesOf(field).includes(simplify(name)));

function checkColumns(names, fields) {
  for (const [at, name] of names.entries()) {
    if (fields[at] && fields.indexOf(fields[at]) < at)
      throw new Error(`the column "${name}" repeats an earlier one`);
    const isMeant = (field) =>
      !fields.includes(field) && FIELDS[field].resembles?.test(simplify(name));
    const meant = !fields[at] && Object.keys(FIELDS).find(isMeant);
    if (meant)
      throw new Error(`the column "${name}" is not known; convert it and name it ${meant}`);
  }
  if (!fields.includes('timeMs')) throw new Error('the header has no time column, t');
  if (!['lat', 'pressureHpa'].some((field) => fields.includes(field))) {
    throw new Error('the header needs both lat and lon, or pressureHpa');
  }
}

/** The first line that names two known columns. `fields` is undefined for a column to ignore. */
export function findHeader(text) {
  for (const [linesAbove, line] of text.slice(0, MAX_CHARACTERS_TO_HEADER).split('\n').entries()) {
    const { data, meta } = Papa.parse(line);
    const names = data.flat().map((name) => name.trim());
    const fields = names.map(fieldOf);
    if (fields.filter(Boolean).length < 2) continue;
    checkColumns(names, fields);
    return { linesAbove, delimiter: meta.delimiter, names, fields };
  }
  throw new Error('found no header such as t,lat,lon; the file is not a recording, or not UTF-8');
}
