import {useEffect} from 'react';
import type {ScenarioInput} from '@domain/scenarioInput';
import type {Holding} from '@domain/scenarioResult';
import {useRootNavigation} from '../useRootNavigation';
import {useScenarioResult} from './useScenarioResult';

/**
 * The result for a screen that opens from a ready Result. Should new prices invalidate it,
 * the screen closes, and the Result explains why.
 */
export function useLoadedHoldings(input: ScenarioInput): Holding[] | null {
  const navigation = useRootNavigation();
  const {result} = useScenarioResult(input);
  const isReady = result.status === 'ready';
  useEffect(() => {
    if (!isReady) {
      navigation.goBack();
    }
  }, [isReady, navigation]);
  return isReady ? result.holdings : null;
}
