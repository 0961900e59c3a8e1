import type { AppPhase } from '@/ports/lifecycle';

export function fakeLifecycle() {
  let phase: AppPhase = 'active';
  const listeners = new Set<(phase: AppPhase) => void>();
  return {
    phase: () => phase,
    onChange(listener: (phase: AppPhase) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    enter(next: AppPhase) {
      phase = next;
      [...listeners].forEach((listener) => listener(next));
    },
  };
}
