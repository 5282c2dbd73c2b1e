import {useRuntime} from '@context/RuntimeContext';
import type {ParsedShareLink} from '@domain/shareLink';
import {closeOpenSheets} from '@utils/openSheets';
import {createOpenFormAction} from '../forms/formNavigation';
import {useRootNavigation} from '../useRootNavigation';
import {resolveShareLink} from './resolveShareLink';

/** The returned function opens nothing if `signal` is aborted during the asset lookup. */
export function useOpenShareLink(): (
  link: ParsedShareLink,
  signal?: AbortSignal,
) => Promise<void> {
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  return async (link, signal) => {
    const prefill = await resolveShareLink(runtime, link);
    await closeOpenSheets();
    if (!signal?.aborted) {
      navigation.dispatch(createOpenFormAction(prefill));
    }
  };
}
