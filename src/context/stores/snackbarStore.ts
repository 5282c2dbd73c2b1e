import type {ParseKeys} from 'i18next';
import {createStore, type StoreApi} from 'zustand';

interface SnackbarMessage {
  textKey: ParseKeys;
  action?: {labelKey: ParseKeys; onPress: () => void};
  isError?: boolean;
}

export interface SnackbarState {
  message: SnackbarMessage | null;
  showMessage(message: SnackbarMessage): void;
  showError(textKey: ParseKeys): void;
  dismissMessage(): void;
}

export function createSnackbarStore(): StoreApi<SnackbarState> {
  return createStore<SnackbarState>(set => ({
    message: null,
    showMessage: message => set({message}),
    showError: textKey => set({message: {textKey, isError: true}}),
    dismissMessage: () => set({message: null}),
  }));
}
