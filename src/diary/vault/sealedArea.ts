import { inBatches } from '@/domain/lists';
import type { VaultPorts } from '@/ports/vault';
import { DiaryClosedError } from '../storage/Diary';
import type { RowId, SealedRows } from '../storage/sealedRows';
import type { Cipher } from './cipher';
import { type Table, tableOf } from './table';

/** On a phone AES runs on the thread that draws, so it gets a pause between batches. */
const ROWS_PER_BATCH = 64;

/** One area of the table, seen through its key. A row opens only under its own id. */
export class SealedArea implements SealedRows {
  private readonly table: Table;
  private isRevoked = false;

  constructor(
    private readonly ports: Pick<VaultPorts, 'database' | 'yieldToScreen'>,
    private readonly area: string,
    private readonly cipher: Cipher,
  ) {
    this.table = tableOf(ports.database);
  }

  ids() {
    return this.table.ids(this.area);
  }

  async read(ids: readonly RowId[]) {
    const stored = await this.table.read(this.area, ids);
    const inOrder = ids.flatMap((id) => {
      const body = stored.get(id);
      return body ? [[id, body] as const] : [];
    });
    return this.convert(inOrder, (body, id) => this.cipher.open(body, id));
  }

  async commit(plain: ReadonlyMap<RowId, Uint8Array>, remove: readonly RowId[], format?: number) {
    const put = await this.convert([...plain], (body, id) => this.cipher.seal(body, id));
    if (this.isRevoked) throw new DiaryClosedError();
    await this.table.commit({ area: this.area, put, remove, format });
  }

  /** Stops a late write, such as a draft, from putting rows back after the area is deleted. */
  revoke() {
    this.isRevoked = true;
  }

  private async convert<Result>(
    rows: readonly (readonly [RowId, Uint8Array])[],
    convertOne: (body: Uint8Array, id: RowId) => Promise<Result>,
  ) {
    const results: [RowId, Result][] = [];
    for (const batch of inBatches(rows, ROWS_PER_BATCH)) {
      if (results.length > 0) await this.ports.yieldToScreen();
      const pending = batch.map(async ([id, body]): Promise<[RowId, Result]> => [
        id,
        await convertOne(body, id),
      ]);
      results.push(...(await Promise.all(pending)));
    }
    return new Map(results);
  }
}
