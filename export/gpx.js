import XmlBuilder from 'fast-xml-builder';
import { wrapLongitude } from '../utils/geo.js';
import { decimalText, fileNameOf, printable, utcText } from './text.js';

// GPX 1.1 has no speed of its own; Garmin's extension is the one that other apps read.
const OPENING = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Outdoor Sensor GPS Tracker"
 xmlns="http://www.topografix.com/GPX/1/1"
 xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">
`;

// A point holds only numbers, which need no escaping, and a template is much faster than a builder.
function pointXml({ timeMs, lat, lon, altM, speedMs }) {
  const height = Number.isFinite(altM) ? `<ele>${decimalText(altM)}</ele>` : '';
  const speed = Number.isFinite(speedMs)
    ? `<extensions><gpxtpx:TrackPointExtension><gpxtpx:speed>${decimalText(speedMs)}</gpxtpx:speed></gpxtpx:TrackPointExtension></extensions>`
    : '';
  const place = `lat="${decimalText(lat)}" lon="${decimalText(wrapLongitude(lon))}"`;
  return `<trkpt ${place}>${height}<time>${utcText(timeMs)}</time>${speed}</trkpt>\n`;
}

async function* gpxChunks(track, pagesOf) {
  const builder = new XmlBuilder();
  const name = printable(track.name);
  const metadata = builder.build({ metadata: { name, time: utcText(track.startedAt) } });
  yield `${OPENING}${metadata}\n<trk>${builder.build({ name })}\n<trkseg>\n`;

  let previous;
  for await (const points of pagesOf(track)) {
    let xml = '';
    for (const point of points) {
      if (previous && point.segment !== previous.segment) xml += '</trkseg>\n<trkseg>\n';
      xml += pointXml(point);
      previous = point;
    }
    yield xml;
  }
  yield '</trkseg>\n</trk>\n</gpx>\n';
}

export const trackGpx = (track, pagesOf) => ({
  fileName: fileNameOf(track.name, 'gpx'),
  mimeType: 'application/gpx+xml',
  chunks: gpxChunks(track, pagesOf),
});
