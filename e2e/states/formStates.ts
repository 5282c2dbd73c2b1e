import {
  DCA,
  FIVE_ASSETS,
  LUMP_SUM,
  TWO_ASSETS,
} from '../../dev/playwright/linkParameters';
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
    {expectedText: 'Lump Sum'},
    {
      empty: {},
      filled: {parameters: LUMP_SUM, steps: ['OK']},
      dca: {isPro: true, parameters: DCA, steps: ['OK']},
      keyboard: {
        steps: [fillField('Amount', '1.234,5')],
        isKeyboardOpen: true,
        expectedText: /^Read as/,
      },
      'amount-out-of-range': {
        steps: [fillField('Amount', '20000000')],
        expectedText: /^Enter an amount/,
      },
      'amount-not-numeric': {
        steps: [fillField('Amount', '10k')],
        expectedText: /^Use digits only/,
      },
      'amount-ambiguous': {
        steps: [fillField('Amount', '1.000')],
        expectedText: /^That could be decimals/,
      },
      'year-sheet': {
        parameters: LUMP_SUM,
        steps: ['OK', /^Start date/],
        expectedText: /^Use Jan/,
      },
      'month-sheet': {steps: [/^Start date/, '2015'], expectedText: 'January'},
      'day-sheet': {
        steps: [/^Start date/, '2015', 'August'],
        expectedText: /^Use Aug/,
      },
      'end-date-sheet': {
        isPro: true,
        parameters: DCA,
        steps: [/^End date/],
        expectedText: 'Keep buying until today',
      },
      'date-not-past': {
        parameters: {...LUMP_SUM, startDate: '2027-01-08'},
        steps: ['OK'],
        expectedText: /before today$/,
      },
      'date-before-data': {
        parameters: {...LUMP_SUM, assets: ['ETH-USD']},
        steps: ['OK'],
        expectedText: 'Use Nov 9, 2017',
      },
      'too-many-purchases': {
        isPro: true,
        parameters: {
          ...DCA,
          assets: ['KO'],
          startDate: '1980-01-02',
          frequency: 'weekly',
        },
        steps: ['OK'],
        expectedText: /2,000 purchases/,
      },
      'end-before-start': {
        isPro: true,
        parameters: {...DCA, endDate: '2015-01-02'},
        steps: ['OK'],
        expectedText: /^The end date is before/,
      },
      link: {
        parameters: LUMP_SUM,
        expectedText: 'Filled in from a shared link',
      },
      'link-loading': {
        parameters: LUMP_SUM,
        network: 'timeout',
        expectedText: 'Opening a shared link…',
      },
      'link-amount-hidden': {
        parameters: {...LUMP_SUM, amount: undefined},
        expectedText: /^The sender kept/,
      },
      'link-broken': {
        parameters: {...LUMP_SUM, startDate: 'soon'},
        expectedText: /^Part of that link/,
      },
      'link-offline': {
        parameters: LUMP_SUM,
        network: 'offline',
        expectedText: /^Couldn’t look up/,
      },
      'link-needs-pro': {
        parameters: DCA,
        steps: ['Close'],
        expectedText: /^This link is a recurring/,
      },
      'long-name': {parameters: LONG_NAME, steps: ['OK']},
      'largest-amount': {parameters: LARGEST_VALUE, steps: ['OK']},
      dark: {...DARK, parameters: LUMP_SUM, steps: ['OK']},
      spanish: {
        ...SPANISH,
        isPro: true,
        parameters: DCA,
        expectedText: 'Mensual',
      },
    },
  ),

  ...defineStates(
    'picker',
    {steps: [OPEN_PICKER], expectedText: 'Popular'},
    {
      popular: {},
      recent: {recentSymbols: RECENT_SYMBOLS},
      results: {
        steps: [OPEN_PICKER, app => app.searchAssets('co')],
        isKeyboardOpen: true,
        expectedText: 'Results',
      },
      searching: {
        network: 'timeout',
        steps: typeQuery('apple'),
        expectedText: 'Searching',
      },
      'no-match': {steps: typeQuery('zzzz'), expectedText: 'No matches'},
      error: {network: 'serverError', expectedText: 'Search isn’t working'},
      offline: {
        network: 'offline',
        recentSymbols: RECENT_SYMBOLS,
        expectedText: /^You’re offline/,
      },
      'offline-search': {
        network: 'offline',
        recentSymbols: RECENT_SYMBOLS,
        steps: typeQuery('bit'),
        expectedText: 'Results',
      },
      'offline-empty': {network: 'offline', expectedText: 'Needs connection'},
      'already-added': {
        parameters: TWO_ASSETS,
        steps: ['OK', /Asset 1/],
        expectedText: 'Added',
      },
      'long-name': {recentSymbols: ['SAMPLE']},
      dark: DARK,
      spanish: {...SPANISH, steps: [/^Activo/], expectedText: 'Populares'},
    },
  ),

  ...defineStates(
    'compare',
    {parameters: TWO_ASSETS, steps: ['OK'], expectedText: 'Amount in each'},
    {
      empty: {parameters: undefined, steps: [openTab('Compare')]},
      'two-assets': {},
      'five-assets': {
        isPro: true,
        parameters: FIVE_ASSETS,
        expectedText: 'The Coca-Cola Company',
      },
      'slot-removed': {
        isPro: true,
        parameters: FIVE_ASSETS,
        steps: ['OK', 'Remove Apple'],
        expectedText: 'Add asset',
      },
      'date-before-data': {
        parameters: {...TWO_ASSETS, startDate: '2013-01-02'},
        expectedText: 'Use Sep 17, 2014',
      },
      'link-needs-pro': {
        parameters: FIVE_ASSETS,
        steps: [],
        expectedText: /^This link has more/,
      },
      'long-name': {parameters: LONG_NAME_COMPARISON, expectedText: 'Asset 2'},
      dark: DARK,
      spanish: {...SPANISH, steps: [], expectedText: /^Datos de un enlace/},
    },
  ),
};
