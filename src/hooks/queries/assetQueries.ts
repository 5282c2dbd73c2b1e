import type {QueryKey} from '@tanstack/react-query';
import type {Runtime} from '@context/runtime';
import {deduplicateAssets, type Asset} from '@domain/asset';

/** An empty `text` gives the popular assets. */
export function getAssetSearchQuery(
  {api}: Runtime,
  text: string,
): {queryKey: QueryKey; queryFn: () => Promise<Asset[]>} {
  return {
    queryKey: ['assetSearch', text.toLowerCase()],
    queryFn: () => api.searchAssets(text),
  };
}

/** The assets that the device knows without the server. */
export async function listLocalAssets({
  recentAssetStore,
  priceCache,
}: Runtime): Promise<Asset[]> {
  return deduplicateAssets([
    ...recentAssetStore.getState().recentAssets,
    ...(await priceCache.listAssets()),
  ]);
}

/** `null` when no asset has `symbol`. Rejects when the server is needed and fails. */
export async function findAssetBySymbol(
  runtime: Runtime,
  symbol: string,
): Promise<Asset | null> {
  const hasSymbol = (asset: Asset): boolean => asset.symbol === symbol;
  const localAsset = (await listLocalAssets(runtime)).find(hasSymbol);
  if (localAsset) {
    return localAsset;
  }
  const matches = await runtime.queryClient.fetchQuery(
    getAssetSearchQuery(runtime, symbol),
  );
  return matches.find(hasSymbol) ?? null;
}
