import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { MEDICATION_LIMITS } from '@/domain/medications/terms';
import { Button } from '@/ui/Button';
import { CheckboxRow } from '@/ui/CheckboxRow';
import { Columns } from '@/ui/Columns';
import { FieldError } from '@/ui/FieldError';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { TimeField } from '@/ui/TimeField';
import { useFormats } from '../../common/device';
import { FormText } from '../../common/FormText';
import type { MedicationForm } from './useMedicationForm';

const USUAL_TIMES = ['08:00', '20:00', '14:00', '22:00', '12:00', '18:00'];

export function TimesFields({ form }: { form: MedicationForm }) {
  const formats = useFormats();
  const { control, getValues, setValue } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'times' });
  const [times, amountsDiffer] = useWatch({ control, name: ['times', 'amountsDiffer'] });
  const { errors, isSubmitted } = useFormState({ control, name: 'times' });
  const unused = USUAL_TIMES.find((usual) => !times.some(({ time }) => time === usual));

  function setAmountsDiffer(differ: boolean) {
    if (differ)
      fields.forEach((_, index) => setValue(`times.${index}.amount`, getValues('amount')));
    setValue('amountsDiffer', differ);
  }

  const entries = fields.map(({ id, time: added }, index) => {
    const time = times[index]?.time ?? added;
    const removal = { label: `Remove ${formats.time(time)}`, onPress: () => remove(index) };
    const picker = (
      <TimeField
        key={id}
        chip={!amountsDiffer}
        label={`Time ${index + 1}`}
        value={time}
        text={formats.time(time)}
        onChange={(to) => setValue(`times.${index}.time`, to, { shouldValidate: isSubmitted })}
        onClear={fields.length > 1 && !amountsDiffer ? removal.onPress : undefined}
        clearLabel={removal.label}
      />
    );
    if (!amountsDiffer) return picker;
    return (
      <Row key={id} wrap={false} gap="none">
        <Stack grow>
          <Columns minWidth={130}>
            {picker}
            <FormText
              control={control}
              name={`times.${index}.amount`}
              label={`Amount at ${formats.time(time)}`}
              inputMode="decimal"
            />
          </Columns>
        </Stack>
        {fields.length > 1 && <IconButton icon={X} tone="muted" {...removal} />}
      </Row>
    );
  });

  return (
    <>
      {amountsDiffer && entries}
      <Stack gap="none">
        <Row gap="none">
          {!amountsDiffer && entries}
          {unused !== undefined && fields.length < MEDICATION_LIMITS.times && (
            <Button
              label="Add time"
              icon={Plus}
              variant="text"
              size="small"
              onPress={() => append({ time: unused, amount: '' }, { shouldFocus: false })}
            />
          )}
        </Row>
        <FieldError message={errors.times?.root?.message ?? errors.times?.message} />
        {(fields.length > 1 || amountsDiffer) && (
          <CheckboxRow
            label="A different amount at each time"
            value={amountsDiffer}
            onChange={setAmountsDiffer}
          />
        )}
      </Stack>
    </>
  );
}
