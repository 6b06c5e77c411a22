import { createRecorder } from '../recording/recorder.js';
import { createPlaceCaller } from '../places/placeCaller.js';
import { createJournalStore } from '../storage/journalStore.js';
import { createTrackStore } from '../storage/trackStore.js';
import { createTrackLibrary } from './trackLibrary.js';

/** Recording and saved tracks over one database, as the app and the replay commands use them. */
export function createTrackServices({ database, now, newId, placeNamer }) {
  const tracks = createTrackStore(database);
  const journal = createJournalStore(database);
  const places = createPlaceCaller(placeNamer);
  const library = createTrackLibrary({ tracks, places });

  function onSavedAside(id) {
    library.announceChange();
    library.namePlace(id);
  }

  return {
    places,
    recorder: createRecorder({ journal, tracks, now, newId, onSavedAside }),
    library,
  };
}
