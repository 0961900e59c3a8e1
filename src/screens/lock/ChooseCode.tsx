import { useState } from 'react';
import type { LockKind } from '@/diary/vault/keyRecord';
import type { Code } from '@/diary/vault/Keyring';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { Screen } from '@/ui/Screen';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { usePorts } from '../common/device';
import { Centred } from './Centred';
import { Emblem } from './Emblem';
import { NewPassphrase } from './NewPassphrase';
import { PadMessage } from './PadMessage';
import { PasscodePad } from './PasscodePad';
import { useAttempt } from '../common/useAttempt';

interface Props {
  onChosen: (code: Code) => void | Promise<void>;
  onBack: () => void;
}

const AGAIN = 'Enter it again';

/** A new passcode or passphrase, entered twice. */
export function ChooseCode({ onChosen, onBack }: Props) {
  const { hardwareBacked } = usePorts().keystore;
  const [kind, setKind] = useState<LockKind>(hardwareBacked ? 'passcode' : 'passphrase');
  const [first, setFirst] = useState<string>();
  const [mismatch, setMismatch] = useState<string>();
  const { busy, failure, attempt } = useAttempt();
  const choose = (text: string) => attempt(async () => onChosen({ kind, text }));
  useAnnouncement(first && AGAIN);

  function takeDigits(digits: string) {
    setMismatch(first && digits !== first ? 'Those did not match. Start again.' : undefined);
    if (digits === first) choose(digits);
    else setFirst(first ? undefined : digits);
  }

  function switchKind() {
    setKind(kind === 'passcode' ? 'passphrase' : 'passcode');
    setFirst(undefined);
    setMismatch(undefined);
  }

  const caution =
    kind === 'passcode' && !hardwareBacked
      ? ' Six digits will not stop someone who copies this browser’s files.'
      : '';

  return (
    <Screen title="Lock" onBack={onBack}>
      <Centred>
        <Emblem
          level={2}
          title={first ? AGAIN : `Choose a ${kind}`}
          message={`It cannot be reset. If you forget it, only a backup brings your diary back.${caution}`}
        />
        {kind === 'passcode' ? (
          <PasscodePad onComplete={takeDigits} busy={busy}>
            <PadMessage alert={mismatch ?? failure} />
          </PasscodePad>
        ) : (
          <>
            <NewPassphrase submitLabel="Set passphrase" busy={busy} onChosen={choose} />
            <FieldError message={failure} />
          </>
        )}
      </Centred>
      <Button
        label={kind === 'passcode' ? 'Use a passphrase instead' : 'Use a 6-digit passcode instead'}
        variant="text"
        size="small"
        onPress={switchKind}
      />
    </Screen>
  );
}
