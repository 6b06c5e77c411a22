// One life of the app, in a process of its own: it recovers, records, saves, trims and deletes until it is
// killed. It prints what it is about to do and what was acknowledged, one JSON line each.
import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { existsSync, writeSync } from 'node:fs';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { createRecorder } from '../../services/recorder.js';
import { createRandom } from '../../simulation/random.js';
import { openStorage } from '../../storage/openStorage.js';
import { CHECKPOINT_ROWS } from '../../storage/trackBuilder.js';
import { createTrackLibrary } from '../../storage/trackLibrary.js';
import { meetDamage, whenCopied } from '../lib/damage.js';
import { aroundCalls, nodeFiles } from '../lib/nodeConnection.js';
import { acceptRecalculations, unlessRowsAreLost } from './damagePage.js';
import { numberedFixes, timeOfFix } from './numberedFixes.js';

// Stop discards a shorter track on purpose, which an audit could not tell from a loss.
const ENOUGH_FIXES = 15;
const ROLL_OVER_SAMPLES = 25;
// Long enough for points to settle, and be stored with the checkpoints.
const LATE_BATCH_FIXES = 4 * CHECKPOINT_ROWS;
const MOST_TRACKS = 5;
// Enough for the tables and a short track, but not for a long one.
const FEW_PAGES = 40;

const plan = JSON.parse(process.argv[2]);
const random = createRandom(plan.seed);
const chance = (share) => random.next() < share;
// Synchronous, so that a line is in the pipe before the step after it begins.
const report = (event) => writeSync(1, `${JSON.stringify(event)}\n`);

let writesLeft = null;
let fullConnection = null;
let isShortOfRoom = plan.target === 'copyingOnFullDisk';
let nextFix = plan.nextFix + plan.downtimeS;
let fixesInTrack = plan.unfinishedFixes ?? 0;

// On a phone every SQL call leaves the JavaScript thread, and other work runs in between.
async function callAndMaybeDie(call, sql) {
  await (chance(0.5) ? setTimeout(1) : setImmediate());
  const result = await call();
  const isWrite = /^(INSERT|REPLACE|UPDATE|DELETE)/.test(sql);
  if (isWrite && writesLeft && --writesLeft === 0) process.kill(process.pid, 'SIGKILL');
  return result;
}

const files = nodeFiles(plan.path, (connection) => aroundCalls(connection, callAndMaybeDie));
const database = openStorage({
  ...files,
  async connect(suffix) {
    const isNew = !existsSync(files.pathOf(suffix));
    const connection = await files.connect(suffix);
    if (isNew && isShortOfRoom) await connection.execAsync(`PRAGMA max_page_count = ${FEW_PAGES}`);
    return connection;
  },
  async remove(suffix) {
    await files.remove(suffix);
    await fullConnection?.execAsync('PRAGMA max_page_count = 1000000');
  },
});
const tracks = createTrackLibrary(database, { nameTrack: async () => null });
const recorder = createRecorder({
  database,
  library: {
    ...tracks,
    async save(build) {
      const isKept = await tracks.save(build);
      report({ saved: build?.key, end: 'rollingOver' });
      return isKept;
    },
  },
  now: () => timeOfFix(nextFix),
  newId() {
    if (phase() === 'recording') begin('rollingOver');
    fixesInTrack = 0;
    return randomUUID();
  },
  maxSamples: plan.target === 'rollingOver' ? ROLL_OVER_SAMPLES : undefined,
});
const phase = () => recorder.state.getState().phase;

function begin(activity) {
  report({ begin: activity });
  if (activity === plan.target) writesLeft ??= plan.afterWrites;
}

async function during(activity, job) {
  begin(activity);
  await job();
  report({ end: activity });
}

async function deliver(count) {
  const fixes = { first: nextFix, count };
  report({ offered: fixes });
  nextFix += count;
  fixesInTrack += count;
  const offeredMs = performance.now();
  await recorder.add(numberedFixes(fixes.first, count));
  assert.ifError(recorder.state.getState().writeError);
  report({ acknowledged: fixes, waitedMs: performance.now() - offeredMs });
}

async function record() {
  if (plan.target === 'checkpointing') await during(plan.target, () => deliver(LATE_BATCH_FIXES));
  for (let left = random.between(0, 10); left > 0 || fixesInTrack < ENOUGH_FIXES; left--) {
    await deliver(1);
  }
}

async function save() {
  const { trackId } = await recorder.save();
  assert(trackId, 'the track was discarded');
  // A full track whose save was cut short is offered next.
  if (phase() === 'interrupted') await save();
}

/** Woken by the location task, opened by the user, or one after the other. */
async function recover() {
  if (chance(0.4)) await recorder.wake();
  if (phase() !== 'recording' || chance(0.5)) await recorder.open();
  assert.equal(phase() === 'idle', plan.unfinishedFixes === null, `the launch is ${phase()}`);
  if (phase() !== 'interrupted') return;
  await (fixesInTrack >= ENOUGH_FIXES && chance(0.3) ? during('saving', save) : recorder.resume());
}

async function deleteOldest() {
  const trackKey = plan.savedKeys.shift();
  report({ deleting: trackKey });
  await tracks.remove({ key: trackKey });
  report({ deleted: trackKey });
}

async function trimOrRestore() {
  const key = plan.savedKeys.at(-1);
  const part = chance(0.3) ? null : { fromS: random.between(0, 4), toS: random.between(10, 3000) };
  report({ trimming: { key, part } });
  if (await tracks.trim({ key }, part).catch(unlessRowsAreLost)) report({ trimmed: { key, part } });
}

/** SQLite refuses to grow the file until a file is removed, which the reserve has to be. */
async function recordOnFullDisk() {
  await recorder.start();
  await database.holdReserve();
  await database.read(async (sql) => {
    await sql.execAsync('VACUUM; PRAGMA max_page_count = 1');
    fullConnection = sql;
  });
  await during('onFullDisk', async () => {
    while (!database.state.getState().isNearlyFull) await deliver(ENOUGH_FIXES);
    await record();
    await save();
  });
}

/** Any recording goes on meanwhile. A full disk leaves the new file little room, until Try again. */
async function copyFromDamagedFile() {
  await recorder.wake();
  await Promise.all([meetDamage(database), phase() === 'recording' && record()]);
  if (isShortOfRoom) {
    isShortOfRoom = false;
    await database.copyAgain();
    await whenCopied(database);
  }
  while (plan.unfinishedFixes !== null && phase() === 'idle') await setImmediate();
}

if (plan.target.startsWith('copying')) await during(plan.target, copyFromDamagedFile);
// The last life may have been killed while it copied.
await tracks.list();
await whenCopied(database);
await acceptRecalculations(tracks);
await during('resuming', recover);
if (plan.target === 'onFullDisk') await recordOnFullDisk();
if (plan.target === 'trimming') await during('trimming', trimOrRestore);
if (plan.target === 'recalculating') {
  const key = plan.savedKeys.at(-1);
  await during(plan.target, () => tracks.recalculate({ key }).catch(unlessRowsAreLost));
}
if (plan.target === 'deleting') await during('deleting', deleteOldest);
while (plan.savedKeys.length > MOST_TRACKS) await during('deleting', deleteOldest);
for (;;) {
  await during('recording', async () => {
    await recorder.start();
    await record();
  });
  if (plan.target !== 'rollingOver') await during('saving', save);
}
