import pLimit from 'p-limit';
import type {Asset} from '@domain/asset';
import type {KeyValueStore} from '@interfaces/services';
import {ignoreError} from '@utils/ignoreError';
import {
  clearCachedPrices,
  listCachedAssets,
  readCachedPrices,
  touchCachedPrices,
  writeCachedPrices,
  type CachedPrices,
} from './queries/priceCacheQueries';

/** No method rejects: a storage failure is a cache miss. */
export interface PriceCache {
  readPrices(symbol: string): Promise<CachedPrices | null>;
  writePrices(asset: Asset, prices: CachedPrices): Promise<void>;
  listAssets(): Promise<Asset[]>;
  clear(): Promise<void>;
}

const BYTE_BUDGET = 16 * 1024 * 1024;

export function createPriceCache(store: KeyValueStore): PriceCache {
  // Operations read, modify and write the index, so they must not overlap.
  const runExclusively = pLimit(1);
  return {
    readPrices: async symbol => {
      const prices = await runExclusively(() =>
        readCachedPrices(store, symbol),
      ).catch(() => null);
      runExclusively(() => touchCachedPrices(store, symbol)).catch(ignoreError);
      return prices;
    },
    writePrices: (asset, prices) =>
      runExclusively(() =>
        writeCachedPrices(store, {asset, prices, byteBudget: BYTE_BUDGET}),
      ).catch(ignoreError),
    listAssets: () =>
      runExclusively(() => listCachedAssets(store)).catch(() => []),
    clear: () =>
      runExclusively(() => clearCachedPrices(store)).catch(ignoreError),
  };
}

/** A view of `userStore` that, when a write fails, frees the cache's disk space and writes again. */
export function prioritizeOverCache(
  userStore: KeyValueStore,
  priceCache: PriceCache,
): KeyValueStore {
  return {
    getItem: key => userStore.getItem(key),
    getMany: keys => userStore.getMany(keys),
    getAllKeys: () => userStore.getAllKeys(),
    removeItem: key => userStore.removeItem(key),
    setItem: (key, value) =>
      userStore.setItem(key, value).catch(async () => {
        await priceCache.clear();
        await userStore.setItem(key, value);
      }),
  };
}
