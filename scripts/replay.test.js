import { spawnSync } from 'node:child_process';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import Papa from 'papaparse';
import { numberedFixes } from './faults/numberedFixes.js';
import { scratchFolder } from './lib/scratchFolder.js';

const inScratch = scratchFolder();
const RIDE = numberedFixes(0, 301);
const linesOf = (text) => text.split('\n').filter(Boolean);

function replay(...args) {
  const { status, stdout, stderr } = spawnSync(process.execPath, ['scripts/replay.js', ...args], {
    encoding: 'utf8',
  });
  return {
    status,
    results: linesOf(stdout).map((line) => JSON.parse(line)),
    errors: linesOf(stderr),
  };
}

function write(name, text) {
  writeFileSync(inScratch(name), text);
  return inScratch(name);
}

const recording = (name, samples) =>
  write(
    name,
    Papa.unparse(samples.map(({ timeMs, ...rest }) => ({ t: new Date(timeMs), ...rest }))),
  );

test('prints a line of stats for each file, and a track that is too short is no error', () => {
  const files = [recording('ride.csv', RIDE), recording('short.csv', RIDE.slice(0, 1))];
  const { status, results, errors } = replay(...files);
  expect({ status, errors }).toEqual({ status: 0, errors: [] });
  expect(results).toMatchObject([
    { file: files[0], durationS: 300, placeName: expect.any(String) },
    { file: files[1], discarded: 'Track too short' },
  ]);
  expect(Object.keys(results[0]).join(' ')).toBe(
    'file distanceM durationS movingS maxSpeedMs minSpeedMs avgSpeedMs maxAltM minAltM avgAltM ' +
      'ascentM descentM startLat startLon placeName pointCount uphill downhill slopes',
  );
  expect(Object.keys(results[0].uphill)).toEqual(['count', 'distanceM', 'movingS', 'verticalM']);
  expect(results[0].distanceM / 1800).toBeCloseTo(1, 1);
});

test('names each bad file and its fault on one line, goes on, and exits with 1', () => {
  const { status, results, errors } = replay(
    inScratch('missing.csv'),
    write('empty.csv', ''),
    write('word.csv', 't,lat,lon\n2026-05-01T06:00:00Z,north,8\n'),
    recording('ride.csv', RIDE),
  );
  expect(status).toBe(1);
  expect(results).toMatchObject([{ durationS: 300 }]);
  expect(errors).toEqual([
    expect.stringMatching(/missing\.csv: no such file/),
    expect.stringMatching(/empty\.csv: the file is empty/),
    expect.stringMatching(/word\.csv: line 2: lat "north"/),
  ]);
});

test.each([[[]], [['--fast', 'ride.csv']], [['--export']]])('shows its usage for %j', (args) => {
  const errors = [expect.stringContaining('Usage: ')];
  expect(replay(...args)).toEqual({ status: 1, results: [], errors });
});

test('--export writes every point as GPX and CSV, and never over another export', () => {
  const [file, folder] = [recording('ride.csv', RIDE), inScratch('new/folder')];
  const { status, results } = replay('--export', folder, file, file);
  expect(status).toBe(0);
  expect(readdirSync(folder).sort()).toEqual(
    ['ride-2.track.csv', 'ride-2.track.gpx', 'ride.track.csv', 'ride.track.gpx'].sort(),
  );
  const exported = (ending) => readFileSync(`${folder}/ride.track.${ending}`, 'utf8');
  expect(exported('gpx').match(/<trkpt /g)).toHaveLength(results[0].pointCount);
  expect(linesOf(exported('csv'))).toHaveLength(1 + results[0].pointCount);
});

test('--export to a folder that cannot be made is an error', () => {
  const file = recording('ride.csv', RIDE);
  expect(replay('--export', file, file)).toEqual({
    status: 1,
    results: [],
    errors: [expect.stringContaining('ride.csv')],
  });
});

test('an exported CSV replays to the same track, with the break between its segments left out', () => {
  const resumed = numberedFixes(900, 201).map((fix) => ({ ...fix, segment: 1 }));
  const file = recording('ride.csv', [...RIDE.map((fix) => ({ ...fix, segment: 0 })), ...resumed]);
  const [first] = replay('--export', inScratch('out'), file).results;
  const [second] = replay(inScratch('out/ride.track.csv')).results;

  expect([first.durationS, second.durationS]).toEqual([500, 500]);
  expect(Math.abs(second.distanceM / first.distanceM - 1)).toBeLessThan(0.01);
  expect(Math.abs(second.ascentM - first.ascentM)).toBeLessThan(2);
});
