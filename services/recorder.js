import { Mutex } from 'async-mutex';
import { sum } from 'd3-array';
import { createStore } from 'zustand/vanilla';
import { recoveryOf } from '../recording/recorderRecovery.js';
import { findJournal, openJournal } from '../storage/journal.js';
import { QUICK_ROWS, createTrackBuilder, passesCheckpoint } from '../storage/trackBuilder.js';
import { formatDateTime } from '../utils/format.js';
import { HOUR_MS, SECOND_MS } from '../utils/time.js';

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

export function createRecorder({ database, library, now, newId, maxSamples = MAX_SAMPLES }) {
  /** What each event does in each phase. One that is not listed does nothing. */
  const PHASES = {
    // It is not known what storage holds. Samples may belong to a recording, so they are held.
    closed: { recover, add: (samples) => launch.held?.push(samples) },
    idle: { start, offerNext },
    recording: { add, tick, pause, save },
    // The app is off screen, and may not record there.
    paused: { resume, save },
    // An unfinished track waits for the user. A failed save may have left samples to write.
    interrupted: { resume, save, discard, tick: () => state.getState().writeError && write() },
    saving: {},
  };

  const state = createStore(() => ({ phase: 'closed', ...NO_TRACK }));
  const phase = () => state.getState().phase;
  const enter = (next, change) => state.setState({ phase: next, ...change });
  // Nothing is held before the first try at storage: a weather watch may run for days without one.
  const launch = { wokenMs: null, held: null, isAttended: false };
  // For events that wait for storage before they change the phase.
  const turns = new Mutex();
  // Those of the unfinished track.
  let journal, builder;
  let hasWrittenSinceTick = false;

  function adopt(next) {
    [journal, builder] = [next, createTrackBuilder(database, next)];
    const spanMs = sum(next.segments, ({ startMs, endMs }) => Math.max(0, endMs - startMs));
    state.setState({ ...NO_TRACK, trackName: next.name, elapsedS: spanMs / SECOND_MS });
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

  async function recover(isWoken) {
    // If storage refuses, later tries must still take in the fixes held since the first.
    if (isWoken) launch.wokenMs ??= now();
    launch.held ??= [];
    const found = await findJournal(database);
    const [nowMs, isTask] = [launch.wokenMs ?? now(), launch.wokenMs !== null];
    const recovery = found ? recoveryOf(found.segments.at(-1), { nowMs, isTask }) : 'offer';
    const held = launch.held.splice(0).flat();
    if (recovery === 'offer') return offer(found);
    adopt(found);
    if (recovery === 'newSegment') journal.beginSegment(nowMs);
    enter('recording');
    await add(held);
  }

  /** Offers an unfinished track, or with none comes to rest. */
  async function offer(found) {
    if (!found) return enter('idle', NO_TRACK);
    adopt(found);
    // Keeps a weather watch's fixes out of the track.
    journal.changeSegment({ isClosed: true });
    await write();
    // Long work waits for a tap, so that no launch repeats a save that killed the app.
    await showFigures(QUICK_ROWS);
    enter('interrupted');
  }

  async function offerNext() {
    await offer(await findJournal(database).catch(() => null));
  }

  function newJournal() {
    const next = openJournal(database, { id: newId(), name: formatDateTime(now()) });
    next.beginSegment(now());
    return next;
  }

  async function start() {
    const next = newJournal();
    await next.write();
    adopt(next);
    enter('recording', { distanceM: 0, isTooShort: true });
    database.holdReserve();
  }

  async function add(samples) {
    const isDue = passesCheckpoint(journal.rowCount(), journal.rowCount() + samples.length);
    journal.add(samples);
    journal.changeSegment({ endMs: now(), ...(!launch.isAttended && { unattendedMs: now() }) });
    const hasFix = samples.some(({ lat }) => lat !== null);
    if (hasFix || journal.unwrittenCount() > MOST_UNWRITTEN_PRESSURES) await write();
    if (phase() !== 'recording' || state.getState().writeError) return;
    const isOld = now() - journal.segments[0].startMs >= LONGEST_TRACK_MS;
    if (journal.rowCount() >= (isOld ? maxSamples / 2 : maxSamples)) await rollOver();
    else if (isDue) await builder.catchUp().catch(() => {});
  }

  function rollOver() {
    // If this fails, the full track is offered after the new one.
    finish(journal, builder).then(library.namePlace, () => {});
    adopt(newJournal());
    return write();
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
    database.holdReserve();
    return write();
  }

  /** Gives the track's id, or null if it is too short to keep. */
  async function finish(ended, itsBuilder, onProgress) {
    ended.changeSegment({ isClosed: true });
    async function attempt() {
      await ended.write();
      return (await library.save(await itsBuilder.finish(onProgress))) ? ended.id : null;
    }
    // The second try starts from what is stored, which may be in a new file by then.
    return attempt().catch(attempt);
  }

  async function save() {
    const hasShownFigures = state.getState().isTooShort !== null;
    const keep = (change) =>
      enter('interrupted', { hasSaveFailed: true, saveProgress: null, ...change });
    const onProgress = (share) => state.setState({ saveProgress: Math.floor(share * 100) / 100 });
    if (phase() === 'recording') journal.changeSegment({ endMs: now() });
    enter('saving');
    try {
      const trackId = await finish(journal, builder, onProgress);
      if (!trackId && hasShownFigures) await library.remove({ key: journal.key() });
      if (trackId || hasShownFigures) await offerNext();
      else keep({ isTooShort: true });
      return { trackId };
    } catch (error) {
      keep();
      throw error;
    }
  }

  function discard() {
    enter('closed');
    return turns.runExclusive(() =>
      library.remove({ key: journal.key() }).then(offerNext, (error) => {
        enter('interrupted');
        throw error;
      }),
    );
  }

  const handlerOf = (event) => PHASES[phase()][event];
  const atOnce = (event) => async (value) => (await handlerOf(event)?.(value)) ?? null;
  const inTurn = (event) => async (value) =>
    handlerOf(event) && turns.runExclusive(() => atOnce(event)(value));
  // An unfinished track may be among those copied from a damaged file.
  database.state.subscribe(({ damage }) => damage && inTurn('offerNext')());

  return {
    state,
    /** For the location task, with no screen open: carries on any recording that was running. */
    wake: () => inTurn('recover')(true),
    /** For the app's launch: carries on, or offers, any track that was never saved. */
    async open() {
      await inTurn('recover')();
      if (!launch.isAttended) atOnce('tick')();
      launch.isAttended = true;
    },
    start: inTurn('start'),
    /** Resolves once any fixes are on disk, or are held in memory with `writeError` set. */
    add: atOnce('add'),
    /** Brings the timer and the live figures up to date, for a screen that shows them. */
    tick: atOnce('tick'),
    pause: atOnce('pause'),
    resume: atOnce('resume'),
    /**
     * Ends the track at once, and gives `{ trackId }`. That is null for a track too short to keep,
     * which is removed unless its figures were never shown. A failure loses nothing.
     */
    save: atOnce('save'),
    discard: atOnce('discard'),
  };
}
