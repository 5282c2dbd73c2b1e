import {countDaysBetween, type CalendarDate} from '@domain/calendarDate';
import {readScrubPoint, type ScrubData} from '@domain/scrubData';
import type {Localizer} from '@i18n/localizer';

const MIN_DAYS_FOR_MONTH_LABELS = 90;

/** The labels of the first, middle and last dates, without repeats. */
export function buildDateLabels(
  dates: CalendarDate[],
  {formatMonthYear, formatMonthDay}: Localizer,
): string[] {
  const lastIndex = dates.length - 1;
  const isLong =
    countDaysBetween(dates[0], dates[lastIndex]) >= MIN_DAYS_FOR_MONTH_LABELS;
  const labels = [0, Math.floor(lastIndex / 2), lastIndex].map(index =>
    isLong ? formatMonthYear(dates[index]) : formatMonthDay(dates[index]),
  );
  return [...new Set(labels)];
}

/** "Jan 2, 2015: AAPL $1,000.00", for a screen reader. */
export function describePoint(
  data: ScrubData,
  index: number,
  lineNames: string[],
  {formatDate, formatMoney}: Localizer,
): string {
  const {date, values} = readScrubPoint(data, index);
  const namedValues = values.map(
    (value, lineIndex) => `${lineNames[lineIndex]} ${formatMoney(value)}`,
  );
  return `${formatDate(date)}: ${namedValues.join(', ')}`;
}
