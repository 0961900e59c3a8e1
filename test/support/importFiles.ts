import { eachDay, lastDays } from '@/domain/time/days';

export const lines = (...rows: string[]) => `${rows.join('\n')}\n`;

export const DAYLIO_HEADER = 'full_date,date,weekday,time,mood,activities,note_title,note';
export const MEDTIMER_HEADER =
  'Reminded;Name;Dosage;Taken;Tags;Interval;Notes;Reminded (ISO 8601);Taken (ISO 8601)';
export const MYTHERAPY_HEADER = 'actual_date,scheduled_date,type,name,value,unit,status,note';

/** A small, invented export from each app. */
export const IMPORT_FILES = {
  Daylio: lines(
    DAYLIO_HEADER,
    '2026-05-20,May 20,Wednesday,21:40,rad,"choir","Encore","Sang the <b>whole</b> set<br>Home late, happy <3"',
    '2026-05-19,May 19,Tuesday,22:00,meh,"","","Evened out"',
    '2026-05-19,May 19,Tuesday,06:30,bad,"commute | rain","","Slow to start"',
  ),
  Bearable: lines(
    'date,weekday,time of day,category,rating/amount,detail,notes',
    '"2nd Oct 2021","Saturday","19:00","Mood","4","Calm","Repotted the fern"',
    '"2nd Oct 2021","Saturday","07:45","Mood","1","Sad | Tired","Grey, heavy start"',
    '"2nd Oct 2021","Saturday","am","Symptom","3","Nausea (Severe)",""',
    '"3rd Oct 2021","Sunday","","Sleep quality","5","",""',
    '"23rd Oct 2021","Saturday","12:00","Mood","5","",""',
  ),
  Pixy: JSON.stringify({
    version: '1.70.0',
    items: [
      {
        date: '2025-02-10',
        dateTime: '2025-02-11T04:00:00.000Z',
        rating: 'very_good',
        message: 'Night',
      },
      {
        date: '2025-02-10',
        dateTime: '2025-02-10T15:00:00.000Z',
        rating: 'bad',
        message: 'Morning',
      },
      { date: '2025-02-12', rating: 'extremely_bad', message: '', sleep: { quality: 'very_good' } },
    ],
    settings: { passcode: '4821' },
  }),
  Pixels: JSON.stringify([
    { date: '2025-11-2', type: 'Mood', scores: [5], notes: '', tags: [] },
    { date: '2025-2-9', type: 'Mood', scores: [2, 3], notes: 'Two\nlines', tags: [] },
  ]),
  MedTimer: lines(
    MEDTIMER_HEADER,
    '6/2/26 11:00\u202fPM;Mirtazapine;15 mg;6/3/26 12:10\u202fAM;Night;0:00;late; film;2026-06-03T06:00:00Z;2026-06-03T07:10:00Z',
    '6/3/26 9:00\u202fAM;Bupropion;1, with food;;;0:00;"ran out;2026-06-03T16:00:00Z;',
  ),
  MyTherapy: lines(
    MYTHERAPY_HEADER,
    '2026-01-14 00:15:00,2026-01-13 22:00:00,drug,"Lithium 400 mg, slow",2.00,pill(s),confirmed,',
    '2026-01-14 08:20:00,,measurement,Pulse,64.00,bpm,confirmed,',
    '2026-01-14 22:30:00,2026-01-14 22:00:00,drug,"Lithium 400 mg, slow",2.00,pill(s),rejected,Blood test',
    '2026-01-16 04:00:00,2026-01-15 22:00:00,drug,"Lithium 400 mg, slow",2.00,pill(s),auto skipped,',
    '2026-01-16 14:05:09,,drug,Promethazine,0.50,pill(s),confirmed,',
  ),
  Spreadsheet: lines(
    'Date,Time,Mood,Note',
    '2026-03-02,20:00,7,"Café, then señor Ruiz’s class"',
    '2026-03-02,08:00,4,Früh wach',
    '2026-03-03,,,',
    '2026-03-14,,9,"Said ""yes""\nand went"',
  ),
};

const tenYears = () => eachDay(lastDays(3653, '2025-12-31'));

/** Two entries a day. */
export const tenYearsOfMoods = () =>
  lines(
    DAYLIO_HEADER,
    ...tenYears()
      .reverse()
      .flatMap((day, index) => [
        `${day},,,9:15 PM,${['bad', 'meh', 'good'][index % 3]},"reading | walk","","Evening ${index}: a quiet hour, tea, and an early night"`,
        `${day},,,8:05 AM,meh,"work","","Café first, then the long way to the station"`,
      ]),
  );
