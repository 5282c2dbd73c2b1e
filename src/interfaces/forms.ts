import type {Currency} from '@domain/currency';

/** What a text input needs from its form. */
export interface TextFieldState {
  text: string;
  errorMessage: string | null;
  onChangeText: (text: string) => void;
}

export interface HourlyRateFormState {
  rateField: TextFieldState;
  /** The rate as understood, or `null` while the text is empty or invalid. */
  rate: number | null;
  currency: Currency;
  setCurrency: (currency: Currency) => void;
}

/** A sheet that edits one setting. */
interface SheetEditor {
  isOpen: boolean;
  open: () => void;
  close: () => void;
  save: () => void;
}

export interface TextEditor extends SheetEditor {
  field: TextFieldState;
}

export interface HourlyRateEditor extends SheetEditor {
  form: HourlyRateFormState;
  /** `null` when no rate is set. */
  clear: (() => void) | null;
}

export type LinkNotice =
  | 'loading'
  | 'filled'
  | 'amountHidden'
  | 'invalid'
  | 'lookupFailed'
  | 'assetsLimited'
  | 'dcaLocked';

/** The notices above a form that a share link filled. */
export interface LinkNoticeState {
  notices: LinkNotice[];
  dismiss: () => void;
  retry: () => void;
  unlockPro: () => void;
}
