import type { Contents } from '@/domain/summary/contents';
import type { DayRange } from '@/domain/time/days';
import type { ScreenLoaders } from '../common/navigation';

declare module '../common/navigation' {
  // The choices are params so that what was left out stays out after the diary has locked.
  interface Routes {
    Export: { range?: DayRange; contents?: Contents } | undefined;
    ExportPreview: { range: DayRange; contents: Contents };
    ShareSummary: { visitId?: string; contents?: Contents } | undefined;
  }
}

export const exportScreens: ScreenLoaders<'Export' | 'ExportPreview' | 'ShareSummary'> = {
  Export: async () => (await import('./ExportScreen')).ExportScreen,
  ExportPreview: async () => (await import('./ExportPreviewScreen')).ExportPreviewScreen,
  ShareSummary: async () => (await import('./ShareSummaryScreen')).ShareSummaryScreen,
};
