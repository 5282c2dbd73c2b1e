import {isValidHistory, type PriceHistory} from '@domain/priceHistory';
import {ApiError} from './apiError';
import type {components} from './schema.generated';

export interface FetchedPrices {
  history: PriceHistory;
  /** The server could not refresh the history and sent its stored copy. */
  isStale: boolean;
  /** When the server downloaded a stale history. */
  fetchedAt?: string;
}

/** Throws when any row is invalid, so that no result comes from partial data. */
export function parsePriceResponse({
  points,
  dividends,
  isStale,
  fetchedAt,
}: components['schemas']['PricesResponse']): FetchedPrices {
  const history: PriceHistory = {
    dates: points.map(point => point.date),
    closes: points.map(point => point.close),
    dividends: dividends.map(({exDate, amountPerShare}) => ({
      exDate,
      amountPerShare,
    })),
  };
  if (!isValidHistory(history)) {
    throw new ApiError('server');
  }
  return {history, isStale, fetchedAt};
}
