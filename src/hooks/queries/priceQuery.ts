import type {FetchQueryOptions} from '@tanstack/react-query';
import {getErrorKind, type ApiErrorKind} from '@api/apiError';
import {QUERY_STALE_TIME_MS, type Runtime} from '@context/runtime';
import type {CachedPrices} from '@db/queries/priceCacheQueries';
import type {Asset} from '@domain/asset';
import {getLastDate} from '@domain/priceHistory';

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
    const {history, isStale} = await api.fetchPrices(asset.symbol);
    // A stale history is known to have been fresh only on the day of its last close.
    const fetchedAt = isStale
      ? `${getLastDate(history)}T12:00:00.000Z`
      : services.clock.getNow().toISOString();
    const prices = {history, fetchedAt};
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
