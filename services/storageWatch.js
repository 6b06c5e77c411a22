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

/** Notifies of each new danger to a recording. */
export function watchStorage({ storage, recorder, notify }) {
  let notifiedTitle;

  function check() {
    const { phase, writeError } = recorder.state.getState();
    const warning =
      phase === 'recording' && storageWarning({ ...storage.state.getState(), writeError });
    if (warning && warning.title !== notifiedTitle)
      notify({ id: 'storage', ...warning }).catch(() => {});
    notifiedTitle = warning?.title;
  }

  storage.state.subscribe(check);
  recorder.state.subscribe(check);
}
