import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { type Scan, startScan } from '@/diary/prescriptions/scan';
import type { Photo } from '@/domain/prescriptions/photo';
import type { PhotoEditor } from '@/ports/photos';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useWrite } from '../common/useWrite';
import type { Exits } from './steps';
import { usePhoto } from './usePhoto';

const WHOLE = { left: 0, top: 0, width: 100, height: 100 };

export function CropStep({ scan, editor, retake }: Exits & { scan: Scan; editor: PhotoEditor }) {
  const write = useWrite();
  const photo = usePhoto(scan.prescriptionId);
  const [area, setArea] = useState(WHOLE);
  const [busy, setBusy] = useState(false);

  async function edit(change: (photo: Photo) => Promise<Photo>, next: 'crop' | 'read') {
    if (!photo || busy) return;
    setBusy(true);
    const source = { ...scan.size, jpeg: photo.jpeg };
    if (await write(async (tx) => startScan(tx, await change(source), next))) setArea(WHOLE);
    setBusy(false);
  }

  return (
    <Screen
      title="Crop photo"
      onBack={retake}
      actions={
        <Button
          label="Rotate"
          icon={RotateCw}
          variant="text"
          size="small"
          onPress={() => void edit(editor.turn, 'crop')}
        />
      }
      footer={
        <Button
          label="Read photo"
          busy={busy || photo === undefined}
          disabled={!photo}
          onPress={() => void edit((source) => editor.crop(source, area), 'read')}
        />
      }
    >
      <Text tone="muted" align="center">
        Turn the text upright, and drag the corners to leave out what you don’t want kept.
      </Text>
      {photo && <editor.CropArea uri={photo.uri} area={area} onChange={setArea} />}
    </Screen>
  );
}
