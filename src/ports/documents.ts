import type { ComponentType } from 'react';
import type { Paper } from '@/domain/paper';

export interface PrintableDocument {
  /** Without an ending, and with none of the person's text. */
  fileName: string;
  html: string;
  paper: Paper;
}

export interface PreviewProps {
  document: PrintableDocument;
  label: string;
  /** At printed size, and not shrunk to fit. */
  zoomed: boolean;
}

export interface Documents {
  /** In a browser, `share` opens the print dialog and the preview cannot be pinched. */
  viaPrintDialog: boolean;
  /**
   * Makes a PDF and opens the share sheet. Whether it was then sent cannot be known.
   * Any plaintext copy that outlives the call is removed when `signal` aborts.
   */
  share(document: PrintableDocument, signal?: AbortSignal): Promise<void>;
  /** Fills its parent with the pages. It runs no script and fetches nothing. */
  Preview: ComponentType<PreviewProps>;
}
