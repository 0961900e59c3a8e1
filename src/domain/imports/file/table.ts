import { cutOff } from '../refusals';
import type { Row } from './rows';

export interface Table {
  headings: readonly string[];
  /** The cells in the row of headings, empty ones included. */
  width: number;
  delimiter: string;
  rows: readonly Row[];
  endsWithLineBreak: boolean;
}

/** `full_date`, `Full date` and `fullDate` are one heading. */
const squeezed = (heading: string) => heading.replace(/[\s_-]/g, '');

export const placeOf = (headings: readonly string[], name: string) =>
  headings.findIndex((heading) => squeezed(heading) === squeezed(name));

export const hasHeadings = (headings: readonly string[], ...names: string[]) =>
  names.every((name) => placeOf(headings, name) >= 0);

/** Quote marks after a typed space, as in `7, "fine"`, are quoting all the same. */
const tidy = (cell: string) => (cell.startsWith(' ') ? withoutQuotes(cell.trim()) : cell.trim());

export const withoutQuotes = (text: string) =>
  text.length > 1 &&
  text.startsWith('"') &&
  text.endsWith('"') &&
  !text.slice(1, -1).replaceAll('""', '').includes('"')
    ? text.slice(1, -1).replaceAll('""', '"')
    : text;

export const cellAt = ({ cells }: Row, place: number) => tidy(cells[place] ?? '');

/** In the last column, text runs on over separators that were typed without quoting. */
export function textAt({ headings, width, delimiter }: Table, row: Row, place: number): string {
  // Cells under an empty heading are something else, such as an average beside the table.
  const runsOn = row.cells.length > width || row.cells[place + 1]?.startsWith(' ');
  if (place < headings.length - 1 || !runsOn) return cellAt(row, place);
  const last = row.cells.findLastIndex((cell) => cell.trim() !== '');
  return tidy(row.cells.slice(place, last + 1).join(delimiter));
}

/** Reads a column's cell from a row. A column that the table lacks reads as empty. */
export function column(table: Table, name: string) {
  const place = placeOf(table.headings, name);
  return (row: Row) => cellAt(row, place);
}

export function textColumn(table: Table, name: string) {
  const place = placeOf(table.headings, name);
  return (row: Row) => textAt(table, row, place);
}

export const stopsHalfWay = (row: Row) => cutOff(`row ${row.number} stops half way`);

/** The last row, if the file stops in it and it alone lacks cells. */
export function shortLastRow({ rows, headings, endsWithLineBreak }: Table): Row | undefined {
  const firstShort = rows.find(({ cells }) => cells.length < headings.length);
  return !endsWithLineBreak && firstShort === rows.at(-1) ? firstShort : undefined;
}

/** Refuses an app's export whose last row stops early, or before a column that is never empty. */
export function checkComplete(table: Table, alwaysFilled: number) {
  const last = table.rows.at(-1);
  // A remark or a total under the table is not a row that was cut.
  if (!last || !/^\d/.test(cellAt(last, 0))) return;
  if (shortLastRow(table) || last.cells.length <= alwaysFilled) throw stopsHalfWay(last);
}
