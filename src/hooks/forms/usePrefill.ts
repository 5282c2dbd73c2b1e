import {useMutation} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';
import {useIsPro, useRuntime} from '@context/RuntimeContext';
import type {Asset} from '@domain/asset';
import {FREE_COMPARE_ASSET_LIMIT} from '@domain/entitlement';
import type {ParsedShareLink} from '@domain/shareLink';
import type {LinkNotice, LinkNoticeState} from '@interfaces/forms';
import type {FormPrefill} from '@interfaces/routes';
import {resolveLinkAssets} from '../links/resolveLinkAssets';
import {useProGate} from '../useProGate';
import type {ScenarioForm} from './useScenarioForm';

/** `proNotice` replaces a `lookupNotice` that needs no action. */
function listNotices(
  lookupNotice: LinkNotice,
  proNotice: LinkNotice | null,
): LinkNotice[] {
  if (proNotice === null) {
    return [lookupNotice];
  }
  return lookupNotice === 'loading' || lookupNotice === 'filled'
    ? [proNotice]
    : [lookupNotice, proNotice];
}

/** Fills `form` each time that `prefill` changes, as far as the user's plan allows. */
export function usePrefill(
  form: ScenarioForm,
  prefill: FormPrefill | undefined,
): LinkNoticeState | null {
  const runtime = useRuntime();
  const isPro = useIsPro();
  const requirePro = useProGate();
  const [proNotice, setProNotice] = useState<LinkNotice | null>(null);
  const [isDismissed, setIsDismissed] = useState(false);
  const lookup = useMutation({
    mutationFn: (link: ParsedShareLink) => resolveLinkAssets(runtime, link),
  });

  /** `onResolved` runs only for the latest lookup, and not after `lookup.reset()`. */
  function lookUpAssets(
    {link}: FormPrefill,
    onResolved: (assets: (Asset | null)[]) => void,
  ): void {
    if (link) {
      lookup.mutate(link, {onSuccess: ({assets}) => onResolved(assets)});
    }
  }

  /** Adds the part of `values` that needs Pro, and keeps the user's edits. */
  function fillProFields(values: FormPrefill): void {
    setProNotice(null);
    form.setValue('kind', values.kind);
    lookUpAssets(values, assets => {
      form.fillEmptySlots(assets);
      form.appendSlots(assets.slice(FREE_COMPARE_ASSET_LIMIT));
    });
  }

  const applyPrefill = useEffectEvent((values: FormPrefill) => {
    lookup.reset();
    setProNotice(null);
    setIsDismissed(false);
    form.fill(values);
    lookUpAssets(values, form.fillEmptySlots);
    if (isPro) {
      return;
    }
    if (values.kind === 'dca') {
      form.setValue('kind', 'lump');
      setProNotice('dcaLocked');
      requirePro(() => fillProFields(values));
    } else if (values.assets.length > FREE_COMPARE_ASSET_LIMIT) {
      form.setValue('assets', values.assets.slice(0, FREE_COMPARE_ASSET_LIMIT));
      setProNotice('assetsLimited');
    }
  });

  useEffect(() => {
    if (prefill) {
      applyPrefill(prefill);
    }
  }, [prefill]);

  if (isDismissed || !prefill?.link) {
    return null;
  }
  return {
    notices: listNotices(
      lookup.data?.notice ?? 'loading',
      isPro ? null : proNotice,
    ),
    dismiss: () => setIsDismissed(true),
    retry: () => lookUpAssets(prefill, form.fillEmptySlots),
    unlockPro: () => requirePro(() => fillProFields(prefill)),
  };
}
