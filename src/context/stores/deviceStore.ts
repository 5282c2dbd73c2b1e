import {createStore, type StoreApi} from 'zustand';
import {toLocalDate, type CalendarDate} from '@domain/calendarDate';
import type {Clock, NetworkState} from '@interfaces/services';

export interface DeviceState {
  today: CalendarDate;
  isOffline: boolean;
  refreshToday(): void;
  setNetworkState(state: NetworkState): void;
}

export function createDeviceStore(clock: Clock): StoreApi<DeviceState> {
  return createStore<DeviceState>(set => ({
    today: toLocalDate(clock.getNow()),
    isOffline: false,
    refreshToday: () => set({today: toLocalDate(clock.getNow())}),
    // Unknown reachability (`null`) is not offline.
    setNetworkState: ({isConnected, isInternetReachable}) =>
      set({isOffline: isConnected === false || isInternetReachable === false}),
  }));
}
