export interface ReadableFile {
  size: number;
  /** Up to `length` bytes from `offset`. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes any copy that the app holds. */
  release(): Promise<void>;
}

/** A file that the app builds piece by piece, and can read back before handing it over. */
export interface OutgoingFile extends ReadableFile {
  append(bytes: Uint8Array): Promise<void>;
  /** Lets the person choose where it goes. False when they backed out. */
  handOver(): Promise<boolean>;
}

export interface Files {
  /** Null when the person backed out. */
  pick(): Promise<ReadableFile | null>;
  create(name: string, mimeType: string): Promise<OutgoingFile>;
}
