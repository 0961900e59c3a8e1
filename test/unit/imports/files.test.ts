import { Zip, ZipDeflate, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { IMPORT_FILES, lines } from '../../support/importFiles';
import { checkInsIn, outcomeOf, readingOf } from './read';

const MB = 1024 * 1024;
const bytesOf = (text: string) => Uint8Array.from(Buffer.from(text));

it.each(Object.entries(IMPORT_FILES))('recognises %s by its content', async (format, file) => {
  expect((await readingOf(file)).format).toBe(format);
});

describe.each(['Daylio', 'Bearable', 'MyTherapy', 'Spreadsheet'] as const)(
  '%s, saved again',
  (format) => {
    const file = IMPORT_FILES[format];
    const rows = Papa.parse<string[]>(file.trim()).data;
    const [header = [], ...body] = rows;

    it.each(
      Object.entries({
        'with a byte-order mark': `\uFEFF${file}`,
        'as UTF-16 with tabs': iconv.encode(Papa.unparse(rows, { delimiter: '\t' }), 'utf-16'),
        'as big-endian UTF-16': iconv.encode(file, 'utf-16be', { addBOM: true }),
        'as Windows-1252': iconv.encode(file, 'windows-1252'),
        'with a sep line': `sep=;\r\n${Papa.unparse(rows, { delimiter: ';' })}`,
        'with CR line ends': Papa.unparse(rows, { newline: '\r' }),
        'with every cell quoted': Papa.unparse(rows, { quotes: true }),
        'under a title, with empty rows': Papa.unparse([
          ['My year, so far'],
          [],
          header,
          ['', ''],
          ...body,
          [' '],
        ]),
        'with headings in capitals': Papa.unparse([
          header.map((cell) => ` ${cell.toUpperCase()} `),
          ...body,
        ]),
        'with its columns reversed': Papa.unparse(rows.map((row) => [...row].reverse())),
        'padded with empty columns': Papa.unparse(rows.map((row) => [...row, '', ''])),
        'with its headings repeated': Papa.unparse([
          header,
          ...body.slice(0, 1),
          header,
          ...body.slice(1),
        ]),
      }),
    )('%s reads the same', async (_, variant) => {
      expect(await readingOf(variant)).toEqual(await readingOf(file));
    });
  },
);

it.each(['utf-8', 'windows-1252'])(
  'reads %s whose only accent comes very late',
  async (encoding) => {
    const file = lines(
      'Fecha;Mood;Nota',
      `2026-03-01;7;${'a'.repeat(100_000)}`,
      '2026-03-02;7;mañana',
    );
    expect((await checkInsIn(iconv.encode(file, encoding)))[1]).toEqual([
      '2026-03-02',
      7,
      'mañana',
    ]);
  },
);

describe('a zip', () => {
  const archive = bytesOf(IMPORT_FILES.MyTherapy);

  it('gives the one export in it, whatever its name', async () => {
    const zip = zipSync({ 'readme.txt': bytesOf('Thank you'), 'a/': {}, 'a/b.dat': archive });
    expect(await readingOf(zip)).toEqual(await readingOf(archive));
  });

  it('opens when it was streamed, with its sizes after the data', async () => {
    const pieces: Uint8Array[] = [];
    const zip = new Zip((_, piece) => pieces.push(piece));
    const entry = new ZipDeflate('MyTherapy Archive.csv');
    zip.add(entry);
    entry.push(archive, true);
    zip.end();
    expect(await readingOf(Buffer.concat(pieces))).toEqual(await readingOf(archive));
  });

  it.each([
    ['a workbook', zipSync({ 'xl/workbook.xml': bytesOf('<workbook/>') }), 'save as CSV'],
    ['two exports', zipSync({ a: archive, b: archive }), 'one at a time'],
    ['cut off', zipSync({ a: archive }).subarray(0, -30), 'cut off'],
  ])('is refused when it is %s', async (_, zip, reason) => {
    await expect(outcomeOf(zip)).rejects.toThrow(reason);
  });

  it.each([
    [51 * MB, '50 MB'],
    [100, 'does not hold what it lists'],
  ])('is refused when it lists %d bytes for a megabyte', async (stated, reason) => {
    const zip = Buffer.from(zipSync({ a: new Uint8Array(MB) }, { level: 0 }));
    zip.writeUInt32LE(stated, zip.indexOf('PK\x01\x02') + 24);
    await expect(outcomeOf(zip)).rejects.toThrow(reason);
  });
});

describe('refusals', () => {
  const upTo = (file: string, text: string) => file.slice(0, file.lastIndexOf(text) + text.length);

  it.each([
    ['Pixy', 'Morn'],
    ['Pixels', '[]}'],
    ['Daylio', 'Slow to'],
    ['Daylio', '06:30,ba'],
    ['Bearable', '"Mood","5"'],
    ['MyTherapy', 'Prometh'],
    ['MedTimer', 'Bupropion;1, with food;'],
    ['MedTimer', '2026-06-03T07:1'],
    ['Spreadsheet', '2026-03-1'],
    ['Spreadsheet', '2026-03-14,,9'],
  ] as const)('%s cut off after %s', async (format, text) => {
    await expect(outcomeOf(upTo(IMPORT_FILES[format], text))).rejects.toThrow('cut off');
  });

  it.each([
    ['dates beside small numbers', lines('Date,Laps,Notes', '2026-03-01,6,'), '“Date” and “Mood”'],
    ['other JSON', '{"items":[{"date":"2026-03-01","price":6}]}', 'not an export'],
    ['a picture', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16), 'not an export'],
    ['an empty file', '', 'empty'],
    ['headings alone', lines('Date,Mood'), 'no moods'],
    ['no usable row', lines('Date,Mood', 'yesterday,7'), 'Row 2: the date cannot be read.'],
    ['too many bytes', new Uint8Array(50 * MB + 1), '50 MB'],
    ['too many rows', `Date,Mood\n${'1,7\n'.repeat(500_001)}`, '500,000 rows'],
    [
      'too many entries',
      `[{"date":"2026-3-1","scores":[3]}${',0'.repeat(500_000)}]`,
      '500,000 rows',
    ],
  ])('%s', async (_, file, reason) => {
    await expect(outcomeOf(file)).rejects.toThrow(reason);
  });
});
