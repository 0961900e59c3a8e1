import { Buffer } from 'buffer';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { Refusal } from '../../refusal';
import type { Pace } from '../pace';
import { checkSize, cutOff } from '../refusals';

const MAX_FILES = 200;
/** A piece unpacks to a thousand times its size at most. */
const PIECE_BYTES = 4096;

export const isZip = (bytes: Uint8Array) =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);

const tooManyFiles = () =>
  new Refusal(`This zip holds more than ${MAX_FILES} files. Unpack it and choose the export.`);

/** The size of everything inside, as the zip's own list gives it. Nothing is unpacked. */
function statedSize(zip: Uint8Array): number {
  let [files, size] = [0, 0];
  unzipSync(zip, {
    filter({ originalSize }) {
      if (++files > MAX_FILES) throw tooManyFiles();
      size += originalSize;
      return false;
    },
  });
  return size;
}

/** Runs one of fflate's steps, which throw many kinds of error at a broken zip. */
function orRefuse<Result>(step: () => Result): Result {
  try {
    return step();
  } catch (error) {
    throw error instanceof Refusal ? error : cutOff('the zip does not open');
  }
}

/** The files in a zip. It stops as soon as they outgrow the size that the zip stated. */
export async function unzip(zip: Uint8Array, pace: Pace): Promise<Uint8Array[]> {
  let remaining = orRefuse(() => statedSize(zip));
  checkSize(remaining);

  const files: Buffer[][] = [];
  const reader = new Unzip((file) => {
    const pieces: Buffer[] = [];
    if (files.push(pieces) > MAX_FILES) throw tooManyFiles();
    file.ondata = (error, piece) => {
      if (error) throw error;
      pieces.push(Buffer.from(piece.buffer, piece.byteOffset, piece.length));
      remaining -= piece.length;
    };
    file.start();
  });
  reader.register(UnzipInflate);

  for (let start = 0; start < zip.length && remaining >= 0; start += PIECE_BYTES) {
    await pace(start / zip.length);
    const end = start + PIECE_BYTES;
    orRefuse(() => reader.push(zip.subarray(start, end), end >= zip.length));
  }
  if (remaining !== 0) throw cutOff('the zip does not hold what it lists');
  return files.map((pieces) => Buffer.concat(pieces));
}
