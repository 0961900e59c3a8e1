import { useState } from 'react';
import { moveLastDay } from '@/diary/medications/medications';
import { addRefill } from '@/diary/medications/supply';
import { amountField } from '@/domain/medications/typedFields';
import { currentVersion, endDayOf } from '@/domain/medications/versions';
import { unitsText } from '@/domain/medications/words';
import { z } from '@/domain/zod';
import { useNow } from '../../common/device';
import { FormText } from '../../common/FormText';
import { LastDayField } from '../LastDayField';
import { FormDialog, type MedicationDialogProps, useDialogForm } from './FormDialog';

const schema = z.object({ amount: amountField() });

export function RefillDialog({ medication, onClose }: MedicationDialogProps) {
  const { unit } = currentVersion(medication, useNow());
  const form = useDialogForm(schema, { amount: '' });
  const [lastDay, setLastDay] = useState(endDayOf(medication));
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
        async change(tx, { amount }) {
          await addRefill(tx, medication.id, amount);
          await moveLastDay(tx, medication.id, lastDay);
        },
      }}
    >
      <FormText
        control={form.control}
        name="amount"
        label={`Amount (${unitsText(unit)})`}
        inputMode="decimal"
      />
      <LastDayField medication={medication} value={lastDay} onChange={setLastDay} />
    </FormDialog>
  );
}
