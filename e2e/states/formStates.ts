import {
  DCA,
  FIVE_ASSETS,
  LUMP_SUM,
  TWO_ASSETS,
} from '../../dev/playwright/questions';
import {
  DARK,
  LARGEST_VALUE,
  LONG_NAME,
  LONG_NAME_COMPARISON,
  SPANISH,
} from './sampleData';
import {defineStates, fillField, openTab} from './screenState';

const OPEN_PICKER = /Choose an asset/;
const RECENT_SYMBOLS = ['AAPL', 'BTC-USD'];

function typeQuery(text: string) {
  return [OPEN_PICKER, fillField('Name or ticker', text)];
}

export const FORM_STATES = {
  ...defineStates(
    'calculate',
    {text: 'Lump Sum'},
    {
      empty: {},
      filled: {question: LUMP_SUM, steps: ['OK']},
      dca: {isPro: true, question: DCA, steps: ['OK']},
      keyboard: {
        steps: [fillField('Amount', '1.234,5')],
        isKeyboardOpen: true,
        text: /^Read as/,
      },
      'amount-out-of-range': {
        steps: [fillField('Amount', '20000000')],
        text: /^Enter an amount/,
      },
      'amount-not-numeric': {
        steps: [fillField('Amount', '10k')],
        text: /^Use digits only/,
      },
      'amount-ambiguous': {
        steps: [fillField('Amount', '1.000')],
        text: /^That could be decimals/,
      },
      'year-sheet': {
        question: LUMP_SUM,
        steps: ['OK', /^Start date/],
        text: /^Use Jan/,
      },
      'month-sheet': {steps: [/^Start date/, '2015'], text: 'January'},
      'day-sheet': {steps: [/^Start date/, '2015', 'August'], text: /^Use Aug/},
      'end-date-sheet': {
        isPro: true,
        question: DCA,
        steps: [/^End date/],
        text: 'Keep buying until today',
      },
      'date-not-past': {
        question: {...LUMP_SUM, startDate: '2027-01-08'},
        steps: ['OK'],
        text: /before today$/,
      },
      'date-before-data': {
        question: {...LUMP_SUM, assets: ['ETH-USD']},
        steps: ['OK'],
        text: 'Use Nov 9, 2017',
      },
      'too-many-purchases': {
        isPro: true,
        question: {
          ...DCA,
          assets: ['KO'],
          startDate: '1980-01-02',
          frequency: 'weekly',
        },
        steps: ['OK'],
        text: /2,000 purchases/,
      },
      'end-before-start': {
        isPro: true,
        question: {...DCA, endDate: '2015-01-02'},
        steps: ['OK'],
        text: /^The end date is before/,
      },
      link: {question: LUMP_SUM, text: 'Filled in from a shared link'},
      'link-amount-hidden': {
        question: {...LUMP_SUM, amount: undefined},
        text: /^The sender kept/,
      },
      'link-broken': {
        question: {...LUMP_SUM, startDate: 'soon'},
        text: /^Part of that link/,
      },
      'link-offline': {
        question: LUMP_SUM,
        network: 'offline',
        text: /^Couldn’t look up/,
      },
      'link-needs-pro': {
        question: DCA,
        steps: ['Close'],
        text: /^This link repeats/,
      },
      'long-name': {question: LONG_NAME, steps: ['OK']},
      'largest-amount': {question: LARGEST_VALUE, steps: ['OK']},
      dark: {...DARK, question: LUMP_SUM, steps: ['OK']},
      spanish: {...SPANISH, isPro: true, question: DCA, text: 'Mensual'},
    },
  ),

  ...defineStates(
    'picker',
    {steps: [OPEN_PICKER], text: 'Popular'},
    {
      popular: {},
      recent: {recentSymbols: RECENT_SYMBOLS},
      results: {
        steps: [OPEN_PICKER, app => app.searchAssets('co')],
        isKeyboardOpen: true,
        text: 'Results',
      },
      searching: {
        network: 'timeout',
        steps: typeQuery('apple'),
        text: 'Searching',
      },
      'no-match': {steps: typeQuery('zzzz'), text: 'No matches'},
      error: {network: 'serverError', text: 'Search isn’t working'},
      offline: {
        network: 'offline',
        recentSymbols: RECENT_SYMBOLS,
        text: /^You’re offline/,
      },
      'offline-search': {
        network: 'offline',
        recentSymbols: RECENT_SYMBOLS,
        steps: typeQuery('bit'),
        text: 'Results',
      },
      'offline-empty': {network: 'offline', text: 'Needs connection'},
      'already-added': {
        question: TWO_ASSETS,
        steps: [/Asset 1/],
        text: 'Added',
      },
      'long-name': {recentSymbols: ['SAMPLE']},
      dark: DARK,
      spanish: {...SPANISH, steps: [/^Activo/], text: 'Populares'},
    },
  ),

  ...defineStates(
    'compare',
    {question: TWO_ASSETS, steps: ['OK'], text: 'Amount in each'},
    {
      empty: {question: undefined, steps: [openTab('Compare')]},
      'two-assets': {},
      'five-assets': {
        isPro: true,
        question: FIVE_ASSETS,
        text: 'The Coca-Cola Company',
      },
      'slot-removed': {
        isPro: true,
        question: FIVE_ASSETS,
        steps: ['OK', 'Remove Apple'],
        text: 'Add asset',
      },
      'date-before-data': {
        question: {...TWO_ASSETS, startDate: '2013-01-02'},
        text: 'Use Sep 17, 2014',
      },
      'link-needs-pro': {
        question: FIVE_ASSETS,
        steps: [],
        text: /^This link has more/,
      },
      'long-name': {question: LONG_NAME_COMPARISON, text: 'Asset 2'},
      dark: DARK,
      spanish: {...SPANISH, steps: [], text: /enlace/},
    },
  ),
};
