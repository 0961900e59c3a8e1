import type { ScreenLoaders } from '../common/navigation';

declare module '../common/navigation' {
  interface Routes {
    Scan: { visitId?: string } | undefined;
    PrescriptionPhoto: { id: string };
  }
}

export const scanScreens: ScreenLoaders<'Scan' | 'PrescriptionPhoto'> = {
  Scan: async () => (await import('./ScanScreen')).ScanScreen,
  PrescriptionPhoto: async () =>
    (await import('./PrescriptionPhotoScreen')).PrescriptionPhotoScreen,
};
