import * as fc from 'fast-check';
import { numberedFixes, timeOfFix } from '../scripts/faults/numberedFixes.js';
import { aroundCalls, openNodeConnection } from '../scripts/lib/nodeConnection.js';
import { scratchFolder } from '../scripts/lib/scratchFolder.js';
import { explainFailure } from '../storage/failure.js';
import { createJournalStore } from '../storage/journalStore.js';
import { openDatabase } from '../storage/schema.js';
import { createTrackStore } from '../storage/trackStore.js';
import { MAX_SAMPLES, createRecorder } from './recorder.js';
import { EMPTY_SAMPLE } from './sample.js';

const inScratch = scratchFolder();
const connections = [];
afterEach(() => Promise.all(connections.splice(0).map((connection) => connection.closeAsync())));

function connect(path) {
  connections.push(openNodeConnection(path));
  return connections.at(-1);
}

/** A phone on a bike ride. `launch` replaces its recorder, as a kill does, and keeps its storage. */
function createPhone({ path, maxSamples } = {}) {
  const sql = connect(path);
  const delivered = [];
  let second = 0;
  let idCount = 0;
  const phone = {
    sql,
    beforeSql: () => {},
    onSavedAside: jest.fn(),
    state: () => phone.recorder.state.getState(),
    wait: (seconds) => (second += seconds),

    launch() {
      const connection = aroundCalls(sql, async (call, text) => {
        await phone.beforeSql(text);
        return call();
      });
      const database = openDatabase(() => connection);
      phone.tracks = createTrackStore(database);
      phone.recorder = createRecorder({
        journal: createJournalStore(database),
        tracks: phone.tracks,
        now: () => timeOfFix(second),
        newId: () => `track ${++idCount}`,
        onSavedAside: phone.onSavedAside,
        maxSamples,
      });
      return phone.recorder;
    },

    /** The next seconds' fixes, in one batch. */
    ride(seconds) {
      const fixes = numberedFixes(second + 1, seconds);
      second += seconds;
      delivered.push(...fixes);
      return phone.recorder.add(fixes);
    },

    rows: (table) => sql.getAllAsync(`SELECT * FROM ${table}`),

    async expectEveryFixStoredOnce() {
      expect(await phone.rows('journal')).toMatchObject(delivered);
    },

    async save() {
      return phone.tracks.find((await phone.recorder.save()).trackId);
    },

    /** SQLite then refuses to grow the file, as on a full disk. */
    fillDisk: () => sql.execAsync('PRAGMA max_page_count = 1'),
    freeDisk: () => sql.execAsync('PRAGMA max_page_count = 1000000'),
  };
  phone.launch();
  return phone;
}

async function recordingPhone(seconds, options) {
  const phone = createPhone(options);
  await phone.recorder.open();
  await phone.recorder.start();
  await phone.ride(seconds);
  return phone;
}

/** For tracks that are saved in the background. */
async function savedTracks(phone, count) {
  for (let tries = 0; tries < 2000 && (await phone.tracks.list()).length < count; tries++) {
    await new Promise((resolve) => setTimeout(resolve, 1));
  }
  const tracks = await phone.tracks.list();
  expect(tracks).toHaveLength(count);
  return tracks;
}

const failOn = (pattern) => (text) => {
  if (pattern.test(text)) throw new Error('disk I/O error');
};

