import { sum } from 'd3-array';
import { yieldToUi } from '../utils/yieldToUi.js';
import { SECOND_MS } from '../utils/time.js';
import { buildTrack } from './buildTrack.js';
import { isUsableFix } from './conditioning/readings.js';
import { createLiveTrack } from './liveTrack.js';

async function readSegments(trackKey, journal) {
  const segments = (await journal.segments(trackKey)).map((row) => ({ ...row, samples: [] }));
  for await (const page of journal.pages(trackKey)) {
    for (const sample of page) segments[sample.segment].samples.push(sample);
  }
  return segments;
}

/** Turns a journal into a saved track. One too short to keep is removed, and gives false. */
export async function saveFromJournal(trackKey, { journal, tracks }) {
  // No name holds the samples, so they can be freed before the points are written.
  const built = await readSegments(trackKey, journal).then((segments) =>
    buildTrack(segments, { yieldToUi }),
  );
  await (built ? tracks.save(trackKey, built) : tracks.remove(trackKey));
  return built !== null;
}

/**
 * The live estimate and the time recorded. As in the saved track, a segment that a kill cut off
 * ends at its last fix. One that is still running counts up to `runningUntilMs`.
 */
export async function recallFromJournal(trackKey, { journal }, runningUntilMs) {
  const segments = await journal.segments(trackKey);
  const live = createLiveTrack();
  const lastFixesMs = [];
  let segment = null;
  for await (const page of journal.pages(trackKey)) {
    for (const sample of page) {
      if (sample.segment !== segment) live.startSegment();
      ({ segment } = sample);
      live.add(sample);
      if (isUsableFix(sample)) lastFixesMs[segment] = sample.timeMs;
    }
  }
  segments.at(-1).endMs ??= runningUntilMs;
  const elapsedMs = sum(segments, ({ startMs, endMs }, index) =>
    Math.max(0, (endMs ?? lastFixesMs[index] ?? startMs) - startMs),
  );
  return { live, elapsedS: elapsedMs / SECOND_MS };
}
