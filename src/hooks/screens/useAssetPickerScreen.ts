import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {getErrorKind, type ApiErrorKind} from '@api/apiError';
import {useIsOffline, useRuntime} from '@context/RuntimeContext';
import {deduplicateAssets, filterAssets, type Asset} from '@domain/asset';
import {getAssetSearchQuery, listLocalAssets} from '../queries/assetQueries';
import {useDebouncedValue} from '../useDebouncedValue';
import {useRootNavigation} from '../useRootNavigation';

const SEARCH_DELAY_MS = 120;

interface AssetSection {
  name: 'recent' | 'popular' | 'cached' | 'results';
  assets: Asset[];
}

interface AssetPickerScreenState {
  text: string;
  setText: (text: string) => void;
  /** None is empty. */
  sections: AssetSection[];
  isSearching: boolean;
  errorKind: ApiErrorKind | null;
  retry: () => void;
  selectAsset: (asset: Asset) => void;
}

export function useAssetPickerScreen(): AssetPickerScreenState {
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  const isOffline = useIsOffline();
  // A snapshot, so that the list does not reorder while the picker closes.
  const [{recentAssets, recordAssetUse}] = useState(
    runtime.recentAssetStore.getState,
  );
  const [text, setText] = useState('');
  const query = text.trim();
  const debouncedQuery = useDebouncedValue(query, SEARCH_DELAY_MS);

  const search = useQuery({
    ...getAssetSearchQuery(runtime, debouncedQuery),
    placeholderData: keepPreviousData,
  });
  const {data: localAssets = []} = useQuery({
    queryKey: ['localAssets'],
    queryFn: () => listLocalAssets(runtime),
    gcTime: 0,
  });
  const isBrowsing = debouncedQuery === '';
  const offlineErrorKind = isOffline && isBrowsing ? 'unreachable' : null;
  const errorKind = search.error
    ? getErrorKind(search.error)
    : offlineErrorKind;

  function listMatches(): Asset[] {
    const serverAssets = search.data ?? [];
    if (errorKind) {
      return filterAssets(localAssets, debouncedQuery);
    }
    // Until the response arrives, `serverAssets` belongs to the previous query.
    return search.isPlaceholderData
      ? filterAssets(
          deduplicateAssets([...serverAssets, ...localAssets]),
          debouncedQuery,
        )
      : serverAssets;
  }

  const assets = listMatches();
  const recentSymbols = recentAssets.map(asset => asset.symbol);
  const sections: AssetSection[] = isBrowsing
    ? [
        {name: 'recent', assets: recentAssets},
        {
          name: errorKind ? 'cached' : 'popular',
          assets: assets.filter(({symbol}) => !recentSymbols.includes(symbol)),
        },
      ]
    : [{name: 'results', assets}];

  return {
    text,
    setText,
    sections: sections.filter(section => section.assets.length > 0),
    isSearching: search.isFetching || query !== debouncedQuery,
    errorKind,
    retry: search.refetch,
    selectAsset: asset => {
      // A second tap can arrive while the picker closes.
      if (navigation.isFocused()) {
        recordAssetUse(asset);
        runtime.assetPickerCallback.invoke(asset);
        navigation.goBack();
      }
    },
  };
}
