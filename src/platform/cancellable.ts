/** Rejects as soon as the signal aborts, for work that would otherwise be waited out. */
export function cancellable<Result>(work: Promise<Result>, signal?: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancel = () => reject(new Error('Cancelled'));
    if (signal?.aborted) cancel();
    signal?.addEventListener('abort', cancel);
    work.then(resolve, reject);
  });
}
