import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { recordDraftId, recordVisit } from '@/diary/visits';
import { type Visit, type VisitRecord, visitRecordSchema } from '@/domain/visits/schema';
import { VISIT_LIMITS } from '@/domain/visits/terms';
import { isRecorded } from '@/domain/visits/visits';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { MoodSlider } from '@/ui/MoodSlider';
import { Section } from '@/ui/Section';
import { useToast } from '@/ui/toast';
import { DraftNotice } from '../common/DraftNotice';
import { FormText } from '../common/FormText';
import { useDraftForm } from '../common/useDraftForm';
import { AgendaCard } from './AgendaCard';
import { VisitFrame } from './VisitFrame';

interface Props {
  visit: Visit;
  onDone: () => void;
  children: ReactNode;
}

export function RecordForm({ visit, onDone, children }: Props) {
  const toast = useToast();
  const draft = useDraftForm<VisitRecord, VisitRecord>({
    draftId: recordDraftId(visit.id),
    schema: visitRecordSchema,
    initial: visit,
  });
  const { control, getValues } = draft.form;

  async function save() {
    if (!(await draft.save((tx, record) => recordVisit(tx, visit.id, record)))) return;
    toast(
      isRecorded(getValues())
        ? 'Visit recorded'
        : 'Saved. Add the discussion or a feeling score to finish the record.',
    );
    onDone();
  }

  return (
    <VisitFrame
      visit={visit}
      footer={<Button label="Save record" busy={draft.saving} onPress={() => void save()} />}
    >
      <AgendaCard visit={visit} />
      <Section title="Record visit">
        {draft.restored && <DraftNotice onDiscard={draft.discard} />}
        <FormText
          control={control}
          name="discussion"
          label="Discussion"
          placeholder="What was said"
          multiline
          lines={4}
          limit={VISIT_LIMITS.discussion}
        />
        <Controller
          control={control}
          name="feelingScore"
          render={({ field: { value, onChange } }) => (
            <Card
              title="How did you feel?"
              trailing={
                <Button
                  label="Clear"
                  name="Clear feeling score"
                  variant="text"
                  size="small"
                  disabled={value === null}
                  onPress={() => onChange(null)}
                />
              }
            >
              <MoodSlider label="Feeling score" value={value} onChange={onChange} />
            </Card>
          )}
        />
        <FormText
          control={control}
          name="feelingNote"
          label="Feeling note"
          multiline
          limit={VISIT_LIMITS.feelingNote}
        />
        <FormText
          control={control}
          name="nextSteps"
          label="Next steps"
          multiline
          limit={VISIT_LIMITS.nextSteps}
          hint="You will see these again before your next visit."
        />
      </Section>
      {children}
    </VisitFrame>
  );
}
