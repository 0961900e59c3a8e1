import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Dialog } from './Dialog';
import { FieldNotes } from './FieldNotes';
import { FieldShape } from './FieldShape';
import { RadioList } from './RadioList';
import { Touchable } from './Touchable';

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string; hint?: string }[];
  value: T | undefined;
  onChange: (value: T) => void;
  placeholder?: string;
  error?: string;
  hint?: string;
}

export function SelectField<T>({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  error,
  hint,
}: Props<T>) {
  const [open, setOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? placeholder;
  const pick = (picked: T) => {
    setOpen(false);
    onChange(picked);
  };
  return (
    <FieldNotes error={error} hint={hint}>
      <Touchable
        aria-label={`${label}: ${text}`}
        aria-haspopup="dialog"
        onPress={() => setOpen(true)}
      >
        <FieldShape label={label} text={text} icon={ChevronDown} flagged={!!error} />
      </Touchable>
      {open && (
        <Dialog title={label} onClose={() => setOpen(false)}>
          <RadioList label={label} options={options} value={value} onChange={pick} />
        </Dialog>
      )}
    </FieldNotes>
  );
}
