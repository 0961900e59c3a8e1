import { Table } from '@/diary/vault/table';
import { fakeDatabase } from '../../fakes/database';
import { fakeDisk } from '../../fakes/disk';

async function createPreparedTable() {
  const disk = fakeDisk();
  const database = fakeDatabase(disk);
  const connection = await database.connect();
  const prepare = jest.spyOn(connection, 'prepareAsync');
  const table = new Table({ ...database, connect: async () => connection });
  await table.prepareSingleUpsert();
  const statement = await prepare.mock.results[0].value;
  const putRow = (id: string, byte: number) =>
    table.commit({ area: 'diary', put: new Map([[id, Uint8Array.of(byte)]]) });
  const readRows = () => database.rows().map(({ id, body }) => [id, ...body]);
  return { disk, table, statement, putRow, readRows };
}

it('inserts and replaces rows through the prepared statement', async () => {
  const { statement, putRow, readRows } = await createPreparedTable();
  const execute = jest.spyOn(statement, 'executeAsync');
  await putRow('first', 1);
  await putRow('second', 2);
  await putRow('first', 3);

  expect(execute).toHaveBeenCalledTimes(3);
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

it('finalizes the prepared statement when the database is destroyed', async () => {
  const { table, statement } = await createPreparedTable();
  const finalize = jest.spyOn(statement, 'finalizeAsync');
  await table.destroy();

  expect(finalize).toHaveBeenCalledTimes(1);
});
