import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { bookingDraftId, saveBooking } from '@/diary/visits';
import { counted } from '@/domain/text/words';
import { type Booking, bookingSchema, type Visit } from '@/domain/visits/schema';
import { VISIT_LIMITS, VISIT_TYPE_NAMES, VISIT_TYPES } from '@/domain/visits/terms';
import { recentLabels } from '@/domain/visits/visits';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Columns } from '@/ui/Columns';
import { DateField } from '@/ui/DateField';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Segmented } from '@/ui/Segmented';
import { TimeField } from '@/ui/TimeField';
import { useToast } from '@/ui/toast';
import { useFormats } from '../common/device';
import { useDiary, useRecord, useRecords } from '../common/diary';
import { DraftNotice } from '../common/DraftNotice';
import { FormText } from '../common/FormText';
import type { ScreenProps } from '../common/navigation';
import { useDraftForm } from '../common/useDraftForm';
import { LateReminderNotice } from './LateReminderNotice';

const TYPES = VISIT_TYPES.map((value) => ({ value, label: VISIT_TYPE_NAMES[value] }));

const REMINDERS = [
  { value: null, label: 'None' },
  { value: 60, label: '1 hour before' },
  { value: 1440, label: '1 day before' },
];

const newBooking = (after: Visit | undefined): Booking => ({
  day: '',
  time: '',
  label: after?.label ?? '',
  type: 'follow_up',
  prepNotes: '',
  reminderOffsetMin: after ? after.reminderOffsetMin : 1440,
});

export function VisitEditScreen({ navigation, route: { params } }: ScreenProps<'VisitEdit'>) {
  const diary = useDiary();
  const formats = useFormats();
  const toast = useToast();
  const visit = useRecord('visits', params?.id);
  const after = useRecord('visits', params?.afterVisitId);
  const waiting = useRecords('questions').length;
  const [id] = useState(() => params?.id ?? diary.newId());
  const [labels] = useState(() =>
    visit || after ? [] : recentLabels(diary.snapshot.records.visits),
  );

  const draft = useDraftForm<Booking, Booking>({
    draftId: bookingDraftId(params?.id),
    schema: bookingSchema,
    initial: visit ?? newBooking(after),
  });
  const { control, setValue } = draft.form;

  async function save() {
    if (!(await draft.save((tx, booking) => saveBooking(tx, id, booking)))) return;
    toast('Visit saved');
    if (visit) navigation.goBack();
    else navigation.replace('VisitDetail', { id });
  }

  async function close() {
    if (await draft.mayClose()) navigation.goBack();
  }

  return (
    <Screen
      title={visit ? 'Edit visit' : 'New visit'}
      onClose={() => void close()}
      footer={<Button label="Save visit" busy={draft.saving} onPress={() => void save()} />}
    >
      {draft.restored && <DraftNotice onDiscard={draft.discard} />}
      <Columns minWidth={140}>
        <Controller
          control={control}
          name="day"
          render={({ field: { value, onChange }, fieldState }) => (
            <DateField
              label="Date"
              value={value || null}
              text={value ? formats.date(value) : 'Choose'}
              onChange={onChange}
              start={diary.now().day}
              error={fieldState.error?.message}
            />
          )}
        />
        <Controller
          control={control}
          name="time"
          render={({ field: { value, onChange }, fieldState }) => (
            <TimeField
              label="Time"
              value={value || null}
              text={value ? formats.time(value) : 'Choose'}
              onChange={onChange}
              start="10:00"
              error={fieldState.error?.message}
            />
          )}
        />
      </Columns>
      <FormText
        control={control}
        name="label"
        label="Clinic or clinician"
        limit={VISIT_LIMITS.label}
      />
      {labels.length > 0 && (
        <Row>
          {labels.map((label) => (
            <Chip
              key={label}
              label={label}
              name={`Use ${label}`}
              onPress={() => setValue('label', label)}
            />
          ))}
        </Row>
      )}
      <Section title="Type">
        <Controller
          control={control}
          name="type"
          render={({ field: { value, onChange } }) => (
            <Segmented label="Type" options={TYPES} value={value} onChange={onChange} />
          )}
        />
      </Section>
      <FormText
        control={control}
        name="prepNotes"
        label="Preparation notes"
        multiline
        lines={4}
        limit={VISIT_LIMITS.prepNotes}
        hint={`One thing to raise on each line.${
          waiting > 0 ? ` ${counted(waiting, 'waiting question')} will join your next visit.` : ''
        }`}
      />
      <Section title="Reminder">
        <Controller
          control={control}
          name="reminderOffsetMin"
          render={({ field: { value, onChange } }) => (
            <Segmented label="Reminder" options={REMINDERS} value={value} onChange={onChange} />
          )}
        />
        <LateReminderNotice control={control} />
      </Section>
    </Screen>
  );
}
