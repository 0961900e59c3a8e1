import type { ScreenLoaders } from '../common/navigation';

declare module '../common/navigation' {
  interface Routes {
    Import: undefined;
    RawExport: undefined;
  }
}

export const importScreens: ScreenLoaders<'Import' | 'RawExport'> = {
  Import: async () => (await import('./ImportScreen')).ImportScreen,
  RawExport: async () => (await import('./RawExportScreen')).RawExportScreen,
};
