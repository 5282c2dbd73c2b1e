import {bisectLeft} from 'd3-array';
import {addDays, type CalendarDate} from './calendarDate';
import {getLastDate, isCloseCurrent} from './priceHistory';
import type {ChartSeries} from './valueSeries';

export const CHART_RANGES = ['oneYear', 'fiveYears', 'max'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const RANGE_DAYS = {oneYear: 365, fiveYears: 1826};
const MAX_INVESTED_LINE_RATIO = 1.5;

/** A range counts back from `today`, or from the last close when that is not current. */
export function selectChartRange(
  series: ChartSeries,
  range: ChartRange,
  today: CalendarDate,
): ChartSeries {
  if (range === 'max') {
    return series;
  }
  const lastDate = getLastDate(series);
  const rangeEnd = isCloseCurrent(lastDate, today) ? today : lastDate;
  const startIndex = bisectLeft(
    series.dates,
    addDays(rangeEnd, -RANGE_DAYS[range]),
  );
  return {
    dates: series.dates.slice(startIndex),
    valueColumns: series.valueColumns.map(column => column.slice(startIndex)),
    invested: series.invested.slice(startIndex),
  };
}

/**
 * The value columns, then the invested line. That line is left out when the values start and
 * end far above or far below it, because fitting it in would flatten them.
 */
export function listChartColumns({
  valueColumns,
  invested,
}: ChartSeries): Float64Array[] {
  const ratios = [0, invested.length - 1].flatMap(index =>
    valueColumns.map(column => column[index] / invested[index]),
  );
  const isInvestedLineFar =
    Math.min(...ratios) > MAX_INVESTED_LINE_RATIO ||
    Math.max(...ratios) < 1 / MAX_INVESTED_LINE_RATIO;
  return isInvestedLineFar ? valueColumns : [...valueColumns, invested];
}
