import { randomUUID } from 'node:crypto';
import { placeNamer } from '../../places/placeNamer.js';
import { createTrackServices } from '../../services/trackServices.js';
import { openDatabase } from '../../storage/schema.js';
import { openNodeConnection } from './nodeConnection.js';

/** The app's recorder and track library on a SQLite file, or in memory, with the given clock. */
export function openTrackServices({ path, now }) {
  const connection = openNodeConnection(path);
  const database = openDatabase(() => connection);
  const create = () => createTrackServices({ database, now, newId: randomUUID, placeNamer });
  return { ...create(), connection, database, relaunch: create };
}
