// Plays recordings through the app's recorder, storage and exporters. See docs/export.md.
import { mkdir, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';
import { trackCsv, trackGpx } from '../export/index.js';
import { placeNamer } from '../places/placeNamer.js';
import { eachFile } from './lib/eachFile.js';
import { openTrackServices } from './lib/nodeServices.js';
import { readRecording } from './lib/readRecording.js';
import { recordSamples } from './lib/recordSamples.js';

const PRINTED = [
  'distanceM',
  'durationS',
  'movingS',
  'maxSpeedMs',
  'minSpeedMs',
  'avgSpeedMs',
  'maxAltM',
  'minAltM',
  'avgAltM',
  'ascentM',
  'descentM',
  'startLat',
  'startLon',
  'placeName',
  'pointCount',
  'uphill',
  'downhill',
];

const exportedNames = new Set();

/** Named after the recording, and never over a recording or another file's export. */
async function exportTrack(track, library, { folder, file }) {
  await mkdir(folder, { recursive: true });
  const { name } = parse(file);
  let stem = `${name}.track`;
  for (let copy = 2; exportedNames.has(stem); copy++) stem = `${name}-${copy}.track`;
  exportedNames.add(stem);
  for (const exporter of [trackGpx, trackCsv]) {
    const { fileName, chunks } = exporter(track, library.pagesOf);
    await writeFile(join(folder, stem + parse(fileName).ext), chunks);
  }
}

async function replay(file, folder) {
  const samples = readRecording(file);
  const clock = { nowMs: 0 };
  const services = openTrackServices({ now: () => clock.nowMs });
  try {
    const track = await recordSamples(samples, services, clock);
    if (!track) return { discarded: 'Track too short' };
    if (folder) await exportTrack(track, services.library, { folder, file });
    const stats = Object.fromEntries(PRINTED.map((name) => [name, track[name]]));
    const { slopes } = await services.library.overview(track);
    return {
      ...stats,
      placeName: await placeNamer.lookup(track.startLat, track.startLon),
      slopes: slopes.map(({ fromS, toS, ...figures }) => figures),
    };
  } finally {
    await services.connection.closeAsync();
  }
}

try {
  const { values, positionals } = parseArgs({
    options: { export: { type: 'string' } },
    allowPositionals: true,
  });
  await eachFile(positionals, (file) => replay(file, values.export));
} catch (error) {
  console.error(`${error.message.split('. ')[0]}. Usage: replay [--export FOLDER] FILE…`);
  process.exitCode = 1;
}
