import { useEffect, useRef, useState } from 'react';
import type { PrintableDocument } from '@/ports/documents';
import { useDialogs } from '@/ui/dialogs';
import { usePorts } from './device';

/** Makes one PDF at a time and offers it to other apps. It says so if that fails. */
export function useShareDocument() {
  const ports = usePorts();
  const { alert } = useDialogs();
  const [busy, setBusy] = useState(false);
  const isRunning = useRef(false);
  const lastShare = useRef<AbortController>(null);

  // Locking unmounts the screen, and no plaintext may remain after that.
  useEffect(() => () => lastShare.current?.abort(), []);

  async function share(document: PrintableDocument) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    lastShare.current = new AbortController();
    const { signal } = lastShare.current;
    try {
      await (await ports.documents()).share(document, signal);
    } catch {
      void alert({
        title: 'Could not make the PDF',
        message: 'Your diary is unchanged. Check that this device has free space, then try again.',
      });
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { share, busy };
}
