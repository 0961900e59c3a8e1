import Camera from 'lucide-react-native/icons/camera';
import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { confirmScan, type ScanAt } from '@/diary/prescriptions/scan';
import { counted } from '@/domain/text/words';
import { Button } from '@/ui/Button';
import { useDialogs } from '@/ui/dialogs';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { useDraftForm } from '../common/useDraftForm';
import { CandidateCard } from './CandidateCard';
import { reviewSchema, untouchedReview } from './reviewForm';
import { ScanPreview } from './ScanPreview';
import type { Exits } from './steps';

export function ReviewStep({ scan, leave, retake }: Exits & { scan: ScanAt<'review'> }) {
  const { confirm } = useDialogs();
  const { candidates } = scan.reading;
  const { form, save, saving, discard } = useDraftForm({
    draftId: `scan-review:${scan.prescriptionId}`,
    schema: reviewSchema,
    initial: untouchedReview(candidates),
  });
  const choices = useWatch({
    control: form.control,
    name: candidates.map((_, place) => `items.${place}.choice` as const),
  });
  const confirmed = choices.filter((choice) => choice === 'confirmed').length;
  const marks = candidates.flatMap(({ frame, doubts }, place) =>
    frame && choices[place] !== 'leftOut'
      ? { frame, doubtful: choices[place] === 'undecided' && Object.keys(doubts).length > 0 }
      : [],
  );

  async function abandon(exit: () => void) {
    const sure = await confirm({
      title: 'Discard this scan?',
      message: 'The photo and what was read from it will be removed.',
      confirmLabel: 'Discard scan',
      destructive: true,
    });
    if (!sure) return;
    discard();
    exit();
  }

  const carryOn = () =>
    save((tx, { items }) =>
      confirmScan(
        tx,
        scan,
        candidates.flatMap((candidate, place) =>
          items[place]?.choice === 'confirmed' ? { ...candidate, ...items[place] } : [],
        ),
      ),
    );

  return (
    <Screen
      title="Review scan"
      onBack={() => void abandon(leave)}
      actions={
        <Button
          label="Retake"
          icon={Camera}
          variant="text"
          size="small"
          onPress={() => void abandon(retake)}
        />
      }
      footer={
        <Button
          label={`Continue with ${confirmed} of ${candidates.length}`}
          disabled={confirmed === 0}
          busy={saving}
          onPress={() => void carryOn()}
        />
      }
    >
      <ScanPreview scan={scan} marks={marks} />
      <Stack gap="xxs" style={{ paddingHorizontal: spacing.xs }}>
        <Text variant="headline" heading={2}>
          {counted(candidates.length, 'medication')} found
        </Text>
        <Text variant="caption" tone="muted">
          Read on this {Platform.OS === 'web' ? 'device' : 'phone'}. Compare each with the photo.
        </Text>
      </Stack>
      {candidates.map((candidate, place) => (
        <CandidateCard key={place} form={form} place={place} candidate={candidate} />
      ))}
    </Screen>
  );
}
