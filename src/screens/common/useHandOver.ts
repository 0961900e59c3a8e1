import FolderDown from 'lucide-react-native/icons/folder-down';
import Share2 from 'lucide-react-native/icons/share-2';
import type { Destination, OutgoingFile } from '@/ports/files';
import { useDialogs } from '@/ui/dialogs';

const CHOICES = {
  folder: { label: 'Save to a folder', hint: 'On this phone or a memory card', icon: FolderDown },
  app: { label: 'Send to an app', hint: 'Such as a cloud drive or email', icon: Share2 },
};

/** Hands a file over, asking where if the device has several ways. False when the person backed out. */
export function useHandOver() {
  const { choose } = useDialogs();
  return async (file: OutgoingFile): Promise<boolean> => {
    if (file.destinations.length === 1) return file.handOver();
    const destination = await choose<Destination>({
      title: 'Where should the file go?',
      options: file.destinations.map((value) => ({ value, ...CHOICES[value] })),
    });
    return destination !== undefined && file.handOver(destination);
  };
}
