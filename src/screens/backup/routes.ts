import type { ScreenLoaders } from '../common/navigation';

declare module '../common/navigation' {
  interface Routes {
    Backup: undefined;
    Restore: undefined;
  }
}

export const backupScreens: ScreenLoaders<'Backup' | 'Restore'> = {
  Backup: async () => (await import('./BackupScreen')).BackupScreen,
  Restore: async () => (await import('./RestoreScreen')).RestoreScreen,
};
