import type { ScreenLoaders } from '../shared/navigation';

declare module '../shared/navigation' {
  interface Routes {
    VisitDetail: { id: string };
    VisitEdit: { id?: string; afterVisitId?: string } | undefined;
  }
}

export const visitsScreens: ScreenLoaders<'VisitDetail' | 'VisitEdit'> = {
  VisitDetail: async () => (await import('./VisitDetailScreen')).VisitDetailScreen,
  VisitEdit: async () => (await import('./VisitEditScreen')).VisitEditScreen,
};
