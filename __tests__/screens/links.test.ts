import {screen} from '@testing-library/react-native';
import {SLOW_RESPONSE_DELAY_MS} from '../../dev/fakes/fakeNetwork';
import {createServices, launchApp, renderApp, restartApp} from '../support/app';
import {
  buildLink,
  chooseAsset,
  COMPARE_PARAMETERS,
  openResult,
  openSharePreview,
  openUrl,
  selectSearchResult,
} from '../support/flows';
import {
  advanceTimers,
  enterText,
  openTab,
  pressButton,
} from '../support/interactions';
import {setNetwork} from '../support/network';
import {
  getButton,
  getTab,
  listAlerts,
  listRowTexts,
  queryButton,
} from '../support/queries';

const INVALID_NOTICE =
  'Part of that link couldn’t be read. Fill in what’s missing.';
const SHEET_DISMISSAL_TIMEOUT_MS = 1000;

describe.each(['https://hindworth.test/share', 'hindworth://share'])(
  'a link to %s',
  baseUrl => {
    const url = `${baseUrl}?kind=lump&assets=KO&startDate=2015-01-02&amount=250&src=share&medium=card`;
    const question =
      'What would $250 in Coca-Cola on Jan 2, 2015 be worth today?';

    test('fills Calculate on a cold start', async () => {
      const {userStore} = await launchApp();

      await restartApp({...createServices({initialUrl: url}), userStore});

      expect(screen.getByText(question)).toBeOnTheScreen();
    });

    test('fills Calculate on a warm start, from another tab', async () => {
      const services = await launchApp();
      await openTab('Settings');

      await openUrl(services, url);

      expect(screen.getByText(question)).toBeOnTheScreen();
    });

    test('fills Calculate after onboarding', async () => {
      await renderApp(createServices({initialUrl: url}));

      await pressButton('Continue');

      expect(screen.getByText(question)).toBeOnTheScreen();
    });

    test('fills Calculate when it arrives during onboarding', async () => {
      const services = createServices();
      await renderApp(services);

      await openUrl(services, url);
      await pressButton('Continue');

      expect(screen.getByText(question)).toBeOnTheScreen();
    });
  },
);

