import type { ReactNode } from 'react';
import type { Visit } from '@/domain/visits/schema';
import { isRecorded } from '@/domain/visits/visits';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { MoodSwatch } from '@/ui/MoodSwatch';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

export function RecordCard({ visit, onEdit }: { visit: Visit; onEdit: () => void }) {
  const { discussion, feelingScore, feelingNote, nextSteps } = visit;
  if (!isRecorded(visit) && !feelingNote && !nextSteps) return null;
  return (
    <Card
      gap="md"
      title="Your record"
      trailing={
        <Button label="Edit" name="Edit record" variant="text" size="small" onPress={onEdit} />
      }
    >
      {discussion !== '' && (
        <Part title="Discussion">
          <Text selectable>{discussion}</Text>
        </Part>
      )}
      {(feelingScore !== null || feelingNote !== '') && (
        <Part title="How you felt">
          <Row wrap={false} gap="md">
            {feelingScore !== null && <MoodSwatch score={feelingScore} />}
            <Text selectable>{feelingNote || 'out of 10'}</Text>
          </Row>
        </Part>
      )}
      {nextSteps !== '' && (
        <Part title="Next steps">
          <Text selectable>{nextSteps}</Text>
        </Part>
      )}
    </Card>
  );
}

function Part({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Text variant="label" tone="muted" heading={3}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}
