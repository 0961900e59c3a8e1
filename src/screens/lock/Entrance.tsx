import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { Stage } from '@/diary/vault/vaultState';
import { DialogProvider } from '@/ui/dialogs';
import { Loading } from '@/ui/Loading';
import { lazyScreen } from '../common/lazyScreen';
import type { Page } from './pages';
import { UnlockPage } from './UnlockPage';
import { WelcomePage } from './WelcomePage';

const BlockedPage = lazyScreen(async () => (await import('./BlockedPage')).BlockedPage);
const SidePage = lazyScreen(async () => (await import('./SidePage')).SidePage);

interface Props {
  stage: Exclude<Stage, { is: 'open' | 'starting' }>;
  /** Whether Unlock may ask for a face or a fingerprint by itself. */
  mayPrompt: boolean;
}

/** All that can be seen while no diary is open. */
export function Entrance({ stage, mayPrompt }: Props) {
  // Undefined until a side page has been visited, so that coming back raises no second prompt.
  const [page, setPage] = useState<Page | null>();

  useEffect(() => {
    if (!page || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setPage(null);
      return true;
    });
    return () => listener.remove();
  }, [page]);

  if (page) {
    return (
      <DialogProvider>
        <SidePage page={page} open={setPage} onBack={() => setPage(null)} />
      </DialogProvider>
    );
  }
  switch (stage.is) {
    case 'new':
      return <WelcomePage open={setPage} />;
    case 'locked':
      return <UnlockPage open={setPage} mayPrompt={mayPrompt && page === undefined} />;
    case 'blocked':
      return <BlockedPage obstacle={stage.by} open={setPage} />;
    case 'erasing':
      return <Loading label="Deleting all data" />;
  }
}
