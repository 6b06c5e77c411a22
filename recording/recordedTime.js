import { SECOND_MS } from '../utils/time.js';

// Charts and trims count in recorded seconds, which leave out the pauses before each Resume. A
// track's `segmentStarts` are `{ segment, timeMs, recordedS }`. A jump needs none: time runs on.

export function recordedSOf(segmentStarts, { segment, timeMs }) {
  const start = segmentStarts.findLast((each) => each.segment <= segment);
  return start.recordedS + (timeMs - start.timeMs) / SECOND_MS;
}

/** The clock times of a part of a track. */
export function timesOfPart(segmentStarts, { fromS, toS }) {
  const first = segmentStarts.findLastIndex(({ recordedS }) => recordedS <= fromS);
  const kept = segmentStarts.slice(first).filter(({ recordedS }) => recordedS < toS);
  const clockMs = ({ timeMs, recordedS }, atS) =>
    timeMs + Math.round((atS - recordedS) * SECOND_MS);
  const startedAtMs = clockMs(kept[0], fromS);
  return {
    startedAtMs,
    endedAtMs: clockMs(kept.at(-1), toS),
    segmentStarts: [{ ...kept[0], timeMs: startedAtMs, recordedS: fromS }, ...kept.slice(1)],
  };
}
