import { backupAge } from '@/diary/backup/state';
import { useNow } from '../shared/device';
import { useSetting } from '../shared/diary';

export function useBackupAge() {
  const { days, isDue } = backupAge(useSetting('backup'), useNow());
  if (days === null) return { text: 'No backup yet', isDue };
  return { text: `Last backup ${['today', 'yesterday'][days] ?? `${days} days ago`}`, isDue };
}
