import { Refusal } from '../../refusal';
import { type EpochMs, HOUR_MS, MINUTE_MS } from '../../time/wallClock';
import { isReadable, readDate, type WrittenDate } from '../cells/dates';
import { readDosage } from '../cells/dosage';
import { noteFrom } from '../cells/notes';
import { readInstant } from '../cells/times';
import type { Row } from '../file/rows';
import { cellAt, checkComplete, stopsHalfWay, type Table, withoutQuotes } from '../file/table';
import type { Entry, TableFormat } from '../source';

const FOUR_COLUMNS = [
  'time;medicine name;dosage;taken',
  'time;name;dosage;taken',
  'zeit;name;dosierung;eingenommen',
  'temps;nom;posologie;pris',
  'hora;nombre;dosis;tomado',
];
const MEDICINE_LIST = 'medicine;dosage;time';
const [TIME, NAME, DOSAGE, TAKEN, NOTES] = [0, 1, 2, 3, 6];
const FURTHEST_FROM_UTC = 14 * HOUR_MS + MINUTE_MS;

const hasUtcColumns = (headings: readonly string[]) =>
  headings.length >= 6 && headings.slice(-2).every((heading) => heading.endsWith('(iso 8601)'));

/** Drops a reading of the local time that no time zone could put beside its UTC twin. */
function nearInstant(date: WrittenDate, at: EpochMs | undefined): WrittenDate {
  if (at === undefined || date.dayFirst === date.monthFirst) return date;
  const midnight = at - (date.seconds ?? 0) * 1000;
  const ifNear = (day?: string) =>
    day && Math.abs(Date.parse(day) - midnight) <= FURTHEST_FROM_UTC ? day : undefined;
  return { ...date, dayFirst: ifNear(date.dayFirst), monthFirst: ifNear(date.monthFirst) };
}

/** A semicolon in a note pushes the UTC pair to the right, and a spreadsheet may pad beyond it. */
function utcPlace({ headings }: Table, row: Row): number | undefined {
  const last = row.cells.findLastIndex((cell) => cell.trim() !== '');
  return [last - 1, last].find(
    (place) => place >= headings.length - 2 && readInstant(cellAt(row, place)) !== undefined,
  );
}

function readDose(table: Table, row: Row): Entry {
  const text = (place: number) => withoutQuotes(cellAt(row, place));
  const utc = hasUtcColumns(table.headings) ? utcPlace(table, row) : undefined;
  const [dueAt, takenAt] = utc ? [readInstant(text(utc)), readInstant(text(utc + 1))] : [];
  const date = nearInstant(readDate(text(TIME)), dueAt);
  const taken = readDate(text(TAKEN));
  // Anything else there means that the cells have slipped, as after a semicolon in a name.
  if (
    isReadable(date) &&
    !/^x?$/i.test(taken.written) &&
    !isReadable(taken) &&
    taken.seconds === undefined
  ) {
    return {
      row: row.number,
      reason: 'it is not clear if the dose was taken',
      written: taken.written,
    };
  }
  const notes = row.cells.slice(NOTES, utc ?? table.headings.length - 2).join(table.delimiter);
  return {
    row: row.number,
    date,
    medication: text(NAME),
    answered: nearInstant(taken, takenAt),
    answeredAt: takenAt ?? dueAt,
    facts: {
      ...readDosage(text(DOSAGE)),
      outcome: taken.written ? 'taken' : 'skipped',
      reason: withoutQuotes(noteFrom(notes)) || undefined,
    },
  };
}

/** A file that stops inside its last date still has all its cells. */
function checkLastCell({ rows, endsWithLineBreak }: Table) {
  const last = rows.at(-1);
  if (!last || endsWithLineBreak) return;
  const cell = cellAt(last, last.cells.length - 1);
  if (/^\d/.test(cell) && readDate(cell).seconds === undefined) throw stopsHalfWay(last);
}

/** With no quoting, a line break in a note splits its row. Maps each first part to the whole. */
function wholeRows(table: Table): Map<Row, Row> {
  const { length } = table.headings;
  const wholes = new Map<Row, Row>();
  let open: string[] = [];
  for (const row of table.rows) {
    const stoppedInNote =
      length > NOTES + 2 && open.length > NOTES && !utcPlace(table, { ...row, cells: open });
    if (stoppedInNote && (row.cells.length <= TAKEN || !isReadable(readDate(cellAt(row, TIME))))) {
      const [first, ...rest] = row.cells;
      open.push(`${open.pop()}\n${first}`);
      for (const cell of rest) open.push(cell);
    } else {
      open = [...row.cells];
      wholes.set(row, { ...row, cells: open });
    }
  }
  return wholes;
}

export const medTimer: TableFormat = {
  format: 'medtimer',

  recognises: (headings) =>
    hasUtcColumns(headings) || [...FOUR_COLUMNS, MEDICINE_LIST].includes(headings.join(';')),

  // MedTimer writes semicolons and no quoting. Anything else has been through a spreadsheet.
  isUnquoted: (line) => line.includes(';') && !line.includes('"'),

  readerFor(table) {
    if (table.headings.join(';') === MEDICINE_LIST) {
      throw new Refusal(
        'This is MedTimer’s list of medicines, which holds no history. Export the events instead.',
      );
    }
    const wholes = wholeRows(table);
    checkComplete({ ...table, rows: [...wholes.values()] }, NAME);
    checkLastCell(table);
    return (row) => {
      const whole = wholes.get(row);
      return whole && readDose(table, whole);
    };
  },
};