describe('while the app runs', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp();
  });

  test('a link shows a notice', async () => {
    await openUrl(services, buildLink());

    expect(listAlerts()).toEqual(['Filled in from a shared link']);
  });

  test('the notice can be dismissed', async () => {
    await openUrl(services, buildLink());

    await pressButton('OK');

    expect(listAlerts()).toEqual([]);
  });

  test('a link closes an open sheet', async () => {
    await openTab('Settings');
    await pressButton(/^Hourly rate/);

    await openUrl(services, buildLink(COMPARE_PARAMETERS));
    await advanceTimers(SHEET_DISMISSAL_TIMEOUT_MS);

    expect(queryButton('Save rate')).toBeNull();
  });

  test('a link closes the screens above the tabs', async () => {
    await openResult(services);
    await openSharePreview();

    await openUrl(services, buildLink({assets: 'KO'}));

    expect(listRowTexts('Asset')).toContain('The Coca-Cola Company');
  });

  test('the same link fills the form a second time', async () => {
    await openUrl(services, buildLink());
    await enterText('Amount', '5');

    await openUrl(services, buildLink());

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,000');
  });

  test('an edit of a link’s values survives navigation', async () => {
    await openUrl(services, buildLink());
    await enterText('Amount', '5');

    await pressButton('Calculate');
    await pressButton('Back');
    await openTab('Saved');
    await openTab('Calculate');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
  });

  test('a link with a slow lookup does not replace a later link', async () => {
    await setNetwork(services, 'slow', 'q=NVDA');
    await openUrl(services, buildLink({assets: 'NVDA'}));
    await openUrl(services, buildLink({assets: 'KO'}));

    await advanceTimers(SLOW_RESPONSE_DELAY_MS);

    expect(listRowTexts('Asset')).toContain('The Coca-Cola Company');
  });

  test('a comparison link fills Compare', async () => {
    await openUrl(services, buildLink(COMPARE_PARAMETERS));

    expect(
      screen.getByText('$1,000 on Jan 2, 2015: Apple or Bitcoin?'),
    ).toBeOnTheScreen();
  });

  test('a link without an amount asks for one', async () => {
    await openUrl(
      services,
      'hindworth://share?kind=lump&assets=AAPL&startDate=2015-01-02',
    );

    expect(listAlerts()).toEqual([
      'The sender kept the amount private. Choose your own.',
    ]);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  test('an invalid amount empties only its field, with a notice', async () => {
    await openUrl(services, buildLink({amount: 'lots'}));

    expect(listAlerts()).toEqual([INVALID_NOTICE]);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
    expect(listRowTexts('Asset')).toContain('Apple Inc.');
  });

  test.each([
    [{startDate: '2015-02-30'}, 'Start date Choose a date'],
    [{assets: '../x'}, 'Asset Choose an asset'],
    [{assets: 'UNLISTED'}, 'Asset Choose an asset'],
  ])('%j empties its field, with a notice', async (parameters, expected) => {
    await openUrl(services, buildLink());

    await openUrl(services, buildLink(parameters));

    expect(listAlerts()).toEqual([INVALID_NOTICE]);
    expect(getButton(expected)).toBeOnTheScreen();
  });

  test('a URL that is not a share link is ignored', async () => {
    await openTab('Settings');

    await openUrl(services, 'https://hindworth.test/privacy');

    expect(getTab('Settings')).toBeSelected();
  });

  describe('a slow asset lookup', () => {
    beforeEach(async () => {
      await setNetwork(services, 'slow', 'q=NVDA');
      await openUrl(services, buildLink({assets: 'NVDA', amount: 250}));
    });

    test('shows a notice', () => {
      expect(listAlerts()).toEqual(['Opening a shared link…']);
    });

    test('does not delay the other fields', () => {
      expect(screen.getByLabelText('Amount')).toHaveDisplayValue('250');
    });

    test('keeps an amount that is typed before it ends', async () => {
      await enterText('Amount', '777');

      await advanceTimers(SLOW_RESPONSE_DELAY_MS);

      expect(
        screen.getByText(
          'What would $777 in NVIDIA on Jan 2, 2015 be worth today?',
        ),
      ).toBeOnTheScreen();
    });

    test('keeps an asset that is chosen before it ends', async () => {
      await chooseAsset('KO');

      await advanceTimers(SLOW_RESPONSE_DELAY_MS);

      expect(listRowTexts('Asset')).toContain('The Coca-Cola Company');
    });
  });

  test('a lookup that ends while the picker is open does not duplicate the picked asset', async () => {
    await setNetwork(services, 'slow', 'q=AAPL');
    await openUrl(services, buildLink({kind: 'compare', assets: 'AAPL,KO'}));
    await pressButton(/Asset 1/);
    await advanceTimers(SLOW_RESPONSE_DELAY_MS);

    await selectSearchResult('KO');

    expect(screen.getAllByText('The Coca-Cola Company')).toHaveLength(1);
  });

  describe('a failed asset lookup', () => {
    beforeEach(async () => {
      await setNetwork(services, 'unreachable');
      await openUrl(services, buildLink());
    });

    test('shows an error', () => {
      expect(listAlerts()).toEqual([
        'Couldn’t look up the link’s assets. Check your connection.',
      ]);
    });

    test('keeps a typed amount through Retry', async () => {
      await enterText('Amount', '777');

      await pressButton('Retry');

      expect(screen.getByLabelText('Amount')).toHaveDisplayValue('777');
    });

    test('is repeated by Retry', async () => {
      await setNetwork(services, 'online');

      await pressButton('Retry');

      expect(listRowTexts('Asset')).toContain('Apple Inc.');
    });
  });
});
