import Papa from 'papaparse';
import { CSV_HEADERS } from './csvColumns.js';
import { decimalText, fileNameOf, printable, utcText } from './text.js';

// Without it, Excel reads UTF-8 as the local code page and garbles accents.
const BYTE_ORDER_MARK = '\ufeff';
const ROW_END = '\r\n';
const FORMULA_START = /^\s*[=+\-@]/;

const POINT_NUMBERS = ['lat', 'lon', 'altM', 'speedMs', 'accuracyM', 'segment'];
const PRESSURE_NUMBERS = ['pressureHpa', 'seaLevelHpa', 'altM'];
// Finer than any phone's barometer, and without the noise digits of an average.
const PRESSURE_DECIMALS = 3;

const csvDocument = (name, chunks) => ({
  fileName: fileNameOf(name, 'csv'),
  mimeType: 'text/csv',
  chunks,
});

const headerOf = (fields) =>
  BYTE_ORDER_MARK + Papa.unparse([fields.map((field) => CSV_HEADERS[field])]) + ROW_END;

/** A row per record: its time, its numbers and `ending`. None of these needs quoting per row. */
function rowsOf(records, numberFields, ending = '') {
  let csv = '';
  for (const record of records) {
    csv += utcText(record.timeMs);
    for (const field of numberFields) csv += `,${decimalText(record[field])}`;
    csv += ending + ROW_END;
  }
  return csv;
}

async function* trackChunks(tracks, pagesOf) {
  yield headerOf(['timeMs', ...POINT_NUMBERS, 'trackNumber', 'trackName']);
  for (const [index, track] of tracks.entries()) {
    const trackCells = Papa.unparse([[index + 1, printable(track.name)]], {
      quotes: [false, true],
      escapeFormulae: FORMULA_START,
    });
    for await (const points of pagesOf(track))
      yield rowsOf(points, POINT_NUMBERS, `,${trackCells}`);
  }
}

async function* pressureChunks(rows) {
  const round = (value) => (Number.isFinite(value) ? +value.toFixed(PRESSURE_DECIMALS) : null);
  const rounded = rows.map(({ timeMs, pressureHpa, seaLevelHpa, altM }) => ({
    timeMs,
    pressureHpa: round(pressureHpa),
    seaLevelHpa: round(seaLevelHpa),
    altM: round(altM),
  }));
  yield headerOf(['timeMs', ...PRESSURE_NUMBERS]) + rowsOf(rounded, PRESSURE_NUMBERS);
}

export const trackCsv = (track, pagesOf) => csvDocument(track.name, trackChunks([track], pagesOf));

export const allTracksCsv = (tracks, pagesOf) =>
  csvDocument('All tracks', trackChunks(tracks, pagesOf));

export const pressureHistoryCsv = (rows) => csvDocument('Pressure history', pressureChunks(rows));
