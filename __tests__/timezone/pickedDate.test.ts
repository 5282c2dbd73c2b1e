import {screen} from '@testing-library/react-native';
import {launchApp, restartApp} from '../support/app';
import {
  buildLink,
  chooseAsset,
  chooseDate,
  DCA_PARAMETERS,
  openResult,
  openScenario,
  openSharePreview,
  openUrl,
} from '../support/flows';
import {openTab, pressButton, selectOption} from '../support/interactions';
import {getButton, listRowTexts, queryCurrentValue} from '../support/queries';

const HISTORY = {
  symbol: 'AAPL',
  closes: {
    '2021-02-28': 10,
    '2021-03-01': 20,
    '2021-03-02': 40,
    '2024-10-28': 50,
    '2024-11-03': 80,
    '2024-11-04': 25,
    '2024-11-05': 80,
    '2027-01-07': 100,
  },
};

describe('March 1, 2021, picked in the date sheet', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp({histories: [HISTORY]});
    await chooseAsset('AAPL');
    await chooseDate('March 1, 2021');
    await pressButton('Calculate');
  });

  test('is the purchase date of the result', () => {
    expect(screen.getByText('$1,000 on Mar 1, 2021')).toBeOnTheScreen();
    expect(queryCurrentValue()).toHaveTextContent('$5,000.00');
  });

  test('is the start date of the saved scenario after a restart', async () => {
    await pressButton('Save');
    await restartApp(services);
    await openTab('Saved');

    await openScenario('Apple since 2021');

    expect(screen.getByText('$1,000 on Mar 1, 2021')).toBeOnTheScreen();
  });

  test('is the start date of the shared link', async () => {
    await openSharePreview();

    await pressButton('Link only');

    expect(services.shareSheet.shares[0].message).toContain(
      'startDate=2021-03-01',
    );
  });
});

test('a link fills the form with the date that it names', async () => {
  const services = await launchApp({histories: [HISTORY]});

  await openUrl(services, buildLink({startDate: '2021-03-01'}));

  expect(getButton('Start date Mar 1, 2021')).toBeOnTheScreen();
});

test('a weekly purchase keeps its weekday when daylight saving time ends', async () => {
  const services = await launchApp({histories: [HISTORY], isPro: true});
  await openResult(services, {
    ...DCA_PARAMETERS,
    frequency: 'weekly',
    startDate: '2024-10-28',
    endDate: '2024-11-10',
  });

  await pressButton(/How this was calculated/);

  expect(listRowTexts('Nov 4, 2024')).toContain('Bought 4 shares at $25.00');
});

test.each(['2027-01-08T00:05', '2027-01-08T23:55'])(
  'today is the local date at %s',
  async now => {
    await launchApp({now});

    await selectOption('1y ago');

    expect(getButton('Start date Jan 8, 2026')).toBeOnTheScreen();
  },
);
