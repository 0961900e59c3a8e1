import type { Tally } from '@/diary/backup/tally';
import { counted } from '@/domain/text/words';
import { nowAt } from '@/domain/time/wallClock';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import { Text } from '@/ui/Text';
import { useLock, useVault } from '../lock/vaultContext';
import { useFormats, useNow } from '../common/device';
import type { Comparison } from './OpenBackup';

const NAMES = [
  ['checkIns', 'check-in'],
  ['medications', 'medication'],
  ['doses', 'dose'],
  ['visits', 'visit'],
  ['questionnaires', 'questionnaire'],
  ['photos', 'photo'],
] as const;

function Holdings({ tally, ...heading }: { title: string; subtitle: string; tally: Tally }) {
  const formats = useFormats();
  return (
    <Card role="group" aria-label={heading.title} gap="xs" {...heading}>
      {NAMES.map(([kind, name]) => (
        <Text key={kind}>{counted(tally[kind], name)}</Text>
      ))}
      <Text variant="caption" tone="muted">
        {tally.lastDay ? `Up to ${formats.date(tally.lastDay)}` : 'No dated entries'}
      </Text>
    </Card>
  );
}

/** What the file holds, beside what it would replace. */
export function RestorePreview({ backup, here }: Comparison) {
  const formats = useFormats();
  const lock = useLock();
  const isFirstLaunch = useVault().state.stage.is === 'new';
  const made = nowAt(backup.createdAt, useNow().zone);
  const inBackup = (
    <Holdings
      title="The backup"
      subtitle={`${formats.date(made.day)}, ${formats.time(made.time)}`}
      tally={backup.tally}
    />
  );

  if (!here) {
    return (
      <>
        {inBackup}
        {!isFirstLaunch && (
          <Banner message="This replaces the diary that cannot be opened here. Anything written in it since this backup is then gone for good." />
        )}
      </>
    );
  }
  return (
    <>
      <Columns minWidth={160}>
        {inBackup}
        <Holdings title="Here now" subtitle="Will be replaced" tally={here} />
      </Columns>
      <Banner message="The two are not merged. Anything that is here but not in the backup is deleted." />
      {lock && <Text tone="muted">Your {lock.kind} stays the same.</Text>}
    </>
  );
}
