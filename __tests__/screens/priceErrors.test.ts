import {screen} from '@testing-library/react-native';
import {SLOW_RESPONSE_DELAY_MS} from '../../dev/fakes/fakeNetwork';
import {addDays} from '../../dev/fixtures/isoDates';
import {launchApp, restartApp} from '../support/app';
import {buildLink, openResult, openUrl, setHourlyRate} from '../support/flows';
import {addCloses, APPLE} from '../support/histories';
import {advanceTimers, openTab, pressButton} from '../support/interactions';
import {REQUEST_TIMEOUT_MS, setNetwork} from '../support/network';
import {getButton, listAlerts, queryCurrentValue} from '../support/queries';

const CACHE_BANNER = 'Prices as of Jan 7, 2027';

const ERRORS = [
  {condition: 'notFound', message: 'Our data source has no prices for AAPL.'},
  {
    condition: 'rateLimited',
    message:
      'Our server is busy and couldn’t load AAPL. Try again in a few minutes.',
  },
  {
    condition: 'serverError',
    message: 'We couldn’t get prices for AAPL. It’s a problem on our side.',
  },
  {condition: 'timeout', message: 'Prices for AAPL didn’t arrive in time.'},
];

async function launchWithCachedPrices() {
  const services = await launchApp();
  await openUrl(services, buildLink());
  await restartApp(services);
  return services;
}

async function openResultUnderCondition(services, condition) {
  await setNetwork(services, condition, '/prices');
  await openResult(services);
  await advanceTimers(REQUEST_TIMEOUT_MS);
}

describe.each(ERRORS)('$condition', ({condition, message}) => {
  test('without a cache shows its message and no result', async () => {
    await openResultUnderCondition(await launchApp(), condition);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(queryCurrentValue()).toBeNull();
  });

  test('with a cache shows its message above the cached result', async () => {
    await openResultUnderCondition(await launchWithCachedPrices(), condition);

    expect(listAlerts()).toEqual([message, CACHE_BANNER]);
    expect(queryCurrentValue()).toHaveTextContent('$5,000.00');
  });

  test('is resolved by Retry', async () => {
    const services = await launchApp();
    await openResultUnderCondition(services, condition);
    await setNetwork(services, 'online');

    await pressButton('Retry');

    expect(queryCurrentValue()).toHaveTextContent('$5,000.00');
    expect(listAlerts()).toEqual([]);
  });
});

describe.each(['offline', 'unreachable'])('%s', condition => {
  test('without a cache shows "Needs connection" with Retry', async () => {
    await openResultUnderCondition(await launchApp(), condition);

    expect(listAlerts()).toEqual([
      'Needs connection',
      'Prices for AAPL aren’t on this phone yet. Connect once to keep them offline.',
    ]);
    expect(getButton('Retry')).toBeOnTheScreen();
  });

  test('with a cache shows the result with its date and no error', async () => {
    await openResultUnderCondition(await launchWithCachedPrices(), condition);

    expect(listAlerts()).toEqual([CACHE_BANNER]);
    expect(queryCurrentValue()).toHaveTextContent('$5,000.00');
  });
});

test('Retry replaces a cached result with a fresh one', async () => {
  const services = await launchWithCachedPrices();
  await openResultUnderCondition(services, 'serverError');
  services.api.setHistory(addCloses(APPLE, {'2027-01-08': 110}));
  await setNetwork(services, 'online');

  await pressButton('Retry');

  expect(queryCurrentValue()).toHaveTextContent('$5,500.00');
  expect(listAlerts()).toEqual([]);
});

test.each([
  ['"Needs connection"', () => launchApp()],
  ['a cached result', launchWithCachedPrices],
])('reconnection replaces %s with a fresh result', async (_name, setUpApp) => {
  const services = await setUpApp();
  await openResultUnderCondition(services, 'offline');
  services.api.setHistory(addCloses(APPLE, {'2027-01-08': 110}));

  await setNetwork(services, 'online');

  expect(queryCurrentValue()).toHaveTextContent('$5,500.00');
  expect(listAlerts()).toEqual([]);
});

test('a skeleton shows until the prices arrive', async () => {
  const services = await launchApp();
  await setNetwork(services, 'slow', '/prices');

  await openResult(services);
  expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen();

  await advanceTimers(SLOW_RESPONSE_DELAY_MS);
  expect(queryCurrentValue()).toHaveTextContent('$5,000.00');
});

test('prices that the server marks as stale show their date', async () => {
  await openResult(await launchApp({histories: [{...APPLE, isStale: true}]}));

  expect(listAlerts()).toEqual([CACHE_BANNER]);
});

test('unknown reachability gives a result without a banner', async () => {
  await openResultUnderCondition(await launchApp(), 'unknown');

  expect(queryCurrentValue()).toHaveTextContent('$5,000.00');
  expect(listAlerts()).toEqual([]);
});

test('a history with an invalid row does not replace the cached one', async () => {
  const services = await launchWithCachedPrices();
  services.api.setHistory(
    addCloses(APPLE, {'2025-01-02': -1, '2027-01-08': 110}),
  );

  await openResult(services);

  expect(queryCurrentValue()).toHaveTextContent('$5,000.00');
  expect(listAlerts()).toContain(CACHE_BANNER);
});

describe('after forty long histories and a rejected cache write', () => {
  const closes = Object.fromEntries(
    Array.from({length: 10_000}, (_, index) => [
      addDays('1999-01-01', index),
      100,
    ]),
  );
  const histories = Array.from({length: 40}, (_, index) => ({
    symbol: `LONG${index}`,
    closes,
  }));
  let services;

  beforeEach(async () => {
    services = await launchApp({histories});
    await openResult(services, {assets: 'KO'});
    await setHourlyRate('50');
    await pressButton('Save');
    for (const {symbol} of histories) {
      await openUrl(services, buildLink({assets: symbol}));
    }
    services.cacheStore.setFailures({writes: true});
    await openResult(services);
  });

  test('the result shows', () => {
    expect(queryCurrentValue()).toHaveTextContent('$5,000.00');
  });

  test('the user’s data is intact after a restart', async () => {
    await restartApp(services);

    await openTab('Saved');
    expect(screen.getByText('Coca-Cola since 2015')).toBeOnTheScreen();
    await openTab('Settings');
    expect(getButton('Hourly rate $50')).toBeOnTheScreen();
  });
});
