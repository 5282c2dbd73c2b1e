type IntlFormat = Intl.NumberFormat | Intl.DateTimeFormat;

declare global {
  var intlFormatCache: Map<string, IntlFormat> | undefined;
}

/**
 * Creating a format is slow. The cache is a global so that the UI thread's runtime has its
 * own: an Intl object cannot be copied between runtimes.
 */
function getCachedFormat<Format extends IntlFormat>(
  key: string,
  createFormat: () => Format,
): Format {
  'worklet';
  const cache = (globalThis.intlFormatCache ??= new Map());
  if (!cache.has(key)) {
    cache.set(key, createFormat());
  }
  return cache.get(key) as Format;
}

export function formatIntlNumber(
  value: number,
  locale: string,
  options: Intl.NumberFormatOptions,
): string {
  'worklet';
  // iOS rounds a tie to even and Android away from zero, so no value is left exactly on a tie.
  const adjustedValue = value * (1 + Number.EPSILON);
  const key = `number:${locale}:${JSON.stringify(options)}`;
  return getCachedFormat(
    key,
    () => new Intl.NumberFormat(locale, options),
  ).format(adjustedValue);
}

/** Formats a `YYYY-MM-DD` date as that same day in every time zone. */
export function formatIntlDate(
  date: string,
  locale: string,
  options: Intl.DateTimeFormatOptions,
): string {
  'worklet';
  const key = `date:${locale}:${JSON.stringify(options)}`;
  return getCachedFormat(
    key,
    () =>
      new Intl.DateTimeFormat(locale, {
        ...options,
        calendar: 'gregory',
        timeZone: 'UTC',
      }),
  ).format(Date.parse(date));
}
