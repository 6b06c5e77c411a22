import { openTrackBuilder } from './trackBuilder.js';

/** Keeps the estimator up with a growing journal, for the live figures and a quick Stop. */
export function followJournal(journal, output) {
  let builder = null;
  let running = null;
  let isStopped = false;

  async function catchUp(mostRows) {
    builder ??= await openTrackBuilder(journal, output);
    if (builder.rowsLeft() > mostRows) return;
    while ((await builder.step()) && !isStopped) {
      // What cannot be stored now goes with the next checkpoint.
      await builder.storeIfDue().catch(() => {});
    }
  }

  return {
    /** Never rejects: recording does not depend on it, and the next call starts afresh. */
    catchUp: (mostRows = Infinity) =>
      (running ??= catchUp(mostRows)
        .catch(() => (builder = null))
        .finally(() => (running = null))),

    /** Null unless they cover the whole journal. */
    figures: () => (!isStopped && builder?.rowsLeft() <= 0 ? builder.live() : null),

    /** Resolves once nothing more will be stored. */
    stop() {
      isStopped = true;
      return running;
    },
  };
}
