import { Directory, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import uuid from 'react-native-uuid';
import { storageName } from './edition';

export { default as keyValues } from '@react-native-async-storage/async-storage';
export const settingsKey = `${storageName}/settings`;

const fileName = (suffix = '') => `${storageName}${suffix}.db`;

export async function connect(suffix) {
  // Android's shared connection can be one that a torn-down runtime has already freed.
  const database = await openDatabaseAsync(fileName(suffix), { useNewConnection: true });
  // Each call into SQLite leaves the JavaScript thread, so a write that worked stays prepared.
  const prepared = new Map();
  const query =
    (take) =>
    async (sql, values = []) => {
      const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
      prepared.delete(sql);
      try {
        const result = await statement.executeAsync(values);
        if (take) return await take(result);
        prepared.set(sql, statement);
        return result;
      } finally {
        // The library's shorthands throw finalizing's error instead, which in a browser has no cause.
        if (!prepared.has(sql)) await statement.finalizeAsync().catch(() => {});
      }
    };
  return {
    runAsync: query(),
    getFirstAsync: query((result) => result.getFirstAsync()),
    getAllAsync: query((result) => result.getAllAsync()),
    execAsync: (sql) => database.execAsync(sql),
    closeAsync: () => database.closeAsync(),
  };
}

export const remove = (suffix) => deleteDatabaseAsync(fileName(suffix));
export const pathOf = (suffix) => `${defaultDatabaseDirectory}/${fileName(suffix)}`;

/** No file's name has a higher number. A browser's files cannot be listed, so a few are tried. */
export function highestNumber() {
  if (Platform.OS === 'web') return 3;
  const folder = new Directory(Paths.document, 'SQLite');
  const names = folder.exists ? folder.list().map(({ name }) => name) : [];
  return Math.max(1, ...names.map((name) => /-(\d+)\.db$/.exec(name)?.[1] ?? 1));
}

/** A browser's one SQLite worker would store no fix for as long as it took to write a reserve. */
export const skipsReserve = Platform.OS === 'web';

export const newId = () => uuid.v4();
