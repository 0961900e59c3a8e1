import { useState } from 'react';
import { diallable } from '@/domain/help/phone';
import { usePorts } from '../common/device';

export function useDialler() {
  const { links } = usePorts();
  const [failedFor, setFailedFor] = useState<string>();
  const open = (scheme: 'tel' | 'sms') => (phone: string) => {
    const number = diallable(phone);
    setFailedFor(number ? undefined : phone);
    if (number) links.open(`${scheme}:${number}`).catch(() => setFailedFor(phone));
  };
  return {
    call: open('tel'),
    text: open('sms'),
    problemWith: (phone: string) =>
      phone === failedFor
        ? `This device could not do that. Use a phone to reach ${phone}.`
        : undefined,
  };
}
