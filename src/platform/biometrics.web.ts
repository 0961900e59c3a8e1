import type { Biometrics } from '@/ports/biometrics';

export const biometrics: Biometrics = {
  method: () => Promise.resolve(null),
  keep: () => Promise.reject(new Error('Biometrics are not offered in a browser')),
  read: () => Promise.resolve(null),
  forget: () => Promise.resolve(),
};
