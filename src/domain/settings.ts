import {MS_PER_DAY} from './calendarDate';
import type {Currency} from './currency';

export const APPEARANCES = ['light', 'dark', 'system'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const LANGUAGE_PREFERENCES = ['system', 'en', 'es'] as const;
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

export interface Settings {
  /** In `rateCurrency`. */
  hourlyRate: number | null;
  rateCurrency: Currency;
  hoursPerDay: number;
  analyticsEnabled: boolean;
  onboarded: boolean;
  /** The number of successful results. */
  calcCount: number;
  /** When the app last asked for a store review. */
  ratePromptShownAt: string | null;
  appearance: Appearance;
  language: LanguagePreference;
  isShareAmountHidden: boolean;
  isShareWorkTimeExact: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  hourlyRate: null,
  rateCurrency: 'USD',
  hoursPerDay: 8,
  analyticsEnabled: true,
  onboarded: false,
  calcCount: 0,
  ratePromptShownAt: null,
  appearance: 'light',
  language: 'system',
  isShareAmountHidden: false,
  isShareWorkTimeExact: false,
};

const REVIEW_MIN_CALC_COUNT = 3;
const REVIEW_INTERVAL_MS = 120 * MS_PER_DAY;

export function isAnalyticsAllowed({
  onboarded,
  analyticsEnabled,
}: Settings): boolean {
  return onboarded && analyticsEnabled;
}

export function isReviewPromptDue(
  {calcCount, ratePromptShownAt}: Settings,
  hasJustSaved: boolean,
  now: Date,
): boolean {
  const hasIntervalElapsed =
    ratePromptShownAt === null ||
    now.getTime() - Date.parse(ratePromptShownAt) >= REVIEW_INTERVAL_MS;
  return (
    hasIntervalElapsed && (hasJustSaved || calcCount >= REVIEW_MIN_CALC_COUNT)
  );
}
