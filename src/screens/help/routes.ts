import type { ScreenLoaders } from '../shared/navigation';

declare module '../shared/navigation' {
  interface Routes {
    HelpNow: undefined;
    SafetyPlanEdit: undefined;
  }
}

export const helpScreens: ScreenLoaders<'HelpNow' | 'SafetyPlanEdit'> = {
  HelpNow: async () => (await import('./HelpNowScreen')).HelpNowScreen,
  SafetyPlanEdit: async () => (await import('./SafetyPlanEditScreen')).SafetyPlanEditScreen,
};
