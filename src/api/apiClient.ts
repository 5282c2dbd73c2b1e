import createClient from 'openapi-fetch';
import type {Asset} from '@domain/asset';
import type {Currency} from '@domain/currency';
import type {UsageEvent} from '@domain/usageEvent';
import type {SendRequest} from '@interfaces/services';
import {ApiError, createStatusError} from './apiError';
import {parsePriceResponse, type FetchedPrices} from './priceResponse';
import type {components, paths} from './schema.generated';

/** `getErrorKind` classifies every rejection. */
export interface ApiClient {
  /** An empty `query` returns popular assets. */
  searchAssets(query: string): Promise<Asset[]>;
  fetchPrices(symbol: string): Promise<FetchedPrices>;
  /** USD for one unit of `currency`. */
  fetchUsdRate(currency: Currency): Promise<number>;
  sendEvents(events: UsageEvent[]): Promise<void>;
}

const REQUEST_TIMEOUT_MS = 10_000;

/** The timeout covers the response body too. */
async function sendWithTimeout<Data>(
  send: (signal: AbortSignal) => Promise<{data?: Data; response: Response}>,
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const {data, response} = await send(controller.signal)
    .catch((error: unknown) => {
      if (controller.signal.aborted) {
        throw new ApiError('timeout');
      }
      throw new ApiError(
        error instanceof SyntaxError ? 'server' : 'unreachable',
      );
    })
    .finally(() => clearTimeout(timer));
  if (!response.ok) {
    throw createStatusError(response.status);
  }
  return data as Data;
}

function parseRate({rate}: components['schemas']['FxResponse']): number {
  if (!(Number.isFinite(rate) && rate > 0)) {
    throw new ApiError('server');
  }
  return rate;
}

export function createApiClient(
  baseUrl: string,
  sendRequest: SendRequest,
): ApiClient {
  const client = createClient<paths>({baseUrl, fetch: sendRequest});
  return {
    searchAssets: q =>
      sendWithTimeout(signal =>
        client.GET('/assets', {params: {query: {q}}, signal}),
      ),
    // Without `from` and `to`, every user requests the same cacheable bytes.
    fetchPrices: symbol =>
      sendWithTimeout(signal =>
        client.GET('/prices', {params: {query: {symbol}}, signal}),
      ).then(parsePriceResponse),
    fetchUsdRate: from =>
      sendWithTimeout(signal =>
        client.GET('/fx', {params: {query: {from, to: 'USD'}}, signal}),
      ).then(parseRate),
    sendEvents: events =>
      sendWithTimeout(signal =>
        client.POST('/events', {body: {events}, signal}),
      ),
  };
}
