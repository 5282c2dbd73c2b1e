import {
  createPurchase,
  PRODUCT_ID,
  setUpBilling,
} from '../support/nativeBilling';

const OWNED = {status: 'owned', transactionId: 'token-1'};

function createStoreError(code) {
  return Object.assign(new Error('Store request failed.'), {code});
}

test("getPrice returns the store's localised price of the product", async () => {
  const {store, billing} = setUpBilling();
  store.getPrice.mockResolvedValue('4,99 €');

  expect(await billing.getPrice()).toBe('4,99 €');
  expect(store.getPrice).toHaveBeenCalledWith(PRODUCT_ID);
});

describe('isPro', () => {
  test.each([
    ['purchased', OWNED],
    ['pending', {status: 'pending'}],
    ['revoked', {status: 'notOwned'}],
    ['unverified', {status: 'unreachable'}],
  ])('maps the state %s to %j', async (state, expected) => {
    const {billing} = setUpBilling([createPurchase({state})]);

    expect(await billing.isPro()).toEqual(expected);
  });

  test('ignores a purchase of another product', async () => {
    const {billing} = setUpBilling([createPurchase({productIds: ['other']})]);

    expect(await billing.isPro()).toEqual({status: 'notOwned'});
  });

  test('reports unreachable when the query fails', async () => {
    const {store, billing} = setUpBilling();
    store.getPurchases.mockRejectedValue(createStoreError('failed'));

    expect(await billing.isPro()).toEqual({status: 'unreachable'});
  });

  test('does not sync, because a sync prompts for sign-in', async () => {
    const {store, billing} = setUpBilling();

    await billing.isPro();

    expect(store.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('acknowledgement', () => {
  test('a query grants and acknowledges an unacknowledged purchase', async () => {
    const {store, billing} = setUpBilling([
      createPurchase({isAcknowledged: false}),
    ]);

    expect(await billing.isPro()).toEqual(OWNED);
    expect(store.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  test('a refunded transaction is acknowledged without granting Pro', async () => {
    const {store, billing} = setUpBilling([
      createPurchase({state: 'revoked', isAcknowledged: false}),
    ]);

    expect(await billing.isPro()).toEqual({status: 'notOwned'});
    expect(store.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  test('a failed acknowledgement keeps Pro and is retried by the next query', async () => {
    const {store, billing} = setUpBilling([
      createPurchase({isAcknowledged: false}),
    ]);
    store.acknowledgePurchase.mockRejectedValue(
      createStoreError('unreachable'),
    );

    expect(await billing.isPro()).toEqual(OWNED);
    await billing.isPro();

    expect(store.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  test.each([
    {state: 'pending', isAcknowledged: false},
    {state: 'unverified', isAcknowledged: false},
    {state: 'purchased', isAcknowledged: true},
  ])('is skipped for %j', async overrides => {
    const {store, billing} = setUpBilling([createPurchase(overrides)]);

    await billing.isPro();

    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });
});

describe('buy', () => {
  test('grants and acknowledges a completed payment', async () => {
    const {store, billing} = setUpBilling();
    store.purchaseProduct.mockResolvedValue([
      createPurchase({isAcknowledged: false}),
    ]);

    expect(await billing.buy()).toEqual(OWNED);
    expect(store.purchaseProduct).toHaveBeenCalledWith(PRODUCT_ID);
    expect(store.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  test('fails for an unverified transaction', async () => {
    const {store, billing} = setUpBilling();
    store.purchaseProduct.mockResolvedValue([
      createPurchase({state: 'unverified'}),
    ]);

    expect(await billing.buy()).toEqual({status: 'failed'});
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['unreachable', 'unreachable'],
    ['failed', 'failed'],
    ['EUNSPECIFIED', 'failed'],
  ])('maps the error code %s to %s', async (code, status) => {
    const {store, billing} = setUpBilling();
    store.purchaseProduct.mockRejectedValue(createStoreError(code));

    expect(await billing.buy()).toEqual({status});
  });

  test('grants a product that the account already owns', async () => {
    const {store, billing} = setUpBilling([createPurchase()]);
    store.purchaseProduct.mockRejectedValue(createStoreError('alreadyOwned'));

    expect(await billing.buy()).toEqual(OWNED);
  });

  test('a pending payment that Play cancels is no longer pending', async () => {
    const {store, billing} = setUpBilling();
    store.purchaseProduct.mockResolvedValue([
      createPurchase({state: 'pending'}),
    ]);
    await billing.buy();

    expect(await billing.isPro()).toEqual({status: 'notOwned'});
  });

  test('a pending payment that settles is Pro at the next query', async () => {
    const {store, billing} = setUpBilling();
    store.purchaseProduct.mockResolvedValue([
      createPurchase({state: 'pending'}),
    ]);
    expect(await billing.buy()).toEqual({status: 'pending'});

    store.getPurchases.mockResolvedValue([
      createPurchase({isAcknowledged: false}),
    ]);

    expect(await billing.isPro()).toEqual(OWNED);
  });
});

describe('Ask to Buy', () => {
  async function requestApproval() {
    const {store, billing} = setUpBilling();
    store.purchaseProduct.mockResolvedValue([
      createPurchase({state: 'pending', transactionId: ''}),
    ]);
    await billing.buy();
    return {store, billing};
  }

  test('stays pending although the store lists no purchase', async () => {
    const {billing} = await requestApproval();

    expect(await billing.isPro()).toEqual({status: 'pending'});
  });

  test('is not pending again after an approval and a refund', async () => {
    const {store, billing} = await requestApproval();
    store.getPurchases.mockResolvedValueOnce([createPurchase()]);

    expect(await billing.isPro()).toEqual(OWNED);
    expect(await billing.isPro()).toEqual({status: 'notOwned'});
  });

  test('is cleared by restore', async () => {
    const {billing} = await requestApproval();

    expect(await billing.restore()).toEqual({status: 'notOwned'});
  });
});

describe('restore', () => {
  test('finds a purchase that the sync downloads', async () => {
    const {store, billing} = setUpBilling();
    store.syncPurchases.mockImplementation(async () => {
      store.getPurchases.mockResolvedValue([createPurchase()]);
    });

    expect(await billing.restore()).toEqual(OWNED);
  });

  test('reports notOwned when the synced account has no purchase', async () => {
    const {billing} = setUpBilling();

    expect(await billing.restore()).toEqual({status: 'notOwned'});
  });

  test('reports unreachable when the sync fails and the device has no purchase', async () => {
    const {store, billing} = setUpBilling();
    store.syncPurchases.mockRejectedValue(createStoreError('unreachable'));

    expect(await billing.restore()).toEqual({status: 'unreachable'});
  });

  test("grants the device's purchase when sign-in is cancelled", async () => {
    const {store, billing} = setUpBilling([createPurchase()]);
    store.syncPurchases.mockRejectedValue(createStoreError('cancelled'));

    expect(await billing.restore()).toEqual(OWNED);
  });
});

describe('subscribe', () => {
  test("forwards the store's event", () => {
    const {store, billing} = setUpBilling();
    const listener = jest.fn();
    billing.subscribe(listener);

    store.onPurchasesChanged.mock.lastCall[0]();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('returns a function that removes the subscription', () => {
    const {store, billing} = setUpBilling();
    const remove = jest.fn();
    store.onPurchasesChanged.mockReturnValueOnce({remove});

    billing.subscribe(jest.fn())();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
