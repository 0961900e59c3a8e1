import { useState } from 'react';
import { saveAsRefill, type WaitingProposal } from '@/diary/prescriptions/scan';
import { readAmount } from '@/domain/medications/amounts';
import type { Medication } from '@/domain/medications/schema';
import { currentVersion, endDayOf } from '@/domain/medications/versions';
import { nameWithStrength, scheduleText, unitsText } from '@/domain/medications/words';
import { directionsDiffer, strengthDiffers } from '@/domain/prescriptions/differences';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import { Dialog } from '@/ui/Dialog';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useToast } from '@/ui/toast';
import { LastDayField } from '../meds/LastDayField';
import { useFormats, useNow } from '../common/device';
import { useWrite } from '../common/useWrite';

interface Props {
  medication: Medication;
  proposal: WaitingProposal;
  onChangeDose: () => void;
}

/** The choices for a medication that is already in the diary. Neither adds a second schedule. */
export function RepeatCard({ medication, proposal, onChangeDose }: Props) {
  const formats = useFormats();
  const write = useWrite();
  const toast = useToast();
  const version = currentVersion(medication, useNow());
  const { strength, supply, unit } = proposal.values;
  const otherStrength = strengthDiffers(proposal.values, version);
  const otherDirections = directionsDiffer(proposal.values, version);
  const differs = otherStrength || otherDirections;
  const [refill, setRefill] = useState<{ quantity: string; problem?: string }>();
  const [planned, prescribed] = [endDayOf(medication), proposal.values.endDate];
  const [lastDay, setLastDay] = useState(
    planned && prescribed && prescribed > planned ? prescribed : planned,
  );
  const printed = (unit ?? 'tablet') === version.unit ? String(supply ?? '') : '';

  async function saveRefill(quantity: string) {
    const { value = null, problem } = readAmount(quantity);
    if (problem && quantity.trim()) return setRefill({ quantity, problem });
    if (
      await write((tx) => saveAsRefill(tx, proposal, medication.id, { quantity: value, lastDay }))
    ) {
      toast(value ? 'Refill added' : 'Prescription saved');
    }
  }

  return (
    <Card
      tone="soft"
      gap="md"
      title={`You already take ${nameWithStrength(medication.name, version)}`}
    >
      <Text>{scheduleText(version, formats)}</Text>
      {otherStrength && <Text variant="bodyStrong">This prescription is for {strength}.</Text>}
      {otherDirections && (
        <Text variant="bodyStrong">Its directions differ from your schedule.</Text>
      )}
      <Columns minWidth={150} gap="sm">
        <Button
          label="Change its dose"
          variant={differs ? 'primary' : 'outline'}
          onPress={onChangeDose}
        />
        <Button
          label="Add a refill"
          variant={differs ? 'outline' : 'primary'}
          onPress={() => setRefill({ quantity: printed })}
        />
      </Columns>
      {refill && (
        <Dialog
          title="Add a refill"
          message="Its doses and times stay as they are."
          onClose={() => setRefill(undefined)}
          footer={<Button label="Save refill" onPress={() => void saveRefill(refill.quantity)} />}
        >
          <TextField
            label={`Quantity (${unitsText(version.unit)})`}
            hint="Leave empty to keep only the photo."
            inputMode="decimal"
            value={refill.quantity}
            error={refill.problem}
            onChangeText={(quantity) => setRefill({ quantity })}
          />
          <LastDayField medication={medication} value={lastDay} onChange={setLastDay} />
        </Dialog>
      )}
    </Card>
  );
}
