import Papa from 'papaparse';
import { fold } from '../../text/fold';
import type { TableFormat } from '../source';
import type { Dialect } from './rows';

const DELIMITERS = [',', ';', '\t', '|'];
/** Headings are looked for under a title or a few notes, not all through a long file. */
const TOP_CHARACTERS = 65_536;
const TOP_LINES = 200;
const MOST_LINES_IN_HEADER = 20;

export interface Header {
  format: TableFormat;
  /** Trimmed and folded, without the empty ones that a spreadsheet pads a row with. */
  headings: string[];
  /** The number of cells, with that padding. */
  width: number;
  dialect: Dialect;
  row: number;
  /** Where the rows below begin. */
  end: number;
}

export const asHeading = (cell: string) => fold(cell).trim().replace(/^"|"$/g, '');

/** The row that the lines begin with. A quoted heading can be wrapped over several of them. */
function firstRow(lines: readonly RegExpExecArray[], delimiter: string) {
  let written = '';
  for (const { 0: whole, 1: line = '', 2: lineEnd, index } of lines) {
    written += line;
    const { data, errors } = Papa.parse<string[]>(written, { delimiter });
    if (errors[0]?.code !== 'MissingQuotes') {
      return { written, cells: data[0]?.map(asHeading) ?? [], lineEnd, end: index + whole.length };
    }
    written += ' ';
  }
  return undefined;
}

function headerAt(lines: readonly RegExpExecArray[], formats: readonly TableFormat[]) {
  for (const delimiter of DELIMITERS) {
    const row = firstRow(lines, delimiter);
    if (!row || row.cells.length < 2) continue;
    const { written, cells, lineEnd, end } = row;
    const headings = cells.slice(0, cells.findLastIndex(Boolean) + 1);
    const format = formats.find((each) => each.recognises(headings));
    if (!format) continue;
    const newline = lineEnd === '\r' ? '\r' : '\n';
    const fastMode = format.isUnquoted?.(written) ?? false;
    const dialect: Dialect = { delimiter, newline, fastMode };
    return { format, headings, width: cells.length, dialect, end };
  }
  return undefined;
}

/** The first row that one of the formats knows. It also settles the separator and line end. */
export function findHeader(text: string, formats: readonly TableFormat[]): Header | undefined {
  const lines = [...text.slice(0, TOP_CHARACTERS).matchAll(/([^\r\n]*)(\r{0,2}\n|\r|$)/g)];
  let found: Header | undefined;
  for (const [place, line] of lines.slice(0, TOP_LINES).entries()) {
    if (line.index < (found?.end ?? 0) || /^[\s,;|"]*$/.test(line[0])) continue;
    const header = headerAt(lines.slice(place, place + MOST_LINES_IN_HEADER), formats);
    // A title such as "Day, mood, weather" can pass for headings, until the real ones follow it.
    if (found && header?.format !== found.format) break;
    found = header && { ...header, row: place + 1 };
  }
  return found;
}
