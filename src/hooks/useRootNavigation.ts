import {useNavigation} from '@react-navigation/native';
import type {RootNavigation} from '@interfaces/routes';

/** A tab screen's stack actions bubble up to the root stack. */
export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
