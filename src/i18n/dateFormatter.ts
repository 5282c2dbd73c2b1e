import type {CalendarDate} from '@domain/calendarDate';
import {formatIntlDate} from './intlCache';

export interface DateFormatter {
  /** 0 is Sunday. */
  firstWeekday: number;
  /** "Jan 2, 2015". A worklet. */
  formatDate(date: CalendarDate): string;
  /** "Jan 2015". */
  formatMonthYear(date: CalendarDate): string;
  /** "Jan 2". */
  formatMonthDay(date: CalendarDate): string;
  /** "January". */
  formatLongMonth(date: CalendarDate): string;
  /** "F". */
  formatWeekdayInitial(date: CalendarDate): string;
}

// prettier-ignore
const SUNDAY_FIRST_REGIONS = [
  'BR', 'CA', 'CO', 'DO', 'GT', 'HK', 'HN', 'IL', 'IN', 'JP', 'KR', 'MX',
  'NI', 'PA', 'PE', 'PH', 'PR', 'PY', 'SG', 'SV', 'TW', 'US', 'VE', 'ZA',
];

/** Month names follow `language`, and the order of the fields follows `region`. */
export function createDateFormatter(
  language: string,
  region: string,
): DateFormatter {
  const locale = `${language}-${region}`;
  return {
    firstWeekday: SUNDAY_FIRST_REGIONS.includes(region) ? 0 : 1,
    formatDate: date => {
      'worklet';
      return formatIntlDate(date, locale, {
        year: 'numeric',
        month: 'short',
        day: 'numeric',
      });
    },
    formatMonthYear: date =>
      formatIntlDate(date, locale, {year: 'numeric', month: 'short'}),
    formatMonthDay: date =>
      formatIntlDate(date, locale, {month: 'short', day: 'numeric'}),
    formatLongMonth: date => formatIntlDate(date, locale, {month: 'long'}),
    formatWeekdayInitial: date =>
      formatIntlDate(date, locale, {weekday: 'narrow'}),
  };
}
