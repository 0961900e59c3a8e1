import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { usePorts } from '../common/device';
import { useVault } from './vaultContext';

const LOOK_EVERY_MS = 250;

/** What is left of the delay after wrong codes, such as "30 s" or "1 min 5 s". Null when none. */
export function useWait(): string | null {
  const vault = useVault();
  const { clock } = usePorts();
  const subscribe = useCallback(
    (look: () => void) => {
      const timer = setInterval(look, LOOK_EVERY_MS);
      const stopTicks = clock.onTick(look);
      return () => {
        clearInterval(timer);
        stopTicks();
      };
    },
    [clock],
  );
  const seconds = useSyncExternalStore(subscribe, () => Math.ceil(vault.waitMs() / 1000));

  const isOver = seconds === 0;
  useEffect(() => {
    if (isOver) void vault.noteTimeWaited();
  }, [vault, isOver]);

  if (isOver) return null;
  const parts = [
    seconds >= 60 && `${Math.floor(seconds / 60)} min`,
    seconds % 60 > 0 && `${seconds % 60} s`,
  ];
  return parts.filter(Boolean).join(' ');
}
