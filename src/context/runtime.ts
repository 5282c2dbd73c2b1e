import {QueryClient} from '@tanstack/react-query';
import type {StoreApi} from 'zustand';
import {createApiClient, type ApiClient} from '@api/apiClient';
import {MIGRATIONS} from '@db/migrations';
import {
  createPriceCache,
  prioritizeOverCache,
  type PriceCache,
} from '@db/priceCache';
import {runMigrations} from '@db/runMigrations';
import type {Asset} from '@domain/asset';
import {isAnalyticsAllowed} from '@domain/settings';
import type {Services} from '@interfaces/services';
import {createCallbackSlot, type CallbackSlot} from '@utils/callbackSlot';
import {loadAnalytics, type Analytics} from './analytics';
import {createDeviceStore, type DeviceState} from './stores/deviceStore';
import {
  loadEntitlementStore,
  type EntitlementState,
} from './stores/entitlementStore';
import {
  loadRecentAssetStore,
  type RecentAssetState,
} from './stores/recentAssetStore';
import {loadScenarioStore, type ScenarioState} from './stores/scenarioStore';
import {loadSettingsStore, type SettingsState} from './stores/settingsStore';
import {createSnackbarStore, type SnackbarState} from './stores/snackbarStore';

/** The long-lived objects of one run of the app. */
export interface Runtime {
  services: Services;
  api: ApiClient;
  queryClient: QueryClient;
  priceCache: PriceCache;
  analytics: Analytics;
  deviceStore: StoreApi<DeviceState>;
  snackbarStore: StoreApi<SnackbarState>;
  settingsStore: StoreApi<SettingsState>;
  entitlementStore: StoreApi<EntitlementState>;
  scenarioStore: StoreApi<ScenarioState>;
  recentAssetStore: StoreApi<RecentAssetState>;
  /** Receives the asset picker's selection. */
  assetPickerCallback: CallbackSlot<Asset>;
  /** The action that opened the Paywall. */
  paywallCallback: CallbackSlot<void>;
}

export const QUERY_STALE_TIME_MS = 15 * 60_000;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Retries would multiply the request timeout.
        retry: false,
        // Offline, a query must run and fail in order to reach the device's cache.
        networkMode: 'always',
        refetchOnReconnect: true,
        // It would compare every row of a history.
        structuralSharing: false,
        staleTime: QUERY_STALE_TIME_MS,
        gcTime: QUERY_STALE_TIME_MS,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

/** Migrates and reads the user's data. Rejects when storage cannot be read. */
export async function loadRuntime(entryServices: Services): Promise<Runtime> {
  const priceCache = createPriceCache(entryServices.cacheStore);
  const userStore = prioritizeOverCache(entryServices.userStore, priceCache);
  const services = {...entryServices, userStore};
  const api = createApiClient(services.apiBaseUrl, services.sendRequest);
  const snackbarStore = createSnackbarStore();

  await runMigrations(userStore, MIGRATIONS);
  const analytics = await loadAnalytics(services, api);
  const [settingsStore, entitlementStore, scenarioStore, recentAssetStore] =
    await Promise.all([
      loadSettingsStore(userStore, () =>
        snackbarStore.getState().showError('settings.saveFailed'),
      ),
      loadEntitlementStore(services, () => analytics.trackEvent('purchase')),
      loadScenarioStore(userStore),
      loadRecentAssetStore(userStore),
    ]);

  analytics.setEnabled(isAnalyticsAllowed(settingsStore.getState().settings));
  settingsStore.subscribe(({settings}) =>
    analytics.setEnabled(isAnalyticsAllowed(settings)),
  );

  return {
    services,
    api,
    queryClient: createQueryClient(),
    priceCache,
    analytics,
    deviceStore: createDeviceStore(services.clock),
    snackbarStore,
    settingsStore,
    entitlementStore,
    scenarioStore,
    recentAssetStore,
    assetPickerCallback: createCallbackSlot(),
    paywallCallback: createCallbackSlot(),
  };
}
