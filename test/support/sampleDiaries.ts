import type { CheckIn } from '@/domain/checkIns/schema';
import { scheduledOn } from '@/domain/doses/schedule';
import type { Answer } from '@/domain/doses/schema';
import type { Medication, Version } from '@/domain/medications/schema';
import type { Questionnaire } from '@/domain/questionnaires/schema';
import type { DiaryContents } from '@/domain/records';
import { addDays, type Day, type DayRange, eachDay, lastDays } from '@/domain/time/days';
import { visitOn } from './visits';

/** The samples end on this day. */
export const TODAY = '2027-04-15';
export const UNUSUAL_TEXT =
  '眠れない / 불안 / тревога / قلق / 😔 / 50→75 mg / sleep <5 h & </div><!-- end';

const at = (day: Day, time: string) => Date.parse(`${day}T${time}:00Z`);

export const diaryOf = (parts: Partial<DiaryContents>): DiaryContents => ({
  medications: [],
  visits: [],
  questions: [],
  checkIns: [],
  answers: [],
  questionnaires: [],
  prescriptions: [],
  imports: [],
  settings: {},
  ...parts,
});

export const checkInOn = (day: Day, score: number, more: Partial<CheckIn> = {}): CheckIn => ({
  day,
  score,
  note: '',
  updatedAt: at(day, '06:00'),
  ...more,
});

const questionnaireOn = (day: Day, answers: (number | null)[]): Questionnaire => ({
  id: `questionnaire-${day}-${answers.length}`,
  kind: answers.length === 9 ? 'phq9' : 'gad7',
  day,
  answers,
  difficulty: null,
  completedAt: at(day, '07:00'),
});

/** One tablet at each of the times, or as needed when there is none. */
export const versionFrom = (day: Day, strength: string, times = ['08:00']): Version => ({
  from: `${day}T00:00`,
  appliedAt: null,
  state: 'active',
  strength,
  unit: 'tablet',
  schedule: times.length
    ? {
        type: 'fixed',
        slots: times.map((time, index) => ({ id: `slot-${index}`, time, amount: 1 })),
        days: { type: 'daily' },
      }
    : { type: 'asNeeded', amount: 1, maxDosesPerDay: null, minGapHours: null },
});

export const stoppedAfter = (lastDay: Day, version: Version, reason?: string): Version => ({
  ...version,
  from: `${addDays(lastDay, 1)}T00:00`,
  state: 'stopped',
  reason,
});

let medicationsMade = 0;

export const medicationOf = (name: string, ...versions: Medication['versions']): Medication => ({
  id: `medication-${medicationsMade++}`,
  name,
  notes: '',
  remindersOn: false,
  versions,
  trackedFrom: versions[0].from,
  supply: null,
  prescriptionIds: [],
  deleted: false,
  createdAt: 0,
  updatedAt: 0,
});

/** Every dose of the range is taken, apart from those on the listed days. */
function answersTo(
  medication: Medication,
  range: DayRange,
  { skipped = [], missed = [] }: { skipped?: Day[]; missed?: Day[] } = {},
): Answer[] {
  return eachDay(range)
    .filter((day) => !missed.includes(day))
    .flatMap((day) => scheduledOn(medication, day))
    .map(({ medicationId, day, time, slot, strength, amount, unit }) => ({
      ...{ medicationId, day, time, slot, strength, amount, unit },
      outcome: skipped.includes(day) ? 'skipped' : 'taken',
      answeredAt: at(day, time),
    }));
}

const takenAsNeeded = ({ id, versions }: Medication, days: Day[]): Answer[] =>
  days.map((day, index) => ({
    medicationId: id,
    day,
    time: '06:30',
    slot: `logged-${index}`,
    unscheduled: true,
    outcome: 'taken',
    strength: versions[0].strength,
    amount: 1,
    unit: 'tablet',
    answeredAt: at(day, '06:30'),
  }));

