import type {Billing, Ownership, PurchaseOutcome} from '@interfaces/billing';
import type {KeyValueStore} from '@interfaces/services';
import {createEmitter} from './emitter';
import {createMemoryStore} from './memoryStore';

export const BILLING_OUTCOMES = [
  'success',
  'cancelled',
  'refunded',
  'failed',
  'pending',
  'unreachable',
] as const;

export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export interface FakeBilling extends Billing {
  /**
   * Chooses the result of `buy()`. `unreachable` applies to every call. `refunded` revokes the
   * purchase now, and a later one at its first verification. `success` settles a pending payment.
   */
  setOutcome(outcome: BillingOutcome): void;
  /** Makes the account own Pro without a call to `buy()`. */
  grantPurchase(): void;
  /** Hides the purchase from `isPro()` until `restore()` or `buy()` is called. */
  simulateReinstall(): Promise<void>;
}

interface FakeBillingOptions {
  /** Keeps the purchase between launches. */
  store?: KeyValueStore;
}

/** `restorable` is owned by the account, but not yet known on the device. */
type PurchaseState = 'notOwned' | 'pending' | 'owned' | 'restorable';

const PRICE = '$4.99';
const STATE_KEY = 'fakeBilling.purchaseState';
const OWNED = {status: 'owned', transactionId: 'fake-transaction'} as const;

export function createFakeBilling({
  store = createMemoryStore(),
}: FakeBillingOptions = {}): FakeBilling {
  const changeEmitter = createEmitter();
  let outcome: BillingOutcome = 'success';
  // A promise chain, so that every read sees the transitions requested before it.
  let latestState = store
    .getItem(STATE_KEY)
    .then(value => (value ?? 'notOwned') as PurchaseState);

  /** Changes the state to `to`; with `from`, only if that is the current state. */
  function applyTransition({
    from,
    to,
  }: {
    from?: PurchaseState;
    to: PurchaseState;
  }): void {
    latestState = latestState.then(async state => {
      if (from && from !== state) {
        return state;
      }
      await store.setItem(STATE_KEY, to);
      return to;
    });
  }

  async function getOwnership(): Promise<Ownership> {
    if (outcome === 'unreachable') {
      return {status: 'unreachable'};
    }
    const state = await latestState;
    if (state === 'owned') {
      return OWNED;
    }
    return {status: state === 'pending' ? 'pending' : 'notOwned'};
  }

  async function buy(): Promise<PurchaseOutcome> {
    switch (outcome) {
      case 'success':
        applyTransition({to: 'owned'});
        await latestState;
        return OWNED;
      case 'pending':
        applyTransition({to: 'pending'});
        await latestState;
        return {status: 'pending'};
      case 'refunded':
        return OWNED;
      default:
        return {status: outcome};
    }
  }

  return {
    buy,
    isPro: getOwnership,
    subscribe: changeEmitter.subscribe,
    getPrice: async () => {
      if (outcome === 'unreachable') {
        throw new Error('The billing outcome is set to "unreachable"');
      }
      return PRICE;
    },
    restore: () => {
      if (outcome !== 'unreachable') {
        applyTransition({from: 'restorable', to: 'owned'});
      }
      return getOwnership();
    },
    setOutcome: nextOutcome => {
      outcome = nextOutcome;
      if (outcome === 'success') {
        applyTransition({from: 'pending', to: 'owned'});
        changeEmitter.emit();
      } else if (outcome === 'refunded') {
        applyTransition({to: 'notOwned'});
        changeEmitter.emit();
      }
    },
    grantPurchase: () => {
      applyTransition({to: 'owned'});
      changeEmitter.emit();
    },
    simulateReinstall: async () => {
      applyTransition({from: 'owned', to: 'restorable'});
      await latestState;
    },
  };
}
