import type {Runtime} from '@context/runtime';
import type {Asset} from '@domain/asset';
import type {ParsedShareLink} from '@domain/shareLink';
import type {LinkNotice} from '@interfaces/forms';
import {findAssetBySymbol} from '../queries/assetQueries';

interface LinkAssets {
  /** In the order of the link's symbols. */
  assets: (Asset | null)[];
  notice: LinkNotice;
}

/** Never rejects: an asset that is not found is `null`, and `notice` gives the cause. */
export async function resolveLinkAssets(
  runtime: Runtime,
  {symbols, amount, hasInvalidParameter}: ParsedShareLink,
): Promise<LinkAssets> {
  const lookups = await Promise.allSettled(
    symbols.map(symbol => (symbol ? findAssetBySymbol(runtime, symbol) : null)),
  );
  const assets = lookups.map(lookup =>
    lookup.status === 'fulfilled' ? lookup.value : null,
  );
  if (lookups.some(lookup => lookup.status === 'rejected')) {
    return {assets, notice: 'lookupFailed'};
  }
  if (hasInvalidParameter || assets.includes(null)) {
    return {assets, notice: 'invalid'};
  }
  return {assets, notice: amount === null ? 'amountHidden' : 'filled'};
}
