import {useRuntime} from '@context/RuntimeContext';
import type {ParsedShareLink} from '@domain/shareLink';
import {createOpenFormAction} from '../forms/formNavigation';
import {useRootNavigation} from '../useRootNavigation';
import {resolveShareLink} from './resolveShareLink';

export function useOpenShareLink(): (link: ParsedShareLink) => Promise<void> {
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  return async link =>
    navigation.dispatch(
      createOpenFormAction(await resolveShareLink(runtime, link)),
    );
}
