import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { deleteMedication } from '@/diary/medications/medications';
import type { Medication } from '@/domain/medications/schema';
import { useDialogs } from '@/ui/dialogs';
import { useToast } from '@/ui/toast';
import { useWrite } from '../../common/useWrite';

const KEEP = {
  value: true,
  label: 'Delete and keep dose history',
  hint: 'Its doses stay in your records, marked “(deleted)”.',
  icon: Archive,
};
const ERASE = {
  value: false,
  label: 'Delete with dose history',
  hint: 'Everything about it is gone for good.',
  icon: Trash,
  destructive: true,
};

export function useDeleteMedication({ id, name, deleted }: Medication) {
  const navigation = useNavigation();
  const write = useWrite();
  const toast = useToast();
  const { choose } = useDialogs();
  return async () => {
    const keepHistory = await choose({
      title: `Delete ${name}?`,
      options: deleted ? [ERASE] : [KEEP, ERASE],
    });
    if (keepHistory === undefined) return;
    if (!(await write((tx) => deleteMedication(tx, id, { keepHistory })))) return;
    toast('Medication deleted');
    navigation.goBack();
  };
}
