import {range} from 'd3-array';
import {
  addDays,
  buildDate,
  countDaysInMonth,
  getWeekday,
  splitDate,
  type CalendarDate,
  type DateParts,
} from '@domain/calendarDate';
import type {Localizer} from '@i18n/localizer';

export type DatePartName = keyof DateParts;

export interface DateBounds {
  /** Earlier dates are muted but can be chosen: the form then explains why they are invalid. */
  softMin: CalendarDate | null;
  max: CalendarDate;
}

export interface DateCell {
  label: string;
  /** The date that choosing this cell gives. */
  date: CalendarDate;
  isSelected: boolean;
  isMuted: boolean;
  isDisabled: boolean;
}

/** The year of the provider's oldest prices. */
const FIRST_YEAR = 1960;
const PREFIX_LENGTHS = {
  year: 'YYYY'.length,
  month: 'YYYY-MM'.length,
  day: 'YYYY-MM-DD'.length,
};

export function getPartLabel(
  date: CalendarDate,
  partName: DatePartName,
  {formatLongMonth}: Localizer,
): string {
  return partName === 'month'
    ? formatLongMonth(date)
    : String(splitDate(date)[partName]);
}

export function buildDateCells(
  selectedDate: CalendarDate,
  partName: DatePartName,
  {softMin, max}: DateBounds,
  localizer: Localizer,
): DateCell[] {
  const parts = splitDate(selectedDate);
  const values = {
    year: range(FIRST_YEAR, splitDate(max).year + 1),
    month: range(1, 13),
    day: range(1, countDaysInMonth(parts.year, parts.month) + 1),
  }[partName];
  const getPeriod = (date: CalendarDate): string =>
    date.slice(0, PREFIX_LENGTHS[partName]);

  return values.map(value => {
    const date = buildDate({...parts, [partName]: value});
    return {
      label: getPartLabel(date, partName, localizer),
      date: date > max ? max : date,
      isSelected: value === parts[partName],
      isMuted: softMin !== null && getPeriod(date) < getPeriod(softMin),
      isDisabled: getPeriod(date) > getPeriod(max),
    };
  });
}

interface MonthLayout {
  weekdayLabels: string[];
  /** The number of empty cells before the first day. */
  leadingCellCount: number;
}

export function buildMonthLayout(
  date: CalendarDate,
  {firstWeekday, formatWeekdayInitial}: Localizer,
): MonthLayout {
  const firstDay = buildDate({...splitDate(date), day: 1});
  const leadingCellCount = (getWeekday(firstDay) - firstWeekday + 7) % 7;
  return {
    weekdayLabels: range(7).map(index =>
      formatWeekdayInitial(addDays(firstDay, index - leadingCellCount)),
    ),
    leadingCellCount,
  };
}
