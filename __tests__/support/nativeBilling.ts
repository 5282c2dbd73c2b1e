import {createStoreBilling} from '@native/storeBilling';

export const PRODUCT_ID = 'app.hindworth.pro';

export function createPurchase(overrides = {}) {
  return {
    productIds: [PRODUCT_ID],
    transactionId: 'token-1',
    state: 'purchased',
    isAcknowledged: true,
    ...overrides,
  };
}

/** The phone's billing over `store`, a mock of the native module that lists `purchases`. */
export function setUpBilling(purchases = []) {
  const store = {
    getPrice: jest.fn(),
    purchaseProduct: jest.fn(),
    getPurchases: jest.fn().mockResolvedValue(purchases),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    onPurchasesChanged: jest.fn(() => ({remove: jest.fn()})),
  };
  return {store, billing: createStoreBilling(store, PRODUCT_ID)};
}
