import {DARK, SPANISH} from './sampleData';
import {defineStates, fillField, type ScreenStates} from './screenState';

export const STARTUP_STATES: ScreenStates = {
  'startup-storage-failed': {
    faults: {'userStore.getItem': 'reject'},
    text: 'Couldn’t open your data',
  },
  'startup-crash': {faults: {'linkSource.subscribe': 'throw'}, text: 'Restart'},

  ...defineStates(
    'onboarding',
    {settings: {onboarded: false}, text: /^See what it would/},
    {
      empty: {},
      'invalid-rate': {
        steps: [fillField('Your hourly rate', '0')],
        text: /^Enter a rate/,
      },
      'currency-sheet': {steps: [/^Currency/], text: 'EUR · Euro'},
      keyboard: {
        steps: [fillField('Your hourly rate', '27,50')],
        isKeyboardOpen: true,
        text: 'That’s $27.50 an hour',
      },
      dark: DARK,
      spanish: {...SPANISH, text: /valdría hoy/},
    },
  ),
};
