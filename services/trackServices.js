import { createRecorder } from '../recording/recorder.js';
import { createPlaceCaller } from '../places/placeCaller.js';
import { createBuildStore } from '../storage/buildStore.js';
import { createJournalStore } from '../storage/journalStore.js';
import { createTrackStore } from '../storage/trackStore.js';
import { createTrackLibrary } from './trackLibrary.js';

/** Recording and saved tracks over one database, as the app and the replay commands use them. */
export function createTrackServices({ database, now, newId, placeNamer }) {
  const tracks = createTrackStore(database);
  const stores = {
    tracks,
    journals: createJournalStore(database),
    builds: createBuildStore(database),
  };
  const places = createPlaceCaller(placeNamer);
  const library = createTrackLibrary({ tracks, places });

  function onSavedAside(id) {
    library.announceChange();
    library.namePlace(id);
  }

  return {
    places,
    recorder: createRecorder({ ...stores, now, newId, onSavedAside }),
    library,
  };
}
