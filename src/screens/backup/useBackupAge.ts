import { backupAge } from '@/diary/backup/state';
import { useNow } from '../common/device';
import { useSetting } from '../common/diary';

export function useBackupAge() {
  const { days, isDue } = backupAge(useSetting('backup'), useNow());
  if (days === null) return { text: 'No backup yet', isDue };
  return { text: `Last backup ${['today', 'yesterday'][days] ?? `${days} days ago`}`, isDue };
}
