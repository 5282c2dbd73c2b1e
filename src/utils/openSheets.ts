import {durationsMs} from '@constants/layout';

/** The closing animation, and time for the native modal to be dismissed after it. */
const DISMISSAL_DURATION_MS = durationsMs.medium + 100;

const closeHandlers = new Set<() => void>();

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet(close: () => void): () => void {
  closeHandlers.add(close);
  return () => {
    closeHandlers.delete(close);
  };
}

/** A sheet is a native modal, which navigation neither closes nor can present a screen over. */
export async function closeOpenSheets(): Promise<void> {
  if (closeHandlers.size > 0) {
    closeHandlers.forEach(close => close());
    await new Promise<void>(resolve =>
      setTimeout(resolve, DISMISSAL_DURATION_MS),
    );
  }
}