describe('phases', () => {
  test('go from closed through recording and saving back to idle', async () => {
    const phone = createPhone();
    const phases = [phone.state().phase];
    phone.recorder.state.subscribe(({ phase }) => phase !== phases.at(-1) && phases.push(phase));
    await phone.recorder.open();
    await phone.recorder.start();
    await phone.ride(100);
    const track = await phone.save();

    expect(phases).toEqual(['closed', 'idle', 'recording', 'saving', 'idle']);
    expect(track.durationS).toBe(100);
    expect(Math.abs(track.distanceM - 594)).toBeLessThan(15);
    expect(phone.state()).toMatchObject({ trackName: null, elapsedS: 0, distanceM: 0 });
  });

  test('a command or fix that does not fit the phase does nothing', async () => {
    const phone = createPhone();
    await phone.recorder.start();
    await phone.recorder.open();
    await phone.recorder.resume();
    await phone.ride(5);
    expect(await phone.recorder.save()).toBeNull();
    expect(phone.state().phase).toBe('idle');
    expect([await phone.rows('tracks'), await phone.rows('journal')]).toEqual([[], []]);
  });

  test('double taps on Start, Resume and Stop count once', async () => {
    const phone = createPhone();
    const tapTwice = (name) => Promise.all([phone.recorder[name](), phone.recorder[name]()]);
    await tapTwice('open');
    await tapTwice('start');
    await phone.ride(30);
    await phone.launch().open();
    await tapTwice('resume');
    await phone.ride(30);

    expect(await tapTwice('save')).toEqual([{ trackId: 'track 1' }, null]);
    const [track, ...others] = await phone.rows('tracks');
    expect(others).toEqual([]);
    expect(await phone.rows('segments')).toHaveLength(2);
    expect(await phone.rows('points')).toHaveLength(track.pointCount);
  });

  test('a track that is too short leaves nothing behind', async () => {
    const phone = await recordingPhone(1);
    expect(await phone.recorder.save()).toEqual({ trackId: null });
    for (const table of ['tracks', 'segments', 'journal']) {
      expect(await phone.rows(table)).toEqual([]);
    }
  });

  test('the timer does not run back with the clock', async () => {
    const phone = await recordingPhone(60);
    for (const seconds of [0, -3600, 5]) {
      phone.wait(seconds);
      phone.recorder.tick();
    }
    expect(phone.state().elapsedS).toBe(65);
  });

  test('a fix just before Stop is kept, and one during the save changes nothing', async () => {
    const phone = await recordingPhone(30);
    const lateFixes = [];
    phone.beforeSql = () => {
      if (phone.state().phase !== 'saving') return;
      lateFixes.push(phone.recorder.add(numberedFixes(100 + lateFixes.length, 1)));
    };
    const [, track] = await Promise.all([phone.ride(1), phone.save()]);
    await Promise.all(lateFixes);
    expect(lateFixes.length).toBeGreaterThan(3);
    expect(track.durationS).toBe(31);

    await phone.recorder.start();
    await phone.ride(2);
    await phone.expectEveryFixStoredOnce();
  });
});

