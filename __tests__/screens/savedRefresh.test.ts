import {screen} from '@testing-library/react-native';
import {SLOW_RESPONSE_DELAY_MS} from '../../dev/fakes/fakeNetwork';
import {launchApp, restartApp, resumeAppAt} from '../support/app';
import {
  COMPARE_PARAMETERS,
  DCA_PARAMETERS,
  deleteScenario,
  pullToRefresh,
  renameScenario,
  saveScenario,
} from '../support/flows';
import {addCloses, APPLE, BITCOIN} from '../support/histories';
import {
  advanceClock,
  advanceTimers,
  openTab,
  pressButton,
} from '../support/interactions';
import {recordRequests, setNetwork} from '../support/network';
import {listAlerts, listRowTexts, queryScenarioRows} from '../support/queries';

const APPLE_TITLE = 'Apple since 2015';

let services;

beforeEach(async () => {
  services = await launchApp({isPro: true});
});

describe('after Apple rises from 100 to 110', () => {
  beforeEach(async () => {
    await saveScenario(services);
    services.api.setHistory(addCloses(APPLE, {'2027-01-08': 110}));
  });

  test('a valuation that is 59 minutes old is not refreshed', async () => {
    advanceClock({minutes: 59});

    const paths = await recordRequests(services, () => openTab('Saved'));

    expect(paths).toEqual([]);
    expect(screen.getByText('Updated 59 min ago')).toBeOnTheScreen();
  });

  test('pull to refresh fetches for a recent valuation too', async () => {
    await openTab('Saved');

    await pullToRefresh();

    expect(listRowTexts(APPLE_TITLE)).toEqual([
      APPLE_TITLE,
      'Lump sum · $1,000 invested',
      '$5,500.00',
      '+$500.00 since saved',
      'Saved at $5,000.00',
    ]);
  });

  test('prices that the server marks as stale do not advance the valuation time', async () => {
    services.api.setHistory({...APPLE, isStale: true});
    advanceClock({hours: 2});

    await openTab('Saved');

    expect(screen.getByText('Updated 2 hr ago')).toBeOnTheScreen();
  });

  describe('during a refresh', () => {
    const completeRefresh = () => advanceTimers(SLOW_RESPONSE_DELAY_MS);

    beforeEach(async () => {
      await setNetwork(services, 'slow', 'symbol=AAPL');
      advanceClock({hours: 2});
      await openTab('Saved');
    });

    test('the row shows its stored value', () => {
      expect(screen.getByText('Updating…')).toBeOnTheScreen();
      expect(listRowTexts(APPLE_TITLE)).toContain('$5,000.00');
    });

    test('a rename is kept, with the new value', async () => {
      await renameScenario(APPLE_TITLE, 'First salary');

      await completeRefresh();

      expect(listRowTexts('First salary')).toContain('$5,500.00');
    });

    test('a deletion is kept', async () => {
      await deleteScenario(APPLE_TITLE);

      await completeRefresh();

      await restartApp(services);
      await openTab('Saved');
      expect(queryScenarioRows()).toEqual([]);
    });

    test('a new save is kept', async () => {
      await saveScenario(services, {assets: 'KO'});

      await completeRefresh();

      await openTab('Saved');
      expect(queryScenarioRows()).toHaveLength(2);
    });
  });

  describe('offline', () => {
    beforeEach(async () => {
      await setNetwork(services, 'offline');
      advanceClock({hours: 2});
      await restartApp(services);
      await openTab('Saved');
    });

    test('the stored value shows under "Prices as of"', () => {
      expect(listAlerts()).toEqual(['Prices as of Jan 7, 2027']);
      expect(listRowTexts(APPLE_TITLE)).toContain('$5,000.00');
    });

    test('cached prices do not advance the valuation time', () => {
      expect(screen.getByText('Updated 2 hr ago')).toBeOnTheScreen();
    });

    test('reconnection refreshes the row', async () => {
      await setNetwork(services, 'online');

      expect(listRowTexts(APPLE_TITLE)).toContain('$5,500.00');
      expect(listAlerts()).toEqual([]);
    });
  });

  describe('when another asset fails', () => {
    beforeEach(async () => {
      await saveScenario(services, {assets: 'KO'});
      await setNetwork(services, 'serverError', 'symbol=KO');
      await openTab('Saved');
      await pullToRefresh();
    });

    test('Apple’s row is refreshed', () => {
      expect(listRowTexts(APPLE_TITLE)).toContain('$5,500.00');
    });

    test('only the failed row shows an error', () => {
      expect(
        listRowTexts('Couldn’t update. Prices as of Jan 7, 2027'),
      ).toContain('Coca-Cola since 2015');
    });

    test('Retry clears the failure', async () => {
      await setNetwork(services, 'online');

      await pressButton('Retry');

      expect(screen.queryByText(/couldn’t/i)).toBeNull();
    });
  });
});

test('a refresh makes one request for each distinct symbol', async () => {
  await saveScenario(services, {assets: 'AAPL'});
  await saveScenario(services, {...DCA_PARAMETERS, assets: 'AAPL'});
  await saveScenario(services, {kind: 'compare', assets: 'AAPL,KO'});
  await saveScenario(services, {assets: 'KO'});
  advanceClock({hours: 2});

  const paths = await recordRequests(services, () => openTab('Saved'));

  expect(paths.sort()).toEqual(['/prices?symbol=AAPL', '/prices?symbol=KO']);
});

test('a comparison tracks the asset that ranked first when it was saved', async () => {
  await saveScenario(services, COMPARE_PARAMETERS);
  services.api.setHistory(addCloses(BITCOIN, {'2027-01-08': 600}));
  await openTab('Saved');

  await pullToRefresh();

  expect(listRowTexts('Apple vs Bitcoin')).toEqual([
    'Apple vs Bitcoin',
    'Compare · $1,000 in BTC',
    '$2,000.00',
    '−$7,000.00 since saved',
    'Saved at $9,000.00',
  ]);
});

test('an open-ended DCA says how much of its change is new purchases', async () => {
  await saveScenario(services, {
    kind: 'dca',
    frequency: 'weekly',
    amount: 100,
    startDate: '2027-01-07',
  });
  services.api.setHistory(addCloses(APPLE, {'2027-01-14': 125}));
  await resumeAppAt('2027-01-15T12:00');

  await openTab('Saved');

  expect(listRowTexts('Apple since 2027')).toEqual([
    'Apple since 2027',
    'DCA · $200 invested',
    '$225.00',
    '+$125.00 since saved',
    '$100 of it is new purchases',
    'Saved at $100.00',
  ]);
});
