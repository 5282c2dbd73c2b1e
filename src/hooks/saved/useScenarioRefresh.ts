import {useIsFocused} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useIsOffline, useRuntime} from '@context/RuntimeContext';
import {isScenarioStale} from '@domain/scenario';
import {refreshScenarios} from './refreshScenarios';

export interface ScenarioRefresh {
  /** The scenarios for which the last refresh got no fresh prices. */
  failedIds: string[];
  isRefreshing: boolean;
  isRefreshingAll: boolean;
  refreshAll: () => void;
}

/** While the tab is open, refreshes stale scenarios on focus, on foreground and on reconnection. */
export function useScenarioRefresh(): ScenarioRefresh {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  // Set in the gesture's own render: the mutation's state arrives too late for RefreshControl.
  const [isRefreshingAll, setIsRefreshingAll] = useState(false);
  const {
    mutate: refresh,
    data: failedIds = [],
    isPending,
  } = useMutation({
    mutationFn: (scope: 'stale' | 'all') => {
      const now = runtime.services.clock.getNow();
      const {scenarios} = runtime.scenarioStore.getState();
      return refreshScenarios(
        runtime,
        scenarios.filter(
          scenario => scope === 'all' || isScenarioStale(scenario, now),
        ),
      );
    },
    onSettled: () => setIsRefreshingAll(false),
  });

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    refresh('stale');
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refresh('stale');
      }
    });
    return () => subscription.remove();
  }, [isFocused, isOffline, refresh]);

  return {
    failedIds,
    isRefreshing: isPending,
    isRefreshingAll,
    refreshAll: () => {
      setIsRefreshingAll(true);
      refresh('all');
    },
  };
}
