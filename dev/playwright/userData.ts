import {createApiClient} from '@api/apiClient';
import {writeEntitlement} from '@db/queries/entitlementQueries';
import {writeRecentAssets} from '@db/queries/recentAssetQueries';
import {writeScenario} from '@db/queries/scenarioQueries';
import {writeSettings} from '@db/queries/settingsQueries';
import type {Asset} from '@domain/asset';
import type {PriceHistory} from '@domain/priceHistory';
import {createScenario, type Scenario} from '@domain/scenario';
import {calculateScenario} from '@domain/scenarioResult';
import {DEFAULT_SETTINGS, type Settings} from '@domain/settings';
import {SAMPLE_NOW} from '../fakes/fakeClock';
import {createMemoryStore} from '../fakes/memoryStore';
import {createFakeApi} from '../servers/fakeApi';
import type {LinkParameters} from './linkParameters';

export interface SeededScenario extends LinkParameters {
  title: string;
  /** Defaults to the current value. */
  savedValue?: number;
}

export interface UserData {
  /** `onboarded` defaults to true. */
  settings?: Partial<Settings>;
  isPro?: boolean;
  recentSymbols?: string[];
  /** In list order, each valued at `SAMPLE_NOW`. */
  scenarios?: SeededScenario[];
}

interface SampleData {
  asset: Asset;
  history: PriceHistory;
}

/** Two hours after the seeded scenarios were valued. */
export const STALE_NOW = '2027-01-08T12:00:00Z';

const api = createApiClient('https://api.hindworth.test', createFakeApi());
const samplesBySymbol = new Map<string, SampleData>();

async function loadSample(symbol: string): Promise<SampleData> {
  const sample = samplesBySymbol.get(symbol) ?? {
    asset: (await api.searchAssets(symbol))[0],
    history: (await api.fetchPrices(symbol)).history,
  };
  samplesBySymbol.set(symbol, sample);
  return sample;
}

async function buildScenario(
  {title, savedValue, ...parameters}: SeededScenario,
  index: number,
): Promise<Scenario> {
  const samples = await Promise.all(parameters.assets.map(loadSample));
  const assets = samples.map(sample => sample.asset);
  const histories = samples.map(sample => sample.history);
  const input = {endDate: null, frequency: null, ...parameters, assets};
  const result = calculateScenario(input, histories, SAMPLE_NOW.slice(0, 10));
  if (result.status !== 'ready') {
    throw new Error(`The scenario "${title}" has invalid dates`);
  }
  const scenario = createScenario(
    {title, input, leader: result.holdings[0], valuedAt: SAMPLE_NOW},
    `seeded-${index}`,
    new Date(Date.parse(SAMPLE_NOW) - index),
  );
  return {...scenario, savedValue: savedValue ?? scenario.savedValue};
}

/** The user store's entries, serialised by the app's own queries. */
export async function buildUserEntries({
  settings,
  isPro = false,
  recentSymbols = [],
  scenarios = [],
}: UserData): Promise<Record<string, string>> {
  const store = createMemoryStore();
  const recentSamples = await Promise.all(recentSymbols.map(loadSample));
  await writeSettings(store, {
    ...DEFAULT_SETTINGS,
    onboarded: true,
    ...settings,
  });
  await writeEntitlement(store, {isPro, transactionId: null, verifiedAt: null});
  await writeRecentAssets(
    store,
    recentSamples.map(sample => sample.asset),
  );
  for (const [index, parameters] of scenarios.entries()) {
    await writeScenario(store, await buildScenario(parameters, index));
  }
  return Object.fromEntries(store.entries);
}
