import {screen} from '@testing-library/react-native';
import {SLOW_RESPONSE_DELAY_MS} from '../../dev/fakes/fakeNetwork';
import {launchApp, restartApp} from '../support/app';
import {buildLink, openUrl, selectSearchResult} from '../support/flows';
import {advanceTimers, enterText, pressButton} from '../support/interactions';
import {recordRequests, setNetwork} from '../support/network';
import {
  getButton,
  listAlerts,
  listRowTexts,
  listTexts,
  queryButton,
} from '../support/queries';

let services;

const openPicker = () => pressButton(/^Asset/);
const searchAssets = text => enterText('Name or ticker', text);

beforeEach(async () => {
  services = await launchApp();
  await openPicker();
});

test('the first use lists popular assets and no recent ones', () => {
  expect(screen.getByRole('heading', {name: 'Popular'})).toBeOnTheScreen();
  expect(screen.queryByRole('heading', {name: 'Recent'})).toBeNull();
});

test('a search result has the name, the symbol and the type', async () => {
  await searchAssets('bitcoin');

  expect(listRowTexts('Bitcoin')).toEqual(['Bitcoin', 'BTC-USD', 'Crypto']);
});

test('a pending search lists only the known assets that match', async () => {
  await setNetwork(services, 'timeout');

  await searchAssets('coca');

  expect(screen.getByText('The Coca-Cola Company')).toBeOnTheScreen();
  expect(screen.queryByText('Apple Inc.')).toBeNull();
});

test('selecting an asset returns it to the form', async () => {
  await selectSearchResult('KO');

  expect(listRowTexts('Asset')).toContain('The Coca-Cola Company');
});

test('a used asset is listed first, under Recent, after a restart', async () => {
  await selectSearchResult('KO');
  await restartApp(services);

  await openPicker();

  expect(screen.getByRole('heading', {name: 'Recent'})).toBeOnTheScreen();
  expect(screen.getAllByRole('button', {name: /Stock$/})[0]).toHaveTextContent(
    /Coca-Cola/,
  );
});

test('a search without results shows "No matches"', async () => {
  await searchAssets('zzzz');

  expect(listAlerts()).toEqual([
    'No matches',
    'Check the spelling or try the ticker. Hindworth covers stocks, ETFs and coins priced in US dollars.',
  ]);
});

test('a late response for "a" does not replace the results for "app"', async () => {
  const paths = await recordRequests(services, async () => {
    await setNetwork(services, 'slow');
    await searchAssets('a');
    await setNetwork(services, 'online');
    await searchAssets('app');
  });

  await advanceTimers(SLOW_RESPONSE_DELAY_MS);

  expect(paths).toEqual(['/assets?q=a', '/assets?q=app']);
  expect(getButton(/Apple Inc\./)).toBeOnTheScreen();
  expect(queryButton(/Amazon/)).toBeNull();
});

describe('a failed search', () => {
  beforeEach(async () => {
    await setNetwork(services, 'serverError');
    await searchAssets('apple');
  });

  test('shows an error', () => {
    expect(listAlerts()).toEqual([
      'Search isn’t working',
      'Something went wrong on our side. Try again in a moment.',
    ]);
  });

  test('is repeated by Retry', async () => {
    await setNetwork(services, 'online');

    await pressButton('Retry');

    expect(getButton(/Apple Inc\./)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  beforeEach(async () => {
    await selectSearchResult('KO');
    await openUrl(services, buildLink({assets: 'NVDA'}));
    await setNetwork(services, 'offline');
    await restartApp(services);
    await openPicker();
  });

  test('only recent and cached assets are listed, under a banner', () => {
    expect(listAlerts()).toEqual([
      'You’re offline. Showing assets on this phone.',
    ]);
    expect(
      screen.getAllByRole('button', {name: /Stock$/}).map(listTexts),
    ).toEqual([
      ['The Coca-Cola Company', 'KO', 'Stock'],
      ['NVIDIA Corporation', 'NVDA', 'Stock'],
    ]);
  });

  test('the assets on the device are searchable', async () => {
    await searchAssets('nvid');

    expect(getButton(/NVIDIA/)).toBeOnTheScreen();
    expect(queryButton(/Coca-Cola/)).toBeNull();
  });

  test('a search for another asset shows "Needs connection"', async () => {
    await searchAssets('apple');

    expect(listAlerts()).toEqual([
      'Needs connection',
      'Connect to search all stocks, ETFs and coins.',
    ]);
  });

  test('a search for another asset completes on reconnection', async () => {
    await searchAssets('apple');

    await setNetwork(services, 'online');

    expect(getButton(/Apple Inc\./)).toBeOnTheScreen();
  });
});
