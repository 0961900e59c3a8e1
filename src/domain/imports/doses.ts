import { ascending } from '../order';
import type { Day } from '../time/days';
import { localTime, toInstant } from '../time/wallClock';
import { type DateOrder, dayIn, isReadable, readDate, type WrittenDate } from './cells/dates';
import { timeOfDayAt } from './cells/times';
import { medicationKey } from './medications';
import type { ImportedDose, Reading } from './reading';
import type { DoseEntry } from './source';

const LONGEST_NAME = 200;

const byTimeAndName = ascending((dose: ImportedDose) => dose.time + dose.medication);

function localTimeIn(order: DateOrder, date: WrittenDate) {
  const day = dayIn(order, date);
  if (!day || date.seconds === undefined) return undefined;
  return localTime({ day, time: timeOfDayAt(date.seconds) });
}

/** Where a name should be, this means that the row's cells have slipped. */
function isDateAndTime(text: string) {
  if (!/^\d/.test(text)) return false;
  const date = readDate(text);
  return isReadable(date) && date.seconds !== undefined;
}

/** Adds one day's doses. Two of a medication at one time are both kept if their amounts differ. */
export function addDoses(
  reading: Reading,
  day: Day,
  entries: readonly DoseEntry[],
  { order, zone }: { order: DateOrder; zone: string },
) {
  const doses = new Map<string, ImportedDose>();
  for (const { row, date, medication, answered, answeredAt, facts } of entries) {
    const reject = (reason: string, written: string) =>
      reading.unusable.push({ row, reason, written });
    if (date.seconds === undefined) {
      reject('the dose has no time that can be read', date.written);
      continue;
    }
    if (medication === '' || medication.length > LONGEST_NAME) {
      reject(`the medication needs a name of up to ${LONGEST_NAME} characters`, medication);
      continue;
    }
    if (isDateAndTime(medication)) {
      reject('a date stands where the medication should be', medication);
      continue;
    }

    const time = timeOfDayAt(date.seconds);
    const slot = [time, facts.amount, facts.unit, facts.strength, facts.unscheduled]
      .join(' ')
      .trim();
    const key = `${medicationKey(medication)} ${slot}`;
    const earlier = doses.get(key);
    if (earlier) reject('the same dose is in the file twice, and counts once', medication);
    if (earlier?.outcome === 'taken') continue;

    const answeredLocally = localTimeIn(order, answered);
    doses.set(key, {
      ...facts,
      medication,
      day,
      time,
      slot,
      answeredAt: answeredAt ?? toInstant(answeredLocally ?? localTime({ day, time }), zone),
      takenAt: facts.outcome === 'taken' ? answeredLocally : undefined,
    });
  }
  for (const dose of [...doses.values()].sort(byTimeAndName)) reading.doses.push(dose);
}
