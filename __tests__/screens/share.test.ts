import {screen} from '@testing-library/react-native';
import {launchApp, restartApp} from '../support/app';
import {
  COMPARE_PARAMETERS,
  DCA_PARAMETERS,
  layOutShareCard,
  openResult,
  openSharePreview,
  setHourlyRate,
  submitForm,
} from '../support/flows';
import {pressButton, toggleSwitch} from '../support/interactions';
import {
  getButton,
  listAlerts,
  listTexts,
  normalizeSpaces,
} from '../support/queries';

const LINK_BASE = 'https://hindworth.test/share';

const KINDS = [
  {
    kind: 'lump',
    parameters: {},
    value: '$5,000.00',
    hiddenText:
      'What if I had invested in Apple (AAPL) on Jan 2, 2015? As of Jan 7, 2027: +400.0%.',
    hiddenQuery: 'kind=lump&assets=AAPL&startDate=2015-01-02',
    percent: '+400.0%',
  },
  {
    kind: 'dca',
    parameters: DCA_PARAMETERS,
    value: '$1,350.00',
    hiddenText:
      'What if I had invested monthly in Apple (AAPL) from Jan 31, 2020 to Apr 30, 2020? As of Jan 7, 2027: +237.5%.',
    hiddenQuery:
      'kind=dca&assets=AAPL&startDate=2020-01-31&frequency=monthly&endDate=2020-04-30',
    percent: '+237.5%',
  },
  {
    kind: 'compare',
    parameters: COMPARE_PARAMETERS,
    value: '$9,000.00',
    hiddenText:
      'Apple vs Bitcoin. What if I had invested in each of these on Jan 2, 2015? As of Jan 7, 2027, Bitcoin did best: +800.0%.',
    hiddenQuery: 'kind=compare&assets=AAPL,BTC-USD&startDate=2015-01-02',
    percent: '+800.0%',
  },
];

let services;

const listCardTexts = () => listTexts(screen.getByTestId('share-card'));

function getSharedMessage() {
  const [text, link] = services.shareSheet.shares[0].message.split('\n');
  return {text: normalizeSpaces(text), link};
}

beforeEach(async () => {
  services = await launchApp({isPro: true});
});

describe.each(KINDS)(
  'a $kind result',
  ({kind, parameters, value, hiddenText, hiddenQuery, percent}) => {
    beforeEach(async () => {
      await openResult(services, parameters);
      await setHourlyRate('50');
      await openSharePreview();
    });

    test('has its value on the card and in the message', async () => {
      await pressButton('Share');

      expect(listCardTexts()).toContain(value);
      expect(getSharedMessage().text).toContain(`${value} (${percent})`);
    });

    test('has a link that gives the same result on a fresh install', async () => {
      await pressButton('Share');
      await screen.unmount();

      await launchApp({isPro: true, initialUrl: getSharedMessage().link});
      await submitForm(kind);

      expect(screen.getByText(value)).toBeOnTheScreen();
    });

    test('with the amount hidden has no money figure on the card', async () => {
      await toggleSwitch(/Hide amount/);

      expect(listCardTexts()).toContain(percent);
      expect(screen.getByTestId('share-card')).not.toHaveTextContent(
        /\$|USD|\d,\d{3}/,
      );
    });

    test('with the amount hidden has no money figure in the message or the link', async () => {
      await toggleSwitch(/Hide amount/);

      await pressButton('Share');

      expect(getSharedMessage()).toEqual({
        text: hiddenText,
        link: `${LINK_BASE}?${hiddenQuery}&src=share&medium=card`,
      });
    });
  },
);

describe('the card’s work-time', () => {
  async function openPreviewWithRate(parameters?) {
    await openResult(services, parameters);
    await setHourlyRate('50');
    await openSharePreview();
  }

  test('is a bucket by default', async () => {
    await openPreviewWithRate();

    expect(listCardTexts()).toContain('That’s over a week of work');
  });

  test('is exact once the user turns that on', async () => {
    await openPreviewWithRate();

    await toggleSwitch(/Exact work-time/);

    expect(listCardTexts()).toContain('That’s 2.0 weeks of work');
  });

  test('is work lost for a loss', async () => {
    await openPreviewWithRate({assets: 'PTON'});

    expect(listCardTexts()).toContain('That’s over a day of work lost');
  });

  test('is absent, with its switch, when no rate is set', async () => {
    await openResult(services);

    await openSharePreview();

    expect(screen.queryByText(/work/)).toBeNull();
  });
});

test('both switches are remembered after a restart', async () => {
  await openResult(services);
  await setHourlyRate('50');
  await openSharePreview();
  await toggleSwitch(/Hide amount/);
  await toggleSwitch(/Exact work-time/);

  await restartApp(services);
  await openResult(services);
  await openSharePreview();

  expect(screen.getAllByRole('switch', {checked: true})).toHaveLength(2);
});

test('Share waits for the card’s layout before it captures', async () => {
  await openResult(services);
  await pressButton('Share');

  await pressButton('Share');
  expect(getButton('Share')).toBeBusy();
  expect(services.viewCapture.sizes).toEqual([]);

  await layOutShareCard();
  expect(services.shareSheet.shares).toHaveLength(1);
});

describe('in the preview', () => {
  beforeEach(async () => {
    await openResult(services);
    await openSharePreview();
  });

  test('the card is captured at 1080 × 1350 pixels', async () => {
    await pressButton('Share');

    expect(services.viewCapture.sizes).toEqual([{width: 1080, height: 1350}]);
  });

  test.each([
    ['Picture only', {imageUri: 'file:///captures/1.png'}],
    ['Link only', {message: expect.stringContaining(LINK_BASE)}],
  ])('"%s" shares nothing else', async (buttonName, expected) => {
    await pressButton(buttonName);

    expect(services.shareSheet.shares).toEqual([expected]);
  });

  test('a cancelled share sheet shows no error', async () => {
    services.shareSheet.setOutcome('cancelled');

    await pressButton('Share');

    expect(listAlerts()).toEqual([]);
    expect(getButton('Share')).toBeEnabled();
  });

  describe('a capture that fails once', () => {
    beforeEach(async () => {
      jest
        .spyOn(services.viewCapture, 'capturePng')
        .mockRejectedValueOnce(new Error('capturePng failed'));
      await pressButton('Share');
    });

    test('shows an error and shares nothing', () => {
      expect(listAlerts()).toEqual(['Couldn’t get that ready to share']);
      expect(services.shareSheet.shares).toEqual([]);
    });

    test('is repeated by Retry', async () => {
      await pressButton('Retry');

      expect(services.shareSheet.shares).toHaveLength(1);
      expect(listAlerts()).toEqual([]);
    });
  });
});
