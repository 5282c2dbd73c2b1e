/** A `YYYY-MM-DD` date with no time zone. String order is date order. */
export type CalendarDate = string;

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export const MS_PER_DAY = 86_400_000;

function padToTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** `toISOString` takes twice as long, and a schedule has up to 2,000 dates. */
function fromUtcTime(timeMs: number): CalendarDate {
  const instant = new Date(timeMs);
  const month = padToTwoDigits(instant.getUTCMonth() + 1);
  const day = padToTwoDigits(instant.getUTCDate());
  return `${instant.getUTCFullYear()}-${month}-${day}`;
}

export function splitDate(date: CalendarDate): DateParts {
  const [year, month, day] = date.split('-').map(Number);
  return {year, month, day};
}

export function countDaysInMonth(year: number, month: number): number {
  return (Date.UTC(year, month) - Date.UTC(year, month - 1)) / MS_PER_DAY;
}

/** A `month` outside 1 to 12 carries into the year. A `day` past the month's end becomes its last day. */
export function buildDate({year, month, day}: DateParts): CalendarDate {
  const clampedDay = Math.min(day, countDaysInMonth(year, month));
  return fromUtcTime(Date.UTC(year, month - 1, clampedDay));
}

/** The date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): CalendarDate {
  return buildDate({
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
  });
}

export function isCalendarDate(text: string): boolean {
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(text) && buildDate(splitDate(text)) === text
  );
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromUtcTime(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** `length` dates, `intervalDays` apart, from `startDate`. */
export function listDatesAtInterval(
  startDate: CalendarDate,
  intervalDays: number,
  length: number,
): CalendarDate[] {
  const startTimeMs = Date.parse(startDate);
  const dates: CalendarDate[] = [];
  for (let index = 0; index < length; index++) {
    dates.push(fromUtcTime(startTimeMs + index * intervalDays * MS_PER_DAY));
  }
  return dates;
}

export function addMonths(
  date: CalendarDate,
  monthCount: number,
): CalendarDate {
  const {year, month, day} = splitDate(date);
  return buildDate({year, month: month + monthCount, day});
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

/** The largest `n` for which `addMonths(from, n)` is on or before `to`. */
export function countMonthsBetween(
  from: CalendarDate,
  to: CalendarDate,
): number {
  const start = splitDate(from);
  const end = splitDate(to);
  const monthCount = (end.year - start.year) * 12 + end.month - start.month;
  return addMonths(from, monthCount) <= to ? monthCount : monthCount - 1;
}

/** 0 is Sunday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}
