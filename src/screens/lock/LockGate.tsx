import { Fragment, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import type { Diary } from '@/diary/storage/Diary';
import { Vault } from '@/diary/vault/Vault';
import { useTheme } from '@/ui/theme';
import { usePorts } from '../common/device';
import { Cover } from './Cover';
import { Entrance } from './Entrance';
import { useStateOf, VaultContext } from './vaultContext';

interface Props {
  children: (diary: Diary) => ReactNode;
  /** After Delete all data or a restore, before the next diary is shown. */
  onDiaryReplaced: () => void;
}

/** Renders its children only while the diary is open. */
export function LockGate({ children, onDiaryReplaced }: Props) {
  const ports = usePorts();
  const { colors } = useTheme();
  const [vault] = useState(() => new Vault(ports));
  const { stage, lock, covered } = useStateOf(vault);
  const announceReplacement = useEffectEvent(onDiaryReplaced);

  useEffect(() => {
    const stop = vault.watch(() => announceReplacement());
    void vault.start();
    return () => {
      stop();
      // The screens below write their drafts as they unmount, which is just after this.
      void Promise.resolve().then(() => vault.closeRetired());
    };
  }, [vault]);

  useEffect(() => void vault.closeRetired(), [vault, stage]);

  // After "Lock now" a prompt would see the owner's face and unlock again, so it waits for a return.
  const [hasJustArrived, setHasJustArrived] = useState(true);
  if (hasJustArrived !== covered && (covered || stage.is === 'open')) setHasJustArrived(covered);

  const hasLock = lock !== null;
  useEffect(() => {
    // This fails while there is no window, so it is repeated each time the app is in front.
    if (!covered) ports.screenPrivacy.setProtected(hasLock).catch(() => undefined);
  }, [ports, hasLock, covered, stage]);

  return (
    <VaultContext value={vault}>
      <View style={{ flex: 1, backgroundColor: colors.bg }}>
        {stage.is === 'open' ? (
          <Fragment key={stage.id}>{children(stage.diary)}</Fragment>
        ) : (
          stage.is !== 'starting' && (
            <Entrance key={stage.is} stage={stage} mayPrompt={hasJustArrived} />
          )
        )}
        {covered && <Cover />}
      </View>
    </VaultContext>
  );
}
