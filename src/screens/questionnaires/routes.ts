import type { ScreenLoaders } from '../shared/navigation';

declare module '../shared/navigation' {
  interface Routes {
    Questionnaires: undefined;
    Questionnaire: { kind: 'phq9' | 'gad7' };
  }
}

export const questionnairesScreens: ScreenLoaders<'Questionnaires' | 'Questionnaire'> = {
  Questionnaires: async () => (await import('./QuestionnairesScreen')).QuestionnairesScreen,
  Questionnaire: async () => (await import('./QuestionnaireScreen')).QuestionnaireScreen,
};
