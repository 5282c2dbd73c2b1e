import pLimit from 'p-limit';
import {createStore, type StoreApi} from 'zustand';
import {readSettings, writeSettings} from '@db/queries/settingsQueries';
import type {Settings} from '@domain/settings';
import type {KeyValueStore} from '@interfaces/services';

export interface SettingsState {
  settings: Settings;
  /** Takes effect at once, also when it cannot be stored. */
  updateSettings(changes: Partial<Settings>): void;
}

export async function loadSettingsStore(
  userStore: KeyValueStore,
  onWriteError: () => void,
): Promise<StoreApi<SettingsState>> {
  const runExclusively = pLimit(1);
  const settings = await readSettings(userStore);
  return createStore<SettingsState>((set, get) => ({
    settings,
    updateSettings: changes => {
      set({settings: {...get().settings, ...changes}});
      runExclusively(() => writeSettings(userStore, get().settings)).catch(
        onWriteError,
      );
    },
  }));
}
