import type {SampleAsset} from '../fixtures/types';

/** Returns exact symbol matches, then symbol prefix matches, then name matches. */
export function searchAssets<T extends Pick<SampleAsset, 'symbol' | 'name'>>(
  assets: T[],
  query: string,
): T[] {
  const text = query.trim().toUpperCase();
  return [
    ...new Set([
      ...assets.filter(({symbol}) => symbol === text),
      ...assets.filter(({symbol}) => symbol.startsWith(text)),
      ...assets.filter(({name}) => name.toUpperCase().includes(text)),
    ]),
  ];
}
