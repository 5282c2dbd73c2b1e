import pLimit from 'p-limit';
import {createStore, type StoreApi} from 'zustand';
import {
  readRecentAssets,
  writeRecentAssets,
} from '@db/queries/recentAssetQueries';
import {addRecentAsset, type Asset} from '@domain/asset';
import type {KeyValueStore} from '@interfaces/services';
import {ignoreError} from '@utils/ignoreError';

export interface RecentAssetState {
  recentAssets: Asset[];
  recordAssetUse(asset: Asset): void;
}

export async function loadRecentAssetStore(
  userStore: KeyValueStore,
): Promise<StoreApi<RecentAssetState>> {
  const runExclusively = pLimit(1);
  const recentAssets = await readRecentAssets(userStore);
  return createStore<RecentAssetState>((set, get) => ({
    recentAssets,
    recordAssetUse: asset => {
      set({recentAssets: addRecentAsset(get().recentAssets, asset)});
      runExclusively(() =>
        writeRecentAssets(userStore, get().recentAssets),
      ).catch(ignoreError);
    },
  }));
}
