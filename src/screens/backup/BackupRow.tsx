import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { useBackupAge } from './useBackupAge';

export function BackupRow() {
  const navigation = useNavigation();
  const { text, isDue } = useBackupAge();
  return (
    <ListRow
      leading={<IconTile icon={Archive} tone={isDue ? 'notice' : 'accent'} />}
      title="Backup"
      subtitle={isDue ? `${text}. Worth making one when you can.` : text}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
