import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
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

/** Derived from `startDate`, so a short month does not shift later purchases. */
function getScheduledDate(
  {startDate, frequency}: Schedule,
  index: number,
): CalendarDate {
  if (frequency === null) {
    return startDate;
  }
  return frequency === 'monthly'
    ? addMonths(startDate, index)
    : addDays(startDate, index * INTERVAL_DAYS[frequency]);
}

export function listScheduledDates(
  schedule: Schedule,
  cutoffDate: CalendarDate,
): CalendarDate[] {
  const length = countScheduledDates(schedule, cutoffDate);
  return Array.from({length}, (_, index) => getScheduledDate(schedule, index));
}
