import {useMemo} from 'react';
import {
  BENCHMARK_ASSET,
  calculateBenchmarkValue,
} from '@domain/alternativeValues';
import type {Holding} from '@domain/scenarioResult';
import {usePrices} from '../queries/usePrices';

/** Loads the benchmark only once `holding` exists, so it never delays a result. `null` when unavailable. */
export function useBenchmarkValue(holding: Holding | null): number | null {
  const isApplicable =
    holding !== null && holding.asset.symbol !== BENCHMARK_ASSET.symbol;
  const [history] = usePrices(isApplicable ? [BENCHMARK_ASSET] : []).histories;
  return useMemo(
    () =>
      holding && history
        ? calculateBenchmarkValue(holding.simulation, history)
        : null,
    [holding, history],
  );
}
