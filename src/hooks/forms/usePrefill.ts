import {useEffect, useEffectEvent, useState} from 'react';
import {useIsPro, useRuntime} from '@context/RuntimeContext';
import {FREE_COMPARE_ASSET_LIMIT} from '@domain/entitlement';
import {MAX_COMPARE_ASSETS} from '@domain/scenarioInput';
import type {LinkNoticeState} from '@interfaces/forms';
import type {FormPrefill, LinkNotice} from '@interfaces/routes';
import {useOpenShareLink} from '../links/useOpenShareLink';
import {useProGate} from '../useProGate';
import type {ScenarioForm} from './useScenarioForm';

const PRO_NOTICES: LinkNotice[] = ['dcaLocked', 'assetsLimited'];

/** Fills `form` each time that `prefill` changes, as far as the user's plan allows. */
export function usePrefill(
  form: ScenarioForm,
  prefill: FormPrefill | undefined,
): LinkNoticeState | null {
  const {entitlementStore} = useRuntime();
  const isPro = useIsPro();
  const requirePro = useProGate();
  const openLink = useOpenShareLink();
  const [notice, setNotice] = useState<LinkNotice | null>(null);

  /** Adds the part of `values` that needs Pro, and keeps the user's edits. */
  function fillProFields(values: FormPrefill): void {
    if (values.kind === 'dca') {
      form.setValue('kind', 'dca');
    } else {
      const slots = form.values.assets;
      const extraAssets = values.assets
        .slice(FREE_COMPARE_ASSET_LIMIT)
        .filter(asset => !slots.some(slot => slot?.symbol === asset?.symbol));
      form.setValue(
        'assets',
        [...slots, ...extraAssets].slice(0, MAX_COMPARE_ASSETS),
      );
    }
    setNotice(values.source?.notice ?? null);
  }

  const applyPrefill = useEffectEvent((values: FormPrefill) => {
    form.fill(values);
    setNotice(values.source?.notice ?? null);
    if (entitlementStore.getState().entitlement.isPro) {
      return;
    }
    if (values.kind === 'dca') {
      form.setValue('kind', 'lump');
      setNotice('dcaLocked');
      requirePro(() => fillProFields(values));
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
  // A failed lookup comes first, since it leaves the form unusable.
  const shownNotice = linkNotice === 'lookupFailed' ? linkNotice : notice;
  if (isPro && PRO_NOTICES.includes(shownNotice)) {
    return null;
  }
  return {
    notice: shownNotice,
    dismiss: () => setNotice(null),
    retry: () => openLink(link),
    unlockPro: () => requirePro(() => fillProFields(prefill)),
  };
}
