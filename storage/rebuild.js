import { openJournal } from '../recording/recorderJournal.js';
import { finishTrack } from '../recording/trackBuilder.js';
import { createBuildStore } from './buildStore.js';
import { createJournalStore } from './journalStore.js';

/** Building saved tracks again from their journals, one at a time. A failure or a kill changes nothing. */
export function createRebuilder(database) {
  const journals = createJournalStore(database);
  const builds = createBuildStore(database);

  async function rebuild({ key }, part, onProgress) {
    const row = await journals.find(key);
    if (!row) throw new Error('This track has been deleted.');
    const output = builds.ofSaved(key, part);
    return finishTrack(openJournal(row, journals), output, { part, onProgress });
  }

  return {
    rebuild,

    /**
     * Keeps only `{ fromS, toS }` of the whole track's recorded time, or with null restores the
     * whole. False if that part is too short for a track.
     */
    async trim(track, part, onProgress) {
      if (!part) return builds.restore(track.key).then(() => true);
      const { fromS, toS } = part;
      return fromS < toS && rebuild(track, { fromS, toS }, onProgress);
    },
  };
}
