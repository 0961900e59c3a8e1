import { DAYLIO_HEADER, IMPORT_FILES, lines } from '../../support/importFiles';
import { checkInsIn, outcomeOf, readingOf, scoresIn, unusableIn } from './read';

describe('Daylio', () => {
  const withMoods = (...moods: string[]) =>
    lines(DAYLIO_HEADER, ...moods.map((mood, index) => `2026-05-1${index},,,20:00,${mood},,,`));

  it('averages a day, keeps its notes in time order and leaves activities out', async () => {
    expect(await checkInsIn(IMPORT_FILES.Daylio)).toEqual([
      ['2026-05-19', 5, 'Slow to start\n\nEvened out'],
      ['2026-05-20', 10, 'Encore\nSang the whole set\nHome late, happy <3'],
    ]);
  });

  it.each([
    ['awful ', 'BAD', 'meh', 'Good', 'rad'],
    ['Lausig', 'Schlecht', 'Ok', 'Gut', 'Super'],
    ['horrible', 'mauvais', 'mouais', 'bien', 'super'],
  ])('knows the default names from "%s" up', async (...moods) => {
    expect(await scoresIn(withMoods(...moods))).toEqual([1, 3, 6, 8, 10]);
  });

  it('asks about other names, and about a mix of default sets', async () => {
    const file = withMoods('foggy', 'Foggy ', 'good');
    expect(await outcomeOf(file)).toEqual({
      about: 'moodNames',
      names: [
        { key: 'foggy', name: 'foggy', uses: 2, usualStep: undefined },
        { key: 'good', name: 'good', uses: 1, usualStep: 4 },
      ],
    });
    const moodNames = new Map(Object.entries({ foggy: 2, good: 5 }));
    expect(await scoresIn(file, { moodNames })).toEqual([3, 3, 10]);
    expect(await outcomeOf(withMoods('good', 'Schlecht'))).toMatchObject({ about: 'moodNames' });
  });

  it('orders a 12-hour day, and one minute’s entries from the bottom up', async () => {
    const times = ['1:00\u202fPM', '12:10 pm', '12:10 pm', '9:05 a.m.', '12:10\u202fAM'];
    const file = lines(
      'full_date,date,weekday,time,mood,activities,scales,note_title,note',
      ...times.map((time, index) => `2026-05-19,,,${time},meh,,Stress: 5/5,,${5 - index}`),
    );
    expect(await checkInsIn(file)).toEqual([['2026-05-19', 6, '1\n\n2\n\n3\n\n4\n\n5']]);
  });

  it.each(['18 May', 'May 18', '18. Mai', '18-May-26', '18/05/2026'])(
    'joins the year column to "%s"',
    async (date) => {
      const file = lines(
        'year,date,weekday,time,mood,activities,note',
        `2017,${date},,8:00 pm,good,,`,
      );
      expect(await checkInsIn(file)).toEqual([['2017-05-18', 8, '']]);
    },
  );

  it('lets the displayed date settle a full date that a spreadsheet rewrote', async () => {
    const file = (shown: string) => lines(DAYLIO_HEADER, `05/06/2026,${shown},,20:00,good,,,`);
    expect(await checkInsIn(file('May 6'))).toEqual([['2026-05-06', 8, '']]);
    expect(await outcomeOf(file('6 maja'))).toMatchObject({ about: 'dateOrder' });
  });

  it.each([
    ['<ul><li>post</li><li><i>call</i></li></ul>then rest', 'post\ncall\nthen rest'],
    ['one<br><br/>two', 'one\n\ntwo'],
    ['slept <5 h, a <b and c> d, <sigh>', 'slept <5 h, a <b and c> d, <sigh>'],
    ["said<blockquote><a href='x'>rest</a></blockquote>it&apos;s so", "said\nrest\nit's so"],
    ['tea&nbsp;&amp; &lt;b&gt;', 'tea & <b>'],
  ])('reads the note %s', async (html, text) => {
    const file = lines(DAYLIO_HEADER, `2026-05-19,,,20:00,good,,,"${html}"`);
    expect(await checkInsIn(file)).toEqual([['2026-05-19', 8, text]]);
  });
});

describe('Bearable', () => {
  it('takes Mood rows alone, always from 1 to 10', async () => {
    expect(await checkInsIn(IMPORT_FILES.Bearable)).toEqual([
      ['2021-10-02', 3, 'Grey, heavy start\n\nRepotted the fern'],
      ['2021-10-23', 5, ''],
    ]);
    expect(await unusableIn(IMPORT_FILES.Bearable)).toEqual([]);
  });

  it.each([
    ['4th Feb 2025', '2025-02-04'],
    ['4 lut 2025', '2025-02-04'],
    ['4th Feb 2025', '02/04/2025'],
    ['4th Feb 2025', ''],
  ])('dates a row from "%s" and "%s"', async (date, formatted) => {
    const file = lines('date,category,rating/amount,date formatted', `${date},Mood,2,${formatted}`);
    expect(await checkInsIn(file)).toEqual([['2025-02-04', 2, '']]);
  });
});

describe('Pixy', () => {
  const pixy = (items: object) => JSON.stringify({ items, settings: {} });

  it('takes the day from date and the order from dateTime, and nothing from settings', async () => {
    expect(await checkInsIn(IMPORT_FILES.Pixy)).toEqual([
      ['2025-02-10', 7, 'Morning\n\nNight'],
      ['2025-02-12', 1, ''],
    ]);
    expect(JSON.stringify(await readingOf(IMPORT_FILES.Pixy))).not.toContain('4821');
  });

  it('spreads seven steps, also from an old export that is keyed by date', async () => {
    const ratings = 'extremely_bad very_bad bad neutral good very_good extremely_good'.split(' ');
    const items = ratings.map((rating, index) => ({ date: `2022-06-1${index}`, rating }));
    const file = pixy(Object.fromEntries(items.map((item) => [item.date, item])));
    expect(await scoresIn(file)).toEqual([1, 3, 4, 6, 7, 9, 10]);
  });

  it.each([
    ['2025-02-09T10:00:00Z', 'Europe/London', '2025-02-10'],
    ['2025-02-11T11:59:00Z', 'Europe/London', '2025-02-10'],
    ['2025-02-07T23:30:00Z', 'Europe/London', '2025-02-07'],
    ['2025-02-07T23:30:00Z', 'Asia/Tokyo', '2025-02-08'],
  ])('puts 10 February at %s, read in %s, on %s', async (dateTime, zone, day) => {
    const file = pixy([{ date: '2025-02-10', dateTime, rating: 'good' }]);
    expect(await checkInsIn(file, {}, zone)).toEqual([[day, 7, '']]);
  });

  it('names the entries that it cannot use', async () => {
    const file = pixy([
      { date: '2025-02-10', rating: 'good' },
      null,
      { date: '2025-02-11', rating: 'so_so' },
    ]);
    expect(await unusableIn(file)).toEqual([
      'Row 2: the entry is not as Pixy writes one',
      'Row 3: the mood is not on the scale (“so_so”)',
    ]);
  });
});

it('maps each of a Pixels day’s scores before averaging, and sorts unpadded dates', async () => {
  expect(await checkInsIn(IMPORT_FILES.Pixels)).toEqual([
    ['2025-02-09', 5, 'Two\nlines'],
    ['2025-11-02', 10, ''],
  ]);
});
