import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import type { CheckIn } from '@/domain/checkIns/schema';
import { CardSlice } from '@/ui/CardSlice';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { MoodSwatch } from '@/ui/MoodSwatch';
import { useFormats, useToday } from '../common/device';

interface Props {
  checkIn: CheckIn;
  first: boolean;
  last: boolean;
}

/** More than two lines can show. An imported note may be any length. */
const PREVIEW_LENGTH = 400;

export const CheckInRow = memo(function CheckInRow({ checkIn, first, last }: Props) {
  const navigation = useNavigation();
  const { day, score, raise } = checkIn;
  const date = useFormats().relativeDate(day, useToday());
  const note = checkIn.note.trim().slice(0, PREVIEW_LENGTH);
  return (
    <CardSlice first={first} last={last}>
      <ListRow
        leading={<MoodSwatch score={score} decorative />}
        title={date}
        subtitle={note}
        subtitleLines={2}
        trailing={raise && <Icon icon={Flag} tone="accent" size={16} />}
        chevron={false}
        name={[date, `mood ${score}`, raise && 'marked to raise', note].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('CheckIn', { day })}
      />
    </CardSlice>
  );
});
