import type {CalendarDate} from './calendarDate';
import type {Simulation} from './simulation';

/** One entry for each trading day since the first purchase. */
interface ValueSeries {
  dates: CalendarDate[];
  values: Float64Array;
  invested: Float64Array;
}

/** Several holdings on one date axis. Each column is as long as `dates`. */
export interface ChartSeries {
  dates: CalendarDate[];
  valueColumns: Float64Array[];
  invested: Float64Array;
}

export function buildValueSeries({
  history,
  purchases,
  amountPerPurchase,
}: Simulation): ValueSeries {
  const firstRowIndex = purchases[0].rowIndex;
  const dates = history.dates.slice(firstRowIndex);
  const closes = history.closes.slice(firstRowIndex);
  const values = new Float64Array(dates.length);
  const invested = new Float64Array(dates.length);
  let units = 0;
  for (let index = 0; index < purchases.length; index++) {
    const nextRowIndex = purchases[index + 1]?.rowIndex ?? history.dates.length;
    const start = purchases[index].rowIndex - firstRowIndex;
    const end = nextRowIndex - firstRowIndex;
    units += purchases[index].units;
    invested.fill(amountPerPurchase * (index + 1), start, end);
    for (let dayIndex = start; dayIndex < end; dayIndex++) {
      values[dayIndex] = units * closes[dayIndex];
    }
  }
  return {dates, values, invested};
}

/** The union of two ascending date lists. */
function mergeDates(
  left: CalendarDate[],
  right: CalendarDate[],
): CalendarDate[] {
  const merged: CalendarDate[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    if (left[leftIndex] === right[rightIndex]) {
      merged.push(left[leftIndex++]);
      rightIndex++;
    } else if (left[leftIndex] < right[rightIndex]) {
      merged.push(left[leftIndex++]);
    } else {
      merged.push(right[rightIndex++]);
    }
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}

/** Spreads `column` over `allDates`, a superset of `columnDates`, repeating a value where it has none. */
function alignColumn(
  column: Float64Array,
  columnDates: CalendarDate[],
  allDates: CalendarDate[],
): Float64Array {
  if (columnDates.length === allDates.length) {
    return column;
  }
  const aligned = new Float64Array(allDates.length);
  let columnIndex = 0;
  for (let index = 0; index < allDates.length; index++) {
    if (columnDates[columnIndex + 1] === allDates[index]) {
      columnIndex++;
    }
    aligned[index] = column[columnIndex];
  }
  return aligned;
}

/** Aligns holdings of the same schedule and amount by date, for drawing only. */
export function buildChartSeries(simulations: Simulation[]): ChartSeries {
  const seriesList = simulations.map(buildValueSeries);
  const dates = seriesList.map(series => series.dates).reduce(mergeDates);
  return {
    dates,
    valueColumns: seriesList.map(series =>
      alignColumn(series.values, series.dates, dates),
    ),
    invested: alignColumn(seriesList[0].invested, seriesList[0].dates, dates),
  };
}
