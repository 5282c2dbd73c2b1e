import type {SampleAsset} from '../fixtures/types';

/** Tiingo's ticker for an asset: `AAPL`, or `btcusd` for `BTC-USD`. */
export function getProviderId({
  symbol,
  type,
}: Pick<SampleAsset, 'symbol' | 'type'>): string {
  return type === 'crypto' ? symbol.replace('-', '').toLowerCase() : symbol;
}
