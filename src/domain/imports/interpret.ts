import { ascending } from '../order';
import { Refusal } from '../refusal';
import type { Day } from '../time/days';
import { dayIn, isReadable, type WrittenDate } from './cells/dates';
import { addCheckIn } from './checkIns';
import { settleDateOrder } from './dateOrder';
import { addDoses } from './doses';
import { eachPaced, type Pace, stage } from './pace';
import { describeUnusable, type Question, type Reading, type Replies } from './reading';
import type { DoseEntry, Entry, MoodEntry, Source } from './source';

/** Every medication opens with the diary, so a file cannot bring any number of them. */
const MAX_MEDICATIONS = 500;

/** What the questions about a whole file depend on. */
function survey(entries: readonly Entry[]) {
  const dates: WrittenDate[] = [];
  const moods = new Map<string, number>();
  for (const entry of entries) {
    // A row of totals has no date, and says nothing about the scale.
    if (!('date' in entry) || !isReadable(entry.date)) continue;
    dates.push(entry.date);
    if ('answered' in entry) dates.push(entry.answered);
    else for (const mood of entry.moods) moods.set(mood, (moods.get(mood) ?? 0) + 1);
  }
  return { dates, moods };
}

function checkWorthImporting({ checkIns, doses, unusable }: Reading) {
  if (checkIns.length + doses.length === 0) {
    throw new Refusal(
      unusable[0]
        ? `No row of this file can be used. ${describeUnusable({ ...unusable[0], written: '' })}.`
        : 'This file holds no moods and no doses.',
    );
  }
  if (new Set(doses.map((dose) => dose.medication)).size > MAX_MEDICATIONS) {
    throw new Refusal(
      `This file names more than ${MAX_MEDICATIONS} medications, which is the limit for one import.`,
    );
  }
}

/** Turns a file's rows into check-ins or doses, or gives the next question that has to be asked. */
export async function interpret(
  source: Source,
  replies: Replies,
  zone: string,
  pace: Pace,
): Promise<Reading | Question> {
  const { dates, moods } = survey(source.entries);
  const order = replies.dateOrder ?? settleDateOrder(dates);
  if (typeof order === 'object') return order;
  const scoreOf = source.scoring?.(moods, replies);
  if (typeof scoreOf === 'object') return scoreOf;

  const reading: Reading = { format: source.format, checkIns: [], doses: [], unusable: [] };
  const days = new Map<Day, { moods: MoodEntry[]; doses: DoseEntry[] }>();
  await eachPaced(source.entries, stage(pace, 0, 0.2), (entry) => {
    if ('reason' in entry) return void reading.unusable.push(entry);
    const day = dayIn(order, entry.date);
    if (!day) {
      const { written } = entry.date;
      const reason = written ? 'the date cannot be read' : 'the date is missing';
      return void reading.unusable.push({ row: entry.row, reason, written });
    }
    const sameDay = days.get(day) ?? { moods: [], doses: [] };
    if ('moods' in entry) sameDay.moods.push(entry);
    else sameDay.doses.push(entry);
    days.set(day, sameDay);
  });

  const oldestFirst = [...days].sort(ascending(([day]) => day));
  await eachPaced(oldestFirst, stage(pace, 0.2, 1), ([day, entries]) => {
    if (scoreOf) addCheckIn(reading, day, entries.moods, scoreOf);
    else addDoses(reading, day, entries.doses, { order, zone });
  });

  reading.unusable.sort(ascending(({ row }) => row));
  checkWorthImporting(reading);
  return reading;
}
