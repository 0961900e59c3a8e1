import { readDosage } from '@/domain/imports/cells/dosage';
import { IMPORT_FILES, lines, MEDTIMER_HEADER, MYTHERAPY_HEADER } from '../../support/importFiles';
import { dosesOf, outcomeOf, readingOf, unusableIn } from './read';

describe('MedTimer', () => {
  it('keeps the scheduled local time, and reads semicolons and quote marks in notes as text', async () => {
    expect((await readingOf(IMPORT_FILES.MedTimer)).doses).toMatchObject([
      {
        day: '2026-06-02',
        time: '23:00',
        outcome: 'taken',
        takenAt: '2026-06-03T00:10',
        amount: 15,
        unit: 'mg',
        reason: 'late; film',
      },
      {
        day: '2026-06-03',
        time: '09:00',
        outcome: 'skipped',
        strength: '1, with food',
        reason: '"ran out',
      },
    ]);
  });

  it.each([
    ['', ''],
    ['Tagi;', 'Rano;'],
    ['Tagi;Odstęp;', ';0:00;'],
    ['Tagi;Odstęp;Notatki;', ';0:00;;'],
  ])(
    'reads other languages by position, with "%s", and lets UTC settle the date order',
    async (headings, cells) => {
      const file = lines(
        `Czas;Nazwa;Dawka;Przyjęto;${headings}Czas (ISO 8601);Przyjęto (ISO 8601)`,
        `03.05.25 00:30;Kwetiapina;1;03.05.25 00:31;${cells}2025-05-02T22:30:00Z;2025-05-02T22:31:00Z`,
      );
      expect(await dosesOf(file)).toEqual(['2025-05-03 00:30 Kwetiapina taken']);
    },
  );

  it.each([
    'Time;Medicine name;Dosage;Taken',
    'Time;Name;Dosage;Taken',
    'Zeit;Name;Dosierung;Eingenommen',
    'Temps;Nom;Posologie;Pris',
    'Hora;Nombre;Dosis;Tomado',
  ])('asks the date order for %s', async (header) => {
    const file = lines(header, '03/05/24 8:00 p. m.;Iron;1;x', '04/05/24 20:00;Iron;1;');
    expect(await outcomeOf(file)).toMatchObject({ about: 'dateOrder' });
    expect(await dosesOf(file, { dateOrder: 'dayFirst' })).toEqual([
      '2024-05-03 20:00 Iron taken',
      '2024-05-04 20:00 Iron skipped',
    ]);
  });

  it('lets a date in the Taken column settle the order', async () => {
    const file = lines('Time;Name;Dosage;Taken', '12/05/24 23:30;Iron;1;13/05/24 00:05');
    expect(await dosesOf(file)).toEqual(['2024-05-12 23:30 Iron taken']);
  });

  it('joins a row that a line break in its note has split', async () => {
    const file = lines(
      MEDTIMER_HEADER,
      '6/3/26 9:00 AM;Iron;1;;;0:00;first',
      'second; third;2026-06-03T08:00:00Z;',
    );
    expect(await readingOf(file)).toMatchObject({
      doses: [{ day: '2026-06-03', reason: 'first\nsecond; third' }],
      unusable: [],
    });
  });

  it('does not take half a row for a skipped dose', async () => {
    const file = lines('Time;Name;Dosage;Taken', '13/05/24 08:00;Ir', '14/05/24 08:00;Iron;1');
    expect(await dosesOf(file)).toEqual(['2024-05-14 08:00 Iron skipped']);
    expect(await unusableIn(file)).toEqual(['Row 2: it is not clear if the dose was taken']);
  });

  it('does not take slipped cells for a taken dose', async () => {
    const file = lines(
      'Time;Name;Dosage;Taken',
      '13/05/24 08:00;Iron; zinc;5 mg;',
      '14/05/24 08:00;Iron;1;',
    );
    expect(await unusableIn(file)).toEqual([
      'Row 2: it is not clear if the dose was taken (“5 mg”)',
    ]);
  });

  it('does not take a slipped date for a medication, and keeps names with figures', async () => {
    const names = ['2024-05-13T07:00:00Z', '13/05/24 08:05', '5-HTP', 'Vitamin B 1-6-12'];
    const file = lines('Time;Name;Dosage;Taken', ...names.map((it) => `13/05/24 08:00;${it};1;x`));
    expect(await dosesOf(file)).toEqual([
      '2024-05-13 08:00 5-HTP taken',
      '2024-05-13 08:00 Vitamin B 1-6-12 taken',
    ]);
    expect(await unusableIn(file)).toEqual([
      'Row 2: a date stands where the medication should be (“2024-05-13T07:00:00Z”)',
      'Row 3: a date stands where the medication should be (“13/05/24 08:05”)',
    ]);
  });

  it('keeps two amounts at one time, and counts a repeated row once', async () => {
    const rows = ['100 mg;x', '25 mg;', '25 mg;x'].map(
      (end) => `13/05/24 08:00;Lamotrigine;${end}`,
    );
    const { doses, unusable } = await readingOf(lines('Time;Name;Dosage;Taken', ...rows));
    expect(doses.map(({ amount, outcome }) => `${amount} ${outcome}`)).toEqual([
      '100 taken',
      '25 taken',
    ]);
    expect(unusable).toMatchObject([{ row: 4 }]);
  });

  it('refuses the list of medicines, and says which export to use', async () => {
    await expect(outcomeOf(lines('Medicine;Dosage;Time', 'Iron;1;08:00'))).rejects.toThrow(
      'Export the events',
    );
  });
});

describe('MyTherapy', () => {
  it('takes drugs alone, at their scheduled time or else as needed', async () => {
    expect(await readingOf(IMPORT_FILES.MyTherapy)).toMatchObject({
      doses: [
        {
          medication: 'Lithium 400 mg, slow',
          day: '2026-01-13',
          time: '22:00',
          outcome: 'taken',
          amount: 2,
          unit: 'tablet',
        },
        { day: '2026-01-14', outcome: 'skipped', reason: 'Blood test' },
        { day: '2026-01-15', outcome: 'missed' },
        {
          medication: 'Promethazine',
          day: '2026-01-16',
          time: '14:05',
          unscheduled: true,
          amount: 0.5,
        },
      ],
      unusable: [],
    });
  });

  it('does not guess at a status that it does not know', async () => {
    const rows = ['confirmed', 'snoozed'].map(
      (status) => `,2026-01-13 22:00:00,drug,Iron,1,,${status},`,
    );
    expect(await unusableIn(lines(MYTHERAPY_HEADER, ...rows))).toEqual([
      'Row 3: the status is not known (“snoozed”)',
    ]);
  });
});

it.each([
  ['0,5 mg', '', 0.5, 'mg'],
  ['2 Tablets', '', 2, 'tablet'],
  ['1', '', 1, null],
  ['1,000 mg', '1,000 mg', null, null],
  ['50 mcg', '50 mcg', null, null],
  ['1/2', '1/2', null, null],
  ['0', '0', null, null],
])('reads the dosage %s without changing its meaning', (written, strength, amount, unit) => {
  expect(readDosage(written)).toEqual({ strength, amount, unit });
});
