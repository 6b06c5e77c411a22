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

/**
 * Feeds a journal to the estimator a step at a time, from the last checkpoint in `output` on, and
 * stores there what has settled. `part` is a trim's `{ fromS, toS }`.
 */
export async function openTrackBuilder(journal, output, part) {
  const stored = await output.loadCheckpoint();
  const checkpoint = stored?.estimator.version === ESTIMATOR_VERSION ? stored : FIRST_CHECKPOINT;
  const estimator = createEstimator(checkpoint.estimator, part);
  const overview = checkpoint.overview ?? createOverviewDraft();
  let { position, begunCount, counts } = checkpoint;
  let isInSegment = begunCount > 0;
  let checkpointPosition = position;
  let unstored = { points: [], heights: [] };

  const current = () => journal.segments[begunCount - 1];

  function endSegment() {
    if (isInSegment) estimator.endSegment(current().endMs);
    isInSegment = false;
  }

  function beginSegmentsUpTo(segment) {
    while (journal.segments[begunCount]?.segment <= segment) {
      endSegment();
      begunCount += 1;
      estimator.beginSegment(current().startMs);
      isInSegment = true;
    }
  }

  function takeRows() {
    const { points, heights } = estimator.takeSettled();
    addToOverview(overview, { points, heights });
    unstored = {
      points: unstored.points.concat(points),
      heights: unstored.heights.concat(heights),
    };
    return { ...unstored, first: counts };
  }

  return {
    rowsLeft: () => journal.rowCount() - position,
    live: () => ({ ...estimator.live(), elapsedS: estimator.elapsedS(current().endMs) }),

    /** False once there is nothing more to take in. */
    async step() {
      if (position >= journal.rowCount()) {
        beginSegmentsUpTo(Infinity);
        if (!isInSegment || !current().isClosed) return false;
        // Together with the last page, this would hold up a tap.
        await yieldToUi();
        endSegment();
        return false;
      }
      const { rows, next } = await journal.page(position, STEP_ROWS);
      for (const row of rows) {
        beginSegmentsUpTo(row.segment);
        estimator.add(row);
      }
      position = next;
      return true;
    },

    async storeIfDue() {
      if (!passesCheckpoint(checkpointPosition, position)) return;
      checkpointPosition = position;
      // A checkpoint must not be ahead of what a kill would leave of the journal.
      await journal.write();
      const rows = takeRows();
      const next = {
        points: counts.points + rows.points.length,
        heights: counts.heights + rows.heights.length,
      };
      await output.store(rows, {
        position,
        begunCount,
        counts: next,
        estimator: estimator.checkpoint(),
        overview,
      });
      [counts, unstored] = [next, { points: [], heights: [] }];
    },

    /** After the last step. False for a track too short to keep. */
    async finish() {
      endSegment();
      const stats = estimator.stats();
      if (!stats) return false;
      // Together with the segment's end, the overview would hold up a tap.
      await yieldToUi();
      const rows = takeRows();
      await output.finish(rows, stats, overviewOf(overview, stats.segmentStarts));
      return true;
    },
  };
}

/** Builds all that is left of a track. `onProgress` hears the share done, if there is much to do. */
export async function finishTrack(journal, output, { part, onProgress } = {}) {
  const builder = await openTrackBuilder(journal, output, part);
  const rowCount = builder.rowsLeft();
  while (await builder.step()) {
    await builder.storeIfDue();
    if (rowCount > QUICK_ROWS) onProgress?.(1 - builder.rowsLeft() / rowCount);
  }
  return builder.finish();
}
