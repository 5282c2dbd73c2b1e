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

  test('shows the request error, not a date error', () => {
    expect(listAlerts()[0]).toBe('Too many requests');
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
      histories: [{...APPLE, isStale: true}],
    });
  });

  test('gives a server error for a start date after its end', async () => {
    await openResult(services, {startDate: '2027-01-20'});

    expect(listAlerts()[0]).toBe('Something went wrong');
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

  test('dates its share message by the listed asset', async () => {
    const share = jest.spyOn(services.shareSheet, 'share');
    await openSharePreview();

    await pressButton('Link only');

    expect(share.mock.lastCall[0].message).toContain(
      'As of Jan 7, 2027, Twitter did best',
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
