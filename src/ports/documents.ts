export interface PrintableDocument {
  /** Without an ending, and with none of the person's text. */
  fileName: string;
  html: string;
  paper: 'A4' | 'Letter';
}

export interface Documents {
  /** Makes a PDF and opens the share sheet, or in a browser, the print dialog. */
  share(document: PrintableDocument): Promise<void>;
}
