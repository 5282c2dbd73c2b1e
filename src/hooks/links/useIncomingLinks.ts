import {useEffect, useEffectEvent, useState} from 'react';
import {useRuntime} from '@context/RuntimeContext';
import {parseShareLink, type ParsedShareLink} from '@domain/shareLink';
import {ignoreError} from '@utils/ignoreError';
import {useOpenShareLink} from './useOpenShareLink';

/** Opens the share links of a cold or a warm start. A link waits until `isOnboarded`. */
export function useIncomingLinks(isOnboarded: boolean): void {
  const {linkSource} = useRuntime().services;
  const [link, setLink] = useState<ParsedShareLink | null>(null);
  const openLink = useEffectEvent(useOpenShareLink());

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
    const controller = new AbortController();
    if (link && isOnboarded) {
      openLink(link, controller.signal);
    }
    return () => controller.abort();
  }, [link, isOnboarded]);
}
