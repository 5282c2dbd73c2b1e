/** Passes a function to a modal screen, since route parameters must be serialisable. */
export interface CallbackSlot<Value> {
  set(callback: ((value: Value) => void) | null): void;
  /** Calls the callback at most once. */
  invoke(value: Value): void;
}

export function createCallbackSlot<Value>(): CallbackSlot<Value> {
  let storedCallback: ((value: Value) => void) | null = null;
  return {
    set: callback => {
      storedCallback = callback;
    },
    invoke: value => {
      const callback = storedCallback;
      storedCallback = null;
      callback?.(value);
    },
  };
}
