import { addRefill } from '@/diary/medications/supply';
import { amountField } from '@/domain/medications/typedFields';
import { currentVersion } from '@/domain/medications/versions';
import { unitsText } from '@/domain/medications/words';
import { z } from '@/domain/zod';
import { useNow } from '../../shared/device';
import { FormText } from '../../shared/FormText';
import { FormDialog, type MedicationDialogProps, useDialogForm } from './FormDialog';

const schema = z.object({ amount: amountField() });

export function RefillDialog({ medication, onClose }: MedicationDialogProps) {
  const { unit } = currentVersion(medication, useNow());
  const form = useDialogForm(schema, { amount: '' });
  return (
    <FormDialog
      title="Add a refill"
      message={
        medication.supply
          ? 'It is added to what is left.'
          : 'This starts a count. Each dose you take comes off it.'
      }
      form={form}
      onClose={onClose}
      save={{
        label: 'Save refill',
        done: 'Refill added',
        change: (tx, { amount }) => addRefill(tx, medication.id, amount),
      }}
    >
      <FormText
        control={form.control}
        name="amount"
        label={`Amount (${unitsText(unit)})`}
        inputMode="decimal"
      />
    </FormDialog>
  );
}
