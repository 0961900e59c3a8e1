import type { Files } from '@/ports/files';

interface Person {
  /** Null backs out. */
  picks(bytes: Uint8Array | null): void;
  /** The bytes of the file that was handed over last. */
  received(): Promise<Uint8Array | undefined>;
}

export function filesContract(files: Files, person: Person) {
  it('gives nothing when the person backs out of the picker', async () => {
    person.picks(null);
    expect(await files.pick()).toBeNull();
  });

  it('reads any part of a picked file, and stops at its end', async () => {
    person.picks(Uint8Array.of(0, 1, 128, 254, 255));
    const file = (await files.pick())!;
    expect(file.size).toBe(5);
    expect([...(await file.read(3, 10))]).toEqual([254, 255]);
    expect([...(await file.read(0, 3))]).toEqual([0, 1, 128]);
    expect([...(await file.read(5, 1))]).toEqual([]);
    await file.release();
    await file.release();
  });

  it('builds a file in pieces, reads it back and hands over the same bytes', async () => {
    const file = await files.create('diary.bin', 'application/octet-stream');
    expect(file.size).toBe(0);
    const reused = Uint8Array.of(9, 1, 2, 9);
    await file.append(reused.subarray(1, 3));
    await file.append(reused.fill(255).subarray(3));

    expect(file.size).toBe(3);
    expect([...(await file.read(1, 2))]).toEqual([2, 255]);
    expect(await file.handOver()).toBe(true);
    await file.release();
    expect([...(await person.received())!]).toEqual([1, 2, 255]);
  });

  it('keeps two files of the same name apart', async () => {
    const first = await files.create('diary.csv', 'text/csv');
    await first.append(Uint8Array.of(1));
    const second = await files.create('diary.csv', 'text/csv');
    await second.release();
    expect([...(await first.read(0, 9))]).toEqual([1]);
    await first.release();
  });
}
