import { useRef, useState } from 'react';
import { reasonFor } from './useWrite';

/** Runs one job at a time, and keeps the reason if it fails. */
export function useAttempt() {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const isRunning = useRef(false);

  async function attempt(job: () => Promise<unknown>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setFailure(undefined);
    try {
      await job();
    } catch (error) {
      setFailure(reasonFor(error));
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { busy, failure, attempt: (job: () => Promise<unknown>) => void attempt(job) };
}
