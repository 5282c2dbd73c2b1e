import {screen} from '@testing-library/react-native';
import {brandTheme} from '@constants/theme';
import {launchApp, restartApp} from '../support/app';
import {
  DCA_PARAMETERS,
  openResult,
  openScenario,
  saveScenario,
} from '../support/flows';
import {addCloses, buildTwoCloseHistory} from '../support/histories';
import {enterText, openTab, pressButton} from '../support/interactions';
import {setNetwork} from '../support/network';
import {queryCurrentValue} from '../support/queries';

/** Opens a Result for Apple with `closes` as its whole history. */
async function openResultWithCloses(closes, parameters?) {
  const histories = [{symbol: 'AAPL', closes}];
  await openResult(await launchApp({histories, isPro: true}), parameters);
}

describe('the headline', () => {
  test.each([
    [500, '+$4,000.00 (+400.0%)', 'gain'],
    [20, '−$800.00 (−80.0%)', 'loss'],
    [99.9999, '$0.00 (0.0%)', 'textMuted'],
  ])(
    'from 100 to %d is "%s" in the %s colour',
    async (latestClose, expected, colorName) => {
      await openResultWithCloses({
        '2015-01-02': 100,
        '2027-01-07': latestClose,
      });

      expect(screen.getByText(expected)).toHaveStyle({
        color: brandTheme.colors[colorName],
      });
    },
  );

  test('has a dividends line when none were paid', async () => {
    await openResult(await launchApp(), {assets: 'BTC-USD'});

    expect(screen.getByLabelText('Dividends paid: $0.00')).toBeOnTheScreen();
  });

  test('shows a value in the billions to the cent', async () => {
    await openResultWithCloses(
      {'2015-01-02': 0.03, '2027-01-07': 100},
      {amount: 10_000_000},
    );

    expect(queryCurrentValue()).toHaveTextContent('$33,333,333,333.33');
  });

  test('equals the amount for a purchase at the latest close', async () => {
    await openResult(await launchApp(), {startDate: '2027-01-07'});

    expect(queryCurrentValue()).toHaveTextContent('$1,000.00');
  });

  test.each([
    ['Worth today', 5, '2027-01-12T12:00'],
    ['Worth on Jan 7, 2027', 6, '2027-01-13T12:00'],
  ])(
    'says "%s" when the last close is %d days old',
    async (expected, _ageDays, now) => {
      await openResult(await launchApp({now}));

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );
});

describe('a delisted asset', () => {
  const closes = {'2022-09-01': 40, '2022-10-03': 40, '2022-10-27': 50};

  test('is valued at its last close', async () => {
    await openResultWithCloses(closes, {startDate: '2022-09-01'});

    expect(screen.getByText('Worth on Oct 27, 2022')).toBeOnTheScreen();
    expect(queryCurrentValue()).toHaveTextContent('$1,250.00');
  });

  test('has no DCA purchase after its last close', async () => {
    await openResultWithCloses(closes, {
      kind: 'dca',
      frequency: 'monthly',
      startDate: '2022-09-01',
    });

    expect(screen.getByLabelText('Purchases: 2')).toBeOnTheScreen();
  });
});

test('a price below one cent keeps its digits', async () => {
  const services = await launchApp({
    histories: [
      {
        symbol: 'SHIB-USD',
        closes: {'2015-01-02': 0.000008, '2027-01-07': 0.00001},
      },
    ],
  });

  await openResult(services, {assets: 'SHIB-USD', amount: 100});

  expect(queryCurrentValue()).toHaveTextContent('$125.00');
  expect(screen.getByText('12,500,000 SHIB at $0.000008')).toBeOnTheScreen();
});

describe('after a split restates a cached close of 100 as 50', () => {
  let services;

  beforeEach(async () => {
    const history = buildTwoCloseHistory('AAPL', 104);
    services = await launchApp({histories: [history]});
    await openResult(services);
    services.api.setHistory({
      ...addCloses(history, {'2027-01-08': 55}),
      splits: {'2027-01-08': 2},
    });
    await restartApp(services);
    await openResult(services);
  });

  test('the result uses the restated history', () => {
    expect(queryCurrentValue()).toHaveTextContent('$1,100.00');
  });

  test('the cache holds the restated history', async () => {
    await setNetwork(services, 'offline');
    await restartApp(services);

    await openResult(services);

    expect(queryCurrentValue()).toHaveTextContent('$1,100.00');
  });
});

test('a DCA result totals its purchases and values them at the latest close', async () => {
  await openResult(await launchApp({isPro: true}), DCA_PARAMETERS);

  expect(queryCurrentValue()).toHaveTextContent('$1,350.00');
  expect(screen.getByLabelText('Invested: $400.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total units: 13.5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average cost: $29.63')).toBeOnTheScreen();
});

test('a result has the disclaimer', async () => {
  await openResult(await launchApp());

  expect(screen.getByText(/not financial advice/)).toBeOnTheScreen();
});

test('Edit inputs fills the form with the inputs of a saved scenario', async () => {
  await saveScenario(await launchApp(), {amount: 250});
  await enterText('Amount', '9');
  await openTab('Saved');
  await openScenario('Apple since 2015');

  await pressButton('Edit inputs');

  expect(
    screen.getByText('What would $250 in Apple on Jan 2, 2015 be worth today?'),
  ).toBeOnTheScreen();
});
