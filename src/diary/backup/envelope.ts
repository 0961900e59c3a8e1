import { hex } from '@scure/base';
import { z } from '@/domain/zod';
import type { CryptoProvider } from '@/ports/crypto';
import type { OutgoingFile, ReadableFile } from '@/ports/files';
import { checksum, cipherFor, SEAL_BYTES, subkey } from '../vault/cipher';
import { type BackupProblem, BackupRefusal } from './problems';
import type { BackupKey } from './state';

const FORMAT = 1;
const START = 'DIARY-BACKUP\n';
const END = '\nEND\n';
const LONGEST_HEADER = 4096;
/** A file must not be able to keep the device busy for minutes. */
const MOST_ITERATIONS = 5_000_000;
const LENGTH_BYTES = 4;

export type BackupSource = Pick<ReadableFile, 'size' | 'read'>;
export type BackupSink = Pick<OutgoingFile, 'append'>;

const headerSchema = z.object({
  format: z.int().min(1).max(FORMAT),
  id: z.string().min(1),
  secret: z.enum(['recoveryCode', 'passphrase']),
  stretching: z.object({
    name: z.literal('PBKDF2-SHA256'),
    iterations: z.int().min(1).max(MOST_ITERATIONS),
    salt: z.string().regex(/^([0-9a-f]{2}){16,64}$/),
  }),
  keyCheck: z.string(),
});

export type Header = z.infer<typeof headerSchema> & { sum: string; length: number };

const encoder = new TextEncoder();
const decoder = new TextDecoder();

export function parseOr<Value>(problem: BackupProblem, schema: z.ZodType<Value>, json: string) {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    throw new BackupRefusal(problem);
  }
}

const bytesAt = (file: BackupSource, offset: number, length: number) =>
  file.read(offset, length).catch(() => {
    throw new BackupRefusal('unreadable');
  });

const fileCipher = async (crypto: CryptoProvider, { key }: BackupKey, id: string) =>
  cipherFor(crypto, await subkey(crypto, hex.decode(key), 'backup', id));

const keyCheck = async (crypto: CryptoProvider, { key }: BackupKey, id: string) =>
  hex.encode(await subkey(crypto, hex.decode(key), 'backup check', id));

/** Ties a piece to its header and its place, so that none can be moved, dropped or swapped. */
const label = (headerSum: string, chunk: number, piece: 'length' | 'body') =>
  `${headerSum} ${chunk} ${piece}`;

/** Needs no code, so a wrong, cut or newer file is refused before one is asked for. */
export async function readHeader(crypto: CryptoProvider, file: BackupSource): Promise<Header> {
  const head = decoder.decode(await bytesAt(file, 0, LONGEST_HEADER));
  if (!head.startsWith(START)) {
    throw new BackupRefusal(START.startsWith(head) ? 'cut' : 'notABackup');
  }
  const [json = '', sum = ''] = head.slice(START.length).split('\n', 2);
  const isIntact = sum === (await checksum(crypto, json));
  if (isIntact && parseOr('altered', z.object({ format: z.int() }), json).format > FORMAT) {
    throw new BackupRefusal('newer');
  }
  const end = decoder.decode(await bytesAt(file, file.size - END.length, END.length));
  if (end !== END) throw new BackupRefusal('cut');
  if (!isIntact) throw new BackupRefusal('altered');
  const { length } = encoder.encode(`${START}${json}\n${sum}\n`);
  return { ...parseOr('altered', headerSchema, json), sum, length };
}

export async function chunkWriter(crypto: CryptoProvider, file: BackupSink, key: BackupKey) {
  const id = crypto.randomUUID();
  const json = JSON.stringify({
    format: FORMAT,
    id,
    secret: key.kind,
    stretching: key.stretching,
    keyCheck: await keyCheck(crypto, key, id),
  } satisfies z.infer<typeof headerSchema>);
  const sum = await checksum(crypto, json);
  const cipher = await fileCipher(crypto, key, id);
  await file.append(encoder.encode(`${START}${json}\n${sum}\n`));
  let chunk = 0;

  return {
    async write(body: Uint8Array) {
      const length = new Uint8Array(LENGTH_BYTES);
      new DataView(length.buffer).setUint32(0, body.length);
      await file.append(await cipher.seal(length, label(sum, chunk, 'length')));
      if (body.length > 0) await file.append(await cipher.seal(body, label(sum, chunk, 'body')));
      chunk++;
    },
    finish: () => file.append(encoder.encode(END)),
  };
}

export async function chunkReader(crypto: CryptoProvider, file: BackupSource, key: BackupKey) {
  const header = await readHeader(crypto, file);
  if (header.keyCheck !== (await keyCheck(crypto, key, header.id))) {
    const isCode = header.secret === 'recoveryCode';
    throw new BackupRefusal(isCode ? 'wrongRecoveryCode' : 'wrongPassphrase');
  }
  const cipher = await fileCipher(crypto, key, header.id);
  const end = file.size - END.length;
  let offset = header.length;
  let chunk = 0;

  async function open(plainLength: number, piece: 'length' | 'body') {
    const length = plainLength + SEAL_BYTES;
    if (offset + length > end) throw new BackupRefusal('altered');
    const sealed = await bytesAt(file, offset, length);
    const plain = await cipher.open(sealed, label(header.sum, chunk, piece));
    if (!plain) throw new BackupRefusal('altered');
    offset += length;
    return plain;
  }

  return {
    /** A length is checked before it is believed, so damage cannot ask for a huge read. */
    async read(): Promise<Uint8Array> {
      const length = new DataView((await open(LENGTH_BYTES, 'length')).buffer).getUint32(0);
      const body = length > 0 ? await open(length, 'body') : new Uint8Array();
      chunk++;
      return body;
    },
    finish() {
      if (offset !== end) throw new BackupRefusal('altered');
    },
  };
}
