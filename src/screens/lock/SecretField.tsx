import { type ComponentProps, useState } from 'react';
import { CheckboxRow } from '@/ui/CheckboxRow';
import { Stack } from '@/ui/Stack';
import { TextField } from '@/ui/TextField';

type Props = ComponentProps<typeof TextField>;

/** A field that no keyboard corrects, and that keeps the focus after Enter. */
export function ExactField(props: Props) {
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      blurOnSubmit={false}
      returnKeyType="go"
      {...props}
    />
  );
}

/** Hidden as it is typed, unless the person asks to see it. */
export function SecretField(props: Props) {
  const [shown, setShown] = useState(false);
  return (
    <Stack gap="none">
      <ExactField {...props} secureTextEntry={!shown} />
      <CheckboxRow label="Show what I type" value={shown} onChange={setShown} />
    </Stack>
  );
}
