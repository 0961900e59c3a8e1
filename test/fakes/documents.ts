import { createElement } from 'react';
import type { Documents, PrintableDocument } from '@/ports/documents';

export function fakeDocuments() {
  const documents = {
    /** What reached the share sheet, oldest first. */
    shared: [] as PrintableDocument[],
    /** Set to make sharing fail. */
    failure: null as Error | null,
    viaPrintDialog: false,
    async share(document: PrintableDocument) {
      if (documents.failure) throw documents.failure;
      documents.shared.push(document);
    },
    Preview: (({ document, label }) =>
      createElement('View', { 'aria-label': label, document })) as Documents['Preview'],
  };
  return documents satisfies Documents;
}
