import { range } from 'd3-array';
import * as fc from 'fast-check';
import { ESTIMATOR_VERSION } from '../recording/estimator.js';
import { EMPTY_SAMPLE } from '../recording/sample.js';
import { numberedFixes, timeOfFix } from '../scripts/faults/numberedFixes.js';
import { scratchFolder } from '../scripts/lib/scratchFolder.js';
import { explainFailure } from '../storage/failure.js';
import { CHECKPOINT_ROWS } from '../storage/trackBuilder.js';
import { connect, createRig, recordingRig } from '../testing/recorderRig.js';
import { MAX_SAMPLES } from './recorder.js';

const inScratch = scratchFolder();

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
    const phone = createRig();
    const phases = [phone.state().phase];
    phone.recorder.state.subscribe(({ phase }) => phase !== phases.at(-1) && phases.push(phase));
    await phone.recorder.open();
    await phone.recorder.start();
    await phone.ride(100);
    const track = await phone.save();

    expect(phases).toEqual(['closed', 'idle', 'recording', 'saving', 'idle']);
    expect(track.durationS).toBe(100);
    expect(Math.abs(track.distanceM - 594)).toBeLessThan(15);
    expect(phone.state()).toMatchObject({ trackName: null, elapsedS: 0, distanceM: null });
  });

  test('a command or fix that does not fit the phase does nothing', async () => {
    const phone = createRig();
    await phone.recorder.start();
    await phone.recorder.open();
    await phone.recorder.resume();
    await phone.ride(5);
    expect(await phone.recorder.save()).toBeNull();
    expect(phone.state().phase).toBe('idle');
    expect([await phone.rows('tracks'), await phone.rows('journal')]).toEqual([[], []]);
  });

  test('double taps on Start, Resume and Stop count once', async () => {
    const phone = createRig();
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
    const phone = await recordingRig(1);
    expect(await phone.recorder.save()).toEqual({ trackId: null });
    for (const table of ['tracks', 'segments', 'journal']) {
      expect(await phone.rows(table)).toEqual([]);
    }
  });

  test('a track that looked long enough, and at Stop is not, is never offered as unfinished', async () => {
    const phone = await recordingRig(1);
    phone.recorder.state.setState({ distanceM: 7, isTooShort: false });
    expect(await phone.recorder.save()).toEqual({ trackId: null });
    expect(phone.state().phase).toBe('idle');
  });

  test('Stop goes on from the builder in memory', async () => {
    const phone = await recordingRig(CHECKPOINT_ROWS + 300);
    await phone.ride(200);
    await phone.recorder.tick();
    phone.beforeSql = failOn(/SELECT \* FROM journal/);
    expect((await phone.save()).durationS).toBe(CHECKPOINT_ROWS + 500);
  });

  test.each([-3600, -40, -5])('a clock set by %d s changes no time', async (bySeconds) => {
    const phone = await recordingRig(60);
    phone.setClock(bySeconds);
    await phone.ride(1);
    await phone.ride(64);
    await phone.recorder.tick();
    expect(phone.state().elapsedS).toBe(125);

    await phone.launch().open();
    expect(phone.state().elapsedS).toBe(125);
    expect(await phone.save()).toEqual(await createRig().record(125));
    await phone.expectEveryFixStoredOnce();
  });

  test('Stop ends the track at the tap, however long the writes before it take', async () => {
    const phone = await recordingRig(37);
    let letWrite;
    const slowDisk = new Promise((resolve) => (letWrite = resolve));
    phone.beforeSql = () => slowDisk;
    phone.ride(1);
    const saving = phone.save();
    expect(phone.state().phase).toBe('saving');
    phone.wait(79);
    letWrite();
    expect((await saving).durationS).toBe(38);
    await phone.expectEveryFixStoredOnce();
  });

  test('a pause leaves out its time, distance and samples', async () => {
    const phone = await recordingRig(60);
    await phone.recorder.pause();
    await phone.ride(200);
    await phone.recorder.resume();
    await phone.ride(30);
    await phone.recorder.tick();
    expect(phone.state().elapsedS).toBe(90);
    const track = await phone.save();
    expect(track).toMatchObject({ durationS: 90, gapS: 0 });
    expect(Math.abs(track.distanceM - 528)).toBeLessThan(20);
  });

  test('a fix just before Stop is kept, and one during the save changes nothing', async () => {
    const phone = await recordingRig(30);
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

describe('with Start and Stop tapped between fixes', () => {
  const fixAt = (number) => numberedFixes(number, 1)[0];
  const each = (from, to) => range(from, to).map((number) => [number + 0.1, [fixAt(number)]]);

  /** Starts at 0.4 s, takes each `[arrivalS, samples]`, and stops at `stopS`. */
  async function trackOf(deliveries, stopS) {
    const phone = createRig();
    let nowS = 0;
    const waitUntil = (timeS) => (nowS = phone.wait(timeS - nowS));
    waitUntil(0.4);
    await phone.recorder.open();
    await phone.recorder.start();
    for (const [arrivalS, samples] of deliveries) {
      waitUntil(arrivalS);
      await phone.recorder.add(samples);
    }
    waitUntil(stopS);
    const track = await phone.save();
    return { ...track, lastPointMs: (await phone.pointsOf(track)).at(-1).timeMs };
  }

  test('a batch that arrives after a 900 s outage adds no time, and delays no point', async () => {
    const pressureAt = (second) => ({
      ...EMPTY_SAMPLE,
      timeMs: timeOfFix(second),
      pressureHpa: 898,
    });
    const outage = range(61, 965).map((second) => [second, [pressureAt(second)]]);
    const late = [965.05, numberedFixes(61, 4)];
    const track = await trackOf([...each(1, 61), ...outage, late, ...each(965, 1365)], 1364.4);
    expect(track).toMatchObject({ durationS: 1364, lastPointMs: timeOfFix(1364) });
  });

  test('an hour’s sleep is a gap, and no sprint', async () => {
    const track = await trackOf([...each(1, 301), ...each(3901, 4201)], 4200.4);
    expect(track).toMatchObject({
      durationS: 4200,
      gapS: expect.closeTo(3600, -1),
      maxSpeedMs: expect.closeTo(6, 0),
    });
  });

  test('a last fix stamped a day ahead, 1 ms before Stop, adds no time', async () => {
    const wild = [500.399, [{ ...fixAt(500), timeMs: timeOfFix(500 + 86_400) }]];
    expect((await trackOf([...each(1, 500), wild], 500.4)).durationS).toBe(500);
  });
});

describe('after a kill', () => {
  test('the launch offers the track, however often the offer is left', async () => {
    const phone = await recordingRig(100);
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

  test('Save ends the track at the last moment that it ran', async () => {
    const phone = await recordingRig(100);
    phone.wait(3600);
    await phone.launch().open();
    const endedAt = new Date(timeOfFix(100)).toISOString();
    expect(await phone.save()).toMatchObject({ durationS: 100, endedAt });
  });

  test('Resume counts no time or distance for the break', async () => {
    const phone = await recordingRig(100);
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
    const phone = await recordingRig(100);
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
    const phone = await recordingRig(100);
    phone.wait(4 * 3600);
    await phone.launch().wake();
    await phone.recorder.add(numberedFixes(4 * 3600 + 100, 60));
    await phone.launch().open();
    expect(phone.state().phase).toBe('interrupted');
    expect((await phone.save()).durationS).toBe(100);
  });

  test('the time offered is the time saved, also when only pressures came at the end', async () => {
    const phone = await recordingRig(100);
    phone.wait(1180);
    await phone.ride(20, { ...EMPTY_SAMPLE, pressureHpa: 900 });
    await phone.launch().open();
    expect(phone.state().elapsedS).toBe(1300);
    expect((await phone.save()).durationS).toBe(1300);
  });

  test('the time since the signal was lost is kept, with no sample at all', async () => {
    const phone = await recordingRig(100);
    for (let second = 0; second < 30; second++) {
      phone.wait(1);
      await phone.recorder.tick();
    }
    await phone.launch().open();
    expect([phone.state().elapsedS, (await phone.save()).durationS]).toEqual([130, 130]);
  });

  test('Discard removes the track, and one that fails leaves it on offer', async () => {
    const phone = await recordingRig(CHECKPOINT_ROWS);
    await phone.launch().open();
    phone.beforeSql = failOn(/DELETE FROM tracks/);
    await expect(phone.recorder.discard()).rejects.toBeDefined();
    expect(phone.state().phase).toBe('interrupted');

    phone.beforeSql = () => {};
    await phone.recorder.discard();
    expect(phone.state().phase).toBe('idle');
    expect((await phone.contents()).flat()).toEqual([]);
  });

  test('a task that wakes after the clock was set back begins a new segment', async () => {
    const phone = await recordingRig(100);
    phone.setClock(-300);
    await phone.launch().wake();
    await phone.ride(50);
    expect((await phone.save()).durationS).toBe(150);
  });

  test('the task adds nothing to a track that waits for Resume or Save', async () => {
    const phone = await recordingRig(30);
    await phone.launch().open();
    await phone.launch().wake();
    await phone.recorder.add(numberedFixes(500, 5));
    expect(phone.state().phase).toBe('interrupted');
    await phone.expectEveryFixStoredOnce();
  });

  test('a save that was cut short still ends at the time of Stop', async () => {
    const phone = await recordingRig(100);
    phone.wait(20);
    phone.beforeSql = failOn(/INTO points/);
    await expect(phone.recorder.save()).rejects.toBeDefined();
    phone.beforeSql = () => {};
    phone.wait(3600);
    await phone.launch().open();
    expect((await phone.save()).durationS).toBe(120);
  });
});

describe('checkpoints', () => {
  const FIXES = 4 * CHECKPOINT_ROWS + 30;
  const stored = async (phone) => [await phone.save(), await phone.rows('points')];
  let expected;
  beforeAll(async () => {
    expected = await stored(await recordingRig(FIXES));
  });

  function countJournalReads(phone) {
    const reads = { count: 0 };
    phone.beforeSql = (text) => (reads.count += /SELECT \* FROM journal/.test(text));
    return reads;
  }

  test('leave a relaunch and its save only the tail of the journal to read', async () => {
    const phone = await recordingRig(FIXES - 30);
    await phone.ride(30);
    const reads = countJournalReads(phone);
    await phone.launch().open();
    expect(phone.state()).toMatchObject({ elapsedS: FIXES, distanceM: expected[0].distanceM });
    expect(await stored(phone)).toEqual(expected);
    expect(reads.count).toBe(1);
  });

  test.each([
    ['lost', 'DELETE FROM checkpoints'],
    ['garbled', "UPDATE checkpoints SET json = '{\"pos'"],
    [
      'of an earlier estimator',
      `UPDATE checkpoints SET json = json_set(json, '$.estimator.version', ${ESTIMATOR_VERSION - 1})`,
    ],
    [
      'of release 1.1, with no version',
      "UPDATE checkpoints SET json = json_remove(json, '$.estimator.version')",
    ],
    ['of another shape', "UPDATE checkpoints SET json = json_set(json, '$.estimator', json('{}'))"],
    ['missing a point', 'DELETE FROM points WHERE position = 3'],
  ])('that are %s cost only time: the journal is enough', async (_, spoil) => {
    const phone = await recordingRig(FIXES);
    await phone.sql.execAsync(spoil);
    const reads = countJournalReads(phone);
    await phone.launch().open();
    expect(phone.state()).toMatchObject({ phase: 'interrupted', elapsedS: FIXES, distanceM: null });
    expect(reads.count).toBe(0);

    const shares = new Set();
    phone.recorder.state.subscribe(({ saveProgress }) => shares.add(saveProgress));
    expect(await stored(phone)).toEqual(expected);
    expect([...shares].slice(1)).toEqual([...shares].slice(1).sort());
    expect([shares.size > 10, shares.has(1)]).toEqual([true, true]);
  });

  test('that the disk refused are made up for by the next', async () => {
    const phone = await recordingRig(0);
    phone.beforeSql = failOn(/INTO checkpoints/);
    await phone.ride(3 * CHECKPOINT_ROWS);
    expect(phone.state().writeError).toBeNull();
    phone.beforeSql = () => {};
    await phone.ride(FIXES - 3 * CHECKPOINT_ROWS);
    expect(await phone.rows('checkpoints')).toHaveLength(1);
    expect(await stored(phone)).toEqual(expected);
  });

  test('a track found too short only by its save is kept, with the warning', async () => {
    const phone = await recordingRig(0);
    await phone.ride(FIXES, { accuracyM: 35, pressureHpa: null });
    await phone.sql.execAsync('DELETE FROM checkpoints');
    await phone.launch().open();
    expect(await phone.recorder.save()).toEqual({ trackId: null });
    expect(phone.state()).toMatchObject({
      phase: 'interrupted',
      isTooShort: true,
      hasSaveFailed: true,
    });
    await phone.expectEveryFixStoredOnce();
  });
});

describe('a full disk', () => {
  test('holds fixes in memory, says why, and writes them once there is room', async () => {
    const phone = await recordingRig(10);
    await phone.fillDisk();
    for (let batch = 0; batch < 30; batch++) await phone.ride(50);
    expect(phone.state().phase).toBe('recording');
    expect(explainFailure(phone.state().writeError)).toMatch(/Storage is full/);

    await phone.freeDisk();
    await phone.recorder.tick();
    await phone.recorder.tick();
    expect(phone.state().writeError).toBeNull();
    await phone.expectEveryFixStoredOnce();
  });

  test.each([
    ['its points', 0],
    ['its last fixes', 500],
  ])('fails a save with no room for %s, and the next Save has everything', async (_, heldFixes) => {
    const phone = await recordingRig(1000 - heldFixes);
    await phone.fillDisk();
    await phone.ride(heldFixes);
    await expect(phone.recorder.save()).rejects.toMatchObject({ code: 'SQLITE_FULL' });
    expect(phone.state()).toMatchObject({ phase: 'interrupted', hasSaveFailed: true });
    expect(await phone.tracks.list()).toEqual([]);

    phone.wait(600);
    await phone.freeDisk();
    expect(await phone.save()).toEqual(await (await recordingRig(1000)).save());
    expect(phone.state()).toMatchObject({ phase: 'idle', hasSaveFailed: false, writeError: null });
  });
});

test('fixes that a failed save left in memory are written once there is room', async () => {
  const phone = await recordingRig(10);
  await phone.fillDisk();
  await phone.ride(300);
  await expect(phone.recorder.save()).rejects.toBeDefined();
  await phone.freeDisk();
  await phone.recorder.tick();
  await phone.expectEveryFixStoredOnce();
});

describe('a locked database', () => {
  const lock = async (path) => {
    const other = connect(path);
    await other.execAsync('BEGIN IMMEDIATE');
    return () => other.execAsync('ROLLBACK');
  };

  test('holds fixes until the lock is gone', async () => {
    const path = inScratch('tracks.db');
    const phone = await recordingRig(10, { path });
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
    const { recorder, state } = createRig({ path });
    await recorder.open();
    const unlock = await lock(path);
    await expect(recorder.start()).rejects.toMatchObject({ code: 'SQLITE_BUSY' });
    expect(state().phase).toBe('idle');

    await unlock();
    await recorder.start();
    expect(state().phase).toBe('recording');
  });

  test('holds nothing in a runtime that never asks for the journal', async () => {
    const phone = await recordingRig(10);
    await phone.launch().wake();
    await phone.launch().add(numberedFixes(11, 5));
    await phone.recorder.open();
    await phone.expectEveryFixStoredOnce();
  });

  test('leaves no track behind, wherever Start fails', async () => {
    const phone = createRig();
    await phone.recorder.open();
    await phone.failEachCall(phone.recorder.start, async () =>
      expect(await phone.rows('tracks')).toEqual([]),
    );
  });

  test.each(['wake', 'open'])(
    'keeps a task’s fixes until %s can read the journal',
    async (next) => {
      const phone = await recordingRig(10);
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
    const phone = await recordingRig(1, { maxSamples: 40 });
    for (let second = 1; second < 100; second++) await phone.ride(1);
    expect(phone.state().phase).toBe('recording');
    await phone.save();

    const tracks = await savedTracks(phone, 3);
    expect(tracks.map(({ durationS }) => durationS)).toEqual([20, 40, 40]);
    expect(await phone.tracks.find('track 1')).toMatchObject({ placeName: 'Brig' });
    await phone.expectEveryFixStoredOnce();
  });

  test('ends after 100 hours if it holds half as many rows, also over a kill', async () => {
    const phone = await recordingRig(25, { maxSamples: 40 });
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

  test('is offered, and never saved unasked, if its own save was cut short', async () => {
    const phone = await recordingRig(39, { maxSamples: 40 });
    const cutShort = new Promise((resolve) => {
      let triesLeft = 2;
      phone.beforeSql = (text) => {
        if (text === 'ROLLBACK' && --triesLeft === 0) resolve();
        failOn(/INTO points/)(text);
      };
    });
    await phone.ride(1);
    await Promise.all([phone.ride(20), cutShort]);
    expect(await phone.tracks.list()).toEqual([]);

    phone.beforeSql = () => {};
    await phone.launch().open();
    expect(phone.state().phase).toBe('interrupted');
    expect((await phone.save()).id).toBe('track 2');
    expect(phone.state()).toMatchObject({ phase: 'interrupted', elapsedS: 40 });
    expect(await phone.tracks.list()).toHaveLength(1);
    expect(await phone.save()).toMatchObject({ id: 'track 1', durationS: 40 });
    expect(phone.state().phase).toBe('idle');
    await phone.expectEveryFixStoredOnce();
  });
});

test('the same fixes give the same track however they are batched, awaited or refused', async () => {
  const FIXES = 150;
  const stored = async (phone) => [await phone.save(), await phone.rows('points')];
  const expected = await stored(await recordingRig(FIXES));
  const batch = fc.record({
    size: fc.integer({ min: 0, max: 30 }),
    isAwaited: fc.boolean(),
    isRefused: fc.boolean(),
  });

  const property = fc.asyncProperty(fc.array(batch, { maxLength: 20 }), async (batches) => {
    const phone = await recordingRig(0);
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

test('a second on screen only writes, and reads nothing back', async () => {
  const rig = await recordingRig(20);
  await rig.recorder.tick();
  const statements = [];
  rig.beforeSql = (text) => statements.push(text);
  await rig.ride(1);
  await rig.recorder.tick();
  expect(rig.state().distanceM).toBeGreaterThan(100);
  expect(statements.filter((text) => text.startsWith('SELECT'))).toEqual([]);
});

test('Start, a fix every 10 s, a pause and Stop wait for the disk', async () => {
  const rig = await recordingRig(0);
  const synced = [];
  let event;
  rig.beforeSql = (text) => /synchronous = FULL/.test(text) && synced.push(event);
  for (event = 1; event <= 25; event++) await rig.ride(1);
  for (event of ['pause', 'save', 'start']) await rig.recorder[event]();
  expect([...new Set(synced)]).toEqual([10, 20, 'pause', 'save', 'start']);
});

test('Start and Resume take the reserve', async () => {
  const rig = createRig();
  const holdReserve = jest.spyOn(rig.database, 'holdReserve');
  await rig.recorder.open();
  await rig.recorder.start();
  await rig.launch().open();
  Object.assign(rig.database, { holdReserve });
  await rig.recorder.resume();
  expect(holdReserve).toHaveBeenCalledTimes(2);
});

test('fixes that come faster than the disk share one write, so no queue grows', async () => {
  const rig = await recordingRig(1);
  let [letWrite, commitCount] = [null, 0];
  const slowDisk = new Promise((resolve) => (letWrite = resolve));
  rig.beforeSql = (text) => text === 'COMMIT' && ++commitCount && slowDisk;
  const adding = [];
  for (let fix = 0; fix < 50; fix++) {
    adding.push(rig.ride(1));
    await new Promise(setImmediate);
  }
  letWrite();
  await Promise.all(adding);
  expect(commitCount).toBe(2);
  await rig.expectEveryFixStoredOnce();
});
