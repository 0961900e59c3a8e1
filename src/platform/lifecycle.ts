import { AppState, type AppStateStatus } from 'react-native';
import type { AppPhase, Lifecycle } from '@/ports/lifecycle';

const toPhase = (status: AppStateStatus): AppPhase =>
  status === 'background' || status === 'inactive' ? status : 'active';

export const lifecycle: Lifecycle = {
  phase: () => toPhase(AppState.currentState),
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(toPhase(status)));
    return () => subscription.remove();
  },
};
