import {
  DCA,
  FIVE_ASSETS,
  LOSS,
  LUMP_SUM,
  TWO_ASSETS,
} from '../../dev/playwright/questions';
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
  question: LUMP_SUM,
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
    {...DEFAULTS, steps: ['Calculate'], text: 'Worth today'},
    {
      gain: {},
      'gain-footer': {
        steps: ['Calculate', waitForText(/^Same money/)],
        text: /not financial advice/,
      },
      loss: {question: LOSS},
      dca: {question: DCA},
      'dca-footer': {question: DCA, text: 'All at once'},
      'dca-scrubbing': {
        question: DCA,
        steps: ['Calculate', scrubChart],
        text: 'Jan 2016',
      },
      'one-year': {steps: ['Calculate', /^1Y/], text: 'Max'},
      'log-scale': {
        question: LARGEST_VALUE,
        steps: ['Calculate', 'Log scale'],
        text: 'Log',
      },
      'no-change': {
        question: {
          ...LUMP_SUM,
          assets: ['NVDA'],
          startDate: '2025-05-30',
        },
        text: /^\$0\.00 \(/,
      },
      'one-point': {question: {...LUMP_SUM, startDate: '2027-01-07'}},
      'no-rate': {...NO_RATE, text: 'See this gain as time at work'},
      'rate-sheet': {
        ...NO_RATE,
        steps: ['Calculate', /^Set your hourly rate/],
        isKeyboardOpen: true,
        text: 'Save rate',
      },
      'no-exchange-rate': {
        settings: {rateCurrency: 'EUR'},
        network: 'serverError',
        networkUrlFilter: '/fx',
        text: 'No exchange rate for EUR',
      },
      'no-benchmark': {
        network: 'serverError',
        networkUrlFilter: 'SPY',
        text: /not financial advice/,
      },
      loading: {network: 'timeout', text: 'Edit inputs'},
      cached: {
        question: LOSS,
        now: '2027-02-01T10:00:00Z',
        steps: CALCULATE_THEN_DISCONNECT,
        text: /^Prices as of/,
      },
      'cached-with-error': {
        steps: [
          ...CALCULATE_THEN_DISCONNECT,
          'Retry',
          setNetwork('serverError'),
          'Retry',
        ],
        text: /^We couldn’t get prices/,
      },
      'needs-connection': {network: 'offline', text: 'Needs connection'},
      'not-found': {network: 'notFound', text: 'No prices found'},
      'rate-limited': {network: 'rateLimited', text: 'Too many requests'},
      timeout: {network: 'timeout', text: 'That took too long'},
      'server-error': {network: 'serverError', text: 'Something went wrong'},
      // The form reports this error itself when the history arrives before Calculate is pressed.
      'no-close-yet': {
        now: '2027-01-10T10:00:00Z',
        question: {...LUMP_SUM, startDate: '2027-01-09'},
        network: 'offline',
        steps: [
          'Calculate',
          waitForText('Needs connection'),
          setNetwork('online'),
        ],
        text: 'Try another date',
      },
      delisted: {
        question: {...LUMP_SUM, assets: ['TWTR']},
        text: 'Worth on Oct 27, 2022',
      },
      'largest-value': {question: LARGEST_VALUE},
      'largest-value-footer': {
        question: LARGEST_VALUE,
        text: /not financial advice/,
      },
      'sub-cent-price': {
        question: {...DCA, assets: ['SHIB-USD'], startDate: '2022-01-03'},
        text: 'Average cost',
      },
      'long-name': {question: LONG_NAME},
      saved: {
        steps: ['Calculate', 'Save'],
        text: 'Added to your saved scenarios',
      },
      'already-saved': {
        steps: ['Calculate', 'Save', 'Saved'],
        text: 'This scenario is already saved',
      },
      'save-failed': {
        steps: ['Calculate', waitForText('Invested'), rejectUserWrites, 'Save'],
        text: /^Couldn’t save/,
      },
      dark: DARK,
      spanish: {...SPANISH, steps: ['Calcular'], text: 'Invertido'},
    },
  ),

  ...defineStates(
    'details',
    {...DEFAULTS, steps: ['Calculate', OPEN_DETAILS], text: 'Export as CSV'},
    {
      lump: {},
      dca: {question: DCA},
      ledger: {question: DCA, text: 'Mar 4, 2016'},
      comparison: {question: TWO_ASSETS, steps: ['Compare', OPEN_DETAILS]},
      'largest-value': {question: LARGEST_VALUE},
      'export-failed': {
        faults: {'shareSheet.shareCsv': 'reject'},
        steps: ['Calculate', OPEN_DETAILS, 'Export as CSV'],
        text: /^Couldn’t export/,
      },
      dark: DARK,
      spanish: {...SPANISH, steps: ['Calcular', /^Cómo se/], text: /CSV/},
    },
  ),

  ...defineStates(
    'comparison',
    {
      ...DEFAULTS,
      question: FIVE_ASSETS,
      steps: ['Compare'],
      text: /came out ahead$/,
    },
    {
      'two-assets': {question: TWO_ASSETS},
      'five-assets': {},
      footer: {text: 'Worst drop on the way'},
      scrubbing: {steps: ['Compare', scrubChart]},
      'all-losses': {
        question: {
          ...TWO_ASSETS,
          assets: ['PTON', 'SHIB-USD'],
          startDate: '2021-11-01',
        },
        text: /lost the least$/,
      },
      loading: {network: 'timeout', text: 'Edit inputs'},
      'asset-failed': {
        network: 'serverError',
        networkUrlFilter: 'symbol=NVDA',
        text: /prices for NVDA/,
      },
      'largest-value': {question: LARGEST_COMPARISON},
      'long-name': {question: LONG_NAME_COMPARISON},
      dark: DARK,
      spanish: {...SPANISH, steps: ['Comparar'], text: /^Máx/},
    },
  ),
};

const SHARE_DEFAULTS = {
  ...DEFAULTS,
  steps: ['Calculate', 'Share'],
  text: 'What if I had invested',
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
  dca: {question: DCA},
  'two-assets': {question: TWO_ASSETS, steps: SHARE_COMPARISON},
  'five-assets': {question: FIVE_ASSETS, steps: SHARE_COMPARISON},
  loss: {question: LOSS},
  'amount-hidden': AMOUNT_HIDDEN,
  'comparison-amount-hidden': {
    ...AMOUNT_HIDDEN,
    question: FIVE_ASSETS,
    steps: SHARE_COMPARISON,
  },
  'exact-work-time': {settings: {isShareWorkTimeExact: true}},
  'no-rate': NO_RATE,
  'largest-value': {question: LARGEST_VALUE},
  'largest-comparison': {question: LARGEST_COMPARISON, steps: SHARE_COMPARISON},
  'long-name': {question: LONG_NAME},
  dark: DARK,
  spanish: {
    ...SPANISH,
    steps: ['Calcular', 'Compartir'],
    text: /hubiera invertido/,
  },
});

export const SHARE_CAPTURE_STATES = defineStates(
  'share',
  {...SHARE_DEFAULTS, steps: CAPTURE_CARD},
  {
    capturing: {faults: {'viewCapture.capturePng': 'hang'}},
    'capture-failed': {
      faults: {'viewCapture.capturePng': 'reject'},
      text: /^Couldn’t get that ready/,
    },
  },
);
