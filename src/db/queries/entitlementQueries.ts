import * as v from 'valibot';
import {FREE_ENTITLEMENT, type Entitlement} from '@domain/entitlement';
import type {KeyValueStore} from '@interfaces/services';
import {readUserRecord, serializeRecord, type RecordFormat} from '../records';
import {timestampSchema} from '../schemas';

const KEY = 'entitlement';

const FORMAT: RecordFormat<Entitlement> = {
  version: 1,
  schema: v.object({
    isPro: v.boolean(),
    transactionId: v.nullable(v.string()),
    verifiedAt: v.nullable(timestampSchema),
  }),
};

export async function readEntitlement(
  store: KeyValueStore,
): Promise<Entitlement> {
  return (await readUserRecord(store, KEY, FORMAT)) ?? FREE_ENTITLEMENT;
}

export function writeEntitlement(
  store: KeyValueStore,
  entitlement: Entitlement,
): Promise<void> {
  return store.setItem(KEY, serializeRecord(FORMAT, entitlement));
}
