import {useMutation} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {useRuntime, useSettings} from '@context/RuntimeContext';
import type {SettingsState} from '@context/stores/settingsStore';
import type {HourlyRateEditor, TextEditor} from '@interfaces/forms';
import type {AppInfo} from '@interfaces/services';
import {useHourlyRateEditor} from '../forms/useHourlyRateEditor';
import {useHoursPerDayEditor} from '../forms/useHoursPerDayEditor';
import {useProGate} from '../useProGate';
import {useRootNavigation} from '../useRootNavigation';

export type PlanStatus = 'free' | 'pending' | 'pro';

interface SettingsScreenState extends SettingsState {
  appInfo: AppInfo;
  planStatus: PlanStatus;
  rateEditor: HourlyRateEditor;
  hoursEditor: TextEditor;
  isRestoring: boolean;
  restorePurchase: () => void;
  openPaywall: () => void;
  openPrivacyPolicy: () => void;
}

export function useSettingsScreen(): SettingsScreenState {
  const {services, entitlementStore, snackbarStore} = useRuntime();
  const navigation = useRootNavigation();
  const requirePro = useProGate();
  const {entitlement, isPaymentPending, restorePro} =
    useStore(entitlementStore);
  const {mutate: restorePurchase, isPending: isRestoring} = useMutation({
    mutationFn: restorePro,
    onSuccess: status =>
      snackbarStore.getState().showMessage({
        textKey: `billing.${status}`,
        isError: status === 'unreachable',
      }),
  });
  const unpaidStatus = isPaymentPending ? 'pending' : 'free';

  return {
    ...useSettings(),
    appInfo: services.appInfo,
    planStatus: entitlement.isPro ? 'pro' : unpaidStatus,
    rateEditor: useHourlyRateEditor(),
    hoursEditor: useHoursPerDayEditor(),
    isRestoring,
    restorePurchase,
    openPaywall: () => requirePro(),
    openPrivacyPolicy: () => navigation.navigate('PrivacyPolicy'),
  };
}
