import { Screen } from '@/ui/Screen';
import { CrisisLines } from '../help/CrisisLines';
import { lazyScreen } from '../common/lazyScreen';
import { ChooseCode } from './ChooseCode';
import { EraseForm } from './EraseForm';
import { ForgotPage } from './ForgotPage';
import type { Opens, Page } from './pages';
import { useVault } from './vaultContext';

const Restore = lazyScreen(async () => (await import('../backup/RestoreScreen')).Restore);

export function SidePage({ page, open, onBack }: Opens & { page: Page; onBack: () => void }) {
  const vault = useVault();
  switch (page) {
    case 'setLock':
      return <ChooseCode onChosen={(code) => vault.createDiary(code)} onBack={onBack} />;
    case 'forgot':
      return <ForgotPage open={open} onBack={onBack} />;
    case 'restore':
      return <Restore onBack={onBack} />;
    case 'erase':
      return <EraseForm onBack={onBack} />;
    case 'help':
      return (
        <Screen title="Help now" onBack={onBack}>
          <CrisisLines />
        </Screen>
      );
  }
}
