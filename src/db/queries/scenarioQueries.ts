import * as v from 'valibot';
import type {Scenario} from '@domain/scenario';
import {SCENARIO_KINDS} from '@domain/scenarioInput';
import {FREQUENCIES} from '@domain/schedule';
import type {KeyValueStore} from '@interfaces/services';
import {
  parseRecord,
  readItemsWithPrefix,
  serializeRecord,
  type RecordFormat,
} from '../records';
import {
  assetSchema,
  calendarDateSchema,
  positiveNumberSchema,
  timestampSchema,
} from '../schemas';

interface StoredScenarios {
  scenarios: Scenario[];
  unreadableCount: number;
}

/** Each scenario has its own key, so an unreadable one is never written to. */
const KEY_PREFIX = 'scenario:';

const FORMAT: RecordFormat<Scenario> = {
  version: 1,
  schema: v.pipe(
    v.object({
      id: v.string(),
      title: v.string(),
      kind: v.picklist(SCENARIO_KINDS),
      assets: v.array(assetSchema),
      startDate: calendarDateSchema,
      endDate: v.nullable(calendarDateSchema),
      amount: positiveNumberSchema,
      frequency: v.nullable(v.picklist(FREQUENCIES)),
      valuedAssetIndex: v.number(),
      savedValue: v.number(),
      savedInvested: v.number(),
      lastValue: v.number(),
      lastInvested: v.number(),
      lastCloseDate: calendarDateSchema,
      lastValuedAt: timestampSchema,
      sparkline: v.pipe(v.array(v.number()), v.nonEmpty()),
      createdAt: timestampSchema,
    }),
    v.check(({assets, valuedAssetIndex}) => valuedAssetIndex in assets),
  ),
};

export async function readScenarios(
  store: KeyValueStore,
): Promise<StoredScenarios> {
  const texts = Object.values(await readItemsWithPrefix(store, KEY_PREFIX));
  const scenarios = texts
    .map(text => parseRecord(FORMAT, text))
    .filter(scenario => scenario !== null);
  return {scenarios, unreadableCount: texts.length - scenarios.length};
}

export function writeScenario(
  store: KeyValueStore,
  scenario: Scenario,
): Promise<void> {
  return store.setItem(
    KEY_PREFIX + scenario.id,
    serializeRecord(FORMAT, scenario),
  );
}

export function removeScenario(
  store: KeyValueStore,
  id: string,
): Promise<void> {
  return store.removeItem(KEY_PREFIX + id);
}
