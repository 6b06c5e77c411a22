// An exporter returns a document, `{ fileName, mimeType, chunks }`. `chunks` yields its text piece
// by piece, once, so that no track is ever held in memory whole.
export { allTracksCsv, pressureHistoryCsv, trackCsv } from './csv.js';
export { trackGpx } from './gpx.js';
export { snapshotText } from './snapshotText.js';
