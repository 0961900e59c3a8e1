import fc from 'fast-check';
import { readPrescription } from '@/domain/prescriptions/readPrescription';
import type { RecognisedLine } from '@/domain/prescriptions/recognised';
import { TEXT_LIMIT } from '@/domain/prescriptions/textLimit';
import { toProposal } from '@/domain/prescriptions/toProposal';

const read = (...lines: string[]) => readPrescription({ text: lines.join('\n'), blocks: [] });
const readPlaced = (...lines: RecognisedLine[]) =>
  readPrescription({ text: '', blocks: [{ text: '', lines }] }).candidates;
const proposed = (...lines: string[]) =>
  read(...lines).candidates.map((candidate) => toProposal(candidate, 'p', '2027-04-15'));

describe('names and strengths', () => {
  it.each([
    ['Lithium carbonate 400mg tablets', 'Lithium carbonate', '400mg'],
    ['Sodium valproate 200mg gastro-resistant tablets', 'Sodium valproate', '200mg'],
    ['BUPROPION HCL XL 300 MG TAB', 'BUPROPION HCL XL', '300 MG'],
    ['Quetiapine 50mg XR tablets', 'Quetiapine XR', '50mg'],
    ['3) Tab. Clonazepam 0,5 mg', 'Clonazepam', '0,5 mg'],
    ['Lorazepam .5 mg', 'Lorazepam', '.5 mg'],
    ['Levetiracetam 1,000 mg', 'Levetiracetam', '1,000 mg'],
    ['Clonidine 25 micrograms', 'Clonidine', '25 micrograms'],
    ['Vitamin D3 800 units capsules', 'Vitamin D3', '800 units'],
    ['Sertraline 100mg/5ml concentrate 60ml', 'Sertraline', '100mg/5ml'],
    ['Buprenorphine/naloxone 8/2 mg', 'Buprenorphine/naloxone', '8/2 mg'],
    ['Olanzapine 6 mg / Fluoxetine 25 mg', 'Olanzapine/Fluoxetine', '6 mg/25 mg'],
    ['Drug: Buspirone\nStrength: 7.5 mg', 'Buspirone', '7.5 mg'],
    ['Sample Pharma\nRemeron®\n(mirtazapine)\nTablets\n15 mg', 'Remeron (mirtazapine)', '15 mg'],
    ['Paroxetine 20 mg\nGeneric for PAXIL 20 mg', 'Paroxetine', '20 mg'],
    ['Quetiapine 25 mg\nEach tablet contains quetiapine fumarate 28.78 mg', 'Quetiapine', '25 mg'],
    ['Paroxetine 20 mg\nGeneric for:\nPAXIL 20 MG', 'Paroxetine', '20 mg'],
    ['Tab Oleanz 5mg 0-0-1\n(Olanzapine 5 mg)', 'Oleanz', '5mg'],
    ['Ritalin\nmethylphenidate\ntablets CII\n10 mg', 'Ritalin (methylphenidate)', '10 mg'],
    ['Digoxin elixir 50 mcg/mL', 'Digoxin', '50 mcg/mL'],
    ['Lithium\u00a0citrate\u00a0５０９\u202fmg', 'Lithium citrate', '509 mg'],
    ['Omega 3 500 mg capsules', 'Omega 3', '500 mg'],
    ['Clonidine 0.00417 MG/HR patch', 'Clonidine', '0.00417 MG/HR'],
    ['Sinemet 25/100 one t.i.d.', 'Sinemet', '25/100'],
    ['The clinic suggested Seroquel 25 mg', 'Seroquel', '25 mg'],
    ['Sertraline was increased to 100 mg', 'Sertraline', '100 mg'],
    ['Sertraline 2 x 50mg', 'Sertraline', '50mg'],
    ['Allergies: codeine 30 mg. Medications: Lithium 300 mg', 'Lithium', '300 mg'],
  ])('reads %j', (text, name, strength) => {
    expect(read(text).candidates).toMatchObject([{ name, strength }]);
  });

  it.each(['5O mg', 'l00 mg', 'SO MG', '05 mg', '0. 5 mg', '1 000 mg', '25-50 mg'])(
    'leaves "%s" empty and keeps its words',
    (printed) => {
      expect(read(`Sertraline ${printed}`).candidates).toMatchObject([
        { name: 'Sertraline', strength: '', doubts: { strength: printed } },
      ]);
    },
  );

  it.each(['50 mg/\n5 mL solution', '50 mg\nper 5 mL', '150 mg/day', 'reduced from 100 mg'])(
    'takes no part of %j for the strength',
    (printed) => {
      expect(read(`Trazodone ${printed}`).candidates).toMatchObject([
        { name: 'Trazodone', strength: '' },
      ]);
    },
  );

  it.each([
    ['Sodium valproate', 'Sodium bicarbonate'],
    ['Vitamin C', 'Vitamin D'],
    ['Quetiapine', 'Quetiapine XL'],
  ])('keeps %s and %s apart at one strength', (...names) => {
    const { candidates } = read(...names.map((name) => `${name} 200 mg one daily`));
    expect(candidates.map(({ name }) => name)).toEqual(names);
  });

  it('keeps the directions that follow a second name', () => {
    expect(read('Lustral 50 mg (sertraline 50 mg) two daily').candidates).toMatchObject([
      { name: 'Lustral', instructions: 'two daily' },
    ]);
  });

  it.each([
    ['Stop Citalopram 20 mg\nStart Sertraline 50 mg', 'Stop Citalopram'],
    ['Citalopram 20 mg daily Discontinued\nSertraline 50 mg', 'Citalopram Discontinued'],
    ['Stop taking:\nCitalopram 20 mg\nStart taking:\nSertraline 50 mg', 'Stop taking: Citalopram'],
    ['Allergies\nCitalopram 20 mg\nMedications\nSertraline 50 mg', 'Allergies Citalopram'],
  ])('flags the medicine that is not to be taken in %j', (text, words) => {
    expect(read(text).candidates.map(({ doubts }) => doubts.name)).toEqual([words, undefined]);
  });

  it('leaves out the numbers that the recogniser was unsure of', () => {
    const unsure = [
      { start: 10, end: 12 },
      { start: 16, end: 17 },
    ];
    expect(readPlaced({ text: 'Buspirone 10 mg 2 daily', unsure })).toMatchObject([
      { strength: '', instructions: '', doubts: { strength: '10 mg', instructions: '2 daily' } },
    ]);
  });

  it.each([
    'CORNER SHOP\nIBUPROFEN 200MG 16S 1.29\nTOTAL 1.29\nCASH 2.00',
    'Glucose 95 mg/dL\nLithium 0.6 mEq/L\nValproic acid 75 mcg/mL 50-100',
    'Energy 200 kcal\nProtein 3 g\nCalcium 120 mg\nIron 2 mg',
    'Maple Syrup 250 ml',
    'Carbamazepine 8.2 ug/mL 4.0-12.0\nPhenytoin 14 mcg/mL',
    'Oxygen saturation 95% at night',
    '',
  ])('finds nothing in %j', (text) => expect(read(text).candidates).toEqual([]));
});

