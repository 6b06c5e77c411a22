import { Mutex } from 'async-mutex';
import { ESTIMATOR_VERSION, createEstimator } from '../recording/estimator.js';
import { addToOverview, createOverviewDraft } from '../recording/overview.js';
import { yieldToUi } from '../utils/yieldToUi.js';
import { heightRows, pointRows } from './rowTable.js';
import { readTrack } from './trackRow.js';

// The estimator gets through this many rows in a frame or two. Reading the next lets taps in.
const STEP_ROWS = 120;
// Stop and a relaunch have at most this many rows to catch up on.
export const CHECKPOINT_ROWS = 600;
// This many take a moment. More are left only where a checkpoint is missing.
export const QUICK_ROWS = 2 * CHECKPOINT_ROWS;

export const passesCheckpoint = (fromRow, toRow) =>
  Math.floor(toRow / CHECKPOINT_ROWS) > Math.floor(fromRow / CHECKPOINT_ROWS);

const FIRST_RANGE = { pointsFrom: 0, pointsTo: 0, heightsFrom: 0, heightsTo: 0 };

function hasAll(table) {
  const [from, to] = ['From', 'To'].map((end) => `(json ->> '$.range.${table}${end}')`);
  return `${to} - ${from} = (SELECT count(*) FROM ${table}
    WHERE trackKey = checkpoints.trackKey AND position >= ${from} AND position < ${to})`;
}
const CHECKPOINT = `SELECT json FROM checkpoints WHERE trackKey = ? AND json_valid(json)
  AND json ->> '$.estimator.version' = ? AND ${hasAll('points')} AND ${hasAll('heights')}`;

/** Null unless it is this estimator's, and none of its rows stayed behind in a damaged file. */
export const readCheckpoint = (sql, key) => sql.getFirstAsync(CHECKPOINT, [key, ESTIMATOR_VERSION]);

/**
 * Feeds a journal to the estimator from its last checkpoint on, and stores the points and heights
 * that settle. Given an empty `range` of positions, it starts afresh and stores them there.
 */
export function createTrackBuilder(database, journal, range) {
  const { segments, key } = journal;
  const turns = new Mutex();
  // `build` is what a checkpoint holds besides the estimator.
  let estimator, build, unstored;

  async function open() {
    const stored = !range && (await database.read((sql) => readCheckpoint(sql, key())));
    const nothing = { position: 0, begunCount: 0, draft: createOverviewDraft() };
    build = stored ? JSON.parse(stored.json) : { ...nothing, range: range ?? FIRST_RANGE };
    [estimator, unstored] = [createEstimator(build.estimator), []];
  }

  function beginSegmentsUpTo(segment) {
    for (; segments[build.begunCount]?.segment <= segment; build.begunCount++) {
      estimator.endSegment(segments[build.begunCount - 1]?.endMs);
      estimator.beginSegment(segments[build.begunCount].startMs);
    }
  }

  async function storeCheckpoint() {
    // It must not be ahead of what a kill would leave of the journal.
    if (journal.unwrittenCount()) await journal.write();
    unstored.push(estimator.takeSettled());
    addToOverview(build.draft, unstored.at(-1));
    const points = unstored.flatMap((settled) => settled.points);
    const heights = unstored.flatMap((settled) => settled.heights);
    const { pointsTo, heightsTo } = build.range;
    const ends = { pointsTo: pointsTo + points.length, heightsTo: heightsTo + heights.length };
    const next = { ...build, range: { ...build.range, ...ends } };
    const json = JSON.stringify({ ...next, estimator: estimator.checkpoint() });
    async function write(sql) {
      await readTrack(sql, key());
      await pointRows.write(sql, key(), pointsTo, points);
      await heightRows.write(sql, key(), heightsTo, heights);
      await sql.runAsync('REPLACE INTO checkpoints VALUES (?, ?, ?)', [key(), next.position, json]);
    }
    await database.write(write, { isSynced: false });
    [build, unstored] = [next, []];
  }

  async function catchUp({ mostRows, onProgress }) {
    if (!estimator) await open();
    const [first, rowsLeft] = [build.position, journal.rowCount() - build.position];
    if (rowsLeft > mostRows) return false;
    while (build.position < journal.rowCount()) {
      const { rows, next } = await journal.page(build.position, STEP_ROWS);
      for (const row of rows) {
        beginSegmentsUpTo(row.segment);
        estimator.add(row);
      }
      const isDue = passesCheckpoint(build.position, next);
      build.position = next;
      // What cannot be stored now goes with the next checkpoint.
      if (isDue) await storeCheckpoint().catch(() => {});
      if (rowsLeft > QUICK_ROWS) onProgress?.((next - first) / rowsLeft);
    }
    beginSegmentsUpTo(Infinity);
    return true;
  }

  async function figures(mostRows) {
    if (!(await catchUp({ mostRows }))) return null;
    return { ...estimator.live(), elapsedS: estimator.elapsedS(segments.at(-1).endMs) };
  }

  async function finish(onProgress) {
    await catchUp({ onProgress });
    // Run together, these steps would hold up a tap.
    await yieldToUi();
    estimator.endSegment(segments.at(-1).endMs);
    const stats = estimator.stats();
    await yieldToUi();
    if (stats) await storeCheckpoint();
    return stats && { ...build, key: key(), stats };
  }

  return {
    catchUp: () => turns.runExclusive(() => catchUp({})),
    /** The live figures. Null if they would take more than `mostRows` rows to work out. */
    figures: (mostRows) => turns.runExclusive(() => figures(mostRows)),
    /**
     * What `saveBuild` takes, or null for a track too short to keep. `onProgress` hears the share
     * done, if much is left. Whatever follows starts from what is stored.
     */
    finish: (onProgress) =>
      turns.runExclusive(() => finish(onProgress).finally(() => (estimator = null))),
  };
}
