import * as fc from 'fast-check';
import Papa from 'papaparse';
import { allTracksCsv, pressureHistoryCsv, snapshotText, trackCsv, trackGpx } from './index.js';

const START = '2024-03-21T14:05:09.000Z';
const POINT = {
  timeMs: Date.parse(START),
  lat: 46.0207123,
  lon: 7.7491,
  altM: 1620.5,
  speedMs: 0,
  accuracyM: 4,
  segment: 0,
};
const BARE_POINT = { ...POINT, altM: null, speedMs: null, accuracyM: null };

const trackOf = (name, pages = [[POINT]]) => ({ name, startedAt: START, pages });
const pagesOf = (track) => track.pages;

async function textOf({ chunks }) {
  let text = '';
  for await (const chunk of chunks) text += chunk;
  return text;
}
const gpxOf = (...track) => textOf(trackGpx(trackOf(...track), pagesOf));
const csvOf = (...track) => textOf(trackCsv(trackOf(...track), pagesOf));
const rowsOf = (csv) => Papa.parse(csv, { delimiter: ',', skipEmptyLines: true }).data;

describe('GPX', () => {
  test('holds each point, and leaves out what is unknown', async () => {
    const gpx = await gpxOf('Walk', [[POINT, BARE_POINT]]);
    const opening = '<trkpt lat="46.0207123" lon="7.7491">';
    expect(gpx).toContain(`${opening}<ele>1620.5</ele><time>${START}</time><extensions>`);
    expect(gpx).toContain('<gpxtpx:speed>0</gpxtpx:speed>');
    expect(gpx).toContain(`${opening}<time>${START}</time></trkpt>`);
  });

  test('starts a trkseg where the segment changes, wherever the pages end', async () => {
    const pages = [[0], [0, 1], [], [2, 2]].map((page) =>
      page.map((segment) => ({ ...POINT, segment })),
    );
    const segments = (await gpxOf('Walk', pages)).match(/<trkseg>.*?<\/trkseg>/gs);
    expect(segments.map((xml) => xml.match(/<trkpt/g).length)).toEqual([2, 1, 2]);
  });

  test('writes no exponent and no longitude of 180', async () => {
    const gpx = await gpxOf('Walk', [[{ ...POINT, lat: -3e-7, lon: 180 }]]);
    expect(gpx).toContain('lat="-0.0000003" lon="-180"');
  });
});

describe('CSV', () => {
  test('has a byte-order mark, units in its headers and empty cells for the unknown', async () => {
    expect((await csvOf('Walk', [[POINT], [BARE_POINT]])).split('\r\n')).toEqual([
      '\ufeffTime (UTC),Latitude (deg),Longitude (deg),Altitude (m),Speed (m/s),Accuracy (m),Segment,Track number,Track name',
      `${START},46.0207123,7.7491,1620.5,0,4,0,1,"Walk"`,
      `${START},46.0207123,7.7491,,,,0,1,"Walk"`,
      '',
    ]);
  });

  test('of all tracks numbers them under one header', async () => {
    const csv = await textOf(allTracksCsv([trackOf('Walk'), trackOf('Walk')], pagesOf));
    expect(rowsOf(csv).map((row) => row.at(-2))).toEqual(['Track number', '1', '2']);
  });

  test('of all tracks reads no track before its turn', async () => {
    const readPages = jest.fn(pagesOf);
    const { chunks } = allTracksCsv([trackOf('First'), trackOf('Second')], readPages);
    for await (const chunk of chunks) if (chunk.includes('First')) break;
    expect(readPages).toHaveBeenCalledTimes(1);
  });

  test('of the pressure history', async () => {
    const row = { timeMs: POINT.timeMs, pressureHpa: 834.12345, seaLevelHpa: null, altM: 1620 };
    expect(rowsOf(await textOf(pressureHistoryCsv([row])))).toEqual([
      ['Time (UTC)', 'Pressure (hPa)', 'Sea-level pressure (hPa)', 'Altitude (m)'],
      [START, '834.123', '', '1620'],
    ]);
  });
});

