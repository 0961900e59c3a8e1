import { useEffect } from 'react';
import { useToast } from '@/ui/toast';
import { useVault } from '../lock/vaultContext';

/** The Restore screen goes with the old diary, so the new one has to say that it worked. */
export function RestoredToast() {
  const vault = useVault();
  const toast = useToast();
  useEffect(() => {
    const { stage } = vault.state;
    if (stage.is === 'open' && stage.justRestored) toast('Backup restored');
  }, [vault, toast]);
  return null;
}
