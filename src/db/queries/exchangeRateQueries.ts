import type {Currency} from '@domain/currency';
import type {KeyValueStore} from '@interfaces/services';
import {parseRecord, serializeRecord, type RecordFormat} from '../records';
import {positiveNumberSchema} from '../schemas';

const KEY_PREFIX = 'usdRate:';

const FORMAT: RecordFormat<number> = {version: 1, schema: positiveNumberSchema};

export async function readUsdRate(
  store: KeyValueStore,
  currency: Currency,
): Promise<number | null> {
  return parseRecord(FORMAT, await store.getItem(KEY_PREFIX + currency));
}

export function writeUsdRate(
  store: KeyValueStore,
  currency: Currency,
  rate: number,
): Promise<void> {
  return store.setItem(KEY_PREFIX + currency, serializeRecord(FORMAT, rate));
}
