import Papa from 'papaparse';
import type { Pace } from '../pace';
import { checkRowCount, cutOff } from '../refusals';

export interface Row {
  /** As a spreadsheet would number it. */
  number: number;
  cells: string[];
}

export interface Dialect {
  delimiter: string;
  /** With CRLF, the CR is trimmed off the last cell like any other space. */
  newline: '\n' | '\r';
  /** Papa Parse's name for treating quote marks as plain text. */
  fastMode: boolean;
}

const SMALLEST_PIECE = 64;
const USUAL_PIECE = 32_768;

/** Parses a piece of text up to its first row with a stray or unclosed quote mark. */
function parsePiece(piece: string, dialect: Dialect, take: (cells: string[]) => void) {
  const result: { length: number; fault?: Papa.ParseError['code'] } = { length: 0 };
  Papa.parse<string[]>(piece, {
    ...dialect,
    step({ data, errors, meta }, parser) {
      result.fault = errors[0]?.code;
      if (result.fault) return parser.abort();
      if (meta.cursor > result.length) take(data);
      result.length = meta.cursor;
    },
  });
  return result;
}

/** The rows that hold something, read a piece at a time so that the screen can draw in between. */
export async function readRows(
  text: string,
  dialect: Dialect,
  rowsAbove: number,
  pace: Pace,
): Promise<Row[]> {
  const rows: Row[] = [];
  let number = rowsAbove;
  const take = (cells: string[]) => {
    number++;
    if (cells.some((cell) => cell.trim() !== '')) checkRowCount(rows.push({ number, cells }));
  };
  const endOfLine = (from: number) => text.indexOf(dialect.newline, from) + 1 || text.length;

  for (let start = 0, size = USUAL_PIECE; start < text.length;) {
    await pace(start / text.length);
    // Papa Parse would drop the mark that starts a second, pasted file, and then count one short.
    if (text[start] === '\uFEFF') start++;
    const end = endOfLine(start + size);
    const { length, fault } = parsePiece(text.slice(start, end), dialect, take);
    start = fault ? start + length : end;

    if (fault === 'InvalidQuotes') {
      // Typed by hand, as in `"Fine" today`. Read as quoting, it would swallow the rows below.
      const line = text.slice(start, endOfLine(start));
      parsePiece(line, { ...dialect, fastMode: true }, take);
      start += line.length;
      size = SMALLEST_PIECE;
    } else if (fault && end === text.length) {
      throw cutOff(`a quote mark in row ${number + 1} is never closed`);
    } else {
      size = length === 0 ? size * 2 : Math.min(size * 2, USUAL_PIECE);
    }
  }
  return rows;
}
