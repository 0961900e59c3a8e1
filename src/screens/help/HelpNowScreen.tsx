import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { EMPTY_PLAN, writtenParts } from '@/domain/help/safetyPlan';
import { safetyPlanDocument } from '@/report/safetyPlan';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { useFormats, useToday } from '../common/device';
import { useSetting } from '../common/diary';
import type { ScreenProps } from '../common/navigation';
import { useShareDocument } from '../common/useShareDocument';
import { ContactRow } from './ContactRow';
import { CrisisCard } from './CrisisLines';
import { useHelpRegion } from './useHelpRegion';

export function HelpNowScreen({ navigation }: ScreenProps<'HelpNow'>) {
  const plan = useSetting('safetyPlan') ?? EMPTY_PLAN;
  const formats = useFormats();
  const today = useToday();
  const { share, busy } = useShareDocument();
  const region = useHelpRegion();
  const parts = writtenParts(plan);
  const edit = () => navigation.navigate('SafetyPlanEdit');

  return (
    <Screen title="Help now" onBack={navigation.goBack}>
      <CrisisCard {...region} />
      {plan.contacts.length > 0 && (
        <Section title="My contacts">
          <Card divided>
            {plan.contacts.map((contact, index) => (
              <ContactRow key={index} {...contact} />
            ))}
          </Card>
        </Section>
      )}
      {parts.length > 0 && (
        <Section title="My safety plan">
          <Card divided>
            {parts.map(({ title, text }) => (
              <Stack key={title} gap="xs" style={{ paddingVertical: spacing.md }}>
                <Text variant="bodyStrong" tone="accent" heading={3}>
                  {title}
                </Text>
                <Text>{text}</Text>
              </Stack>
            ))}
          </Card>
        </Section>
      )}
      {plan.contacts.length + parts.length > 0 ? (
        <Columns minWidth={240} gap="sm">
          <Button label="Edit contacts and plan" variant="outline" icon={Pencil} onPress={edit} />
          <Button
            label="Export as PDF"
            variant="outline"
            icon={Share}
            busy={busy}
            onPress={() => void share(safetyPlanDocument(plan, region.line, today, formats))}
          />
        </Columns>
      ) : (
        <Card title="My contacts and safety plan" gap="md">
          <Text tone="muted">
            On a steadier day, note who to call and what helps. It will be here when you need it.
          </Text>
          <Button label="Add contacts and a plan" variant="soft" onPress={edit} />
        </Card>
      )}
    </Screen>
  );
}
