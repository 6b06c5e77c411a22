import { Mutex } from 'async-mutex';
import { yieldToUi } from '../utils/yieldToUi.js';
import { ESTIMATOR_VERSION, createEstimator } from './estimator.js';
import { addToOverview, createOverviewDraft, overviewOf } from './overview.js';

// The estimator gets through this many rows in a frame or two. Reading the next lets taps in.
const STEP_ROWS = 120;
// Stop and a relaunch have at most this many rows to catch up on.
export const CHECKPOINT_ROWS = 600;
// This many take a moment. More are left only where a checkpoint is missing.
export const QUICK_ROWS = 2 * CHECKPOINT_ROWS;

export const passesCheckpoint = (fromRow, toRow) =>
  Math.floor(toRow / CHECKPOINT_ROWS) > Math.floor(fromRow / CHECKPOINT_ROWS);

const FIRST_CHECKPOINT = { position: 0, begunCount: 0, counts: { points: 0, heights: 0 } };

/** Feeds a journal to the estimator from the last checkpoint in `output` on, and stores what settles. */
async function openBuild(journal, output) {
  const stored = await output.loadCheckpoint();
  const checkpoint = stored?.estimator.version === ESTIMATOR_VERSION ? stored : FIRST_CHECKPOINT;
  const estimator = createEstimator(checkpoint.estimator);
  const overview = checkpoint.overview ?? createOverviewDraft();
  const { segments } = journal;
  let { position, begunCount, counts } = checkpoint;
  let unstored = { points: [], heights: [] };

  function beginSegmentsUpTo(segment) {
    for (; segments[begunCount]?.segment <= segment; begunCount++) {
      estimator.endSegment(segments[begunCount - 1]?.endMs);
      estimator.beginSegment(segments[begunCount].startMs);
    }
  }

  function takeRows() {
    const settled = estimator.takeSettled();
    addToOverview(overview, settled);
    for (const name in settled) unstored[name] = unstored[name].concat(settled[name]);
    return { ...unstored, first: counts };
  }

  async function storeCheckpoint() {
    // It must not be ahead of what a kill would leave of the journal.
    if (journal.unwrittenCount()) await journal.write();
    const rows = takeRows();
    const next = {
      points: counts.points + rows.points.length,
      heights: counts.heights + rows.heights.length,
    };
    const reached = { position, begunCount, counts: next, overview };
    await output.store(rows, { ...reached, estimator: estimator.checkpoint() });
    [counts, unstored] = [next, { points: [], heights: [] }];
  }

  async function catchUp(onProgress) {
    const [first, rowsLeft] = [position, journal.rowCount() - position];
    while (position < journal.rowCount()) {
      const { rows, next } = await journal.page(position, STEP_ROWS);
      for (const row of rows) {
        beginSegmentsUpTo(row.segment);
        estimator.add(row);
      }
      const isDue = passesCheckpoint(position, next);
      position = next;
      // What cannot be stored now goes with the next checkpoint.
      if (isDue) await storeCheckpoint().catch(() => {});
      if (rowsLeft > QUICK_ROWS) onProgress?.((position - first) / rowsLeft);
    }
    beginSegmentsUpTo(Infinity);
  }

  return {
    catchUp,

    /** The live figures. Null if they would take more than `mostRows` rows to work out. */
    async figures(mostRows) {
      if (journal.rowCount() - position > mostRows) return null;
      await catchUp();
      return { ...estimator.live(), elapsedS: estimator.elapsedS(segments.at(-1).endMs) };
    },

    /** False for a track too short to keep. `onProgress` hears the share done, if much is left. */
    async finish(onProgress) {
      await catchUp(onProgress);
      // Run together, these steps would hold up a tap.
      await yieldToUi();
      estimator.endSegment(segments.at(-1)?.endMs);
      const stats = estimator.stats();
      if (!stats) return false;
      await yieldToUi();
      await output.finish(takeRows(), stats, overviewOf(overview, stats.segmentStarts));
      return true;
    },
  };
}

/** One build, kept in memory from Start to Stop. After a failure it is opened afresh. */
export function createTrackBuilder(journal, output) {
  const turns = new Mutex();
  let idle = null;
  const inTurn = (name) => (value) =>
    turns.runExclusive(async () => {
      const build = idle ?? (await openBuild(journal, output));
      idle = null;
      const result = await build[name](value);
      idle = build;
      return result;
    });
  return { catchUp: inTurn('catchUp'), figures: inTurn('figures'), finish: inTurn('finish') };
}

export const finishTrack = async (journal, output, { onProgress } = {}) =>
  (await openBuild(journal, output)).finish(onProgress);
