import type {CalendarDate} from './calendarDate';
import type {ChartSeries} from './valueSeries';

/** A chart's exact values in a form that is cheap to copy to the UI thread. */
export interface ScrubData {
  /** One string is copied at once, whereas an array is copied element by element. */
  joinedDates: string;
  valueColumns: Float64Array[];
  invested: Float64Array;
  lastIndex: number;
}

export interface ScrubPoint {
  /** The position along the series, from 0 to 1. */
  fraction: number;
  date: CalendarDate;
  values: number[];
  invested: number;
}

const DATE_LENGTH = 'YYYY-MM-DD'.length;

export function buildScrubData({
  dates,
  valueColumns,
  invested,
}: ChartSeries): ScrubData {
  return {
    joinedDates: dates.join(''),
    valueColumns,
    invested,
    lastIndex: dates.length - 1,
  };
}

/** `requestedIndex` is clamped to the series. */
export function readScrubPoint(
  data: ScrubData,
  requestedIndex: number,
): ScrubPoint {
  'worklet';
  const index = Math.min(Math.max(requestedIndex, 0), data.lastIndex);
  return {
    fraction: data.lastIndex === 0 ? 1 : index / data.lastIndex,
    date: data.joinedDates.slice(
      index * DATE_LENGTH,
      (index + 1) * DATE_LENGTH,
    ),
    values: data.valueColumns.map(column => column[index]),
    invested: data.invested[index],
  };
}
