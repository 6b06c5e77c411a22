import { HEIGHT_WINDOW, estimateHeights } from './height/heights.js';
import { MOTION } from './motion/motion.js';
import { ROWS } from './time/rows.js';
import { addEntry, copyTimeline, createTimeline, endTimeline } from './time/timeline.js';
import { copyWindow, createWindow, slide } from './window.js';

// One segment's way from samples to rows of `{ timeMs, isFix, lat, lon, altM, speedMps, … }`.

const HEIGHTS = {
  ...HEIGHT_WINDOW,
  settle(rows, window) {
    const { altsM, sources, state } = estimateHeights(rows, window);
    const settled = altsM.map((altM, index) => {
      const { timeMs, isFix, lat, lon, accuracyM, speedMps } = rows[window.from + index];
      return {
        timeMs,
        isFix,
        lat,
        lon,
        accuracyM,
        speedMps,
        altM,
        source: sources[index],
      };
    });
    return { settled, state };
  },
};
const STAGES = [ROWS, MOTION, HEIGHTS];

export const createPipeline = (startMs) => ({
  timeline: createTimeline(startMs),
  windows: STAGES.map(createWindow),
});

export const copyPipeline = ({ timeline, windows }) => ({
  timeline: copyTimeline(timeline),
  windows: windows.map(copyWindow),
});

const through = ({ windows }, entries, isEnd) =>
  STAGES.reduce((rows, stage, index) => slide(windows[index], stage, rows, isEnd), entries);

/** Gives the rows that this entry makes final. */
export const feedPipeline = (pipeline, entry) =>
  through(pipeline, addEntry(pipeline.timeline, entry), false);

/** Gives all the remaining rows, and the segment's end on their clock. */
export function endPipeline(pipeline, stopMs) {
  const { entries, endMs } = endTimeline(pipeline.timeline, stopMs);
  return { rows: through(pipeline, entries, true), endMs };
}
