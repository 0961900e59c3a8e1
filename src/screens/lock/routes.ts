import type { ScreenLoaders } from '../shared/navigation';

declare module '../shared/navigation' {
  interface Routes {
    LockSettings: undefined;
    DeleteAll: undefined;
  }
}

export const lockScreens: ScreenLoaders<'LockSettings' | 'DeleteAll'> = {
  LockSettings: async () => (await import('./LockSettingsScreen')).LockSettingsScreen,
  DeleteAll: async () => (await import('./DeleteAllScreen')).DeleteAllScreen,
};
