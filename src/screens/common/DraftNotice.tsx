import PencilLine from 'lucide-react-native/icons/pencil-line';
import { Banner } from '@/ui/Banner';
import { useDialogs } from '@/ui/dialogs';

export function DraftNotice({ onDiscard }: { onDiscard: () => void }) {
  const { confirm } = useDialogs();
  async function discard() {
    const question = { title: 'Discard this draft?', confirmLabel: 'Discard', destructive: true };
    if (await confirm(question)) onDiscard();
  }
  return (
    <Banner
      tone="accent"
      icon={PencilLine}
      message="Your draft was kept. It is not saved yet."
      actions={[{ label: 'Discard draft', onPress: () => void discard() }]}
    />
  );
}
