import type { QuestionnaireKind } from '@/domain/questionnaires/instruments';
import type { Day } from '@/domain/time/days';
import type { ScreenLoaders } from '../common/navigation';

declare module '../common/navigation' {
  interface Routes {
    Questionnaires: undefined;
    Questionnaire: { kind: QuestionnaireKind };
    QuestionnaireResult: { id: string; day: Day };
  }
}

export const questionnairesScreens: ScreenLoaders<
  'Questionnaires' | 'Questionnaire' | 'QuestionnaireResult'
> = {
  Questionnaires: async () => (await import('./QuestionnairesScreen')).QuestionnairesScreen,
  Questionnaire: async () => (await import('./QuestionnaireScreen')).QuestionnaireScreen,
  QuestionnaireResult: async () => (await import('./ResultScreen')).ResultScreen,
};
