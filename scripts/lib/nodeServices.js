import { randomUUID } from 'node:crypto';
import { createPlaceCaller } from '../../places/placeCaller.js';
import { placeNamer } from '../../places/placeNamer.js';
import { createRecorder } from '../../services/recorder.js';
import { createTrackLibrary } from '../../storage/trackLibrary.js';
import { openNodeConnection, storageOn } from './nodeConnection.js';

/** The app's recorder and track library on a SQLite file, or in memory, with the given clock. */
export function openTrackServices({ path, now }) {
  const connection = openNodeConnection(path);
  const database = storageOn(connection);
  const library = createTrackLibrary(database, createPlaceCaller(placeNamer));
  const relaunch = () => ({
    recorder: createRecorder({ database, library, now, newId: randomUUID }),
  });
  return { ...relaunch(), library, connection, database, relaunch };
}
