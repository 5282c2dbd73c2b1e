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
    {
      settings: {hourlyRate: 50},
      steps: [OPEN_SETTINGS],
      expectedText: 'Free plan',
    },
    {
      free: {},
      pro: {isPro: true, expectedText: 'Everything is unlocked'},
      'payment-pending': {
        billing: 'pending',
        steps: [...BUY_PRO, 'Close', OPEN_SETTINGS],
        expectedText: 'Payment pending',
      },
      'rate-unset': {settings: {hourlyRate: null}, expectedText: 'Not set'},
      'rate-editing': {
        steps: EDIT_RATE,
        isKeyboardOpen: true,
        expectedText: 'Clear rate',
      },
      'rate-cleared': {
        steps: [...EDIT_RATE, 'Clear rate', waitForSheetToClose],
        expectedText: 'Not set',
      },
      'hours-sheet': {
        steps: [OPEN_SETTINGS, /^Hours per workday/],
        isKeyboardOpen: true,
        expectedText: /^A work week/,
      },
      restoring: {
        faults: {'billing.restore': 'hang'},
        steps: RESTORE_PURCHASE,
        expectedText: 'Restore purchase',
      },
      restored: {
        isPro: true,
        steps: RESTORE_PURCHASE,
        expectedText: 'Pro is restored',
      },
      'nothing-to-restore': {
        steps: RESTORE_PURCHASE,
        expectedText: /^No Pro purchase/,
      },
      'store-unavailable': {
        billing: 'unreachable',
        steps: RESTORE_PURCHASE,
        expectedText: /^Can’t reach the store/,
      },
      'appearance-sheet': {
        steps: [OPEN_SETTINGS, /^Appearance/],
        expectedText: 'Dark',
      },
      'language-sheet': {
        steps: [OPEN_SETTINGS, /^Language/],
        expectedText: 'Español',
      },
      disclaimer: {
        steps: [OPEN_SETTINGS, 'Disclaimer'],
        expectedText: /^Results use past/,
      },
      'privacy-policy': {
        steps: [OPEN_SETTINGS, 'Privacy policy'],
        expectedText: /^Last updated/,
      },
      about: {expectedText: 'Version'},
      dark: DARK,
      spanish: {
        ...SPANISH,
        steps: [openTab('Ajustes')],
        expectedText: /^Plan /,
      },
    },
  ),

  ...defineStates(
    'paywall',
    {steps: [OPEN_PAYWALL], expectedText: /^Buy for/},
    {
      offer: {},
      'price-loading': {
        faults: {'billing.getPrice': 'hang'},
        expectedText: 'Getting the price…',
      },
      'store-unavailable': {
        billing: 'unreachable',
        expectedText: /^Can’t reach the store/,
      },
      buying: {faults: {'billing.buy': 'hang'}, steps: BUY_PRO},
      pending: {
        billing: 'pending',
        steps: BUY_PRO,
        expectedText: /^Payment pending/,
      },
      cancelled: {
        billing: 'cancelled',
        steps: BUY_PRO,
        expectedText: /^Purchase cancelled/,
      },
      failed: {
        billing: 'failed',
        steps: BUY_PRO,
        expectedText: /didn’t go through/,
      },
      success: {steps: BUY_PRO, expectedText: 'Welcome to Pro'},
      'nothing-to-restore': {
        steps: [OPEN_PAYWALL, 'Restore'],
        expectedText: /^No Pro purchase/,
      },
      'already-pro': {
        steps: [
          OPEN_PAYWALL,
          app =>
            app.page.evaluate(() =>
              window.previewServices.billing.grantPurchase(),
            ),
        ],
        expectedText: 'You have Pro',
      },
      dark: DARK,
      spanish: {...SPANISH, steps: [/Pro$/], expectedText: /^Comprar/},
    },
  ),
};
