import type { ScreenLoaders } from '../common/navigation';

declare module '../common/navigation' {
  interface Routes {
    HelpNow: undefined;
    SafetyPlanEdit: undefined;
  }
}

export const helpScreens: ScreenLoaders<'HelpNow' | 'SafetyPlanEdit'> = {
  HelpNow: async () => (await import('./HelpNowScreen')).HelpNowScreen,
  SafetyPlanEdit: async () => (await import('./SafetyPlanEditScreen')).SafetyPlanEditScreen,
};
