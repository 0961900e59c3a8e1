import type { ScreenLoaders } from '../shared/navigation';

declare module '../shared/navigation' {
  interface Routes {
    Notifications: undefined;
  }
}

export const remindersScreens: ScreenLoaders<'Notifications'> = {
  Notifications: async () => (await import('./NotificationsScreen')).NotificationsScreen,
};
