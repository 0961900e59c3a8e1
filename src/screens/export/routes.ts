import type { ScreenLoaders } from '../shared/navigation';

declare module '../shared/navigation' {
  interface Routes {
    Export: undefined;
    ShareSummary: { visitId?: string } | undefined;
  }
}

export const exportScreens: ScreenLoaders<'Export' | 'ShareSummary'> = {
  Export: async () => (await import('./ExportScreen')).ExportScreen,
  ShareSummary: async () => (await import('./ShareSummaryScreen')).ShareSummaryScreen,
};
