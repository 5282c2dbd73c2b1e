import {useMemo, useState} from 'react';
import {useStore} from 'zustand';
import {useLocalizer} from '@context/LocalizerContext';
import {useRuntime} from '@context/RuntimeContext';
import {createScenario} from '@domain/scenario';
import {getInputKey, type ScenarioInput} from '@domain/scenarioInput';
import {buildDefaultTitle} from '@i18n/scenarioMessages';
import {useProGate} from '../useProGate';
import type {ScenarioResultState} from './useScenarioResult';

interface SaveScenarioState {
  isSaved: boolean;
  /** The outcome of the last save on this screen. */
  lastOutcome: 'saved' | 'failed' | null;
  save: () => void;
}

export function useSaveScenario(
  input: ScenarioInput,
  {result, fetchedAt}: ScenarioResultState,
): SaveScenarioState {
  const {services, scenarioStore, entitlementStore, snackbarStore, analytics} =
    useRuntime();
  const localizer = useLocalizer();
  const requirePro = useProGate();
  const [lastOutcome, setLastOutcome] =
    useState<SaveScenarioState['lastOutcome']>(null);
  const scenarios = useStore(scenarioStore, state => state.scenarios);
  const isSaved = useMemo(
    () => scenarios.map(getInputKey).includes(getInputKey(input)),
    [scenarios, input],
  );

  async function save(): Promise<void> {
    if (result.status !== 'ready' || !fetchedAt) {
      return;
    }
    const {showMessage, showError} = snackbarStore.getState();
    const draft = {
      title: buildDefaultTitle(input, localizer),
      input,
      leader: result.holdings[0],
      valuedAt: fetchedAt,
    };
    const scenario = createScenario(
      draft,
      services.idGenerator.createUuid(),
      services.clock.getNow(),
    );
    const isLimited = !entitlementStore.getState().entitlement.isPro;
    const outcome = await scenarioStore
      .getState()
      .addScenario(scenario, {isLimited})
      .catch(() => 'failed' as const);

    switch (outcome) {
      case 'added':
        analytics.trackEvent('scenario_saved');
        setLastOutcome('saved');
        showMessage({textKey: 'result.saveSucceeded'});
        break;
      case 'duplicate':
        showMessage({textKey: 'result.alreadySaved'});
        break;
      case 'limitReached':
        requirePro(save);
        break;
      case 'failed':
        setLastOutcome('failed');
        showError('result.saveFailed');
        break;
    }
  }

  return {isSaved, lastOutcome, save};
}
