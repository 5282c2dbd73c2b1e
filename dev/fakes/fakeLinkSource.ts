import type {LinkSource} from '@interfaces/services';
import {createEmitter} from './emitter';

export interface FakeLinkSource extends LinkSource {
  /** Opens a link while the app runs. */
  openUrl(url: string): void;
}

export function createFakeLinkSource(
  initialUrl: string | null = null,
): FakeLinkSource {
  const {subscribe, emit} = createEmitter<string>();
  return {getInitialUrl: async () => initialUrl, subscribe, openUrl: emit};
}
