import * as v from 'valibot';
import type {Asset} from '@domain/asset';
import type {KeyValueStore} from '@interfaces/services';
import {readUserRecord, serializeRecord, type RecordFormat} from '../records';
import {assetSchema} from '../schemas';

const KEY = 'recentAssets';

const FORMAT: RecordFormat<Asset[]> = {
  version: 1,
  schema: v.array(assetSchema),
};

export async function readRecentAssets(store: KeyValueStore): Promise<Asset[]> {
  return (await readUserRecord(store, KEY, FORMAT)) ?? [];
}

export function writeRecentAssets(
  store: KeyValueStore,
  assets: Asset[],
): Promise<void> {
  return store.setItem(KEY, serializeRecord(FORMAT, assets));
}
