import {
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  listDatesAtInterval,
  type CalendarDate,
} from './calendarDate';

export const FREQUENCIES = ['weekly', 'biweekly', 'monthly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const MAX_PURCHASES = 2000;

export interface Schedule {
  startDate: CalendarDate;
  /** `null` for a single purchase. */
  frequency: Frequency | null;
  /** `null` means today. */
  endDate: CalendarDate | null;
}

const INTERVAL_DAYS = {weekly: 7, biweekly: 14};

/** Counts the purchases scheduled on or before both `endDate` and `cutoffDate`. */
export function countScheduledDates(
  {startDate, frequency, endDate}: Schedule,
  cutoffDate: CalendarDate,
): number {
  const lastDate =
    endDate !== null && endDate < cutoffDate ? endDate : cutoffDate;
  if (lastDate < startDate) {
    return 0;
  }
  if (frequency === null) {
    return 1;
  }
  if (frequency === 'monthly') {
    return countMonthsBetween(startDate, lastDate) + 1;
  }
  const dayCount = countDaysBetween(startDate, lastDate);
  return Math.floor(dayCount / INTERVAL_DAYS[frequency]) + 1;
}

export function listScheduledDates(
  schedule: Schedule,
  cutoffDate: CalendarDate,
): CalendarDate[] {
  const {startDate, frequency} = schedule;
  const length = countScheduledDates(schedule, cutoffDate);
  switch (frequency) {
    case null:
      return length === 0 ? [] : [startDate];
    case 'monthly':
      // Derived from `startDate`, so a short month does not shift later purchases.
      return Array.from({length}, (_, index) => addMonths(startDate, index));
    default:
      return listDatesAtInterval(startDate, INTERVAL_DAYS[frequency], length);
  }
}
