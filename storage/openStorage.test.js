import {
  copyFileSync,
  existsSync,
  readFileSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { nodeFiles } from '../scripts/lib/nodeConnection.js';
import { scratchFolder } from '../scripts/lib/scratchFolder.js';
import { leafOf, zeroPage } from '../scripts/lib/zeroPage.js';
import { createRig } from '../testing/recorderRig.js';
import { openStorage } from './openStorage.js';
import { RESERVE_BYTES } from './reserve.js';

const inScratch = scratchFolder();
const NOTHING_LOST = {
  hasLostAll: false,
  incompleteTracks: [],
  hasLostNames: false,
  hasLostReadings: false,
  hasLostWeather: false,
};
const connections = [];
const closeAll = () => Promise.all(connections.splice(0).map((each) => each.closeAsync()));
afterEach(closeAll);

function createRigOnFiles() {
  const path = inScratch('tracks');
  const open = (watched) =>
    openStorage(
      nodeFiles(path, (connection) => {
        connections.push(connection);
        return watched(connection);
      }),
    );
  return Object.assign(createRig({ open }), { path });
}

/** A trimmed track, another, an unfinished one and some weather, and then `spoil(path)`. */
async function damagedRig(spoil, { hasFirstPageCopy = true } = {}) {
  const rig = createRigOnFiles();
  await rig.tracks.trim(await rig.record(300), { fromS: 20, toS: 250 });
  await rig.tracks.rename((await rig.record(300)).key, `L'Aiguille, "7"`);
  await rig.recorder.start();
  if (hasFirstPageCopy) await rig.database.keepFirstPage();
  await rig.ride(300);
  await rig.database.write((sql) =>
    sql.execAsync(
      'INSERT INTO weather_history (time_ms, pressure_hpa) VALUES (1783148400000, 0.1 + 0.2)',
    ),
  );
  const [before, saved] = [await everything(rig), await rig.saved()];
  await closeAll();
  spoil(rig.path);
  rig.launch();
  return { rig, before, saved };
}

async function everything(rig) {
  // Once through first, so that any damage has been met.
  const read = async () => [...(await rig.contents()), await rig.rows('weather_history')];
  return read().then(read);
}

const zeroing = (choose) => (path) => zeroPage(path, choose);
const rootOf = (table) => (pages) => pages.find(({ name }) => name === table);

test.each([
  ['a leaf of the points', leafOf('points', 0.7)],
  ['a leaf of a trim’s points', leafOf('points', 0)],
  ['the root of the points', rootOf('points')],
])('with %s damaged, the journal brings everything back', async (_, choose) => {
  const { rig, before } = await damagedRig(zeroing(choose));
  const damagedBytes = readFileSync(rig.path);
  expect(await everything(rig)).toEqual(before);
  expect(await rig.database.damage()).toEqual(NOTHING_LOST);
  expect(readFileSync(rig.path).equals(damagedBytes)).toBe(true);
});

test.each([0.8, 1])(
  'a leaf %d of the way through the journal costs only its rows',
  async (share) => {
    const { rig, saved } = await damagedRig(zeroing(leafOf('journal', share)));
    await rig.recorder.open();
    const { trackName } = rig.state();
    expect(await rig.database.damage()).toMatchObject({ incompleteTracks: [trackName] });
    expect((await rig.rows('journal')).length).toBeGreaterThan(900 - 70);
    expect(await rig.saved()).toEqual(saved);
    const track = await rig.save();
    expect(track.durationS).toBe(300);
    expect(track.distanceM).toBeGreaterThan(1400);
  },
);

test('an unfinished track whose whole journal is lost keeps its path up to its last checkpoint', async () => {
  const rig = createRigOnFiles();
  await rig.recorder.open();
  await rig.recorder.start();
  for (let batch = 0; batch < 20; batch++) await rig.ride(100);
  await closeAll();
  zeroPage(rig.path, rootOf('journal'));
  await rig.launch().open();
  const track = await rig.save();
  expect(await rig.database.damage()).toMatchObject({ incompleteTracks: [track.name] });
  // Of 12 km.
  expect(track.distanceM).toBeGreaterThan(9000);
});

test('tracks whose own rows are lost come back from their journals', async () => {
  const { rig, saved } = await damagedRig(zeroing(rootOf('tracks')));
  const distancesOf = (tracks) => tracks.map((track) => (track.whole ?? track).distanceM);
  expect(distancesOf(await rig.saved())).toEqual(distancesOf(saved));
  expect(await rig.database.damage()).toEqual({ ...NOTHING_LOST, hasLostNames: true });
  await rig.recorder.open();
  expect((await rig.save()).durationS).toBe(300);
});

test('lost segments are made again from the journal', async () => {
  const { rig, saved } = await damagedRig(zeroing(rootOf('segments')));
  await rig.recorder.open();
  expect(await rig.saved()).toEqual(saved);
  expect((await rig.save()).durationS).toBe(299);
});

test('a format 1 file too damaged to migrate still gets an end for each segment', async () => {
  const rig = createRigOnFiles();
  copyFileSync('storage/format1/tracks.db', rig.path);
  zeroPage(rig.path, rootOf('tracks'));
  expect((await rig.rows('segments')).map(({ endMs }) => endMs)).not.toContain(null);
});

test('a file that was cut short gives up what is left of it', async () => {
  const { rig, saved } = await damagedRig((path) => truncateSync(path, statSync(path).size - 8192));
  const damagedBytes = readFileSync(rig.path);
  expect(await rig.saved()).toEqual(saved);
  expect(readFileSync(rig.path).equals(damagedBytes)).toBe(true);
  expect(await rig.database.damage()).toMatchObject({ hasLostAll: false });
});

describe.each([
  ['zeroed', 0, 0],
  ['overwritten', 0, 0x55],
  ['zeroed behind its header', 100, 0],
])('a first page that is %s', (_, from, byte) => {
  const spoil = (path) => writeFileSync(path, readFileSync(path).fill(byte, from, 4096));

  test('comes back from its copy, and nothing is lost', async () => {
    const { rig, before } = await damagedRig(spoil);
    expect(await everything(rig)).toEqual(before);
    expect(await rig.database.damage()).toEqual(NOTHING_LOST);
  });

  test('with no copy is told of, and the file is kept as it is', async () => {
    const { rig } = await damagedRig(spoil, { hasFirstPageCopy: false });
    const damagedBytes = readFileSync(rig.path);
    await rig.tracks.remove((await rig.record(20)).key);
    expect(await rig.database.damage()).toMatchObject({ hasLostAll: true });
    expect(readFileSync(rig.path).equals(damagedBytes)).toBe(true);
  });
});

test('a file whose first page is back can be used, should its salvage fail', async () => {
  const { rig, saved } = await damagedRig(zeroing(rootOf('sqlite_schema')));
  rig.beforeSql = (text) => /INTO damage/.test(text) && Promise.reject(new Error('It failed'));
  await expect(rig.saved()).rejects.toThrow('It failed');
  await rig.recorder.open();
  const resumed = await rig.save();
  const later = await rig.record(300);
  expect(await rig.saved()).toEqual([later, resumed, ...saved]);
  expect(existsSync(`${rig.path}-2`)).toBe(false);
});

test('the copy of a first page serves however the file has grown and shrunk since', async () => {
  const rig = createRigOnFiles();
  await rig.tracks.remove((await rig.record(300)).key);
  await rig.database.keepFirstPage();
  await rig.record(600);
  const before = await everything(rig);
  // The second time, it is the successor's.
  for (const suffix of ['', '-2']) {
    await closeAll();
    zeroPage(rig.path + suffix, rootOf('sqlite_schema'));
    rig.launch();
    expect(await everything(rig)).toEqual(before);
    await rig.database.keepFirstPage();
  }
});

describe.each([
  ['a leaf', zeroing(leafOf('points', 0.7))],
  ['its first page', zeroing(rootOf('sqlite_schema'))],
  ['the list of tracks', zeroing(rootOf('tracks'))],
  ['its end', (path) => truncateSync(path, statSync(path).size - 8192)],
])('a file that was kept for damage to %s', (_, spoil) => {
  test('is emptied when one of its tracks is deleted, and the others stay', async () => {
    const { rig } = await damagedRig(spoil);
    await everything(rig);
    const [newer, older] = await rig.saved();
    await rig.tracks.remove(newer.key);
    expect(statSync(rig.path).size).toBe(4096);
    rig.launch();
    expect(await rig.saved()).toEqual([older]);
    await rig.tracks.remove(older.key);
    expect(await rig.saved()).toEqual([]);
  });
});

test('a kept file outlasts the deletion of a later track, and no kept file breaks the series', async () => {
  const { rig, saved } = await damagedRig(zeroing(leafOf('points', 0.7)));
  await everything(rig);
  await rig.recorder.open();
  await rig.save();
  const later = await rig.record(20);
  await closeAll();
  zeroPage(`${rig.path}-2`, leafOf('points', 0.7));
  rig.launch();
  await everything(rig);
  await rig.tracks.remove(later.key);
  const isEmptied = (suffix) => statSync(rig.path + suffix).size === 4096;
  expect(['', '-2'].map(isEmptied)).toEqual([false, true]);
  rig.launch();
  expect((await rig.saved()).slice(1)).toEqual(saved);
});

test('a launch opens one file and no other', async () => {
  const rig = createRigOnFiles();
  await rig.saved();
  expect(connections).toHaveLength(1);
});

test('recording goes on, file after file, even if nothing can be read', async () => {
  const rig = createRigOnFiles();
  for (const suffix of ['', '-2']) {
    await closeAll();
    writeFileSync(rig.path + suffix, 'Dear diary. '.repeat(999));
    rig.launch();
    expect((await rig.record(20)).durationS).toBe(20);
    expect(await rig.database.damage()).toMatchObject({ hasLostAll: true });
    expect(readFileSync(rig.path + suffix, 'utf8')).toMatch(/^Dear diary/);
  }
  await rig.database.dismissDamage();
  rig.launch();
  expect([(await rig.saved()).length, await rig.database.damage()]).toEqual([1, null]);
});

test('a salvage that fails is begun again, and never taken for complete', async () => {
  const { rig, before } = await damagedRig(zeroing(leafOf('points', 0.7)));
  rig.beforeSql = (text) =>
    /INTO damage/.test(text) ? Promise.reject(new Error('No space')) : null;
  await expect(rig.rows('points')).rejects.toThrow('No space');
  rig.beforeSql = () => {};
  expect(await everything(rig)).toEqual(before);
});

describe('the reserve', () => {
  const noSpace = () => Promise.reject(new Error('database or disk is full'));

  test('is given up for the first write that needs it, which then succeeds', async () => {
    const rig = createRigOnFiles();
    const reservePath = `${rig.path}-reserve`;
    await rig.database.holdReserve();
    expect(statSync(reservePath).size).toBeGreaterThan(RESERVE_BYTES);
    rig.beforeSql = (text) => text === 'COMMIT' && existsSync(reservePath) && noSpace();
    expect((await rig.record(20)).durationS).toBe(20);
    expect(rig.database.state.getState().isNearlyFull).toBe(true);
  });

  test('is not written where that would hold up the fixes', async () => {
    const path = inScratch('tracks');
    await openStorage({ ...nodeFiles(path), skipsReserve: true }).holdReserve();
    expect(existsSync(`${path}-reserve`)).toBe(false);
  });

  test('that does not fit takes no space, and gives warning', async () => {
    const rig = createRigOnFiles();
    rig.beforeSql = (text) => /zeroblob/.test(text) && noSpace();
    await rig.database.holdReserve();
    expect(existsSync(`${rig.path}-reserve`)).toBe(false);
    expect(rig.database.state.getState().isNearlyFull).toBe(true);
  });
});
