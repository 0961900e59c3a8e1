import ImageOff from 'lucide-react-native/icons/image-off';
import Trash from 'lucide-react-native/icons/trash';
import { deletePrescription } from '@/diary/prescriptions/prescriptions';
import { useDialogs } from '@/ui/dialogs';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { Loading } from '@/ui/Loading';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/toast';
import { useRecords } from '../common/diary';
import type { ScreenProps } from '../common/navigation';
import { useWrite } from '../common/useWrite';
import { usePhoto } from './usePhoto';
import { usePrescriptionDates } from './usePrescriptionDates';
import { ZoomableImage } from './ZoomableImage';

export function PrescriptionPhotoScreen({ navigation, route }: ScreenProps<'PrescriptionPhoto'>) {
  const { id } = route.params;
  const photo = usePhoto(id);
  const dates = usePrescriptionDates(id);
  const isSaved = useRecords('medications').some((each) => each.prescriptionIds.includes(id));
  const { confirm } = useDialogs();
  const write = useWrite();
  const toast = useToast();

  async function remove() {
    const sure = await confirm({
      title: 'Delete this prescription?',
      message: 'The photo and its scanned text will be removed. Your medications stay as they are.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!sure || !(await write((tx) => deletePrescription(tx, id)))) return;
    navigation.goBack();
    toast('Prescription deleted');
  }

  return (
    <Screen
      title="Prescription"
      onBack={navigation.goBack}
      actions={
        isSaved && (
          <IconButton icon={Trash} label="Delete prescription" onPress={() => void remove()} />
        )
      }
      scroll={false}
      wide
    >
      {!!dates && (
        <Text variant="caption" tone="muted" align="center">
          {dates}
        </Text>
      )}
      {photo && <ZoomableImage uri={photo.uri} label="Your prescription" />}
      {photo === undefined && <Loading label="Opening the photo" />}
      {photo === null && (
        <EmptyState
          icon={ImageOff}
          title="This photo could not be opened"
          message="Your medications are not affected."
        />
      )}
    </Screen>
  );
}
