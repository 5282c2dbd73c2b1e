import {bisectLeft} from 'd3-array';
import {addDays, type CalendarDate} from './calendarDate';
import {getLastDate, isCloseCurrent} from './priceHistory';
import type {ChartSeries} from './valueSeries';

export const CHART_RANGES = ['oneYear', 'fiveYears', 'max'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const RANGE_DAYS = {oneYear: 365, fiveYears: 1826};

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
