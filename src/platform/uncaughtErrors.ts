/** Takes the errors that would otherwise close the app. A developer still gets the red box. */
export function catchUncaught(handle: (error: unknown) => void): () => void {
  const usualHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    if (isFatal) handle(error);
    if (!isFatal || __DEV__) usualHandler(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(usualHandler);
}
