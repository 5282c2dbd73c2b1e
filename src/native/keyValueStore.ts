import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStore} from '@interfaces/services';

/** Each `databaseName` is a separate SQLite file. */
export function createKeyValueStore(databaseName: string): KeyValueStore {
  return createAsyncStorage(databaseName);
}
