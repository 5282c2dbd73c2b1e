import {useMutation, useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useRuntime} from '@context/RuntimeContext';
import type {Ownership, PurchaseOutcome} from '@interfaces/billing';

type Operation = 'buy' | 'restore';

export interface PaywallScreenState {
  isPro: boolean;
  /** Whether Pro came from a purchase made earlier. */
  isRestored: boolean;
  isPaymentPending: boolean;
  price: string | undefined;
  isPriceUnavailable: boolean;
  retryPrice: () => void;
  runningOperation: Operation | null;
  lastOutcome: Ownership['status'] | PurchaseOutcome['status'] | undefined;
  runOperation: (operation: Operation) => void;
}

export function usePaywallScreen(): PaywallScreenState {
  const {services, entitlementStore, paywallCallback, analytics} = useRuntime();
  const {entitlement, isPaymentPending, buyPro, restorePro} =
    useStore(entitlementStore);
  const price = useQuery({
    queryKey: ['proPrice'],
    queryFn: () => services.billing.getPrice(),
    gcTime: 0,
  });
  const operation = useMutation({
    mutationFn: (
      name: Operation,
    ): Promise<PaywallScreenState['lastOutcome']> =>
      name === 'buy' ? buyPro() : restorePro(),
  });

  useEffect(() => {
    analytics.trackEvent('paywall_view');
    // However the Paywall closes, the action that opened it resumes if the user now has Pro.
    return () => {
      if (entitlementStore.getState().entitlement.isPro) {
        paywallCallback.invoke();
      }
    };
  }, [analytics, entitlementStore, paywallCallback]);

  return {
    isPro: entitlement.isPro,
    isRestored: operation.variables !== 'buy',
    isPaymentPending,
    price: price.data,
    isPriceUnavailable: price.isLoadingError,
    retryPrice: price.refetch,
    runningOperation: operation.isPending ? operation.variables : null,
    lastOutcome: operation.data,
    runOperation: operation.mutate,
  };
}
