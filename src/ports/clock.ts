import type { Now } from '@/domain/time/wallClock';

export interface Clock {
  now(): Now;
  /** Milliseconds from some fixed point. The person cannot set it, but it may stop in sleep. */
  monotonic(): number;
  /** Calls back as each minute begins, and when the time or zone may have jumped. */
  onTick(listener: () => void): () => void;
}
