import { takenWhenText } from '@/domain/doses/words';
import type { Medication } from '@/domain/medications/schema';
import { Text } from '@/ui/Text';
import { useFormats, useToday } from '../../common/device';
import { useLastTaken } from '../hooks';

export function LastTaken({ medication }: { medication: Medication }) {
  const formats = useFormats();
  const day = useToday();
  const last = useLastTaken(medication);
  if (last === undefined) return null;
  return (
    <Text variant="caption" tone="muted">
      {last ? `Last taken ${takenWhenText(last, day, formats)}` : 'No dose recorded as taken yet'}
    </Text>
  );
}
