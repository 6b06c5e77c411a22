// Writes GPX files with awkward names and values into a folder, for a schema validator to check.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { trackGpx } from '../export/index.js';

const NAMES = ['=1+1', '<a & "b">', '../x/y', 'line\nbreak', 'bell\u0007', 'Zürich 🏔', ']]>'];
const unknown = { altM: null, speedMs: null, accuracyM: null };
const POINTS = [
  { ...unknown, timeMs: 0, lat: 1e-7, lon: 180, segment: 0 },
  { timeMs: 1000, lat: -90, lon: -180, altM: -430.5, speedMs: 0, accuracyM: 4, segment: 1 },
];

for (const name of NAMES) {
  const track = { name, startedAt: new Date(0).toISOString(), placeName: name };
  const { fileName, chunks } = trackGpx(track, () => [POINTS]);
  await writeFile(join(process.argv[2], fileName), chunks);
}
