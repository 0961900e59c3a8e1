import type { ScreenLoaders } from '../shared/navigation';

declare module '../shared/navigation' {
  interface Routes {
    Search: { type?: 'visits' | 'medications' } | undefined;
  }
}

export const searchScreens: ScreenLoaders<'Search'> = {
  Search: async () => (await import('./SearchScreen')).SearchScreen,
};
