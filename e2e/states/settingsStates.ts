import {DARK, SPANISH} from './sampleData';
import {defineStates, openTab, waitForSheetToClose} from './screenState';

const OPEN_SETTINGS = openTab('Settings');
const OPEN_PAYWALL = 'DCA, needs Pro';
const BUY_PRO = [OPEN_PAYWALL, /^Buy for/];
const EDIT_RATE = [OPEN_SETTINGS, /^Hourly rate/];
const RESTORE_PURCHASE = [OPEN_SETTINGS, 'Restore purchase'];

export const SETTINGS_STATES = {
  ...defineStates(
    'settings',
    {settings: {hourlyRate: 50}, steps: [OPEN_SETTINGS], text: 'Free plan'},
    {
      free: {},
      pro: {isPro: true, text: 'Everything is unlocked'},
      'payment-pending': {
        billing: 'pending',
        steps: [...BUY_PRO, 'Close', OPEN_SETTINGS],
        text: 'Payment pending',
      },
      'rate-unset': {settings: {hourlyRate: null}, text: 'Not set'},
      'rate-editing': {
        steps: EDIT_RATE,
        isKeyboardOpen: true,
        text: 'Clear rate',
      },
      'rate-cleared': {
        steps: [...EDIT_RATE, 'Clear rate', waitForSheetToClose],
        text: 'Not set',
      },
      'hours-sheet': {
        steps: [OPEN_SETTINGS, /^Hours per workday/],
        isKeyboardOpen: true,
        text: /^A work week/,
      },
      restoring: {
        faults: {'billing.restore': 'hang'},
        steps: RESTORE_PURCHASE,
        text: 'Restore purchase',
      },
      restored: {isPro: true, steps: RESTORE_PURCHASE, text: 'Pro is restored'},
      'nothing-to-restore': {steps: RESTORE_PURCHASE, text: /^No Pro purchase/},
      'store-unavailable': {
        billing: 'unreachable',
        steps: RESTORE_PURCHASE,
        text: /^Can’t reach the store/,
      },
      'appearance-sheet': {steps: [OPEN_SETTINGS, /^Appearance/], text: 'Dark'},
      'language-sheet': {steps: [OPEN_SETTINGS, /^Language/], text: 'Español'},
      disclaimer: {
        steps: [OPEN_SETTINGS, 'Disclaimer'],
        text: /^Results use past/,
      },
      'privacy-policy': {
        steps: [OPEN_SETTINGS, 'Privacy policy'],
        text: /^Last updated/,
      },
      about: {text: 'Version'},
      dark: DARK,
      spanish: {...SPANISH, steps: [openTab('Ajustes')], text: /^Plan /},
    },
  ),

  ...defineStates(
    'paywall',
    {steps: [OPEN_PAYWALL], text: /^Buy for/},
    {
      offer: {},
      'price-loading': {
        faults: {'billing.getPrice': 'hang'},
        text: 'Getting the price…',
      },
      'store-unavailable': {
        billing: 'unreachable',
        text: /^Can’t reach the store/,
      },
      buying: {faults: {'billing.buy': 'hang'}, steps: BUY_PRO},
      pending: {billing: 'pending', steps: BUY_PRO, text: /^Payment pending/},
      cancelled: {
        billing: 'cancelled',
        steps: BUY_PRO,
        text: /^Purchase cancelled/,
      },
      failed: {billing: 'failed', steps: BUY_PRO, text: /didn’t go through/},
      success: {steps: BUY_PRO, text: 'Welcome to Pro'},
      'nothing-to-restore': {
        steps: [OPEN_PAYWALL, 'Restore'],
        text: /^No Pro purchase/,
      },
      'already-pro': {
        steps: [
          OPEN_PAYWALL,
          app =>
            app.page.evaluate(() =>
              window.previewServices.billing.grantPurchase(),
            ),
        ],
        text: 'You have Pro',
      },
      dark: DARK,
      spanish: {...SPANISH, steps: [/Pro$/], text: /^Comprar/},
    },
  ),
};
