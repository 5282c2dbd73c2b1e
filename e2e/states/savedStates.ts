import {STALE_NOW} from '../../dev/playwright/userData';
import {
  DARK,
  LARGEST_VALUE,
  buildYearlyScenarios,
  LONG_NAME,
  SCENARIOS,
  SPANISH,
} from './sampleData';
import {
  defineStates,
  fillField,
  openTab,
  waitForSheetToClose,
} from './screenState';

const OPEN_SAVED = openTab('Saved');
const OPEN_MENU = [OPEN_SAVED, 'Options for Apple since 2015'];

export const SAVED_STATES = defineStates(
  'saved',
  {scenarios: SCENARIOS, steps: [OPEN_SAVED], expectedText: 'Updated just now'},
  {
    list: {},
    empty: {scenarios: [], expectedText: 'No saved scenarios yet'},
    refreshing: {now: STALE_NOW, network: 'timeout', expectedText: 'Updating…'},
    'row-failed': {
      now: STALE_NOW,
      network: 'serverError',
      networkUrlFilter: 'AAPL',
      expectedText: /^Couldn’t update/,
    },
    offline: {
      now: STALE_NOW,
      network: 'offline',
      expectedText: /^Prices as of/,
    },
    'at-limit': {scenarios: buildYearlyScenarios(10), expectedText: '10/10'},
    refunded: {
      scenarios: buildYearlyScenarios(14),
      isPro: true,
      billing: 'refunded',
      expectedText: '14/10',
    },
    pro: {isPro: true},
    swiped: {
      steps: [OPEN_SAVED, app => app.swipeLeft(app.getScenarioRows().first())],
    },
    menu: {steps: OPEN_MENU, expectedText: 'Rename'},
    rename: {
      steps: [...OPEN_MENU, 'Rename'],
      isKeyboardOpen: true,
      expectedText: /^Up to 60/,
    },
    'rename-empty': {
      steps: [...OPEN_MENU, 'Rename', fillField('Scenario name', '')],
      expectedText: 'Enter a name',
    },
    undo: {
      steps: [...OPEN_MENU, 'Delete', waitForSheetToClose],
      expectedText: 'Undo',
    },
    'long-name-and-largest-value': {
      scenarios: [
        {...LARGEST_VALUE, title: 'NVIDIA since 1999', savedValue: 41e9},
        {
          ...LONG_NAME,
          title:
            'Sample Global Clean Energy and Smart Grid Infrastructure Fund',
        },
      ],
    },
    dark: DARK,
    spanish: {
      ...SPANISH,
      steps: [openTab('Guardados')],
      expectedText: /^Actualizado/,
    },
  },
);
