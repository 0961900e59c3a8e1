import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import type { ScreenProps } from '../common/navigation';
import { ConfirmRestore } from './ConfirmRestore';
import { type Comparison, OpenBackup } from './OpenBackup';
import { usePickedBackup } from './usePickedBackup';

/** Needs no open diary, so the first screen and the cannot-open screens lead here too. */
export function Restore({ onBack }: { onBack: () => void }) {
  const { picked, refusal, pick } = usePickedBackup();
  const [comparison, setComparison] = useState<Comparison>();

  if (comparison) return <ConfirmRestore {...comparison} onBack={onBack} />;
  return (
    <Screen title="Restore" onBack={onBack}>
      {!!refusal && <Banner urgent title="Nothing was changed" message={refusal} />}
      {picked ? (
        <OpenBackup picked={picked} onOpened={setComparison} onPickAnother={pick} />
      ) : (
        <>
          <Card>
            <EmptyState
              icon={ArchiveRestore}
              title="Bring back your diary"
              message="You need a backup file, from a phone or a browser, and its recovery code or passphrase. You will see what it holds before anything changes."
            />
          </Card>
          <Button label="Choose a backup file" onPress={pick} />
        </>
      )}
    </Screen>
  );
}

export const RestoreScreen = ({ navigation }: ScreenProps<'Restore'>) => (
  <Restore onBack={() => navigation.goBack()} />
);
