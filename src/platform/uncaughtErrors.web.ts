export function catchUncaught(handle: (error: unknown) => void): () => void {
  function listener({ error, filename }: ErrorEvent) {
    // The browser's own warnings and the faults of its extensions arrive here too.
    if (error && filename.startsWith(location.origin)) handle(error);
  }
  addEventListener('error', listener);
  return () => removeEventListener('error', listener);
}
