import {useStore} from 'zustand';
import {
  useIsOffline,
  useIsPro,
  useRuntime,
  useToday,
} from '@context/RuntimeContext';
import type {CalendarDate} from '@domain/calendarDate';
import type {Scenario} from '@domain/scenario';
import {
  useScenarioActions,
  type ScenarioActions,
  type ScenarioSheetState,
} from '../saved/useScenarioActions';
import {
  useScenarioRefresh,
  type ScenarioRefresh,
} from '../saved/useScenarioRefresh';
import {useProGate} from '../useProGate';

export interface SavedScreenState extends ScenarioRefresh {
  scenarios: Scenario[];
  unreadableCount: number;
  now: Date;
  today: CalendarDate;
  isPro: boolean;
  isOffline: boolean;
  actions: ScenarioActions;
  sheet: ScenarioSheetState | null;
  openPaywall: () => void;
}

export function useSavedScreen(): SavedScreenState {
  const {scenarioStore, services} = useRuntime();
  const {scenarios, unreadableCount} = useStore(scenarioStore);
  const requirePro = useProGate();
  return {
    ...useScenarioRefresh(),
    ...useScenarioActions(),
    scenarios,
    unreadableCount,
    now: services.clock.getNow(),
    today: useToday(),
    isPro: useIsPro(),
    isOffline: useIsOffline(),
    openPaywall: () => requirePro(),
  };
}
