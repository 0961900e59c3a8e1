import { isEntryKind, splitName } from '@/diary/storage/layout';
import { counted, listed } from '@/domain/text/words';
import { Banner } from '@/ui/Banner';
import { useFormats } from './device';
import { useSetting, useSnapshot } from './diary';
import { useWrite } from './useWrite';

const PARTS: Record<string, string> = {
  checkIns: 'check-ins',
  answers: 'doses',
  questionnaires: 'questionnaires',
  prescriptions: 'prescriptions',
  photos: 'a photo',
  imports: 'imports',
  medications: 'a medication (it has no doses or reminders until you add it again)',
  visits: 'a visit',
  questions: 'a question',
  drafts: 'a draft',
  settings: 'a setting',
};
const MOST_NAMED = 4;

/** Reports rows that no longer open, until the person has seen each of them. */
export function DamageNotice() {
  const formats = useFormats();
  const write = useWrite();
  const damaged = useSnapshot((snapshot) => snapshot.damaged);
  const seen = useSetting('damageSeen') ?? [];
  const unseen = damaged.filter((name) => !seen.includes(name));
  if (unseen.length === 0) return null;

  const parts = unseen.map(splitName).map(({ kind, key }) => {
    const part = PARTS[kind] ?? 'some entries';
    return isEntryKind(kind) ? `${part} of ${formats.month(key)}` : part;
  });
  const named = parts.slice(0, MOST_NAMED);
  if (parts.length > MOST_NAMED) named.push(counted(parts.length - MOST_NAMED, 'more part'));

  return (
    <Banner
      title="Part of your diary is unreadable"
      message={`Damaged: ${listed(named)}. It is kept as it is, and the rest of your diary works. An earlier backup may still hold it.`}
      actions={[
        {
          label: 'Got it',
          onPress: () => void write((tx) => tx.set('damageSeen', [...seen, ...unseen])),
        },
      ]}
    />
  );
}
