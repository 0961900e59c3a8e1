import { useEffect, useState } from 'react';
import { DiaryClosedError } from '@/diary/storage/Diary';
import { usePorts } from './device';

/** `pause` yields to the UI thread, and rejects once the job is replaced or unmounted. */
type Job<Value> = (pause: () => Promise<void>) => Promise<Value>;

/**
 * The result of `job`, and undefined while it runs: never that of an earlier job. Memoise the job.
 * A failure goes to the error screen.
 */
export function useAsync<Value>(job: Job<Value>): Value | undefined {
  const { yieldToScreen } = usePorts();
  const [result, setResult] = useState<{ job: Job<Value>; value: Value }>();
  const [failure, setFailure] = useState<{ error: unknown }>();
  const isComplete = result?.job === job;

  useEffect(() => {
    // Effects run again when a hidden tab becomes visible.
    if (isComplete) return;
    let isCancelled = false;
    async function pause() {
      await yieldToScreen();
      if (isCancelled) throw new Error('The job was cancelled');
    }
    job(pause).then(
      (value) => {
        if (!isCancelled) setResult({ job, value });
      },
      (error: unknown) => {
        if (!isCancelled && !(error instanceof DiaryClosedError)) setFailure({ error });
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [job, isComplete, yieldToScreen]);

  if (failure) throw failure.error;
  return isComplete ? result.value : undefined;
}