describe('whose directions are whose', () => {
  const pairs = [
    { name: 'Sertraline', instructions: 'Take one each morning' },
    { name: 'Zopiclone', instructions: 'Take two at night' },
  ];
  const [first, second] = ['Sertraline 50 mg', 'Zopiclone 3.75 mg'];

  it('reads them below each name, up to the advice', () => {
    const page = read(
      first,
      'Take one each morning',
      second,
      'Take two at',
      'night',
      'Advice: walk daily',
    );
    expect(page.candidates).toMatchObject(pairs);
  });

  it('reads them above each name', () => {
    expect(
      read('Take one each morning', first, 'Take two at night', second).candidates,
    ).toMatchObject(pairs);
  });

  it('rebuilds the rows of a tilted table that was read column by column', () => {
    const slope = 0.08;
    const cell = (text: string, left: number, row: number) => ({
      text,
      slope,
      frame: { left, top: row * 40 + left * slope, width: 250, height: 20 + 250 * slope },
    });
    expect(
      readPlaced(
        cell(first, 0, 0),
        cell(second, 0, 1),
        cell('Take one each morning', 500, 0),
        cell('Take two at night', 500, 1),
      ),
    ).toMatchObject(pairs);
  });

  it('keeps a taper whole when it wraps onto another line', () => {
    expect(proposed(first, 'Take one daily for 7 days', 'then two daily')).toMatchObject([
      { amount: null, schedule: null, endDate: null },
    ]);
  });
});

