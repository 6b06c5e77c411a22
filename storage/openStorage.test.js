import {
  copyFileSync,
  existsSync,
  readFileSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { range } from 'd3-array';
import { nodeFiles } from '../scripts/lib/nodeConnection.js';
import { scratchFolder } from '../scripts/lib/scratchFolder.js';
import { PAGE_BYTES, leafOf, meetDamage, whenCopied, zeroPage } from '../scripts/lib/damage.js';
import { createRandom } from '../simulation/random.js';
import { connect, createRig } from '../testing/recorderRig.js';
import { formatDateTime } from '../utils/format.js';
import { openStorage } from './openStorage.js';
import { RESERVE_BYTES } from './reserve.js';

const inScratch = scratchFolder();
const ALL_COPIED = { missingCount: 0, needsRoom: false };
const connections = [];
const closeAll = () => Promise.all(connections.splice(0).map((each) => each.closeAsync()));
afterEach(closeAll);

const noSpace = () => Promise.reject(new Error('database or disk is full'));
const badRead = () => Promise.reject(new Error('database disk image is malformed'));
const zeroing = (choose) => (path) => zeroPage(path, choose);
const rootOf = (table) => (pages) => pages.find(({ name }) => name === table);
const everything = async (rig) => [...(await rig.contents()), await rig.rows('weather_history')];

/** What the user sees of each saved track, once any rebuild is over. */
async function shown(rig) {
  await rig.tracks.trim({ key: 0 }).catch(() => {});
  const show = async (track) => [
    track.name,
    track.trim,
    track.distanceM,
    await rig.pointsOf(track),
  ];
  return Promise.all((await rig.saved()).map(show));
}

function createRigOnFiles(name = 'tracks', { skipsReserve = true } = {}) {
  const open = (watched) =>
    openStorage({
      skipsReserve,
      ...nodeFiles(inScratch(name), (connection) => {
        connections.push(connection);
        return watched(connection);
      }),
    });
  const rig = createRig({ open });
  rig.useFile = (next) => (rig.path = inScratch((name = next)));
  rig.useFile(name);
  return rig;
}

/** A trimmed track, another, an unfinished one and some weather, and then `spoil(path)`. */
async function damagedRig(spoil) {
  const rig = createRigOnFiles();
  await rig.tracks.trim(await rig.record(200), { fromS: 20, toS: 150 });
  await rig.tracks.rename(await rig.record(200), `L'Aiguille, "7"`);
  await rig.recorder.start();
  await rig.ride(300);
  await rig.database.write((sql) =>
    sql.execAsync(
      'INSERT INTO weather_history (time_ms, pressure_hpa) VALUES (1783148400000, 0.1 + 0.2)',
    ),
  );
  const [before, saved, seen] = [await everything(rig), await rig.saved(), await shown(rig)];
  await closeAll();
  spoil?.(rig.path);
  rig.launch();
  return { rig, before, saved, seen };
}

describe('reads that fail for a while', () => {
  const failFor = (rig, count) => (rig.beforeSql = (text) => text && count-- > 0 && badRead());

  test.each([1, 4])('%i times leave a healthy file in use', async (count) => {
    const { rig, before } = await damagedRig();
    failFor(rig, count);
    expect(await everything(rig)).toEqual(before);
    expect([await whenCopied(rig.database), existsSync(`${rig.path}-2`)]).toEqual([null, false]);
  });

  test.each([5, 6, 9, 30])('%i times lose nothing', async (count) => {
    const { rig, before } = await damagedRig();
    failFor(rig, count);
    for (let job = 0; job < count; job++) await rig.tracks.list().catch(() => {});
    await rig.database.copyAgain();
    expect(await whenCopied(rig.database)).toMatchObject(ALL_COPIED);
    expect(await everything(rig)).toEqual(before);
  });

  test('in the copying are made up for by Try again', async () => {
    const { rig, seen } = await damagedRig(zeroing(rootOf('weather_history')));
    rig.beforeSql = (text) => /FROM old\.(points|journal)/.test(text) && badRead();
    expect(await meetDamage(rig.database)).toMatchObject({ missingCount: 3 });
    rig.beforeSql = () => {};
    await rig.database.copyAgain();
    expect(await whenCopied(rig.database)).toMatchObject(ALL_COPIED);
    expect(await shown(rig)).toEqual(seen);
    await rig.expectEveryFixStoredOnce();
  });
});

describe('a damaged page', () => {
  test('of a saved track’s journal costs no track, and the old file stays as it is', async () => {
    const { rig, before, saved } = await damagedRig(zeroing(leafOf('journal', 0.1)));
    const damagedBytes = readFileSync(rig.path);
    expect(await meetDamage(rig.database)).toMatchObject(ALL_COPIED);
    expect(await rig.saved()).toEqual(saved);
    expect((await everything(rig)).toSpliced(2, 1)).toEqual(before.toSpliced(2, 1));
    expect(readFileSync(rig.path).equals(damagedBytes)).toBe(true);
  });

  test.each([
    ['a trimmed track’s points', leafOf('points', 0)],
    ['another’s points', leafOf('points', 0.8)],
    ['all points', rootOf('points')],
  ])('that leads to %s costs nothing, since the journal has it all', async (_, choose) => {
    const { rig, seen } = await damagedRig(zeroing(choose));
    expect(await meetDamage(rig.database)).toMatchObject(ALL_COPIED);
    expect(await shown(rig)).toEqual(seen);
    await rig.expectEveryFixStoredOnce();
  });

  test('of the segments costs no track', async () => {
    const { rig, saved } = await damagedRig(zeroing(rootOf('segments')));
    await rig.recorder.open();
    expect((await rig.save()).durationS).toBe(299);
    expect(await whenCopied(rig.database)).toMatchObject(ALL_COPIED);
    expect((await rig.saved()).slice(1)).toEqual(saved);
  });

  test.each([0.8, 1])('%d through an unfinished journal costs only its rows', async (share) => {
    const { rig, saved } = await damagedRig(zeroing(leafOf('journal', share)));
    expect(await meetDamage(rig.database)).toMatchObject({ missingCount: 1 });
    expect((await rig.rows('journal')).length).toBeGreaterThan(700 - 70);
    expect(await rig.saved()).toEqual(saved);
    await rig.recorder.open();
    const track = await rig.save();
    expect(track.durationS).toBe(300);
    expect(track.distanceM).toBeGreaterThan(1400);
  });

  test('that takes a whole journal leaves the path up to the last checkpoint', async () => {
    const rig = createRigOnFiles();
    await rig.recorder.open();
    await rig.recorder.start();
    await rig.ride(2000);
    await closeAll();
    zeroPage(rig.path, rootOf('journal'));
    await rig.launch().open();
    // Of 12 km.
    expect((await rig.save()).distanceM).toBeGreaterThan(9000);
    expect(await whenCopied(rig.database)).toMatchObject({ missingCount: 1 });
  });

  test('of the list of tracks has them counted as unread', async () => {
    const { rig } = await damagedRig(zeroing(rootOf('tracks')));
    expect((await rig.record(20)).durationS).toBe(20);
    expect(await whenCopied(rig.database)).toMatchObject({ missingCount: 3 });
  });

  test('that is met in mid-track costs no fix', async () => {
    const { rig, saved } = await damagedRig(zeroing(rootOf('weather_history')));
    await rig.recorder.wake();
    await rig.ride(20);
    await Promise.all([meetDamage(rig.database), rig.ride(1), rig.ride(1)]);
    await rig.ride(18);
    await rig.expectEveryFixStoredOnce();
    expect((await rig.save()).durationS).toBe(340);
    expect((await rig.saved()).slice(1)).toEqual(saved);
  });

  test('that is met by Stop does not fail the save', async () => {
    const { rig } = await damagedRig(zeroing(rootOf('overviews')));
    await rig.recorder.wake();
    expect((await rig.save()).durationS).toBe(300);
    expect(await whenCopied(rig.database)).toMatchObject(ALL_COPIED);
  });
});

test.each([1, 2])('a format %i file too damaged to migrate gives its tracks', async (format) => {
  const [sound, damaged] = ['sound', 'damaged'].map((name) => createRigOnFiles(name));
  for (const { path } of [sound, damaged]) copyFileSync(`storage/format${format}/tracks.db`, path);
  const saved = await sound.saved();
  damaged.beforeSql = (text) =>
    /ALTER TABLE/.test(text) && !existsSync(`${damaged.path}-2`) && badRead();
  expect(await meetDamage(damaged.database)).toMatchObject(ALL_COPIED);
  expect(await damaged.saved()).toEqual(saved);
  expect(await everything(damaged)).toEqual(await everything(sound));
});

describe('the files of release 1.1’s salvage', () => {
  /** The sound tracks, and a rig on that file and a successor that `sql` has been run on. */
  async function salvagedRig(sql) {
    const [sound, rig] = ['sound', 'tracks'].map((name) => createRigOnFiles(name));
    for (const path of [sound.path, rig.path, `${rig.path}-2`])
      copyFileSync('storage/format2/tracks.db', path);
    writeFileSync(`${rig.path}-first-page`, 'SQLite format 3');
    const successor = connect(`${rig.path}-2`);
    await successor.execAsync(sql);
    await successor.closeAsync();
    return { rig, saved: await sound.saved() };
  }

  test('open as they were left, with what it could not read', async () => {
    const { rig, saved } = await salvagedRig(`PRAGMA application_id = 2;
      DELETE FROM tracks WHERE status = 'recording';
      INSERT INTO damage VALUES ('{"hasLostAll":false,"incompleteTracks":["Ridge"]}')`);
    expect(await meetDamage(rig.database)).toMatchObject({ missingCount: 1 });
    await rig.database.deleteOldFiles();
    await rig.launch().open();
    expect([await rig.saved(), rig.state().phase]).toEqual([saved, 'idle']);
  });

  test('give way to the old file if it was cut short', async () => {
    const { rig, saved } = await salvagedRig('DELETE FROM tracks');
    expect([await rig.saved(), existsSync(`${rig.path}-2`)]).toEqual([saved, false]);
  });
});

test('tables that noise has taken from the schema are not said to be copied', async () => {
  const garble = (path) => {
    const text = readFileSync(path, 'latin1').replace(/TABLE(?= journal| points)/g, '#####');
    writeFileSync(path, text, 'latin1');
  };
  const { rig } = await damagedRig(garble);
  expect(await meetDamage(rig.database)).toMatchObject({ missingCount: 3 });
});

test('a file that was cut short gives up what is left of it', async () => {
  const { rig, saved } = await damagedRig((path) => truncateSync(path, statSync(path).size - 8192));
  const damagedBytes = readFileSync(rig.path);
  expect(await meetDamage(rig.database)).toMatchObject({ missingCount: 1 });
  expect(await rig.saved()).toEqual(saved);
  expect(readFileSync(rig.path).equals(damagedBytes)).toBe(true);
});

test('512 bytes of noise among the tracks or segments block neither the list nor Start', async () => {
  const { rig } = await damagedRig();
  const soundBytes = readFileSync(rig.path);
  const random = createRandom('noise');
  // These tables and their indexes begin in pages 2 to 5, which fill from their ends.
  const offsets = range(2, 6).flatMap((page) =>
    range(512, 1600, page === 2 ? 60 : 600).map((back) => page * PAGE_BYTES - back),
  );
  for (const offset of offsets) {
    rig.useFile(`noise at ${offset}.db`);
    const noise = Buffer.from(range(512).map(() => random.between(0, 256)));
    writeFileSync(rig.path, Buffer.from(soundBytes).fill(noise, offset, offset + 512));
    await rig.launch().open();
    for (const { name, startedAt } of await rig.tracks.list())
      expect([typeof name, formatDateTime(startedAt)]).toEqual(['string', expect.any(String)]);
    if (rig.state().phase === 'interrupted') await rig.recorder.discard();
    expect((await rig.record(20)).durationS).toBe(20);
    await whenCopied(rig.database);
    await closeAll();
  }
});

test('a fix waits for one track’s copying, and not for the rest', async () => {
  const { rig } = await damagedRig(zeroing(rootOf('weather_history')));
  await rig.recorder.wake();
  const order = [];
  rig.beforeSql = (text) => {
    if (/REPLACE INTO journal/.test(text)) order.push('fix');
    if (/INTO main\.tracks/.test(text)) order.push('track');
  };
  await Promise.allSettled([rig.rows('weather_history'), rig.ride(1)]);
  await whenCopied(rig.database);
  expect(order).toEqual(['track', 'fix', 'track', 'track']);
});

test('what a launch waits on does not wait for the copying, and the list does', async () => {
  const { rig, saved } = await damagedRig(zeroing(rootOf('segments')));
  const count = (sql) => sql.getFirstAsync('SELECT count(*) AS tracks FROM tracks');
  expect((await rig.database.urgent.read(count)).tracks).toBeLessThan(3);
  await whenCopied(rig.database);
  await closeAll();
  zeroPage(`${rig.path}-2`, rootOf('segments'));
  rig.launch();
  expect(await rig.saved()).toEqual(saved);
});

test('with no room for the copy, Start and deleting work, and the copy waits to be asked for', async () => {
  const { rig, saved } = await damagedRig(zeroing(rootOf('weather_history')));
  const refuseCopy = jest.fn(noSpace);
  rig.beforeSql = (text) => /INTO main\.(points|journal)/.test(text) && refuseCopy();
  expect(await meetDamage(rig.database)).toMatchObject({ missingCount: 3, needsRoom: true });
  refuseCopy.mockClear();
  await rig.tracks.remove(await rig.record(20));
  expect([await rig.saved(), refuseCopy.mock.calls]).toEqual([[], []]);

  rig.beforeSql = () => {};
  await rig.database.copyAgain();
  expect(await whenCopied(rig.database)).toMatchObject(ALL_COPIED);
  expect(await rig.saved()).toEqual(saved);
});

test('a track that went on with no room for its beginning gets that back', async () => {
  const { rig } = await damagedRig(zeroing(rootOf('weather_history')));
  await rig.recorder.wake();
  rig.beforeSql = (text) => /INTO main\.(points|journal)/.test(text) && noSpace();
  await meetDamage(rig.database);
  await rig.ride(100);
  const { id, distanceM } = await rig.save();
  expect(distanceM).toBeCloseTo(600, -2);

  rig.beforeSql = () => {};
  await rig.database.copyAgain();
  await whenCopied(rig.database);
  await shown(rig);
  expect((await rig.tracks.find(id)).distanceM).toBeCloseTo(2400, -2);
  await rig.expectEveryFixStoredOnce();
});

describe('the old file', () => {
  test('outlasts a too-short Stop and a deletion, and brings no deleted track back', async () => {
    const { rig, saved } = await damagedRig(zeroing(rootOf('weather_history')));
    const damagedBytes = readFileSync(rig.path);
    await meetDamage(rig.database);
    await rig.recorder.open();
    await rig.recorder.discard();
    expect(await rig.record(1)).toBeNull();
    await rig.tracks.remove(saved[0]);
    rig.launch();
    expect(await meetDamage(rig.database)).toMatchObject(ALL_COPIED);
    expect(await rig.saved()).toEqual([saved[1]]);
    expect(readFileSync(rig.path).equals(damagedBytes)).toBe(true);
  });

  test('can be deleted, and the next launch finds the tracks and no damage', async () => {
    const { rig, saved } = await damagedRig(zeroing(rootOf('weather_history')));
    await meetDamage(rig.database);
    await rig.database.deleteOldFiles();
    expect(existsSync(rig.path)).toBe(false);
    rig.launch();
    expect([await meetDamage(rig.database), await rig.saved()]).toEqual([null, saved]);
  });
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
    expect(await whenCopied(rig.database)).toMatchObject({ missingCount: NaN });
    expect(readFileSync(rig.path + suffix, 'utf8')).toMatch(/^Dear diary/);
  }
});

