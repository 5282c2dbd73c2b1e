import {useIsPro} from '@context/RuntimeContext';
import {MAX_COMPARE_ASSETS, MIN_COMPARE_ASSETS} from '@domain/scenarioInput';
import type {LinkNoticeState} from '@interfaces/forms';
import type {FormPrefill} from '@interfaces/routes';
import {usePrefill} from '../forms/usePrefill';
import {useScenarioForm, type ScenarioForm} from '../forms/useScenarioForm';
import {useProGate} from '../useProGate';

interface CompareScreenState {
  form: ScenarioForm;
  linkNotice: LinkNoticeState | null;
  isPro: boolean;
  canAddAsset: boolean;
  canRemoveAsset: boolean;
  addAsset: () => void;
  removeAsset: (index: number) => void;
}

export function useCompareScreen(
  prefill: FormPrefill | undefined,
): CompareScreenState {
  const form = useScenarioForm('compare');
  const requirePro = useProGate();
  const {assets} = form.values;
  return {
    form,
    linkNotice: usePrefill(form, prefill),
    isPro: useIsPro(),
    canAddAsset: assets.length < MAX_COMPARE_ASSETS,
    canRemoveAsset: assets.length > MIN_COMPARE_ASSETS,
    addAsset: () => requirePro(() => form.pickAsset(assets.length)),
    removeAsset: removedIndex =>
      form.setValue(
        'assets',
        assets.filter((_, index) => index !== removedIndex),
      ),
  };
}
