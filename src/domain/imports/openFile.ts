import { ensureString } from 'ensure-string';
import { Refusal } from '../refusal';
import { asHeading, findHeader, type Header } from './file/headings';
import { readRows, type Row } from './file/rows';
import { isZip, unzip } from './file/zip';
import { bearable } from './formats/bearable';
import { daylio } from './formats/daylio';
import { diary } from './formats/diary';
import { medTimer } from './formats/medTimer';
import { myTherapy } from './formats/myTherapy';
import { pixels } from './formats/pixels';
import { pixy } from './formats/pixy';
import { spreadsheet } from './formats/spreadsheet';
import { type Pace, stage } from './pace';
import { checkRowCount, checkSize, cutOff, unrecognised } from './refusals';
import { type Source, sourceOf } from './source';

/** A person's own spreadsheet comes last, since the others would pass for one. */
const TABLE_FORMATS = [diary, daylio, bearable, myTherapy, medTimer, spreadsheet];
const JSON_FORMATS = [pixy, pixels];
const JSON_START = /^\s*(?:\{\s*["}]|\[\s*[{\]])/;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw cutOff('it is not complete, valid JSON');
  }
}

async function openJson(json: unknown, zone: string, pace: Pace): Promise<Source | undefined> {
  for (const format of JSON_FORMATS) {
    const items = format.itemsIn(json);
    if (!items) continue;
    checkRowCount(items.length);
    return sourceOf(format, items, (item, place) => format.read(item, place, zone), pace);
  }
  return undefined;
}

async function openTable(text: string, header: Header, pace: Pace): Promise<Source> {
  const { format, headings, width, dialect } = header;
  const repeatsHeadings = ({ cells }: Row) =>
    headings.every((heading, place) => heading === asHeading(cells[place] ?? ''));
  const below = await readRows(text.slice(header.end), dialect, header.row, stage(pace, 0, 0.3));
  const rows = below.filter((row) => !repeatsHeadings(row));
  const endsWithLineBreak = /[\r\n]/.test(text.slice(-1));
  const read = format.readerFor({ ...dialect, headings, width, rows, endsWithLineBreak });
  return sourceOf(format, rows, read, stage(pace, 0.3, 1));
}

async function openText(bytes: Uint8Array, zone: string, pace: Pace) {
  await pace(0);
  const text = ensureString(bytes);
  if (JSON_START.test(text)) return openJson(parseJson(text), zone, pace);
  const header = findHeader(text, TABLE_FORMATS);
  return header && openTable(text, header, pace);
}

async function openZip(zip: Uint8Array, zone: string, pace: Pace): Promise<Source> {
  const sources: Source[] = [];
  for (const file of await unzip(zip, stage(pace, 0, 0.2))) {
    const source = await openText(file, zone, stage(pace, 0.2, 1));
    if (source && sources.push(source) > 1) {
      throw new Refusal('This zip holds more than one export. Unpack it and choose one at a time.');
    }
  }
  if (sources[0]) return sources[0];
  throw new Refusal(
    'This is a workbook, a backup or a zip with no export inside. From Excel, Numbers or Sheets, save as CSV. From Daylio, export as CSV.',
  );
}

/** Recognises a file by its content and reads its rows, or refuses it. */
export async function openFile(bytes: Uint8Array, zone: string, pace: Pace): Promise<Source> {
  checkSize(bytes.length);
  if (bytes.length === 0) throw new Refusal('This file is empty.');
  const source = await (isZip(bytes) ? openZip : openText)(bytes, zone, pace);
  if (!source) throw unrecognised();
  return source;
}
