import { readDate } from '@/domain/imports/cells/dates';
import { readTime, timeOfDayAt } from '@/domain/imports/cells/times';
import { IMPORT_FILES, lines } from '../../support/importFiles';
import { checkInsIn, outcomeOf, scoresIn, unusableIn } from './read';

const withScores = (...scores: (string | number)[]) =>
  lines('Date;Mood', ...scores.map((score, index) => `2026-03-1${index};${score}`));
const withDates = (...dates: string[]) => lines('Date;Mood', ...dates.map((date) => `${date};7`));

it('reads times, quoted notes and unfilled days', async () => {
  expect(await checkInsIn(IMPORT_FILES.Spreadsheet)).toEqual([
    ['2026-03-02', 6, 'Früh wach\n\nCafé, then señor Ruiz’s class'],
    ['2026-03-14', 9, 'Said "yes"\nand went'],
  ]);
  expect(await unusableIn(IMPORT_FILES.Spreadsheet)).toEqual([]);
});

it.each([
  [' DAY ,Mood Score (1-10),Comments', '2026-03-04,7,ok'],
  ['Notizen;Schlaf;Stimmung;Datum;Uhrzeit', 'ok;3;6,5;2026-03-04;20.15'],
  ['Fecha\tÁnimo\tNotas', '2026-03-04\t7\tok'],
  ['Jour;Humeur [sur 10];Commentaire', '2026-03-04;7/10;ok'],
  ['Day,Date,Mood,Score,Note', 'Wed,2026-03-04,cheerful,7,ok'],
  ['Date,Mood 1–10,Kommentar', '2026-03-04,7,ok'],
  ['Fecha;Estado de ánimo /10;Comentarios', '2026-03-04;7;ok'],
  ['"Date\n(ISO)","Mood\r\nrating",Note', '2026-03-04,7,ok'],
  ['Day, mood, weather\n;;\nNote;Mood;Date', 'ok;7;2026-03-04'],
  ['Date,Mood,Note,,', '2026-03-04,7,ok,,Average'],
  ['Date, Mood, Note', '2026-03-04, ７, "ok"'],
])('finds the columns of %s', async (header, row) => {
  expect(await checkInsIn(lines(header, row))).toEqual([['2026-03-04', 7, 'ok']]);
});

describe('dates', () => {
  it.each([
    ...['2024-03-04', '2024/3/4', '2024.03.04', '2024. 03. 04.', '20240304', '45355'],
    ...['Mar 4, 2024', '4-Mar-24', 'Monday, March 4th 2024', '04MAR2024', '2024-Mar-04'],
    ...['4. März 2024', '04. Mrz 24', 'lundi 4 mars 2024', '4 de marzo de 2024'],
    ...[
      '2024-03-04T23:30:00-08:00',
      '2024-03-04 00:00:00',
      'Mar 4, 2024 at 9:05 PM',
      'Mon 2024-03-04',
    ],
  ])('reads %s', (written) => {
    expect(readDate(written)).toMatchObject({ dayFirst: '2024-03-04', monthFirst: '2024-03-04' });
  });

  it.each([
    ['mar. 6 août 2024', '2024-08-06'],
    ['1er juil. 2024', '2024-07-01'],
    ['29 Feb 2023', undefined],
    ['4 jui 2024', undefined],
    ['March 2024', undefined],
    ['4 March', undefined],
    ['2024-13-01', undefined],
    ['0224-03-04', undefined],
  ])('gives for %s: %s', (written, day) => expect(readDate(written).dayFirst).toBe(day));

  it.each([
    ['21:05:59', '21:05'],
    ['9:05PM', '21:05'],
    ['9 pm', '21:00'],
    ['21h05', '21:05'],
    ['21.05 Uhr', '21:05'],
    ['12:00 AM', '00:00'],
    ['2026. 5. 3. 오후 9:05', '21:05'],
    ['2026/5/3 晚上9:05', '21:05'],
    ['午前12:30', '00:30'],
    ['3/5/26 9:05\u202fμ.μ.', '21:05'],
    ['3.05.2026 ÖS 9:05', '21:05'],
  ])('reads the time %s', (written, time) => expect(timeOfDayAt(readTime(written)!)).toBe(time));

  it('lets the last row settle the order for the whole file', async () => {
    expect((await checkInsIn(withDates('1/2/24', '3/13/24')))[0]).toEqual(['2024-01-02', 7, '']);
    expect((await checkInsIn(withDates('1-2-24', '13-3-24')))[0]).toEqual(['2024-02-01', 7, '']);
  });

  it('asks when nothing settles it or rows disagree, but not when it makes no difference', async () => {
    const question = {
      about: 'dateOrder',
      written: '1.2.24',
      dayFirst: '2024-02-01',
      monthFirst: '2024-01-02',
    };
    expect(await outcomeOf(withDates('1.2.24', '2024-03-25'))).toEqual(question);
    expect(await outcomeOf(withDates('1.2.24', '13.3.24', '3.14.24'))).toEqual(question);
    expect(await scoresIn(withDates('1/1/24', '2/2/24'))).toEqual([7, 7]);
  });
});

describe('scores', () => {
  it('are 1 to 10 once one is above 5, and each rounds half up', async () => {
    expect(await scoresIn(withScores(1, '2,5', 5.4, '9.5', '3.0E+00'))).toEqual([1, 3, 5, 10, 3]);
  });

  it.each([
    [[1, 2, 3, 4, 5], { worst: 1, best: 5 }, [1, 3, 6, 8, 10]],
    [[1, 5], { worst: 1, best: 10 }, [1, 5]],
    [[0, 5, 10], { worst: 0, best: 10 }, [1, 6, 10]],
    [[-3, 0, 2], { worst: -3, best: 3 }, [1, 6, 9]],
    [[1, 4], { worst: 6, best: 1 }, [10, 5]],
    [[7, 77], { worst: 1, best: 10 }, [7]],
  ])('%j need a scale, and on %j give %j', async (written, scale, scores) => {
    const file = withScores(...written);
    expect(await outcomeOf(file)).toEqual({
      about: 'scale',
      lowest: written[0],
      highest: written.at(-1),
    });
    expect(await scoresIn(file, { scale })).toEqual(scores);
  });
});

it('keeps what was typed by hand, and names each row that it cannot use', async () => {
  const file = [
    'Date,Mood,Note',
    '2026-03-01,6,"Fine" is the word, I suppose',
    '2026-03-01,,one more thought',
    '2026-03-02,n/a,',
    '2026-02-30,4,',
    '2026-03-03,,"no number, only words"',
    'Total,96,',
    '2026-03-04,8',
    '2026-03-05,2',
  ].join('\n');
  expect(await checkInsIn(file)).toEqual([
    ['2026-03-01', 6, '"Fine" is the word, I suppose\n\none more thought'],
    ['2026-03-04', 8, ''],
    ['2026-03-05', 2, ''],
  ]);
  expect(await unusableIn(file)).toEqual([
    'Row 4: the mood is not on the scale (“n/a”)',
    'Row 5: the date cannot be read (“2026-02-30”)',
    'Row 6: the day has a note but no mood (“no number, only words”)',
    'Row 7: the date cannot be read (“Total”)',
  ]);
});

it('never cuts a note', async () => {
  const note = 'A "long" day,\nand more. '.repeat(20_000).trim();
  const file = lines(
    'Date,Mood,Note',
    `2026-03-01,6,"${note.replaceAll('"', '""')}"`,
    '2026-03-02,7,',
  );
  expect(await checkInsIn(file)).toEqual([
    ['2026-03-01', 6, note],
    ['2026-03-02', 7, ''],
  ]);
});
