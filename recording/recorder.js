import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { formatDateTime } from '../utils/format.js';
import { HOUR_MS } from '../utils/time.js';
import { followJournal } from './recorderFigures.js';
import { openJournal } from './recorderJournal.js';
import { recoveryOf } from './recorderRecovery.js';
import { QUICK_ROWS, finishTrack, passesCheckpoint } from './trackBuilder.js';

// 100 hours even if every fix and every pressure takes a row of its own. At this size the track is
// saved and recording goes on in a new one, which bounds the wait to open, trim or export a track.
export const MAX_SAMPLES = 720_000;
// A fix costs far more than a pressure, so half that size is enough once this has passed.
const LONGEST_TRACK_MS = 100 * HOUR_MS;

const NO_TRACK = {
  trackName: null,
  elapsedS: 0,
  distanceM: null,
  ascentM: null,
  descentM: null,
  maxSpeedMs: null,
  altitudes: [],
  isTooShort: null,
  saveProgress: null,
  hasSaveFailed: false,
  writeError: null,
};

/**
 * The recorder, a state machine whose phases and events are listed in `PHASES`.
 * `onSavedAside` gets the id of a track that was saved because it was full.
 */
export function createRecorder(options) {
  const { journals, builds, tracks, now, newId, onSavedAside } = options;
  const { maxSamples = MAX_SAMPLES } = options;

  /** What each event does in each phase. One that is not listed does nothing. */
  const PHASES = {
    // It is not known what storage holds. Samples may belong to a recording, so they are held.
    closed: { wake, open: recover, add: hold },
    idle: { start },
    recording: { add, tick, pause, save: stop, rollOver },
    // The app is off screen, and may not record there.
    paused: { unpause, save: stop },
    // An unfinished track waits for the user. A failed save may have left samples to write.
    interrupted: { resume, save, discard, tick: write },
    saving: {},
  };

  const state = createStore(() => ({ phase: 'closed', ...NO_TRACK }));
  const enter = (phase, change) => state.setState({ phase, ...change });
  const launch = { wokenMs: null, held: null, isAttended: false };
  // For events that wait for storage before they change the phase, and for saves.
  const turns = new Mutex();
  /** The unfinished track: `{ journal, follower, rowsAtTick }`. */
  let track = null;

  const journalOf = (row) => openJournal(row, journals, now);

  function newJournal() {
    const startMs = now();
    const journal = journalOf({ id: newId(), name: formatDateTime(startMs) });
    journal.beginSegment(startMs);
    return journal;
  }

  function follow(journal) {
    track?.follower.stop();
    track = { journal, follower: followJournal(journal, builds.ofRecording(journal)) };
  }

  function adopt(journal, change) {
    follow(journal);
    state.setState({
      ...NO_TRACK,
      trackName: journal.name,
      elapsedS: journal.elapsedS(),
      ...change,
    });
  }

  async function showFigures(mostRows) {
    const figures = await track.follower.figures(mostRows);
    if (figures) state.setState(figures);
  }

  /** A failure shows as `writeError`, and the next write tries again. */
  async function write() {
    const { journal } = track;
    const writeError = await journal.write().then(
      () => null,
      (error) => error,
    );
    if (journal !== track?.journal || !(writeError || state.getState().writeError)) return;
    state.setState({ writeError });
  }

  /** Only from the first try at storage on: a weather watch may run for days without one. */
  function hold(samples) {
    for (const sample of samples) launch.held?.push(sample);
  }

  function wake() {
    // If storage refuses, later tries must still take in the fixes held since the first.
    launch.wokenMs ??= now();
    return recover();
  }

  async function recover() {
    launch.held ??= [];
    const row = await journals.newestUnfinished();
    const nowMs = launch.wokenMs ?? now();
    const recovery =
      row && recoveryOf(row.segments.at(-1), { nowMs, isTask: launch.wokenMs !== null });
    const held = launch.held.splice(0);
    if (!row || recovery === 'offer') return offer(row);
    adopt(journalOf(row), { phase: 'recording' });
    if (recovery === 'newSegment') {
      track.journal.closeSegment();
      track.journal.beginSegment(nowMs);
    }
    await add(held);
  }

  /** Offers an unfinished track, or with none comes to rest. */
  async function offer(row) {
    track = null;
    if (!row) return enter('idle', NO_TRACK);
    adopt(journalOf(row));
    // Keeps a weather watch's fixes out of the track.
    track.journal.closeSegment();
    await write();
    // Long work waits for a tap, so that no launch repeats a save that killed the app.
    await showFigures(QUICK_ROWS);
    enter('interrupted');
  }

  const offerNext = async () => offer(await journals.newestUnfinished().catch(() => null));

  async function start() {
    const journal = newJournal();
    await journal.write();
    adopt(journal, { phase: 'recording', distanceM: 0, isTooShort: true });
  }

  async function add(samples) {
    const { journal, follower } = track;
    const rowsBefore = journal.rowCount();
    journal.add(samples);
    journal.extendSegment({ isUnattended: !launch.isAttended });
    const isDue = passesCheckpoint(rowsBefore, journal.rowCount());
    await write();
    if (isDue) await follower.update();
    if (journal === track?.journal && isFull(journal)) await atOnce('rollOver')();
  }

  function isFull({ rowCount, isWritten, segments }) {
    const isOld = now() - segments[0].startMs >= LONGEST_TRACK_MS;
    return isWritten() && rowCount() >= (isOld ? maxSamples / 2 : maxSamples);
  }

  async function rollOver() {
    const full = track;
    adopt(newJournal());
    await write();
    full.journal.closeSegment();
    // If this fails, the full track is offered after the new one.
    finish(full).then(
      (isKept) => isKept && onSavedAside?.(full.journal.id),
      () => {},
    );
  }

  function tick() {
    const { journal, rowsAtTick } = track;
    journal.extendSegment();
    track.rowsAtTick = journal.rowCount();
    // With no samples coming, only this shows after a kill how long the track ran.
    return Promise.all([rowsAtTick === journal.rowCount() && write(), showFigures()]);
  }

  function endSegment() {
    track.journal.extendSegment();
    track.journal.closeSegment();
  }

  function pause() {
    endSegment();
    enter('paused');
    return write();
  }

  function unpause() {
    track.journal.beginSegment(now());
    enter('recording', { hasSaveFailed: false });
    return write();
  }

  function resume() {
    follow(track.journal);
    return unpause();
  }

  function stop() {
    endSegment();
    return save();
  }

  function finish({ journal, follower }, onProgress) {
    const stopping = follower.stop();
    return turns.runExclusive(async () => {
      await stopping;
      await journal.write();
      return finishTrack(journal, builds.ofRecording(journal), { onProgress });
    });
  }

  async function save() {
    const { journal } = track;
    const { isTooShort: wasWarned } = state.getState();
    enter('saving');
    const onProgress = (share) => state.setState({ saveProgress: Math.floor(share * 100) / 100 });
    try {
      const isKept = await finish(track, onProgress);
      if (!isKept && wasWarned) await tracks.remove(journal.key());
      if (isKept || wasWarned) await offerNext();
      else enter('interrupted', { isTooShort: true, saveProgress: null });
      return { trackId: isKept ? journal.id : null };
    } catch (error) {
      enter('interrupted', { hasSaveFailed: true, saveProgress: null });
      throw error;
    }
  }

  function discard() {
    enter('closed');
    return turns.runExclusive(() =>
      tracks.remove(track.journal.key()).then(offerNext, (error) => {
        enter('interrupted');
        throw error;
      }),
    );
  }

  const handlerOf = (event) => PHASES[state.getState().phase][event];
  const atOnce = (event) => async (value) => (await handlerOf(event)?.(value)) ?? null;
  const inTurn = (event) => async () => handlerOf(event) && turns.runExclusive(atOnce(event));

  return {
    state,
    /** For the location task, with no screen open: carries on any recording that was running. */
    wake: inTurn('wake'),
    /** For the app's launch: carries on, or offers, any track that was never saved. */
    async open() {
      await inTurn('open')();
      if (!launch.isAttended) atOnce('tick')();
      launch.isAttended = true;
    },
    start: inTurn('start'),
    /** Resolves once the samples are on disk, or are held in memory with `writeError` set. */
    add: atOnce('add'),
    /** Brings the timer and the live figures up to date, for a screen that shows them. */
    tick: atOnce('tick'),
    pause: atOnce('pause'),
    unpause: atOnce('unpause'),
    resume: atOnce('resume'),
    /**
     * Ends the track at once, and gives `{ trackId }`. That is null for a track too short to keep,
     * which is removed only if `isTooShort` gave warning. A failure loses nothing.
     */
    save: atOnce('save'),
    discard: atOnce('discard'),
  };
}
