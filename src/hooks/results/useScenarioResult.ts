import {useMemo} from 'react';
import type {ApiErrorKind} from '@api/apiError';
import {useIsOffline, useToday} from '@context/RuntimeContext';
import type {Asset} from '@domain/asset';
import type {ScenarioInput} from '@domain/scenarioInput';
import {calculateScenario, type ScenarioResult} from '@domain/scenarioResult';
import {usePrices} from '../queries/usePrices';

export interface PriceFailure {
  asset: Asset;
  errorKind: ApiErrorKind;
}

export interface ScenarioResultState {
  result:
    ScenarioResult | {status: 'loading'} | ({status: 'failed'} & PriceFailure);
  /** A request that failed although its asset has a cached history. */
  refreshFailure: PriceFailure | null;
  /** Whether a ready result may lack the latest closes. */
  isFromCache: boolean;
  fetchedAt: string | undefined;
  isFetching: boolean;
  retry: () => void;
}

/** There is a result only when every asset has its whole history. */
export function useScenarioResult(input: ScenarioInput): ScenarioResultState {
  const today = useToday();
  const isOffline = useIsOffline();
  const prices = usePrices(input.assets);
  const {histories, freshHistories, errorKinds} = prices;
  const result = useMemo(
    () =>
      histories.every(history => history !== null)
        ? calculateScenario(input, histories, today)
        : null,
    [input, histories, today],
  );
  const failures = input.assets.flatMap((asset, index) => {
    const errorKind = errorKinds[index];
    return errorKind
      ? [{asset, errorKind, hasHistory: histories[index] !== null}]
      : [];
  });
  const blockingFailure = failures.find(failure => !failure.hasHistory);

  return {
    result: blockingFailure
      ? {status: 'failed', ...blockingFailure}
      : (result ?? {status: 'loading'}),
    refreshFailure:
      failures.find(failure => failure.errorKind !== 'unreachable') ?? null,
    isFromCache: isOffline || freshHistories.includes(null),
    fetchedAt: prices.oldestFetchedAt,
    isFetching: prices.isFetching,
    retry: prices.retry,
  };
}
