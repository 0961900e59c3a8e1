import { isCertain, isReadable, readDate } from '../cells/dates';
import { keyword, noteFrom } from '../cells/words';
import { moodsIn, numbersOn, ONE_TO_TEN } from '../cells/scores';
import { readTime } from '../cells/times';
import type { Row } from '../file/rows';
import { checkComplete, column, hasHeadings, placeOf, textColumn } from '../file/table';
import type { TableFormat } from '../source';

export const bearable: TableFormat = {
  format: 'Bearable',

  recognises: (headings) => hasHeadings(headings, 'category', 'rating/amount'),

  readerFor(table) {
    checkComplete(table, placeOf(table.headings, 'category'));
    const inWords = column(table, 'date');
    const inFigures = column(table, 'date formatted');
    const time = column(table, 'time of day');
    const category = column(table, 'category');
    const rating = column(table, 'rating/amount');
    const notes = textColumn(table, 'notes');

    function dateOf(row: Row) {
      const formatted = readDate(inFigures(row));
      if (isCertain(formatted)) return formatted;
      const plain = readDate(inWords(row));
      return isCertain(plain) || !isReadable(formatted) ? plain : formatted;
    }

    return (row) => {
      if (keyword(category(row)) !== 'mood') return undefined;
      return {
        row: row.number,
        date: dateOf(row),
        order: readTime(time(row)),
        moods: moodsIn(rating(row)),
        note: noteFrom(notes(row)),
      };
    };
  },

  scoring: () => numbersOn(ONE_TO_TEN),
};
