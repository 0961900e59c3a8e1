import { Buffer } from 'buffer';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTES = 4096;

/**
 * Spreadsheets save Unicode or Windows-1252. Left to choose among all code pages, chardet takes a
 * short Spanish file for Polish.
 */
export function decodeText(bytes: Uint8Array): string {
  // chardet needs half a second a megabyte, so it sees only the part where plain ASCII ends.
  const plainBytes = bytes.findIndex((byte) => byte > 0x7f);
  const start = plainBytes - (plainBytes % SAMPLE_BYTES);
  const guesses = analyse(bytes.subarray(start, start + 2 * SAMPLE_BYTES));
  const encoding = guesses.find(({ name }) => name.startsWith('UTF'))?.name ?? 'windows-1252';
  return iconv.decode(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), encoding);
}
