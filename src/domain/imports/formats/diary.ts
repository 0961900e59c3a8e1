import { checkInSchema } from '../../checkIns/schema';
import { CHECK_IN_COLUMNS } from '../../rawExport/checkIns';
import { withoutFormulaGuard } from '../../rawExport/csv';
import { readDate } from '../cells/dates';
import { moodsIn, numbersOn, ONE_TO_TEN, readNumber } from '../cells/scores';
import { readInstant } from '../cells/times';
import { cellAt, checkComplete, hasHeadings, placeOf } from '../file/table';
import type { TableFormat } from '../source';

type Heading = keyof typeof CHECK_IN_COLUMNS;

const HEADINGS = Object.keys(CHECK_IN_COLUMNS);
const YES_OR_NO = new Map([
  ['yes', true],
  ['no', false],
]);

const detailsSchema = checkInSchema
  .omit({ day: true, score: true, note: true, importId: true })
  .partial();

function readList(cell: string): unknown {
  try {
    return JSON.parse(cell);
  } catch {
    // Typed over in a spreadsheet.
    return cell.split(/[,;]/).map((item) => item.trim());
  }
}

/** The app's own check-in CSV, which comes back exactly as it left. */
export const diary: TableFormat = {
  format: 'Mental Care Diary',

  recognises: (headings) => hasHeadings(headings, ...HEADINGS),

  readerFor(table) {
    const places = new Map(HEADINGS.map((name) => [name, placeOf(table.headings, name)]));
    const place = (name: Heading) => places.get(name) ?? -1;
    checkComplete(table, place('mood'));

    return (row) => {
      const cell = (name: Heading) => cellAt(row, place(name));
      // What cannot be read goes to the schema as text, to be turned down there.
      const field = (name: Heading, read: (written: string) => unknown) =>
        cell(name) === '' ? undefined : (read(cell(name)) ?? cell(name));
      const details = detailsSchema.safeParse({
        sleepHours: field('sleep_hours', readNumber),
        anxiety: field('anxiety', readNumber),
        elevatedMood: field('elevated_mood', readNumber),
        irritability: field('irritability', readNumber),
        sideEffects: field('side_effects', readList),
        raise: field('raise_at_visit', (written) => YES_OR_NO.get(written.toLowerCase())),
        updatedAt: readInstant(cell('updated_at')),
      }).data;
      if (!details) {
        const reason = 'the sleep, a rating or another detail cannot be read';
        return { row: row.number, reason, written: cell('date') };
      }
      return {
        row: row.number,
        date: readDate(cell('date')),
        order: details.updatedAt,
        moods: moodsIn(cell('mood')),
        note: withoutFormulaGuard(row.cells[place('note')] ?? ''),
        details,
      };
    };
  },

  scoring: () => numbersOn(ONE_TO_TEN),
};
