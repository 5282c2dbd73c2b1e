import {bisectRight} from 'd3-array';
import {
  countDaysBetween,
  isCalendarDate,
  type CalendarDate,
} from './calendarDate';

export interface Dividend {
  exDate: CalendarDate;
  amountPerShare: number;
}

/**
 * An asset's whole history, in ascending date order, with at least one row.
 * Closes and dividends are in USD and adjusted for splits to today's shares.
 */
export interface PriceHistory {
  dates: CalendarDate[];
  closes: number[];
  dividends: Dividend[];
}

const MAX_CURRENT_CLOSE_AGE_DAYS = 5;

function hasValidRows({dates, closes}: PriceHistory): boolean {
  let previousDate = '';
  for (let index = 0; index < dates.length; index++) {
    const date = dates[index];
    const close = closes[index];
    if (!(date > previousDate && typeof close === 'number' && close > 0)) {
      return false;
    }
    previousDate = date;
  }
  return true;
}

function hasValidDividends({dividends}: PriceHistory): boolean {
  return dividends.every(
    ({exDate, amountPerShare}, index) =>
      exDate >= (dividends[index - 1]?.exDate ?? '') &&
      Number.isFinite(amountPerShare) &&
      amountPerShare >= 0,
  );
}

export function isValidHistory(history: PriceHistory): boolean {
  return (
    history.dates.length === history.closes.length &&
    isCalendarDate(history.dates[0]) &&
    isCalendarDate(getLastDate(history)) &&
    hasValidRows(history) &&
    hasValidDividends(history)
  );
}

export function getLastDate({dates}: {dates: CalendarDate[]}): CalendarDate {
  return dates[dates.length - 1];
}

/** Whether a close of `closeDate` can stand for the price on `date`, across a weekend and holidays. */
export function isCloseCurrent(
  closeDate: CalendarDate,
  date: CalendarDate,
): boolean {
  return countDaysBetween(closeDate, date) <= MAX_CURRENT_CLOSE_AGE_DAYS;
}

/**
 * One date to label several last closes: the oldest that is current on `date`, or else the
 * newest. An older one belongs to a delisted or outdated asset, which needs its own label.
 */
export function findAsOfDate(
  closeDates: CalendarDate[],
  date: CalendarDate,
): CalendarDate {
  const dates = [...closeDates].sort();
  return (
    dates.find(closeDate => isCloseCurrent(closeDate, date)) ??
    getLastDate({dates})
  );
}

/** The part of `history` on or before `lastDate`. */
export function truncateHistory(
  history: PriceHistory,
  lastDate: CalendarDate,
): PriceHistory {
  const rowCount = bisectRight(history.dates, lastDate);
  return {
    dates: history.dates.slice(0, rowCount),
    closes: history.closes.slice(0, rowCount),
    dividends: history.dividends.filter(({exDate}) => exDate <= lastDate),
  };
}
