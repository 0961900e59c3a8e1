import type { Answer } from '../../doses/schema';
import { readDate } from '../cells/dates';
import { readDosage } from '../cells/dosage';
import { keyword, noteFrom } from '../cells/words';
import { checkComplete, column, hasHeadings, placeOf, textColumn } from '../file/table';
import type { TableFormat } from '../source';

const OUTCOMES = new Map<string, Answer['outcome']>([
  ['confirmed', 'taken'],
  ['rejected', 'skipped'],
  ['auto skipped', 'missed'],
]);

export const myTherapy: TableFormat = {
  format: 'MyTherapy',

  recognises: (headings) =>
    hasHeadings(headings, 'actual_date', 'scheduled_date', 'type', 'name', 'status'),

  readerFor(table) {
    checkComplete(table, placeOf(table.headings, 'status'));
    const actual = column(table, 'actual_date');
    const scheduled = column(table, 'scheduled_date');
    const type = column(table, 'type');
    const name = column(table, 'name');
    const value = column(table, 'value');
    const unit = column(table, 'unit');
    const status = column(table, 'status');
    const note = textColumn(table, 'note');

    return (row) => {
      if (keyword(type(row)) !== 'drug') return undefined;
      const outcome = OUTCOMES.get(keyword(status(row)).replace(/[_-]/, ' '));
      const isAsNeeded = scheduled(row) === '';
      if (!outcome || (isAsNeeded && outcome !== 'taken')) {
        const reason = outcome ? 'the dose was neither due nor taken' : 'the status is not known';
        return { row: row.number, reason, written: status(row) };
      }
      const answered = readDate(actual(row));
      return {
        row: row.number,
        date: isAsNeeded ? answered : readDate(scheduled(row)),
        medication: name(row),
        answered,
        facts: {
          ...readDosage(`${value(row)} ${unit(row)}`.trim()),
          outcome,
          reason: noteFrom(note(row)) || undefined,
          unscheduled: isAsNeeded || undefined,
        },
      };
    };
  },
};
