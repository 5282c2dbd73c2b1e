import {QueryClientProvider} from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useStore} from 'zustand';
import type {CalendarDate} from '@domain/calendarDate';
import {PresentationProvider} from './PresentationProvider';
import type {Runtime} from './runtime';
import {subscribeRuntime} from './runtimeSubscriptions';
import type {SettingsState} from './stores/settingsStore';
import {useRequiredContext} from './useRequiredContext';

const RuntimeContext = createContext<Runtime | null>(null);

export function RuntimeProvider({
  runtime,
  children,
}: PropsWithChildren<{runtime: Runtime}>): ReactElement {
  const {appearance, language} = useStore(runtime.settingsStore).settings;

  useEffect(() => {
    const unsubscribe = subscribeRuntime(runtime);
    return () => {
      unsubscribe();
      runtime.queryClient.clear();
    };
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <PresentationProvider
          services={runtime.services}
          appearance={appearance}
          language={language}>
          {children}
        </PresentationProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useSettings(): SettingsState {
  return useStore(useRuntime().settingsStore);
}

export function useIsPro(): boolean {
  return useStore(
    useRuntime().entitlementStore,
    state => state.entitlement.isPro,
  );
}

export function useToday(): CalendarDate {
  return useStore(useRuntime().deviceStore, state => state.today);
}

export function useIsOffline(): boolean {
  return useStore(useRuntime().deviceStore, state => state.isOffline);
}
