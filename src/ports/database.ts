export type SqlValue = string | Uint8Array;

export interface PreparedStatement {
  executeAsync(values: SqlValue[]): Promise<unknown>;
  finalizeAsync(): Promise<void>;
}

export interface Connection {
  prepareAsync(sql: string): Promise<PreparedStatement>;
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** The app's one SQLite file. */
export interface Database {
  /** False where a blob has to be selected as hex to come back whole. */
  returnsBlobs: boolean;
  /** Resolves once no other copy of the app holds the file. Calls back if that means a wait. */
  claim(onWait: () => void): Promise<void>;
  connect(): Promise<Connection>;
  /** Deletes the file and its side files, if they are there. No connection may be open. */
  destroy(): Promise<void>;
}