describe('the reserve', () => {
  test('is given up for the first write that needs it, which then succeeds', async () => {
    const rig = createRigOnFiles('tracks', { skipsReserve: false });
    const reservePath = `${rig.path}-reserve`;
    await rig.database.holdReserve();
    expect(statSync(reservePath).size).toBeGreaterThan(RESERVE_BYTES);
    rig.beforeSql = (text) => /COMMIT|zeroblob/.test(text) && existsSync(reservePath) && noSpace();
    expect((await rig.record(20)).durationS).toBe(20);
    expect(rig.database.state.getState().isNearlyFull).toBe(true);
  });

  test('is not written where that would hold up the fixes', async () => {
    const path = inScratch('tracks');
    await openStorage({ ...nodeFiles(path), skipsReserve: true }).holdReserve();
    expect(existsSync(`${path}-reserve`)).toBe(false);
  });

  test('that does not fit takes no space, and gives warning', async () => {
    const rig = createRigOnFiles('tracks', { skipsReserve: false });
    rig.beforeSql = (text) => /zeroblob/.test(text) && noSpace();
    await rig.database.holdReserve();
    expect(existsSync(`${rig.path}-reserve`)).toBe(false);
    expect(rig.database.state.getState().isNearlyFull).toBe(true);
  });
});
