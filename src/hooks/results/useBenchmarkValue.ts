import {useMemo} from 'react';
import {
  BENCHMARK_ASSET,
  calculateBenchmarkValue,
} from '@domain/alternativeValues';
import {getLastDate} from '@domain/priceHistory';
import type {Holding} from '@domain/scenarioResult';
import {usePrices} from '../queries/usePrices';

/** Loads the benchmark only once `holding` exists, so it never delays a result. `null` when unavailable. */
export function useBenchmarkValue(holding: Holding | null): number | null {
  const isApplicable =
    holding !== null && holding.asset.symbol !== BENCHMARK_ASSET.symbol;
  const {
    histories: [history],
    freshHistories: [freshHistory],
  } = usePrices(isApplicable ? [BENCHMARK_ASSET] : []);
  return useMemo(() => {
    if (!holding || !history) {
      return null;
    }
    const {simulation} = holding;
    const isOutdated =
      !freshHistory && getLastDate(history) < simulation.valuationDate;
    return isOutdated ? null : calculateBenchmarkValue(simulation, history);
  }, [holding, history, freshHistory]);
}
