import {
  copyPipeline,
  createPipeline,
  endPipeline,
  feedPipeline,
} from './conditioning/pipeline.js';
import { entryOf, isTime } from './conditioning/time/rows.js';
import { createLiveFigures } from './liveFigures.js';
import { addRows, copyTally, createTally, statsOf } from './tally.js';

const nothingSettled = () => ({ points: [], heights: [] });

const copyOf = ({ segment, pipeline, tally }) => ({
  segment,
  pipeline: pipeline && copyPipeline(pipeline),
  tally: copyTally(tally),
});

function tallyRows({ segment, pipeline, tally }, part, settled) {
  addRows(tally, { index: segment, startMs: pipeline.timeline.startMs, ...part }, settled);
}

/** Gives the last of the segment's rows. */
function close(state, stopMs, settled) {
  if (!state.pipeline) return [];
  const end = endPipeline(state.pipeline, isTime(stopMs) ? Math.round(stopMs) : null);
  tallyRows(state, end, settled);
  state.pipeline = null;
  return end.rows;
}

/**
 * Turns samples into a track, a window at a time, so that no call's cost grows with the outing.
 * It goes on from a `checkpoint()` exactly as the estimator that gave it would have.
 * `trim` is `{ fromS, toS }` in recorded time, and keeps only that part.
 */
export function createEstimator(checkpoint, trim) {
  const state = checkpoint
    ? copyOf(checkpoint)
    : { segment: -1, pipeline: null, tally: createTally(trim ?? {}) };
  let settled = nothingSettled();

  const liveFigures = createLiveFigures(() => {
    const stopped = copyOf(state);
    const rows = close(stopped, null, nothingSettled());
    const { stats, sparkline, isTooShort, durationS } = stopped.tally;
    const { distanceM = 0, ascentM = null, descentM = null } = stats ? statsOf(stopped.tally) : {};
    const paceMps = rows.findLast(({ isFix }) => isFix)?.speedMps ?? 0;
    const altitudes = sparkline.extremes;
    return { distanceM, ascentM, descentM, altitudes, isTooShort, durationS, paceMps };
  });

  /** With null for a Stop that was never tapped, the segment ends at its last sample. */
  function endSegment(stopMs) {
    close(state, stopMs, settled);
    liveFigures.reset();
  }

  return {
    beginSegment(startMs) {
      endSegment(null);
      state.segment += 1;
      state.pipeline = createPipeline(isTime(startMs) ? Math.round(startMs) : 0);
    },
    endSegment,

    add(sample) {
      if (!isTime(sample.timeMs)) return;
      const entry = entryOf(sample);
      const rows = feedPipeline(state.pipeline, entry);
      if (rows.length || state.tally.segment) tallyRows(state, { rows }, settled);
      liveFigures.add(entry);
    },

    /** The `{ points, heights }` that have become final since the last call. */
    takeSettled() {
      const taken = settled;
      settled = nothingSettled();
      return taken;
    },

    /** Plain JSON of a bounded size. It leaves out what `takeSettled` has yet to give. */
    checkpoint: () => copyOf(state),
    /** `{ distanceM, ascentM, descentM, altitudes, isTooShort, durationS }` */
    live: liveFigures.read,
    /** Once the last segment has ended. Null for a track that is too short. */
    stats: () => (state.tally.isTooShort ? null : statsOf(state.tally)),
  };
}