/** Thirty days between two visits: a dose raised, a sleeping tablet stopped, and four gaps. */
export function typicalMonth(): DiaryContents {
  const range = lastDays(30, TODAY);
  const scores = '43443-45443234455--565676-6867';
  const effects = '.........NBNBNN.N...DHD.D.D.DD';
  const names = { N: ['Nausea'], H: ['Headache'], B: ['Nausea', 'Headache'], D: ['Dry mouth'] };
  const checkIns = eachDay(range).flatMap((day, index) => {
    const score = Number(scores[index]);
    if (Number.isNaN(score)) return [];
    return checkInOn(day, score, {
      sleepHours: 4 + score / 2,
      anxiety: score < 5 ? 2 : 1,
      irritability: score < 4 ? 1 : 0,
      elevatedMood: 0,
      sideEffects: names[effects[index] as keyof typeof names],
      note:
        day === TODAY
          ? 'Better sleep. Dry mouth again this morning.'
          : `Private thoughts of ${day}`,
      raise: day === TODAY,
    });
  });

  const night = versionFrom('2027-03-01', '3.75 mg', ['22:00']);
  const sertraline = medicationOf(
    'Sertraline',
    versionFrom('2027-01-22', '50 mg'),
    versionFrom('2027-03-26', '100 mg'),
  );
  const buspirone = medicationOf(
    'Buspirone',
    versionFrom('2027-01-22', '10 mg', ['08:00', '20:00']),
  );
  const zopiclone = medicationOf(
    'Zopiclone',
    night,
    stoppedAfter('2027-03-28', night, 'Groggy mornings'),
  );
  const hydroxyzine = medicationOf('Hydroxyzine', versionFrom('2027-02-01', '25 mg', []));
  const untilYesterday = { ...range, to: '2027-04-14' };

  return diaryOf({
    checkIns,
    medications: [sertraline, buspirone, zopiclone, hydroxyzine],
    answers: [
      ...answersTo(sertraline, untilYesterday, {
        skipped: ['2027-03-28'],
        missed: ['2027-03-22', '2027-04-04'],
      }),
      ...answersTo(buspirone, untilYesterday, {
        skipped: ['2027-03-28'],
        missed: ['2027-03-22', '2027-04-03'],
      }),
      ...answersTo(zopiclone, range, {
        skipped: ['2027-03-20', '2027-03-25'],
        missed: ['2027-03-22'],
      }),
      ...takenAsNeeded(hydroxyzine, ['2027-03-21', '2027-03-28', '2027-03-29', '2027-04-07']),
    ],
    visits: [
      visitOn('2027-03-17', {
        discussion: 'We went over the first weeks on sertraline.',
        feelingScore: 4,
        feelingNote: 'I felt rushed.',
        nextSteps: 'Sertraline up to 100 mg on 26 Mar\nStop zopiclone on 28 Mar',
      }),
      visitOn('2027-04-01', { label: 'Talking therapy', discussion: 'We talked about my father.' }),
      visitOn('2027-04-16', {
        prepNotes:
          'Sleep is better, but I still wake early\nIs the dry mouth from the tablets?\nHow long should I stay on this dose?',
      }),
    ],
    questionnaires: [
      questionnaireOn('2027-03-16', [2, 3, 3, 2, 2, 2, 1, 1, 0]),
      questionnaireOn('2027-03-16', [2, 2, 2, 2, 2, 2, 1]),
      questionnaireOn('2027-04-14', [1, 1, 2, 1, 1, 1, 1, 1, 0]),
      questionnaireOn('2027-04-14', [2, 1, 1, 1, 1, 1, 1]),
    ],
  });
}

const CROWD = [
  'Venlafaxine extended-release capsules',
  'Lithium carbonate',
  'Lamotrigine',
  'Quetiapine',
  'セルトラリン塩酸塩錠',
  'Эсциталопрам',
  'ميرتازابين',
  'Aripiprazole',
  'Levothyroxine',
  'Melatonin',
  'Lorazepam',
  'Propranolol',
];
const RAMBLE =
  'I keep waking at four and lie there going over the same few things until it gets light. ';

/** More of everything than a page has room for, with long text in several scripts. */
export function crowdedDiary(dayTotal: number, medicationTotal: number): DiaryContents {
  const range = lastDays(dayTotal, TODAY);
  const days = eachDay(range);
  const every = (step: number, offset: number) =>
    days.filter((_, index) => index % step === offset % step);
  const partWay = (share: number) => addDays(range.from, Math.ceil((dayTotal - 2) * share));

  const medications = CROWD.slice(0, medicationTotal).map((name, index) => {
    const times = index >= 10 ? [] : ['08:00', '20:00'].slice(0, 1 + (index % 2));
    const first = versionFrom(
      index === 7 ? partWay(0.9) : addDays(range.from, -9),
      '37.5 mg',
      times,
    );
    if (index === 3) return medicationOf(name, first, stoppedAfter(partWay(0.4), first, RAMBLE));
    if (index % 2 === 1 || index >= 6) return medicationOf(name, first);
    return medicationOf(name, first, versionFrom(partWay(0.2 + index / 6), '75 mg', times));
  });
  const effects = [
    'Nausea',
    'Dizziness',
    'Dry mouth',
    'Tremor',
    '手の震え',
    'Pins and needles in both hands at night',
    'Sweating',
  ];
  const label = 'Community mental health team, north building, second floor (кабинет 12)';

  return diaryOf({
    medications,
    answers: medications.flatMap((medication, index) =>
      index >= 10
        ? takenAsNeeded(medication, [...every(5, index), ...every(15, index)])
        : answersTo(
            medication,
            { ...range, to: '2027-04-14' },
            { skipped: every(23, index), missed: every(11, index) },
          ),
    ),
    checkIns: days.flatMap((day, index) =>
      index % 9 === 4 || index % 200 > 170
        ? []
        : checkInOn(day, Math.round(5.5 + 3 * Math.sin(index / 40) + 1.4 * Math.sin(index * 1.3)), {
            note: index % 2 ? UNUSUAL_TEXT : RAMBLE.repeat(3),
            raise: index >= dayTotal - 4,
            sleepHours: 4.5 + (index % 13) / 2,
            anxiety: index % 4,
            irritability: index % 3,
            elevatedMood: index % 2,
            sideEffects: effects.filter((_, each) => (index + each) % 3 === 0),
          }),
    ),
    visits: [
      visitOn(range.from, {
        label,
        discussion: `${UNUSUAL_TEXT}\nلا أستطيع النوم منذ أسبوعين.\n${RAMBLE.repeat(40)}${'a'.repeat(200)}`,
      }),
      visitOn('2027-04-16', {
        label,
        prepNotes: [
          UNUSUAL_TEXT,
          'هل يمكنني تقليل الجرعة؟',
          ...[1, 2, 3, 4, 5].map((times) => RAMBLE.repeat(times)),
        ].join('\n'),
      }),
    ],
    questionnaires: [...every(60, 0), TODAY].flatMap((day, index) => [
      questionnaireOn(day, [2, 3, 3, 2, 2, 2, 1, index % 4, index % 3]),
      questionnaireOn(day, [2, 2, 2, null, 2, 2, index % 4]),
    ]),
  });
}
