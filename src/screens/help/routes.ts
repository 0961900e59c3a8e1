import type { ScreenLoaders } from '../shared/navigation';

declare module '../shared/navigation' {
  interface Routes {
    HelpNow: undefined;
  }
}

export const helpScreens: ScreenLoaders<'HelpNow'> = {
  HelpNow: async () => (await import('./HelpNowScreen')).HelpNowScreen,
};
