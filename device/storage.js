import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import uuid from 'react-native-uuid';
import { storageName } from './edition';

export { default as keyValues } from '@react-native-async-storage/async-storage';
export const settingsKey = `${storageName}/settings`;

const fileName = (suffix = '') => `${storageName}${suffix}.db`;

// Android's shared connection can be one that a torn-down runtime has already freed.
export const connect = (suffix) => openDatabaseAsync(fileName(suffix), { useNewConnection: true });
export const remove = (suffix) => deleteDatabaseAsync(fileName(suffix));

export const newId = () => uuid.v4();
