import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import ScanText from 'lucide-react-native/icons/scan-text';
import Sun from 'lucide-react-native/icons/sun';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { IconLine } from '@/ui/IconLine';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { type Exits, SCAN_TITLE } from './steps';
import type { usePick } from './usePick';

interface Props extends Exits, ReturnType<typeof usePick> {
  /** Whether to tell of the recogniser's usage metrics. */
  warns: boolean;
}

export function PickStep({ pick, isPicking, problem, openSettings, warns, ...exits }: Props) {
  return (
    <Screen title={SCAN_TITLE} onBack={exits.leave}>
      <EmptyState
        icon={ScanText}
        title="Photograph a label, box or prescription"
        message="You check what was read before anything is added."
      />
      <Card gap="md">
        <IconLine icon={Sun}>Lay it flat in good light. Printed text reads best.</IconLine>
        <IconLine icon={Lock}>The photo is read on this device and kept encrypted.</IconLine>
        {warns && (
          <IconLine icon={Info}>
            The text is read by Google’s ML Kit, which sends Google usage metrics, device details
            and an install ID. It never sends the photo or its text.
          </IconLine>
        )}
      </Card>
      <Stack gap="sm" style={{ marginTop: 'auto' }}>
        {problem?.kind === 'failed' && <Banner urgent message={problem.message} />}
        {problem?.kind === 'denied' && (
          <Banner
            urgent
            title="Camera or photo access is off"
            message="Scanning needs it to see the prescription. Allow it in your phone’s settings, or enter the medication manually."
            actions={[{ label: 'Open settings', onPress: openSettings }]}
          />
        )}
        <Button
          label="Take a photo"
          icon={Camera}
          disabled={isPicking}
          onPress={() => pick('camera')}
        />
        <Button
          label="Choose from library"
          icon={Images}
          variant="outline"
          disabled={isPicking}
          onPress={() => pick('library')}
        />
        <Button label="Enter manually" variant="text" onPress={exits.enterManually} />
      </Stack>
    </Screen>
  );
}
