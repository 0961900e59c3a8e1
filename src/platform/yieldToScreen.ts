import { lifecycle } from './lifecycle';

const WORK_MS = 10;
let lastPause = 0;

export async function yieldToScreen(): Promise<void> {
  // Out of sight there is nothing to draw, and timers are paused or slowed.
  if (lifecycle.phase() !== 'active' || performance.now() - lastPause < WORK_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  lastPause = performance.now();
}
