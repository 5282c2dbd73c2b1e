import {useEffect, useEffectEvent, useState} from 'react';
import {useRuntime} from '@context/RuntimeContext';
import {FREE_COMPARE_ASSET_LIMIT} from '@domain/entitlement';
import type {LinkNoticeState} from '@interfaces/forms';
import type {FormPrefill, LinkNotice} from '@interfaces/routes';
import {useOpenShareLink} from '../links/useOpenShareLink';
import {useProGate} from '../useProGate';
import type {ScenarioForm} from './useScenarioForm';

/** Fills `form` each time that `prefill` changes, as far as the user's plan allows. */
export function usePrefill(
  form: ScenarioForm,
  prefill: FormPrefill | undefined,
): LinkNoticeState | null {
  const {entitlementStore} = useRuntime();
  const requirePro = useProGate();
  const openLink = useOpenShareLink();
  const [notice, setNotice] = useState<LinkNotice | null>(null);

  function fillCompletely(values: FormPrefill): void {
    form.fill(values);
    setNotice(values.source?.notice ?? null);
  }

  const applyPrefill = useEffectEvent((values: FormPrefill) => {
    fillCompletely(values);
    if (entitlementStore.getState().entitlement.isPro) {
      return;
    }
    if (values.kind === 'dca') {
      form.setValue('kind', 'lump');
      setNotice('dcaLocked');
      requirePro(() => fillCompletely(values));
    } else if (values.assets.length > FREE_COMPARE_ASSET_LIMIT) {
      form.setValue('assets', values.assets.slice(0, FREE_COMPARE_ASSET_LIMIT));
      setNotice('assetsLimited');
    }
  });

  useEffect(() => {
    if (prefill) {
      applyPrefill(prefill);
    }
  }, [prefill]);

  if (notice === null || !prefill?.source) {
    return null;
  }
  const {link, notice: linkNotice} = prefill.source;
  return {
    // A failed lookup comes first, since it leaves the form unusable.
    notice: linkNotice === 'lookupFailed' ? linkNotice : notice,
    dismiss: () => setNotice(null),
    retry: () => openLink(link),
    unlockPro: () => requirePro(() => fillCompletely(prefill)),
  };
}
