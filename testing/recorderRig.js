import { numberedFixes, timeOfFix } from '../scripts/faults/numberedFixes.js';
import { aroundCalls, openNodeConnection, storageOn } from '../scripts/lib/nodeConnection.js';
import { createRecorder } from '../services/recorder.js';
import { createTrackLibrary } from '../storage/trackLibrary.js';
import { SECOND_MS } from '../utils/time.js';

const connections = [];
afterEach(() => Promise.all(connections.splice(0).map((connection) => connection.closeAsync())));

export function connect(path) {
  connections.push(openNodeConnection(path));
  return connections.at(-1);
}

// Overviews are left out, since one that is missing is made again.
const TABLES = ['tracks', 'segments', 'journal', 'points', 'heights', 'checkpoints'];

/**
 * A recorder and its storage on a bike ride. `launch` replaces the recorder, as a kill does, and
 * keeps the storage. `open(watched)` may give a database in place of the plain one.
 */
export function createRig({ path, maxSamples, open } = {}) {
  const delivered = [];
  let second = 0;
  let clockAheadMs = 0;
  let idCount = 0;
  const sql = open ? null : connect(path);
  const watched = (connection) =>
    aroundCalls(connection, async (call, text) => {
      await rig.beforeSql(text);
      return call();
    });

  const rig = {
    sql,
    beforeSql: () => {},
    state: () => rig.recorder.state.getState(),
    wait: (seconds) => (second += seconds),
    setClock: (bySeconds) => (clockAheadMs += bySeconds * SECOND_MS),

    launch() {
      const database = open ? open(watched) : storageOn(watched(sql));
      Object.assign(rig, {
        database,
        tracks: createTrackLibrary(database, { nameTrack: async () => 'Brig' }),
      });
      rig.recorder = createRecorder({
        database,
        library: rig.tracks,
        now: () => timeOfFix(second) + clockAheadMs,
        newId: () => `track ${++idCount}`,
        maxSamples,
      });
      return rig.recorder;
    },

    /** The next seconds' fixes, in one batch. */
    ride(seconds, change) {
      const fixes = numberedFixes(second + 1, seconds).map((fix) => ({
        ...fix,
        ...change,
        timeMs: fix.timeMs + clockAheadMs,
      }));
      second += seconds;
      delivered.push(...fixes);
      return rig.recorder.add(fixes);
    },

    async save() {
      return rig.tracks.find((await rig.recorder.save()).trackId);
    },

    /** Every listed track, in full. */
    saved: async () => Promise.all((await rig.tracks.list()).map(({ id }) => rig.tracks.find(id))),

    /** Starts, rides and saves. */
    async record(seconds) {
      await rig.recorder.open();
      await rig.recorder.start();
      await rig.ride(seconds);
      return rig.save();
    },

    rows: (table) => rig.database.read((each) => each.getAllAsync(`SELECT * FROM ${table}`)),
    contents: () => Promise.all(TABLES.map(rig.rows)),

    async pointsOf(track) {
      const pages = [];
      for await (const page of rig.tracks.pagesOf(track)) pages.push(page);
      return pages.flat();
    },

    async expectEveryFixStoredOnce() {
      expect(await rig.rows('journal')).toMatchObject(delivered);
    },

    /** Fails the job from each of its SQL calls on, until it gets through. Gives how many there are. */
    async failEachCall(job, afterFailure) {
      for (let calls = 0; ; calls++) {
        let callsLeft = calls;
        rig.beforeSql = (text) =>
          text !== 'ROLLBACK' && callsLeft-- <= 0 && Promise.reject(new Error('It failed'));
        const [{ status }] = await Promise.allSettled([job()]);
        rig.beforeSql = () => {};
        if (status === 'fulfilled') return calls;
        await afterFailure();
      }
    },

    /** SQLite then refuses to grow the file, as on a full disk. */
    fillDisk: () => sql.execAsync('PRAGMA max_page_count = 1'),
    freeDisk: () => sql.execAsync('PRAGMA max_page_count = 1000000'),
  };
  rig.launch();
  return rig;
}

export async function recordingRig(seconds, options) {
  const rig = createRig(options);
  await rig.recorder.open();
  await rig.recorder.start();
  await rig.ride(seconds);
  return rig;
}
