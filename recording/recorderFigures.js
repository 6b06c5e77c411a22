import { openTrackBuilder } from './trackBuilder.js';

/** Keeps the estimator up with a growing journal, for the live figures and a quick Stop. */
export function followJournal(journal, output) {
  let builder = null;
  let running = null;
  let isStopped = false;

  async function catchUp(mostRows) {
    builder ??= await openTrackBuilder(journal, output);
    if (builder.rowsLeft() > mostRows) return false;
    while ((await builder.step()) && !isStopped) {
      // What cannot be stored now goes with the next checkpoint.
      await builder.storeIfDue().catch(() => {});
    }
    return true;
  }

  /** Whether it got to the end. Recording does not depend on it, so a failure only starts it afresh. */
  const update = (mostRows = Infinity) =>
    (running ??= catchUp(mostRows)
      .catch(() => (builder = null))
      .finally(() => (running = null)));

  return {
    update,

    /** Null if they would take more than `mostRows` rows to work out, or could not be. */
    figures: (mostRows) =>
      update(mostRows)
        .then((isAtEnd) => (isAtEnd && !isStopped ? builder.live() : null))
        .catch(() => null),

    /** Resolves once nothing more will be stored. */
    stop() {
      isStopped = true;
      return running;
    },
  };
}
