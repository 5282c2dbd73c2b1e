import {screen} from '@testing-library/react-native';
import {launchApp} from '../support/app';
import {
  buildLink,
  chooseAsset,
  chooseDate,
  COMPARE_PARAMETERS,
  openResult,
} from '../support/flows';
import {buildTwoCloseHistory} from '../support/histories';
import {openTab, pressButton} from '../support/interactions';
import {recordRequests, setNetwork} from '../support/network';
import {
  getButton,
  getRow,
  listAlerts,
  listRanking,
  queryButton,
} from '../support/queries';

const FIVE_ASSETS = {kind: 'compare', assets: 'KO,AAPL,PTON,BTC-USD,NVDA'};

const listRankedNames = () => listRanking().map(([, name]) => name);

describe('the form', () => {
  test('cannot be submitted with an empty slot', async () => {
    await launchApp();
    await openTab('Compare');

    await chooseDate('January 2, 2015');
    await chooseAsset('AAPL', 'Asset 1');

    expect(getButton('Compare')).toBeDisabled();
  });

  test('does not offer an asset that is in another slot', async () => {
    await launchApp({initialUrl: buildLink(COMPARE_PARAMETERS)});

    await pressButton(/Asset 2/);

    expect(getButton(/Apple Inc\. AAPL Added/)).toBeDisabled();
  });

  test('names the asset whose data starts last, and offers its first date', async () => {
    await launchApp({initialUrl: buildLink(COMPARE_PARAMETERS)});

    await chooseDate('May 22, 2010');

    expect(listAlerts()).toContain('Data for Apple starts on Jan 2, 2015');
    expect(getButton('Use Jan 2, 2015')).toBeOnTheScreen();
  });

  test('leaves a removed asset out of the ranking', async () => {
    await launchApp({isPro: true, initialUrl: buildLink(FIVE_ASSETS)});

    await pressButton('Remove Apple');
    await pressButton('Compare');

    expect(listRankedNames()).toEqual([
      'Bitcoin',
      'NVIDIA',
      'Coca-Cola',
      'Peloton',
    ]);
  });

  test('keeps at least two slots', async () => {
    await launchApp({
      isPro: true,
      initialUrl: buildLink({kind: 'compare', assets: 'AAPL,KO,NVDA'}),
    });

    await pressButton('Remove Apple');

    expect(queryButton(/^Remove/)).toBeNull();
  });
});

describe('the result', () => {
  test.each([
    [200, 'NVIDIA came out ahead'],
    [50, 'NVIDIA lost the least'],
    [20, 'It’s a tie at the top'],
  ])(
    'for closes of %d and 20, both from 100, is headed "%s"',
    async (latestClose, expected) => {
      const services = await launchApp({
        histories: [buildTwoCloseHistory('NVDA', latestClose)],
      });

      await openResult(services, {kind: 'compare', assets: 'PTON,NVDA'});

      expect(screen.getByRole('heading', {name: expected})).toBeOnTheScreen();
    },
  );

  test('does not count dividends towards the rank', async () => {
    const services = await launchApp({
      histories: [
        {...buildTwoCloseHistory('KO', 690), dividends: {'2027-01-07': 50}},
      ],
    });

    await openResult(services, {kind: 'compare', assets: 'KO,NVDA'});

    expect(listRanking()).toEqual([
      ['1', 'NVIDIA', '$7,000.00', 'No dividends', '+600.0%'],
      ['2', 'Coca-Cola', '$6,900.00', '$500.00 in dividends', '+590.0%'],
    ]);
  });

  test('dates the value of a delisted asset', async () => {
    const services = await launchApp({
      histories: [
        {symbol: 'TWTR', closes: {'2015-01-02': 40, '2022-10-27': 50}},
      ],
    });

    await openResult(services, {kind: 'compare', assets: 'AAPL,TWTR'});

    expect(getRow('Twitter')).toHaveTextContent(/Worth on Oct 27, 2022/);
  });
});

describe('when one of five assets fails to load', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp({isPro: true});
    await setNetwork(services, 'notFound', 'symbol=PTON');
    await openResult(services, FIVE_ASSETS);
  });

  test('an error that names it replaces the ranking', () => {
    expect(
      screen.getByText('Our data source has no prices for PTON.'),
    ).toBeOnTheScreen();
    expect(listRanking()).toEqual([]);
  });

  test('Retry ranks all five', async () => {
    await setNetwork(services, 'online');

    await pressButton('Retry');

    expect(listRankedNames()).toEqual([
      'Bitcoin',
      'NVIDIA',
      'Apple',
      'Coca-Cola',
      'Peloton',
    ]);
  });

  test('Retry requests only that asset', async () => {
    const paths = await recordRequests(services, () => pressButton('Retry'));

    expect(paths).toEqual(['/prices?symbol=PTON']);
  });
});
