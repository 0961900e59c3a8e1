import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { safetyPlanFields, safetyPlanFormSchema } from '@/domain/help/form';
import { EMPTY_PLAN, PLAN_PARTS, SAFETY_PLAN_LIMITS } from '@/domain/help/safetyPlan';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/toast';
import { useSetting } from '../common/diary';
import { DraftNotice } from '../common/DraftNotice';
import { FormText } from '../common/FormText';
import type { ScreenProps } from '../common/navigation';
import { useDraftForm } from '../common/useDraftForm';

export function SafetyPlanEditScreen({ navigation }: ScreenProps<'SafetyPlanEdit'>) {
  const toast = useToast();
  const draft = useDraftForm({
    draftId: 'safety-plan',
    schema: safetyPlanFormSchema,
    initial: safetyPlanFields(useSetting('safetyPlan') ?? EMPTY_PLAN),
  });
  const { control } = draft.form;
  const contacts = useFieldArray({ control, name: 'contacts' });

  async function save() {
    if (!(await draft.save((tx, plan) => tx.set('safetyPlan', plan)))) return;
    navigation.goBack();
    toast('Safety plan saved');
  }

  async function close() {
    if (await draft.mayClose()) navigation.goBack();
  }

  return (
    <Screen
      title="Contacts and safety plan"
      onClose={() => void close()}
      footer={<Button label="Save plan" busy={draft.saving} onPress={() => void save()} />}
    >
      {draft.restored && <DraftNotice onDiscard={draft.discard} />}
      <Text tone="muted">
        Every part is optional. You can write it alone, or with someone from your care team.
      </Text>
      <Section title="My contacts">
        {contacts.fields.map(({ id }, index) => (
          <Card
            key={id}
            role="group"
            aria-label={`Contact ${index + 1}`}
            title={`Contact ${index + 1}`}
            trailing={
              <Button
                label="Remove"
                name={`Remove contact ${index + 1}`}
                variant="text"
                size="small"
                tone="muted"
                onPress={() => contacts.remove(index)}
              />
            }
          >
            <Columns minWidth={200} gap="sm">
              <FormText
                control={control}
                name={`contacts.${index}.name`}
                label="Name"
                autoCapitalize="words"
                limit={SAFETY_PLAN_LIMITS.name}
              />
              <FormText
                control={control}
                name={`contacts.${index}.phone`}
                label="Phone number"
                inputMode="tel"
              />
            </Columns>
          </Card>
        ))}
        {contacts.fields.length < SAFETY_PLAN_LIMITS.contacts ? (
          <Button
            label="Add a contact"
            variant="soft"
            icon={Plus}
            onPress={() => contacts.append({ name: '', phone: '' })}
          />
        ) : (
          <Text
            variant="caption"
            tone="muted"
          >{`The plan holds up to ${SAFETY_PLAN_LIMITS.contacts} contacts.`}</Text>
        )}
      </Section>
      <Section title="My safety plan">
        {PLAN_PARTS.map(({ key, title, hint }) => (
          <FormText
            key={key}
            control={control}
            name={key}
            label={title}
            hint={hint}
            multiline
            limit={SAFETY_PLAN_LIMITS.part}
          />
        ))}
      </Section>
    </Screen>
  );
}
