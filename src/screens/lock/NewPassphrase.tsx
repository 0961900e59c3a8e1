import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { PASSPHRASE_HINT, weaknessOf } from '@/diary/vault/passphrase';
import { Button } from '@/ui/Button';
import { CheckboxRow } from '@/ui/CheckboxRow';
import { Stack } from '@/ui/Stack';
import { ExactField } from './SecretField';

interface Props {
  submitLabel: string;
  busy: boolean;
  onChosen: (passphrase: string) => void;
}

/** A passphrase typed twice, for the lock or for backups. It is never kept as a draft. */
export function NewPassphrase({ submitLabel, busy, onChosen }: Props) {
  const [first, setFirst] = useState('');
  const [second, setSecond] = useState('');
  const [shown, setShown] = useState(false);
  const [tried, setTried] = useState(false);
  const secondField = useRef<TextInput>(null);
  const weakness = weaknessOf(first);
  const mismatch = first === second ? undefined : 'The two do not match';

  function submit() {
    setTried(true);
    if (!weakness && !mismatch) onChosen(first);
  }

  return (
    <Stack>
      <ExactField
        autoFocus
        label="Passphrase"
        hint={PASSPHRASE_HINT}
        error={tried ? weakness : undefined}
        secureTextEntry={!shown}
        returnKeyType="next"
        value={first}
        onChangeText={setFirst}
        onSubmitEditing={() => secondField.current?.focus()}
      />
      <ExactField
        ref={secondField}
        label="Passphrase again"
        error={tried ? mismatch : undefined}
        secureTextEntry={!shown}
        value={second}
        onChangeText={setSecond}
        onSubmitEditing={submit}
      />
      <CheckboxRow label="Show what I type" value={shown} onChange={setShown} />
      <Button label={submitLabel} busy={busy} onPress={submit} />
    </Stack>
  );
}
