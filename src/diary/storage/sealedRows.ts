/** Opaque: it says nothing of what the row holds. */
export type RowId = string;

/** The database seen through the diary's key. Plain bytes go in and come out. */
export interface SealedRows {
  ids(): Promise<RowId[]>;
  /** A row that is not there is left out. One that fails to open maps to null. */
  read(ids: readonly RowId[]): Promise<Map<RowId, Uint8Array | null>>;
  /** One transaction: all of it or none. */
  commit(put: ReadonlyMap<RowId, Uint8Array>, remove: readonly RowId[]): Promise<void>;
}
