import type {KeyValueStore} from '@interfaces/services';
import {createSettings} from './001_createSettings';

/** Must be idempotent: the process can end before its number is stored. */
export type Migration = (store: KeyValueStore) => Promise<void>;

/** Migration number n is at index n - 1. Append only. */
export const MIGRATIONS: Migration[] = [createSettings];
