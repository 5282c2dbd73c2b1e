import {Platform, Settings} from 'react-native';

const FALLBACK_LOCALE = 'en-US';

/** Captures the language with its script, and the region, of a BCP 47 tag. */
const LANGUAGE_AND_REGION =
  /^([a-z]{2,3}(?:-[A-Z][a-z]{3})?)(?:-([A-Z]{2}|\d{3}))?(?:-|$)/;

/** iOS stores US English with the region Germany as `en_US@rg=dezzzz`. Hermes drops the `@` suffix. */
function readRegionOverride(): string | undefined {
  if (Platform.OS !== 'ios') {
    return undefined;
  }
  const appleLocale = String(Settings.get('AppleLocale'));
  return /[@;]rg=([a-z]{2})/i.exec(appleLocale)?.[1].toUpperCase();
}

/** Omits Unicode extensions, such as Android's regional preferences in `en-US-u-fw-mon`. */
export function readDeviceLocale(): string {
  const {locale} = new Intl.DateTimeFormat().resolvedOptions();
  const [, language, defaultRegion] = LANGUAGE_AND_REGION.exec(locale) ?? [];
  if (!language || language === 'und') {
    return FALLBACK_LOCALE;
  }
  const region = readRegionOverride() ?? defaultRegion;
  return region ? `${language}-${region}` : language;
}
