import type { Destination, Files, OutgoingFile, ReadableFile } from '@/ports/files';

interface SavedFile {
  name: string;
  mimeType: string;
  destination: Destination;
  bytes: Uint8Array;
}

export function fakeFiles() {
  const held = new Set<{ bytes: Buffer }>();

  function hold(bytes: Uint8Array) {
    const copy = { bytes: Buffer.from(bytes) };
    held.add(copy);
    const file: ReadableFile = {
      get size() {
        return copy.bytes.length;
      },
      async read(offset, length) {
        if (!held.has(copy)) throw new Error('The file was released');
        return new Uint8Array(copy.bytes.subarray(offset, offset + length));
      },
      release: async () => void held.delete(copy),
    };
    return { copy, file };
  }

  const files = {
    /** What the person picks. Null backs out. */
    toPick: null as Uint8Array | null,
    /** The person backs out of choosing where a file goes. */
    backsOut: false,
    destinations: ['folder'] as OutgoingFile['destinations'],
    /** Sees each piece on its way to the disk: throw for a full disk, or return damaged bytes. */
    onAppend: (bytes: Uint8Array) => bytes,
    /** What was handed over, oldest first. */
    saved: [] as SavedFile[],
    /** The temporary copies that the app has not released. */
    leftovers: () => [...held].map(({ bytes }) => bytes),

    pick: async (): Promise<ReadableFile | null> => files.toPick && hold(files.toPick).file,

    async create(name: string, mimeType: string): Promise<OutgoingFile> {
      const { copy, file } = hold(new Uint8Array());
      return Object.assign(file, {
        destinations: files.destinations,
        async append(bytes: Uint8Array) {
          copy.bytes = Buffer.concat([copy.bytes, files.onAppend(bytes)]);
        },
        async handOver(destination: Destination = files.destinations[0]) {
          if (files.backsOut) return false;
          files.saved.push({ name, mimeType, destination, bytes: await file.read(0, file.size) });
          return true;
        },
      });
    },
  };
  return files satisfies Files;
}
