import { hex } from '@scure/base';
import { inBatches } from '@/domain/lists';
import type { Connection, Database, PreparedStatement, SqlValue } from '@/ports/database';
import { createQueue } from '../queue';

const SET_UP = `
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = TRUNCATE;
  PRAGMA synchronous = FULL;
  PRAGMA temp_store = MEMORY;`;

const CREATE = `CREATE TABLE IF NOT EXISTS sealed_rows (
  area TEXT NOT NULL, id TEXT NOT NULL, body BLOB NOT NULL, PRIMARY KEY (area, id))`;

/** Well within SQLite's limit on bound values. */
const ROWS_PER_STATEMENT = 250;

export interface Change {
  area: string;
  put?: ReadonlyMap<string, Uint8Array>;
  remove?: readonly string[];
  /** Other areas to delete whole. */
  drop?: readonly string[];
  format?: number;
}

const buildPlaceholders = (items: readonly unknown[]) => items.map(() => '?').join();

const buildUpsertSql = (rowCount: number) =>
  `INSERT OR REPLACE INTO sealed_rows VALUES ${Array(rowCount).fill('(?,?,?)').join()}`;

const SINGLE_UPSERT_SQL = buildUpsertSql(1);

function statementsFor({ area, put, remove = [], drop = [], format }: Change) {
  const statements: [sql: string, values: SqlValue[]][] = [];
  for (const dropped of drop) {
    statements.push(['DELETE FROM sealed_rows WHERE area = ?', [dropped]]);
  }
  for (const ids of inBatches(remove, ROWS_PER_STATEMENT)) {
    statements.push([
      `DELETE FROM sealed_rows WHERE area = ? AND id IN (${buildPlaceholders(ids)})`,
      [area, ...ids],
    ]);
  }
  for (const rows of inBatches([...(put ?? [])], ROWS_PER_STATEMENT)) {
    statements.push([buildUpsertSql(rows.length), rows.flatMap(([id, body]) => [area, id, body])]);
  }
  if (format !== undefined) statements.push([`PRAGMA user_version = ${format}`, []]);
  return statements;
}

async function formatOf(connection: Connection) {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  return row?.user_version ?? 0;
}

/** The one table, through one connection and one queue. An area is the rows under one key. */
export class Table {
  private readonly inTurn = createQueue();
  private connection: Connection | undefined;
  private singleUpsert: PreparedStatement | undefined;
  /** As read on connecting, or written since. */
  private knownFormat = 0;

  constructor(private readonly database: Database) {}

  /** Zero until a diary has been stored. */
  format(): Promise<number> {
    return this.use(async () => this.knownFormat);
  }

  async areas(): Promise<string[]> {
    const rows = await this.select<{ area: string }>('SELECT DISTINCT area FROM sealed_rows', []);
    return rows.map((row) => row.area);
  }

  async ids(area: string): Promise<string[]> {
    const sql = 'SELECT id FROM sealed_rows WHERE area = ? ORDER BY rowid';
    return (await this.select<{ id: string }>(sql, [area])).map((row) => row.id);
  }

  async read(area: string, ids: readonly string[]): Promise<Map<string, Uint8Array>> {
    const column = this.database.returnsBlobs ? 'CAST(body AS BLOB)' : 'hex(body)';
    const found = new Map<string, Uint8Array>();
    for (const batch of inBatches(ids, ROWS_PER_STATEMENT)) {
      const rows = await this.select<{ id: string; body: Uint8Array | string }>(
        `SELECT id, ${column} AS body FROM sealed_rows WHERE area = ? AND id IN (${buildPlaceholders(batch)})`,
        [area, ...batch],
      );
      for (const { id, body } of rows) {
        found.set(id, typeof body === 'string' ? hex.decode(body) : body);
      }
    }
    return found;
  }

  /** Most commits write one row. Preparing that statement in advance saves each a round trip. */
  prepareSingleUpsert(): Promise<void> {
    return this.use(async (connection) => {
      this.singleUpsert ??= await connection.prepareAsync(SINGLE_UPSERT_SQL);
    });
  }

  /** All of it or none. */
  commit(change: Change): Promise<void> {
    const statements = statementsFor(change);
    // A lone statement, as most saves are, is a transaction by itself.
    const several = statements.length > 1;
    return this.use(async (connection) => {
      if (several) await connection.execAsync('BEGIN IMMEDIATE');
      for (const [sql, values] of statements) {
        if (sql === SINGLE_UPSERT_SQL && this.singleUpsert)
          await this.singleUpsert.executeAsync(values);
        else await connection.runAsync(sql, values);
      }
      if (several) await connection.execAsync('COMMIT');
      this.knownFormat = change.format ?? this.knownFormat;
    });
  }

  destroy(): Promise<void> {
    return this.inTurn(async () => {
      await this.disconnect();
      await this.database.destroy();
    });
  }

  private select<Row>(sql: string, values: SqlValue[]) {
    return this.use((connection) => connection.getAllAsync<Row>(sql, values));
  }

  private use<Result>(job: (connection: Connection) => Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      try {
        return await job(this.connection ?? (await this.connect()));
      } catch (error) {
        // Closing rolls back whatever was begun, and the next job starts on a clean connection.
        await this.disconnect();
        throw error;
      }
    });
  }

  private async connect() {
    const connection = (this.connection = await this.database.connect());
    await connection.execAsync(SET_UP);
    this.knownFormat = await formatOf(connection);
    if (this.knownFormat === 0) await connection.execAsync(CREATE);
    return connection;
  }

  private async disconnect() {
    const { connection, singleUpsert } = this;
    this.connection = undefined;
    this.singleUpsert = undefined;
    await singleUpsert?.finalizeAsync().catch(() => undefined);
    await connection?.closeAsync().catch(() => undefined);
  }
}

const tables = new WeakMap<Database, Table>();

/** The same table for the same device, from a screen or a background task. */
export function tableOf(database: Database): Table {
  const table = tables.get(database) ?? new Table(database);
  tables.set(database, table);
  return table;
}
