import { useEffect, useState } from 'react';
import { DiaryClosedError } from '@/diary/storage/Diary';

type Job<Value> = (signal: AbortSignal) => Promise<Value>;

/**
 * The result of `job`, and undefined while it runs: never that of an earlier job. Memoise the job.
 * A failure goes to the error screen.
 */
export function useAsync<Value>(job: Job<Value>): Value | undefined {
  const [done, setDone] = useState<{ job: Job<Value>; value: Value }>();
  const [failure, setFailure] = useState<{ error: unknown }>();

  useEffect(() => {
    const run = new AbortController();
    job(run.signal).then(
      (value) => {
        if (!run.signal.aborted) setDone({ job, value });
      },
      (error: unknown) => {
        if (!run.signal.aborted && !(error instanceof DiaryClosedError)) setFailure({ error });
      },
    );
    return () => run.abort();
  }, [job]);

  if (failure) throw failure.error;
  return done?.job === job ? done.value : undefined;
}
