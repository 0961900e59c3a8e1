import type { ScreenLoaders } from '../common/navigation';

declare module '../common/navigation' {
  interface Routes {
    VisitDetail: { id: string };
    /** `afterVisitId` books a follow-up with that visit's label. */
    VisitEdit: { id?: string; afterVisitId?: string } | undefined;
    AddQuestion: { visitId?: string };
  }
}

export const visitsScreens: ScreenLoaders<'VisitDetail' | 'VisitEdit' | 'AddQuestion'> = {
  VisitDetail: async () => (await import('./VisitDetailScreen')).VisitDetailScreen,
  VisitEdit: async () => (await import('./VisitEditScreen')).VisitEditScreen,
  AddQuestion: async () => (await import('./AddQuestionScreen')).AddQuestionScreen,
};
