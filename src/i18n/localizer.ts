import 'intl-pluralrules';
import {createInstance, type TFunction} from 'i18next';
import type {LanguagePreference} from '@domain/settings';
import {createDateFormatter, type DateFormatter} from './dateFormatter';
import en from './locales/en.json';
import es from './locales/es.json';
import {createNumberFormatter, type NumberFormatter} from './numberFormatter';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export type Language = Exclude<LanguagePreference, 'system'>;

/** Text in the chosen language, with numbers and dates in the formats of the device's region. */
export interface Localizer extends NumberFormatter, DateFormatter {
  t: TFunction;
  language: Language;
  region: string;
}

const i18n = createInstance();
i18n.init({
  resources: {en: {translation: en}, es: {translation: es}},
  lng: 'en',
  // React Native renders text as text.
  interpolation: {escapeValue: false},
});

export function createLocalizer(
  preference: LanguagePreference,
  deviceLocale: string,
): Localizer {
  const [deviceLanguage, ...subtags] = deviceLocale.split('-');
  const region =
    subtags.find(subtag => /^([A-Z]{2}|\d{3})$/.test(subtag)) ?? 'US';
  const systemLanguage = deviceLanguage === 'es' ? 'es' : 'en';
  const language = preference === 'system' ? systemLanguage : preference;
  const t = i18n.getFixedT(language);
  return {
    t,
    language,
    region,
    ...createDateFormatter(language, region),
    ...createNumberFormatter(deviceLocale, [
      t('magnitude.thousand'),
      t('magnitude.million'),
      t('magnitude.billion'),
      t('magnitude.trillion'),
    ]),
  };
}
