import {screen} from '@testing-library/react-native';
import {launchApp, restartApp} from '../support/app';
import {openResult, openSharePreview, saveScenario} from '../support/flows';
import {addCloses, APPLE, BITCOIN} from '../support/histories';
import {advanceClock, openTab, pressButton} from '../support/interactions';
import {setNetwork} from '../support/network';
import {listAlerts, listRowTexts, queryCurrentValue} from '../support/queries';

let services;

describe('a start date after the end of a cached history', () => {
  beforeEach(async () => {
    services = await launchApp();
    await openResult(services);
    advanceClock({days: 40});
    services.api.setHistory(
      addCloses(APPLE, {'2027-02-01': 100, '2027-02-16': 120}),
    );
    await restartApp(services);
    await setNetwork(services, 'rateLimited', '/prices');
    await openResult(services, {startDate: '2027-02-01'});
  });

  test('shows the request error above the date error', () => {
    expect(listAlerts().slice(0, 3)).toEqual([
      'Our server is busy and couldn’t load AAPL. Try again in a few minutes.',
      'These prices may be out of date',
      'Try another date',
    ]);
  });

  test('offers the last cached date', async () => {
    await pressButton('Use Jan 7, 2027');

    expect(queryCurrentValue()).toHaveTextContent('$1,000.00');
  });

  test('gives the result after Retry', async () => {
    await setNetwork(services, 'online');

    await pressButton('Retry');

    expect(queryCurrentValue()).toHaveTextContent('$1,200.00');
  });
});

describe('a history that the server marks stale', () => {
  beforeEach(async () => {
    services = await launchApp({
      now: '2027-01-28T10:00:00Z',
      histories: [
        {...APPLE, isStale: true, fetchedAt: '2027-01-08T12:00:00.123456Z'},
      ],
    });
  });

  test('is flagged above the error of a later start date', async () => {
    await openResult(services, {startDate: '2027-01-20'});

    expect(listAlerts()[0]).toBe('These prices may be out of date');
  });

  test('dates a saved valuation by the server’s download', async () => {
    await saveScenario(services);

    await openTab('Saved');

    expect(screen.getByText('Updated Jan 8, 2027')).toBeOnTheScreen();
  });

  test('is not saved as a fresh valuation', async () => {
    await saveScenario(services);
    services.api.setHistory(addCloses(APPLE, {'2027-01-27': 110}));

    await openTab('Saved');

    expect(listRowTexts('Apple since 2015')).toContain('$5,500.00');
  });
});

describe('a comparison that a delisted asset leads', () => {
  beforeEach(async () => {
    const closes = {'2015-01-02': 10, '2022-10-27': 90};
    services = await launchApp({histories: [{symbol: 'TWTR', closes}]});
    await openResult(services, {kind: 'compare', assets: 'AAPL,TWTR'});
  });

  test('dates its offline banner by the listed asset', async () => {
    await setNetwork(services, 'offline');

    expect(listAlerts()).toEqual(['Prices as of Jan 7, 2027']);
  });

  test('gives both dates in its share message', async () => {
    const share = jest.spyOn(services.shareSheet, 'share');
    await openSharePreview();

    await pressButton('Link only');

    expect(share.mock.lastCall[0].message).toContain(
      'As of Jan 7, 2027, Twitter did best: $9,000.00 (+800.0%), at its price on Oct 27, 2022.',
    );
  });
});

test('a cached benchmark that ends before the valuation date is left out', async () => {
  services = await launchApp();
  await openResult(services);
  advanceClock({days: 4});
  services.api.setHistory(addCloses(APPLE, {'2027-01-11': 80}));
  await restartApp(services);
  await setNetwork(services, 'rateLimited', 'SPY');

  await openResult(services);

  expect(queryCurrentValue()).toHaveTextContent('$4,000.00');
  expect(screen.queryByText('Same money in the S&P 500')).toBeNull();
});

test('a saved row that is older than the offline banner shows its own date', async () => {
  services = await launchApp();
  await saveScenario(services);
  advanceClock({days: 60});
  services.api.setHistory(addCloses(BITCOIN, {'2027-03-08': 5000}));
  await restartApp(services);
  await saveScenario(services, {assets: 'BTC-USD'});
  await setNetwork(services, 'offline');

  await openTab('Saved');

  expect(listAlerts()).toEqual(['Prices as of Mar 8, 2027']);
  expect(listRowTexts('Apple since 2015')).toContain('Worth on Jan 7, 2027');
});
