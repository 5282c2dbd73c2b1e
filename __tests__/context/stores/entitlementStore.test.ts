import {loadEntitlementStore} from '@context/stores/entitlementStore';
import {createFakeBilling} from '../../../dev/fakes/fakeBilling';
import {createFakeClock} from '../../../dev/fakes/fakeClock';
import {createMemoryStore} from '../../../dev/fakes/memoryStore';
import {deferNextCall, flushPromises} from '../../support/promises';
import {NOW} from '../../support/domainBuilders';

const OWNED = {status: 'owned', transactionId: 'transaction-1'};

let billing;
let userStore;
let onPurchase;
let store;
let actions;

async function reloadStore() {
  await flushPromises();
  const services = {billing, userStore, clock: createFakeClock(NOW)};
  store = await loadEntitlementStore(services, onPurchase);
  actions = store.getState();
}

function isPro() {
  return store.getState().entitlement.isPro;
}

/** Returns the function that completes the verification with `ownership`. */
function startVerification() {
  const resolveCall = deferNextCall(billing, 'isPro');
  const verification = actions.verifyEntitlement();
  return ownership => {
    resolveCall(ownership);
    return verification;
  };
}

beforeEach(() => {
  billing = createFakeBilling();
  userStore = createMemoryStore();
  onPurchase = jest.fn();
  return reloadStore();
});

describe('a purchase', () => {
  test('grants Pro, which is stored for the next launch', async () => {
    await actions.buyPro();

    await reloadStore();

    expect(store.getState().entitlement).toEqual({
      isPro: true,
      transactionId: 'fake-transaction',
      verifiedAt: NOW,
    });
  });

  test('grants Pro when storage rejects the write', async () => {
    userStore.setFailures({writes: true});

    await actions.buyPro();

    expect(isPro()).toBe(true);
  });

  test('is reported once, not at each verification', async () => {
    await actions.buyPro();
    await actions.verifyEntitlement();

    expect(onPurchase).toHaveBeenCalledTimes(1);
  });

  test.each(['cancelled', 'failed', 'pending', 'unreachable'])(
    'with the outcome %s does not grant Pro',
    async outcome => {
      billing.setOutcome(outcome);

      expect(await actions.buyPro()).toBe(outcome);
      expect(isPro()).toBe(false);
    },
  );

  test('that completed after the process ended grants Pro at the next verification', async () => {
    billing.grantPurchase();

    await actions.verifyEntitlement();

    expect(isPro()).toBe(true);
  });
});

describe('a pending payment', () => {
  beforeEach(() => {
    billing.setOutcome('pending');
    return actions.buyPro();
  });

  test('is still pending after a restart', async () => {
    await reloadStore();

    await actions.verifyEntitlement();

    expect(store.getState().isPaymentPending).toBe(true);
  });

  test('grants Pro once it settles', async () => {
    billing.setOutcome('success');

    await actions.verifyEntitlement();

    expect(store.getState()).toMatchObject({
      entitlement: {isPro: true},
      isPaymentPending: false,
    });
  });

  test('is reported as one purchase by two concurrent verifications', async () => {
    billing.setOutcome('success');

    await Promise.all([
      actions.verifyEntitlement(),
      actions.verifyEntitlement(),
    ]);

    expect(onPurchase).toHaveBeenCalledTimes(1);
  });
});

describe('verification', () => {
  test('clears Pro after a refund', async () => {
    await actions.buyPro();
    billing.setOutcome('refunded');

    await actions.verifyEntitlement();

    expect(isPro()).toBe(false);
  });

  test('keeps Pro when the store is unreachable', async () => {
    await actions.buyPro();
    billing.setOutcome('unreachable');

    await actions.verifyEntitlement();

    expect(isPro()).toBe(true);
  });

  test('that started before a purchase does not clear it', async () => {
    const completeVerification = startVerification();
    await actions.buyPro();

    await completeVerification({status: 'notOwned'});

    expect(isPro()).toBe(true);
  });

  test('that started before a detected refund does not undo it', async () => {
    const completeVerification = startVerification();
    billing.setOutcome('refunded');
    await actions.verifyEntitlement();

    await completeVerification(OWNED);

    expect(isPro()).toBe(false);
  });

  test.each(['verifyEntitlement', 'buyPro', 'restorePro'])(
    'is not superseded by a later %s that cannot reach the store',
    async actionName => {
      const completeVerification = startVerification();
      billing.setOutcome('unreachable');
      await actions[actionName]();

      await completeVerification(OWNED);

      expect(isPro()).toBe(true);
    },
  );
});

test('Restore grants Pro after a reinstall', async () => {
  billing.grantPurchase();
  await billing.simulateReinstall();

  await actions.restorePro();

  expect(isPro()).toBe(true);
});
