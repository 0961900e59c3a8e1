import { useState } from 'react';
import type { LockKind } from '@/diary/vault/keyRecord';
import type { CodeVerdict } from '@/diary/vault/Keyring';
import { Refusal } from '@/domain/refusal';
import { Button } from '@/ui/Button';
import { Stack } from '@/ui/Stack';
import { PadMessage } from './PadMessage';
import { PasscodePad, type Shortcut } from './PasscodePad';
import { SecretField } from './SecretField';
import { useAttempt } from '../common/useAttempt';
import { useWait } from './useWait';

interface Props {
  kind: LockKind;
  submitLabel: string;
  check: (text: string) => Promise<CodeVerdict>;
  onRight?: () => void | Promise<void>;
  shortcut?: Shortcut | null;
}

/** Takes the present passcode or passphrase, and shows the delay after wrong ones. */
export function AskCode({ kind, submitLabel, check, onRight, shortcut }: Props) {
  const { busy, failure, attempt } = useAttempt();
  const [typed, setTyped] = useState('');
  const wait = useWait();

  const submit = (text: string) =>
    attempt(async () => {
      if (text.trim() === '') throw new Refusal(`Type your ${kind} first.`);
      const verdict = await check(text);
      if (verdict === 'right') return onRight?.();
      if (verdict === 'wrong') throw new Refusal(`That is not the right ${kind}.`);
    });

  const message = <PadMessage alert={failure} timer={wait && `Try again in ${wait}`} />;

  if (kind === 'passcode') {
    return (
      <PasscodePad onComplete={submit} busy={busy} disabled={wait !== null} shortcut={shortcut}>
        {message}
      </PasscodePad>
    );
  }
  return (
    <Stack gap="xs">
      <SecretField
        autoFocus
        label="Passphrase"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => submit(typed)}
      />
      {message}
      <Button
        label={submitLabel}
        busy={busy}
        disabled={wait !== null}
        onPress={() => submit(typed)}
      />
      {shortcut && <Button {...shortcut} variant="text" />}
    </Stack>
  );
}
