import type { ScreenLoaders } from '../common/navigation';

declare module '../common/navigation' {
  interface Routes {
    Search: { type?: 'visits' | 'medications' } | undefined;
  }
}

export const searchScreens: ScreenLoaders<'Search'> = {
  Search: async () => (await import('./SearchScreen')).SearchScreen,
};