describe('what the form is given', () => {
  it('has the amounts, times, supply and end date', () => {
    expect(
      proposed('84 Lamotrigine 25mg tablets', 'One in the morning and two at 9:30pm for 4 weeks'),
    ).toMatchObject([
      {
        unit: 'tablet',
        supply: 84,
        endDate: '2027-05-12',
        schedule: {
          everyDays: 1,
          doses: [
            { time: '08:00', amount: 1 },
            { time: '21:30', amount: 2 },
          ],
        },
      },
    ]);
  });

  it.each([
    ['', { amount: null, unit: null, schedule: null, supply: null, endDate: null }],
    ['twice a day', { schedule: { doses: [{ amount: null }, { amount: null }] } }],
    ['2 teaspoons at night', { amount: null, schedule: { doses: [{ amount: null }] } }],
    ['1 capsule Mon, Wed and Fri', { unit: 'capsule', schedule: { weekdays: [1, 3, 5] } }],
    ['1 tablet as needed\nQty: 30', { schedule: { type: 'asNeeded' }, supply: 30 }],
    ['40 mg daily\nQty: 30', { amount: 40, unit: 'mg', supply: null }],
    ['1 daily until 30 Apr 2027', { endDate: '2027-04-30' }],
  ])('for %j', (directions, expected) => {
    expect(proposed('Fluoxetine 20 mg', directions)).toMatchObject([expected]);
  });
});

it.each([
  ['Date: 17 Mar 2027', '2027-03-17'],
  ['Filled 03/14/27  Discard after 03/14/28', '2027-03-14'],
  ['DOB 21/08/01\nDate 21/02/2027', '2027-02-21'],
  ['Date: 05/06/2027', null],
  ['Date: 31/02/2027', null],
])('takes the issue date of %j to be %s', (text, day) => expect(read(text).issuedOn).toBe(day));

describe('any text', () => {
  it('is refused past the limit, which the message names', () => {
    expect(() => read('a'.repeat(TEXT_LIMIT + 1))).toThrow('100,000 characters');
  });

  it.each(['1', ' ', '(', 'Abc 5 mg / ', 'Abc 5 mg\n'])('is read at the limit: %j', (piece) => {
    const filler = piece.repeat(TEXT_LIMIT / piece.length - 20);
    expect(read('Sertraline 50 mg', filler).candidates[0]?.strength).toBe('50 mg');
  });

  it('never throws, and proposes only amounts above zero', () => {
    const word = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.constantFrom(
        ...'Sertraline,50,0,1/2,mg,tab,take,every,hours,at,pm,x,days,-,(,\n,\t'.split(','),
      ),
    );
    fc.assert(
      fc.property(fc.array(word, { maxLength: 40, size: 'max' }), (words) => {
        for (const { amount } of proposed(`Buspirone 5 mg ${words.join(' ')}`)) {
          expect(amount ?? 1).toBeGreaterThan(0);
        }
      }),
      { seed: 4, numRuns: 400, examples: [[['1 daily for 999999999999 days']]] },
    );
  });
});
