import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { formatDateTime } from '../utils/format.js';
import { HOUR_MS } from '../utils/time.js';
import { openJournal } from './recorderJournal.js';
import { recoveryOf } from './recorderRecovery.js';
import { QUICK_ROWS, createTrackBuilder, passesCheckpoint } from './trackBuilder.js';

// 100 hours of fixes and pressures. At this size the track is saved and recording goes on in a new
// one, which bounds the wait to open, trim or export a track.
export const MAX_SAMPLES = 720_000;
// A fix costs far more than a pressure, so half that size is enough once this has passed.
const LONGEST_TRACK_MS = 100 * HOUR_MS;
// Pressures are written with the next fixes, which a locked Android phone delivers every 5 s.
const MOST_UNWRITTEN_PRESSURES = 7;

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

/** A state machine. `onSavedAside` gets the id of a track that was saved because it was full. */
export function createRecorder(options) {
  const { journals, builds, tracks, now, newId, onSavedAside, maxSamples = MAX_SAMPLES } = options;

  /** What each event does in each phase. One that is not listed does nothing. */
  const PHASES = {
    // It is not known what storage holds. Samples may belong to a recording, so they are held.
    closed: { wake, open: recover, add: hold },
    idle: { start, offerNext },
    recording: { add, tick, pause, save: stop, rollOver },
    // The app is off screen, and may not record there.
    paused: { unpause: resume, save },
    // An unfinished track waits for the user. A failed save may have left samples to write.
    interrupted: { resume, save, discard, tick: () => state.getState().writeError && write() },
    saving: {},
  };

  const state = createStore(() => ({ phase: 'closed', ...NO_TRACK }));
  const enter = (phase, change) => state.setState({ phase, ...change });
  const launch = { wokenMs: null, held: null, isAttended: false };
  // For events that wait for storage before they change the phase.
  const turns = new Mutex();
  // Those of the unfinished track.
  let journal, builder;
  let hasWrittenSinceTick = false;

  function adopt(next) {
    [journal, builder] = [next, createTrackBuilder(next, builds.ofRecording(next))];
    state.setState({ ...NO_TRACK, trackName: next.name, elapsedS: next.spanS() });
  }

  /** Recording does not depend on them, so a failure is left for the next try. */
  async function showFigures(mostRows) {
    const shown = builder;
    const figures = await shown.figures(mostRows).catch(() => null);
    if (figures && shown === builder) state.setState(figures);
  }

  /** A failure shows as `writeError`, and the next write tries again. */
  async function write() {
    hasWrittenSinceTick = true;
    const writeError = (await journal.write().catch((error) => error)) ?? null;
    if (writeError !== state.getState().writeError) state.setState({ writeError });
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
    adopt(openJournal(row, journals));
    if (recovery === 'newSegment') journal.beginSegment(nowMs);
    enter('recording');
    await append(held);
  }

  /** Offers an unfinished track, or with none comes to rest. */
  async function offer(row) {
    if (!row) return enter('idle', NO_TRACK);
    adopt(openJournal(row, journals));
    // Keeps a weather watch's fixes out of the track.
    journal.changeSegment({ isClosed: true });
    await write();
    // Long work waits for a tap, so that no launch repeats a save that killed the app.
    await showFigures(QUICK_ROWS);
    enter('interrupted');
  }

  async function offerNext() {
    await offer(await journals.newestUnfinished().catch(() => null));
  }

  async function start() {
    const next = openJournal({ id: newId(), name: formatDateTime(now()) }, journals);
    next.beginSegment(now());
    await next.write();
    adopt(next);
    enter('recording', { distanceM: 0, isTooShort: true });
  }

  async function append(samples) {
    const isDue = passesCheckpoint(journal.rowCount(), journal.rowCount() + samples.length);
    journal.add(samples);
    journal.changeSegment({ endMs: now(), ...(!launch.isAttended && { unattendedMs: now() }) });
    const hasFix = samples.some(({ lat }) => lat !== null);
    if (hasFix || journal.unwrittenCount() > MOST_UNWRITTEN_PRESSURES) await write();
    if (isDue && state.getState().phase === 'recording') await builder.catchUp().catch(() => {});
  }

  async function add(samples) {
    await append(samples);
    if (isFull()) await inTurn('rollOver')().catch(() => {});
  }

  function isFull() {
    const isOld = now() - journal.segments[0].startMs >= LONGEST_TRACK_MS;
    return journal.rowCount() >= (isOld ? maxSamples / 2 : maxSamples);
  }

  async function rollOver() {
    if (!isFull()) return;
    const [full, fullBuilder] = [journal, builder];
    await start();
    // If this fails, the full track is offered after the new one.
    finish(full, fullBuilder)
      .then((isKept) => isKept && onSavedAside?.(full.id))
      .catch(() => {});
  }

  async function tick() {
    journal.changeSegment({ endMs: now() });
    // With no fixes coming, only this shows after a kill how long the track ran.
    const writing = hasWrittenSinceTick || write();
    hasWrittenSinceTick = false;
    await Promise.all([writing, showFigures()]);
  }

  function pause() {
    journal.changeSegment({ endMs: now(), isClosed: true });
    enter('paused');
    return write();
  }

  function resume() {
    journal.beginSegment(now());
    enter('recording', { hasSaveFailed: false });
    return write();
  }

  function stop() {
    journal.changeSegment({ endMs: now() });
    return save();
  }

  async function finish(ended, itsBuilder, onProgress) {
    ended.changeSegment({ isClosed: true });
    await ended.write();
    // The second try starts from what is stored, which may be in a new file by then.
    return itsBuilder.finish(onProgress).catch(() => itsBuilder.finish(onProgress));
  }

  async function save() {
    const [{ id, key }, hasShownFigures] = [journal, state.getState().isTooShort !== null];
    enter('saving');
    const onProgress = (share) => state.setState({ saveProgress: Math.floor(share * 100) / 100 });
    try {
      const isKept = await finish(journal, builder, onProgress);
      if (!isKept && hasShownFigures) await tracks.remove(key());
      if (isKept || hasShownFigures) await offerNext();
      else enter('interrupted', { isTooShort: true, saveProgress: null });
      return { trackId: isKept ? id : null };
    } catch (error) {
      enter('interrupted', { hasSaveFailed: true, saveProgress: null });
      throw error;
    }
  }

  function discard() {
    enter('closed');
    return turns.runExclusive(() =>
      tracks.remove(journal.key()).then(offerNext, (error) => {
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
    /** For when storage has gained tracks. */
    offerNext: inTurn('offerNext'),
    start: inTurn('start'),
    /** Resolves once any fixes are on disk, or are held in memory with `writeError` set. */
    add: atOnce('add'),
    /** Brings the timer and the live figures up to date, for a screen that shows them. */
    tick: atOnce('tick'),
    pause: atOnce('pause'),
    unpause: atOnce('unpause'),
    resume: atOnce('resume'),
    /**
     * Ends the track at once, and gives `{ trackId }`. That is null for a track too short to keep,
     * which is removed unless its figures were never shown. A failure loses nothing.
     */
    save: atOnce('save'),
    discard: atOnce('discard'),
  };
}
