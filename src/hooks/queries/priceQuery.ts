import type {FetchQueryOptions} from '@tanstack/react-query';
import {getErrorKind, type ApiErrorKind} from '@api/apiError';
import {QUERY_STALE_TIME_MS, type Runtime} from '@context/runtime';
import type {CachedPrices} from '@db/queries/priceCacheQueries';
import type {Asset} from '@domain/asset';

export interface LoadedPrices extends CachedPrices {
  /** False for a copy from the device's cache, or one that the server could not refresh. */
  isFresh: boolean;
  /** Why the device's cache was used. */
  errorKind: ApiErrorKind | null;
}

/** Falls back to the device's cache, and rejects only when that has no history either. */
async function loadPrices(
  {api, priceCache, services}: Runtime,
  asset: Asset,
): Promise<LoadedPrices> {
  try {
    const {history, isStale, fetchedAt} = await api.fetchPrices(asset.symbol);
    const fetchTime = fetchedAt ? new Date(fetchedAt) : services.clock.getNow();
    const prices = {history, fetchedAt: fetchTime.toISOString()};
    priceCache.writePrices(asset, prices);
    return {...prices, isFresh: !isStale, errorKind: null};
  } catch (error) {
    const cachedPrices = await priceCache.readPrices(asset.symbol);
    if (!cachedPrices) {
      throw error;
    }
    return {...cachedPrices, isFresh: false, errorKind: getErrorKind(error)};
  }
}

export function getPriceQuery(
  runtime: Runtime,
  asset: Asset,
): FetchQueryOptions<LoadedPrices> {
  return {
    queryKey: ['prices', asset.symbol],
    queryFn: () => loadPrices(runtime, asset),
    // Anything but fresh prices is fetched again on reconnection and on foreground.
    staleTime: ({state}) => (state.data?.isFresh ? QUERY_STALE_TIME_MS : 0),
  };
}
