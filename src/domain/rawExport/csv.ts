import Papa from 'papaparse';
import type { EpochMs } from '../time/wallClock';

type Cell = string | number | null | undefined;

/** Each heading with how to fill its cell. */
export type Columns<Item> = Record<string, (item: Item) => Cell>;

// A spreadsheet runs a cell that starts with one of these signs, unless an apostrophe comes first.
// A person's own apostrophe gets one too, so that taking the guard off never changes their text.
const NEEDS_GUARD = /^'*(?:[\t\r\n]|[\s\0]*[=+\-@＝＋－＠])/;
/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';
const ROWS_PER_PIECE = 2000;

/** Some of a file's text, with how much of the file is then done, from 0 to 1. */
export interface Piece {
  text: string;
  done: number;
}

export function* csvPieces<Item>(items: readonly Item[], columns: Columns<Item>): Generator<Piece> {
  yield { text: `${BYTE_ORDER_MARK}${Object.keys(columns).join(',')}\r\n`, done: 0 };
  const cells = Object.values(columns);
  const quotes = (cell: Cell) => typeof cell === 'string';
  for (let start = 0; start < items.length; start += ROWS_PER_PIECE) {
    const rows = items
      .slice(start, start + ROWS_PER_PIECE)
      .map((item) => cells.map((cellOf) => cellOf(item)));
    const text = Papa.unparse(rows, { quotes, escapeFormulae: NEEDS_GUARD });
    yield { text: `${text}\r\n`, done: (start + rows.length) / items.length };
  }
}

export const withoutFormulaGuard = (cell: string) =>
  cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;

export const instant = (at: EpochMs | undefined) =>
  at === undefined ? undefined : new Date(at).toISOString();

export const yesOrNo = (value: boolean | undefined) =>
  value === undefined ? undefined : value ? 'yes' : 'no';
