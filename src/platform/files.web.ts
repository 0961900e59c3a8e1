import { getDocumentAsync } from 'expo-document-picker';
import type { Files, OutgoingFile } from '@/ports/files';

/** A browser gives no word of when it has taken hold of a download. */
const DOWNLOAD_GRACE_MS = 60_000;

const readPart = async (blob: Blob, offset: number, length: number) =>
  new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());

/** A blob's bytes are held outside the page's heap, and a longer blob shares its older parts. */
function outgoingFile(name: string, type: string): OutgoingFile {
  let blob = new Blob([], { type });
  return {
    destinations: ['folder'],
    get size() {
      return blob.size;
    },
    read: (offset, length) => readPart(blob, offset, length),
    async append(bytes) {
      blob = new Blob([blob, bytes as Uint8Array<ArrayBuffer>], { type });
      // Waits until the browser has stored the part, and fails here if it had no room.
      await readPart(blob, blob.size - 1, 1);
    },
    handOver() {
      const href = URL.createObjectURL(blob);
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
      return Promise.resolve(true);
    },
    release() {
      blob = new Blob();
      return Promise.resolve();
    },
  };
}

export const files: Files = {
  async pick() {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset?.file) return null;
    const { file, uri } = asset;
    return {
      size: file.size,
      read: (offset, length) => readPart(file, offset, length),
      release: () => Promise.resolve(URL.revokeObjectURL(uri)),
    };
  },
  create: (name, mimeType) => Promise.resolve(outgoingFile(name, mimeType)),
};
