import { useEffect, useState } from 'react';
import type { BiometricMethod } from '@/ports/biometrics';
import { usePorts } from '../common/device';

/** Null until the device has said that it has one. */
export function useBiometricMethod() {
  const { biometrics } = usePorts();
  const [method, setMethod] = useState<BiometricMethod | null>(null);
  useEffect(() => {
    biometrics.method().then(setMethod, () => undefined);
  }, [biometrics]);
  return method;
}
