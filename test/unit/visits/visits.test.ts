import { addQuestion, recordVisit, saveBooking, setTicked } from '@/diary/visits';
import { nowAt, toInstant } from '@/domain/time/wallClock';
import { agendaOf, markedBetween } from '@/domain/visits/agenda';
import { bookingSchema, type Visit } from '@/domain/visits/schema';
import { previousVisit, visitStatus, visitToRecord } from '@/domain/visits/visits';
import { openDiary } from '../../support/diary';
import { visitOn } from '../../support/visits';

const at = (local: string, zone = 'Europe/London') => nowAt(toInstant(local, zone), zone);
const now = at('2027-04-15T08:02');
const booking = (day: string, rest: Partial<Visit> = {}) => bookingSchema.parse(visitOn(day, rest));
const linesFor = (visits: Visit[], visit: Visit) =>
  agendaOf(visits, visit, now).map(({ text }) => text);

describe('a visit’s status', () => {
  const visit = visitOn('2027-04-22');

  it('follows the clock on the wall, and a wrong clock leaves no mark', () => {
    expect(visitStatus(visit, at('2028-04-15T08:02'))).toBe('awaiting_record');
    expect(visitStatus(visit, now)).toBe('upcoming');
    expect(visitStatus(visit, at('2027-04-22T10:29', 'America/Los_Angeles'))).toBe('upcoming');
    expect(visitStatus(visit, at('2027-04-22T10:30', 'Asia/Tokyo'))).toBe('awaiting_record');
  });

  it('is recorded by a discussion or a feeling score, and by nothing less', () => {
    const after = at('2027-04-23T09:00');
    expect(visitStatus({ ...visit, feelingScore: 1 }, after)).toBe('recorded');
    expect(visitStatus({ ...visit, discussion: ' ', nextSteps: 'Rest' }, after)).toBe(
      'awaiting_record',
    );
    expect(visitStatus({ ...visit, feelingScore: 1, cancelled: true }, after)).toBe('cancelled');
  });

  it('stays recorded, with its ticks, when the booking is edited', async () => {
    const { diary } = await openDiary();
    await diary.write((tx) => {
      saveBooking(tx, 'a', booking('2027-04-01', { prepNotes: 'Sleep\nDry mouth' }));
      setTicked(tx, 'a', 'Dry mouth', true);
      recordVisit(tx, 'a', {
        discussion: 'Talked',
        feelingScore: null,
        feelingNote: '',
        nextSteps: '',
      });
      saveBooking(tx, 'a', booking('2027-05-01', { prepNotes: 'Work\nSleep\nDry mouth' }));
    });
    const { visits } = diary.snapshot.records;
    expect(visitStatus(visits[0]!, now)).toBe('recorded');
    expect(agendaOf(visits, visits[0]!, now).map(({ ticked }) => ticked)).toEqual([
      false,
      false,
      true,
    ]);
  });
});

it('takes the last visit with the same label as the last one', () => {
  const psychiatrist = visitOn('2027-03-01', { label: 'St. Mary’s' });
  const therapist = visitOn('2027-04-08', { label: 'Therapy' });
  const cancelled = visitOn('2027-04-01', { label: 'St. Mary’s', cancelled: true });
  const next = visitOn('2027-04-16', { label: "st mary's" });
  expect(previousVisit([therapist, next, psychiatrist, cancelled], next, now)).toBe(psychiatrist);
});

it('points to an unrecorded visit until a later one with its label is recorded', () => {
  const unrecorded = visitOn('2027-03-01');
  const later = visitOn('2027-04-01', { discussion: 'Talked' });
  expect(visitToRecord([unrecorded, { ...later, label: 'Therapy' }], now)).toBe(unrecorded);
  expect(visitToRecord([unrecorded, later], now)).toBeUndefined();
});

describe('unticked questions', () => {
  const first = visitOn('2027-02-01', { prepNotes: 'A\nB\nC\nD', ticked: ['A'] });
  const second = visitOn('2027-03-01', { prepNotes: 'E', ticked: ['B'], letGo: ['C'] });
  const next = visitOn('2027-04-16', { prepNotes: 'F\nE' });

  it('carry on until ticked or let go', () => {
    expect(agendaOf([next, second, first], next, now)).toEqual([
      { text: 'F', ticked: false },
      { text: 'E', ticked: false },
      { text: 'D', ticked: false, carriedFrom: first },
    ]);
  });

  it('never reach another clinician, or a visit beyond the next', () => {
    const therapy = visitOn('2027-04-20', { label: 'Therapy' });
    const later = visitOn('2027-05-16');
    expect(linesFor([first, therapy], therapy)).toEqual([]);
    expect(linesFor([first, next, later], later)).toEqual([]);
  });

  it('survive a cancelled visit', () => {
    const rebooked = visitOn('2027-04-23');
    expect(linesFor([{ ...next, cancelled: true }, rebooked], rebooked)).toEqual(['F', 'E']);
  });
});

it('holds a question until a visit that is still ahead is booked', async () => {
  const { diary } = await openDiary();
  await diary.write((tx) => {
    addQuestion(tx, ' Is this\nnormal? ');
    saveBooking(tx, 'past', booking('2027-04-01'));
  });
  expect(diary.snapshot.records.questions).toHaveLength(1);

  await diary.write((tx) =>
    saveBooking(tx, 'next', booking('2027-05-01', { prepNotes: 'Sleep\n' })),
  );
  const { visits, questions } = diary.snapshot.records;
  expect(visits.map(({ prepNotes }) => prepNotes)).toEqual(['', 'Sleep\nIs this normal?']);
  expect(questions).toEqual([]);
});

it('names the limit when a visit’s notes are full', async () => {
  const { diary } = await openDiary();
  await diary.write((tx) =>
    saveBooking(tx, 'a', booking('2027-05-01', { prepNotes: 'x'.repeat(2000) })),
  );
  await expect(diary.write((tx) => addQuestion(tx, 'More', 'a'))).rejects.toThrow(
    /2000 characters/,
  );
});

it('gives a marked check-in to the first visit after it was made', () => {
  const visit = visitOn('2027-04-01');
  const marked = (time: string) => ({
    day: visit.day,
    score: 3,
    note: '',
    raise: true,
    updatedAt: at(`${visit.day}T${time}`).at,
  });
  const [morning, evening] = [marked('08:00'), marked('21:00')];
  expect(markedBetween([morning, evening], undefined, visit, now.zone)).toEqual([morning]);
  expect(markedBetween([morning, evening], visit, undefined, now.zone)).toEqual([evening]);
});
