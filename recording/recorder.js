import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { formatDateTime } from '../utils/format.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { createLiveTrack } from './liveTrack.js';
import { recallFromJournal, saveFromJournal } from './recorderJournal.js';

// 100 hours even if every fix and every pressure takes a row of its own. Saving holds the whole
// journal in memory, so at this size the track is saved and recording goes on in a new one.
export const MAX_SAMPLES = 720_000;
// A fix costs far more to save than a pressure, so half that size is enough once this has passed.
const LONGEST_TRACK_MS = 100 * HOUR_MS;
// A task that wrote this recently with no screen open is still running.
const TASK_ALIVE_MS = 2 * MINUTE_MS;
// A task that wakes after a longer silence was not running in between, so that time is left out.
const TASK_RESTARTED_MS = 10 * MINUTE_MS;
// After this long the outing is probably over, and what follows may be the drive home. The user decides.
const ABANDONED_MS = 3 * HOUR_MS;
// Bounds the cost of each retry, however many samples a full disk has left waiting.
const WRITE_BATCH = 600;

const NO_TRACK = {
  trackName: null,
  elapsedS: 0,
  distanceM: 0,
  altitudes: [],
  isTooShort: true,
  hasSaveFailed: false,
};

/**
 * The recorder. Its `phase` is 'closed' until the journal has been looked at, then 'idle',
 * 'recording', 'saving', or 'interrupted' for a track that waits for Resume or Save.
 * `onSavedAside` gets the id when a track other than the current one has been saved.
 * Commands take turns, and one that no longer fits the phase when its turn comes does nothing.
 */
