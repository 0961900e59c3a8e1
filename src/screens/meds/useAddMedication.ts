import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useDialogs } from '@/ui/dialogs';

/** The two ways to add a medication, and a menu that offers both. */
export function useAddMedication(visitId?: string) {
  const navigation = useNavigation();
  const { choose } = useDialogs();
  const ways = [
    {
      label: 'Scan prescription',
      icon: ScanText,
      value: () => navigation.navigate('Scan', { visitId }),
    },
    {
      label: 'Enter manually',
      icon: Pencil,
      value: () => navigation.navigate('MedicationEdit', { visitId }),
    },
  ];
  const offer = () => void choose({ title: 'Add medication', options: ways }).then((go) => go?.());
  return { ways, offer };
}