describe('after a kill', () => {
  test('the launch offers the track, however often the offer is left', async () => {
    const phone = await recordingPhone(100);
    const { trackName } = phone.state();
    for (const waitS of [5, 90_000]) {
      phone.wait(waitS);
      await phone.launch().open();
      expect(phone.state()).toMatchObject({ phase: 'interrupted', trackName, isTooShort: false });
      expect(Math.abs(phone.state().elapsedS - 100)).toBeLessThanOrEqual(1);
      expect(Math.abs(phone.state().distanceM - 594)).toBeLessThan(15);
    }
    await phone.expectEveryFixStoredOnce();
  });

  test('Save ends the track at its last fix', async () => {
    const phone = await recordingPhone(100);
    phone.wait(3600);
    await phone.launch().open();
    const endedAt = new Date(timeOfFix(100)).toISOString();
    expect(await phone.save()).toMatchObject({ durationS: 100, endedAt });
  });

  test('Resume counts no time or distance for the break', async () => {
    const phone = await recordingPhone(100);
    phone.wait(600);
    await phone.launch().open();
    await phone.recorder.resume();
    await phone.ride(50);
    const track = await phone.save();

    expect(track.durationS).toBe(150);
    expect(Math.abs(track.distanceM - 888)).toBeLessThan(25);
    const segments = (await phone.rows('points')).map(({ segment }) => segment);
    expect([...new Set(segments)]).toEqual([0, 1]);
  });

  test.each([
    { silenceS: 20, durationS: 170, segments: 1 },
    { silenceS: 3600, durationS: 150, segments: 2 },
  ])('the task carries on after $silenceS s, and a launch joins in', async (expected) => {
    const phone = await recordingPhone(100);
    phone.wait(expected.silenceS);
    await phone.launch().wake();
    await phone.ride(25);
    await phone.launch().open();
    expect(phone.state().phase).toBe('recording');
    await phone.ride(25);

    expect((await phone.save()).durationS).toBe(expected.durationS);
    expect(await phone.rows('segments')).toHaveLength(expected.segments);
    await phone.expectEveryFixStoredOnce();
  });

  test('a task that wakes hours later leaves the track for the user to decide on', async () => {
    const phone = await recordingPhone(100);
    phone.wait(4 * 3600);
    await phone.launch().wake();
    await phone.recorder.add(numberedFixes(4 * 3600 + 100, 60));
    await phone.launch().open();
    expect(phone.state().phase).toBe('interrupted');
    expect((await phone.save()).durationS).toBe(100);
  });

  test('the time offered is the time saved, also when only pressures came at the end', async () => {
    const phone = await recordingPhone(100);
    phone.wait(1200);
    await phone.recorder.add([{ ...EMPTY_SAMPLE, timeMs: timeOfFix(1300), pressureHpa: 900 }]);
    await phone.launch().open();
    expect(phone.state().elapsedS).toBe(100);
    expect((await phone.save()).durationS).toBe(100);
  });

  test('the task adds nothing to a track that waits for Resume or Save', async () => {
    const phone = await recordingPhone(30);
    await phone.launch().open();
    await phone.launch().wake();
    await phone.recorder.add(numberedFixes(500, 5));
    expect(phone.state().phase).toBe('interrupted');
    await phone.expectEveryFixStoredOnce();
  });

  test('a save that was cut short still ends at the time of Stop', async () => {
    const phone = await recordingPhone(100);
    phone.wait(20);
    phone.beforeSql = failOn(/INSERT INTO points/);
    await expect(phone.recorder.save()).rejects.toBeDefined();
    phone.beforeSql = () => {};
    phone.wait(3600);
    await phone.launch().open();
    expect((await phone.save()).durationS).toBe(120);
  });
});

describe('a full disk', () => {
  test('holds fixes in memory, says why, and writes them once there is room', async () => {
    const phone = await recordingPhone(10);
    await phone.fillDisk();
    for (let batch = 0; batch < 30; batch++) await phone.ride(50);
    expect(phone.state().phase).toBe('recording');
    expect(explainFailure(phone.state().writeError)).toMatch(/Storage is full/);

    await phone.freeDisk();
    await phone.recorder.flush();
    expect(phone.state().writeError).toBeNull();
    await phone.expectEveryFixStoredOnce();
  });

  test.each([
    ['its points', 0],
    ['its last fixes', 500],
  ])('fails a save with no room for %s, and the next Save has everything', async (_, heldFixes) => {
    const phone = await recordingPhone(1000 - heldFixes);
    await phone.fillDisk();
    await phone.ride(heldFixes);
    await expect(phone.recorder.save()).rejects.toMatchObject({ code: 'SQLITE_FULL' });
    expect(phone.state()).toMatchObject({ phase: 'interrupted', hasSaveFailed: true });
    expect([await phone.tracks.list(), await phone.rows('points')]).toEqual([[], []]);

    phone.wait(600);
    await phone.freeDisk();
    expect(await phone.save()).toEqual(await (await recordingPhone(1000)).save());
    expect(phone.state()).toMatchObject({ phase: 'idle', hasSaveFailed: false, writeError: null });
  });
});

