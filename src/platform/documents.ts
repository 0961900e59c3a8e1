import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { PAGE_MARGINS, PAPERS } from '@/domain/paper';
import type { Documents, PrintableDocument } from '@/ports/documents';
import { DocumentView } from './DocumentView';
import { files } from './files';

/** Printing writes a plain PDF here, and may leave part of one if it fails. */
export async function sweepDocuments() {
  const folder = new Directory(Paths.cache, 'Print');
  if (folder.exists) folder.delete();
}

async function print({ html, paper }: PrintableDocument): Promise<Uint8Array> {
  try {
    const { uri } = await printToFileAsync({
      html,
      ...PAPERS[paper],
      margins: PAGE_MARGINS,
      // Android would otherwise print at the phone's text size.
      textZoom: 100,
    });
    return await new File(uri).bytes();
  } finally {
    await sweepDocuments();
  }
}

export const documents: Documents = {
  viaPrintDialog: false,
  Preview: DocumentView,
  async share(document) {
    const pdf = await print(document);
    const file = await files.create(`${document.fileName}.pdf`, 'application/pdf');
    try {
      await file.append(pdf);
      await file.handOver('app');
    } finally {
      await file.release();
    }
  },
};
