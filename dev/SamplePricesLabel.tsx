import {QueryClient, useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import type {components} from '@api/schema.generated';
import sampleFund from './fixtures/generator/parameters/SAMPLE.json';

// The label is rendered outside the app's providers.
const queryClient = new QueryClient();

/** The sample fund is fictional, so only an API that serves the sample series lists it. */
async function isServingSamplePrices(apiBaseUrl: string): Promise<boolean> {
  const {symbol} = sampleFund.asset;
  const response = await fetch(`${apiBaseUrl}/assets?q=${symbol}`, {
    cache: 'no-store',
  });
  if (!response.ok) {
    throw new Error(`GET /assets returned status ${response.status}`);
  }
  const assets: components['schemas']['Asset'][] = await response.json();
  return assets.some(asset => asset.symbol === symbol);
}

/** An overlay to render after `App`, as its sibling. */
export function SamplePricesLabel({
  apiBaseUrl,
}: {
  apiBaseUrl: string;
}): ReactElement | null {
  const {data: isVisible} = useQuery(
    {
      queryKey: [apiBaseUrl],
      queryFn: () => isServingSamplePrices(apiBaseUrl),
      networkMode: 'always',
      retry: true,
    },
    queryClient,
  );
  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.label}>
      <Text allowFontScaling={false} style={styles.text}>
        Sample prices
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: initialWindowMetrics?.insets.top ?? 2,
    alignSelf: 'center',
    paddingHorizontal: 7,
    borderRadius: 7,
    backgroundColor: '#5C5A66',
    pointerEvents: 'none',
  },
  text: {
    color: '#FFFFFF',
    fontFamily: 'Inter-Medium',
    fontSize: 9,
    lineHeight: 14,
  },
});
