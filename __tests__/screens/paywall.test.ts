import {screen} from '@testing-library/react-native';
import {launchApp} from '../support/app';
import {
  buyPro,
  openResult,
  saveScenarios,
  selectSearchResult,
  setBillingOutcome,
} from '../support/flows';
import {
  dispatchEvent,
  openTab,
  pressButton,
  selectOption,
} from '../support/interactions';
import {deferNextCall} from '../support/promises';
import {
  getButton,
  listAlerts,
  listRowTexts,
  queryButton,
} from '../support/queries';

const OWNED_MESSAGE =
  'Everything is unlocked, for good. Thank you for supporting Hindworth.';

const BUY_LABEL = 'Buy for $4.99';
const UNREACHABLE_MESSAGE =
  'Can’t reach the store. Check your connection and try again.';

let services;

const openPaywall = () => selectOption('DCA, needs Pro');

beforeEach(async () => {
  services = await launchApp();
});

describe('the price', () => {
  test('must load before a purchase can start', async () => {
    deferNextCall(services.billing, 'getPrice');

    await openPaywall();

    expect(getButton('Getting the price…')).toBeDisabled();
  });

  test('is replaced by an error when the store is unreachable', async () => {
    await setBillingOutcome(services, 'unreachable');

    await openPaywall();

    expect(listAlerts()).toEqual([UNREACHABLE_MESSAGE]);
  });

  test('loads with Retry after the store was unreachable', async () => {
    await setBillingOutcome(services, 'unreachable');
    await openPaywall();
    await setBillingOutcome(services, 'success');

    await pressButton('Retry');

    expect(getButton(BUY_LABEL)).toBeEnabled();
  });
});

describe('a purchase', () => {
  beforeEach(openPaywall);

  test('that succeeds is confirmed', async () => {
    await pressButton(BUY_LABEL);

    expect(listAlerts()).toEqual(['Welcome to Pro', OWNED_MESSAGE]);
  });

  test('in progress disables Buy and Restore', async () => {
    deferNextCall(services.billing, 'buy');

    await pressButton(BUY_LABEL);

    expect(getButton(BUY_LABEL)).toBeDisabled();
    expect(getButton('Restore')).toBeDisabled();
  });

  describe.each([
    ['cancelled', 'Purchase cancelled. You weren’t charged.'],
    ['failed', 'The purchase didn’t go through. Try again.'],
    ['unreachable', UNREACHABLE_MESSAGE],
    ['pending', 'Payment pending. Pro unlocks as soon as it goes through.'],
  ])('with the outcome "%s"', (outcome, expectedMessage) => {
    beforeEach(async () => {
      await setBillingOutcome(services, outcome);
      await pressButton(BUY_LABEL);
    });

    test('shows its message', () => {
      expect(listAlerts()).toEqual([expectedMessage]);
    });

    test('leaves DCA locked', async () => {
      await pressButton('Close');

      expect(
        screen.getByRole('radio', {name: 'DCA, needs Pro'}),
      ).not.toBeChecked();
    });
  });
});

describe('a pending payment', () => {
  beforeEach(async () => {
    await setBillingOutcome(services, 'pending');
    await openPaywall();
    await pressButton(BUY_LABEL);
  });

  test('cannot be paid twice', () => {
    expect(getButton(BUY_LABEL)).toBeDisabled();
  });

  test('unlocks Pro when it settles with the Paywall open', async () => {
    await setBillingOutcome(services, 'success');

    expect(listAlerts()).toEqual(['Welcome to Pro', OWNED_MESSAGE]);
  });
});

test('Restore says when there is nothing to restore', async () => {
  await openPaywall();

  await pressButton('Restore');

  expect(listAlerts()).toEqual([
    'No Pro purchase was found for this store account.',
  ]);
});

test('the offer is withdrawn when the store reports an earlier purchase', async () => {
  await openPaywall();

  await dispatchEvent(services.billing.grantPurchase);

  expect(listAlerts()).toEqual(['You have Pro', OWNED_MESSAGE]);
  expect(queryButton(BUY_LABEL)).toBeNull();
});

describe('after a purchase', () => {
  test.each(['Continue', 'Close'])(
    '%s resumes the switch to DCA',
    async buttonName => {
      await openPaywall();
      await pressButton(BUY_LABEL);

      await pressButton(buttonName);

      expect(screen.getByRole('radio', {name: 'DCA'})).toBeChecked();
    },
  );

  test('adding a third asset resumes', async () => {
    await openTab('Compare');
    await pressButton(/Add asset/);

    await buyPro();
    await selectSearchResult('KO');

    expect(listRowTexts('Asset 3')).toContain('The Coca-Cola Company');
  });

  test('the eleventh save resumes', async () => {
    await saveScenarios(services, 10);
    await openResult(services);
    await pressButton('Save');

    await buyPro();

    expect(getButton('Saved')).toBeOnTheScreen();
  });

  test('an action whose Paywall was closed earlier does not resume', async () => {
    await openPaywall();
    await pressButton('Close');
    await openTab('Settings');
    await pressButton('See Pro');

    await buyPro();

    await openTab('Calculate');
    expect(screen.getByRole('radio', {name: 'Lump Sum'})).toBeChecked();
  });
});
