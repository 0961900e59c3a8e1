import { Zip, ZipDeflate } from 'fflate';
import { type Pace, stage } from '@/domain/imports/pace';
import { CHECK_IN_COLUMNS } from '@/domain/rawExport/checkIns';
import { csvPieces, type Piece } from '@/domain/rawExport/csv';
import { jsonPieces } from '@/domain/rawExport/json';
import { csvTables } from '@/domain/rawExport/tables';
import { ALL_DAYS } from '@/domain/time/days';
import type { Formats } from '@/domain/time/formats';
import type { Files, OutgoingFile } from '@/ports/files';
import { readContents } from './storage/contents';
import type { Diary } from './storage/Diary';

interface Job {
  diary: Diary;
  file: OutgoingFile;
  formats: Formats;
  pace: Pace;
}

const encoder = new TextEncoder();

async function pour(pieces: Iterable<Piece>, take: (bytes: Uint8Array) => unknown, pace: Pace) {
  for (const { text, done } of pieces) {
    await take(encoder.encode(text));
    await pace(done);
  }
}

async function writeCheckIns({ diary, file, pace }: Job) {
  const { entries } = await diary.history('checkIns', ALL_DAYS);
  await pour(csvPieces(entries, CHECK_IN_COLUMNS), (bytes) => file.append(bytes), pace);
}

async function writeJson({ diary, file, pace }: Job) {
  const pieces = jsonPieces(await readContents(diary), diary.now());
  await pour(pieces, (bytes) => file.append(bytes), pace);
}

async function writeTables({ diary, file, formats, pace }: Job) {
  const contents = await readContents(diary);
  const { unreadable } = await diary.history('answers', ALL_DAYS);
  const tables = Object.entries(csvTables(contents, { now: diary.now(), formats, unreadable }));

  const packed: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    packed.push(bytes);
  });
  for (const [index, [name, pieces]] of tables.entries()) {
    const entry = new ZipDeflate(`${name}.csv`, { level: 1 });
    zip.add(entry);
    const itsShare = stage(pace, index / tables.length, (index + 1) / tables.length);
    await pour(pieces, (bytes) => entry.push(bytes), itsShare);
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  for (const bytes of packed) await file.append(bytes);
}

const KINDS = {
  checkIns: { name: 'diary-check-ins', extension: 'csv', type: 'text/csv', write: writeCheckIns },
  tables: { name: 'diary', extension: 'zip', type: 'application/zip', write: writeTables },
  json: { name: 'diary', extension: 'json', type: 'application/json', write: writeJson },
};

export type RawExportKind = keyof typeof KINDS;

/** Builds a plain, unencrypted file. The caller releases it. */
export async function buildRawExport(
  kind: RawExportKind,
  files: Files,
  job: Omit<Job, 'file'>,
): Promise<OutgoingFile> {
  const { name, extension, type, write } = KINDS[kind];
  const file = await files.create(`${name}-${job.diary.now().day}.${extension}`, type);
  try {
    await write({ ...job, file });
    return file;
  } catch (error) {
    await file.release();
    throw error;
  }
}
