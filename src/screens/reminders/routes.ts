import type { ScreenLoaders } from '../common/navigation';

declare module '../common/navigation' {
  interface Routes {
    Notifications: undefined;
  }
}

export const remindersScreens: ScreenLoaders<'Notifications'> = {
  Notifications: async () => (await import('./NotificationsScreen')).NotificationsScreen,
};
