import type { Documents } from '@/ports/documents';
import { withAppFonts } from './appFonts.web';
import { DocumentView } from './DocumentView';

/** A phone's browser returns from `print` at once, and reads the page while its dialog is open. */
const DIALOG_GRACE_MS = 2 * 60_000;

let lastFrame: HTMLIFrameElement | undefined;

function loadOutOfSight(html: string): Promise<HTMLIFrameElement> {
  const frame = document.createElement('iframe');
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  frame.tabIndex = -1;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = withAppFonts(html);
  return new Promise((resolve) => {
    frame.addEventListener('load', () => resolve(frame));
    document.body.append(frame);
  });
}

export const documents: Documents = {
  viaPrintDialog: true,
  Preview: DocumentView,
  async share({ html, fileName }, signal) {
    lastFrame?.remove();
    const frame = await loadOutOfSight(html);
    if (signal?.aborted) return frame.remove();
    signal?.addEventListener('abort', () => frame.remove());
    lastFrame = frame;
    const { title } = document;
    try {
      // Fonts are asked for only once the page has been laid out.
      frame.contentDocument?.body.getBoundingClientRect();
      await frame.contentDocument?.fonts.ready;
      // The dialog names the file after the outer page.
      document.title = fileName;
      frame.contentWindow?.print();
    } finally {
      document.title = title;
      setTimeout(() => frame.remove(), DIALOG_GRACE_MS);
    }
  },
};
