import {
  DARK,
  LARGEST_VALUE,
  listScenarios,
  LONG_NAME,
  SCENARIOS,
  SPANISH,
  STALE_NOW,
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
  {scenarios: SCENARIOS, steps: [OPEN_SAVED], text: 'Updated just now'},
  {
    list: {},
    empty: {scenarios: [], text: 'No saved scenarios yet'},
    refreshing: {now: STALE_NOW, network: 'timeout', text: 'Updating…'},
    'row-failed': {
      now: STALE_NOW,
      network: 'serverError',
      networkUrlFilter: 'AAPL',
      text: /^Couldn’t update/,
    },
    offline: {now: STALE_NOW, network: 'offline', text: /^Prices as of/},
    'at-limit': {scenarios: listScenarios(10), text: '10/10'},
    refunded: {
      scenarios: listScenarios(14),
      isPro: true,
      billing: 'refunded',
      text: '14/10',
    },
    pro: {isPro: true},
    swiped: {
      steps: [OPEN_SAVED, app => app.swipeLeft(app.getScenarioRows().first())],
    },
    menu: {steps: OPEN_MENU, text: 'Rename'},
    rename: {
      steps: [...OPEN_MENU, 'Rename'],
      isKeyboardOpen: true,
      text: /^Up to 60/,
    },
    'rename-empty': {
      steps: [...OPEN_MENU, 'Rename', fillField('Scenario name', '')],
      text: 'Enter a name',
    },
    undo: {steps: [...OPEN_MENU, 'Delete', waitForSheetToClose], text: 'Undo'},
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
    spanish: {...SPANISH, steps: [openTab('Guardados')], text: /^Actualizado/},
  },
);
