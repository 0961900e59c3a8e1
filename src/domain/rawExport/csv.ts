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

export function toCsv<Item>(columns: Columns<Item>, items: readonly Item[]): string {
  const cells = Object.values(columns);
  const rows = items.map((item) => cells.map((cellOf) => cellOf(item)));
  const quotes = (cell: Cell) => typeof cell === 'string';
  const body = Papa.unparse(rows, { quotes, escapeFormulae: NEEDS_GUARD });
  return `${BYTE_ORDER_MARK}${Object.keys(columns).join(',')}\r\n${body && `${body}\r\n`}`;
}

export const withoutFormulaGuard = (cell: string) =>
  cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;

export const instant = (at: EpochMs | undefined) =>
  at === undefined ? undefined : new Date(at).toISOString();

export const yesOrNo = (value: boolean | undefined) =>
  value === undefined ? undefined : value ? 'yes' : 'no';
