import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { allTracksCsv, pressureHistoryCsv, trackCsv } from '../../export/index.js';
import { readRecording } from './readRecording.js';

const folder = mkdtempSync(join(tmpdir(), 'recording-'));
const path = join(folder, 'recording.csv');
afterAll(() => rmSync(folder, { recursive: true }));

function read(text) {
  writeFileSync(path, text);
  return readRecording(path);
}

async function readExport({ chunks }) {
  let text = '';
  for await (const chunk of chunks) text += chunk;
  return read(text);
}

const CLEAN = `t,lat,lon,altM,speedMs,accuracyM,altAccuracyM,headingDeg,pressureHpa
2024-03-21T14:05:09Z,46.5,-8.25,1620.125,1.4,5,8,90,1008.1
2024-03-21T14:05:10Z,,,,,,,,1008
`;
const semicolons = (text) => text.replaceAll(',', ';');
const timesOf = (...times) =>
  read(['t;pressureHpa', ...times.map((time) => `${time};1000`)].join('\n')).map(({ timeMs }) =>
    new Date(timeMs).toISOString(),
  );

test('reads fixes and pressures, with null for what is missing', () => {
  const [both, pressureOnly] = read(CLEAN);
  expect(both).toEqual({
    timeMs: Date.UTC(2024, 2, 21, 14, 5, 9),
    lat: 46.5,
    lon: -8.25,
    altM: 1620.125,
    speedMs: 1.4,
    accuracyM: 5,
    altAccuracyM: 8,
    headingDeg: 90,
    pressureHpa: 1008.1,
    segment: 0,
  });
  expect(pressureOnly).toMatchObject({ lat: null, altM: null, pressureHpa: 1008 });
  expect(read('t,pressureHpa\n2024-03-21T14:05:10Z,1008')).toEqual([pressureOnly]);
});

