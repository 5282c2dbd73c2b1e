import * as v from 'valibot';
import type {Asset} from '@domain/asset';
import {isValidHistory, type PriceHistory} from '@domain/priceHistory';
import type {KeyValueStore} from '@interfaces/services';
import {
  listKeysWithPrefix,
  parseRecord,
  serializeRecord,
  type RecordFormat,
} from '../records';
import {assetSchema, timestampSchema} from '../schemas';

export interface CachedPrices {
  fetchedAt: string;
  history: PriceHistory;
}

interface IndexEntry {
  asset: Asset;
  byteCount: number;
}

interface CacheWrite {
  asset: Asset;
  prices: CachedPrices;
  byteBudget: number;
}

const ENTRY_KEY_PREFIX = 'prices:';
const INDEX_KEY = 'priceIndex';

// `isValidHistory` checks the rows: a schema for each row is many times slower.
const ENTRY_FORMAT: RecordFormat<CachedPrices> = {
  version: 1,
  schema: v.object({
    fetchedAt: timestampSchema,
    history: v.pipe(
      v.object({
        dates: v.custom<string[]>(Array.isArray),
        closes: v.custom<number[]>(Array.isArray),
        dividends: v.array(
          v.object({exDate: v.string(), amountPerShare: v.number()}),
        ),
      }),
      v.check(isValidHistory),
    ),
  }),
};

/** Most recently used first. */
const INDEX_FORMAT: RecordFormat<IndexEntry[]> = {
  version: 1,
  schema: v.array(v.object({asset: assetSchema, byteCount: v.number()})),
};

async function readIndex(store: KeyValueStore): Promise<IndexEntry[]> {
  return parseRecord(INDEX_FORMAT, await store.getItem(INDEX_KEY)) ?? [];
}

/** Also removes every history that `index` does not list. */
async function writeIndex(
  store: KeyValueStore,
  index: IndexEntry[],
): Promise<void> {
  const listedKeys = index.map(({asset}) => ENTRY_KEY_PREFIX + asset.symbol);
  for (const key of await listKeysWithPrefix(store, ENTRY_KEY_PREFIX)) {
    if (!listedKeys.includes(key)) {
      await store.removeItem(key);
    }
  }
  await store.setItem(INDEX_KEY, serializeRecord(INDEX_FORMAT, index));
}

function moveToFront(index: IndexEntry[], entry: IndexEntry): IndexEntry[] {
  return [
    entry,
    ...index.filter(({asset}) => asset.symbol !== entry.asset.symbol),
  ];
}

function trimToBudget(index: IndexEntry[], byteBudget: number): IndexEntry[] {
  let totalByteCount = 0;
  return index.filter(({byteCount}) => {
    totalByteCount += byteCount;
    return totalByteCount <= byteBudget;
  });
}

/** Marks the entry as the most recently used. */
export async function touchCachedPrices(
  store: KeyValueStore,
  symbol: string,
): Promise<void> {
  const index = await readIndex(store);
  const entry = index.find(({asset}) => asset.symbol === symbol);
  if (entry) {
    await writeIndex(store, moveToFront(index, entry));
  }
}

export async function readCachedPrices(
  store: KeyValueStore,
  symbol: string,
): Promise<CachedPrices | null> {
  return parseRecord(
    ENTRY_FORMAT,
    await store.getItem(ENTRY_KEY_PREFIX + symbol),
  );
}

/** Replaces the asset's whole history, then evicts the least recently used beyond `byteBudget`. */
export async function writeCachedPrices(
  store: KeyValueStore,
  {asset, prices, byteBudget}: CacheWrite,
): Promise<void> {
  const text = serializeRecord(ENTRY_FORMAT, prices);
  await store.setItem(ENTRY_KEY_PREFIX + asset.symbol, text);
  // The text is ASCII, so its length is its size in bytes.
  const index = moveToFront(await readIndex(store), {
    asset,
    byteCount: text.length,
  });
  await writeIndex(store, trimToBudget(index, byteBudget));
}

export async function listCachedAssets(store: KeyValueStore): Promise<Asset[]> {
  return (await readIndex(store)).map(entry => entry.asset);
}

export function clearCachedPrices(store: KeyValueStore): Promise<void> {
  return writeIndex(store, []);
}
