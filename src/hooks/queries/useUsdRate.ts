import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Runtime} from '@context/runtime';
import {useRuntime} from '@context/RuntimeContext';
import {readUsdRate, writeUsdRate} from '@db/queries/exchangeRateQueries';
import type {Currency} from '@domain/currency';
import {ignoreError} from '@utils/ignoreError';

async function loadUsdRate(
  {api, services: {cacheStore}}: Runtime,
  currency: Currency,
): Promise<number> {
  try {
    const rate = await api.fetchUsdRate(currency);
    writeUsdRate(cacheStore, currency, rate).catch(ignoreError);
    return rate;
  } catch (error) {
    const cachedRate = await readUsdRate(cacheStore, currency);
    if (cachedRate === null) {
      throw error;
    }
    return cachedRate;
  }
}

/** USD for one unit of `currency`: the latest rate, or else the last one cached. */
export function useUsdRate(
  currency: Currency,
  {isEnabled}: {isEnabled: boolean},
): UseQueryResult<number> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['usdRate', currency],
    queryFn: () => loadUsdRate(runtime, currency),
    enabled: isEnabled,
  });
}
