import { Table } from '@/diary/vault/table';
import { fakeDatabase } from '../../fakes/database';
import { fakeDisk } from '../../fakes/disk';

async function createPreparedTable() {
  const disk = fakeDisk();
  const database = fakeDatabase(disk);
  const table = new Table(database);
  await table.prepareSingleUpsert();
  const putRow = (id: string, byte: number) =>
    table.commit({ area: 'diary', put: new Map([[id, Uint8Array.of(byte)]]) });
  const readRows = () => database.rows().map(({ id, body }) => [id, ...body]);
  return { disk, putRow, readRows };
}

it('inserts and replaces rows through the prepared statement', async () => {
  const { putRow, readRows } = await createPreparedTable();
  await putRow('first', 1);
  await putRow('second', 2);
  await putRow('first', 3);

  expect(readRows()).toEqual([
    ['first', 3],
    ['second', 2],
  ]);
});

it('commits again after the prepared statement fails', async () => {
  const { disk, putRow, readRows } = await createPreparedTable();
  disk.failNextWrite();
  await expect(putRow('first', 1)).rejects.toThrow('disk I/O error');
  await putRow('second', 2);

  expect(readRows()).toEqual([['second', 2]]);
});