export function createRecorder({
  journal,
  tracks,
  now,
  newId,
  onSavedAside,
  maxSamples = MAX_SAMPLES,
}) {
  const stores = { journal, tracks };
  const state = createStore(() => ({ phase: 'closed', writeError: null, ...NO_TRACK }));
  const turns = new Mutex();
  const isIn = (...phases) => phases.includes(state.getState().phase);
  const command = (phases, job) => () => turns.runExclusive(() => (isIn(...phases) ? job() : null));

  let track = null;
  let live = null;
  let unwritten = [];
  let stoppedMs = null;
  let timedUntilMs = 0;
  let isAttended = false;
  let wokenMs = null;

  // Out of turn, so that fixes keep being written. If it fails, the next launch saves it.
  const saveAside = ({ key, id }) =>
    void saveFromJournal(key, stores).then(
      () => onSavedAside?.(id),
      () => {},
    );

  const isFull = ({ sampleCount, startMs }) =>
    sampleCount >= (now() - startMs < LONGEST_TRACK_MS ? maxSamples : maxSamples / 2);

  function publish(change) {
    const figures = live && {
      distanceM: live.distanceM(),
      altitudes: live.altitudes(),
      isTooShort: live.pointCount() < 2,
    };
    state.setState({ ...figures, ...change });
  }

  /**
   * Brings the timer and the live figures up to date, for a screen that shows them. The timer adds
   * up forward steps, so a clock that is set back does not rewind it.
   */
  function tick() {
    if (!isIn('recording')) return;
    const [fromMs, toMs] = [timedUntilMs, now()];
    timedUntilMs = toMs;
    publish({ elapsedS: state.getState().elapsedS + Math.max(0, toMs - fromMs) / SECOND_MS });
  }

  function record(change) {
    [timedUntilMs, stoppedMs] = [now(), null];
    publish({ phase: 'recording', trackName: track.name, ...change });
  }

  async function beginTrack() {
    const startMs = now();
    const begun = { id: newId(), name: formatDateTime(startMs), startMs };
    track = { ...begun, key: await journal.begin(begun), segment: 0, sampleCount: 0 };
    live = createLiveTrack();
    live.startSegment();
    record({ elapsedS: 0 });
  }

  async function beginSegment(startMs) {
    await journal.beginSegment(track.key, { segment: track.segment + 1, startMs });
    track.segment += 1;
    live?.startSegment();
  }

  async function writeWaiting() {
    while (unwritten.length) {
      const batch = unwritten.slice(0, WRITE_BATCH);
      const rows = batch.map((sample) => ({ ...sample, segment: track.segment }));
      await journal.append(track.key, rows, isAttended ? null : now());
      unwritten.splice(0, batch.length);
      track.sampleCount += batch.length;
    }
    if (state.getState().writeError) state.setState({ writeError: null });
  }

  async function closeSegment() {
    await writeWaiting();
    await journal.closeSegment(track.key, stoppedMs);
  }

  const flush = command(['recording', 'interrupted'], async () => {
    try {
      await writeWaiting();
      if (!isFull(track) || !isIn('recording')) return;
      const full = track;
      await beginTrack();
      saveAside(full);
    } catch (writeError) {
      state.setState({ writeError });
    }
  });

  /** Picks up the track that an earlier process left, and gives its last segment. */
  async function adopt(unfinished) {
    const segments = await journal.segments(unfinished.key);
    const last = segments.at(-1);
    track = { ...unfinished, startMs: segments[0].startMs, segment: last.segment };
    return last;
  }

  function rest(change) {
    unwritten = [];
    publish(change);
  }

  async function wake() {
    // If storage refuses, later tries must still take in the fixes held since the first.
    wokenMs ??= now();
    const unfinished = (await journal.unfinished()).at(-1);
    const last = unfinished && (await adopt(unfinished));
    if (!last || last.isClosed) return rest({ phase: last ? 'interrupted' : 'idle' });
    const heardMs = Math.max(last.startMs, (await journal.lastSampleMs(track.key)) ?? 0);
    if (wokenMs - heardMs > ABANDONED_MS) return rest({ phase: 'interrupted' });
    if (wokenMs - heardMs > TASK_RESTARTED_MS) await beginSegment(wokenMs);
    record();
  }

  async function open() {
    if (isIn('closed') && wokenMs !== null) await wake();
    if (isIn('recording')) await writeWaiting().catch((writeError) => publish({ writeError }));
    const unfinished = await journal.unfinished();
    const newest = unfinished.pop();
    unfinished.forEach(saveAside);
    if (!newest) {
      isAttended = true;
      return rest({ phase: 'idle' });
    }
    const last = await adopt(newest);
    const isTaskAlive = !last.isClosed && Math.abs(now() - last.unattendedMs) < TASK_ALIVE_MS;
    const isRunning = isIn('recording') || isTaskAlive;
    const { live: recalled, elapsedS } = await recallFromJournal(
      track.key,
      stores,
      isRunning ? now() : null,
    );
    [live, isAttended] = [recalled, true];
    if (isRunning) {
      for (const sample of unwritten) live.add(sample);
      return record({ elapsedS });
    }
    rest({ phase: 'interrupted', trackName: track.name, elapsedS });
    // Keeps a weather watch's fixes out of the track. Save and Resume close the segment again.
    await journal.closeSegment(track.key, null).catch(() => {});
  }

  async function save() {
    tick();
    if (isIn('recording')) stoppedMs = now();
    state.setState({ phase: 'saving' });
    try {
      await closeSegment();
      const isKept = await saveFromJournal(track.key, stores);
      const trackId = isKept ? track.id : null;
      [track, live] = [null, null];
      state.setState({ phase: 'idle', ...NO_TRACK });
      return { trackId };
    } catch (error) {
      state.setState({ phase: 'interrupted', hasSaveFailed: true });
      throw error;
    }
  }

  return {
    state,
    tick,
    flush,
    /** For the location task, with no screen open: carries on any recording that was running. */
    wake: command(['closed'], wake),
    /** For the app's launch: carries on, or offers, any track that was never saved. */
    open: () => turns.runExclusive(() => (isAttended ? null : open())),
    start: command(['idle'], beginTrack),
    resume: command(['interrupted'], async () => {
      await closeSegment();
      await beginSegment(now());
      record();
    }),
    /** Gives `{ trackId }`, with null for a track too short to keep. A failure loses nothing. */
    save: command(['recording', 'interrupted'], save),

    /** Resolves once the samples are on disk, or are held in memory with `writeError` set. */
    async add(samples) {
      // Until the journal can be read, these may belong to a recording.
      if (!isIn('recording', 'closed')) return;
      for (const sample of samples) {
        unwritten.push(sample);
        live?.add(sample);
      }
      await flush();
    },
  };
}
