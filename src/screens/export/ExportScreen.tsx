import FileText from 'lucide-react-native/icons/file-text';
import { EXPORT_CONTENTS } from '@/domain/summary/contents';
import { EARLIEST_EXPORT_DAY, rangeProblems } from '@/domain/summary/scope';
import { addDays, type Day, type DayRange, lastDays, monthOf } from '@/domain/time/days';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Columns } from '@/ui/Columns';
import { DateField } from '@/ui/DateField';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { useFormats, useToday } from '../common/device';
import type { ScreenProps } from '../common/navigation';
import { ContentsChoices } from './ContentsChoices';
import { useFirstDay } from './useFirstDay';

const firstOfMonth = (day: Day) => `${monthOf(day)}-01`;

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>) {
  const formats = useFormats();
  const today = useToday();
  const firstDay = useFirstDay();
  const { range = lastDays(30, today), contents = EXPORT_CONTENTS } = route.params ?? {};
  const problems = rangeProblems(range);

  const endOfLastMonth = addDays(firstOfMonth(today), -1);
  const presets = Object.entries<DayRange>({
    '30 days': lastDays(30, today),
    '90 days': lastDays(90, today),
    'Last month': { from: firstOfMonth(endOfLastMonth), to: endOfLastMonth },
    All: { from: firstDay, to: today },
  });
  const chosen = presets.find(([, { from, to }]) => from === range.from && to === range.to);

  const dateField = (end: keyof DayRange, label: string) => (
    <DateField
      label={label}
      value={range[end]}
      text={formats.date(range[end])}
      min={EARLIEST_EXPORT_DAY}
      error={problems[end]}
      onChange={(day) => navigation.setParams({ range: { ...range, [end]: day } })}
    />
  );

  return (
    <Screen
      title="Export"
      onBack={navigation.goBack}
      footer={
        <Button
          label="Preview PDF"
          icon={FileText}
          size="large"
          disabled={Object.keys(problems).length > 0}
          onPress={() => navigation.navigate('ExportPreview', { range, contents })}
        />
      }
    >
      <Section title="Dates">
        <Row role="radiogroup" aria-label="Date range">
          {presets.map(([label, preset]) => (
            <Chip
              key={label}
              radio
              label={label}
              selected={label === chosen?.[0]}
              onPress={() => navigation.setParams({ range: preset })}
            />
          ))}
        </Row>
        <Columns minWidth={140}>
          {dateField('from', 'From')}
          {dateField('to', 'To')}
        </Columns>
      </Section>
      <Section title="Include">
        <Card divided>
          <ContentsChoices
            purpose="export"
            value={contents}
            onChange={(ticked) => navigation.setParams({ contents: ticked })}
          />
        </Card>
      </Section>
    </Screen>
  );
}
