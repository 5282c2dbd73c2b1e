/** Resolves after pending promise callbacks, such as a store's background write. */
export function flushPromises() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Leaves the next call of the method pending. Returns the function that resolves it. */
export function deferNextCall(object, methodName) {
  let resolveCall;
  const promise = new Promise(resolve => {
    resolveCall = resolve;
  });
  jest.spyOn(object, methodName).mockReturnValueOnce(promise);
  return resolveCall;
}
