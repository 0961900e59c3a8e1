import { Button } from '@/ui/Button';
import type { Opens } from './pages';

const BUTTONS = {
  restore: { label: 'Restore a backup', variant: 'outline' },
  erase: { label: 'Delete all data', variant: 'text', tone: 'destructive' },
} as const;

export type LastResort = keyof typeof BUTTONS;

/** The ways on from a diary that cannot be opened. */
export function LastResorts({ open, pages }: Opens & { pages: readonly LastResort[] }) {
  return pages.map((page) => <Button key={page} {...BUTTONS[page]} onPress={() => open(page)} />);
}
