import {useRuntime} from '@context/RuntimeContext';
import {useRootNavigation} from './useRootNavigation';

/**
 * Returns a function that runs `action` if the user has Pro at that moment. Otherwise it opens
 * the Paywall, and `action` runs when the Paywall closes after a purchase.
 */
export function useProGate(): (action?: () => void) => void {
  const {entitlementStore, paywallCallback} = useRuntime();
  const navigation = useRootNavigation();
  return action => {
    if (entitlementStore.getState().entitlement.isPro) {
      action?.();
    } else {
      paywallCallback.set(action ?? null);
      navigation.navigate('Paywall');
    }
  };
}
