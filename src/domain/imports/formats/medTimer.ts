import { Refusal } from '../../refusal';
import { type EpochMs, HOUR_MS, MINUTE_MS } from '../../time/wallClock';
import { isReadable, readDate, type WrittenDate } from '../cells/dates';
import { readDosage } from '../cells/dosage';
import { readInstant } from '../cells/times';
import { noteFrom } from '../cells/words';
import type { Row } from '../file/rows';
import {
  cellAt,
  checkComplete,
  placeOf,
  stopsHalfWay,
  type Table,
  withoutQuotes,
} from '../file/table';
import { cutOff } from '../refusals';
import type { Entry, TableFormat } from '../source';

const KNOWN_HEADINGS = [
  ['time', 'medicine name', 'dosage', 'taken'],
  ['time', 'name', 'dosage', 'taken'],
  ['reminded', 'name', 'dosage', 'taken'],
  ['zeit', 'name', 'dosierung', 'eingenommen'],
  ['temps', 'nom', 'posologie', 'pris'],
  ['hora', 'nombre', 'dosis', 'tomado'],
];
const NOTES = 6;
const FURTHEST_FROM_UTC = 14 * HOUR_MS + MINUTE_MS;

const isMedicineList = (headings: readonly string[]) => headings.join() === 'medicine,dosage,time';

/** In a language with other words, the two UTC columns give a file away and position does the rest. */
function layoutOf(headings: readonly string[]) {
  const named = KNOWN_HEADINGS.map((names) => names.map((name) => placeOf(headings, name))).find(
    (places) => !places.includes(-1),
  );
  const [time = 0, name = 1, dosage = 2, taken = 3] = named ?? [];
  const utc = headings.flatMap((heading, place) => (/\(iso.?8601\)$/.test(heading) ? place : []));
  if (headings[utc[0] ?? -1]?.startsWith(`${headings[taken]} (`)) utc.reverse();
  const [dueUtc = -1, takenUtc = -1] = utc;
  const fits = named !== undefined || (utc.length === 2 && dueUtc > taken);
  return { fits, time, name, dosage, taken, dueUtc, takenUtc };
}

type Layout = ReturnType<typeof layoutOf>;

/** Drops a reading of the local time that no time zone could put beside its UTC twin. */
function nearInstant(date: WrittenDate, at: EpochMs | undefined): WrittenDate {
  if (at === undefined || date.dayFirst === date.monthFirst) return date;
  const midnight = at - (date.seconds ?? 0) * 1000;
  const ifNear = (day?: string) =>
    day && Math.abs(Date.parse(day) - midnight) <= FURTHEST_FROM_UTC ? day : undefined;
  return { ...date, dayFirst: ifNear(date.dayFirst), monthFirst: ifNear(date.monthFirst) };
}

/** How far semicolons in a note have pushed the UTC pair. -1 when the row has no such pair. */
const shiftOf = (cells: readonly string[], { dueUtc }: Layout) =>
  dueUtc < 0 ? -1 : cells.slice(dueUtc).findIndex((cell) => readInstant(cell.trim()));

function readDose(row: Row, layout: Layout, delimiter: string): Entry {
  const text = (place: number) => withoutQuotes(cellAt(row, place));
  const shift = Math.max(0, shiftOf(row.cells, layout));
  const dueAt = readInstant(text(layout.dueUtc + shift));
  const takenAt = readInstant(text(layout.takenUtc + shift));
  const date = nearInstant(readDate(text(layout.time)), dueAt);
  const taken = readDate(text(layout.taken));
  const { written } = taken;
  // Anything else there means that the cells have slipped, as after a semicolon in a name.
  const isClear = /^x?$/i.test(written) || isReadable(taken) || taken.seconds !== undefined;
  if (!isClear || row.cells.length < layout.taken)
    return { row: row.number, reason: 'it is not clear if the dose was taken', written };

  const note = row.cells.slice(NOTES, Math.max(0, layout.dueUtc + shift)).join(delimiter);
  if (/\d\dZ;\r?\n|\d\dZ\r?\n\d/.test(row.cells.join(delimiter))) {
    throw cutOff(`a spreadsheet has run other rows into the note in row ${row.number}`);
  }
  return {
    row: row.number,
    date,
    medication: text(layout.name),
    answered: nearInstant(taken, takenAt),
    answeredAt: takenAt ?? dueAt,
    facts: {
      ...readDosage(text(layout.dosage)),
      outcome: written ? 'taken' : 'skipped',
      reason: withoutQuotes(noteFrom(note)) || undefined,
    },
  };
}

/** A file that stops inside its last date still has all its cells. */
function checkLastCell({ rows, endsWithLineBreak }: Table, { taken, takenUtc }: Layout) {
  const last = rows.at(-1);
  if (!last || endsWithLineBreak) return;
  const place = last.cells.length - 1;
  const cell = cellAt(last, place);
  const isDateCell = takenUtc < 0 ? place === taken : place >= takenUtc;
  if (isDateCell && /^\d/.test(cell) && readDate(cell).seconds === undefined)
    throw stopsHalfWay(last);
}

/** With no quoting, a line break in a note splits its row. Maps each first part to the whole. */
function wholeRows({ rows }: Table, layout: Layout): Map<Row, Row> {
  const wholes = new Map<Row, Row>();
  let unfinished: string[] | undefined;
  for (const row of rows) {
    const { cells } = row;
    if (unfinished && !(cells.length > NOTES && isReadable(readDate(cellAt(row, layout.time))))) {
      unfinished.push(`${unfinished.pop()}\n${cells[0]}`);
      for (const cell of cells.slice(1)) unfinished.push(cell);
      if (cells.some((cell) => readInstant(cell.trim()))) unfinished = undefined;
    } else {
      const stopsInNote =
        layout.dueUtc > NOTES && cells.length > NOTES && shiftOf(cells, layout) < 0;
      unfinished = stopsInNote ? [...cells] : undefined;
      wholes.set(row, unfinished ? { ...row, cells: unfinished } : row);
    }
  }
  return wholes;
}

export const medTimer: TableFormat = {
  format: 'MedTimer',

  recognises: (headings) => layoutOf(headings).fits || isMedicineList(headings),

  // MedTimer writes semicolons and no quoting. Anything else has been through a spreadsheet.
  isUnquoted: (line) => line.includes(';') && !line.includes('"'),

  readerFor(table) {
    if (isMedicineList(table.headings)) {
      throw new Refusal(
        'This is MedTimer’s list of medicines, which holds no history. Export the events instead.',
      );
    }
    const layout = layoutOf(table.headings);
    const wholes = wholeRows(table, layout);
    checkComplete({ ...table, rows: [...wholes.values()] }, Math.max(layout.dosage, layout.dueUtc));
    checkLastCell(table, layout);
    return (row) => {
      const whole = wholes.get(row);
      return whole && readDose(whole, layout, table.delimiter);
    };
  },
};
