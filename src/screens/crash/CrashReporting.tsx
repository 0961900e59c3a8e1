import { useEffect } from 'react';
import { crashQueueOf } from '@/diary/crashQueue';
import { usePorts } from '../common/device';
import { useSetting } from '../common/diary';

/** Mounted while the diary is open, since the person's consent is sealed in the diary. */
export function CrashReporting() {
  const ports = usePorts();
  const isOn = useSetting('crashReports')?.on && ports.crashReports.available;
  useEffect(
    () => (isOn ? ports.crashReports.start(crashQueueOf(ports)) : undefined),
    [isOn, ports],
  );
  return null;
}
