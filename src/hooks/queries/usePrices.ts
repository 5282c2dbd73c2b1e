import {useQueries, type UseQueryResult} from '@tanstack/react-query';
import {min} from 'd3-array';
import {getErrorKind, type ApiErrorKind} from '@api/apiError';
import {useRuntime} from '@context/RuntimeContext';
import type {Asset} from '@domain/asset';
import type {PriceHistory} from '@domain/priceHistory';
import {getPriceQuery, type LoadedPrices} from './priceQuery';

/** Arrays are in the order of the assets, and keep their identity while their content is the same. */
interface PricesState {
  histories: (PriceHistory | null)[];
  /** `null` also for a history that may lack the latest closes. */
  freshHistories: (PriceHistory | null)[];
  errorKinds: (ApiErrorKind | null)[];
  isFetching: boolean;
  oldestFetchedAt: string | undefined;
}

function combineResults(results: UseQueryResult<LoadedPrices>[]): PricesState {
  return {
    histories: results.map(({data}) => data?.history ?? null),
    freshHistories: results.map(({data, error}) =>
      data?.isFresh && !error ? data.history : null,
    ),
    errorKinds: results.map(({data, error}) =>
      error ? getErrorKind(error) : (data?.errorKind ?? null),
    ),
    isFetching: results.some(result => result.isFetching),
    oldestFetchedAt: min(results, ({data}) => data?.fetchedAt),
  };
}

/** `retry` skips the assets whose prices are fresh. */
export function usePrices(assets: Asset[]): PricesState & {retry: () => void} {
  const runtime = useRuntime();
  const queries = assets.map(asset => getPriceQuery(runtime, asset));
  const state = useQueries({queries, combine: combineResults});
  return {
    ...state,
    retry: () =>
      queries.forEach(({queryKey}) =>
        runtime.queryClient.refetchQueries(
          {queryKey, stale: true},
          {cancelRefetch: false},
        ),
      ),
  };
}
