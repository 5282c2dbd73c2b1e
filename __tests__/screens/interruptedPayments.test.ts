import {screen} from '@testing-library/react-native';
import {
  createServices,
  renderApp,
  restartApp,
  setAppState,
} from '../support/app';
import {openTab, pressButton} from '../support/interactions';
import {createPurchase, setUpBilling} from '../support/nativeBilling';
import {deferNextCall} from '../support/promises';

let services;
let nativeStore;

/** Sends no event: a closed or suspended app receives none. */
function settlePayment() {
  nativeStore.getPurchases.mockResolvedValue([
    createPurchase({isAcknowledged: false}),
  ]);
}

beforeEach(async () => {
  const {store, billing} = setUpBilling();
  nativeStore = store;
  nativeStore.getPrice.mockResolvedValue('$4.99');
  services = {...createServices(), billing};
  await renderApp(services);
  await pressButton('Continue');
  await openTab('Settings');
  await pressButton('See Pro');
});

describe('when the process ends between a payment and its acknowledgement', () => {
  beforeEach(async () => {
    deferNextCall(nativeStore, 'purchaseProduct');
    await pressButton('Buy for $4.99');
    settlePayment();
  });

  test('the next launch grants Pro', async () => {
    await restartApp(services);
    await openTab('Settings');

    expect(screen.getByText('Hindworth Pro')).toBeOnTheScreen();
  });

  test('the next launch acknowledges the payment', async () => {
    await restartApp(services);

    expect(nativeStore.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });
});

describe('a pending payment', () => {
  beforeEach(async () => {
    const purchases = [
      createPurchase({state: 'pending', isAcknowledged: false}),
    ];
    nativeStore.purchaseProduct.mockResolvedValue(purchases);
    nativeStore.getPurchases.mockResolvedValue(purchases);
    await pressButton('Buy for $4.99');
    await pressButton('Close');
  });

  test('shows "Payment pending" in Settings', () => {
    expect(screen.getByText('Payment pending')).toBeOnTheScreen();
  });

  test('that settles in the background grants Pro at the next foreground', async () => {
    await setAppState('background');
    settlePayment();

    await setAppState('active');

    expect(screen.getByText('Hindworth Pro')).toBeOnTheScreen();
  });

  test('that settles while the app is closed grants Pro at the next launch', async () => {
    await screen.unmount();
    settlePayment();

    await renderApp(services);
    await openTab('Settings');

    expect(screen.getByText('Hindworth Pro')).toBeOnTheScreen();
  });
});
