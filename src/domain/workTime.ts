import {roundToCents} from './money';

type WorkTimeUnit = 'hours' | 'days' | 'weeks' | 'years';

/** The size of a gain or a loss as time at work. Never negative. */
export interface WorkTime {
  days: number;
  /** The largest unit of which there is at least one; hours under one day. */
  unit: WorkTimeUnit;
  unitCount: number;
}

const DAYS_PER_WEEK = 5;
const DAYS_PER_YEAR = 260;
const SIGNIFICANT_DIGITS = 12;

const BUCKETS = [
  {name: 'overDecade', minDays: DAYS_PER_YEAR * 10},
  {name: 'overYear', minDays: DAYS_PER_YEAR},
  {name: 'overMonth', minDays: DAYS_PER_YEAR / 12},
  {name: 'overWeek', minDays: DAYS_PER_WEEK},
  {name: 'overDay', minDays: 1},
] as const;

type WorkTimeBucket = (typeof BUCKETS)[number]['name'] | 'underDay';

export function calculateWorkTime(
  gainUsd: number,
  hourlyRateUsd: number,
  hoursPerDay: number,
): WorkTime {
  const hours = roundToCents(Math.abs(gainUsd)) / hourlyRateUsd;
  // Rounded, so that floating-point error cannot put an exact week under one week.
  const days = Number((hours / hoursPerDay).toPrecision(SIGNIFICANT_DIGITS));
  if (days >= DAYS_PER_YEAR) {
    return {days, unit: 'years', unitCount: days / DAYS_PER_YEAR};
  }
  if (days >= DAYS_PER_WEEK) {
    return {days, unit: 'weeks', unitCount: days / DAYS_PER_WEEK};
  }
  if (days >= 1) {
    return {days, unit: 'days', unitCount: days};
  }
  return {days, unit: 'hours', unitCount: hours};
}

/** A range wide enough that a gain beside it does not reveal the hourly rate. */
export function getWorkTimeBucket({days}: WorkTime): WorkTimeBucket {
  return BUCKETS.find(({minDays}) => days >= minDays)?.name ?? 'underDay';
}
