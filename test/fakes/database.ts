import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Database as Sqlite } from 'node-sqlite3-wasm';
import type { Connection, Database, SqlValue } from '@/ports/database';
import type { FakeDisk } from './disk';

const root = join(tmpdir(), `diary-test-${randomUUID()}`);
const removeRoot = () => rmSync(root, { recursive: true, force: true });
if (typeof afterAll === 'function') afterAll(removeRoot);
else process.on('exit', removeRoot);

/** Removed when the test file or the script ends. */
export function temporaryFolder(): string {
  const folder = join(root, randomUUID());
  mkdirSync(folder, { recursive: true });
  return folder;
}

/** Real SQLite. The file is open only during a statement or a transaction, so nothing leaks. */
export function sqliteConnection(path: string, disk: FakeDisk): Connection {
  let open: Sqlite | undefined;
  let pragmas = '';

  function close() {
    open?.close();
    open = undefined;
  }

  function withFile<Result>(job: (sqlite: Sqlite) => Result): Result {
    try {
      if (!open) {
        open = new Sqlite(path);
        open.exec(`${pragmas}; PRAGMA synchronous = OFF`);
      }
      return job(open);
    } finally {
      if (!open?.inTransaction) close();
    }
  }

  const runAsync = async (sql: string, values: SqlValue[]) =>
    disk.write(() => withFile((sqlite) => sqlite.run(sql, values)));

  return {
    async prepareAsync(sql) {
      let isFinalized = false;
      return {
        async executeAsync(values) {
          if (isFinalized) throw new Error(`The statement is finalized: ${sql}`);
          return runAsync(sql, values);
        },
        async finalizeAsync() {
          isFinalized = true;
        },
      };
    },
    async execAsync(sql) {
      const setsPragmas = /^\s*PRAGMA/.test(sql);
      disk[setsPragmas ? 'read' : 'write'](() => withFile((sqlite) => sqlite.exec(sql)));
      if (setsPragmas) pragmas += sql;
    },
    runAsync,
    getAllAsync: async <Row>(sql: string, values: SqlValue[]) =>
      disk.read(() => withFile((sqlite) => sqlite.all(sql, values) as Row[])),
    closeAsync: async () => close(),
  };
}

export interface StoredRow {
  area: string;
  id: string;
  body: Uint8Array;
}

export function fakeDatabase(disk: FakeDisk) {
  const path = join(temporaryFolder(), 'diary.db');
  const files = [path, `${path}-journal`];

  /** Reaches past the app, as someone holding the file could. */
  function sql<Row>(statement: string, values: SqlValue[] = []) {
    const sqlite = new Sqlite(path);
    try {
      return sqlite.all(statement, values) as Row[];
    } finally {
      sqlite.close();
    }
  }

  const rows = () => sql<StoredRow>('SELECT * FROM sealed_rows ORDER BY area, id');

  const port: Database = {
    returnsBlobs: true,
    claim: async () => undefined,
    connect: async () => disk.read(() => sqliteConnection(path, disk)),
    async destroy() {
      for (const file of files) disk.write(() => rmSync(file, { force: true }));
    },
  };

  return {
    ...port,
    path,
    sql,
    rows,
    /** The file and its journal, as stored. */
    bytes: () => Buffer.concat(files.filter(existsSync).map((file) => readFileSync(file))),
    /** Flips one bit of a row. */
    damage(rowId: string) {
      for (const { area, id, body } of rows().filter((row) => row.id === rowId)) {
        const flipped = body.map((byte, at) => (at === body.length >> 1 ? byte ^ 1 : byte));
        sql('UPDATE sealed_rows SET body = ? WHERE area = ? AND id = ?', [flipped, area, id]);
      }
    },
  };
}