describe('a name stays text', () => {
  test.each([
    ['=1+1', '=1+1', "'=1+1", '=1+1'],
    ['\t@SUM(1)', ' @SUM(1)', "' @SUM(1)", '@SUM(1)'],
    ['<a & "b">', '&lt;a &amp; &quot;b&quot;&gt;', '<a & "b">', 'a & -b'],
    ['../x/y', '../x/y', '../x/y', 'x-y'],
    ['a\r\nb\0c\ud83cd', 'a b c d', 'a b c d', 'a b c d'],
    ['Zürich 🏔', 'Zürich 🏔', 'Zürich 🏔', 'Zürich 🏔'],
    ['21 Mar 2024, 14:05', '21 Mar 2024, 14:05', '21 Mar 2024, 14:05', '21 Mar 2024, 14-05'],
    ['-5° powder day', '-5° powder day', "'-5° powder day", '−5° powder day'],
    ['.5 mile, grade 6-', '.5 mile, grade 6-', '.5 mile, grade 6-', '0.5 mile, grade 6-'],
    ['con', 'con', 'con', 'con-'],
    ['..', '..', '..', 'Track'],
  ])('%j', async (name, inXml, inCsv, inFileName) => {
    expect(await gpxOf(name)).toContain(`<trk><name>${inXml}</name>`);
    expect(rowsOf(await csvOf(name))[1].at(-1)).toBe(inCsv);
    expect(trackGpx(trackOf(name), pagesOf).fileName).toBe(`${inFileName}.gpx`);
  });

  test('whatever it is', async () => {
    const anyName = fc.oneof(
      ...['binary', 'binary-ascii'].map((unit) => fc.string({ unit, maxLength: 80, size: 'max' })),
    );
    await fc.assert(
      fc.asyncProperty(anyName, async (name) => {
        const { fileName } = trackCsv(trackOf(name), pagesOf);
        expect(fileName).toMatch(/^(?![-. ])[^<>:"/\\|?*\p{Cc}\p{Cs}]+\.csv$/u);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
        expect(await gpxOf(name)).toMatch(/<trk><name>([^<&\p{Cc}]|&[a-z]+;)*<\/name>/u);
        const rows = rowsOf(await csvOf(name));
        expect(rows.map((row) => row.length)).toEqual([9, 9]);
        expect(rows[1].at(-1)).not.toMatch(/^\s*[=+\-@]/);
      }),
      { seed: 1 },
    );
  });
});

describe('the snapshot', () => {
  const settings = { altitudeUnit: 'ft', speedUnit: 'mph', pressureUnit: 'psi', lightUnit: 'fc' };
  const timeMs = new Date(2024, 2, 21, 14, 5).getTime();

  test("is in the user's units, and says what is unknown", () => {
    const fix = { ...POINT, altM: 100, accuracyM: null };
    const values = { pressure: 1013.25, temperature: null, light: 0, battery: 1 };
    const text = snapshotText({ timeMs, fix, values, placeName: 'Zermatt' }, settings);
    expect(text.split('\n')).toEqual([
      'Measured 21 Mar 2024, 14:05',
      'Place: Zermatt',
      'Coordinates: 46.020712, 7.749100',
      'Horizontal accuracy: no reading',
      'GPS altitude: 328 ft',
      'Speed: 0.0 mph',
      'Pressure: 14.70 psi',
      'Temperature: no reading',
      'Light: 0.0 fc',
      'Battery: 100 %',
    ]);
  });

  test('says so when there has been no position', () => {
    const text = snapshotText({ timeMs, fix: null, values: {}, placeName: null }, settings);
    expect(text).toBe(
      'Measured 21 Mar 2024, 14:05\nNo GPS position: no coordinates, altitude or speed',
    );
  });
});
