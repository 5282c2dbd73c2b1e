import type {components} from '@api/schema.generated';
import {buildDailyRows, type DailyRow, filterRows} from '../fixtures/dailyRows';
import exchangeRates from '../fixtures/exchangeRates.json';
import {decodeSeries, SAMPLE_SERIES} from '../fixtures/sampleSeries';
import type {RawHistory} from '../fixtures/types';
import {createErrorResponse} from './errorResponse';
import {getProviderId} from './providerId';
import {searchAssets} from './searchAssets';

type Schemas = components['schemas'];
type Asset = Schemas['Asset'];

const MAX_BATCH_SIZE = 100;

type AssetFields = Pick<Asset, 'symbol'> &
  Partial<Pick<Asset, 'name' | 'shortName' | 'type'>>;

interface FakeHistory extends AssetFields, RawHistory {
  isStale?: boolean;
  fetchedAt?: string;
}

export interface FakeApiOptions {
  /** Each is passed to `setHistory`. */
  histories?: FakeHistory[];
  /** Overrides the sample exchange rates. */
  unitsPerUsd?: Record<string, number>;
}

export interface FakeApi {
  (request: Request): Promise<Response>;
  /** Adds an asset, or replaces the prices of a known one and keeps its names. */
  setHistory(history: FakeHistory): void;
  /** The usage events received so far, without repeated ids. */
  getEvents(): Schemas['UsageEvent'][];
}

export function createAsset(
  {symbol, name = symbol, shortName = name, type = 'stock'}: AssetFields,
  earliestDate: string,
): Asset {
  const providerId = getProviderId({symbol, type});
  return {
    symbol,
    name,
    shortName,
    type,
    providerId,
    currency: 'USD',
    earliestDate,
  };
}

/** The body of `GET /prices` for a fresh history. */
export function buildPricesBody(
  {symbol, type}: Asset,
  rows: DailyRow[],
): Schemas['PricesResponse'] {
  return {
    symbol,
    points: rows.map(row => ({
      date: row.date,
      close: row.close / row.laterSplitFactor,
      adjClose: type === 'crypto' ? null : row.adjClose,
    })),
    dividends: rows
      .filter(row => row.divCash > 0)
      .map(row => ({
        exDate: row.date,
        payDate: null,
        amountPerShare: row.divCash / row.laterSplitFactor,
      })),
    isStale: false,
  };
}

/** Serves the sample series through the routes of server/openapi.json. */
export function createFakeApi(options: FakeApiOptions = {}): FakeApi {
  const assets = new Map<string, Asset>();
  const historyLoaders = new Map<string, () => FakeHistory>();
  const events = new Map<string, Schemas['UsageEvent']>();
  const unitsPerUsd = new Map(
    Object.entries({...exchangeRates.unitsPerUsd, ...options.unitsPerUsd}),
  );

  for (const series of SAMPLE_SERIES) {
    const {symbol} = series;
    assets.set(symbol, createAsset(series, series.firstDate));
    historyLoaders.set(symbol, () => ({symbol, ...decodeSeries(series)}));
  }
  options.histories?.forEach(setHistory);

  function setHistory(history: FakeHistory): void {
    const {symbol, closes} = history;
    const [earliestDate] = Object.keys(closes).sort();
    assets.set(
      symbol,
      createAsset({...assets.get(symbol), ...history}, earliestDate),
    );
    historyLoaders.set(symbol, () => history);
  }

  function getPrices(query: URLSearchParams): Response {
    const symbol = query.get('symbol')?.toUpperCase() ?? '';
    const history = historyLoaders.get(symbol)?.();
    if (!history) {
      return createErrorResponse(404, `unknown symbol "${symbol}"`);
    }
    const rows = filterRows(
      buildDailyRows(history),
      query.get('from'),
      query.get('to'),
    );
    return Response.json({
      ...buildPricesBody(assets.get(symbol)!, rows),
      isStale: history.isStale ?? false,
      fetchedAt: history.fetchedAt,
    } satisfies Schemas['PricesResponse']);
  }

  function getExchangeRate(query: URLSearchParams): Response {
    const fromRate = unitsPerUsd.get(query.get('from') ?? '');
    const toRate = unitsPerUsd.get(query.get('to') ?? '');
    if (!fromRate || !toRate) {
      return createErrorResponse(404, `no exchange rate for ${query}`);
    }
    return Response.json({
      rate: toRate / fromRate,
      asOf: exchangeRates.asOf,
    } satisfies Schemas['FxResponse']);
  }

  function storeEvents(batch: Schemas['EventBatch']): Response {
    if (batch.events.length > MAX_BATCH_SIZE) {
      return createErrorResponse(
        413,
        `events has over ${MAX_BATCH_SIZE} items`,
      );
    }
    batch.events.forEach(event => events.set(event.id, event));
    return new Response(null, {status: 204});
  }

  async function handleRequest(request: Request): Promise<Response> {
    const {pathname, searchParams: query} = new URL(request.url);
    const route = `${request.method} ${pathname}`;
    switch (route) {
      case 'GET /assets':
        return Response.json(
          searchAssets([...assets.values()], query.get('q') ?? ''),
        );
      case 'GET /prices':
        return getPrices(query);
      case 'GET /fx':
        return getExchangeRate(query);
      case 'POST /events':
        return storeEvents(await request.json());
      case 'GET /health':
      case 'HEAD /health':
        return new Response();
      default:
        return createErrorResponse(404, `unknown route "${route}"`);
    }
  }

  return Object.assign(handleRequest, {
    setHistory,
    getEvents: () => [...events.values()],
  });
}
