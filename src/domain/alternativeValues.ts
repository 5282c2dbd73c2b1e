import {bisectLeft, bisectRight} from 'd3-array';
import type {Asset} from './asset';
import {addMonths} from './calendarDate';
import {
  getLastDate,
  isCloseCurrent,
  truncateHistory,
  type PriceHistory,
} from './priceHistory';
import {simulatePurchases, type Simulation} from './simulation';

export const BENCHMARK_ASSET: Asset = {
  symbol: 'SPY',
  name: 'SPDR S&P 500 ETF',
  shortName: 'S&P 500 ETF',
  type: 'etf',
  providerId: 'SPY',
  currency: 'USD',
  earliestDate: '1993-01-29',
};

interface ValueRange {
  min: number;
  max: number;
}

const SENSITIVITY_WINDOW_MONTHS = 6;

/** The current value with each dividend reinvested at its ex-date's close. `null` without dividends. */
export function calculateReinvestedValue({
  history,
  dividendPayments,
  units,
  latestClose,
}: Simulation): number | null {
  if (dividendPayments.length === 0) {
    return null;
  }
  let reinvestedUnits = 0;
  for (const payment of dividendPayments) {
    const close = history.closes[bisectLeft(history.dates, payment.exDate)];
    const cash = (payment.units + reinvestedUnits) * payment.amountPerShare;
    reinvestedUnits += cash / close;
  }
  return (units + reinvestedUnits) * latestClose;
}

/** The same purchases in the benchmark, valued on the same date. `null` when it lacks those dates. */
export function calculateBenchmarkValue(
  {purchases, amountPerPurchase, valuationDate}: Simulation,
  benchmarkHistory: PriceHistory,
): number | null {
  const dates = purchases.map(purchase => purchase.date);
  if (dates[0] < benchmarkHistory.dates[0]) {
    return null;
  }
  const history = truncateHistory(benchmarkHistory, valuationDate);
  const lastCloseDate = getLastDate(history);
  if (
    lastCloseDate < getLastDate({dates}) ||
    !isCloseCurrent(lastCloseDate, valuationDate)
  ) {
    return null;
  }
  return simulatePurchases(history, dates, amountPerPurchase).currentValue;
}

/** The current value of the whole invested total, bought on the first purchase date. */
export function calculateLumpSumValue({
  history,
  purchases,
  invested,
}: Simulation): number {
  return simulatePurchases(history, [purchases[0].date], invested).currentValue;
}

/**
 * The range of a lump sum's current value over the trading days within six months of its
 * start date. `null` when there are fewer than two.
 */
export function calculateStartDateSensitivity({
  history,
  purchases,
  invested,
  latestClose,
}: Simulation): ValueRange | null {
  const startDate = purchases[0].scheduledDate;
  const closes = history.closes.slice(
    bisectLeft(history.dates, addMonths(startDate, -SENSITIVITY_WINDOW_MONTHS)),
    bisectRight(history.dates, addMonths(startDate, SENSITIVITY_WINDOW_MONTHS)),
  );
  if (closes.length < 2) {
    return null;
  }
  return {
    min: (invested / Math.max(...closes)) * latestClose,
    max: (invested / Math.min(...closes)) * latestClose,
  };
}
