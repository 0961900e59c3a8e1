import type { Notifier } from '@/ports/notifier';

export const notifier: Notifier = { clear: () => Promise.resolve() };
