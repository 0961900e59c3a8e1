import { MINUTE_MS } from '@/domain/time/wallClock';
import type { Ports } from '@/ports';

export const PASSCODE_LENGTH = 6;

const LOCK_AFTER_MS = 2 * MINUTE_MS;
const FREE_TRIES = 5;
const FIRST_DELAY_MS = 30_000;
const LONGEST_DELAY_MS = 15 * MINUTE_MS;

export const delayAfter = (wrongTries: number) =>
  wrongTries < FREE_TRIES
    ? 0
    : Math.min(FIRST_DELAY_MS * 2 ** (wrongTries - FREE_TRIES), LONGEST_DELAY_MS);

interface Reactions {
  /** Always comes before the `onPresence` of the same return. */
  onAwayTooLong(): void;
  onPresence(inFront: boolean): void;
}

/** Times each stay in the background. Returns a way to stop. */
export function watchAbsence(
  { clock, lifecycle }: Pick<Ports, 'clock' | 'lifecycle'>,
  { onAwayTooLong, onPresence }: Reactions,
) {
  const readClocks = () => ({ wall: clock.now().at, monotonic: clock.monotonic() });
  let left = lifecycle.phase() === 'background' ? readClocks() : null;

  function check() {
    if (!left) return;
    const now = readClocks();
    // The monotonic clock stops in sleep, and the wall clock can be set, so neither is enough.
    const away = Math.max(now.wall - left.wall, now.monotonic - left.monotonic);
    if (away >= LOCK_AFTER_MS || now.wall < left.wall) onAwayTooLong();
  }

  // Where timers run in the background, the key goes without waiting for the return.
  const stopTicks = clock.onTick(check);
  const stopPhases = lifecycle.onChange((phase) => {
    check();
    if (phase === 'background') left ??= readClocks();
    if (phase === 'active') left = null;
    onPresence(phase === 'active');
  });
  return () => {
    stopTicks();
    stopPhases();
  };
}
