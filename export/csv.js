import Papa from 'papaparse';
import { decimalText, fileNameOf, printable, utcText } from './text.js';

/** The header of each field in the CSV files that the app writes and the replay commands read. */
export const CSV_HEADERS = {
  timeMs: 'Time (UTC)',
  lat: 'Latitude (deg)',
  lon: 'Longitude (deg)',
  altM: 'Altitude (m)',
  speedMs: 'Speed (m/s)',
  accuracyM: 'Accuracy (m)',
  segment: 'Segment',
  trackNumber: 'Track number',
  trackName: 'Track name',
  pressureHpa: 'Pressure (hPa)',
  seaLevelHpa: 'Sea-level pressure (hPa)',
};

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
function rowsOf(records, numberFields, { ending = '', textOf = decimalText }) {
  let csv = '';
  for (const record of records) {
    csv += utcText(record.timeMs);
    for (const field of numberFields) csv += `,${textOf(record[field])}`;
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
      yield rowsOf(points, POINT_NUMBERS, { ending: `,${trackCells}` });
  }
}

export const trackCsv = (track, pagesOf) => csvDocument(track.name, trackChunks([track], pagesOf));

export const allTracksCsv = (tracks, pagesOf) =>
  csvDocument('All tracks', trackChunks(tracks, pagesOf));

export function pressureHistoryCsv(rows) {
  const textOf = (value) => decimalText(value && Number(value.toFixed(PRESSURE_DECIMALS)));
  const header = headerOf(['timeMs', ...PRESSURE_NUMBERS]);
  return csvDocument('Pressure history', [header + rowsOf(rows, PRESSURE_NUMBERS, { textOf })]);
}
