import {DARK, SPANISH} from './sampleData';
import {defineStates, fillField, type ScreenStates} from './screenState';

export const STARTUP_STATES: ScreenStates = {
  'startup-storage-failed': {
    faults: {'userStore.getItem': 'reject'},
    expectedText: 'Couldn’t open your data',
  },
  'startup-crash': {
    faults: {'linkSource.subscribe': 'throw'},
    expectedText: 'Restart',
  },

  ...defineStates(
    'onboarding',
    {settings: {onboarded: false}, expectedText: /^See what it would/},
    {
      empty: {},
      'invalid-rate': {
        steps: [fillField('Your hourly rate', '0')],
        expectedText: /^Enter a rate/,
      },
      'currency-sheet': {steps: [/^Currency/], expectedText: 'EUR · Euro'},
      keyboard: {
        steps: [fillField('Your hourly rate', '27,50')],
        isKeyboardOpen: true,
        expectedText: 'That’s $27.50 an hour',
      },
      dark: DARK,
      spanish: {...SPANISH, expectedText: /valdría hoy/},
    },
  ),
};
