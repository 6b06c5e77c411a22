import { SECOND_MS } from '../utils/time.js';
import { CLEANING } from './conditioning/stages.js';
import { ROWS, entryOf, isTime } from './conditioning/time/rows.js';
import {
  addEntry,
  createTimeline,
  endTimeline,
  readTimeline,
} from './conditioning/time/timeline.js';
import { createWindow, slide } from './conditioning/window.js';
import { copyState } from './copyState.js';
import { addRows, createTally, statsOf } from './tally.js';

// Goes up with any change to what a stage keeps or gives. A checkpoint of another is set aside.
export const ESTIMATOR_VERSION = 3;
// The live figures are those of the track if it were stopped now, which costs too much for every fix.
const PREVIEW_MS = 5 * SECOND_MS;

const STAGES = { rows: ROWS, ...CLEANING };

const nothingSettled = () => ({ points: [], heights: [] });

/** Takes a segment's entries, in time order, through every stage. With `endMs` they are its last. */
function pass({ segment, tally }, { entries, endMs = null }, settled) {
  const isEnd = endMs !== null;
  let rows = entries;
  for (const name in STAGES) rows = slide(segment[name], STAGES[name], rows, isEnd);
  if (rows.length || isEnd)
    addRows(tally, { startMs: segment.timeline.startMs, rows, endMs }, settled);
}

/** The live figures of a state that may be used up. */
function previewOf({ segment, tally }) {
  if (segment) pass({ segment, tally }, endTimeline(segment.timeline, null), nothingSettled());
  const stats = tally.segmentStarts.length ? statsOf(tally) : {};
  const { distanceM = 0, ascentM = null, descentM = null, maxSpeedMs = null } = stats;
  const { isTooShort, durationS } = tally;
  const altitudes = tally.sparkline.map(({ y }) => y);
  return { distanceM, ascentM, descentM, maxSpeedMs, altitudes, isTooShort, durationS };
}

/**
 * Turns samples into a track, a window at a time, so that no call's cost grows with the outing.
 * It goes on from a `checkpoint()` exactly as the estimator that gave it would have.
 */
export function createEstimator(checkpoint) {
  const state = copyState(checkpoint) ?? {
    version: ESTIMATOR_VERSION,
    endedMs: 0,
    segment: null,
    tally: createTally(),
  };
  let [latestMs, preview] = [0, null];
  let settled = nothingSettled();

  /** With null for a Stop that was never tapped, the segment ends at its last sample. */
  function endSegment(stopMs) {
    if (!state.segment) return;
    const { timeline } = state.segment;
    const rest = endTimeline(timeline, isTime(stopMs) ? Math.round(stopMs) : null);
    pass(state, rest, settled);
    state.endedMs += rest.endMs - timeline.startMs;
    state.segment = null;
    preview = null;
  }

  return {
    beginSegment(startMs) {
      endSegment(null);
      state.segment = { timeline: createTimeline(isTime(startMs) ? Math.round(startMs) : 0) };
      for (const name in STAGES) state.segment[name] = createWindow();
    },
    endSegment,

    add(sample) {
      if (!isTime(sample.timeMs)) return;
      const entry = entryOf(sample);
      const entries = addEntry(state.segment.timeline, entry);
      if (entries.length) pass(state, { entries }, settled);
      latestMs = entry.timeMs;
    },

    /** The time recorded so far, when the phone's clock reads `phoneMs`. */
    elapsedS(phoneMs) {
      const timeline = state.segment?.timeline;
      const runningMs = timeline ? readTimeline(timeline, phoneMs).endMs - timeline.startMs : 0;
      return (state.endedMs + runningMs) / SECOND_MS;
    },

    /** The `{ points, heights }` that have become final since the last call. */
    takeSettled() {
      const taken = settled;
      settled = nothingSettled();
      return taken;
    },

    /** Plain JSON of a bounded size. It leaves out what `takeSettled` has yet to give. */
    checkpoint: () => copyState(state),
    /** `{ distanceM, ascentM, descentM, maxSpeedMs, altitudes, isTooShort, durationS }` */
    live() {
      if (!(Math.abs(latestMs - preview?.timeMs) < PREVIEW_MS))
        preview = { timeMs: latestMs, figures: previewOf(copyState(state)) };
      return preview.figures;
    },
    /** Once the last segment has ended. Null for a track that is too short. */
    stats: () => (state.tally.isTooShort ? null : statsOf(state.tally)),
  };
}
