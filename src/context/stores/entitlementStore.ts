import pLimit from 'p-limit';
import {createStore, type StoreApi} from 'zustand';
import {
  readEntitlement,
  writeEntitlement,
} from '@db/queries/entitlementQueries';
import type {Entitlement} from '@domain/entitlement';
import type {Ownership, PurchaseOutcome} from '@interfaces/billing';
import type {Services} from '@interfaces/services';
import {ignoreError} from '@utils/ignoreError';

export interface EntitlementState {
  entitlement: Entitlement;
  isPaymentPending: boolean;
  verifyEntitlement(): Promise<void>;
  buyPro(): Promise<PurchaseOutcome['status']>;
  restorePro(): Promise<Ownership['status']>;
}

export async function loadEntitlementStore(
  {
    userStore,
    billing,
    clock,
  }: Pick<Services, 'userStore' | 'billing' | 'clock'>,
  onPurchase: () => void,
): Promise<StoreApi<EntitlementState>> {
  const runExclusively = pLimit(1);
  const storedEntitlement = await readEntitlement(userStore);
  // A verification's answer is outdated once a later one starts, or a purchase or restore ends.
  let latestOperationId = 0;

  return createStore<EntitlementState>((set, get) => {
    function applyAnswer(answer: Ownership | PurchaseOutcome): void {
      if (answer.status === 'pending') {
        set({isPaymentPending: true});
      }
      if (answer.status === 'owned' || answer.status === 'notOwned') {
        const entitlement: Entitlement = {
          isPro: answer.status === 'owned',
          transactionId:
            answer.status === 'owned' ? answer.transactionId : null,
          verifiedAt: clock.getNow().toISOString(),
        };
        set({entitlement, isPaymentPending: false});
        // The next launch asks the store again.
        runExclusively(() => writeEntitlement(userStore, entitlement)).catch(
          ignoreError,
        );
      }
    }

    return {
      entitlement: storedEntitlement,
      isPaymentPending: false,
      verifyEntitlement: async () => {
        const operationId = ++latestOperationId;
        const ownership = await billing.isPro();
        if (operationId !== latestOperationId) {
          return;
        }
        if (get().isPaymentPending && ownership.status === 'owned') {
          onPurchase();
        }
        applyAnswer(ownership);
      },
      buyPro: async () => {
        const outcome = await billing.buy();
        latestOperationId++;
        applyAnswer(outcome);
        if (outcome.status === 'owned') {
          onPurchase();
        }
        return outcome.status;
      },
      restorePro: async () => {
        const ownership = await billing.restore();
        latestOperationId++;
        applyAnswer(ownership);
        return ownership.status;
      },
    };
  });
}
