import { useEffect, useState } from 'react';
import { keepReading, type Scan } from '@/diary/prescriptions/scan';
import { readPrescription } from '@/domain/prescriptions/readPrescription';
import { Refusal } from '@/domain/refusal';
import type { Photos } from '@/ports/photos';
import type { TextReader } from '@/ports/textReader';
import { Banner } from '@/ui/Banner';
import { Progress } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { useDiary } from '../common/diary';
import { ScanPreview } from './ScanPreview';
import { type Exits, SCAN_TITLE } from './steps';
import { usePhoto } from './usePhoto';

const FAILED = 'The photo could not be read just now.';

interface Props extends Exits {
  scan: Scan;
  photos: Photos;
  textReader: TextReader;
}

export function ReadStep({ scan, photos, textReader, retake, enterManually }: Props) {
  const diary = useDiary();
  const { prescriptionId } = scan;
  const photo = usePhoto(prescriptionId);
  const [done, setDone] = useState(0);
  const [failure, setFailure] = useState<string>();

  useEffect(() => {
    if (!photo || failure) return;
    const cancel = new AbortController();
    const { signal } = cancel;
    photos
      .lend(photo.jpeg, (uri) => textReader.recognize(uri, { signal, onProgress: setDone }))
      .then((page) => {
        const reading = readPrescription(page);
        return diary.write((tx) => keepReading(tx, prescriptionId, page.text, reading));
      })
      .catch((error: unknown) => {
        if (!signal.aborted) setFailure(error instanceof Refusal ? error.message : FAILED);
      });
    return () => cancel.abort();
  }, [diary, photos, textReader, prescriptionId, photo, failure]);

  return (
    <Screen title={SCAN_TITLE} onBack={retake}>
      <ScanPreview scan={scan} />
      {failure || photo === null ? (
        <Banner
          urgent
          message={failure ?? FAILED}
          actions={[
            {
              label: 'Try again',
              onPress: failure === FAILED ? () => setFailure(undefined) : retake,
            },
            { label: 'Enter manually', onPress: enterManually },
          ]}
        />
      ) : (
        <Progress label="Reading the photo" value={done} onCancel={retake} />
      )}
    </Screen>
  );
}
