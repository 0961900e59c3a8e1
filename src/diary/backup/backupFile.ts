import { contentsSchema } from '@/domain/contentsSchema';
import { id } from '@/domain/fields';
import { type DiaryContents, ENTRY_KINDS, RECORD_KINDS } from '@/domain/records';
import type { EpochMs } from '@/domain/time/wallClock';
import { z } from '@/domain/zod';
import type { CryptoProvider } from '@/ports/crypto';
import { type RowName, toJsonBytes } from '../storage/catalog';
import { inBatches } from '@/domain/lists';
import { type BackupSink, type BackupSource, chunkReader, chunkWriter, parseOr } from './envelope';
import type { BackupKey } from './state';

/** Small enough for a phone to check one part between two frames. */
const RECORDS_PER_PART = 500;

/** Hears how much is done, from 0 to 1, after each chunk. It stops the work by rejecting. */
export type OnStep = (done: number) => void | Promise<void>;

const manifestSchema = z.object({
  createdAt: z.number().min(0).max(Date.UTC(9999, 0)),
  parts: z.int().min(0),
  photos: z.array(id),
  unreadable: z.array(z.string().regex(new RegExp(`^(${ENTRY_KINDS.join('|')})/\\d{4}-\\d\\d$`))),
});

const partSchema = contentsSchema.partial().strict();

interface Belongings {
  createdAt: EpochMs;
  contents: DiaryContents;
  /** Months that the diary could not read whole. */
  unreadable?: readonly RowName[];
  /** Asked for each prescription in turn. Null when it has no readable photo. */
  photo: (id: string) => Promise<Uint8Array | null>;
}

export async function writeBackup(
  crypto: CryptoProvider,
  file: BackupSink,
  key: BackupKey,
  { createdAt, contents, unreadable = [], photo }: Belongings,
  onStep?: OnStep,
) {
  const parts = [
    { settings: contents.settings },
    ...[...RECORD_KINDS, ...ENTRY_KINDS].flatMap((kind) =>
      inBatches<unknown>(contents[kind], RECORDS_PER_PART).map((records) => ({ [kind]: records })),
    ),
  ];
  const photos = contents.prescriptions.map((prescription) => prescription.id);
  const chunks = [
    () => toJsonBytes({ createdAt, parts: parts.length, photos, unreadable }),
    ...parts.map((part) => () => toJsonBytes(part)),
    ...photos.map((photoId) => () => photo(photoId)),
  ];

  const writer = await chunkWriter(crypto, file, key);
  for (const [index, chunk] of chunks.entries()) {
    await writer.write((await chunk()) ?? new Uint8Array());
    await onStep?.((index + 1) / chunks.length);
  }
  await writer.finish();
}

interface Receiver {
  part(contents: Partial<DiaryContents>): unknown;
  photo(id: string, jpeg: Uint8Array): unknown;
}

/** Hands over one chunk at a time, so nothing received may be used until this has resolved. */
export async function readBackup(
  crypto: CryptoProvider,
  file: BackupSource,
  key: BackupKey,
  receiver: Receiver,
  onStep?: OnStep,
): Promise<{ createdAt: EpochMs; unreadable: RowName[] }> {
  const reader = await chunkReader(crypto, file, key);
  const next = async <Value>(schema: z.ZodType<Value>) =>
    parseOr('unusable', schema, new TextDecoder().decode(await reader.read()));

  const { createdAt, parts, photos, unreadable } = await next(manifestSchema);
  let done = 0;
  const step = () => {
    done++;
    return onStep?.(done / (parts + photos.length));
  };

  while (done < parts) {
    await receiver.part(await next(partSchema));
    await step();
  }
  for (const photoId of photos) {
    const jpeg = await reader.read();
    if (jpeg.length > 0) await receiver.photo(photoId, jpeg);
    await step();
  }
  reader.finish();
  return { createdAt, unreadable };
}

/** For a computer, which has the memory to hold every part at once. */
export function joinParts(parts: readonly Partial<DiaryContents>[]): DiaryContents {
  const lists = [...RECORD_KINDS, ...ENTRY_KINDS].map(
    (kind) => [kind, parts.flatMap<unknown>((part) => part[kind] ?? [])] as const,
  );
  const settings = parts.find((part) => part.settings)?.settings ?? {};
  return { ...Object.fromEntries(lists), settings } as DiaryContents;
}
