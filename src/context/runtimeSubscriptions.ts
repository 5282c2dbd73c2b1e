import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import type {Unsubscribe} from '@interfaces/services';
import type {Runtime} from './runtime';

const POLL_INTERVAL_MS = 30_000;

/** Keeps the date, the network state, the entitlement and the event queue up to date. */
export function subscribeRuntime({
  services,
  analytics,
  deviceStore,
  entitlementStore,
}: Runtime): Unsubscribe {
  const {refreshToday, setNetworkState} = deviceStore.getState();
  const {verifyEntitlement} = entitlementStore.getState();

  function flushEventsIfOnline(): void {
    if (!deviceStore.getState().isOffline) {
      analytics.flushEvents();
    }
  }

  verifyEntitlement();
  const unsubscribeBilling = services.billing.subscribe(verifyEntitlement);
  const unsubscribeNetwork = services.networkMonitor.subscribe(state => {
    setNetworkState(state);
    onlineManager.setOnline(!deviceStore.getState().isOffline);
    flushEventsIfOnline();
  });
  const appStateSubscription = AppState.addEventListener('change', appState => {
    focusManager.setFocused(appState === 'active');
    flushEventsIfOnline();
    if (appState === 'active') {
      refreshToday();
      verifyEntitlement();
    }
  });
  const timer = setInterval(() => {
    refreshToday();
    flushEventsIfOnline();
  }, POLL_INTERVAL_MS);

  return () => {
    unsubscribeBilling();
    unsubscribeNetwork();
    appStateSubscription.remove();
    clearInterval(timer);
  };
}
