import { openDatabaseAsync } from 'expo-sqlite';
import uuid from 'react-native-uuid';
import { storageName } from './edition';

export { default as keyValues } from '@react-native-async-storage/async-storage';
export const settingsKey = `${storageName}/settings`;

// Android's shared connection can be one that a torn-down runtime has already freed.
export const connect = () => openDatabaseAsync(`${storageName}.db`, { useNewConnection: true });

export const newId = () => uuid.v4();
