import type {CalendarDate} from './calendarDate';

export const ASSET_TYPES = ['stock', 'etf', 'crypto'] as const;
export type AssetType = (typeof ASSET_TYPES)[number];

export interface Asset {
  symbol: string;
  name: string;
  /** The name used in sentences: "Apple" for "Apple Inc.". */
  shortName: string;
  type: AssetType;
  providerId: string;
  currency: string;
  earliestDate: CalendarDate;
}

const MAX_RECENT_ASSETS = 8;

/** The symbol without a crypto asset's `-USD` suffix. */
export function getTicker({symbol, type}: Asset): string {
  return type === 'crypto' ? symbol.replace(/-USD$/, '') : symbol;
}

/** Tickers, or full symbols when two would be equal, as for Bitcoin and the ETF `BTC`. */
export function listChartLabels(assets: Asset[]): string[] {
  const tickers = assets.map(getTicker);
  return new Set(tickers).size === tickers.length
    ? tickers
    : assets.map(asset => asset.symbol);
}

/** Keeps the first asset of each symbol. */
export function deduplicateAssets(assets: Asset[]): Asset[] {
  const symbols = assets.map(asset => asset.symbol);
  return assets.filter(({symbol}, index) => symbols.indexOf(symbol) === index);
}

export function addRecentAsset(recentAssets: Asset[], asset: Asset): Asset[] {
  return deduplicateAssets([asset, ...recentAssets]).slice(
    0,
    MAX_RECENT_ASSETS,
  );
}

function toSearchKey(text: string): string {
  return text.toLowerCase().replace(/[\s.,/$&'’-]/g, '');
}

/** Matches symbols and names, ignoring letter case, spaces and punctuation. */
export function filterAssets(assets: Asset[], query: string): Asset[] {
  const queryKey = toSearchKey(query);
  return assets.filter(({symbol, name, shortName}) =>
    [symbol, name, shortName].some(text =>
      toSearchKey(text).includes(queryKey),
    ),
  );
}
