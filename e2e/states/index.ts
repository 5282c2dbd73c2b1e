import {FORM_STATES} from './formStates';
import {
  RESULT_STATES,
  SHARE_CAPTURE_STATES,
  SHARE_CARD_STATES,
} from './resultStates';
import {SAVED_STATES} from './savedStates';
import type {ScreenStates} from './screenState';
import {SETTINGS_STATES} from './settingsStates';
import {STARTUP_STATES} from './startupStates';

/** Keyed by `<screen>-<state>`. */
export const ALL_STATES: ScreenStates = {
  ...STARTUP_STATES,
  ...FORM_STATES,
  ...RESULT_STATES,
  ...SHARE_CARD_STATES,
  ...SHARE_CAPTURE_STATES,
  ...SAVED_STATES,
  ...SETTINGS_STATES,
};

/** At least one state of every screen and sheet. */
export const MAIN_STATES: ScreenStates = Object.fromEntries(
  [
    'startup-storage-failed',
    'onboarding-empty',
    'onboarding-currency-sheet',
    'calculate-link',
    'calculate-dca',
    'calculate-date-before-data',
    'calculate-year-sheet',
    'calculate-month-sheet',
    'calculate-day-sheet',
    'picker-results',
    'compare-two-assets',
    'compare-five-assets',
    'result-gain',
    'result-gain-footer',
    'result-dca',
    'result-cached',
    'result-needs-connection',
    'details-lump',
    'comparison-five-assets',
    'share-lump',
    'saved-list',
    'saved-empty',
    'saved-menu',
    'saved-rename',
    'saved-undo',
    'settings-free',
    'settings-rate-editing',
    'settings-hours-sheet',
    'settings-appearance-sheet',
    'settings-privacy-policy',
    'paywall-offer',
  ].map(name => [name, ALL_STATES[name]]),
);
