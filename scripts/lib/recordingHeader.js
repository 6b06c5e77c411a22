import Papa from 'papaparse';
import { CSV_HEADERS } from '../../export/csvColumns.js';

const DELIMITERS = [',', ';', '\t', '|'];
// Room for a title and notes, while a file that is no recording is still refused at once.
const MAX_LINES_TO_HEADER = 50;
const MAX_HEADER_LENGTH = 2000;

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

const simplify = (name) => name.toLowerCase().replace(/[^a-z0-9]/g, '');

const FIELD_BY_NAME = new Map(
  Object.entries(FIELDS).flatMap(([field, { aliases = [] }]) =>
    [field, CSV_HEADERS[field] ?? field, ...aliases].map((name) => [simplify(name), field]),
  ),
);

function checkColumns(names, fields) {
  const repeated = names.find((_, at) => fields[at] && fields.indexOf(fields[at]) < at);
  if (repeated) throw new Error(`the column "${repeated}" repeats an earlier one`);

  for (const [field, { resembles }] of Object.entries(FIELDS)) {
    const lookalike = names.find((name, at) => !fields[at] && resembles?.test(simplify(name)));
    if (lookalike && !fields.includes(field)) {
      throw new Error(`the column "${lookalike}" is not known; convert it and name it ${field}`);
    }
  }
  if (!fields.includes('timeMs')) throw new Error('the header has no time column, t');
  if (fields.includes('lat') !== fields.includes('lon')) {
    throw new Error('the header needs both lat and lon');
  }
  if (!fields.includes('lat') && !fields.includes('pressureHpa')) {
    throw new Error('the header needs lat and lon, or pressureHpa');
  }
}

/** The first line that names two known columns. `fields` is undefined for a column to ignore. */
export function findHeader(text) {
  for (const [linesAbove, line] of text.split('\n', MAX_LINES_TO_HEADER).entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = Papa.parse(line.slice(0, MAX_HEADER_LENGTH), { delimiter }).data;
      const names = cells.map((cell) => cell.trim());
      const fields = names.map((name) => FIELD_BY_NAME.get(simplify(name)));
      if (fields.filter(Boolean).length >= 2) {
        checkColumns(names, fields);
        return { linesAbove, delimiter, names, fields };
      }
    }
  }
  throw new Error('found no header such as t,lat,lon or t,pressureHpa; is this a CSV recording?');
}
