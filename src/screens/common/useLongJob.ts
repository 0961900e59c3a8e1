import { useEffect, useRef, useState } from 'react';
import type { OnStep } from '@/diary/backup/backupFile';
import { useAttempt } from './useAttempt';
import { usePorts } from './device';

class Cancelled extends Error {}

/** Work that shows its progress, lets the screen draw, and stops on Cancel or on leaving. */
export function useLongJob() {
  const { yieldToScreen } = usePorts();
  const { busy, failure, attempt } = useAttempt();
  const [progress, setProgress] = useState(0);
  const isCancelled = useRef(false);

  useEffect(() => () => void (isCancelled.current = true), []);

  const onStep: OnStep = async (done) => {
    setProgress(Math.floor(done * 100) / 100);
    await yieldToScreen();
    if (isCancelled.current) throw new Cancelled();
  };

  return {
    busy,
    failure,
    progress,
    cancel: () => void (isCancelled.current = true),
    run: (job: (onStep: OnStep) => Promise<unknown>) =>
      attempt(async () => {
        isCancelled.current = false;
        setProgress(0);
        try {
          await job(onStep);
        } catch (error) {
          if (!(error instanceof Cancelled)) throw error;
        }
      }),
  };
}