describe('a locked database', () => {
  const lock = async (path) => {
    const other = connect(path);
    await other.execAsync('BEGIN IMMEDIATE');
    return () => other.execAsync('ROLLBACK');
  };

  test('holds fixes until the lock is gone', async () => {
    const path = inScratch('tracks.db');
    const phone = await recordingPhone(10, { path });
    const unlock = await lock(path);
    await phone.ride(5);
    expect(explainFailure(phone.state().writeError)).toMatch(/busy/);

    await unlock();
    await phone.ride(1);
    expect(phone.state().writeError).toBeNull();
    await phone.expectEveryFixStoredOnce();
  });

  test('refuses Start, which works afterwards', async () => {
    const path = inScratch('tracks.db');
    const { recorder, state } = createPhone({ path });
    await recorder.open();
    const unlock = await lock(path);
    await expect(recorder.start()).rejects.toMatchObject({ code: 'SQLITE_BUSY' });
    expect(state().phase).toBe('idle');

    await unlock();
    await recorder.start();
    expect(state().phase).toBe('recording');
  });

  test.each(['wake', 'open'])(
    'keeps a task’s fixes until %s can read the journal',
    async (next) => {
      const phone = await recordingPhone(10);
      phone.wait(3600);
      phone.beforeSql = failOn(/./);
      await expect(phone.launch().wake()).rejects.toBeDefined();
      await phone.ride(5);
      phone.beforeSql = () => {};
      await phone.recorder[next]();
      await phone.ride(1);
      await phone.expectEveryFixStoredOnce();
      expect((await phone.save()).durationS).toBe(16);
    },
  );
});

describe('the longest recording', () => {
  test('is at least 100 hours, with a row for each fix and each pressure', () => {
    expect(MAX_SAMPLES).toBeGreaterThanOrEqual(2 * 100 * 3600);
  });

  test('is saved, and recording goes on in a new track', async () => {
    const phone = await recordingPhone(1, { maxSamples: 40 });
    for (let second = 1; second < 100; second++) await phone.ride(1);
    expect(phone.state().phase).toBe('recording');
    await phone.save();

    const tracks = await savedTracks(phone, 3);
    expect(tracks.map(({ durationS }) => durationS)).toEqual([20, 40, 40]);
    expect(phone.onSavedAside).toHaveBeenCalledTimes(2);
    await phone.expectEveryFixStoredOnce();
  });

  test('ends after 100 hours if it holds half as many rows, also over a kill', async () => {
    const phone = await recordingPhone(25, { maxSamples: 40 });
    phone.wait(100 * 3600 - 60);
    await phone.ride(1);
    expect(await phone.rows('tracks')).toHaveLength(1);
    phone.wait(60);
    await phone.launch().wake();
    await phone.ride(1);

    expect(await savedTracks(phone, 1)).toMatchObject([{ id: 'track 1' }]);
    expect(phone.state().phase).toBe('recording');
    await phone.expectEveryFixStoredOnce();
  });

  test('is saved by the next launch if its own save was cut short', async () => {
    const phone = await recordingPhone(39, { maxSamples: 40 });
    const cutShort = new Promise((resolve) => {
      phone.beforeSql = (text) => {
        if (text === 'ROLLBACK') resolve();
        failOn(/INSERT INTO points/)(text);
      };
    });
    await phone.ride(1);
    await Promise.all([phone.ride(10), cutShort]);
    expect(await phone.tracks.list()).toEqual([]);

    phone.beforeSql = () => {};
    await phone.launch().open();
    expect(phone.state().phase).toBe('interrupted');
    expect(await savedTracks(phone, 1)).toMatchObject([{ id: 'track 1', durationS: 40 }]);
    await phone.expectEveryFixStoredOnce();
  });
});

test('the same fixes give the same track however they are batched, awaited or refused', async () => {
  const FIXES = 150;
  const stored = async (phone) => [await phone.save(), await phone.rows('points')];
  const expected = await stored(await recordingPhone(FIXES));
  const batch = fc.record({
    size: fc.integer({ min: 0, max: 30 }),
    isAwaited: fc.boolean(),
    isRefused: fc.boolean(),
  });

  const property = fc.asyncProperty(fc.array(batch, { maxLength: 20 }), async (batches) => {
    const phone = await recordingPhone(0);
    let left = FIXES;
    for (const { size, isAwaited, isRefused } of batches) {
      phone.beforeSql = isRefused ? failOn(/COMMIT/) : () => {};
      const adding = phone.ride(Math.min(size, left));
      left -= Math.min(size, left);
      if (isAwaited) await adding;
    }
    phone.beforeSql = () => {};
    phone.ride(left);
    expect(await stored(phone)).toEqual(expected);
    await phone.expectEveryFixStoredOnce();
  });
  await fc.assert(property, { seed: 41, numRuns: 25 });
});
