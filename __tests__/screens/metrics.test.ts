import {screen} from '@testing-library/react-native';
import {launchApp} from '../support/app';
import {DCA_PARAMETERS, openResult} from '../support/flows';
import {setNetwork} from '../support/network';
import {listAlerts, listRowTexts, queryCurrentValue} from '../support/queries';

const BENCHMARK_TITLE = 'Same money in the S&P 500';

describe('the annualized return', () => {
  test('is +10.0% for a lump sum that gains 21% in two years', async () => {
    const closes = {'2021-01-01': 100, '2023-01-01': 121};
    const services = await launchApp({histories: [{symbol: 'AAPL', closes}]});

    await openResult(services, {startDate: '2021-01-01'});

    expect(screen.getByLabelText('Per year: +10.0%')).toBeOnTheScreen();
  });

  test('is −90.0% for $100 in 2021 and in 2022 that is worth $11 in 2023', async () => {
    const closes = {'2021-01-01': 100, '2022-01-01': 10, '2023-01-01': 1};
    const services = await launchApp({
      histories: [{symbol: 'AAPL', closes}],
      isPro: true,
    });

    // February's purchase rolls forward to the next close.
    await openResult(services, {
      ...DCA_PARAMETERS,
      startDate: '2021-01-01',
      endDate: '2021-02-01',
    });

    expect(queryCurrentValue()).toHaveTextContent('$11.00');
    expect(screen.getByLabelText('Per year: −90.0%')).toBeOnTheScreen();
  });

  test('is hidden for a holding of under a year', async () => {
    await openResult(await launchApp(), {startDate: '2026-06-01'});

    expect(queryCurrentValue()).toHaveTextContent('$1,250.00');
    expect(screen.queryByText('Per year')).toBeNull();
  });
});

describe('the value with dividends reinvested', () => {
  test('buys at the close of the ex-date', async () => {
    await openResult(await launchApp());

    expect(listRowTexts('With dividends reinvested')).toContain('$5,041.67');
  });

  test('is left out when there were no dividends', async () => {
    await openResult(await launchApp(), {assets: 'BTC-USD'});

    expect(queryCurrentValue()).toHaveTextContent('$9,000.00');
    expect(screen.queryByText('With dividends reinvested')).toBeNull();
  });
});

describe('the S&P 500 benchmark', () => {
  test('values the same purchase in SPY', async () => {
    await openResult(await launchApp());

    expect(listRowTexts(BENCHMARK_TITLE)).toContain('$3,000.00');
  });

  test.each([
    ['for SPY itself', {assets: 'SPY'}, '$3,000.00'],
    [
      'before the history of SPY',
      {assets: 'BTC-USD', startDate: '2014-09-17'},
      '$6,000.00',
    ],
  ])('is left out %s', async (_name, parameters, expectedValue) => {
    await openResult(await launchApp(), parameters);

    expect(queryCurrentValue()).toHaveTextContent(expectedValue);
    expect(screen.queryByText(BENCHMARK_TITLE)).toBeNull();
  });

  test('is left out without an error when its request fails', async () => {
    const services = await launchApp();
    await setNetwork(services, 'serverError', 'symbol=SPY');

    await openResult(services);

    expect(queryCurrentValue()).toHaveTextContent('$5,000.00');
    expect(screen.queryByText(BENCHMARK_TITLE)).toBeNull();
    expect(listAlerts()).toEqual([]);
  });
});

test('the max drawdown has its percentage and its dates', async () => {
  await openResult(await launchApp());

  expect(listRowTexts('Worst drop on the way')).toEqual([
    'Worst drop on the way',
    '−50.0%',
    'Jan 2020 to Mar 2020',
  ]);
});

test('the start date sensitivity spans the closes within six months of the start', async () => {
  const closes = {
    '2014-07-01': 10,
    '2014-07-02': 50,
    '2015-01-02': 40,
    '2015-07-02': 20,
    '2015-07-06': 80,
    '2027-01-07': 100,
  };

  await openResult(await launchApp({histories: [{symbol: 'AAPL', closes}]}));

  expect(listRowTexts('Six months either way')).toContain('$2,000 to $5,000');
});

test('the lump sum value invests the DCA total on the first purchase date', async () => {
  await openResult(await launchApp({isPro: true}), DCA_PARAMETERS);

  expect(listRowTexts('All at once')).toEqual([
    'All at once',
    '$1,000.00',
    '$400 on Jan 31, 2020',
  ]);
});
