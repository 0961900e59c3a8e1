import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { Card } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { useFormats, useToday } from '../common/device';
import { useRecords } from '../common/diary';

/** Followed by the day on which the check-in was begun. */
export const NEW_CHECK_IN_DRAFT = 'check-in:new:';

/** Today's own draft comes back in the form. Those of earlier days are reached from here. */
export function UnsavedCheckIns() {
  const navigation = useNavigation();
  const formats = useFormats();
  const today = useToday();
  return useRecords('drafts')
    .filter(({ id }) => id.startsWith(NEW_CHECK_IN_DRAFT))
    .map(({ id }) => id.slice(NEW_CHECK_IN_DRAFT.length))
    .filter((day) => day !== today)
    .map((day) => (
      <Card key={day} divided>
        <ListRow
          leading={<IconTile icon={PencilLine} tone="muted" />}
          title="Unsaved check-in"
          subtitle={`You began it ${formats.onDate(day, today)}`}
          onPress={() => navigation.navigate('CheckIn', { day, isDraft: true })}
        />
      </Card>
    ));
}
