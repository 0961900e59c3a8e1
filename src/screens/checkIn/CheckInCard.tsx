import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { CheckIn } from '@/domain/checkIns/schema';
import { oneDay } from '@/domain/time/days';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconLine } from '@/ui/IconLine';
import { ListRow } from '@/ui/ListRow';
import { MoodButtons } from '@/ui/MoodButtons';
import { MoodSwatch } from '@/ui/MoodSwatch';
import { useToday } from '../common/device';
import { useHistory } from '../common/diary';

export function CheckInCard() {
  const navigation = useNavigation();
  const day = useToday();
  const history = useHistory('checkIns', oneDay(day));
  if (!history) return null;

  const [checkIn] = history.entries;
  if (checkIn) return <SavedCheckIn checkIn={checkIn} />;
  return (
    <Card title="How is your mood today?" subtitle="1 is very low, 10 is very good" gap="md">
      <MoodButtons onPick={(score) => navigation.navigate('CheckIn', { day, score })} />
    </Card>
  );
}

function SavedCheckIn({ checkIn: { day, score, note, raise } }: { checkIn: CheckIn }) {
  const navigation = useNavigation();
  return (
    <Card
      title="Today’s check-in"
      gap="xxs"
      trailing={
        <Button
          label="Check in again"
          variant="text"
          size="small"
          onPress={() => navigation.navigate('CheckIn')}
        />
      }
    >
      <ListRow
        leading={<MoodSwatch score={score} decorative />}
        title={`Mood ${score} of 10`}
        subtitle={note.trim()}
        subtitleLines={3}
        onPress={() => navigation.navigate('CheckIn', { day })}
      />
      {raise && (
        <IconLine icon={Flag} quiet>
          Marked to raise at your next visit
        </IconLine>
      )}
    </Card>
  );
}
