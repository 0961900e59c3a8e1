import Camera from 'lucide-react-native/icons/camera';
import type { Scan } from '@/diary/prescriptions/scan';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { ScanPreview } from './ScanPreview';
import type { Exits } from './steps';

export function NothingFound({ scan, leave, retake, enterManually }: Exits & { scan: Scan }) {
  return (
    <Screen title="Review scan" onBack={leave}>
      <ScanPreview scan={scan} />
      <EmptyState
        title="No medication text found — enter manually"
        message="Or try a closer, sharper photo with the text upright."
      >
        <Button label="Enter manually" onPress={enterManually} />
        <Button label="Retake" icon={Camera} variant="outline" onPress={retake} />
      </EmptyState>
    </Screen>
  );
}
