import type { ScreenLoaders } from '../common/navigation';

declare module '../common/navigation' {
  interface Routes {
    LockSettings: undefined;
    DeleteAll: undefined;
  }
}

export const lockScreens: ScreenLoaders<'LockSettings' | 'DeleteAll'> = {
  LockSettings: async () => (await import('./LockSettingsScreen')).LockSettingsScreen,
  DeleteAll: async () => (await import('./DeleteAllScreen')).DeleteAllScreen,
};
