export interface ReadableFile {
  readonly size: number;
  /** Up to `length` bytes from `offset`. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes any copy that the app holds. It never rejects, and may be called twice. */
  release(): Promise<void>;
}

/** A folder on the device, or another app through the share sheet. */
export type Destination = 'folder' | 'app';

/** A file that the app builds piece by piece, and can read back before handing it over. */
export interface OutgoingFile extends ReadableFile {
  /** Android has two, since its share sheet cannot save to a folder. */
  destinations: readonly [Destination, ...Destination[]];
  append(bytes: Uint8Array): Promise<void>;
  /** Lets the person choose where it goes. False when they backed out. */
  handOver(destination?: Destination): Promise<boolean>;
}

export interface Files {
  /** Null when the person backed out. */
  pick(): Promise<ReadableFile | null>;
  create(name: string, mimeType: string): Promise<OutgoingFile>;
}
