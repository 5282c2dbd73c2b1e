import type {Billing, Ownership, PurchaseOutcome} from '@interfaces/billing';
import {ignoreError} from '@utils/ignoreError';
import type {Unsubscribe} from '@interfaces/services';
import type {Spec, StorePurchase} from './specs/NativeStoreBilling';

function getErrorCode(error: unknown): unknown {
  return (error as {code?: unknown} | null)?.code;
}

/** StoreKit redelivers a revoked transaction until it is acknowledged. */
function needsAcknowledgement({state, isAcknowledged}: StorePurchase): boolean {
  return !isAcknowledged && (state === 'purchased' || state === 'revoked');
}

/** Decides what the store's purchases mean for `productId`. The native module only translates. */
export function createStoreBilling(store: Spec, productId: string): Billing {
  // StoreKit reports an Ask to Buy request once, without a `transactionId`, and no query lists it.
  let deferredPurchases: StorePurchase[] = [];

  function processPurchases(allPurchases: StorePurchase[]): Ownership {
    const purchases = allPurchases.filter(({productIds}) =>
      productIds.includes(productId),
    );
    // Play refunds a purchase that is unacknowledged after 3 days. Each later query retries.
    for (const {transactionId} of purchases.filter(needsAcknowledgement)) {
      store.acknowledgePurchase(transactionId).catch(ignoreError);
    }
    const completedPurchase = purchases.find(
      ({state}) => state === 'purchased',
    );
    if (completedPurchase) {
      deferredPurchases = [];
      return {status: 'owned', transactionId: completedPurchase.transactionId};
    }
    if (purchases.some(({state}) => state === 'pending')) {
      return {status: 'pending'};
    }
    // A failed signature check neither grants Pro nor proves a refund.
    if (purchases.some(({state}) => state === 'unverified')) {
      return {status: 'unreachable'};
    }
    return {status: 'notOwned'};
  }

  async function queryOwnership(): Promise<Ownership> {
    try {
      const purchases = await store.getPurchases();
      return processPurchases([...purchases, ...deferredPurchases]);
    } catch {
      return {status: 'unreachable'};
    }
  }

  function toPurchaseOutcome(ownership: Ownership): PurchaseOutcome {
    return ownership.status === 'owned' || ownership.status === 'pending'
      ? ownership
      : {status: 'failed'};
  }

  async function buy(): Promise<PurchaseOutcome> {
    try {
      const purchases = await store.purchaseProduct(productId);
      deferredPurchases = purchases.filter(({transactionId}) => !transactionId);
      return toPurchaseOutcome(processPurchases(purchases));
    } catch (error) {
      switch (getErrorCode(error)) {
        case 'cancelled':
          return {status: 'cancelled'};
        case 'unreachable':
          return {status: 'unreachable'};
        case 'alreadyOwned':
          return toPurchaseOutcome(await queryOwnership());
        default:
          return {status: 'failed'};
      }
    }
  }

  async function restore(): Promise<Ownership> {
    // StoreKit sends no event for a declined request, so Restore clears it.
    deferredPurchases = [];
    const isSynced = await store.syncPurchases().then(
      () => true,
      () => false,
    );
    const ownership = await queryOwnership();
    // Without a sync, an empty local purchase list is not a definite answer.
    return !isSynced && ownership.status === 'notOwned'
      ? {status: 'unreachable'}
      : ownership;
  }

  function subscribe(listener: () => void): Unsubscribe {
    const subscription = store.onPurchasesChanged(listener);
    return () => subscription.remove();
  }

  return {
    getPrice: () => store.getPrice(productId),
    buy,
    restore,
    isPro: queryOwnership,
    subscribe,
  };
}
