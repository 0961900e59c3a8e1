import type { ComponentProps } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { TextField } from '@/ui/TextField';

type Props<Input extends FieldValues, Output> = Omit<
  ComponentProps<typeof TextField>,
  'value' | 'onChangeText' | 'error' | 'name'
> & {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
};

/** A text field bound to a form. Typing redraws this field alone. */
export function FormText<Input extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Props<Input, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
    />
  );
}
