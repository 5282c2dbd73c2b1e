import {screen} from '@testing-library/react-native';
import {createServices, launchApp, restartApp} from '../support/app';
import {
  buyPro,
  chooseAsset,
  chooseDate,
  openResult,
  openSharePreview,
  saveScenario,
  saveScenarios,
  setHourlyRate,
} from '../support/flows';
import {addCloses, APPLE} from '../support/histories';
import {
  advanceClock,
  enterText,
  openTab,
  pressButton,
  selectOption,
} from '../support/interactions';
import {setNetwork} from '../support/network';
import {
  listAlerts,
  listRanking,
  listRowTexts,
  queryButton,
  queryCurrentValue,
  queryPaywall,
} from '../support/queries';

test('1. a fresh install calculates a lump sum, with dividends on their own line', async () => {
  await launchApp();

  await chooseAsset('AAPL');
  await chooseDate('January 2, 2015');
  await enterText('Amount', '1,000');
  await pressButton('Calculate');

  expect(screen.getByLabelText('Invested: $1,000.00')).toBeOnTheScreen();
  expect(queryCurrentValue()).toHaveTextContent('$5,000.00');
  expect(screen.getByLabelText('Dividends paid: $25.00')).toBeOnTheScreen();
});

test('2. DCA opens the Paywall for a free user', async () => {
  await launchApp();

  await selectOption('DCA, needs Pro');

  expect(queryPaywall()).toBeOnTheScreen();
});

describe('3. monthly DCA from 2020-01-31 to 2020-04-30', () => {
  beforeEach(async () => {
    await launchApp({isPro: true});
    await selectOption('DCA');
    await enterText('Amount per purchase', '100');
    await selectOption('Monthly');
    await chooseAsset('AAPL');
    await chooseDate('January 31, 2020');
    await chooseDate('April 30, 2020', 'End date');
    await pressButton('Calculate');
  });

  test('makes 4 purchases', () => {
    expect(screen.getByLabelText('Purchases: 4')).toBeOnTheScreen();
  });

  test('moves the purchase of Feb 29 to the next trading day', async () => {
    await pressButton(/How this was calculated/);

    expect(listRowTexts('Mar 2, 2020')).toEqual([
      'Mar 2, 2020',
      '$100.00',
      'Bought 4 shares at $25.00 Moved from Feb 29, 2020, a weekend',
    ]);
  });
});

describe('4. the work-time of a $4,000 gain', () => {
  beforeEach(async () => {
    await openResult(await launchApp());
  });

  test('is a prompt while no rate is set', () => {
    expect(screen.getByText('Set your hourly rate')).toBeOnTheScreen();
  });

  test('is 10.0 days at a rate of 50', async () => {
    await setHourlyRate('50');

    expect(screen.getByText('10.0 days at $50 an hour')).toBeOnTheScreen();
  });
});

describe('5. Compare', () => {
  test('opens the Paywall when a free user adds a third asset', async () => {
    await launchApp();
    await openTab('Compare');

    await pressButton(/Add asset/);

    expect(queryPaywall()).toBeOnTheScreen();
  });

  test('offers a Pro user no sixth slot', async () => {
    await launchApp({isPro: true});
    await openTab('Compare');

    await chooseAsset('AAPL', 'Add asset');
    await chooseAsset('NVDA', 'Add asset');
    await chooseAsset('KO', 'Add asset');

    expect(screen.getAllByText(/^Asset \d$/)).toHaveLength(5);
    expect(queryButton(/Add asset/)).toBeNull();
  });
});

test('6. a comparison is ranked by current value, highest first', async () => {
  await launchApp({isPro: true});
  await openTab('Compare');

  await chooseDate('January 2, 2015');
  await chooseAsset('KO', 'Asset 1');
  await chooseAsset('BTC-USD', 'Asset 2');
  await chooseAsset('AAPL', 'Add asset');
  await pressButton('Compare');

  expect(listRanking()).toEqual([
    ['1', 'Bitcoin', '$9,000.00', 'No dividends', '+800.0%'],
    ['2', 'Apple', '$5,000.00', '$25.00 in dividends', '+400.0%'],
    ['3', 'Coca-Cola', '$1,500.00', 'No dividends', '+50.0%'],
  ]);
});

