import {screen} from '@testing-library/react-native';
import {launchApp, renderApp, restartApp} from '../support/app';
import {
  buildLink,
  DCA_PARAMETERS,
  deleteScenario,
  openResult,
  openScenario,
  openUrl,
  pullToRefresh,
  saveScenario,
  saveScenarios,
  setBillingOutcome,
} from '../support/flows';
import {addCloses, APPLE} from '../support/histories';
import {openTab, pressButton} from '../support/interactions';
import {getButton, listRowTexts, queryPaywall} from '../support/queries';

let services;

const refundPro = () => setBillingOutcome(services, 'refunded');

beforeEach(async () => {
  services = await launchApp({isPro: true});
});

test('Pro is kept when the store is unreachable at launch', async () => {
  await setBillingOutcome(services, 'unreachable');

  await restartApp(services);

  await openTab('Settings');
  expect(screen.getByText('Hindworth Pro')).toBeOnTheScreen();
});

test('a refund while the app is closed clears Pro at launch', async () => {
  await screen.unmount();
  await refundPro();

  await renderApp(services);

  await openTab('Settings');
  expect(screen.getByText('Free plan')).toBeOnTheScreen();
});

test('a DCA form that was filled before a refund opens the Paywall', async () => {
  await openUrl(services, buildLink(DCA_PARAMETERS));
  await refundPro();

  await pressButton('Calculate');

  expect(queryPaywall()).toBeOnTheScreen();
});

describe('with 14 scenarios after a refund', () => {
  beforeEach(async () => {
    await saveScenarios(services, 13);
    await saveScenario(services, {assets: 'KO'});
    await refundPro();
    await openTab('Saved');
  });

  test('the count is 14/10', () => {
    expect(screen.getByText('14/10')).toBeOnTheScreen();
  });

  test('a new save opens the Paywall', async () => {
    await openResult(services);

    await pressButton('Save');

    expect(queryPaywall()).toBeOnTheScreen();
  });

  test('Undo restores a deleted scenario', async () => {
    await deleteScenario('Coca-Cola since 2015');

    await pressButton('Undo');

    expect(screen.getByText('14/10')).toBeOnTheScreen();
  });
});

describe.each([
  {
    name: 'DCA',
    parameters: DCA_PARAMETERS,
    title: 'Apple since 2020',
    savedValue: '$1,350.00',
    refreshedValue: '$1,485.00',
  },
  {
    name: 'comparison of three assets',
    parameters: {kind: 'compare', assets: 'AAPL,KO,PTON'},
    title: 'AAPL vs KO vs PTON',
    savedValue: '$5,000.00',
    refreshedValue: '$5,500.00',
  },
])(
  'after a refund, a saved $name',
  ({parameters, title, savedValue, refreshedValue}) => {
    beforeEach(async () => {
      await saveScenario(services, parameters);
      await refundPro();
      await openTab('Saved');
    });

    test('still opens', async () => {
      await openScenario(title);

      expect(getButton('Edit inputs')).toBeOnTheScreen();
      expect(screen.getByText(savedValue)).toBeOnTheScreen();
    });

    test('is still re-valued', async () => {
      services.api.setHistory(addCloses(APPLE, {'2027-01-08': 110}));

      await pullToRefresh();

      expect(listRowTexts(title)).toContain(refreshedValue);
    });

    test('opens the Paywall on Edit inputs', async () => {
      await openScenario(title);

      await pressButton('Edit inputs');

      expect(queryPaywall()).toBeOnTheScreen();
    });
  },
);
