import type { Day } from '@/domain/time/days';
import type { ScreenLoaders } from '../common/navigation';

declare module '../common/navigation' {
  interface Routes {
    MedicationDetail: { id: string };
    MedicationEdit:
      { id?: string; visitId?: string; proposalDraftId?: string; restart?: true } | undefined;
    DoseHistory: { id: string; day?: Day };
    CatchUp: { day?: Day } | undefined;
  }
}

export const medsScreens: ScreenLoaders<
  'MedicationDetail' | 'MedicationEdit' | 'DoseHistory' | 'CatchUp'
> = {
  MedicationDetail: async () => (await import('./MedicationDetailScreen')).MedicationDetailScreen,
  MedicationEdit: async () => (await import('./MedicationEditScreen')).MedicationEditScreen,
  DoseHistory: async () => (await import('./DoseHistoryScreen')).DoseHistoryScreen,
  CatchUp: async () => (await import('./CatchUpScreen')).CatchUpScreen,
};
