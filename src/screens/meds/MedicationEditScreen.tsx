import ScanText from 'lucide-react-native/icons/scan-text';
import { type ReactNode, useState } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import type { Course } from '@/domain/medications/edits';
import type { Medication } from '@/domain/medications/schema';
import { MEDICATION_LIMITS } from '@/domain/medications/terms';
import { unitsText } from '@/domain/medications/words';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Loading } from '@/ui/Loading';
import { Screen } from '@/ui/Screen';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/toast';
import { useRecord } from '../common/diary';
import { DraftNotice } from '../common/DraftNotice';
import { FormText } from '../common/FormText';
import type { ScreenProps } from '../common/navigation';
import { CourseFields } from './edit/CourseFields';
import { type DoseChangeAnswer, DoseChangeDialog } from './edit/DoseChangeDialog';
import { DoseFields } from './edit/DoseFields';
import { ScheduleFields } from './edit/ScheduleFields';
import { useMedicationForm } from './edit/useMedicationForm';
import { useSupply } from './hooks';
import { MedicationGone } from './MedicationGone';

type Props = ScreenProps<'MedicationEdit'>;

export function MedicationEditScreen(props: Props) {
  const { id, proposalDraftId } = props.route.params ?? {};
  const medication = useRecord('medications', id);
  const supply = useSupply(medication);
  if (id !== undefined && !medication) return <MedicationGone />;
  if (supply === undefined) return <Loading />;
  return (
    <Form key={proposalDraftId ?? id} {...props} medication={medication} left={supply?.left} />
  );
}

function Form({
  navigation,
  route: { params = {} },
  medication,
  left,
}: Props & { medication?: Medication; left?: number }) {
  const toast = useToast();
  const editor = useMedicationForm(medication, left, params);
  const { draft, proposal } = editor;
  const { control } = draft.form;
  const [unit, mode] = useWatch({ control, name: ['unit', 'mode'] });
  const hasErrors = Object.keys(useFormState({ control }).errors).length > 0;
  const [question, setQuestion] = useState<ReactNode>();

  const askAboutDose = (course: Course) =>
    new Promise<DoseChangeAnswer | undefined>((resolve) =>
      setQuestion(<DoseChangeDialog editor={editor} course={course} onAnswer={resolve} />),
    ).finally(() => setQuestion(undefined));

  async function save() {
    let answer: DoseChangeAnswer | undefined;
    let id = '';
    const isSaved = await draft.save(
      async (tx, values) => {
        const reason = answer?.reason ?? values.reason;
        id = await editor.commit(tx, { ...values, reason }, answer?.how);
      },
      async (values) => {
        if (!editor.doseChangeIn(values)) return true;
        answer = await askAboutDose(values);
        return answer !== undefined;
      },
    );
    if (!isSaved) return;
    toast('Medication saved');
    if (medication ?? params.proposalDraftId ?? params.visitId) navigation.goBack();
    else navigation.replace('MedicationDetail', { id });
  }

  async function close() {
    if (await draft.mayClose()) navigation.goBack();
  }

  const verb = params.restart ? 'Restart' : 'Edit';
  return (
    <Screen
      title={`${medication ? verb : 'New'} medication`}
      onClose={() => void close()}
      footer={
        <>
          {hasErrors && (
            <Text variant="caption" tone="notice" align="center">
              Not saved yet. See the marked fields.
            </Text>
          )}
          <Button label="Save medication" busy={draft.saving} onPress={() => void save()} />
        </>
      }
    >
      {draft.restored && <DraftNotice onDiscard={draft.discard} />}
      {proposal && (
        <Banner
          tone="accent"
          icon={ScanText}
          title="Check this against your prescription"
          message={proposal.instructions || 'No directions were read. Enter them below.'}
        />
      )}
      <DoseFields editor={editor} />
      <ScheduleFields form={draft.form} />
      <CourseFields editor={editor} />
      {mode !== 'asNeeded' && (
        <Card divided>
          <Controller
            control={control}
            name="remindersOn"
            render={({ field: { value, onChange } }) => (
              <SwitchRow
                label="Reminders"
                hint="They never show the medication name"
                value={value}
                onChange={onChange}
              />
            )}
          />
        </Card>
      )}
      <FormText
        control={control}
        name="supply"
        label="Supply left (optional)"
        hint={unit ? `In ${unitsText(unit)}. Each dose you take comes off it.` : undefined}
        inputMode="decimal"
      />
      <FormText
        control={control}
        name="notes"
        label="Notes (optional)"
        multiline
        limit={MEDICATION_LIMITS.notes}
      />
      {question}
    </Screen>
  );
}
