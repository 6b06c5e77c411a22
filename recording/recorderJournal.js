import { breathe } from '../utils/breathe.js';
import { SECOND_MS } from '../utils/time.js';
import { buildTrack } from './buildTrack.js';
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
    buildTrack(segments, { breathe }),
  );
  await (built ? tracks.save(trackKey, built) : tracks.remove(trackKey));
  return built !== null;
}

/** The live estimate, and the time recorded, as they stood at the journal's last sample. */
export async function recallFromJournal(trackKey, { journal }) {
  const live = createLiveTrack();
  const spans = [];
  for await (const page of journal.pages(trackKey)) {
    for (const sample of page) {
      if (sample.segment !== spans.at(-1)?.segment) {
        live.startSegment();
        spans.push({ segment: sample.segment, fromMs: sample.timeMs });
      }
      live.add(sample);
      spans.at(-1).toMs = sample.timeMs;
    }
  }
  const elapsedMs = spans.reduce((sum, { fromMs, toMs }) => sum + Math.max(0, toMs - fromMs), 0);
  return { live, elapsedS: elapsedMs / SECOND_MS };
}
