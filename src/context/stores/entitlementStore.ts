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
  // A verification is numbered when it starts; a purchase or a restore, when it ends.
  let sequenceCounter = 0;
  let appliedSequenceNumber = 0;

  return createStore<EntitlementState>((set, get) => {
    /** A cancelled, failed or unreachable `result` changes nothing and supersedes nothing. */
    function applyBillingResult(
      result: Ownership | PurchaseOutcome,
      sequenceNumber: number,
    ): void {
      if (result.status === 'pending') {
        appliedSequenceNumber = sequenceNumber;
        set({isPaymentPending: true});
      }
      if (result.status === 'owned' || result.status === 'notOwned') {
        appliedSequenceNumber = sequenceNumber;
        const entitlement: Entitlement = {
          isPro: result.status === 'owned',
          transactionId:
            result.status === 'owned' ? result.transactionId : null,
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
        const sequenceNumber = ++sequenceCounter;
        const ownership = await billing.isPro();
        if (sequenceNumber < appliedSequenceNumber) {
          return;
        }
        if (get().isPaymentPending && ownership.status === 'owned') {
          onPurchase();
        }
        applyBillingResult(ownership, sequenceNumber);
      },
      buyPro: async () => {
        const outcome = await billing.buy();
        applyBillingResult(outcome, ++sequenceCounter);
        if (outcome.status === 'owned') {
          onPurchase();
        }
        return outcome.status;
      },
      restorePro: async () => {
        const ownership = await billing.restore();
        applyBillingResult(ownership, ++sequenceCounter);
        return ownership.status;
      },
    };
  });
}
