import type { ScreenLoaders } from '../common/navigation';

declare module '../common/navigation' {
  interface Routes {
    About: undefined;
  }
}

export const moreScreens: ScreenLoaders<'About'> = {
  About: async () => (await import('./AboutScreen')).AboutScreen,
};
