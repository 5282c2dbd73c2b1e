import {usePrefetchQuery} from '@tanstack/react-query';
import {useIsPro, useRuntime} from '@context/RuntimeContext';
import type {ScenarioKind} from '@domain/scenarioInput';
import type {LinkNoticeState} from '@interfaces/forms';
import type {FormPrefill} from '@interfaces/routes';
import {usePrefill} from '../forms/usePrefill';
import {useScenarioForm, type ScenarioForm} from '../forms/useScenarioForm';
import {getAssetSearchQuery} from '../queries/assetQueries';
import {useProGate} from '../useProGate';

interface CalculateScreenState {
  form: ScenarioForm;
  linkNotice: LinkNoticeState | null;
  isPro: boolean;
  selectKind: (kind: ScenarioKind) => void;
}

export function useCalculateScreen(
  prefill: FormPrefill | undefined,
): CalculateScreenState {
  const form = useScenarioForm('lump');
  const requirePro = useProGate();
  // The picker's popular assets.
  usePrefetchQuery(getAssetSearchQuery(useRuntime(), ''));

  return {
    form,
    linkNotice: usePrefill(form, prefill),
    isPro: useIsPro(),
    selectKind: kind =>
      kind === 'dca'
        ? requirePro(() => form.setValue('kind', kind))
        : form.setValue('kind', kind),
  };
}
