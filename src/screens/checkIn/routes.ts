import type { Day } from '@/domain/time/days';
import type { ScreenLoaders } from '../common/navigation';

declare module '../common/navigation' {
  interface Routes {
    CheckIn: { day?: Day; score?: number; isDraft?: true } | undefined;
  }
}

export const checkInScreens: ScreenLoaders<'CheckIn'> = {
  CheckIn: async () => (await import('./CheckInScreen')).CheckInScreen,
};
