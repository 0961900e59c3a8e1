import { useEffect, useState } from 'react';
import { endScan, scanIn } from '@/diary/prescriptions/scan';
import type { Photos } from '@/ports/photos';
import type { TextReader } from '@/ports/textReader';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Loading } from '@/ui/Loading';
import { Screen } from '@/ui/Screen';
import { usePorts } from '../common/device';
import { useRecords } from '../common/diary';
import type { ScreenProps } from '../common/navigation';
import { useWrite } from '../common/useWrite';
import { CropStep } from './CropStep';
import { NothingFound } from './NothingFound';
import { PickStep } from './PickStep';
import { ReadStep } from './ReadStep';
import { ReviewStep } from './ReviewStep';
import { SaveStep } from './SaveStep';
import { SCAN_TITLE, type Exits } from './steps';
import { usePick } from './usePick';

interface Tools {
  photos: Photos;
  textReader: TextReader;
}

function Steps({
  route,
  exits,
  photos,
  textReader,
}: ScreenProps<'Scan'> & Tools & { exits: Exits }) {
  const scan = scanIn(useRecords('drafts'));
  const picker = usePick(photos, route.key);

  if (!scan) return <PickStep {...picker} {...exits} warns={textReader.sendsUsageMetrics} />;
  const key = scan.prescriptionId;
  if (scan.stage === 'save') return <SaveStep scan={scan} visitId={route.params?.visitId} />;
  if (scan.stage === 'review') {
    const Step = scan.reading.candidates.length > 0 ? ReviewStep : NothingFound;
    return <Step key={key} scan={scan} {...exits} />;
  }
  if (scan.stage === 'crop' && photos.editor) {
    return <CropStep scan={scan} editor={photos.editor} {...exits} />;
  }
  return <ReadStep key={key} scan={scan} photos={photos} textReader={textReader} {...exits} />;
}

export function ScanScreen(props: ScreenProps<'Scan'>) {
  const { navigation, route } = props;
  const ports = usePorts();
  const write = useWrite();
  const [tools, setTools] = useState<Tools | null>();

  useEffect(() => {
    Promise.all([ports.photos(), ports.textReader()]).then(
      ([photos, textReader]) => setTools({ photos, textReader }),
      () => setTools(null),
    );
  }, [ports]);

  const exits: Exits = {
    retake: () => void write(endScan),
    leave: () => void write(endScan).then(() => navigation.isFocused() && navigation.goBack()),
    enterManually: () =>
      void write(endScan).then(() => navigation.replace('MedicationEdit', route.params)),
  };

  if (tools) return <Steps {...props} {...tools} exits={exits} />;
  return (
    <Screen title={SCAN_TITLE} onBack={navigation.goBack}>
      {tools === undefined ? (
        <Loading label="Getting ready" />
      ) : (
        <EmptyState title="Scanning could not start" message="You can still type the details in.">
          <Button label="Enter manually" onPress={exits.enterManually} />
        </EmptyState>
      )}
    </Screen>
  );
}