test.each([
  ['decimal commas', semicolons(CLEAN).replaceAll('.', ',')],
  ['quoted decimal commas', CLEAN.replace(/(-?\d+)\.(\d+)/g, '"$1,$2"')],
  ['grouped thousands', semicolons(CLEAN).replaceAll('.', ',').replaceAll('1008', '1.008')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a byte-order mark and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
  ['blank rows', CLEAN.replaceAll('\n', '\n\n,,,\n')],
  ['a title', `Lat's "big" day, 21 March\n\n${CLEAN}`],
  ['a loose header', CLEAN.replace('t,lat,lon,altM', 'Time, Latitude , LON,alt_m')],
  ['reversed columns', CLEAN.replace(/.+/g, (row) => row.split(',').reverse().join())],
  ['an extra column', CLEAN.replace(/.+/g, '$&,note')],
  ['words for no value', CLEAN.replace(',,,,', ',NaN,n/a,-,')],
])('reads the same with %s', (_, text) => {
  expect(read(text)).toEqual(read(CLEAN));
});

test.each([
  '2024-03-21 14:05:09',
  '2024-03-21T15:35:09+01:30',
  '2024-03-21T09:05:09,000-0500',
  '2024/3/21 14:05:09 UTC',
  '21.03.2024 14:05:09',
  '3/21/2024 2:05:09 PM',
  '3/21/24 2:05:09pm',
  '21 Mar 2024, 14:05:09',
  'March 21, 2024 14:05:09',
  'Thu, 21 Mar 2024 14:05:09 GMT',
  '21-Mar-24 14:05:09',
  '1711029909',
  '1711029909000',
])('reads the time %s', (time) => {
  expect(timesOf(time)).toEqual(['2024-03-21T14:05:09.000Z']);
});

test('takes the order of day and month from the dates that prove it', () => {
  expect(timesOf('12/03/2024 23:59', '13/03/2024 00:00')[0]).toBe('2024-03-12T23:59:00.000Z');
  expect(timesOf('03/12/2024 12:00 AM', '03/13/2024 0:00')[0]).toBe('2024-03-12T00:00:00.000Z');
});

test.each([
  ['', 'the file is empty'],
  ['t,lat,lon', 'no rows'],
  ['<gpx version="1.1"/>', 'found no header'],
  [Buffer.from(CLEAN, 'utf16le'), 'not UTF-8'],
  [CLEAN.replace('t,', 'when,'), 'no time column'],
  [CLEAN.replace('lon', 'x'), 'both lat and lon'],
  [CLEAN.replace('lon', 'latitude'), '"latitude" repeats'],
  [CLEAN.replace('altM', 'altitude (ft)'), '"altitude (ft)" is not known'],
  [`Title\n\n${CLEAN.replace('1.4', 'fast')}`, 'line 4: speedMs "fast" is not a number'],
  [CLEAN.replace('46.5', '465'), 'line 2: lat "465" is beyond ±90°'],
  [CLEAN.replace('46.5', ''), 'line 2: a position needs both'],
  [CLEAN.replace('46.5', '"46.5'), 'line 2: a quotation mark'],
  [CLEAN.replaceAll('.', ','), 'line 2: 14 cells, but the header has 9'],
  [CLEAN.replace('03-21', '02-30'), 'line 2: t "2024-02-30T14:05:09Z" has no valid date'],
  [CLEAN.replaceAll('2024-03-21T', '01/02/2024 '), 'could be day/month or month/day'],
  [CLEAN.replace('09Z', '09 CET'), 'is not a date with a time of day'],
  [CLEAN.replace('09Z', '09 (CET)'), 'is not a date with a time of day'],
  [CLEAN.replace('14:05', '25:05'), 'is not a date with a time of day'],
  [`${CLEAN}Total,46.5,-8.25`, 'line 4: t "Total" is not a date'],
  [CLEAN.replace(/:\d\dZ/g, ''), 'line 3: t "2024-03-21T14:05" has lost its seconds'],
  ['t;pressureHpa\n2024-03-21T14:05:09Z;1,008', 'could be 1008 or 1.008'],
])('refusal %# names its cause', (text, message) => {
  expect(() => read(text)).toThrow(message);
});

test('refuses a missing file, a folder and a huge file', () => {
  expect(() => readRecording(join(folder, 'none.csv'))).toThrow('no such file');
  expect(() => readRecording(folder)).toThrow('directory');
  writeFileSync(path, CLEAN);
  truncateSync(path, 101e6);
  expect(() => readRecording(path)).toThrow('limit of 100 MB');
});

describe("the app's own CSV", () => {
  const scaled = (limit, steps) =>
    fc.integer({ min: -limit * steps, max: limit * steps }).map((count) => count / steps);
  const anyPoint = fc.record({
    timeMs: fc.nat().map((count) => count * 1001),
    lat: scaled(90, 1e7),
    lon: scaled(180, 1e7),
    altM: fc.option(scaled(9000, 1000)),
    speedMs: fc.option(scaled(150, 7).map(Math.abs)),
    accuracyM: fc.option(fc.nat(30)),
    segment: fc.nat(3),
  });
  const pagesOf = (track) => [track.points];

  test('gives back the points of any track exactly', async () => {
    const anyTrack = fc.record({
      name: fc.string({ unit: 'binary-ascii' }),
      points: fc.array(anyPoint, { minLength: 1 }),
    });
    await fc.assert(
      fc.asyncProperty(anyTrack, async (track) => {
        expect(await readExport(trackCsv(track, pagesOf))).toMatchObject(track.points);
      }),
      { seed: 1 },
    );
  });

  test('gives back the pressure history', async () => {
    const row = { timeMs: 0, pressureHpa: 834.125, seaLevelHpa: 1013, altM: null };
    expect(await readExport(pressureHistoryCsv([row]))).toMatchObject([{ pressureHpa: 834.125 }]);
  });

  test('is refused when it holds several tracks', async () => {
    const track = { name: 'Walk', points: [{ timeMs: 0, lat: 1, lon: 2, segment: 0 }] };
    await expect(readExport(allTracksCsv([track, track], pagesOf))).rejects.toThrow('2 tracks');
  });
});
