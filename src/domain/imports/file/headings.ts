import Papa from 'papaparse';
import { fold } from '../../text/fold';
import type { TableFormat } from '../source';
import type { Dialect } from './rows';

const DELIMITERS = [',', ';', '\t', '|'];
/** Headings are looked for under a title or a few notes, not all through a long file. */
const TOP_CHARACTERS = 65_536;
const TOP_LINES = 200;

export interface Header {
  format: TableFormat;
  /** Trimmed and folded, without the empty ones that a spreadsheet pads a row with. */
  headings: string[];
  dialect: Dialect;
  row: number;
  /** Where the rows below begin. */
  end: number;
}

export const asHeading = (cell: string) => fold(cell).trim().replace(/^"|"$/g, '');

/** The first line that one of the formats knows. It also settles the separator and line end. */
export function findHeader(text: string, formats: readonly TableFormat[]): Header | undefined {
  const lines = text.slice(0, TOP_CHARACTERS).matchAll(/([^\r\n]*)(\r{0,2}\n|\r|$)/g);
  let row = 0;
  for (const { 0: whole, 1: line = '', 2: lineEnd, index } of lines) {
    if (++row > TOP_LINES) break;
    for (const delimiter of DELIMITERS.filter((each) => line.includes(each))) {
      const cells = Papa.parse<string[]>(line, { delimiter }).data[0]?.map(asHeading) ?? [];
      const headings = cells.slice(0, cells.findLastIndex(Boolean) + 1);
      const format = formats.find((each) => each.recognises(headings));
      if (!format) continue;
      const newline = lineEnd === '\r' ? '\r' : '\n';
      const dialect: Dialect = { delimiter, newline, fastMode: format.isUnquoted?.(line) ?? false };
      return { format, headings, dialect, row, end: index + whole.length };
    }
  }
  return undefined;
}
