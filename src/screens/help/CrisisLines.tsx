import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { CRISIS_LINES } from '@/domain/help/crisisLines';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import { FieldError } from '@/ui/FieldError';
import { SelectField } from '@/ui/SelectField';
import { Text } from '@/ui/Text';
import { useDialler } from './useDialler';
import { useHelpRegion } from './useHelpRegion';

const ELSEWHERE = 'elsewhere';
const REGIONS = [
  ...CRISIS_LINES.map(({ region, country }) => ({ value: region, label: country })),
  { value: ELSEWHERE, label: 'Somewhere else' },
];

/** Holds nothing from the diary, so it also shows while that is locked. */
export function CrisisLines() {
  return <CrisisCard {...useHelpRegion()} />;
}

export function CrisisCard({ line, choose, forgotten }: ReturnType<typeof useHelpRegion>) {
  const dialler = useDialler();

  return (
    <Card
      tone="soft"
      gap="md"
      title={line ? `${line.name}, ${line.country}` : 'Emergency services'}
    >
      {line ? (
        <>
          <Columns minWidth={140} gap="sm">
            <Button
              label={`Call ${line.phone}`}
              icon={Phone}
              onPress={() => dialler.call(line.phone)}
            />
            {line.takesTexts && (
              <Button
                label={`Text ${line.phone}`}
                icon={MessageCircle}
                onPress={() => dialler.text(line.phone)}
              />
            )}
          </Columns>
          <FieldError message={dialler.problemWith(line.phone)} />
          {!!line.note && <Text>{line.note}</Text>}
          <Text>If you are in danger right now, call your local emergency services.</Text>
        </>
      ) : (
        <Text>
          This app has no crisis line listed for where you are. Call your local emergency services,
          or go to the nearest emergency department.
        </Text>
      )}
      <SelectField
        label="Region"
        options={REGIONS}
        value={line?.region ?? ELSEWHERE}
        onChange={choose}
        error={forgotten ? 'This choice could not be kept for next time.' : undefined}
      />
    </Card>
  );
}