describe('7. a free user’s eleventh save', () => {
  beforeEach(async () => {
    const services = await launchApp();
    await saveScenarios(services, 10);
    await openResult(services);
    await pressButton('Save');
  });

  test('opens the Paywall', () => {
    expect(queryPaywall()).toBeOnTheScreen();
  });

  test('leaves the count at 10', async () => {
    await pressButton('Close');
    await pressButton('Back');
    await openTab('Saved');

    expect(screen.getByText('10/10')).toBeOnTheScreen();
  });
});

test('8. reopening Saved re-values a scenario that was valued an hour ago', async () => {
  const services = await launchApp();
  await saveScenario(services);
  await openTab('Saved');
  await openTab('Calculate');

  services.api.setHistory(addCloses(APPLE, {'2027-01-08': 110}));
  advanceClock({hours: 1});
  await openTab('Saved');

  expect(screen.getByText('$5,500.00')).toBeOnTheScreen();
  expect(screen.getByText('+$500.00 since saved')).toBeOnTheScreen();
});

describe('9. in airplane mode', () => {
  test('a cached asset gives a result under "Prices as of"', async () => {
    const services = await launchApp();
    await chooseAsset('AAPL');
    await setNetwork(services, 'offline');
    await restartApp(services);

    await chooseAsset('AAPL');
    await chooseDate('January 2, 2015');
    await pressButton('Calculate');

    expect(queryCurrentValue()).toHaveTextContent('$5,000.00');
    expect(listAlerts()).toEqual(['Prices as of Jan 7, 2027']);
  });

  test('an uncached asset gives "Needs connection"', async () => {
    const services = await launchApp();
    await pressButton(/Choose an asset/);
    await enterText('Name or ticker', 'AAPL');
    await setNetwork(services, 'offline');

    await pressButton(/Apple Inc\./);
    await chooseDate('January 2, 2015');
    await pressButton('Calculate');

    expect(listAlerts()).toEqual([
      'Needs connection',
      'Prices for AAPL aren’t on this phone yet. Connect once to keep them offline.',
    ]);
    expect(queryCurrentValue()).toBeNull();
  });
});

describe('10. a start date before a crypto asset’s data', () => {
  beforeEach(async () => {
    await launchApp();
    await chooseAsset('BTC-USD');
    await chooseDate('May 22, 2010');
  });

  test('shows the date message', () => {
    expect(listAlerts()).toEqual([
      'Data for this asset starts on Sep 17, 2014',
    ]);
  });

  test('offers to use the earliest date', async () => {
    await pressButton('Use Sep 17, 2014');
    await pressButton('Calculate');

    expect(screen.getByText('$1,000 on Sep 17, 2014')).toBeOnTheScreen();
    expect(queryCurrentValue()).toHaveTextContent('$6,000.00');
  });
});

test('11. the share sheet receives a PNG and a link with src=share', async () => {
  const services = await launchApp();
  await openResult(services);
  await openSharePreview();

  await pressButton('Share');

  expect(services.shareSheet.shares).toEqual([
    {
      imageUri: 'file:///captures/1.png',
      message: expect.stringContaining(
        'https://hindworth.test/share?kind=lump&assets=AAPL&startDate=2015-01-02&amount=1000&src=share&medium=card',
      ),
    },
  ]);
});

test('12. Restore unlocks DCA after a reinstall', async () => {
  const {billing} = await launchApp();
  await selectOption('DCA, needs Pro');
  await buyPro();
  await billing.simulateReinstall();
  await restartApp({...createServices(), billing});
  await pressButton('Continue');

  await selectOption('DCA, needs Pro');
  await pressButton('Restore');
  await pressButton('Continue');

  expect(screen.getByRole('radio', {name: 'DCA'})).toBeChecked();
});
