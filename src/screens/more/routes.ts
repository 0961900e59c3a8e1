import type { ScreenLoaders } from '../shared/navigation';

declare module '../shared/navigation' {
  interface Routes {
    About: undefined;
  }
}

export const moreScreens: ScreenLoaders<'About'> = {
  About: async () => (await import('./AboutScreen')).AboutScreen,
};
