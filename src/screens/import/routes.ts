import type { ScreenLoaders } from '../shared/navigation';

declare module '../shared/navigation' {
  interface Routes {
    Import: undefined;
    RawExport: undefined;
  }
}

export const importScreens: ScreenLoaders<'Import' | 'RawExport'> = {
  Import: async () => (await import('./ImportScreen')).ImportScreen,
  RawExport: async () => (await import('./RawExportScreen')).RawExportScreen,
};
