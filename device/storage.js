import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import uuid from 'react-native-uuid';
import { storageName } from './edition';

export { default as keyValues } from '@react-native-async-storage/async-storage';
export const settingsKey = `${storageName}/settings`;

const fileName = (suffix = '') => `${storageName}${suffix}.db`;

export async function connect(suffix) {
  // Android's shared connection can be one that a torn-down runtime has already freed.
  const database = await openDatabaseAsync(fileName(suffix), { useNewConnection: true });
  const query =
    (take) =>
    async (sql, values = []) => {
      const statement = await database.prepareAsync(sql);
      // The library's shorthands throw finalizing's error instead, which in a browser has no cause.
      const finalize = () => statement.finalizeAsync().catch(() => {});
      return statement.executeAsync(values).then(take).finally(finalize);
    };
  return {
    runAsync: query((result) => result),
    getFirstAsync: query((result) => result.getFirstAsync()),
    getAllAsync: query((result) => result.getAllAsync()),
    execAsync: (sql) => database.execAsync(sql),
    closeAsync: () => database.closeAsync(),
  };
}

export const remove = (suffix) => deleteDatabaseAsync(fileName(suffix));

/** A browser's one SQLite worker would store no fix for as long as it took to write a reserve. */
export const skipsReserve = Platform.OS === 'web';

export const newId = () => uuid.v4();
