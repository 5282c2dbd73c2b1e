import {useEffect, useEffectEvent, useState} from 'react';
import {useRuntime} from '@context/RuntimeContext';
import {parseShareLink, type ParsedShareLink} from '@domain/shareLink';
import type {FormPrefill} from '@interfaces/routes';
import {ignoreError} from '@utils/ignoreError';
import {closeOpenSheets} from '@utils/openSheets';
import {createOpenFormAction} from '../forms/formNavigation';
import {useRootNavigation} from '../useRootNavigation';

function buildPrefill(link: ParsedShareLink): FormPrefill {
  const {kind, symbols, startDate, endDate, frequency, amount} = link;
  const assets = symbols.map(() => null);
  return {kind, assets, startDate, endDate, frequency, amount, link};
}

/** Opens the share links of a cold or a warm start. A link waits until `isOnboarded`. */
export function useIncomingLinks(isOnboarded: boolean): void {
  const {linkSource} = useRuntime().services;
  const navigation = useRootNavigation();
  const [link, setLink] = useState<ParsedShareLink | null>(null);

  const openForm = useEffectEvent(async (prefill: FormPrefill) => {
    await closeOpenSheets();
    navigation.dispatch(createOpenFormAction(prefill));
  });

  useEffect(() => {
    const handleUrl = (url: string | null): void => {
      const parsedLink = parseShareLink(url ?? '');
      if (parsedLink) {
        setLink(parsedLink);
      }
    };
    linkSource.getInitialUrl().then(handleUrl, ignoreError);
    return linkSource.subscribe(handleUrl);
  }, [linkSource]);

  useEffect(() => {
    if (link && isOnboarded) {
      openForm(buildPrefill(link));
    }
  }, [link, isOnboarded]);
}
