import * as v from 'valibot';
import {CURRENCIES} from '@domain/currency';
import {
  APPEARANCES,
  DEFAULT_SETTINGS,
  LANGUAGE_PREFERENCES,
  type Settings,
} from '@domain/settings';
import type {KeyValueStore} from '@interfaces/services';
import {readUserRecord, serializeRecord, type RecordFormat} from '../records';
import {positiveNumberSchema, timestampSchema} from '../schemas';

const KEY = 'settings';

const FORMAT: RecordFormat<Settings> = {
  version: 1,
  schema: v.object({
    hourlyRate: v.nullable(positiveNumberSchema),
    rateCurrency: v.picklist(CURRENCIES),
    hoursPerDay: positiveNumberSchema,
    analyticsEnabled: v.boolean(),
    onboarded: v.boolean(),
    calcCount: v.number(),
    ratePromptShownAt: v.nullable(timestampSchema),
    appearance: v.picklist(APPEARANCES),
    language: v.picklist(LANGUAGE_PREFERENCES),
    isShareAmountHidden: v.boolean(),
    isShareWorkTimeExact: v.boolean(),
  }),
};

export async function readSettings(store: KeyValueStore): Promise<Settings> {
  return (await readUserRecord(store, KEY, FORMAT)) ?? DEFAULT_SETTINGS;
}

export function writeSettings(
  store: KeyValueStore,
  settings: Settings,
): Promise<void> {
  return store.setItem(KEY, serializeRecord(FORMAT, settings));
}

/** Leaves an existing record as it is. */
export async function insertDefaultSettings(
  store: KeyValueStore,
): Promise<void> {
  if ((await store.getItem(KEY)) === null) {
    await writeSettings(store, DEFAULT_SETTINGS);
  }
}
