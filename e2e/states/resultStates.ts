import {
  DCA,
  FIVE_ASSETS,
  LOSS,
  LUMP_SUM,
  TWO_ASSETS,
} from '../../dev/playwright/linkParameters';
import {
  DARK,
  LARGEST_COMPARISON,
  LARGEST_VALUE,
  LONG_NAME,
  LONG_NAME_COMPARISON,
  SPANISH,
} from './sampleData';
import {
  defineStates,
  rejectUserWrites,
  scrubChart,
  setNetwork,
  waitForText,
} from './screenState';

const DEFAULTS = {
  isPro: true,
  settings: {hourlyRate: 50},
  parameters: LUMP_SUM,
  networkUrlFilter: '/prices',
};
const NO_RATE = {settings: {hourlyRate: null}};
const AMOUNT_HIDDEN = {settings: {isShareAmountHidden: true}};
const OPEN_DETAILS = /^How this was calculated/;
const CALCULATE_THEN_DISCONNECT = [
  'Calculate',
  waitForText('Invested'),
  setNetwork('offline'),
];

export const RESULT_STATES = {
  ...defineStates(
    'result',
    {...DEFAULTS, steps: ['Calculate'], expectedText: 'Worth today'},
    {
      gain: {},
      'gain-footer': {
        steps: ['Calculate', waitForText(/^Same money/)],
        expectedText: /not financial advice/,
      },
      loss: {parameters: LOSS},
      dca: {parameters: DCA},
      'dca-footer': {parameters: DCA, expectedText: 'All at once'},
      'dca-scrubbing': {
        parameters: DCA,
        steps: ['Calculate', scrubChart],
        expectedText: 'Jan 2016',
      },
      'one-year': {steps: ['Calculate', /^1Y/], expectedText: 'Max'},
      'log-scale': {
        parameters: LARGEST_VALUE,
        steps: ['Calculate', 'Log scale'],
        expectedText: 'Log',
      },
      'no-change': {
        parameters: {
          ...LUMP_SUM,
          assets: ['NVDA'],
          startDate: '2025-05-30',
        },
        expectedText: /^\$0\.00 \(/,
      },
      'one-point': {parameters: {...LUMP_SUM, startDate: '2027-01-07'}},
      'no-rate': {...NO_RATE, expectedText: 'See this gain as time at work'},
      'rate-sheet': {
        ...NO_RATE,
        steps: ['Calculate', /^Set your hourly rate/],
        isKeyboardOpen: true,
        expectedText: 'Save rate',
      },
      'no-exchange-rate': {
        settings: {rateCurrency: 'EUR'},
        network: 'serverError',
        networkUrlFilter: '/fx',
        expectedText: 'No exchange rate for EUR',
      },
      'no-benchmark': {
        network: 'serverError',
        networkUrlFilter: 'SPY',
        expectedText: /not financial advice/,
      },
      loading: {network: 'timeout', expectedText: 'Edit inputs'},
      cached: {
        parameters: LOSS,
        now: '2027-02-01T10:00:00Z',
        steps: CALCULATE_THEN_DISCONNECT,
        expectedText: /^Prices as of/,
      },
      'cached-with-error': {
        steps: [
          app => app.waitForPriceCache(),
          app =>
            app.openResult(LUMP_SUM, {...DEFAULTS, network: 'serverError'}),
        ],
        expectedText: /^We couldn’t get prices/,
      },
      'needs-connection': {
        network: 'offline',
        expectedText: 'Needs connection',
      },
      'not-found': {network: 'notFound', expectedText: 'No prices found'},
      'rate-limited': {
        network: 'rateLimited',
        expectedText: 'Too many requests',
      },
      timeout: {network: 'timeout', expectedText: 'That took too long'},
      'server-error': {
        network: 'serverError',
        expectedText: 'Something went wrong',
      },
      // The form reports this error itself when the history arrives before Calculate is pressed.
      'no-cached-close': {
        steps: [
          app => app.waitForPriceCache(),
          app =>
            app.launch({
              now: '2027-01-10T10:00:00Z',
              parameters: {...LUMP_SUM, startDate: '2027-01-09'},
              network: 'offline',
            }),
          'Calculate',
        ],
        expectedText: 'These prices may be out of date',
      },
      'no-close-yet': {
        now: '2027-01-10T10:00:00Z',
        parameters: {...LUMP_SUM, startDate: '2027-01-09'},
        network: 'offline',
        steps: [
          'Calculate',
          waitForText('Needs connection'),
          setNetwork('online'),
        ],
        expectedText: 'Try another date',
      },
      delisted: {
        parameters: {...LUMP_SUM, assets: ['TWTR']},
        expectedText: 'Worth on Oct 27, 2022',
      },
      'largest-value': {parameters: LARGEST_VALUE},
      'largest-value-footer': {
        parameters: LARGEST_VALUE,
        expectedText: /not financial advice/,
      },
      'sub-cent-price': {
        parameters: {...DCA, assets: ['SHIB-USD'], startDate: '2022-01-03'},
        expectedText: 'Average cost',
      },
      'long-name': {parameters: LONG_NAME},
      saved: {
        steps: ['Calculate', 'Save'],
        expectedText: 'Added to your saved scenarios',
      },
      'already-saved': {
        steps: ['Calculate', 'Save', 'Saved'],
        expectedText: 'This scenario is already saved',
      },
      'save-failed': {
        steps: ['Calculate', waitForText('Invested'), rejectUserWrites, 'Save'],
        expectedText: /^Couldn’t save/,
      },
      dark: DARK,
      spanish: {...SPANISH, steps: ['Calcular'], expectedText: 'Invertido'},
    },
  ),

  ...defineStates(
    'details',
    {
      ...DEFAULTS,
      steps: ['Calculate', OPEN_DETAILS],
      expectedText: 'Export as CSV',
    },
    {
      lump: {},
      dca: {parameters: DCA},
      ledger: {parameters: DCA, expectedText: 'Mar 4, 2016'},
      comparison: {parameters: TWO_ASSETS, steps: ['Compare', OPEN_DETAILS]},
      'largest-value': {parameters: LARGEST_VALUE},
      'export-failed': {
        faults: {'shareSheet.shareCsv': 'reject'},
        steps: ['Calculate', OPEN_DETAILS, 'Export as CSV'],
        expectedText: /^Couldn’t export/,
      },
      dark: DARK,
      spanish: {
        ...SPANISH,
        steps: ['Calcular', /^Cómo se/],
        expectedText: /CSV/,
      },
    },
  ),

  ...defineStates(
    'comparison',
    {
      ...DEFAULTS,
      parameters: FIVE_ASSETS,
      steps: ['Compare'],
      expectedText: /came out ahead$/,
    },
    {
      'two-assets': {parameters: TWO_ASSETS},
      'five-assets': {},
      footer: {expectedText: 'Worst drop on the way'},
      scrubbing: {steps: ['Compare', scrubChart]},
      'all-losses': {
        parameters: {
          ...TWO_ASSETS,
          assets: ['PTON', 'SHIB-USD'],
          startDate: '2021-11-01',
        },
        expectedText: /lost the least$/,
      },
      loading: {network: 'timeout', expectedText: 'Edit inputs'},
      'asset-failed': {
        network: 'serverError',
        networkUrlFilter: 'symbol=NVDA',
        expectedText: /prices for NVDA/,
      },
      'largest-value': {parameters: LARGEST_COMPARISON},
      'long-name': {parameters: LONG_NAME_COMPARISON},
      dark: DARK,
      spanish: {...SPANISH, steps: ['Comparar'], expectedText: /^Máx/},
    },
  ),
};

const SHARE_DEFAULTS = {
  ...DEFAULTS,
  steps: ['Calculate', 'Share'],
  expectedText: 'What if I had invested',
};
const SHARE_COMPARISON = ['Compare', 'Share'];
const CAPTURE_CARD = [
  'Calculate',
  'Share',
  waitForText('Hide amount'),
  'Share',
];

/** The states of the Share screen that each give a different picture. */
export const SHARE_CARD_STATES = defineStates('share', SHARE_DEFAULTS, {
  lump: {},
  dca: {parameters: DCA},
  'two-assets': {parameters: TWO_ASSETS, steps: SHARE_COMPARISON},
  'five-assets': {parameters: FIVE_ASSETS, steps: SHARE_COMPARISON},
  loss: {parameters: LOSS},
  'amount-hidden': AMOUNT_HIDDEN,
  'comparison-amount-hidden': {
    ...AMOUNT_HIDDEN,
    parameters: FIVE_ASSETS,
    steps: SHARE_COMPARISON,
  },
  'exact-work-time': {settings: {isShareWorkTimeExact: true}},
  'no-rate': NO_RATE,
  'largest-value': {parameters: LARGEST_VALUE},
  'largest-comparison': {
    parameters: LARGEST_COMPARISON,
    steps: SHARE_COMPARISON,
  },
  'long-name': {parameters: LONG_NAME},
  dark: DARK,
  spanish: {
    ...SPANISH,
    steps: ['Calcular', 'Compartir'],
    expectedText: /hubiera invertido/,
  },
});

export const SHARE_CAPTURE_STATES = defineStates(
  'share',
  {...SHARE_DEFAULTS, steps: CAPTURE_CARD},
  {
    capturing: {faults: {'viewCapture.capturePng': 'hang'}},
    'capture-failed': {
      faults: {'viewCapture.capturePng': 'reject'},
      expectedText: /^Couldn’t get that ready/,
    },
  },
);
