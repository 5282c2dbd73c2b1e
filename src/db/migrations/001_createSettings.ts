import type {KeyValueStore} from '@interfaces/services';
import {insertDefaultSettings} from '../queries/settingsQueries';

/** Stores the defaults, so that a later change to them does not alter an existing install. */
export function createSettings(store: KeyValueStore): Promise<void> {
  return insertDefaultSettings(store);
}
