import { isReadable, readDate } from '../cells/dates';
import { noteFrom } from '../cells/words';
import { moodsIn, ONE_TO_TEN, readNumber, scoreOn } from '../cells/scores';
import { readTime } from '../cells/times';
import type { Row } from '../file/rows';
import { cellAt, shortLastRow, stopsHalfWay, type Table, textAt } from '../file/table';
import type { TableFormat } from '../source';

// Folded, and the likeliest first: beside "Date", "Day" is usually the weekday.
const DATE = ['date', 'datum', 'fecha', 'day', 'jour'];
const MOOD = [
  'mood score',
  'mood rating',
  'mood',
  'stimmung',
  'humeur',
  'animo',
  'estado de animo',
  'score',
];
const NOTE = [
  'note',
  'notes',
  'comment',
  'comments',
  'notiz',
  'notizen',
  'kommentar',
  'kommentare',
  'nota',
  'notas',
  'comentario',
  'comentarios',
  'commentaire',
  'commentaires',
];
const TIME = ['time', 'uhrzeit', 'hora', 'heure'];
const ROWS_SAMPLED = 200;

/** "Mood_Score (1-10):" and "Mood score /10" are "mood score". */
const wordsOf = (heading: string) =>
  heading
    .replace(/[([{].*|(?:\b[01] ?(?:-|to)|\/|out of) ?\d+:?$/, '')
    .replace(/[\s_:*#-]+/g, ' ')
    .trim();

function placesOf(headings: readonly string[], names: readonly string[]): number[] {
  const words = headings.map(wordsOf);
  return names.flatMap((name) => words.flatMap((word, place) => (word === name ? place : [])));
}

/** Of several columns with a fitting heading, the first whose cells fit too. */
function choosePlace(table: Table, names: readonly string[], fits: (cell: string) => boolean) {
  const places = placesOf(table.headings, names);
  const sample = table.rows.slice(0, ROWS_SAMPLED);
  return places.find((place) => sample.some((row) => fits(cellAt(row, place)))) ?? places[0] ?? -1;
}

/** "7/10" and "4/5" carry their own scale. */
function readFraction(mood: string) {
  const [, value, best] = /^([\d.,]+) ?\/ ?(5|10)$/.exec(mood) ?? [];
  return value ? scoreOn({ worst: 1, best: Number(best) }, readNumber(value)) : undefined;
}

/** People who type a table leave empty cells off the end of a row. Programs never do. */
function checkComplete(table: Table, hasDate: (row: Row) => boolean) {
  const short = shortLastRow(table);
  if (!short || !short.cells.some((cell) => /^\d/.test(cell))) return;
  const last = table.headings.length - 1;
  const writesEmptyCells = table.rows.some((row) => row !== short && cellAt(row, last) === '');
  if (hasDate(short) ? writesEmptyCells : /^\d/.test(cellAt(short, 0))) throw stopsHalfWay(short);
}

export const spreadsheet: TableFormat = {
  format: 'Spreadsheet',

  recognises: (headings) => [DATE, MOOD].every((names) => placesOf(headings, names).length > 0),

  readerFor(table) {
    const { headings } = table;
    const datePlace = choosePlace(table, DATE, (cell) => isReadable(readDate(cell)));
    const moodPlace = choosePlace(
      table,
      MOOD,
      (cell) => (readNumber(cell) ?? readFraction(cell)) !== undefined,
    );
    const timePlace = choosePlace(table, TIME, (cell) => readTime(cell) !== undefined);
    const notePlaces = placesOf(headings, NOTE).sort((a, b) => a - b);
    checkComplete(table, (row) => isReadable(readDate(cellAt(row, datePlace))));

    return (row) => {
      const date = readDate(cellAt(row, datePlace));
      return {
        row: row.number,
        date,
        order: readTime(cellAt(row, timePlace)) ?? date.seconds,
        moods: moodsIn(cellAt(row, moodPlace)),
        note: noteFrom(...notePlaces.map((place) => textAt(table, row, place))),
      };
    };
  },

  scoring(moods, { scale }) {
    let [lowest, highest] = [Infinity, -Infinity];
    for (const mood of moods.keys()) {
      lowest = Math.min(lowest, readNumber(mood) ?? lowest);
      highest = Math.max(highest, readNumber(mood) ?? highest);
    }
    // With nothing above 5, a five-step scale and a bad month look alike.
    const isUnclear = lowest <= highest && (lowest < 1 || highest <= 5 || highest > 10);
    if (isUnclear && !scale) return { about: 'scale', lowest, highest };
    return (mood) => readFraction(mood) ?? scoreOn(scale ?? ONE_TO_TEN, readNumber(mood));
  },
};
