import { explainFailure } from '../storage/failure.js';

/** What is wrong with storing a recording, as `{ title, body }`, or null. */
export function storageWarning({ writeError, isNearlyFull }) {
  if (writeError) {
    return {
      title: 'Your track is not being stored',
      body: `${explainFailure(writeError)} New points are held in memory until they can be written.`,
    };
  }
  if (!isNearlyFull) return null;
  return {
    title: 'Storage is almost full',
    body: 'Your track is still being stored, in the last of the space. Free up some soon.',
  };
}

/** Takes the reserve at each Start, notifies when storing is at risk, and shows copied tracks. */
export function watchStorage({ storage, recorder, library, notify }) {
  let notifiedTitle;

  function check() {
    const { phase, writeError } = recorder.state.getState();
    const warning =
      phase === 'recording' && storageWarning({ ...storage.state.getState(), writeError });
    if (warning && warning.title !== notifiedTitle)
      notify({ id: 'storage', ...warning }).catch(() => {});
    notifiedTitle = warning?.title;
  }

  storage.state.subscribe(({ damage }, last) => {
    check();
    if (damage === last.damage) return;
    library.announceChange();
    recorder.offerNext();
  });
  recorder.state.subscribe(({ phase }, last) => {
    if (phase === 'recording' && ['idle', 'interrupted'].includes(last.phase))
      storage.holdReserve();
    check();
  });
}
