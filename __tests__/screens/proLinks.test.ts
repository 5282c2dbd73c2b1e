import {screen} from '@testing-library/react-native';
import {launchApp} from '../support/app';
import {
  buildLink,
  buyPro,
  chooseAsset,
  DCA_PARAMETERS,
  openUrl,
} from '../support/flows';
import {enterText, openTab, pressButton} from '../support/interactions';
import {
  listAlerts,
  listRowTexts,
  queryButton,
  queryPaywall,
} from '../support/queries';

const DCA_QUESTION =
  'What would $100 monthly in Apple from Jan 31, 2020 to Apr 30, 2020 be worth today?';

test('a DCA link fills the DCA form for a Pro user', async () => {
  await launchApp({isPro: true, initialUrl: buildLink(DCA_PARAMETERS)});

  expect(screen.getByText(DCA_QUESTION)).toBeOnTheScreen();
});

describe('for a free user', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp();
  });

  describe('a DCA link', () => {
    beforeEach(() => openUrl(services, buildLink(DCA_PARAMETERS)));

    test('opens the Paywall', () => {
      expect(queryPaywall()).toBeOnTheScreen();
    });

    test('fills the Lump Sum form under the Paywall', async () => {
      await pressButton('Close');

      expect(
        screen.getByText(
          'What would $100 in Apple on Jan 31, 2020 be worth today?',
        ),
      ).toBeOnTheScreen();
    });

    test('fills the DCA form after a purchase', async () => {
      await buyPro();

      expect(screen.getByText(DCA_QUESTION)).toBeOnTheScreen();
    });

    test('keeps an amount that was typed before the purchase', async () => {
      await pressButton('Close');
      await enterText('Amount', '75');
      await pressButton('See Pro');

      await buyPro();

      expect(screen.getByLabelText('Amount per purchase')).toHaveDisplayValue(
        '75',
      );
    });

    test('no longer offers Pro after a purchase from Settings', async () => {
      await pressButton('Close');
      await openTab('Settings');
      await pressButton('See Pro');

      await buyPro();

      await openTab('Calculate');
      expect(queryButton('See Pro')).toBeNull();
    });
  });

  test('the notice about Pro does not replace that of an invalid parameter', async () => {
    await openUrl(
      services,
      buildLink({kind: 'compare', assets: 'AAPL,KO,NVDA', amount: 'abc'}),
    );

    expect(listAlerts()).toEqual([
      'Part of that link couldn’t be read. Fill in what’s missing.',
      'This link has more than two assets. Here are the first two.',
    ]);
  });

  describe('a link to a comparison of three assets', () => {
    beforeEach(() =>
      openUrl(services, buildLink({kind: 'compare', assets: 'AAPL,KO,NVDA'})),
    );

    test('fills two slots, with a notice', () => {
      expect(listAlerts()).toEqual([
        'This link has more than two assets. Here are the first two.',
      ]);
      expect(
        screen.getByText('$1,000 on Jan 2, 2015: Apple or Coca-Cola?'),
      ).toBeOnTheScreen();
    });

    test('does not repeat an asset that was chosen before the purchase', async () => {
      await chooseAsset('NVDA', 'Asset 2');
      await pressButton('See Pro');

      await buyPro();

      expect(
        screen.getByText('$1,000 on Jan 2, 2015: Apple or NVIDIA?'),
      ).toBeOnTheScreen();
    });

    test('fills the third slot after a purchase', async () => {
      await pressButton('See Pro');

      await buyPro();

      expect(listRowTexts('Asset 3')).toContain('NVIDIA Corporation');
    });
  });
});
